import type {InboxEvent} from 'data/api';
import {setUpDevices} from '../../../dev/testing/setUpDevices';
import {fetchInboxEvents, notifyInboxEvents} from './backgroundInbox';

const {api, launchGuest, launchSignedIn} = setUpDevices();
const newerEvent: InboxEvent = {type: 'message', id: 'message-1', fromId: 'jo'};
const olderEvent: InboxEvent = {type: 'invite', id: 'invite-1', fromId: 'jo'};

beforeEach(() =>
  api.stubResponse('GET /inbox/events', {events: [newerEvent, olderEvent]}),
);

test('repeated headless tasks show each event once, oldest first', async () => {
  const {services} = await launchSignedIn();

  await notifyInboxEvents(services);
  await notifyInboxEvents(services);

  expect(services.notifications.shown.map(({message}) => message)).toEqual([
    olderEvent,
    newerEvent,
  ]);
});

test('a guest has no events', async () => {
  const {services} = await launchGuest();

  expect(await fetchInboxEvents(services)).toEqual([]);
});
