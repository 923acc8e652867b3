import {waitFor} from '@testing-library/react-native';
import {
  clearActiveMatch,
  recordShot,
  selectActiveMatch,
  setActiveMatch,
  undoShot,
} from 'data/redux/activeMatch';
import {retryStorageWrites, selectStorageStatus} from 'data/redux/device';
import {setUpDevices} from '../../../dev/testing/setUpDevices';
import {buildActiveMatch, parseShots} from '../../../dev/testing/shotNotation';
import {TestDevice} from '../../../dev/testing/TestDevice';

const ACTIVE_MATCH_KEY = 'account/guest/activeMatch';
const firstMatch = buildActiveMatch('1 7');
const secondMatch = buildActiveMatch('1 5');

const {launchGuest} = setUpDevices();
let device: TestDevice;

beforeEach(async () => {
  device = await launchGuest();
  device.dispatch(setActiveMatch(firstMatch));
  await device.accounts.flush();
});

test('killed after any shot, the app resumes at that shot', async () => {
  for (const shot of parseShots('1 - F4 FB 6 1 - 1 2')) {
    const {storage} = device.services;
    storage.resetCounters();
    device.dispatch(recordShot(shot));
    const expected = selectActiveMatch(device.state);
    await waitFor(() => expect(storage.writtenKeys).not.toEqual([]));

    device = await device.killAndRelaunch();

    expect(selectActiveMatch(device.state)).toEqual(expected);
  }
});

test('Undo reaches the shots from before a restart', async () => {
  device = await device.killAndRelaunch();

  device.dispatch(undoShot());

  expect(selectActiveMatch(device.state)?.frameShots).toEqual([
    parseShots('1'),
  ]);
});

test('a shot writes only the active match', async () => {
  device.services.storage.resetCounters();

  device.dispatch(recordShot({kind: 'endTurn'}));
  await device.accounts.flush();

  expect(device.services.storage.writtenKeys).toEqual([ACTIVE_MATCH_KEY]);
});

test('going to the background writes the last shot without a timer', () => {
  device.dispatch(recordShot({kind: 'endTurn'}));

  device.services.appState.setStatus('background');

  expect(device.services.storage.values.get(ACTIVE_MATCH_KEY)).toContain(
    'endTurn',
  );
});

test('a launch writes nothing', async () => {
  device = await device.restart();
  await device.accounts.flush();

  expect(device.services.storage.writtenKeys).toEqual([]);
});

test('a read that takes a minute still restores the match', async () => {
  const services = device.copyServices();
  const readMany = services.storage.getMany.bind(services.storage);
  services.storage.getMany = keys =>
    new Promise(resolve => setTimeout(() => resolve(readMany(keys)), 60_000));
  jest.useFakeTimers();

  const launch = TestDevice.launch(services);
  await jest.runAllTimersAsync();
  jest.useRealTimers();

  expect(selectActiveMatch((await launch).state)).toEqual(firstMatch);
});

describe.each([
  ['truncated JSON', '{"version":1,"value":{"match":{"id'],
  ['an unexpected shape', '{"version":1,"value":{"match":{"id":7}}}'],
  ['a later format version', '{"version":2,"value":{"match":null}}'],
])('an active match with %s', (_description, storedText) => {
  beforeEach(async () => {
    device.services.storage.values.set(ACTIVE_MATCH_KEY, storedText);
    device = await device.restart();
  });

  test('is reported', () => {
    expect(selectStorageStatus(device.state).hasUnreadableData).toBe(true);
  });

  test('is not overwritten by a new match', async () => {
    device.dispatch(setActiveMatch(secondMatch));
    await device.accounts.flush();

    expect(device.services.storage.values.get(ACTIVE_MATCH_KEY)).toBe(
      storedText,
    );
  });

  test('does not stop a new match from autosaving', async () => {
    device.dispatch(setActiveMatch(secondMatch));

    device = await device.restart();

    expect(selectActiveMatch(device.state)).toEqual(secondMatch);
  });
});

describe.each(['getMany', 'getAllKeys'] as const)(
  'after %s failed at one launch',
  method => {
    beforeEach(async () => {
      const services = device.copyServices();
      services.storage[method] = () =>
        Promise.reject<never>(new Error('I/O failure.'));
      device = await TestDevice.launch(services);
    });

    test('the next launch resumes the match', async () => {
      device = await device.restart();

      expect(selectActiveMatch(device.state)).toEqual(firstMatch);
    });

    test('the match returns once the matches played meanwhile have ended', async () => {
      device.dispatch(setActiveMatch(secondMatch));
      device = await device.restart();
      for (const action of [
        clearActiveMatch(),
        setActiveMatch(secondMatch),
        clearActiveMatch(),
      ]) {
        device.dispatch(action);
        await device.accounts.flush();
      }

      device = await device.restart();

      expect(selectActiveMatch(device.state)).toEqual(firstMatch);
    });
  },
);

describe('a failed write', () => {
  beforeEach(async () => {
    device.services.storage.shouldFailWrite = () => true;
    device.dispatch(setActiveMatch(secondMatch));
    await device.accounts.flush();
    device.services.storage.shouldFailWrite = () => false;
  });

  test('is reported until a retry succeeds', async () => {
    expect(selectStorageStatus(device.state).hasWriteFailure).toBe(true);

    await device.dispatch(retryStorageWrites());

    expect(selectStorageStatus(device.state).hasWriteFailure).toBe(false);
  });

  test('is stored by a retry', async () => {
    await device.dispatch(retryStorageWrites());

    device = await device.killAndRelaunch();

    expect(selectActiveMatch(device.state)).toEqual(secondMatch);
  });
});
