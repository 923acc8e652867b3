import type {Reducer} from '@reduxjs/toolkit';
import type {AccountStorage} from 'data/storage/AccountStorage';
import {shallowEqual} from 'react-redux';
import {persistReducer, type PersistedState} from 'redux-persist';
import type {ZodType} from 'zod';

/**
 * Stores a slice as the account's value `name`.
 *
 * By default redux-persist replaces a value that is slow, unreadable or corrupt
 * with the initial state, and drops a failed write. Here `storage` does all I/O
 * and serialisation instead.
 */
export function persistSlice<State extends object>(
  storage: AccountStorage,
  name: string,
  reducer: Reducer<State>,
  schema: ZodType<NoInfer<State>>,
): Reducer<State> {
  const initialState = reducer(undefined, {type: 'persistSlice/initialized'});
  let storedState: object = initialState;

  async function readState() {
    storedState = (await storage.readValue(name, schema)) ?? initialState;
    return storedState as PersistedState;
  }

  async function writeState(persistedState: {_persist?: unknown}) {
    const state = {...persistedState};
    delete state._persist;
    // Rehydration triggers a write of the state that was just read.
    if (shallowEqual(state, storedState)) {
      return;
    }
    storedState = state;
    // A stored initial state would permanently shadow an older generation.
    if (shallowEqual(state, initialState)) {
      storage.removeValues([name]);
    } else {
      storage.writeValue(name, state);
    }
  }

  const persistedReducer = persistReducer<State>(
    {
      key: name,
      timeout: 0,
      serialize: false,
      getStoredState: readState,
      storage: {
        getItem: readState,
        setItem: (_key, state) => writeState(state),
        removeItem: () => writeState(initialState),
      },
    },
    reducer,
  );
  // Hides the `_persist` field, which only redux-persist uses.
  return persistedReducer as unknown as Reducer<State>;
}
