import {
  combineReducers,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import type {Reducer, UnknownAction} from '@reduxjs/toolkit';
import {api} from 'data/api';
import {contactsReducer, contactsSchema} from 'data/community/contacts';
import {visibleContentReducer} from 'data/notifications/visibleContent';
import {outboxReducer, outboxSchema} from 'data/outbox/slice';
import {sessionReducer} from 'data/session/slice';
import type {AccountStorage} from 'data/storage/AccountStorage';
import {activeMatchSchema} from 'data/storage/schemas';
import {syncReducer} from 'data/sync/slice';
import {z} from 'zod';
import {activeMatchReducer} from './activeMatch';
import {deviceReducer} from './device';
import {persistSlice} from './persistSlice';
import {recordReducer} from './record/slice';
import {searchAreaReducer, searchAreaSchema} from './searchArea';
import {settingsReducer, settingsStateSchema} from './settings/slice';
import {venueCacheReducer, venueCacheSchema} from './venueCache';

function createReducers(storage: AccountStorage) {
  return {
    activeMatch: persistSlice(
      storage,
      'activeMatch',
      activeMatchReducer,
      z.object({match: activeMatchSchema.nullable()}),
    ),
    api: api.reducer,
    contacts: persistSlice(
      storage,
      'contacts',
      contactsReducer,
      contactsSchema,
    ),
    device: deviceReducer,
    outbox: persistSlice(storage, 'outbox', outboxReducer, outboxSchema),
    record: recordReducer,
    searchArea: persistSlice(
      storage,
      'searchArea',
      searchAreaReducer,
      searchAreaSchema,
    ),
    session: sessionReducer,
    settings: persistSlice(
      storage,
      'settings',
      settingsReducer,
      settingsStateSchema,
    ),
    sync: syncReducer,
    venueCache: persistSlice(
      storage,
      'venueCache',
      venueCacheReducer,
      venueCacheSchema,
    ),
    visibleContent: visibleContentReducer,
  };
}

export type RootState = StateFromReducersMapObject<
  ReturnType<typeof createReducers>
>;

export function createRootReducer(
  storage: AccountStorage,
): Reducer<RootState, UnknownAction, Partial<RootState>> {
  return combineReducers(createReducers(storage));
}
