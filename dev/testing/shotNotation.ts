import type {ActiveMatch} from 'domain/record/types';
import {
  BALLS,
  FOUL_VALUES,
  findIllegalShot,
  replayFrame,
  type Frame,
  type Shot,
} from 'domain/scoring';
import {buildMatchHeader} from './recordBuilders';

/** A is the owner and B is the opponent. */
const SHOT_BY_TOKEN = new Map<string, Shot>([
  ...BALLS.map((value): [string, Shot] => [`${value}`, {kind: 'pot', value}]),
  ...FOUL_VALUES.map((value): [string, Shot] => [
    `F${value}`,
    {kind: 'foul', value},
  ]),
  ['-', {kind: 'endTurn'}],
  ['FB', {kind: 'freeBall'}],
  ['AGAIN', {kind: 'playAgain'}],
  ['REPLACE', {kind: 'replaceBalls'}],
  ['REMOVE_RED', {kind: 'removeRed'}],
  ['@A', {kind: 'respotBlack', firstPlayer: 'owner'}],
  ['@B', {kind: 'respotBlack', firstPlayer: 'opponent'}],
  ['RERACK', {kind: 'rerack'}],
  ['WIN_A', {kind: 'endFrame', winner: 'owner'}],
  ['WIN_B', {kind: 'endFrame', winner: 'opponent'}],
]);

/** Parses space-separated keys of `SHOT_BY_TOKEN`, such as `1 7 - F4 FB`. */
export function parseShots(notation: string): Shot[] {
  return notation
    .split(/\s+/)
    .filter(token => token !== '')
    .map(token => {
      const shot = SHOT_BY_TOKEN.get(token);
      if (!shot) {
        throw new Error(`Unknown token "${token}" in notation "${notation}"`);
      }
      return shot;
    });
}

/**
 * Builds a match from frames separated by `|`, such as `1 7 WIN_A | 1 -`.
 * Throws if a shot is illegal.
 */
export function buildActiveMatch(
  notation = '',
  overrides: Partial<ActiveMatch> = {},
): ActiveMatch {
  const header = buildMatchHeader();
  const match: ActiveMatch = {
    ...header,
    frameShots: notation.split('|').map(parseShots),
    notableMarks: [],
    voiceEnabled: true,
    updatedAt: header.startedAt,
    ...overrides,
  };
  match.frameShots.forEach((shots, index) => {
    const illegalShot = findIllegalShot(match, index + 1, shots);
    if (illegalShot) {
      throw new Error(
        `Illegal shot in frame ${index + 1}: ${JSON.stringify(illegalShot)}`,
      );
    }
  });
  return match;
}

/** Replays frame 1 from `notation` followed by `extraShots`. Throws if a shot is illegal. */
export function buildFrame(
  notation: string,
  overrides: Partial<ActiveMatch> = {},
  extraShots: Shot[] = [],
): Frame {
  const shots = [...parseShots(notation), ...extraShots];
  const match = buildActiveMatch('', {...overrides, frameShots: [shots]});
  return replayFrame(match, 1, shots);
}
