import {createSlice} from '@reduxjs/toolkit';
import {api} from 'data/api';
import type {AppStore} from 'data/redux/store';
import type {Unsubscribe} from 'services/subscription';
import {z} from 'zod';

export const contactsSchema = z.object({
  players: z.array(z.object({id: z.string(), displayName: z.string()})),
});

const initialState: z.infer<typeof contactsSchema> = {players: []};
const {blockPlayer, listContacts} = api.endpoints;

/** The latest contact list, stored so that an opponent can be picked offline. */
const slice = createSlice({
  name: 'contacts',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(listContacts.matchFulfilled, (state, {payload}) => {
        state.players = payload.players;
      })
      .addMatcher(blockPlayer.matchFulfilled, (state, {meta}) => {
        const blockedId = meta.arg.originalArgs.id;
        state.players = state.players.filter(({id}) => id !== blockedId);
      }),
  selectors: {selectContacts: state => state.players},
});

export const contactsReducer = slice.reducer;
export const {selectContacts} = slice.selectors;

/** Keeps the stored contacts current until the returned function is called. */
export function startContactUpdates(store: AppStore): Unsubscribe {
  const subscription = store.dispatch(listContacts.initiate());
  return () => subscription.unsubscribe();
}
