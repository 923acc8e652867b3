import {waitFor} from '@testing-library/react-native';
import {pagedApi} from 'data/community/pagedEndpoints';
import {JO, serveCommunity} from '../../../dev/testing/communityFixtures';
import {setUpDevices} from '../../../dev/testing/setUpDevices';
import type {TestDevice} from '../../../dev/testing/TestDevice';
import {draftChanged, queueDraft, selectDraft, selectUnsentMessages} from '.';
import {messageQueued} from './slice';

const SEND_ROUTE = 'POST /messages';
const {api, launchSignedIn} = setUpDevices();

function sendToJo({dispatch}: TestDevice, text: string): void {
  dispatch(draftChanged({playerId: JO.id, text}));
  dispatch(queueDraft(JO.id));
}

function waitForStoredBodies(expectedBodies: string[]): Promise<void> {
  return waitFor(() =>
    expect([...api.state.messages.values()].map(({body}) => body)).toEqual(
      expectedBodies,
    ),
  );
}

function waitForFailure(device: TestDevice): Promise<void> {
  return waitFor(() =>
    expect(selectUnsentMessages(device.state)[0].failure).not.toBeNull(),
  );
}

beforeEach(() => serveCommunity(api));

test('messages reach the server in the order they were written', async () => {
  const device = await launchSignedIn();

  ['One', 'Two', 'Three'].forEach(text => sendToJo(device, text));

  await waitForStoredBodies(['One', 'Two', 'Three']);
});

test.each([
  ['blank', ' \n '],
  ['1,001-character', 'x'.repeat(1001)],
])('a %s draft is not queued', async (_description, text) => {
  const device = await launchSignedIn();

  sendToJo(device, text);

  expect(selectUnsentMessages(device.state)).toEqual([]);
});

test('a draft survives a restart', async () => {
  const device = await launchSignedIn();
  device.dispatch(draftChanged({playerId: JO.id, text: 'Are you fr'}));

  const {state} = await device.restart();

  expect(selectDraft(state, JO.id)).toBe('Are you fr');
});

test('a refused message survives a restart', async () => {
  api.stubError(SEND_ROUTE, 429, 'message_limit_reached', {
    retryAfterSeconds: 60,
  });
  const device = await launchSignedIn();
  sendToJo(device, 'One more');
  await waitForFailure(device);

  const {state} = await device.restart();

  expect(selectUnsentMessages(state)).toMatchObject([
    {body: 'One more', failure: {reason: 'rateLimit'}},
  ]);
});

test('a message that a restart interrupts is sent after it', async () => {
  api.stubResponse(SEND_ROUTE, () => new Promise(() => {}));
  const device = await launchSignedIn();
  sendToJo(device, 'On my way');
  await waitFor(() => expect(api.listRequests(SEND_ROUTE)).toHaveLength(1));
  api.removeStub(SEND_ROUTE);

  await device.restart();

  await waitForStoredBodies(['On my way']);
});

test('a message that failed in an outage is sent when the socket is ready', async () => {
  api.stubError(SEND_ROUTE, 503, 'unavailable');
  const device = await launchSignedIn();
  sendToJo(device, 'On my way');
  await waitForFailure(device);
  api.removeStub(SEND_ROUTE);

  device.services.sockets.latest.emitMessage({type: 'ready'});

  await waitForStoredBodies(['On my way']);
});

test('a message whose response was lost leaves the outbox when its thread loads', async () => {
  const device = await launchSignedIn();
  api.interceptResponse = ({route}) =>
    route === SEND_ROUTE ? 'drop' : undefined;
  sendToJo(device, 'On my way');
  await waitForFailure(device);

  await device.dispatch(pagedApi.endpoints.threadPages.initiate(JO.id));

  expect(selectUnsentMessages(device.state)).toEqual([]);
});

test('a message that timed out is retried while the socket stays open', async () => {
  const {dispatch} = await launchSignedIn();
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  dispatch(
    messageQueued({
      id: 'message-1',
      toId: JO.id,
      body: 'On my way',
      failure: {reason: 'connection'},
    }),
  );

  jest.runOnlyPendingTimers();
  jest.useRealTimers();

  await waitForStoredBodies(['On my way']);
});

test('a message from an expired session is sent after the next sign-in', async () => {
  const device = await launchSignedIn();
  api.endAllSessions();
  sendToJo(device, 'On my way');
  await waitForFailure(device);

  await device.signIn(api.createSession());
  device.services.sockets.latest.emitMessage({type: 'ready'});

  await waitForStoredBodies(['On my way']);
});

describe('a failed message is removed', () => {
  async function launchWithFailedMessage(): Promise<TestDevice> {
    api.stubError(SEND_ROUTE, 503, 'unavailable');
    const device = await launchSignedIn();
    sendToJo(device, 'On my way');
    await waitForFailure(device);
    return device;
  }

  test('when its recipient is blocked', async () => {
    api.stubResponse(`PUT /blocks/${JO.id}`, null);
    const device = await launchWithFailedMessage();

    await device.dispatch(pagedApi.endpoints.blockPlayer.initiate({id: JO.id}));

    expect(selectUnsentMessages(device.state)).toEqual([]);
  });

  test('when its thread no longer exists', async () => {
    api.stubError(`GET /threads/${JO.id}`, 404, 'not_found');
    const device = await launchWithFailedMessage();

    await device.dispatch(pagedApi.endpoints.threadPages.initiate(JO.id));

    expect(selectUnsentMessages(device.state)).toEqual([]);
  });
});
