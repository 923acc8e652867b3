import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {useTranslation} from 'i18n';

/** The error state of one section, on a screen that still has other content. */
export function RetryBanner({onRetry}: {onRetry: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <Banner
      testID="retry-banner"
      tone="error"
      message={t('common.loadFailure.title')}
      action={{label: t('common.retry'), onPress: () => onRetry()}}
    />
  );
}
