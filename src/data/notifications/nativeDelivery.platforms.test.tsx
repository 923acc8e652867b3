import notifee, {EventType} from '@notifee/react-native';
import {act, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {updateSettings} from 'data/redux/settings';
import {registerHeadlessFetch} from 'services/native/backgroundFetch';
import {notifications} from 'services/native/notifications';
import {createPushService} from 'services/native/push';
import {ALEX, JO, storeMessage} from '../../../dev/testing/communityFixtures';
import {
  createFakeServices,
  type FakeServices,
} from '../../../dev/testing/fakeServices';
import {renderApp} from '../../../dev/testing/renderApp';
import {setUpCommunity} from '../../../dev/testing/setUpCommunity';
import {TestDevice} from '../../../dev/testing/TestDevice';
import {fetchInboxEvents, notifyInboxEvents} from './backgroundInbox';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const {api, waitForRequest} = setUpCommunity();
const {configure, registerHeadlessTask} = jest.mocked(BackgroundFetch);
const {displayNotification, getInitialNotification, onForegroundEvent} =
  jest.mocked(notifee);

/** Signs in, terminates the app, and wires the phone's adapters as index.js does. */
async function createTerminatedPhone(): Promise<FakeServices> {
  const services = createFakeServices(api.url);
  const device = await TestDevice.launch(services);
  await device.signIn(api.createSession(ALEX));
  device.dispatch(updateSettings({language: 'de'}));
  await device.accounts.flush();
  await device.close();

  registerHeadlessFetch(() => notifyInboxEvents(services));
  return Object.assign(services, {
    notifications,
    push: createPushService(services.storage, () => fetchInboxEvents(services)),
  });
}

async function runHeadlessTask(): Promise<void> {
  await registerHeadlessTask.mock.lastCall?.[0]({
    taskId: 'task-1',
    timeout: false,
  });
}

function tapNotificationBeforeLaunch(): void {
  const [notification] = displayNotification.mock.calls[0];
  if (Platform.OS === 'android') {
    getInitialNotification.mockResolvedValue({
      notification,
      pressAction: {id: 'default'},
    });
  } else {
    onForegroundEvent.mock.lastCall?.[0]({
      type: EventType.PRESS,
      detail: {notification},
    });
  }
}

beforeEach(() => {
  displayNotification.mockClear();
  getInitialNotification.mockResolvedValue(null);
  const {id} = storeMessage(api, {body: 'Running late'});
  api.stubResponse('GET /inbox/events', {
    events: [{type: 'message', id, fromId: JO.id}],
  });
});

test("a terminated app shows a message once, in the user's language", async () => {
  await createTerminatedPhone();

  await runHeadlessTask();
  await runHeadlessTask();

  expect(displayNotification.mock.calls).toMatchObject([
    [{title: 'Neue Nachricht'}],
  ]);
});

test('an app in the background shows a message on a fetch event', async () => {
  const services = await createTerminatedPhone();
  services.appState.setStatus('background');
  api.requests = [];
  await renderApp({services});
  await waitForRequest('PUT /me/push-token');

  await act(async () => configure.mock.lastCall?.[1]('task-1'));

  expect(displayNotification).toHaveBeenCalledTimes(1);
});

test('the tap that launches the app opens the thread', async () => {
  const services = await createTerminatedPhone();
  await runHeadlessTask();

  tapNotificationBeforeLaunch();
  await renderApp({services});

  expect(await screen.findByTestId('received-message')).toHaveTextContent(
    'Running late',
  );
});
