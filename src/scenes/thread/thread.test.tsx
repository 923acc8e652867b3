import {act, fireEvent, screen} from '@testing-library/react-native';
import type {User} from 'data/api';
import {
  ALEX,
  buildInvite,
  buildMessage,
  JO,
  storeMessage,
} from '../../../dev/testing/communityFixtures';
import {
  doublePress,
  fillField,
  pressControls,
  waitUntilAbsent,
} from '../../../dev/testing/interactions';
import {setUpCommunity} from '../../../dev/testing/setUpCommunity';

const SEND_ROUTE = 'POST /messages';
const THREAD_ROUTE = `GET /threads/${JO.id}` as const;
const READ_ROUTE = `POST /threads/${JO.id}/read` as const;
const {api, renderSignedIn, waitForRequest} = setUpCommunity();

async function renderThread(user?: Partial<User>) {
  const {navigate, services} = await renderSignedIn(user);
  await navigate('Thread', {playerId: JO.id});
  await waitUntilAbsent('skeleton');
  const emitSocketMessage = (message: object) =>
    act(async () => services.sockets.latest.emitMessage(message));
  return {services, emitSocketMessage};
}

async function sendNote(text: string): Promise<void> {
  await fillField('message-input', text);
  await pressControls('send-message');
}

test('a note shows as sending until the server answers', async () => {
  api.stubResponse(SEND_ROUTE, () => new Promise(() => {}));
  await renderThread();

  await sendNote('Free on Friday?');

  expect(await screen.findByText('Sending…')).toBeOnTheScreen();
});

test('a double press sends a note once', async () => {
  await renderThread();
  await fillField('message-input', 'Free on Friday?');

  await doublePress('send-message');

  await screen.findByTestId('message-sent');
  expect(screen.getAllByText('Free on Friday?')).toHaveLength(1);
});

test('a note shows as read once the recipient has opened it', async () => {
  const message = storeMessage(api, {fromId: ALEX.id, toId: JO.id});
  const {emitSocketMessage} = await renderThread();

  message.readAt = new Date().toISOString();
  await emitSocketMessage({type: 'threadRead', id: message.id, fromId: JO.id});

  expect(await screen.findByTestId('message-read')).toBeOnTheScreen();
});

test('at the hourly limit the note is kept, with the time to try again', async () => {
  api.stubError(SEND_ROUTE, 429, 'message_limit_reached', {
    retryAfterSeconds: 600,
  });
  await renderThread();

  await sendNote('One more');

  expect(await screen.findByText(/Try again at \d+:\d\d/)).toBeOnTheScreen();
  expect(screen.getByTestId('unsent-message')).toHaveTextContent('One more');
});

test('Retry sends a failed note', async () => {
  api.stubError(SEND_ROUTE, 500, 'internal_error');
  await renderThread();
  await sendNote('Free on Friday?');
  await screen.findByTestId('send-failure');
  api.removeStub(SEND_ROUTE);

  await pressControls('retry-message');

  expect(await screen.findByTestId('message-sent')).toBeOnTheScreen();
});

test('a failed note can be deleted', async () => {
  api.stubError(SEND_ROUTE, 403, 'player_unavailable');
  await renderThread();
  await sendNote('Free on Friday?');

  await pressControls('delete-message', 'dialog-confirm');

  expect(await screen.findByTestId('empty-thread')).toBeOnTheScreen();
});

test('the first note is sent once the rules are accepted', async () => {
  await renderThread({hasAcceptedRules: false});
  await sendNote('Hello');

  await pressControls('accept-rules');

  expect(await screen.findByTestId('message-sent')).toBeOnTheScreen();
});

test('closing the rules keeps the first note as a draft', async () => {
  await renderThread({hasAcceptedRules: false});
  await sendNote('Hello');

  await pressControls('close-sheet');

  expect(screen.getByTestId('message-input')).toHaveDisplayValue('Hello');
});

test('opening the thread marks its notes as read', async () => {
  storeMessage(api);

  await renderThread();

  await waitForRequest(READ_ROUTE);
});

test('a note that arrives in the open thread appears without a notification', async () => {
  const {services, emitSocketMessage} = await renderThread();

  const {id} = storeMessage(api, {body: 'Table 4'});
  await emitSocketMessage({type: 'message', id, fromId: JO.id});

  expect(await screen.findByText('Table 4')).toBeOnTheScreen();
  expect(services.notifications.shown).toEqual([]);
});

test('a note that arrives in the background notifies and stays unread', async () => {
  const {services} = await renderThread();
  await act(async () => services.appState.setStatus('background'));

  const {id} = storeMessage(api, {body: 'Table 4'});
  await act(async () =>
    services.push.emitMessage({type: 'message', id, fromId: JO.id}),
  );

  await screen.findByText('Table 4');
  expect(services.notifications.shown).toHaveLength(1);
  expect(api.listRequests(READ_ROUTE)).toEqual([]);
});

test('a note that was missed appears when the socket is ready', async () => {
  const {emitSocketMessage} = await renderThread();
  storeMessage(api, {body: 'Table 4'});

  await emitSocketMessage({type: 'ready'});

  expect(await screen.findByText('Table 4')).toBeOnTheScreen();
});

test('the top of the thread loads older notes', async () => {
  const newerMessage = buildMessage();
  api.stubResponse(THREAD_ROUTE, ({query}) => ({
    player: JO,
    invites: [],
    ...(query.before === newerMessage.id
      ? {
          messages: [
            buildMessage({body: 'First', sentAt: '2026-01-01T12:00:00Z'}),
          ],
        }
      : {messages: [newerMessage], nextBefore: newerMessage.id}),
  }));
  await renderThread();

  fireEvent(screen.getByTestId('thread-list'), 'startReached');

  expect(await screen.findByText('First')).toBeOnTheScreen();
});

test('a received note can be reported', async () => {
  const {id} = storeMessage(api);
  await renderThread();

  await pressControls(
    'message-menu',
    'menu-report',
    'reason-abuse',
    'send-report',
  );

  await screen.findByText("Thanks. We'll look into it.");
  expect(api.listRequests('POST /reports')).toMatchObject([
    {body: {subjectType: 'message', subjectId: id, reason: 'abuse'}},
  ]);
});

test('an accepted game can be cancelled', async () => {
  const invite = buildInvite({status: 'accepted'});
  api.state.invites.set(invite.id, invite);
  api.stubResponse(`POST /invites/${invite.id}/cancel`, () =>
    Object.assign(invite, {status: 'cancelled'}),
  );
  await renderThread();

  await pressControls('invite-menu', 'menu-cancel-game', 'dialog-confirm');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('the thread of a deleted player says so', async () => {
  api.stubError(THREAD_ROUTE, 404, 'not_found');

  await renderThread();

  expect(
    screen.getByText('This player is no longer available'),
  ).toBeOnTheScreen();
});

test('a thread that fails to load still names a known player', async () => {
  api.stubError(THREAD_ROUTE, 503, 'unavailable');

  await renderThread();

  expect(await screen.findByTestId('thread-player')).toHaveTextContent(/Jo/);
});
