import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {SkeletonList} from 'components/Skeleton';
import {EmptyState} from 'components/EmptyState';
import {RetryBanner} from 'components/RetryBanner';
import type {NearbyVenues} from 'data/venues/useNearbyVenues';
import {useTranslation} from 'i18n';

interface EmptyDirectoryProps {
  search: NearbyVenues;
  onAdd: () => void;
}

export function EmptyDirectory({
  search,
  onAdd,
}: EmptyDirectoryProps): ReactElement | null {
  const {t} = useTranslation();
  switch (search.status) {
    case 'loading':
      return <SkeletonList rowCount={3} />;
    case 'failed':
      return <RetryBanner onRetry={search.reload} />;
    case 'ready':
      return (
        <EmptyState
          illustration="venue"
          title={t('venues.empty.title')}
          message={t('venues.empty.message')}>
          <Button
            testID="add-first-venue"
            variant="accent"
            icon="plus"
            label={t('venues.add')}
            onPress={onAdd}
          />
        </EmptyState>
      );
    default:
      return null;
  }
}
