import {skipToken} from '@reduxjs/toolkit/query/react';
import {
  api,
  type SearchVenuesApiArg,
  type Venue,
  type VenuePage,
} from 'data/api';
import {
  OFFSET_PAGING,
  removeDuplicates,
  usePaging,
  type Paging,
} from 'data/api/paging';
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
      infiniteQueryOptions: OFFSET_PAGING,
      query: ({queryArg, pageParam}) => ({
        url: '/venues',
        params: {...queryArg, offset: pageParam, limit: PAGE_SIZE},
      }),
      providesTags: ['Venues'],
    }),
  }),
});

export interface NearbyVenues extends Paging {
  /** Nearest first. Without a response, these come from the cache. */
  venues: Venue[];
}

function mergePages(pages: VenuePage[]): Venue[] {
  const venues = pages.flatMap(page => page.venues);
  return removeDuplicates(venues, venue => venue.id);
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

  return {...usePaging(query), venues};
}
