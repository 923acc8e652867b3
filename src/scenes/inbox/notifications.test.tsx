import {act, screen, waitFor} from '@testing-library/react-native';
import type {InboxEvent, User} from 'data/api';
import {notifyOnce} from 'data/notifications/notifyOnce';
import {receiveInboxEvent} from 'data/notifications/receiveInboxEvent';
import {
  buildInvite,
  JO,
  serveInbox,
} from '../../../dev/testing/communityFixtures';
import {pressControls} from '../../../dev/testing/interactions';
import {setUpCommunity} from '../../../dev/testing/setUpCommunity';

const {api, renderSignedIn} = setUpCommunity();
const event: InboxEvent = {type: 'invite', id: 'invite-1', fromId: JO.id};

async function renderWithDeniedPermission(user?: Partial<User>) {
  const {services} = await renderSignedIn(user);
  services.notifications.isAllowed = false;
  await pressControls('tab-inbox');
  await screen.findByTestId('empty-inbox');
  return services;
}

test('what the inbox has displayed gives no notification later', async () => {
  api.stubResponse('GET /inbox/events', {events: [event]});
  const {dispatch, services} = await renderSignedIn();
  await pressControls('tab-inbox');
  await waitFor(() =>
    expect(services.storage.writtenKeys).toContain('seenInboxEvents'),
  );

  await dispatch(notifyOnce(event));

  expect(services.notifications.shown).toEqual([]);
});

test('an event gives no notification while the inbox is visible', async () => {
  const {dispatch, services} = await renderSignedIn();
  await pressControls('tab-inbox');

  await dispatch(receiveInboxEvent(event));

  expect(services.notifications.shown).toEqual([]);
});

test('an event gives a notification after leaving the inbox', async () => {
  const {dispatch, services} = await renderSignedIn();
  await pressControls('tab-inbox', 'tab-play');

  await dispatch(receiveInboxEvent(event));

  expect(services.notifications.shown).toHaveLength(1);
});

test('an unlisted player who has accepted an invite is asked for the permission', async () => {
  serveInbox(api, {upcomingGames: [buildInvite({status: 'accepted'})]});

  const {services} = await renderSignedIn({hasAcceptedRules: false});

  await waitFor(() =>
    expect(services.notifications.permissionRequestCount).toBe(1),
  );
});

test("the notice of a denied permission leads to the phone's settings", async () => {
  const {links} = await renderWithDeniedPermission();

  await pressControls('notifications-off', 'dialog-confirm');

  expect(links.opened).toEqual([{kind: 'appSettings'}]);
});

test("the notice disappears once the phone's settings allow notifications", async () => {
  const {appState, notifications} = await renderWithDeniedPermission();
  await screen.findByTestId('notifications-off');
  await act(async () => appState.setStatus('background'));

  notifications.isAllowed = true;
  await act(async () => appState.setStatus('active'));

  expect(screen.queryByTestId('notifications-off')).toBeNull();
});

test('a user who was never asked sees no notice', async () => {
  await renderWithDeniedPermission({hasAcceptedRules: false});

  expect(screen.queryByTestId('notifications-off')).toBeNull();
});
