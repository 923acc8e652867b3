import {buildActiveMatch} from '../../../dev/testing/shotNotation';
import {removeLastShot} from './undo';

const FIRST_BREAK_MARKS = [{frameNumber: 1, shotIndex: 0}];

test.each([
  ['removes the last shot', '1 7 -', '1 7'],
  ['stays in a frame after removing its only shot', 'WIN_A | 1', 'WIN_A |'],
  ['reopens the previous frame from a frame without shots', '1 WIN_A |', '1'],
  ['changes nothing in a match without shots', '', ''],
])('undo %s', (_title, notation, expectedNotation) => {
  expect(removeLastShot(buildActiveMatch(notation)).frameShots).toEqual(
    buildActiveMatch(expectedNotation).frameShots,
  );
});

test('undo keeps the mark of a break that still has a pot', () => {
  const match = buildActiveMatch('1 7', {notableMarks: FIRST_BREAK_MARKS});

  expect(removeLastShot(match).notableMarks).toEqual(FIRST_BREAK_MARKS);
});

test('undo drops the mark of a break that no longer exists', () => {
  const match = buildActiveMatch('1', {notableMarks: FIRST_BREAK_MARKS});

  expect(removeLastShot(match).notableMarks).toEqual([]);
});
