import {isSameBreak} from './breaks';
import type {NotableMark, Shot} from './types';

/** The parts of a match that scoring changes. */
export interface MatchLog {
  frameShots: Shot[][];
  notableMarks: NotableMark[];
}

/** Omits a last frame that was started but has no shots. */
export function getPlayedFrameShots(frameShots: readonly Shot[][]): Shot[][] {
  return frameShots.filter(shots => shots.length > 0);
}

export function hasShots(frameShots: readonly Shot[][]): boolean {
  return frameShots.some(shots => shots.length > 0);
}

/**
 * Removes the last shot of the match, and the notable mark of a break that
 * began with it. In a frame without shots, that reopens the previous frame.
 */
export function removeLastShot(log: MatchLog): MatchLog {
  const frameShots = getPlayedFrameShots(log.frameShots);
  const lastFrameShots = frameShots.pop() ?? [];
  frameShots.push(lastFrameShots.slice(0, -1));
  const removedShot = {
    frameNumber: frameShots.length,
    shotIndex: lastFrameShots.length - 1,
  };
  return {
    frameShots,
    notableMarks: log.notableMarks.filter(
      mark => !isSameBreak(mark, removedShot),
    ),
  };
}
