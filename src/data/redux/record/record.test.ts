import {buildBreak} from '../../../../dev/testing/recordBuilders';
import {buildSavedMatch} from '../../../../dev/testing/savedMatchBuilder';
import {setUpDevices} from '../../../../dev/testing/setUpDevices';
import {buildActiveMatch} from '../../../../dev/testing/shotNotation';
import {TestDevice} from '../../../../dev/testing/TestDevice';
import {selectActiveMatch, setActiveMatch} from '../activeMatch';
import {
  deleteBreak,
  deleteMatch,
  loadMatchShots,
  saveBreak,
  saveMatch,
} from './index';

const NOTATION = '1 7 1 7 1 7 WIN_A';
const activeMatch = buildActiveMatch(NOTATION);
const matchId = activeMatch.id;
const savedMatch = buildSavedMatch(NOTATION, {id: matchId});

const {launchGuest} = setUpDevices();
let device: TestDevice;

beforeEach(async () => {
  device = await launchGuest();
  device.dispatch(setActiveMatch(activeMatch));
  await device.accounts.flush();
});

/** Saves the match, and kills the app before it writes a key with `keyPart`. */
async function interruptSave(keyPart: string): Promise<void> {
  device.services.storage.shouldFailWrite = key => key.includes(keyPart);
  await device.dispatch(saveMatch(savedMatch));
  device = await device.restart();
}

describe('a saved match', () => {
  beforeEach(() => device.dispatch(saveMatch(savedMatch)));

  test('survives a restart with its shots and breaks', async () => {
    device = await device.restart();

    expect(device.matches).toMatchObject([{id: matchId}]);
    expect(device.breaks).toMatchObject([{points: 24, matchId}]);
    expect(await device.dispatch(loadMatchShots(matchId))).toEqual(
      savedMatch.frameShots,
    );
  });

  test('is no longer the active match', () => {
    expect(selectActiveMatch(device.state)).toBeNull();
  });

  test('counts once when it is saved again', async () => {
    const {record} = device.state;

    await device.dispatch(saveMatch(savedMatch));

    expect(device.state.record).toBe(record);
  });

  test('is listed at launch without reading its shots', async () => {
    device = await device.restart();

    expect(device.services.storage.readKeys.join()).not.toContain('shots/');
  });

  test('leaves only a tombstone when it is deleted', async () => {
    await device.dispatch(deleteMatch(matchId));
    await device.accounts.flush();

    const {values} = device.services.storage;
    const matchKey = `account/guest/match/${matchId}`;
    expect([...values.keys()]).toEqual(['session', matchKey]);
    expect(values.get(matchKey)).toContain('"content":null');
  });

  test('stays deleted when it is saved again', async () => {
    await device.dispatch(deleteMatch(matchId));

    await device.dispatch(saveMatch(savedMatch));

    expect([...device.matches, ...device.breaks]).toEqual([]);
  });

  test('loads although another match is unreadable', async () => {
    const otherMatch = buildSavedMatch('1 WIN_A');
    await device.dispatch(saveMatch(otherMatch));
    const services = device.copyServices();
    services.storage.shouldFailRead = key =>
      key.endsWith(otherMatch.summary.id);

    device = await TestDevice.launch(services);

    expect(device.matches).toMatchObject([{id: matchId}]);
  });
});

test('saving another match keeps the active match', async () => {
  await device.dispatch(saveMatch(buildSavedMatch('1 WIN_A')));

  expect(selectActiveMatch(device.state)).toEqual(activeMatch);
});

test.each(['/shots/', '/break/', '/match/'])(
  'killed before writing %s, a save leaves the match active and the record empty',
  async keyPart => {
    await interruptSave(keyPart);

    expect(selectActiveMatch(device.state)).toEqual(activeMatch);
    expect([...device.matches, ...device.breaks]).toEqual([]);
  },
);

test('killed before clearing the active match, a save completes at launch', async () => {
  await interruptSave('/activeMatch');

  expect(selectActiveMatch(device.state)).toBeNull();
  expect(device.matches).toHaveLength(1);
});

test('a save drops the breaks that an interrupted save left', async () => {
  await interruptSave('/match/');

  await device.dispatch(
    saveMatch(buildSavedMatch('- - 1 WIN_A', {id: matchId})),
  );

  expect(device.breaks).toMatchObject([{points: 1}]);
});

test('shots can be read while their write is failing', async () => {
  device.services.storage.shouldFailWrite = () => true;
  await device.dispatch(saveMatch(savedMatch));

  expect(await device.dispatch(loadMatchShots(matchId))).toEqual(
    savedMatch.frameShots,
  );
});

test('matches are listed newest first', async () => {
  for (const day of ['02', '03', '01']) {
    const updatedAt = `2025-05-${day}T20:00:00.000Z`;
    await device.dispatch(
      saveMatch(buildSavedMatch('1 WIN_A', {opponentName: day, updatedAt})),
    );
  }

  expect(device.matches.map(match => match.opponentName)).toEqual([
    '03',
    '02',
    '01',
  ]);
});

test('a deleted break stays deleted when its form is saved', async () => {
  const content = buildBreak();
  await device.dispatch(saveBreak(content));
  await device.dispatch(deleteBreak(content.id));

  await device.dispatch(saveBreak(content));

  expect(device.breaks).toEqual([]);
});
