import {selectSettings} from 'data/redux/settings';
import type {AppThunk} from 'data/redux/store';
import {resolveLanguage} from 'i18n/language';
import {getTranslator} from 'i18n/translator';
import type {PushMessage} from 'services/push';
import type {StorageService} from 'services/storage';

// The key is outside the account's storage, which a headless task cannot write.
const SEEN_EVENTS_KEY = 'seenInboxEvents';
const MAX_SEEN_EVENTS = 300;

let previousUpdate: Promise<unknown> = Promise.resolve();

/** Runs `action` and records `event`, unless it is recorded already. Calls run in sequence. */
function runOncePerEvent(
  storage: StorageService,
  event: PushMessage,
  action?: () => Promise<void>,
): Promise<void> {
  const eventKey = `${event.type}:${event.id}`;
  const update = previousUpdate
    .then(async () => {
      const seenKeys =
        (await storage.getItem(SEEN_EVENTS_KEY))?.split(' ') ?? [];
      if (!seenKeys.includes(eventKey)) {
        await action?.();
        await storage.setItem(
          SEEN_EVENTS_KEY,
          [eventKey, ...seenKeys].slice(0, MAX_SEEN_EVENTS).join(' '),
        );
      }
    })
    // The event stays unrecorded, so the next background fetch retries it.
    .catch(() => {});
  previousUpdate = update;
  return update;
}

/** Shows a notification for `event` at most once on this phone. Never rejects. */
export function notifyOnce(event: PushMessage): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {services}) => {
    const {type} = event;
    if (type === 'inviteWithdrawn' || type === 'threadRead') {
      return;
    }
    const t = getTranslator(
      resolveLanguage(
        selectSettings(getState()).language,
        services.locale.getLanguageCodes(),
      ),
    );
    await runOncePerEvent(services.storage, event, () =>
      services.notifications.show({
        title: t(`notifications.${type}.title`),
        body: t(`notifications.${type}.body`),
        message: event,
      }),
    );
  };
}

/** Prevents a later notification for an `event` that the open app has displayed. */
export function suppressNotification(
  event: PushMessage,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {services}) =>
    runOncePerEvent(services.storage, event);
}
