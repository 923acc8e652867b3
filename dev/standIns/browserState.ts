import type {AppStateService, AppStatus} from 'services/appState';
import type {NetworkService} from 'services/network';
import type {Unsubscribe} from 'services/subscription';

function addListeners(eventNames: string[], listener: () => void): Unsubscribe {
  eventNames.forEach(name => window.addEventListener(name, listener));
  return () =>
    eventNames.forEach(name => window.removeEventListener(name, listener));
}

function getStatus(): AppStatus {
  return document.hidden ? 'background' : 'active';
}

export const appState: AppStateService = {
  getStatus,
  subscribe: listener =>
    addListeners(['visibilitychange'], () => listener(getStatus())),
};

export const network: NetworkService = {
  subscribe(listener) {
    listener(navigator.onLine);
    return addListeners(['online', 'offline'], () =>
      listener(navigator.onLine),
    );
  },
};
