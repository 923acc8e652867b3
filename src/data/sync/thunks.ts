import {selectIsOnline} from 'data/redux/device';
import type {AppThunk} from 'data/redux/store';
import {refreshTokenIfOld} from 'data/session/refreshToken';
import {selectIsSignedIn} from 'data/session/slice';
import {backUpActiveMatch} from './backUpActiveMatch';
import {downloadChanges} from './downloadChanges';
import {requeueEntries} from './requeueEntries';
import type {Attempt} from './RetryScheduler';
import {selectRefusedEntries} from './selectors';
import {syncEnded, syncFailed} from './slice';
import {uploadSettings} from './syncSettings';
import {uploadRecord} from './uploadRecord';

function attemptSync(): AppThunk<ReturnType<Attempt>> {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) {
      return 'done';
    }
    try {
      // The refresh is first, so that no failing step lets the token expire.
      await dispatch(refreshTokenIfOld());
      await dispatch(uploadRecord());
      await dispatch(downloadChanges());
      await dispatch(uploadSettings());
      await dispatch(backUpActiveMatch());
    } catch {
      // Offline or after a 401, reconnecting or signing in starts the next attempt.
      if (selectIsOnline(getState()) && selectIsSignedIn(getState())) {
        dispatch(syncFailed());
        return 'retry';
      }
    }
    dispatch(syncEnded());
    return 'done';
  };
}

/** Resolves after one whole attempt. `selectSyncStatus` has its outcome. */
export function syncNow(): AppThunk<Promise<void>> {
  return (dispatch, _getState, {syncScheduler}) =>
    syncScheduler.run(() => dispatch(attemptSync()));
}

export function retryRefusedRecords(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(requeueEntries(selectRefusedEntries(getState())));
}
