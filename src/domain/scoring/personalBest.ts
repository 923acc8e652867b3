import {MAXIMUM_BREAK} from './balls';
import {getHighestBreakPoints, type MatchBreak} from './breaks';
import type {Frame} from './frame';

/** Without this minimum, an empty record would celebrate the first red. */
const MIN_FIRST_PERSONAL_BEST = 20;

/** Returns the owner's highest points in `matchBreaks` if they beat `savedBest`. */
export function findMatchPersonalBest(
  matchBreaks: readonly MatchBreak[],
  savedBest: number | null,
): number | null {
  const savableBreaks = matchBreaks.filter(
    ({points}) => points <= MAXIMUM_BREAK,
  );
  const highestPoints = getHighestBreakPoints(savableBreaks, 'owner');
  const minPoints =
    savedBest === null ? MIN_FIRST_PERSONAL_BEST : savedBest + 1;
  return highestPoints >= minPoints ? highestPoints : null;
}

/**
 * Returns the points of the owner's break if it has just ended in `frame` and
 * beats both `savedBest` and the earlier entries of `matchBreaks`.
 */
export function findNewPersonalBest(
  frame: Frame,
  matchBreaks: readonly MatchBreak[],
  savedBest: number | null,
): number | null {
  const lastVisit = frame.visits[frame.visits.length - 1];
  if (!lastVisit?.isFinished || lastVisit.points === 0) {
    return null;
  }
  const bestBefore = findMatchPersonalBest(matchBreaks.slice(0, -1), savedBest);
  const bestAfter = findMatchPersonalBest(matchBreaks, savedBest);
  return bestAfter === bestBefore ? null : bestAfter;
}
