import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {useTranslation} from 'i18n';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      testID="error-state"
      illustration="snookered"
      title={title ?? t('common.loadFailure.title')}
      message={message ?? t('common.loadFailure.message')}>
      <Button
        testID="retry"
        variant="accent"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}
