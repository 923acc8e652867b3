import {act, renderHook, waitFor} from '@testing-library/react-native';
import {
  clearActiveMatch,
  recordShot,
  selectActiveMatch,
  setActiveMatch,
} from 'data/redux/activeMatch';
import {saveMatch} from 'data/redux/record';
import {Provider} from 'react-redux';
import {buildSavedMatch} from '../../../dev/testing/savedMatchBuilder';
import {setUpDevices} from '../../../dev/testing/setUpDevices';
import {buildActiveMatch} from '../../../dev/testing/shotNotation';
import type {TestDevice} from '../../../dev/testing/TestDevice';
import {
  resumeRemoteMatch,
  selectSyncStatus,
  useRemoteMatches,
  type RemoteMatch,
} from './index';

const activeMatch = buildActiveMatch('1 7');
const savedMatch = buildSavedMatch('1 7 WIN_A', {id: activeMatch.id});

const {api, launchSignedIn} = setUpDevices();
let phone: TestDevice;

beforeEach(async () => {
  phone = await launchSignedIn();
  phone.dispatch(setActiveMatch(activeMatch));
  await phone.sync();
});

function listBackups() {
  return [
    ...api.state.getAccount('alex@example.com').backupsByDeviceId.values(),
  ];
}

function waitUntilBackedUp(device: TestDevice): Promise<void> {
  return waitFor(() =>
    expect(listBackups()).toEqual([selectActiveMatch(device.state)]),
  );
}

async function findRemoteMatch(device: TestDevice): Promise<RemoteMatch> {
  const {result, unmount} = renderHook(useRemoteMatches, {
    wrapper: props => <Provider store={device.accounts.store} {...props} />,
  });
  await waitFor(() => expect(result.current).toHaveLength(1));
  await act(async () => unmount());
  return result.current[0];
}

test('the match is backed up at the end of a frame', async () => {
  phone.dispatch(recordShot({kind: 'endFrame', winner: 'owner'}));

  await waitUntilBackedUp(phone);
});

test('the match is backed up when the app goes to the background', async () => {
  phone.dispatch(recordShot({kind: 'endTurn'}));

  phone.services.appState.setStatus('background');

  await waitUntilBackedUp(phone);
});

test.each([
  [400, 'invalid_request', 'idle'],
  [503, 'unavailable', 'failed'],
] as const)(
  'a backup that gets %i %s leaves the sync %s',
  async (status, code, expectedPhase) => {
    const {deviceId} = phone.state.session;
    api.stubError(`PUT /sync/active-matches/${deviceId}`, status, code);
    phone.dispatch(setActiveMatch(buildActiveMatch('1')));

    await phone.sync();

    expect(selectSyncStatus(phone.state).phase).toBe(expectedPhase);
  },
);

test('Save clears the backup', async () => {
  await phone.dispatch(saveMatch(savedMatch));

  await waitFor(() => expect(listBackups()).toEqual([]));
});

test('an offline Discard clears the backup after a restart', async () => {
  phone.services.network.setOnline(false);
  phone.dispatch(clearActiveMatch());
  phone = await phone.restart();

  await phone.sync();

  expect(listBackups()).toEqual([]);
});

describe('on another phone', () => {
  let tablet: TestDevice;
  let remoteMatch: RemoteMatch;

  beforeEach(async () => {
    tablet = await launchSignedIn();
    remoteMatch = await findRemoteMatch(tablet);
  });

  test('the match resumes at its last backed-up shot', () => {
    tablet.dispatch(resumeRemoteMatch(remoteMatch));

    expect(selectActiveMatch(tablet.state)?.frameShots).toEqual(
      activeMatch.frameShots,
    );
  });

  test('resuming keeps the time of the last shot', () => {
    tablet.dispatch(resumeRemoteMatch(remoteMatch));

    expect(selectActiveMatch(tablet.state)?.updatedAt).toBe(
      activeMatch.updatedAt,
    );
  });

  test('resuming replaces the backup of the first phone', async () => {
    tablet.dispatch(resumeRemoteMatch(remoteMatch));

    await waitUntilBackedUp(tablet);
  });

  test('a stale backup never replaces the saved match', async () => {
    await phone.dispatch(saveMatch(savedMatch));
    await phone.sync();
    const [expected] = phone.matches;

    tablet.dispatch(resumeRemoteMatch(remoteMatch));
    const id = selectActiveMatch(tablet.state)?.id;
    await tablet.dispatch(saveMatch(buildSavedMatch('1 7 WIN_B', {id})));
    await tablet.sync();
    await phone.sync();

    expect(phone.matches).toContainEqual(expected);
  });
});
