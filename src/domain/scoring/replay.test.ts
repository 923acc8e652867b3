import {
  BLACK_ON,
  LAST_RED_POTTED,
  LEVEL_AFTER_BLACK,
  MAXIMUM,
  YELLOW_ON,
} from '../../../dev/testing/frameFixtures';
import {buildFrame} from '../../../dev/testing/shotNotation';
import {getPointsRemaining} from './remaining';
import {getBallsOn} from './table';

const SIX_REDS = {redsStart: 6} as const;

function readScoreboard(...parameters: Parameters<typeof buildFrame>) {
  const frame = buildFrame(...parameters);
  return {
    ...frame,
    scores: [frame.scores.owner, frame.scores.opponent],
    ballsOn: getBallsOn(frame),
    remaining: getPointsRemaining(frame),
  };
}

describe('potting', () => {
  test('a red and a black make 8 and leave 139', () => {
    expect(readScoreboard('1 7')).toMatchObject({
      scores: [8, 0],
      breakPoints: 8,
      remaining: 139,
    });
  });

  test('a new visit starts on a red', () => {
    expect(readScoreboard('1 -')).toMatchObject({
      striker: 'opponent',
      ballsOn: [1],
    });
  });

  test('two reds can drop in one stroke', () => {
    expect(readScoreboard('1 1 7')).toMatchObject({
      breakPoints: 9,
      redsLeft: 13,
      remaining: 131,
    });
  });

  test('any colour follows the last red', () => {
    expect(readScoreboard(LAST_RED_POTTED, SIX_REDS)).toMatchObject({
      remaining: 34,
      ballsOn: [2, 3, 4, 5, 6, 7],
    });
  });

  test('the yellow is on after the colour of the last red is missed', () => {
    expect(readScoreboard(`${LAST_RED_POTTED} -`, SIX_REDS)).toMatchObject({
      remaining: 27,
      ballsOn: [2],
    });
  });

  test('a yellow potted after the last red is respotted', () => {
    expect(readScoreboard(`${LAST_RED_POTTED} 2`, SIX_REDS)).toMatchObject({
      remaining: 27,
      ballsOn: [2],
    });
  });

  test('the score after each shot is kept', () => {
    expect(buildFrame('1 F4').scoreHistory).toEqual([
      {owner: 0, opponent: 0},
      {owner: 1, opponent: 0},
      {owner: 1, opponent: 4},
    ]);
  });
});

describe('fouls', () => {
  test('a foul pays the other player and earlier pots stand', () => {
    expect(readScoreboard('1 7 1 F7')).toMatchObject({
      scores: [9, 7],
      striker: 'opponent',
      breakPoints: 0,
      ballsOn: [1],
    });
  });

  test('a red that dropped on a foul stays down for no score', () => {
    expect(readScoreboard('1 F7 REMOVE_RED')).toMatchObject({
      scores: [1, 7],
      redsLeft: 13,
      remaining: 131,
    });
  });

  test('the yellow is on after the last red drops on a foul', () => {
    expect(
      readScoreboard(`${'1 2 '.repeat(5)} F4 REMOVE_RED`, SIX_REDS),
    ).toMatchObject({scores: [15, 4], remaining: 27, ballsOn: [2]});
  });

  test('a free ball counts as a red without removing one', () => {
    expect(readScoreboard('F4 FB 7')).toMatchObject({
      scores: [0, 12],
      breakPoints: 8,
      redsLeft: 15,
    });
  });

  test('a free ball on the colours scores the ball on, which stays on', () => {
    expect(readScoreboard(`${YELLOW_ON} F4 FB`, SIX_REDS)).toMatchObject({
      scores: [21, 18],
      remaining: 27,
      ballsOn: [2],
    });
  });

  test('play again puts the offender on a red', () => {
    expect(readScoreboard('1 F7 AGAIN')).toMatchObject({
      scores: [1, 7],
      striker: 'owner',
      ballsOn: [1],
    });
  });

  test('replace puts the offender back on a pending colour in a new break', () => {
    expect(readScoreboard('1 F7 REPLACE 7')).toMatchObject({
      scores: [8, 7],
      striker: 'owner',
      breakPoints: 7,
    });
  });

  test('replace returns the reds that dropped on the foul', () => {
    expect(buildFrame('F4 REMOVE_RED REMOVE_RED REPLACE').redsLeft).toBe(15);
  });
});

describe('the end of a frame', () => {
  test('a maximum finishes the frame on 147', () => {
    expect(readScoreboard(MAXIMUM)).toMatchObject({
      scores: [147, 0],
      phase: 'finished',
      winner: 'owner',
    });
  });

  test('a foul on the last black finishes the frame', () => {
    expect(readScoreboard(`${BLACK_ON} F7`, SIX_REDS)).toMatchObject({
      scores: [37, 23],
      phase: 'finished',
      winner: 'owner',
    });
  });

  test('end turn finishes the frame with only the black left and a gap over 7', () => {
    expect(readScoreboard(`${YELLOW_ON} 2 3 4 5 6 -`, SIX_REDS)).toMatchObject({
      scores: [41, 12],
      phase: 'finished',
    });
  });

  test('end turn continues the frame with only the black left and a gap of 7', () => {
    expect(buildFrame(`${BLACK_ON} -`, SIX_REDS).phase).toBe('playing');
  });

  test('a pot that ties on the last black respots it', () => {
    expect(readScoreboard(LEVEL_AFTER_BLACK, SIX_REDS)).toMatchObject({
      scores: [30, 30],
      phase: 'respot',
    });
  });

  test('a foul that ties on the last black respots it', () => {
    expect(buildFrame(`${BLACK_ON} - F7`, SIX_REDS).phase).toBe('respot');
  });

  test('the chosen player starts a new visit on the respotted black', () => {
    expect(readScoreboard(`${LEVEL_AFTER_BLACK} @B`, SIX_REDS)).toMatchObject({
      striker: 'opponent',
      breakPoints: 0,
      ballsOn: [7],
    });
  });

  test('the respotted black decides the frame', () => {
    expect(buildFrame(`${LEVEL_AFTER_BLACK} @A - 7`, SIX_REDS).winner).toBe(
      'opponent',
    );
  });

  test('a frame can be awarded to the player behind', () => {
    expect(buildFrame('1 7 WIN_B').winner).toBe('opponent');
  });
});

describe('handicap and re-rack', () => {
  const HANDICAP = {handicapPlayer: 'owner', handicapPoints: 21} as const;

  test('a handicap counts in the score but not in the break', () => {
    expect(readScoreboard('1 7', HANDICAP)).toMatchObject({
      scores: [29, 0],
      breakPoints: 8,
    });
  });

  test('a re-rack restores the start of the frame', () => {
    expect(buildFrame('1 7 - 1 F4 - RERACK', HANDICAP)).toEqual(
      buildFrame('', HANDICAP),
    );
  });
});
