import {createSavedMatch} from 'domain/record/savedMatch';
import type {ActiveMatch, MatchStatus, SavedMatch} from 'domain/record/types';
import {MAXIMUM} from './frameFixtures';
import {buildActiveMatch} from './shotNotation';

/** A visit of 155 by the owner: a free ball, a black, then a full clearance. */
export const VISIT_OF_155 = `- F4 FB 7 ${MAXIMUM}`;

/** Saves the match that `buildActiveMatch` builds from `notation`. */
export function buildSavedMatch(
  notation: string,
  overrides: Partial<ActiveMatch> = {},
  status: MatchStatus = 'finished',
): SavedMatch {
  const match = buildActiveMatch(notation, overrides);
  return createSavedMatch(match, status, match.updatedAt);
}
