import type {ReactElement} from 'react';
import {ErrorState} from 'components/ErrorState';
import {OfflineBanner} from 'components/OfflineBanner';
import {RetryBanner} from 'components/RetryBanner';
import {SkeletonList} from 'components/Skeleton';
import type {LoadStatus} from 'data/api/useLoadStatus';
import {useTranslation} from 'i18n';

export interface LoadStateProps {
  status: LoadStatus;
  onRetry: () => void;
}

/** Says why the content below may be out of date or missing. */
export function LoadFailureBanner({
  status,
  onRetry,
}: LoadStateProps): ReactElement | null {
  const {t} = useTranslation();
  if (status === 'offline') {
    return <OfflineBanner message={t('community.offlineMessage')} />;
  }
  return status === 'failed' ? <RetryBanner onRetry={onRetry} /> : null;
}

/** Replaces one section that has no data. */
export function SectionFallback(props: LoadStateProps): ReactElement {
  return props.status === 'loading' ? (
    <SkeletonList rowCount={2} />
  ) : (
    <LoadFailureBanner {...props} />
  );
}

/** Replaces the whole content of a screen that has no data. */
export function ScreenFallback({
  status,
  onRetry,
  skeleton = <SkeletonList />,
}: LoadStateProps & {skeleton?: ReactElement}): ReactElement {
  const {t} = useTranslation();
  if (status === 'loading' || status === 'idle') {
    return skeleton;
  }
  return (
    <ErrorState
      title={status === 'offline' ? t('common.offline.heading') : undefined}
      onRetry={onRetry}
    />
  );
}
