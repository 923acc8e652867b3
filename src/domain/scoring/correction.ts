import {COLOURS, FOUL_VALUES, RED} from './balls';
import {isShotLegal} from './legality';
import {canStartNextFrame, getMatchState, replayMatch} from './match';
import {findIllegalShot, replayFrame, type IllegalShot} from './replay';
import type {MatchSetup, Player, Shot} from './types';
import {hasShots} from './undo';

export type CorrectableShot = Extract<Shot, {kind: 'pot' | 'foul'}>;

export interface ShotLocation {
  frameNumber: number;
  shotIndex: number;
}

export interface Correction extends ShotLocation {
  replacement: CorrectableShot;
}

export type CorrectionRefusal =
  | {reason: 'notCorrectable'}
  | ({reason: 'illegalLaterShot'; player: Player} & IllegalShot)
  | {reason: 'frameUnfinished' | 'matchDecided'; laterFrameNumber: number};

type CorrectionResult =
  | {frameShots: Shot[][]; refusal: null}
  | {frameShots: null; refusal: CorrectionRefusal};

function listShotsOfSameKind(shot: Shot | undefined): CorrectableShot[] {
  if (shot?.kind === 'foul') {
    return FOUL_VALUES.map(value => ({kind: 'foul', value}));
  }
  if (shot?.kind === 'pot' && shot.value !== RED) {
    return COLOURS.map(value => ({kind: 'pot', value}));
  }
  return [];
}

/**
 * Lists the colours or foul values that were legal at `location`, including the
 * recorded one. The list is empty when the shot has no alternative.
 */
export function listCorrectionOptions(
  setup: MatchSetup,
  frameShots: readonly Shot[][],
  {frameNumber, shotIndex}: ShotLocation,
): CorrectableShot[] {
  const shots = frameShots[frameNumber - 1] ?? [];
  const frameBefore = replayFrame(
    setup,
    frameNumber,
    shots.slice(0, shotIndex),
  );
  const options = listShotsOfSameKind(shots[shotIndex]).filter(option =>
    isShotLegal(setup, frameBefore, option),
  );
  return options.length > 1 ? options : [];
}

function refuseCorrection(refusal: CorrectionRefusal): CorrectionResult {
  return {frameShots: null, refusal};
}

/** Checks that each frame follows a finished frame of an undecided match. */
function validateFrameSequence(
  setup: MatchSetup,
  frameShots: Shot[][],
): CorrectionResult {
  const {frames} = replayMatch(setup, frameShots);
  for (let frameCount = 1; frameCount < frames.length; frameCount++) {
    const state = getMatchState(setup, frames.slice(0, frameCount));
    if (canStartNextFrame(state)) {
      continue;
    }
    if (!hasShots(frameShots.slice(frameCount))) {
      return {frameShots: frameShots.slice(0, frameCount), refusal: null};
    }
    return refuseCorrection({
      reason: state.winner ? 'matchDecided' : 'frameUnfinished',
      laterFrameNumber: frameCount + 1,
    });
  }
  return {frameShots, refusal: null};
}

/**
 * Replaces one colour or foul value and validates the rest of the match. Every
 * shot keeps its index, so notable marks stay with their breaks.
 */
export function applyCorrection(
  setup: MatchSetup,
  frameShots: readonly Shot[][],
  correction: Correction,
): CorrectionResult {
  const {frameNumber, shotIndex, replacement} = correction;
  const isOption = listCorrectionOptions(setup, frameShots, correction).some(
    ({kind, value}) => kind === replacement.kind && value === replacement.value,
  );
  if (!isOption) {
    return refuseCorrection({reason: 'notCorrectable'});
  }

  const originalShots = frameShots[frameNumber - 1];
  const correctedShots = [...originalShots];
  correctedShots[shotIndex] = replacement;
  const illegalShot = findIllegalShot(setup, frameNumber, correctedShots);
  if (illegalShot) {
    const shotsBefore = originalShots.slice(0, illegalShot.shotIndex);
    return refuseCorrection({
      reason: 'illegalLaterShot',
      player: replayFrame(setup, frameNumber, shotsBefore).striker,
      ...illegalShot,
    });
  }

  const correctedFrameShots = [...frameShots];
  correctedFrameShots[frameNumber - 1] = correctedShots;
  return validateFrameSequence(setup, correctedFrameShots);
}
