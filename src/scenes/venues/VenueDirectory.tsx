import type {ReactElement} from 'react';
import {Ball} from 'components/Ball';
import {Button} from 'components/Button';
import {PagedList} from 'components/PagedList';
import {Screen} from 'components/Screen';
import {SearchArea} from 'components/SearchArea';
import {TabHeader} from 'components/TabHeader';
import {Touchable} from 'components/Touchable';
import {VenueRow} from 'components/VenueRow';
import {VenueSearchBanner} from 'components/VenueSearchBanner';
import {useTranslation} from 'i18n';
import {EmptyDirectory} from './EmptyDirectory';
import {styles} from './styles';
import {useVenuesViewModel} from './useVenuesViewModel';

/** Mapbox recommends at most about 100 marker views. */
const MAX_MARKER_COUNT = 60;
const MARKER_SIZE = 32;

export function VenueDirectory(): ReactElement {
  const {t} = useTranslation();
  const {search, addVenue, openVenue} = useVenuesViewModel();
  const {venues} = search;
  const hasErrorCard = search.status === 'failed' && venues.length === 0;
  const markers = venues.slice(0, MAX_MARKER_COUNT).map(venue => ({
    id: venue.id,
    position: venue,
    element: (
      <Touchable
        testID="venue-marker"
        aria-label={venue.name}
        onPress={() => openVenue(venue.id)}
        style={styles.marker}>
        <Ball value={1} size={MARKER_SIZE} label={venue.tables} />
      </Touchable>
    ),
  }));
  const addButton = (
    <Button
      testID="add-venue"
      size="medium"
      icon="plus"
      label={t('venues.add')}
      onPress={addVenue}
    />
  );

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader title={t('common.tabs.venues')} actions={addButton} />
      }>
      <PagedList
        testID="venue-list"
        rows={venues}
        getKey={venue => venue.id}
        renderRow={venue => (
          <VenueRow venue={venue} onPress={() => openVenue(venue.id)} />
        )}
        paging={search}
        header={
          <>
            {!hasErrorCard && <VenueSearchBanner search={search} />}
            <SearchArea markers={markers} />
          </>
        }
        emptyState={<EmptyDirectory search={search} onAdd={addVenue} />}
      />
    </Screen>
  );
}
