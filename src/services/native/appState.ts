import {AppState} from 'react-native';
import type {AppStateService, AppStatus} from 'services/appState';

/** iOS is "inactive" behind a system prompt, where the app is still visible. */
function toAppStatus(state: string | null | undefined): AppStatus {
  return state === 'background' ? 'background' : 'active';
}

export const appState: AppStateService = {
  getStatus: () => toAppStatus(AppState.currentState),
  subscribe(listener) {
    let previousStatus = appState.getStatus();
    const subscription = AppState.addEventListener('change', state => {
      const status = toAppStatus(state);
      if (status !== previousStatus) {
        previousStatus = status;
        listener(status);
      }
    });
    return () => subscription.remove();
  },
};
