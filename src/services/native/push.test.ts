import {setImmediate as flushPromises} from 'node:timers/promises';
import notifee, {EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type {PushMessage} from 'services/push';
import {FakeStorage} from '../../../dev/testing/fakeServices';
import {createPushService} from './push';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
}));

const message: PushMessage = {
  type: 'invite',
  id: 'invite-1',
  fromId: 'player-1',
};
const notification = {data: {message: JSON.stringify(message)}};
const pressEvent = {type: EventType.PRESS, detail: {notification}};
const {getInitialNotification, onBackgroundEvent, onForegroundEvent} =
  jest.mocked(notifee);
const listener = jest.fn();

function createService(storage = new FakeStorage()) {
  return createPushService(storage, async () => [message]);
}

beforeEach(() => {
  jest.clearAllMocks();
  getInitialNotification.mockResolvedValue(null);
});

test('returns the same token after a restart', async () => {
  const storage = new FakeStorage();
  const token = await createService(storage).register();

  expect(await createService(storage).register()).toBe(token);
});

test('registers although Background App Refresh is off', async () => {
  jest.mocked(BackgroundFetch.configure).mockRejectedValueOnce(1);

  expect(await createService().register()).toHaveLength(36);
});

test('finishes a fetch event only after the listeners have handled its messages', async () => {
  const push = createService();
  const finish = jest.mocked(BackgroundFetch.finish);
  push.onMessage(async received => {
    await flushPromises();
    listener(received, {finishCount: finish.mock.calls.length});
  });
  await push.register();

  await jest.mocked(BackgroundFetch.configure).mock.lastCall?.[1]('task-1');

  expect(listener).toHaveBeenCalledWith(message, {finishCount: 0});
  expect(finish).toHaveBeenCalledWith('task-1');
});

test('reports a tap while the app is open', () => {
  createService().onOpen(listener);

  onForegroundEvent.mock.lastCall?.[0](pressEvent);

  expect(listener.mock.calls).toEqual([[message]]);
});

test('ignores a dismissed notification', () => {
  createService().onOpen(listener);

  onForegroundEvent.mock.lastCall?.[0]({
    ...pressEvent,
    type: EventType.DISMISSED,
  });

  expect(listener).not.toHaveBeenCalled();
});

test('retains an early tap for the first listener only', async () => {
  const push = createService();
  await onBackgroundEvent.mock.lastCall?.[0](pressEvent);

  const unsubscribe = push.onOpen(listener);
  unsubscribe();
  push.onOpen(listener);

  expect(listener.mock.calls).toEqual([[message]]);
});

test('reports the tap that launched the Android app', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  getInitialNotification.mockResolvedValue({
    notification,
    pressAction: {id: 'default'},
  });

  createService().onOpen(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[message]]);
});
