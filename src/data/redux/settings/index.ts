import {getNextUpdatedAt} from 'data/sync/timestamps';
import type {AppThunk} from '../store';
import {settingsEdited, settingsMarkedPending, type Settings} from './slice';

export {selectSettings, type Settings} from './slice';

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return (dispatch, getState) => {
    dispatch(settingsEdited(changes));
    // Giving a name must not make a guest's defaults replace the account's settings.
    if (Object.keys(changes).some(field => field !== 'guestName')) {
      const {updatedAt} = getState().settings;
      dispatch(settingsMarkedPending(getNextUpdatedAt(updatedAt)));
    }
  };
}
