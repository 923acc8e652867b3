import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {api, toApiError, type Venue} from 'data/api';
import {COUNTRIES} from 'domain/geography/types';
import {z} from 'zod';

export const MAX_CACHED_VENUES = 300;

interface VenueCacheState {
  /** Most recently received first. */
  venues: Venue[];
}

export const venueCacheSchema: z.ZodType<VenueCacheState> = z.object({
  venues: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      address: z.string(),
      country: z.enum(COUNTRIES),
      lat: z.number(),
      lng: z.number(),
      tables: z.number().optional(),
      phone: z.string().optional(),
      lastConfirmedAt: z.string().optional(),
      confirmedRecently: z.boolean(),
      canEdit: z.boolean(),
      createdAt: z.string(),
    }),
  ),
});

function addVenues(state: VenueCacheState, venues: Venue[]): void {
  const addedIds = new Set(venues.map(venue => venue.id));
  state.venues = [
    // A distance is valid only for the search that returned it.
    ...venues.map(venue => ({...venue, distanceKm: undefined})),
    ...state.venues.filter(venue => !addedIds.has(venue.id)),
  ].slice(0, MAX_CACHED_VENUES);
}

const initialState: VenueCacheState = {venues: []};
const {completeVenue, confirmVenue, createVenue, getVenue, updateVenue} =
  api.endpoints;

const slice = createSlice({
  name: 'venueCache',
  initialState,
  reducers: {
    cacheVenues: (state, {payload}: PayloadAction<Venue[]>) =>
      addVenues(state, payload),
  },
  extraReducers: builder =>
    builder
      .addMatcher(
        isAnyOf(
          completeVenue.matchFulfilled,
          confirmVenue.matchFulfilled,
          createVenue.matchFulfilled,
          getVenue.matchFulfilled,
          updateVenue.matchFulfilled,
        ),
        (state, {payload}) => addVenues(state, [payload]),
      )
      .addMatcher(getVenue.matchRejected, (state, {payload, meta}) => {
        if (toApiError(payload).code === 'not_found') {
          state.venues = state.venues.filter(
            venue => venue.id !== meta.arg.originalArgs.id,
          );
        }
      }),
  selectors: {
    selectCachedVenues: state => state.venues,
    selectCachedVenue: (state, venueId: string) =>
      state.venues.find(venue => venue.id === venueId),
  },
});

export const venueCacheReducer = slice.reducer;
export const {cacheVenues} = slice.actions;
export const {selectCachedVenue, selectCachedVenues} = slice.selectors;
