import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  DEFAULT_SEARCH_RADIUS_KM,
  SEARCH_RADII_KM,
  type SearchRadiusKm,
} from 'domain/geography/distance';
import {COUNTRIES} from 'domain/geography/types';
import {z} from 'zod';

const center = z.object({lat: z.number(), lng: z.number()});

const searchLocationSchema = z.discriminatedUnion('source', [
  z.object({source: z.literal('gps'), center, locatedAtMs: z.number()}),
  z.object({source: z.literal('postcode'), center, label: z.string()}),
  z.object({source: z.literal('map'), center}),
  z.object({source: z.literal('country'), center, country: z.enum(COUNTRIES)}),
]);

export const searchAreaSchema = z.object({
  location: searchLocationSchema.nullable(),
  radiusKm: z.literal(SEARCH_RADII_KM),
});

export type SearchLocation = z.infer<typeof searchLocationSchema>;

const initialState: z.infer<typeof searchAreaSchema> = {
  location: null,
  radiusKm: DEFAULT_SEARCH_RADIUS_KM,
};

/** The area that Venues, Players and the venue picker all search. */
const slice = createSlice({
  name: 'searchArea',
  initialState,
  reducers: {
    setSearchLocation(state, {payload}: PayloadAction<SearchLocation>) {
      state.location = payload;
    },
    setSearchRadius(state, {payload}: PayloadAction<SearchRadiusKm>) {
      state.radiusKm = payload;
    },
  },
  selectors: {selectSearchArea: state => state},
});

export const searchAreaReducer = slice.reducer;
export const {setSearchLocation, setSearchRadius} = slice.actions;
export const {selectSearchArea} = slice.selectors;
