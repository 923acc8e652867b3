import {waitFor} from '@testing-library/react-native';
import {api as client} from 'data/api';
import {
  recordShot,
  selectActiveMatch,
  setActiveMatch,
} from 'data/redux/activeMatch';
import {saveBreak, saveMatch} from 'data/redux/record';
import {selectSettings, updateSettings} from 'data/redux/settings';
import {cacheVenues, selectCachedVenues} from 'data/redux/venueCache';
import dayjs from 'dayjs';
import {MAX_KEYS_PER_STATEMENT} from '../../../dev/testing/fakeServices/fakeStorage';
import {buildBreak} from '../../../dev/testing/recordBuilders';
import {buildSavedMatch} from '../../../dev/testing/savedMatchBuilder';
import {setUpDevices} from '../../../dev/testing/setUpDevices';
import {buildActiveMatch, parseShots} from '../../../dev/testing/shotNotation';
import {TestDevice} from '../../../dev/testing/TestDevice';
import {buildVenue} from '../../../dev/testing/venueFixtures';
import {selectSessionStatus, selectToken} from './index';

const OTHER_EMAIL = 'jo@example.com';

const {api, launchOffline, launchSignedIn} = setUpDevices();
let device: TestDevice;

beforeEach(async () => {
  device = await launchOffline();
});
afterEach(() => jest.restoreAllMocks());

async function switchToOtherAccount(): Promise<void> {
  await device.accounts.signOut();
  await device.signIn(api.createSession({email: OTHER_EMAIL}));
}

function getStoredText(): string {
  return [...device.services.storage.values].join();
}

test('the first launch is signed out', async () => {
  const newDevice = await TestDevice.launch();

  expect(selectSessionStatus(newDevice.state)).toBe('signedOut');
});

test('the session survives a restart without a connection', async () => {
  const {session} = device.state;

  device = await device.restart();

  expect(device.state.session).toEqual(session);
});

test('the token is stored only in the keychain', () => {
  expect(getStoredText()).not.toContain(selectToken(device.state));
});

test('a token is replaced once it is a week old', async () => {
  const oldToken = selectToken(device.state);
  jest.spyOn(Date, 'now').mockReturnValue(dayjs().add(8, 'day').valueOf());

  await device.sync();
  device = await device.restart();

  expect([oldToken, null]).not.toContain(selectToken(device.state));
});

test('an old token is replaced although the pull fails', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(dayjs().add(8, 'day').valueOf());
  api.stubError('GET /sync/changes', 503, 'unavailable');

  await device.sync();

  expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a profile change does not rewrite the keychain', async () => {
  device.services.secureStorage.resetCounters();
  api.createSession({displayName: 'Alexandra'});

  await device.sync();

  expect(device.services.secureStorage.writtenKeys).toEqual([]);
});

test('a token from an interrupted sign-in is not used for the previous account', async () => {
  device.services.storage.shouldFailWrite = key => key === 'session';
  await device.accounts.completeSignIn(api.createSession({email: OTHER_EMAIL}));

  device = await device.killAndRelaunch();

  expect(device.state.session).toMatchObject({status: 'expired', token: null});
});

test('a match keeps autosaving after a 401', async () => {
  device.dispatch(setActiveMatch(buildActiveMatch('1')));
  api.endAllSessions();
  await device.sync();

  device.dispatch(recordShot({kind: 'pot', value: 7}));

  device = await device.restart();
  expect(selectActiveMatch(device.state)?.frameShots).toEqual([
    parseShots('1 7'),
  ]);
});

test.each([
  ['sign-out', () => device.accounts.signOut()],
  [
    'a 401',
    () => {
      api.endAllSessions();
      return device.sync();
    },
  ],
])('%s discards nothing unsynced', async (_event, endSession) => {
  await device.dispatch(saveBreak(buildBreak()));
  await endSession();
  device = await device.restart();

  await device.signIn(api.createSession());

  expect((await launchSignedIn()).breaks).toHaveLength(1);
});

describe('the next account on the same phone', () => {
  beforeEach(async () => {
    await device.dispatch(saveMatch(buildSavedMatch('1 7 WIN_A')));
    await device.sync();
    await device.dispatch(saveBreak(buildBreak()));
    device.dispatch(setActiveMatch(buildActiveMatch('1')));
    device.dispatch(updateSettings({units: 'mi'}));
  });

  test('has none of the data of the previous one on the phone', async () => {
    await switchToOtherAccount();

    expect(device).toMatchObject({matches: [], breaks: []});
    expect(selectActiveMatch(device.state)).toBeNull();
    expect(selectSettings(device.state).units).toBe('km');
  });

  test('has none of the caches of the previous one', async () => {
    device.dispatch(cacheVenues([buildVenue()]));
    await device.dispatch(client.endpoints.getMe.initiate());

    await switchToOtherAccount();

    expect(selectCachedVenues(device.state)).toEqual([]);
    expect(client.endpoints.getMe.select()(device.state).data).toBeUndefined();
  });

  test('has none of the data of the previous one on the server', async () => {
    await switchToOtherAccount();

    const {matches, breaks, backupsByDeviceId, user} =
      api.state.getAccount(OTHER_EMAIL);
    expect([...matches, ...breaks, ...backupsByDeviceId]).toEqual([]);
    expect(user.settings).toBeUndefined();
  });

  test('receives nothing from a request that the previous one had in flight', async () => {
    api.interceptResponse = async ({route}) => {
      if (route === 'GET /sync/changes') {
        api.interceptResponse = null;
        await switchToOtherAccount();
      }
    };

    await device.sync();
    await waitFor(() =>
      expect(device.state.session.user?.email).toBe(OTHER_EMAIL),
    );

    expect(await device.restart()).toMatchObject({matches: [], breaks: []});
  });
});

describe('account deletion', () => {
  beforeEach(async () => {
    await device.dispatch(saveMatch(buildSavedMatch('1 7 WIN_A')));
    device.dispatch(setActiveMatch(buildActiveMatch('1')));
  });

  test('erases the copy on the phone', async () => {
    await device.accounts.deleteAccount();

    expect([...device.services.storage.values.keys()]).toEqual(['session']);
    expect(getStoredText()).not.toMatch(/alex/i);
  });

  test('erases more values than one SQLite statement can name', async () => {
    for (let index = 0; index < MAX_KEYS_PER_STATEMENT; index++) {
      device.services.storage.values.set(
        `account/${device.state.session.user?.id}/shots/${index}`,
        '',
      );
    }
    device = await device.restart();

    await device.accounts.deleteAccount();

    expect([...device.services.storage.values.keys()]).toEqual(['session']);
  });

  test('erases nothing when the server fails', async () => {
    api.stubError('DELETE /me', 503, 'unavailable');

    await expect(device.accounts.deleteAccount()).rejects.toMatchObject({
      status: 503,
    });

    expect((await device.restart()).matches).toHaveLength(1);
  });
});
