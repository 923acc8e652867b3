import {
  BLUE_ON,
  LAST_RED_POTTED,
  LEVEL_AFTER_BLACK,
  YELLOW_ON,
} from '../../../dev/testing/frameFixtures';
import {
  buildActiveMatch,
  buildFrame,
  parseShots,
} from '../../../dev/testing/shotNotation';
import {isShotLegal} from './legality';
import type {Shot} from './types';

const SETUP = buildActiveMatch('', {redsStart: 6});
const FOULS = ['F4', 'F5', 'F6', 'F7'];
const FOLLOW_UPS = ['FB', 'AGAIN', 'REPLACE', 'REMOVE_RED'];

function filterLegalTokens(notation: string, tokens: string[]): string[] {
  const frame = buildFrame(notation, SETUP);
  return tokens.filter(token =>
    isShotLegal(SETUP, frame, parseShots(token)[0]),
  );
}

test('the lowest foul is 5 with the blue on', () => {
  expect(filterLegalTokens(BLUE_ON, FOULS)).toEqual(['F5', 'F6', 'F7']);
});

test('every foul value is legal on the colour after the last red', () => {
  expect(filterLegalTokens(LAST_RED_POTTED, FOULS)).toEqual(FOULS);
});

test.each(['F4', 'F4 REMOVE_RED'])(
  'all follow-ups are legal after "%s"',
  notation => {
    expect(filterLegalTokens(notation, FOLLOW_UPS)).toEqual(FOLLOW_UPS);
  },
);

test.each(['', 'F4 1', 'F4 -', 'F4 FB', 'F4 AGAIN', 'F4 REPLACE', 'F4 RERACK'])(
  'no follow-up is legal after "%s"',
  notation => {
    expect(filterLegalTokens(notation, FOLLOW_UPS)).toEqual([]);
  },
);

test('red down is illegal without reds', () => {
  expect(filterLegalTokens(`${YELLOW_ON} F4`, ['REMOVE_RED'])).toEqual([]);
});

test('play waits for the choice of player on a respotted black', () => {
  expect(
    filterLegalTokens(LEVEL_AFTER_BLACK, ['7', 'F7', '-', '@A', '@B']),
  ).toEqual(['@A', '@B']);
});

test('a finished frame accepts no shot', () => {
  expect(
    filterLegalTokens('F4 WIN_A', [
      '1',
      'F4',
      '-',
      'FB',
      '@A',
      'RERACK',
      'WIN_B',
    ]),
  ).toEqual([]);
});

test.each<[string, Partial<Extract<Shot, {kind: 'editTable'}>>]>([
  ['more reds than the frame started with', {redsLeft: 7}],
  ['a negative number of reds', {redsLeft: -1}],
  ['a lowest colour while reds remain', {lowestColour: 5}],
  ['an empty table', {redsLeft: 0}],
  ['a figure above 147', {remainingOverride: 148}],
  ['a fractional figure', {remainingOverride: 7.5}],
])('a table edit with %s is illegal', (_title, fields) => {
  const shot: Shot = {
    kind: 'editTable',
    redsLeft: 2,
    lowestColour: null,
    remainingOverride: null,
    ...fields,
  };

  expect(isShotLegal(SETUP, buildFrame('', SETUP), shot)).toBe(false);
});
