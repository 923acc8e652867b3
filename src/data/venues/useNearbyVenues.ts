import {skipToken} from '@reduxjs/toolkit/query/react';
import {
  api,
  toApiError,
  type SearchVenuesApiArg,
  type Venue,
  type VenuePage,
} from 'data/api';
import {selectIsOnline} from 'data/redux/device';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectSearchArea} from 'data/redux/searchArea';
import {cacheVenues, selectCachedVenues} from 'data/redux/venueCache';
import {getDistanceKm} from 'domain/geography/distance';
import type {Coordinates} from 'domain/geography/types';
import {useEffect, useMemo} from 'react';

const PAGE_SIZE = 20;

const {useVenuePagesInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    venuePages: build.infiniteQuery<VenuePage, SearchVenuesApiArg, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: page => page.nextOffset,
      },
      query: ({queryArg, pageParam}) => ({
        url: '/venues',
        params: {...queryArg, offset: pageParam, limit: PAGE_SIZE},
      }),
      providesTags: ['Venues'],
    }),
  }),
});

export interface NearbyVenues {
  /** `idle` until there is a search location. `offline` and `failed` can still have venues. */
  status: 'idle' | 'loading' | 'ready' | 'offline' | 'failed';
  /** Nearest first. Without a response, these come from the cache. */
  venues: Venue[];
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
  reload: () => Promise<unknown>;
}

/** A venue that is added between two requests shifts another onto the next page too. */
function mergePages(pages: VenuePage[]): Venue[] {
  const venues = pages.flatMap(page => page.venues);
  return [...new Map(venues.map(venue => [venue.id, venue])).values()];
}

function findVenuesWithin(
  venues: Venue[],
  center: Coordinates,
  radiusKm: number,
): Venue[] {
  return venues
    .map(venue => ({...venue, distanceKm: getDistanceKm(center, venue)}))
    .filter(venue => venue.distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** Pages through the venues in the stored search area. */
export function useNearbyVenues(): NearbyVenues {
  const dispatch = useAppDispatch();
  const {location, radiusKm} = useAppSelector(selectSearchArea);
  const isOnline = useAppSelector(selectIsOnline);
  const cachedVenues = useAppSelector(selectCachedVenues);
  const query = useVenuePagesInfiniteQuery(
    location ? {...location.center, radius: radiusKm} : skipToken,
  );
  const pages = query.currentData?.pages;
  const loadedVenues = useMemo(() => pages && mergePages(pages), [pages]);
  const venues = useMemo(
    () =>
      loadedVenues ??
      (location
        ? findVenuesWithin(cachedVenues, location.center, radiusKm)
        : []),
    [loadedVenues, cachedVenues, location, radiusKm],
  );

  useEffect(() => {
    if (loadedVenues) {
      dispatch(cacheVenues(loadedVenues));
    }
  }, [dispatch, loadedVenues]);

  function getStatus(): NearbyVenues['status'] {
    if (!location) {
      return 'idle';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (query.isError) {
      return toApiError(query.error).code === 'network_error'
        ? 'offline'
        : 'failed';
    }
    return loadedVenues ? 'ready' : 'loading';
  }

  const status = getStatus();
  const hasMore = status === 'ready' && query.hasNextPage;
  return {
    status,
    venues,
    hasMore,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (hasMore && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
    reload: async () => location && query.refetch(),
  };
}
