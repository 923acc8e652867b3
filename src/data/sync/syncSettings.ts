import {api} from 'data/api';
import {serverSettingsAdopted} from 'data/redux/settings/slice';
import type {AppThunk} from 'data/redux/store';
import {selectUser} from 'data/session/slice';
import {normalizeTimestamp} from './timestamps';

/** Adopts the cached user's settings if they are newer and no edit is pending. */
export function adoptUserSettings(): AppThunk {
  return (dispatch, getState) => {
    const {isPending, updatedAt} = getState().settings;
    const settings = selectUser(getState())?.settings;
    if (
      settings &&
      !isPending &&
      normalizeTimestamp(settings.updatedAt) > updatedAt
    ) {
      dispatch(serverSettingsAdopted(settings));
    }
  };
}

export function uploadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {values, updatedAt, isPending} = getState().settings;
    if (!isPending) {
      return;
    }
    const {voiceEnabled, speechRate, units, language} = values;
    const settings = {voiceEnabled, speechRate, units, language, updatedAt};
    const storedSettings = await dispatch(
      api.endpoints.putSettings.initiate({settings}, {track: false}),
    ).unwrap();
    // Settings that were edited during their upload stay pending.
    if (getState().settings.updatedAt === updatedAt) {
      dispatch(serverSettingsAdopted(storedSettings));
    }
  };
}
