import {api} from 'data/api';
import type {AppThunk} from 'data/redux/store';

const REFRESH_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** Replaces a week-old token, so that an active player's session never expires. */
export function refreshTokenIfOld(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The age is negative after the phone's clock was set back.
    const age = Math.abs(Date.now() - getState().session.tokenReceivedAt);
    if (age > REFRESH_AGE_MS) {
      await dispatch(
        api.endpoints.refreshSession.initiate(undefined, {track: false}),
      ).unwrap();
    }
  };
}
