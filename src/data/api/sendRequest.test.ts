import {updateSettings} from 'data/redux/settings';
import {selectSessionStatus} from 'data/session';
import {setUpFakeApi} from '../../../dev/testing/setUpFakeApi';
import {TestDevice} from '../../../dev/testing/TestDevice';
import {api as client, toApiError} from './index';

const api = setUpFakeApi();
let device: TestDevice;

beforeEach(async () => {
  device = await TestDevice.launchSignedIn(api.url, api.createSession());
});
afterEach(TestDevice.closeAll);

function getMe() {
  return device.dispatch(client.endpoints.getMe.initiate()).unwrap();
}

test('a request carries the session token', async () => {
  await expect(getMe()).resolves.toMatchObject({email: 'alex@example.com'});
});

test.each([
  ['system', 'fr,en'],
  ['de', 'de'],
] as const)(
  'the language setting %s sends Accept-Language %s',
  async (language, expected) => {
    device.services.locale.languageCodes = ['fr', 'en'];
    device.dispatch(updateSettings({language}));

    await getMe();

    expect(api.listRequests('GET /me')).toMatchObject([
      {headers: {'accept-language': expected}},
    ]);
  },
);

test('a refusal has the status and the error body', async () => {
  api.stubError('GET /me', 429, 'too_many_attempts', {retryAfterSeconds: 30});

  await expect(getMe()).rejects.toMatchObject({
    status: 429,
    code: 'too_many_attempts',
    retryAfterSeconds: 30,
  });
});

test('a response without the error body counts as unavailable', async () => {
  api.stubResponse('GET /me', () => Promise.reject(new Error('HTML page')));

  await expect(getMe()).rejects.toMatchObject({
    status: 500,
    code: 'unavailable',
  });
});

test('a lost response is a network error', async () => {
  api.interceptResponse = () => 'drop';

  await expect(getMe()).rejects.toMatchObject({
    status: null,
    code: 'network_error',
  });
});

test('a 401 expires the session', async () => {
  api.endAllSessions();

  await expect(getMe()).rejects.toMatchObject({status: 401});

  expect(selectSessionStatus(device.state)).toBe('expired');
});

test('an exception converts to an internal error', () => {
  expect(toApiError(new TypeError('x')).code).toBe('internal_error');
});
