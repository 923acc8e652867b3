import {BLACK, RED} from './balls';
import type {Frame, Position} from './frame';
import {getOtherPlayer, getScoreGap, PLAYERS} from './players';
import {getMinimumFoulPoints, isOnlyBlackLeft, sumColoursLeft} from './table';
import type {Player} from './types';

interface SnookersNeeded {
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

/** Only the striker can pot a pending colour. */
function getPointsAvailable(frame: Frame, player: Player): number {
  return player === frame.striker
    ? getPointsRemaining(frame) + getPendingColourPoints(frame)
    : getPointsRemaining({...frame, isColourPending: false});
}

/** The part of the deficit of `player` that pots alone cannot make up. */
function getPenaltyPointsNeeded(frame: Frame, player: Player): number {
  const deficit = frame.scores[getOtherPlayer(player)] - frame.scores[player];
  return deficit - getPointsAvailable(frame, player);
}

function findPlayerNeedingPenalties(frame: Frame): Player | undefined {
  return frame.phase === 'playing'
    ? PLAYERS.find(player => getPenaltyPointsNeeded(frame, player) > 0)
    : undefined;
}

/** Whether the points-remaining figure is shown in red. */
export function isRemainingWarningActive(frame: Frame): boolean {
  return (
    getScoreGap(frame.scores) > getPointsRemaining(frame) &&
    findPlayerNeedingPenalties(frame) !== undefined
  );
}

export function getSnookersNeeded(frame: Frame): SnookersNeeded | null {
  const player = findPlayerNeedingPenalties(frame);
  if (!player || isOnlyBlackLeft(frame)) {
    return null;
  }
  const penaltyPoints = getPenaltyPointsNeeded(frame, player);
  return {
    player,
    count: Math.ceil(penaltyPoints / getMinimumFoulPoints(frame)),
  };
}
