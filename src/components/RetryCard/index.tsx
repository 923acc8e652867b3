import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {NoticeCard} from 'components/NoticeCard';
import {useTranslation} from 'i18n';

interface RetryCardProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

/** A compact ErrorState, which fits below other content on a small phone. */
export function RetryCard({
  title,
  message,
  onRetry,
}: RetryCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <NoticeCard
      testID="retry-card"
      illustration="snookered"
      title={title ?? t('common.loadFailure.title')}
      message={message ?? t('common.loadFailure.message')}>
      <Button
        testID="retry"
        size="medium"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => onRetry()}
      />
    </NoticeCard>
  );
}
