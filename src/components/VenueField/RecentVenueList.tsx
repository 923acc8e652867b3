import {createSelector} from '@reduxjs/toolkit';
import type {ReactElement} from 'react';
import {Icon} from 'components/Icon';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {SectionLabel} from 'components/SectionLabel';
import type {VenueReference} from 'data/api';
import {useAppSelector} from 'data/redux/hooks';
import {selectMatches} from 'data/redux/record';
import {selectUser} from 'data/session';
import {useTranslation} from 'i18n';

const MAX_RECENT_VENUES = 3;

/** The home venue, then the venues of the latest matches. */
const selectRecentVenues = createSelector(
  [selectUser, selectMatches],
  (user, matches) => {
    const homeVenue = {
      venueId: user?.homeVenueId,
      venueName: user?.homeVenueName,
    };
    const venues = new Map<string, VenueReference>();
    for (const {venueId, venueName} of [homeVenue, ...matches]) {
      if (venueId && venueName && !venues.has(venueId)) {
        venues.set(venueId, {id: venueId, name: venueName});
      }
    }
    return [...venues.values()].slice(0, MAX_RECENT_VENUES);
  },
);

interface RecentVenueListProps {
  value: VenueReference | null;
  onSelect: (venue: VenueReference | null) => void;
}

export function RecentVenueList({
  value,
  onSelect,
}: RecentVenueListProps): ReactElement | null {
  const {t} = useTranslation();
  const homeVenueId = useAppSelector(selectUser)?.homeVenueId;
  const recentVenues = useAppSelector(selectRecentVenues);
  const venues =
    value && !recentVenues.some(venue => venue.id === value.id)
      ? [value, ...recentVenues]
      : recentVenues;

  if (venues.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('venues.picker.recent')}</SectionLabel>
      <ListGroup>
        {venues.map(venue => (
          <ListRow
            key={venue.id}
            testID="recent-venue"
            role="radio"
            aria-checked={venue.id === value?.id}
            icon={
              venue.id === homeVenueId ? 'home-heart' : 'map-marker-outline'
            }
            title={venue.name}
            trailing={
              venue.id === value?.id && <Icon name="check" color="success" />
            }
            onPress={() => onSelect(venue)}
          />
        ))}
        {value && (
          <ListRow
            testID="clear-venue"
            icon="map-marker-off-outline"
            title={t('venues.picker.none')}
            trailing={null}
            onPress={() => onSelect(null)}
          />
        )}
      </ListGroup>
      <SectionLabel>{t('venues.picker.nearby')}</SectionLabel>
    </>
  );
}
