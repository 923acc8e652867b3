import type {InboxEvent} from 'data/api';
import {createHeadlessServices} from '../../../dev/testing/fakeServices/headless';
import {setUpDevices} from '../../../dev/testing/setUpDevices';
import {openInboxSocket} from './inboxSocket';

const SERVER_SHUTDOWN_CODE = 1001;
const event: InboxEvent = {type: 'invite', id: 'invite-1', fromId: 'jo'};

describe('the inbox socket', () => {
  function openSocket() {
    const services = createHeadlessServices('https://api.example.com');
    const handlers = {
      onReady: jest.fn(),
      onEvent: jest.fn(),
      onSessionEnd: jest.fn(),
    };
    const closeSocket = openInboxSocket(services, 'token-1', handlers);
    const {sockets} = services;

    function measureReconnectDelayMs(): number {
      const closedAtMs = jest.now();
      sockets.latest.emitClose(SERVER_SHUTDOWN_CODE);
      jest.advanceTimersToNextTimer();
      return jest.now() - closedAtMs;
    }

    return {sockets, handlers, closeSocket, measureReconnectDelayMs};
  }

  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(Math, 'random').mockReturnValue(0);
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.mocked(Math.random).mockRestore();
  });

  test('uses TLS when the API does', () => {
    expect(openSocket().sockets.latest.url).toBe('wss://api.example.com/ws');
  });

  test('authenticates in its first message', () => {
    const socket = openSocket().sockets.latest;

    socket.emitOpen();

    expect(socket.sentMessages).toEqual([{type: 'auth', token: 'token-1'}]);
  });

  test('acknowledges an event', () => {
    const socket = openSocket().sockets.latest;

    socket.emitMessage(event);

    expect(socket.sentMessages).toEqual([{type: 'ack', id: 'invite-1'}]);
  });

  test('ignores an event type from a newer server', () => {
    const {sockets, handlers} = openSocket();

    sockets.latest.emitMessage({...event, type: 'addedLater'});

    expect(handlers.onEvent).not.toHaveBeenCalled();
  });

  test('doubles its reconnect delay up to 30 seconds', () => {
    const {measureReconnectDelayMs} = openSocket();

    expect(Array.from({length: 7}, measureReconnectDelayMs)).toEqual([
      1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
    ]);
  });

  test('resets its reconnect delay once it is ready', () => {
    const {sockets, measureReconnectDelayMs} = openSocket();
    measureReconnectDelayMs();

    sockets.latest.emitMessage({type: 'ready'});

    expect(measureReconnectDelayMs()).toBe(1000);
  });

  test('cancels a scheduled reconnect when it is closed', () => {
    const {sockets, closeSocket} = openSocket();
    sockets.latest.emitClose(SERVER_SHUTDOWN_CODE);

    closeSocket();
    jest.runAllTimers();

    expect(sockets.connections).toHaveLength(1);
  });
});

describe('the app', () => {
  const {launchGuest, launchSignedIn} = setUpDevices();

  test('opens no socket for a guest', async () => {
    const {services} = await launchGuest();

    expect(services.sockets.connections).toEqual([]);
  });

  test('closes its socket in the background', async () => {
    const {services} = await launchSignedIn();

    services.appState.setStatus('background');

    expect(services.sockets.latest.isClosed).toBe(true);
  });

  test('reconnects at once when the network returns', async () => {
    const {services} = await launchSignedIn();
    services.network.setOnline(false);

    services.network.setOnline(true);

    expect(services.sockets.connections).toMatchObject([
      {isClosed: true},
      {isClosed: false},
    ]);
  });

  test('closes its socket on sign-out', async () => {
    const {accounts, services} = await launchSignedIn();

    await accounts.signOut();

    expect(services.sockets.latest.isClosed).toBe(true);
  });

  test('expires the session on close code 4401', async () => {
    const device = await launchSignedIn();

    device.services.sockets.latest.emitClose(4401);

    expect(device.state.session.status).toBe('expired');
  });
});
