import {baseApi} from 'data/api/baseApi';
import type {DeviceStorage} from 'data/storage/DeviceStorage';
import type {Unsubscribe} from 'services/subscription';
import type {Services} from 'services/types';
import type {AppStore} from '../store';
import {watchState} from '../watchState';
import {deviceChanged, selectIsForeground, selectIsOnline} from './index';

/** Mirrors connectivity, app state and storage status into `store`. */
export function watchDevice(
  store: AppStore,
  {appState, network}: Services,
  storage: DeviceStorage,
): Unsubscribe[] {
  const {dispatch} = store;
  const {onOnline, onOffline, onFocus, onFocusLost} = baseApi.internalActions;
  dispatch(
    deviceChanged({
      isForeground: appState.getStatus() === 'active',
      storageStatus: storage.status,
    }),
  );
  return [
    watchState(store, selectIsOnline, isOnline =>
      dispatch(isOnline ? onOnline() : onOffline()),
    ),
    watchState(store, selectIsForeground, isForeground =>
      dispatch(isForeground ? onFocus() : onFocusLost()),
    ),
    network.subscribe(isOnline => dispatch(deviceChanged({isOnline}))),
    appState.subscribe(status =>
      dispatch(deviceChanged({isForeground: status === 'active'})),
    ),
    storage.statusChanges.subscribe(storageStatus =>
      dispatch(deviceChanged({storageStatus})),
    ),
  ];
}
