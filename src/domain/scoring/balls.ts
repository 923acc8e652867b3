import type {
  BallCounts,
  BallValue,
  ColourValue,
  FoulValue,
  RedsStart,
} from './types';

export const RED = 1;
export const YELLOW = 2;
export const BLACK = 7;

export const COLOURS: readonly ColourValue[] = [2, 3, 4, 5, 6, 7];
export const BALLS: readonly BallValue[] = [RED, ...COLOURS];
export const FOUL_VALUES: readonly FoulValue[] = [4, 5, 6, 7];
export const REDS_START_VALUES: readonly RedsStart[] = [6, 10, 15];

/** Fifteen reds, fifteen blacks and the colours. */
export const MAXIMUM_BREAK = 147;

export function countBalls(values: readonly BallValue[]): BallCounts {
  return BALLS.map(ball => values.filter(value => value === ball).length);
}
