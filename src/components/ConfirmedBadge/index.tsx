import type {ReactElement} from 'react';
import type {ViewProps} from 'react-native';
import {Badge} from 'components/Badge';
import {useTranslation} from 'i18n';

export function ConfirmedBadge(props: ViewProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      tone="success"
      icon="check"
      label={t('venues.confirmedRecently')}
      {...props}
    />
  );
}
