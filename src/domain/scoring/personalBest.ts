import {MAXIMUM_BREAK} from './balls';
import {getHighestBreakPoints, type MatchBreak} from './breaks';
import type {Frame} from './frame';

/** Without this minimum, an empty record would celebrate the first red. */
const MIN_FIRST_PERSONAL_BEST = 20;

/**
 * Returns the points of the owner's break if it has just ended in `frame` and
 * beats both `savedBest` and the earlier entries of `matchBreaks`.
 */
export function findNewPersonalBest(
  frame: Frame,
  matchBreaks: readonly MatchBreak[],
  savedBest: number | null,
): number | null {
  const visit = frame.visits[frame.visits.length - 1];
  if (
    !visit?.isFinished ||
    visit.player !== 'owner' ||
    visit.points > MAXIMUM_BREAK
  ) {
    return null;
  }
  const earlierBreaks = matchBreaks
    .slice(0, -1)
    .filter(({points}) => points <= MAXIMUM_BREAK);
  const beatsRecord =
    savedBest === null
      ? visit.points >= MIN_FIRST_PERSONAL_BEST
      : visit.points > savedBest;
  const beatsMatch =
    visit.points > getHighestBreakPoints(earlierBreaks, 'owner');
  return beatsRecord && beatsMatch ? visit.points : null;
}
