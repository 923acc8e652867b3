import type {AppStateService, AppStatus} from 'services/appState';
import type {LocaleService} from 'services/locale';
import type {NetworkService} from 'services/network';
import type {Unsubscribe} from 'services/subscription';

const timeFormatOptions = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();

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

export const locale: LocaleService = {
  getLanguageCodes: () => navigator.languages.map(tag => tag.slice(0, 2)),
  getCountryCode: () => navigator.language.slice(3, 5) || 'GB',
  uses24HourClock: () => !timeFormatOptions.hour12,
};

export const network: NetworkService = {
  subscribe(listener) {
    listener(navigator.onLine);
    return addListeners(['online', 'offline'], () =>
      listener(navigator.onLine),
    );
  },
};
