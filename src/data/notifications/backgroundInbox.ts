import type {InboxEvent, InboxEventList} from 'data/api';
import {sendRequest} from 'data/api/sendRequest';
import type {AppStore} from 'data/redux/store';
import {runWithStoredAccount} from 'data/runWithStoredAccount';
import type {Services} from 'services/types';
import {notifyOnce} from './notifyOnce';

/** Resolves to the oldest event first, so that the newest notification is on top. */
async function requestEvents(store: AppStore): Promise<InboxEvent[]> {
  const {events} = await store.dispatch(
    sendRequest<InboxEventList>({url: '/inbox/events'}),
  );
  return events.reverse();
}

/** Resolves to the events that need the signed-in user's attention, if there is one. */
export async function fetchInboxEvents(
  services: Services,
): Promise<InboxEvent[]> {
  return (await runWithStoredAccount(services, requestEvents)) ?? [];
}

/** The task of a terminated app, which has no `PushService` listeners. */
export async function notifyInboxEvents(services: Services): Promise<void> {
  await runWithStoredAccount(services, async store => {
    for (const event of await requestEvents(store)) {
      await store.dispatch(notifyOnce(event));
    }
  });
}
