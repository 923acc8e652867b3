import {api, toApiError} from 'data/api';
import {isBodyRejected} from 'data/api/apiError';
import {selectActiveMatch} from 'data/redux/activeMatch';
import type {AppThunk} from 'data/redux/store';
import {selectDeviceId} from 'data/session/slice';
import {z} from 'zod';

/** Names the match and version in this phone's backup. Absent without one. */
const BACKUP_VERSION_NAME = 'backupVersion';
const UNKNOWN_VERSION = 'unknown';

/** Makes this phone's backup on the server equal to its active match. */
export function backUpActiveMatch(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {storage}) => {
    const backupVersion = await storage.readValue(
      BACKUP_VERSION_NAME,
      z.string(),
    );
    const activeMatch = selectActiveMatch(getState());
    const version = activeMatch
      ? `${activeMatch.id} ${activeMatch.updatedAt}`
      : undefined;
    if (version === backupVersion) {
      return;
    }
    // The request may take effect even if its response is lost.
    storage.writeValue(BACKUP_VERSION_NAME, UNKNOWN_VERSION);
    const {putActiveMatch, deleteActiveMatch} = api.endpoints;
    const id = selectDeviceId(getState());
    if (activeMatch) {
      const {error} = await dispatch(
        putActiveMatch.initiate({id, activeMatch}, {track: false}),
      );
      // Retrying a rejected version would fail every sync until the match ends.
      if (error && !isBodyRejected(toApiError(error))) {
        throw error;
      }
      storage.writeValue(BACKUP_VERSION_NAME, version);
    } else {
      await dispatch(deleteActiveMatch.initiate({id}, {track: false})).unwrap();
      storage.removeValues([BACKUP_VERSION_NAME]);
    }
  };
}
