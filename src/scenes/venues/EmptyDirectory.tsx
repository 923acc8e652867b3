import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {NoticeCard} from 'components/NoticeCard';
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
  const retryButton = (
    <Button
      testID="retry"
      size="medium"
      icon="refresh"
      label={t('common.retry')}
      onPress={search.reload}
    />
  );

  switch (search.status) {
    case 'idle':
      return null;
    case 'loading':
      return <SkeletonList rowCount={3} />;
    case 'offline':
      return (
        <NoticeCard
          illustration="snookered"
          title={t('venues.offline.uncachedTitle')}
          message={t('venues.offline.uncachedMessage')}>
          {retryButton}
        </NoticeCard>
      );
    case 'failed':
      return (
        <NoticeCard
          illustration="snookered"
          title={t('common.loadFailure.title')}
          message={t('common.loadFailure.message')}>
          {retryButton}
        </NoticeCard>
      );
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
