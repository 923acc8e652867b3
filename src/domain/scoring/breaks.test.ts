import {MAXIMUM} from '../../../dev/testing/frameFixtures';
import {buildFrame} from '../../../dev/testing/shotNotation';
import {getHighestBreakPoints, listBreaks, toggleNotableMark} from './breaks';

test('a break has its player, first scoring shot and balls', () => {
  expect(listBreaks(buildFrame('- F4 1 7 1 5 -'))).toEqual([
    {
      frameNumber: 1,
      shotIndex: 2,
      player: 'owner',
      points: 14,
      ballCounts: [2, 0, 0, 0, 1, 0, 1],
      isFinished: true,
    },
  ]);
});

test('the break in progress is listed as unfinished', () => {
  expect(listBreaks(buildFrame('1 7'))).toMatchObject([{isFinished: false}]);
});

test('a conceded frame finishes the break in progress', () => {
  expect(listBreaks(buildFrame('1 7 WIN_A'))).toMatchObject([
    {isFinished: true},
  ]);
});

test('breaks before a re-rack do not count', () => {
  expect(listBreaks(buildFrame('1 7 - RERACK 1'))).toMatchObject([
    {points: 1, shotIndex: 4},
  ]);
});

test('a free ball can take a break above 147', () => {
  expect(listBreaks(buildFrame(`F4 FB 7 ${MAXIMUM}`))).toMatchObject([
    {points: 155},
  ]);
});

test("the opponent's 40 is not the owner's highest break", () => {
  const breaks = listBreaks(buildFrame(`1 5 1 5 - ${'1 7 '.repeat(5)}`));

  expect(getHighestBreakPoints(breaks, 'owner')).toBe(12);
});

test('a notable mark stores only the frame number and shot index', () => {
  const [matchBreak] = listBreaks(buildFrame('- 1 7'));

  expect(toggleNotableMark([], matchBreak)).toEqual([
    {frameNumber: 1, shotIndex: 1},
  ]);
});

test('toggling a marked break removes its mark', () => {
  const mark = {frameNumber: 2, shotIndex: 5};

  expect(toggleNotableMark([mark], mark)).toEqual([]);
});
