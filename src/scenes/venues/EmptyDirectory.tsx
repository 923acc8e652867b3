import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {NoticeCard} from 'components/NoticeCard';
import {RetryCard} from 'components/RetryCard';
import {SkeletonList} from 'components/Skeleton';
import {useAppSelector} from 'data/redux/hooks';
import {selectSearchArea} from 'data/redux/searchArea';
import type {NearbyVenues} from 'data/venues/useNearbyVenues';
import {SEARCH_RADII_KM} from 'domain/geography/distance';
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
  const {radiusKm} = useAppSelector(selectSearchArea);
  const hasWiderRadius = radiusKm < Math.max(...SEARCH_RADII_KM);

  switch (search.status) {
    case 'idle':
      return null;
    case 'loading':
      return <SkeletonList rowCount={3} />;
    case 'offline':
      return (
        <RetryCard
          title={t('venues.offline.uncachedTitle')}
          message={t('venues.offline.uncachedMessage')}
          onRetry={search.reload}
        />
      );
    case 'failed':
      return <RetryCard onRetry={search.reload} />;
    case 'ready':
      return (
        <NoticeCard
          illustration="venue"
          title={t('venues.empty.title')}
          message={t(
            hasWiderRadius
              ? 'venues.empty.widerRadius'
              : 'venues.empty.otherArea',
          )}>
          <Button
            testID="add-first-venue"
            variant="accent"
            size="medium"
            icon="plus"
            label={t('venues.add')}
            onPress={onAdd}
          />
        </NoticeCard>
      );
  }
}
