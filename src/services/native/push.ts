import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {getInstallationId} from 'services/installationId';
import type {PushListener, PushMessage, PushService} from 'services/push';
import type {StorageService} from 'services/storage';
import {createEmitter} from 'services/subscription';
import {scheduleBackgroundFetch} from './backgroundFetch';

/** Registers Notifee's handlers, and retains a tap until there is a listener. */
function observeNotificationTaps(): PushService['onOpen'] {
  const taps = createEmitter<PushMessage>();
  let pendingNotification: Notification | undefined;
  let isFirstListener = true;

  function reportTap(notification: Notification | undefined): void {
    pendingNotification = taps.hasListeners() ? undefined : notification;
    const message = notification?.data?.message;
    if (typeof message === 'string') {
      taps.emit(JSON.parse(message));
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    const unsubscribe = taps.subscribe(listener);
    if (pendingNotification) {
      reportTap(pendingNotification);
    } else if (isFirstListener && Platform.OS === 'android') {
      // iOS reports the tap that launched the app as a foreground event instead.
      void notifee
        .getInitialNotification()
        .then(initial => reportTap(initial?.notification));
    }
    isFirstListener = false;
    return unsubscribe;
  };
}

/**
 * Delivers messages without a push vendor: each background fetch event calls
 * `fetchMessages`. Create it outside React, because Android requires Notifee's
 * background handler before any component mounts.
 */
export function createPushService(
  storage: StorageService,
  fetchMessages: () => Promise<PushMessage[]>,
): PushService {
  const listeners = new Set<PushListener>();

  async function deliverMessages(): Promise<void> {
    for (const message of await fetchMessages()) {
      await Promise.all([...listeners].map(listener => listener(message)));
    }
  }

  return {
    async register() {
      await scheduleBackgroundFetch(deliverMessages);
      return getInstallationId(storage);
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    onOpen: observeNotificationTaps(),
  };
}
