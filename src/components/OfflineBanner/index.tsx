import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {useTranslation} from 'i18n';

/** `message` follows "You're offline." and says what still works. */
export function OfflineBanner({message}: {message?: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <Banner
      testID="offline-banner"
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.offline.title')}
      message={message ?? t('common.offline.message')}
    />
  );
}
