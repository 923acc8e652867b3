import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Ball} from 'components/Ball';
import {Button} from 'components/Button';
import {ListGroupItem} from 'components/ListGroup';
import {RefreshControl} from 'components/RefreshControl';
import {Screen} from 'components/Screen';
import {SearchArea} from 'components/SearchArea';
import {SkeletonList} from 'components/Skeleton';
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
  const {search, isRefreshing, refresh, addVenue, openVenue} =
    useVenuesViewModel();
  const {venues} = search;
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
      <FlashList
        testID="venue-list"
        data={venues}
        keyExtractor={venue => venue.id}
        renderItem={({item, index}) => (
          <ListGroupItem index={index} count={venues.length}>
            <VenueRow venue={item} onPress={() => openVenue(item.id)} />
          </ListGroupItem>
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {(search.status === 'offline' || venues.length > 0) && (
              <VenueSearchBanner search={search} />
            )}
            <SearchArea markers={markers} />
          </View>
        }
        ListEmptyComponent={<EmptyDirectory search={search} onAdd={addVenue} />}
        ListFooterComponent={
          <View style={styles.listFooter}>
            {search.hasMore && <SkeletonList rowCount={1} />}
          </View>
        }
        keyboardShouldPersistTaps="handled"
        // A new search reorders the rows, and the map above them must not move.
        maintainVisibleContentPosition={{disabled: true}}
        showsVerticalScrollIndicator={false}
        onEndReached={search.loadMore}
        refreshControl={
          <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />
        }
      />
    </Screen>
  );
}
