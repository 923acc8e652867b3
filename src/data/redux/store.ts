import {configureStore} from '@reduxjs/toolkit';
import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import {baseApi} from 'data/api/baseApi';
import type {SessionState} from 'data/session/types';
import type {AccountStorage} from 'data/storage/AccountStorage';
import type {RetryScheduler} from 'data/sync/RetryScheduler';
import type {Services} from 'services/types';
import {createRootReducer, type RootState} from './rootReducer';

export type {RootState};

export interface ThunkContext {
  services: Services;
  storage: AccountStorage;
  syncScheduler: RetryScheduler;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

/** Creates the store of one account. It never holds another account's data. */
export function createStore(
  context: ThunkContext,
  session: SessionState,
): AppStore {
  return configureStore({
    reducer: createRootReducer(context.storage),
    preloadedState: {session},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // Both development checks traverse the whole record on every shot.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
    // The default waits for an animation frame, which stops in the background.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });
}
