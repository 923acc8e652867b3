import {renderHook, waitFor} from '@testing-library/react-native';
import {selectStorageStatus} from 'data/redux/device';
import {
  deleteBreak,
  deleteMatch,
  loadMatchShots,
  saveBreak,
  saveMatch,
  useMatchShots,
} from 'data/redux/record';
import {Provider} from 'react-redux';
import {buildBreak} from '../../../dev/testing/recordBuilders';
import {buildSavedMatch} from '../../../dev/testing/savedMatchBuilder';
import {setUpDevices} from '../../../dev/testing/setUpDevices';
import {TestDevice} from '../../../dev/testing/TestDevice';
import {INITIAL_CURSOR} from './cursor';

const CORRUPT_TEXT = '{"version":1,"val';
const savedMatch = buildSavedMatch('1 7 WIN_A');
const matchId = savedMatch.summary.id;
const [matchBreak] = savedMatch.breaks;

const {api, launchOffline, launchSignedIn} = setUpDevices();
let phone: TestDevice;

beforeEach(async () => {
  phone = await launchOffline();
  await phone.dispatch(saveMatch(savedMatch));
  await phone.sync();
});

function corruptValue(name: string): void {
  const key = `account/${phone.state.session.user?.id}/${name}`;
  phone.services.storage.values.set(key, CORRUPT_TEXT);
}

function listStoredTexts(): string[] {
  return [...phone.services.storage.values.values()];
}

async function restartAndSync(): Promise<void> {
  phone = await phone.restart();
  await phone.sync();
}

async function syncWithUnreadableBreaks(): Promise<void> {
  const services = phone.copyServices();
  services.storage.shouldFailRead = key => key.includes('/break/');
  phone = await TestDevice.launch(services);
  await phone.sync();
}

describe('a corrupt match', () => {
  beforeEach(async () => {
    corruptValue(`match/${matchId}`);
    await restartAndSync();
  });

  test('is restored from the server', () => {
    expect(phone.matches).toMatchObject([{id: matchId}]);
  });

  test('is not overwritten by the restored copy', () => {
    expect(listStoredTexts()).toContain(CORRUPT_TEXT);
  });

  test('is no longer reported at the next launch', async () => {
    phone = await phone.restart();

    expect(selectStorageStatus(phone.state).hasUnreadableData).toBe(false);
  });
});

test('corrupt shots are restored when their match is opened', async () => {
  phone.services.network.setOnline(true);
  await phone.sync();
  corruptValue(`shots/${matchId}`);

  const {result} = renderHook(() => useMatchShots(matchId), {
    wrapper: props => <Provider store={phone.accounts.store} {...props} />,
  });

  await waitFor(() =>
    expect(result.current.frameShots).toEqual(savedMatch.frameShots),
  );
});

test('deleting a match erases its corrupt shots', async () => {
  corruptValue(`shots/${matchId}`);
  await phone.dispatch(loadMatchShots(matchId));

  await phone.dispatch(deleteMatch(matchId));

  expect(listStoredTexts()).not.toContain(CORRUPT_TEXT);
});

test('a corrupt record that the server lacks causes only one full pull', async () => {
  corruptValue(`break/${buildBreak().id}`);
  api.requests = [];

  await restartAndSync();
  await restartAndSync();

  expect(
    api.requests.filter(({query}) => query.cursor === INITIAL_CURSOR),
  ).toHaveLength(1);
});

test('an edit that was unreadable during a pull is uploaded at the next launch', async () => {
  await phone.dispatch(saveBreak({...matchBreak, note: 'unsynced'}));
  await syncWithUnreadableBreaks();

  await restartAndSync();

  expect((await launchSignedIn()).breaks).toMatchObject([{note: 'unsynced'}]);
});

test('a deletion that was unreadable during a pull is uploaded at the next launch', async () => {
  await phone.dispatch(deleteBreak(matchBreak.id));
  await syncWithUnreadableBreaks();

  await restartAndSync();

  expect((await launchSignedIn()).breaks).toEqual([]);
});
