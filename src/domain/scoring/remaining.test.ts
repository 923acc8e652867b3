import {BLUE_ON, YELLOW_ON} from '../../../dev/testing/frameFixtures';
import {buildFrame, parseShots} from '../../../dev/testing/shotNotation';
import {
  getPendingColourPoints,
  getPointsRemaining,
  getSnookersNeeded,
  isRemainingWarningActive,
} from './remaining';
import {createTable, getBallsOn} from './table';
import type {Shot, TableState} from './types';

/** B has potted a red to trail 1–40 with one red left. */
const TRAILING_ON_A_COLOUR = `${'1 7 '.repeat(4)} - F4 - F4 - 1`;

function readRemaining(notation: string) {
  const frame = buildFrame(notation, {redsStart: 6});
  return {
    scores: [frame.scores.owner, frame.scores.opponent],
    remaining: getPointsRemaining(frame),
    pendingPoints: getPendingColourPoints(frame),
    isWarningActive: isRemainingWarningActive(frame),
    snookers: getSnookersNeeded(frame),
  };
}

function createEdit(
  table: TableState,
  remainingOverride: number | null = null,
): Shot {
  return {kind: 'editTable', ...table, remainingOverride};
}

describe('the warning and snookers needed', () => {
  test('a pending colour counts for a striker who is behind', () => {
    expect(readRemaining(TRAILING_ON_A_COLOUR)).toEqual({
      scores: [40, 1],
      remaining: 35,
      pendingPoints: 7,
      isWarningActive: false,
      snookers: null,
    });
  });

  test('missing that colour leaves the player needing a snooker', () => {
    expect(readRemaining(`${TRAILING_ON_A_COLOUR} -`)).toMatchObject({
      remaining: 35,
      isWarningActive: true,
      snookers: {player: 'opponent', count: 1},
    });
  });

  test('a pending colour does not count for the seated player', () => {
    expect(readRemaining(`- F4 ${'1 7 '.repeat(4)} 1`)).toMatchObject({
      scores: [37, 0],
      remaining: 35,
      isWarningActive: true,
    });
  });

  test("the leader's colour after the last red does not reduce the snookers needed", () => {
    expect(readRemaining(`${'1 6 '.repeat(5)} 1`)).toMatchObject({
      scores: [36, 0],
      remaining: 34,
      snookers: {player: 'opponent', count: 3},
    });
  });

  test('a figure above the gap gives no warning, although snookers are needed', () => {
    expect(readRemaining(`${'1 5 '.repeat(5)} 1`)).toMatchObject({
      scores: [31, 0],
      remaining: 34,
      isWarningActive: false,
      snookers: {player: 'opponent', count: 1},
    });
  });

  test('a gap equal to the points remaining gives no warning', () => {
    expect(readRemaining(`${'1 6 '.repeat(5)} -`)).toMatchObject({
      scores: [35, 0],
      remaining: 35,
      isWarningActive: false,
    });
  });

  test('each snooker is worth 6 with the pink on', () => {
    expect(readRemaining(`${BLUE_ON} - 5`)).toMatchObject({
      scores: [35, 12],
      remaining: 13,
      isWarningActive: true,
      snookers: {player: 'opponent', count: 2},
    });
  });

  test('no snookers are shown with only the black left', () => {
    expect(readRemaining(`${YELLOW_ON} 2 3 4 5 6`)).toMatchObject({
      isWarningActive: true,
      snookers: null,
    });
  });
});

describe('editing the table', () => {
  test('two reds leave 43', () => {
    const frame = buildFrame('', {}, [createEdit(createTable(2))]);

    expect(getPointsRemaining(frame)).toBe(43);
  });

  test('a pending colour stays pending while the yellow is on the table', () => {
    const frame = buildFrame('1', {}, [createEdit(createTable(0, 2))]);

    expect(getBallsOn(frame)).toEqual([2, 3, 4, 5, 6, 7]);
  });

  test('a lowest colour above yellow cancels a pending colour', () => {
    const frame = buildFrame('1', {}, [createEdit(createTable(0, 3))]);

    expect(getBallsOn(frame)).toEqual([3]);
  });

  test('a typed figure lasts through misses and fouls', () => {
    const frame = buildFrame('', {}, [
      createEdit(createTable(2), 50),
      ...parseShots('- F4'),
    ]);

    expect(getPointsRemaining(frame)).toBe(50);
  });

  test('a pot clears a typed figure', () => {
    const frame = buildFrame('', {}, [
      createEdit(createTable(2), 50),
      ...parseShots('1'),
    ]);

    expect(getPointsRemaining(frame)).toBe(35);
  });

  test('the next edit clears a typed figure', () => {
    const frame = buildFrame('', {}, [
      createEdit(createTable(2), 50),
      createEdit(createTable(3)),
    ]);

    expect(getPointsRemaining(frame)).toBe(51);
  });
});
