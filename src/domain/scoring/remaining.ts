import {BLACK, RED} from './balls';
import type {Frame, Position} from './frame';
import {getLeader, getOtherPlayer, getScoreGap} from './players';
import {getMinimumFoulPoints, isOnlyBlackLeft, sumColoursLeft} from './table';
import type {Player} from './types';

export interface SnookersNeeded {
  player: Player;
  count: number;
}

export function calculatePointsRemaining(position: Position): number {
  const isColourAfterLastRed =
    position.isColourPending && position.redsLeft === 0;
  return (
    position.redsLeft * (RED + BLACK) +
    sumColoursLeft(position) +
    (isColourAfterLastRed ? BLACK : 0)
  );
}

export function getPointsRemaining(frame: Frame): number {
  return frame.remainingOverride ?? calculatePointsRemaining(frame);
}

/** The value of a pending colour that `getPointsRemaining` does not include. */
export function getPendingColourPoints(position: Position): number {
  return position.isColourPending && position.redsLeft > 0 ? BLACK : 0;
}

/** The part of the score gap that the trailing player cannot make up by potting. */
function getShortfall(frame: Frame): number {
  const isStrikerAhead = getLeader(frame.scores) === frame.striker;
  const availablePoints =
    getPointsRemaining(frame) +
    (isStrikerAhead ? 0 : getPendingColourPoints(frame));
  return getScoreGap(frame.scores) - availablePoints;
}

/** Whether the points-remaining figure is shown in red. */
export function isRemainingWarningActive(frame: Frame): boolean {
  return frame.phase === 'playing' && getShortfall(frame) > 0;
}

export function getSnookersNeeded(frame: Frame): SnookersNeeded | null {
  const leader = getLeader(frame.scores);
  if (!leader || !isRemainingWarningActive(frame) || isOnlyBlackLeft(frame)) {
    return null;
  }
  return {
    player: getOtherPlayer(leader),
    count: Math.ceil(getShortfall(frame) / getMinimumFoulPoints(frame)),
  };
}
