import {waitFor} from '@testing-library/react-native';
import type {BreakBatch} from 'data/api';
import {loadMatchShots, saveBreak, saveMatch} from 'data/redux/record';
import {watchState} from 'data/redux/watchState';
import {createSavedMatch} from 'domain/record/savedMatch';
import type {Shot} from 'domain/scoring/types';
import {HttpError} from '../../../dev/fake-api/http';
import {storeRecord} from '../../../dev/fake-api/records';
import {generateMatch} from '../../../dev/testing/matchGenerator';
import {buildBreak} from '../../../dev/testing/recordBuilders';
import {buildSavedMatch} from '../../../dev/testing/savedMatchBuilder';
import {setUpDevices} from '../../../dev/testing/setUpDevices';
import type {TestDevice} from '../../../dev/testing/TestDevice';
import {encodeMatch} from './apiRecords';
import {
  retryRefusedRecords,
  selectPendingCount,
  selectRecordSyncState,
  selectRefusedRecords,
  selectSyncStatus,
  type SyncStatus,
} from './index';

const savedMatch = buildSavedMatch('1 7 WIN_A');
const matchId = savedMatch.summary.id;

const {api, launchOffline} = setUpDevices();
let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  phone = await launchOffline();
  tablet = await launchOffline();
});

async function saveBreaks(breakCount: number): Promise<void> {
  for (let index = 0; index < breakCount; index++) {
    await phone.dispatch(saveBreak(buildBreak()));
  }
}

async function saveLongMatches(matchCount: number): Promise<void> {
  for (let seed = 0; seed < matchCount; seed++) {
    const match = generateMatch(seed, {bestOf: 35});
    await phone.dispatch(
      saveMatch(createSavedMatch(match, 'finished', match.updatedAt)),
    );
  }
}

async function transferToTablet(): Promise<void> {
  await phone.sync();
  await tablet.sync();
}

async function collectSyncStatuses(device: TestDevice): Promise<SyncStatus[]> {
  const statuses: SyncStatus[] = [];
  watchState(device.accounts.store, selectSyncStatus, status =>
    statuses.push(status),
  );
  await device.sync();
  return statuses;
}

test('a match reaches another device with its shots and breaks', async () => {
  await phone.dispatch(saveMatch(savedMatch));
  const {matches, breaks} = phone;

  await transferToTablet();

  expect(tablet).toMatchObject({matches, breaks});
  expect(await tablet.dispatch(loadMatchShots(matchId))).toEqual(
    savedMatch.frameShots,
  );
});

test('a sync with no changes is one request', async () => {
  await phone.dispatch(saveMatch(savedMatch));
  await phone.sync();
  api.requests = [];

  await phone.sync();

  expect(api.requests).toMatchObject([{route: 'GET /sync/changes'}]);
});

test('a retry after a lost response duplicates nothing', async () => {
  await phone.dispatch(saveMatch(savedMatch));
  api.interceptResponse = () => 'drop';
  await phone.sync();
  api.interceptResponse = null;

  await transferToTablet();

  expect(api.listRequests('PUT /sync/matches')).toHaveLength(2);
  expect(tablet).toMatchObject({matches: [{id: matchId}], breaks: [{matchId}]});
});

test('more than 1 MiB of best-of-35 matches is uploaded in a few batches', async () => {
  const matchCount = 30;
  await saveLongMatches(matchCount);

  await transferToTablet();

  const requests = api.listRequests('PUT /sync/matches');
  expect(JSON.stringify(requests).length).toBeGreaterThan(2 ** 20);
  expect(requests.length).toBeLessThan(matchCount / 2);
  expect(tablet.matches).toHaveLength(matchCount);
});

test('a batch that a proxy finds too large is split', async () => {
  await saveBreaks(5);
  api.stubResponse('PUT /sync/breaks', ({body}) => {
    const {breaks} = body as BreakBatch;
    if (breaks.length > 2) {
      throw new HttpError(413, 'body_too_large');
    }
    return {results: breaks.map(({id}) => ({id, status: 'accepted'}))};
  });

  await phone.sync();

  expect(selectPendingCount(phone.state)).toBe(0);
  expect(selectRefusedRecords(phone.state)).toEqual([]);
});

