import {MAXIMUM_BREAK} from './balls';
import {listPossibleBreakPoints} from './enteredBreak';
import type {Frame} from './frame';
import {getBallsOn, getMinimumFoulPoints, isTableCleared} from './table';
import type {MatchSetup, Shot, TableState} from './types';

function isIntegerUpTo(value: number, maximum: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= maximum;
}

function isTableValid(setup: MatchSetup, table: TableState): boolean {
  return (
    isIntegerUpTo(table.redsLeft, setup.redsStart) &&
    (table.redsLeft === 0 || table.lowestColour === null)
  );
}

function isShotLegalInPlay(
  setup: MatchSetup,
  frame: Frame,
  shot: Shot,
): boolean {
  const isAfterFoul = frame.positionBeforeFoul !== null;
  switch (shot.kind) {
    case 'pot':
      return getBallsOn(frame).includes(shot.value);
    case 'foul':
      return shot.value >= getMinimumFoulPoints(frame);
    case 'freeBall':
    case 'playAgain':
    case 'replaceBalls':
      return isAfterFoul;
    case 'removeRed':
      return isAfterFoul && frame.redsLeft > 0;
    case 'editTable':
      return (
        isTableValid(setup, shot) &&
        !isTableCleared(shot) &&
        isIntegerUpTo(shot.remainingOverride ?? 0, MAXIMUM_BREAK)
      );
    case 'enteredBreak':
      return (
        isTableValid(setup, shot) &&
        listPossibleBreakPoints(frame, shot).includes(shot.points)
      );
    case 'respotBlack':
      return false;
    case 'endTurn':
    case 'rerack':
    case 'endFrame':
      return true;
  }
}

/** The one rule check: it validates a recorded shot and enables its control. */
export function isShotLegal(
  setup: MatchSetup,
  frame: Frame,
  shot: Shot,
): boolean {
  switch (frame.phase) {
    case 'playing':
      return isShotLegalInPlay(setup, frame, shot);
    case 'respot':
      return shot.kind === 'respotBlack' || shot.kind === 'endFrame';
    case 'finished':
      return false;
  }
}
