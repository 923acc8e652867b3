import {toApiError, type PushToken} from 'data/api';
import {sendRequest} from 'data/api/sendRequest';
import type {AppStore, AppThunk} from 'data/redux/store';
import {watchState} from 'data/redux/watchState';
import {RetryScheduler, type Attempt} from 'data/sync/RetryScheduler';
import type {Unsubscribe} from 'services/subscription';
import type {Services} from 'services/types';
import {selectCanBeContacted} from './canBeContacted';
import {receiveInboxEvent} from './receiveInboxEvent';

function registerDevice(signal: AbortSignal): AppThunk<ReturnType<Attempt>> {
  return async (dispatch, _getState, {services}) => {
    try {
      const body: PushToken = {token: await services.push.register()};
      await dispatch(
        sendRequest({url: '/me/push-token', method: 'PUT', body, signal}),
      );
      return 'done';
    } catch (error) {
      const {status} = toApiError(error);
      return status === null || status >= 500 ? 'retry' : 'done';
    }
  };
}

/** Registers this phone for pushes, and handles them until the returned function is called. */
export function startNotifications(
  store: AppStore,
  {notifications, push}: Services,
): Unsubscribe {
  const scheduler = new RetryScheduler();

  // A user who only backs up their record is never asked.
  function requestPermissionIfNeeded(): void {
    if (selectCanBeContacted(store.getState())) {
      // Without the permission, the Inbox tab's badge still shows what is new.
      notifications.requestPermission().catch(() => {});
    }
  }

  const stopFunctions = [
    push.onMessage(event => store.dispatch(receiveInboxEvent(event))),
    watchState(store, selectCanBeContacted, requestPermissionIfNeeded),
    () => scheduler.stop(),
  ];
  requestPermissionIfNeeded();
  void scheduler.run(() => store.dispatch(registerDevice(scheduler.signal)));
  return () => stopFunctions.forEach(stop => stop());
}
