import {applyShot} from './applyShot';
import {createFrame, type Frame} from './frame';
import {isShotLegal} from './legality';
import type {MatchSetup, Shot} from './types';

/** Computes the state of a frame from `shots`, which must all be legal. */
export function replayFrame(
  setup: MatchSetup,
  frameNumber: number,
  shots: readonly Shot[],
): Frame {
  const frame = createFrame(setup, frameNumber);
  shots.forEach((shot, shotIndex) => applyShot(setup, frame, shot, shotIndex));
  return frame;
}

export interface IllegalShot {
  shotIndex: number;
  shot: Shot;
}

/** Returns the first shot of `shots` that breaks a rule, or null if none does. */
export function findIllegalShot(
  setup: MatchSetup,
  frameNumber: number,
  shots: readonly Shot[],
): IllegalShot | null {
  const frame = createFrame(setup, frameNumber);
  for (const [shotIndex, shot] of shots.entries()) {
    if (!isShotLegal(setup, frame, shot)) {
      return {shotIndex, shot};
    }
    applyShot(setup, frame, shot, shotIndex);
  }
  return null;
}
