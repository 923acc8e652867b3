import {BLUE_ON, LAST_RED_POTTED} from '../../../dev/testing/frameFixtures';
import {buildFrame} from '../../../dev/testing/shotNotation';
import {listBreaks} from './breaks';
import {listPossibleBreakPoints} from './enteredBreak';
import {createTable} from './table';
import type {TableState} from './types';

const CLEARED_TABLE = createTable(0, null);

function listPoints(notation: string, tableAfter: TableState) {
  return listPossibleBreakPoints(
    buildFrame(notation, {redsStart: 6}),
    tableAfter,
  );
}

function enterBreak(notation: string, points: number, tableAfter: TableState) {
  return buildFrame(notation, {redsStart: 6}, [
    {kind: 'enteredBreak', points, ...tableAfter},
  ]);
}

describe('possible points', () => {
  test('one red gives 1 alone, or 3 to 8 with a colour', () => {
    expect(listPoints('', createTable(5))).toEqual([1, 3, 4, 5, 6, 7, 8]);
  });

  test('a pending colour can be the whole break', () => {
    expect(listPoints('1', createTable(5))).toEqual([2, 3, 4, 5, 6, 7]);
  });

  test('colours in order have one total', () => {
    expect(listPoints(BLUE_ON, createTable(0, 7))).toEqual([11]);
  });

  test('clearing the yellow requires the colour after the last red', () => {
    expect(listPoints(LAST_RED_POTTED, createTable(0, 3))).toEqual([
      4, 5, 6, 7, 8, 9,
    ]);
  });

  test('a break after a foul can start with a free ball', () => {
    expect(listPoints(`${BLUE_ON} F5`, CLEARED_TABLE)).toEqual([18, 23]);
  });

  test('no total above 147 can be entered', () => {
    const points = listPossibleBreakPoints(buildFrame('F4'), CLEARED_TABLE);

    expect(Math.max(...points)).toBe(147);
  });

  test.each([
    ['an unchanged table', '', createTable(6)],
    ['more reds than before', '1 -', createTable(6)],
    ['a colour that was already cleared', BLUE_ON, createTable(0, 3)],
  ])('no break leaves %s', (_title, notation, tableAfter) => {
    expect(listPoints(notation, tableAfter)).toEqual([]);
  });
});

describe('recording', () => {
  test('the points and the table are applied and the visit ends', () => {
    expect(enterBreak('', 24, createTable(3))).toMatchObject({
      scores: {owner: 24, opponent: 0},
      redsLeft: 3,
      striker: 'opponent',
      breakPoints: 0,
    });
  });

  test('the break has no balls', () => {
    expect(listBreaks(enterBreak('', 24, createTable(3)))).toMatchObject([
      {points: 24, ballCounts: null},
    ]);
  });

  test('the points join the pots already tapped in the visit', () => {
    expect(listBreaks(enterBreak('1 7', 16, createTable(3)))).toMatchObject([
      {points: 24, shotIndex: 0},
    ]);
  });

  test('24 from one red is illegal', () => {
    expect(() => enterBreak('', 24, createTable(5))).toThrow('Illegal shot');
  });

  test('a clearance finishes the frame', () => {
    expect(enterBreak('', 70, CLEARED_TABLE).winner).toBe('owner');
  });

  test('a clearance that ties respots the black', () => {
    expect(enterBreak(BLUE_ON, 18, CLEARED_TABLE).phase).toBe('respot');
  });
});
