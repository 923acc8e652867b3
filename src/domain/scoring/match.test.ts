import type {ActiveMatch} from 'domain/record/types';
import {buildActiveMatch} from '../../../dev/testing/shotNotation';
import {canStartNextFrame, replayMatch} from './match';

function replayNotation(notation: string, overrides?: Partial<ActiveMatch>) {
  const match = buildActiveMatch(notation, overrides);
  return replayMatch(match, match.frameShots);
}

test.each([
  ['', 'opponent'],
  ['WIN_A |', 'owner'],
  ['WIN_A | WIN_B |', 'opponent'],
])(
  'the break-off alternates: after "%s" it is the %s',
  (notation, expectedStriker) => {
    const {currentFrame} = replayNotation(notation, {firstBreaker: 'opponent'});

    expect(currentFrame.striker).toBe(expectedStriker);
  },
);

test('the handicap applies to every frame', () => {
  const {currentFrame} = replayNotation('WIN_A |', {
    handicapPlayer: 'opponent',
    handicapPoints: 14,
  });

  expect(currentFrame.scores).toEqual({owner: 0, opponent: 14});
});

test('two frames win a best of three', () => {
  expect(replayNotation('WIN_B | WIN_A | WIN_B')).toMatchObject({
    framesWon: {owner: 1, opponent: 2},
    winner: 'opponent',
  });
});

test('a next frame follows a finished frame of an undecided match', () => {
  expect(canStartNextFrame(replayNotation('WIN_A | WIN_B'))).toBe(true);
});

test.each([
  ['a frame in progress', '1 7'],
  ['the deciding frame', 'WIN_A | WIN_A'],
])('no next frame follows %s', (_title, notation) => {
  expect(canStartNextFrame(replayNotation(notation))).toBe(false);
});
