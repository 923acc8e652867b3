import {waitFor} from '@testing-library/react-native';
import {setUpDevices} from '../../../dev/testing/setUpDevices';
import type {TestDevice} from '../../../dev/testing/TestDevice';
import {selectSessionStatus} from './index';

const SIGN_OUT_ROUTE = 'DELETE /auth/session';

const {api, launchOffline} = setUpDevices();
let device: TestDevice;

beforeEach(async () => {
  device = await launchOffline();
});

function waitForValidTokens(expected: string[]): Promise<void> {
  return waitFor(() =>
    expect([...api.state.accountsByToken.keys()]).toEqual(expected),
  );
}

function waitForEmptyKeychain(): Promise<void> {
  return waitFor(() =>
    expect(device.services.secureStorage.values.size).toBe(0),
  );
}

describe('sign-out', () => {
  test('ends the session on the server', async () => {
    await device.accounts.signOut();

    await waitForValidTokens([]);
  });

  test('removes the token from the keychain', async () => {
    await device.accounts.signOut();

    await waitForEmptyKeychain();
  });

  test('removes a token whose session has already ended', async () => {
    api.endAllSessions();

    await device.accounts.signOut();

    await waitForEmptyKeychain();
  });
});

describe('after a sign-out that did not reach the server', () => {
  beforeEach(async () => {
    api.stubError(SIGN_OUT_ROUTE, 503, 'unavailable');
    await device.accounts.signOut();
    await waitFor(() =>
      expect(api.listRequests(SIGN_OUT_ROUTE)).not.toEqual([]),
    );
    device = await device.killAndRelaunch();
    api.removeStub(SIGN_OUT_ROUTE);
  });

  test('the next launch is signed out', () => {
    expect(device.state.session).toMatchObject({
      status: 'signedOut',
      token: null,
    });
  });

  test('reconnecting ends the session', async () => {
    device.services.network.setOnline(true);

    await waitForValidTokens([]);
  });

  test('reconnecting does not end a later session', async () => {
    const laterSession = api.createSession();
    await device.signIn(laterSession);

    device.services.network.setOnline(true);

    await waitForValidTokens([laterSession.token]);
  });
});

describe('a token that the keychain kept through a reinstallation', () => {
  beforeEach(async () => {
    device.services.storage.values.clear();
    device = await device.killAndRelaunch();
  });

  test('signs nobody in', () => {
    expect(selectSessionStatus(device.state)).toBe('signedOut');
  });

  test('is revoked when the new user continues', async () => {
    await device.accounts.continueAsGuest();

    await waitForValidTokens([]);
  });
});
