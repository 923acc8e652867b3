import {
  deleteBreak,
  deleteMatch,
  saveBreak,
  saveMatch,
} from 'data/redux/record';
import type {Break} from 'domain/record/types';
import {
  createRandom,
  pickRandom,
  type Random,
} from '../../../dev/testing/matchGenerator';
import {buildBreak} from '../../../dev/testing/recordBuilders';
import {buildSavedMatch} from '../../../dev/testing/savedMatchBuilder';
import {setUpDevices} from '../../../dev/testing/setUpDevices';
import type {TestDevice} from '../../../dev/testing/TestDevice';
import {selectPendingCount} from './index';

const SEEDS = Array.from({length: 10}, (_, index) => index + 1);
const STEP_COUNT = 100;
const FAULT_RATE = 0.3;
const STEP_DURATION_MS = 1000;

/** The record that every acknowledged edit, applied in order, should produce. */
interface ExpectedRecord {
  matchIds: Set<string>;
  breaksById: Map<string, Break>;
}

interface StepContext {
  device: TestDevice;
  expected: ExpectedRecord;
  random: Random;
}

const {api, launchOffline, launchSignedIn} = setUpDevices();
afterEach(() => jest.restoreAllMocks());

async function addMatch({device, expected}: StepContext) {
  const savedMatch = buildSavedMatch('1 7 1 7 1 7 - - 1 7 1 7 1 5 WIN_A');
  await device.dispatch(saveMatch(savedMatch));
  expected.matchIds.add(savedMatch.summary.id);
  savedMatch.breaks.forEach(item => expected.breaksById.set(item.id, item));
}

async function addBreak({device, expected}: StepContext) {
  const item = buildBreak();
  await device.dispatch(saveBreak(item));
  expected.breaksById.set(item.id, item);
}

/** Picks in insertion order, because IDs, and so the sort order, are not seeded. */
function pickContent<Content>(
  random: Random,
  entriesById: Record<string, {content: Content | null}>,
) {
  const contents = Object.values(entriesById).flatMap(
    entry => entry.content ?? [],
  );
  return contents.length > 0 ? pickRandom(random, contents) : undefined;
}

async function editBreak({device, expected, random}: StepContext) {
  const item = pickContent(random, device.state.record.breaks);
  if (item) {
    const editedItem = {...item, note: `Edit at ${Date.now()}`};
    await device.dispatch(saveBreak(editedItem));
    if (expected.breaksById.has(item.id)) {
      expected.breaksById.set(item.id, editedItem);
    }
  }
}

async function removeBreak({device, expected, random}: StepContext) {
  const item = pickContent(random, device.state.record.breaks);
  if (item) {
    await device.dispatch(deleteBreak(item.id));
    expected.breaksById.delete(item.id);
  }
}

async function removeMatch({device, expected, random}: StepContext) {
  const match = pickContent(random, device.state.record.matches);
  if (match) {
    await device.dispatch(deleteMatch(match.id));
    expected.matchIds.delete(match.id);
    [...expected.breaksById.values()]
      .filter(item => item.matchId === match.id)
      .forEach(item => expected.breaksById.delete(item.id));
  }
}

const EDITS = [
  addMatch,
  addMatch,
  addBreak,
  editBreak,
  editBreak,
  editBreak,
  editBreak,
  removeBreak,
  removeMatch,
];

function makeRandomEdit(context: StepContext): Promise<void> {
  const nextTime = Date.now() + STEP_DURATION_MS;
  jest.spyOn(Date, 'now').mockReturnValue(nextTime);
  return pickRandom(context.random, EDITS)(context);
}

/** Syncs while responses are dropped, and edits arrive between request and response. */
async function syncUnreliably(context: StepContext): Promise<void> {
  api.interceptResponse = async () => {
    if (context.random() < FAULT_RATE) {
      await makeRandomEdit(context);
    }
    return context.random() < FAULT_RATE ? 'drop' : undefined;
  };
  await context.device.sync();
  api.interceptResponse = null;
}

function getNotesById(breaks: Iterable<Break>): Map<string, string> {
  return new Map([...breaks].map(item => [item.id, item.note]));
}

test.each(SEEDS)(
  'three devices converge with nothing acknowledged lost (seed %i)',
  async seed => {
    const random = createRandom(seed);
    const expected: ExpectedRecord = {
      matchIds: new Set(),
      breaksById: new Map(),
    };
    const devices = [
      await launchOffline(),
      await launchOffline(),
      await launchOffline(),
    ];

    for (let step = 0; step < STEP_COUNT; step++) {
      const index = pickRandom(random, [0, 1, 2]);
      const context = {device: devices[index], expected, random};
      const action = pickRandom(random, [
        'edit',
        'edit',
        'sync',
        'sync',
        'kill',
      ]);
      if (action === 'edit') {
        await makeRandomEdit(context);
      } else if (action === 'sync') {
        await syncUnreliably(context);
      } else {
        devices[index] = await devices[index].killAndRelaunch();
      }
    }
    for (const device of [...devices, ...devices]) {
      await device.sync();
    }

    for (const device of [...devices, await launchSignedIn()]) {
      expect(selectPendingCount(device.state)).toBe(0);
      expect(new Set(device.matches.map(match => match.id))).toEqual(
        expected.matchIds,
      );
      expect(getNotesById(device.breaks)).toEqual(
        getNotesById(expected.breaksById.values()),
      );
    }
  },
);
