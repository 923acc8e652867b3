import {selectActiveMatch, selectMatchState} from 'data/redux/activeMatch';
import {selectIsForeground, selectIsOnline} from 'data/redux/device';
import type {AppStore, RootState} from 'data/redux/store';
import {watchState} from 'data/redux/watchState';
import {selectUser} from 'data/session/slice';
import type {Unsubscribe} from 'services/subscription';
import {adoptUserSettings} from './syncSettings';
import {syncNow} from './thunks';

function selectFinishedFrameCount(state: RootState): number {
  const framesWon = selectMatchState(state)?.framesWon;
  return framesWon ? framesWon.owner + framesWon.opponent : 0;
}

/** A change in any of these values starts a sync. */
const TRIGGER_SELECTORS: ((state: RootState) => unknown)[] = [
  selectIsOnline,
  selectIsForeground,
  selectFinishedFrameCount,
  state => selectActiveMatch(state)?.id,
  state => state.record.editCount,
];

/** Syncs now, and after each trigger until the returned function is called. */
export function startSync(store: AppStore): Unsubscribe {
  const adoptSettings = () => store.dispatch(adoptUserSettings());
  const syncIfOnline = () => {
    if (selectIsOnline(store.getState())) {
      void store.dispatch(syncNow());
    }
  };
  const stopFunctions = [
    ...TRIGGER_SELECTORS.map(selector =>
      watchState(store, selector, syncIfOnline),
    ),
    watchState(
      store,
      state => state.settings,
      settings => settings.isPending && syncIfOnline(),
    ),
    watchState(store, selectUser, adoptSettings),
  ];
  adoptSettings();
  syncIfOnline();
  return () => stopFunctions.forEach(stop => stop());
}
