import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {ListGroup} from 'components/ListGroup';
import {SkeletonList} from 'components/Skeleton';
import {VenueRow} from 'components/VenueRow';
import {VenueSearchBanner} from 'components/VenueSearchBanner';
import type {Venue} from 'data/api';
import {useNearbyVenues} from 'data/venues/useNearbyVenues';
import {useTranslation} from 'i18n';

export function NearbyVenueList({
  onSelect,
}: {
  onSelect: (venue: Venue) => void;
}): ReactElement {
  const {t} = useTranslation();
  const search = useNearbyVenues();
  const isEmpty = search.venues.length === 0;
  return (
    <>
      <VenueSearchBanner search={search} />
      {isEmpty && search.status === 'loading' && <SkeletonList rowCount={3} />}
      {isEmpty && search.status === 'ready' && (
        <Banner testID="no-venues" message={t('venues.picker.empty')} />
      )}
      {!isEmpty && (
        <ListGroup>
          {search.venues.map(venue => (
            <VenueRow
              key={venue.id}
              venue={venue}
              onPress={() => onSelect(venue)}
            />
          ))}
        </ListGroup>
      )}
      {search.hasMore && (
        <Button
          label={t('common.showMore')}
          loading={search.isLoadingMore}
          onPress={search.loadMore}
        />
      )}
    </>
  );
}
