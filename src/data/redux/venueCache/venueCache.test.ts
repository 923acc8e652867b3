import type {Venue} from 'data/api';
import {buildVenue} from '../../../../dev/testing/venueFixtures';
import {cacheVenues, MAX_CACHED_VENUES, venueCacheReducer} from '.';

function addToCache(cachedVenues: Venue[], venue: Venue): Venue[] {
  return venueCacheReducer({venues: cachedVenues}, cacheVenues([venue])).venues;
}

test('a newer copy replaces the cached venue', () => {
  const venue = buildVenue();

  expect(addToCache([venue], {...venue, tables: 4})).toEqual([
    {...venue, tables: 4},
  ]);
});

test('a full cache drops the least recently received venue', () => {
  const cachedVenues = Array.from({length: MAX_CACHED_VENUES}, () =>
    buildVenue(),
  );
  const venue = buildVenue();

  expect(addToCache(cachedVenues, venue)).toEqual([
    venue,
    ...cachedVenues.slice(0, -1),
  ]);
});

test("a search's distance is not cached", () => {
  expect(
    addToCache([], buildVenue({distanceKm: 3}))[0].distanceKm,
  ).toBeUndefined();
});
