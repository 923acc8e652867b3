import {waitFor} from '@testing-library/react-native';
import {setUpDevices} from '../../../dev/testing/setUpDevices';
import {TestDevice} from '../../../dev/testing/TestDevice';
import {notifyOnce} from './notifyOnce';

const TOKEN_ROUTE = 'PUT /me/push-token';
const {api, launchSignedIn} = setUpDevices();

test("signing in registers the phone's token", async () => {
  const {services} = await launchSignedIn();

  await waitFor(() =>
    expect(api.listRequests(TOKEN_ROUTE)).toMatchObject([
      {body: {token: services.push.token}},
    ]),
  );
});

test('a registration during an outage is retried', async () => {
  api.stubError(TOKEN_ROUTE, 503, 'unavailable');

  await launchSignedIn();

  await waitFor(() =>
    expect(api.listRequests(TOKEN_ROUTE).length).toBeGreaterThan(1),
  );
});

test.each([
  [{hasAcceptedRules: false}, 0],
  [{hasAcceptedRules: false, openToPlay: true}, 1],
  [{hasAcceptedRules: true}, 1],
])(
  'a user with %j gets %i permission requests',
  async (user, expectedCount) => {
    const {services} = await TestDevice.launchSignedIn(
      api.url,
      api.createSession(user),
    );

    expect(services.notifications.permissionRequestCount).toBe(expectedCount);
  },
);

test('signing out removes the notifications', async () => {
  const {accounts, dispatch, services} = await launchSignedIn();
  await dispatch(notifyOnce({type: 'message', id: 'message-1', fromId: 'jo'}));

  await accounts.signOut();

  expect(services.notifications.shown).toEqual([]);
});
