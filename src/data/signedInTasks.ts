import type {Unsubscribe} from 'services/subscription';
import type {Services} from 'services/types';
import {startContactUpdates} from './community/contacts';
import {startNotifications} from './notifications/startNotifications';
import {startOutbox} from './outbox/startOutbox';
import {startRealtime} from './realtime/startRealtime';
import type {AppStore} from './redux/store';
import {watchState} from './redux/watchState';
import {selectIsSignedIn, selectSessionStatus} from './session/slice';
import {startSync} from './sync/startSync';

/** Starts background work for a signed-in account, and returns its stop function. */
type SignedInTask = (store: AppStore, services: Services) => Unsubscribe;

const SIGNED_IN_TASKS: SignedInTask[] = [
  startSync,
  startRealtime,
  startNotifications,
  startOutbox,
  startContactUpdates,
];

/** Runs the tasks until the session expires or the returned function is called. */
export function startSignedInTasks(
  store: AppStore,
  services: Services,
): Unsubscribe {
  const stopFunctions: Unsubscribe[] = [];
  const stopTasks = () => stopFunctions.splice(0).forEach(stop => stop());
  if (selectIsSignedIn(store.getState())) {
    stopFunctions.push(
      ...SIGNED_IN_TASKS.map(startTask => startTask(store, services)),
      watchState(store, selectSessionStatus, stopTasks),
    );
  }
  return stopTasks;
}
