import {countBalls} from './balls';
import type {Frame, Visit} from './frame';
import type {BallCounts, NotableMark, Player} from './types';

/** A visit that scored. `frameNumber` and `shotIndex` identify it in its match. */
export interface MatchBreak extends NotableMark {
  player: Player;
  points: number;
  /** Null for an entered break, whose balls are unknown. */
  ballCounts: BallCounts | null;
  isFinished: boolean;
}

export function getVisitBreak(
  frameNumber: number,
  visit: Visit,
): MatchBreak | null {
  if (visit.firstShotIndex === null) {
    return null;
  }
  return {
    frameNumber,
    shotIndex: visit.firstShotIndex,
    player: visit.player,
    points: visit.points,
    ballCounts:
      visit.enteredPoints > 0
        ? null
        : countBalls(visit.pots.map(pot => pot.value)),
    isFinished: visit.isFinished,
  };
}

/** Lists both players' breaks in playing order, including one in progress. */
export function listBreaks(frame: Frame): MatchBreak[] {
  return frame.visits.flatMap(
    visit => getVisitBreak(frame.number, visit) ?? [],
  );
}

/** Returns the highest points among the breaks of `player`, or 0 if there are none. */
export function getHighestBreakPoints(
  breaks: readonly MatchBreak[],
  player: Player,
): number {
  return breaks
    .filter(matchBreak => matchBreak.player === player)
    .reduce((highest, {points}) => Math.max(highest, points), 0);
}

export function isSameBreak(left: NotableMark, right: NotableMark): boolean {
  return (
    left.frameNumber === right.frameNumber && left.shotIndex === right.shotIndex
  );
}

export function isBreakNotable(
  notableMarks: readonly NotableMark[],
  matchBreak: NotableMark,
): boolean {
  return notableMarks.some(mark => isSameBreak(mark, matchBreak));
}

export function toggleNotableMark(
  notableMarks: readonly NotableMark[],
  {frameNumber, shotIndex}: NotableMark,
): NotableMark[] {
  const toggledMark = {frameNumber, shotIndex};
  return isBreakNotable(notableMarks, toggledMark)
    ? notableMarks.filter(mark => !isSameBreak(mark, toggledMark))
    : [...notableMarks, toggledMark];
}