test('a failed batch does not undo the batches that were sent with it', async () => {
  await saveLongMatches(8);
  api.interceptResponse = () => {
    api.interceptResponse = null;
    return 'drop';
  };

  await phone.sync();

  const syncStates = phone.matches.map(({id}) =>
    selectRecordSyncState(phone.state, id),
  );
  expect(new Set(syncStates)).toEqual(new Set(['pending', 'synced']));
});

test('a match with a shot of a later app version blocks no other record', async () => {
  const frameShots = [[{kind: 'unknownKind'} as unknown as Shot]];
  await phone.dispatch(saveMatch(savedMatch));
  const account = api.state.getAccount('alex@example.com');
  storeRecord(
    account,
    account.matches,
    encodeMatch({...buildSavedMatch('1 WIN_A'), frameShots}),
  );

  await transferToTablet();

  expect(tablet.matches).toMatchObject([{id: matchId}]);
});

test('an upload reports its progress', async () => {
  await phone.dispatch(saveMatch(savedMatch));

  expect(await collectSyncStatuses(phone)).toMatchObject([
    {phase: 'uploading', completedCount: 0, totalCount: 2},
    {phase: 'uploading', completedCount: 1, totalCount: 2},
    {phase: 'uploading', completedCount: 2, totalCount: 2},
    {phase: 'idle'},
  ]);
});

test('a download of several pages reports its progress', async () => {
  await saveBreaks(120);
  await phone.sync();

  expect(await collectSyncStatuses(tablet)).toMatchObject([
    {phase: 'downloading', completedCount: 50},
    {phase: 'downloading', completedCount: 100},
    {phase: 'idle'},
  ]);
});

test('records that a killed pull did not write are pulled again', async () => {
  await phone.dispatch(saveMatch(savedMatch));
  tablet.services.storage.shouldFailWrite = key => key.includes('/match/');
  await transferToTablet();

  tablet = await tablet.killAndRelaunch();
  await tablet.sync();

  expect(tablet.matches).toHaveLength(1);
});

describe('a refused break', () => {
  const invalidBreak = buildBreak({points: 148});

  beforeEach(async () => {
    await phone.dispatch(saveBreak(invalidBreak));
    await saveBreaks(1);
    await transferToTablet();
  });

  test('is listed with the reason, also after a restart', async () => {
    phone = await phone.restart();

    expect(selectRefusedRecords(phone.state)).toEqual([
      {
        kind: 'break',
        id: invalidBreak.id,
        code: 'invalid_request',
        field: 'points',
      },
    ]);
  });

  test('blocks no other record', () => {
    expect(tablet.breaks).toHaveLength(1);
  });

  test('is not sent again by itself', async () => {
    await phone.sync();

    expect(api.listRequests('PUT /sync/breaks')).toHaveLength(1);
  });

  test('is sent again after an edit', async () => {
    await phone.dispatch(saveBreak({...invalidBreak, points: 147}));

    await transferToTablet();

    expect(tablet.breaks).toHaveLength(2);
  });
});

describe('a match whose shots are unreadable', () => {
  beforeEach(async () => {
    await phone.dispatch(saveMatch(savedMatch));
    phone.services.storage.shouldFailRead = key => key.includes('/shots/');
    await phone.sync();
    phone.services.storage.shouldFailRead = () => false;
  });

  test('is listed as refused', () => {
    expect(selectRefusedRecords(phone.state)).toEqual([
      {kind: 'match', id: matchId, code: 'shots_unreadable'},
    ]);
  });

  test('holds back its breaks', () => {
    expect(api.listRequests('PUT /sync/breaks')).toEqual([]);
  });

  test('is uploaded by Retry', async () => {
    phone.services.network.setOnline(true);

    await phone.dispatch(retryRefusedRecords());

    await waitFor(() =>
      expect(selectRecordSyncState(phone.state, matchId)).toBe('synced'),
    );
  });
});
