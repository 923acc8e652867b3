import {getInstallationId} from 'services/installationId';
import type {NotificationService} from 'services/notifications';
import type {PushMessage, PushService} from 'services/push';
import type {StorageService} from 'services/storage';
import {createEmitter} from 'services/subscription';
import {removeOverlay, showBanner} from './overlay';

const DEFAULT_CATCHER_URL = 'http://127.0.0.1:8025';
const POLL_INTERVAL_MS = 1000;

declare global {
  interface Window {
    framecallCatcherUrl?: string;
    /** Simulates a refused notification permission. */
    framecallDeniesNotifications?: boolean;
    /** Emits a scripted push message, from the console or from a test. */
    framecallEmitPush?: (message: PushMessage) => void;
  }
}

/** Takes the messages that the server has posted to the catcher for `token`. */
async function fetchCaughtMessages(token: string): Promise<PushMessage[]> {
  if (!navigator.onLine) {
    return [];
  }
  const catcherUrl = window.framecallCatcherUrl ?? DEFAULT_CATCHER_URL;
  try {
    const response = await fetch(`${catcherUrl}/pushes?token=${token}`);
    return await response.json();
  } catch {
    // The preview also runs without the catcher.
    return [];
  }
}

export function createPushStandIns(storage: StorageService): {
  push: PushService;
  notifications: NotificationService;
} {
  const messages = createEmitter<PushMessage>();
  const opens = createEmitter<PushMessage>();
  let pollTimer: number | undefined;
  window.framecallEmitPush = messages.emit;

  return {
    push: {
      async register() {
        const token = await getInstallationId(storage);
        window.clearInterval(pollTimer);
        pollTimer = window.setInterval(async () => {
          (await fetchCaughtMessages(token)).forEach(messages.emit);
        }, POLL_INTERVAL_MS);
        return token;
      },
      onMessage: messages.subscribe,
      onOpen: opens.subscribe,
    },
    notifications: {
      requestPermission: async () => !window.framecallDeniesNotifications,
      isPermissionDenied: async () =>
        Boolean(window.framecallDeniesNotifications),
      show: async ({title, body, message}) =>
        showBanner({
          testId: 'notification',
          title,
          body,
          onPress: () => opens.emit(message),
        }),
      dismissAll: async () => removeOverlay('notification'),
    },
  };
}
