import type {PerPlayer} from 'domain/scoring/types';
import {
  countFrames,
  countOutcomes,
  type FrameCounts,
  type OutcomeCounts,
} from './outcomes';
import type {MatchHeader, MatchSummary} from './types';

const RECENT_MATCH_COUNT = 5;

export interface HeadToHead {
  opponentKey: string;
  /** Supplies the opponent's current name and the set-up of a rematch. */
  lastMatch: MatchSummary;
  /** The last five matches, newest first. */
  recentMatches: MatchSummary[];
  matchCount: number;
  outcomes: OutcomeCounts;
  frames: FrameCounts;
  highestBreaks: PerPlayer<number>;
}

/**
 * Identifies a contact by user ID, and a typed name regardless of case and
 * whitespace.
 */
export function getOpponentKey({
  opponentName,
  opponentUserId,
}: Pick<MatchHeader, 'opponentName' | 'opponentUserId'>): string {
  if (opponentUserId !== null) {
    return `user:${opponentUserId}`;
  }
  return `name:${opponentName.normalize().replace(/\s/g, '').toLowerCase()}`;
}

function createHeadToHead(
  opponentKey: string,
  matches: MatchSummary[],
): HeadToHead {
  const highestBreaks = {owner: 0, opponent: 0};
  for (const {highestBreakOwner, highestBreakOpponent} of matches) {
    highestBreaks.owner = Math.max(highestBreaks.owner, highestBreakOwner);
    highestBreaks.opponent = Math.max(
      highestBreaks.opponent,
      highestBreakOpponent,
    );
  }
  return {
    opponentKey,
    lastMatch: matches[0],
    recentMatches: matches.slice(0, RECENT_MATCH_COUNT),
    matchCount: matches.length,
    outcomes: countOutcomes(matches),
    frames: countFrames(matches),
    highestBreaks,
  };
}

/** Groups `matches` (newest first) by opponent, most recently played first. */
export function listHeadToHeads(
  matches: readonly MatchSummary[],
): HeadToHead[] {
  const matchesByOpponent = new Map<string, MatchSummary[]>();
  for (const match of matches) {
    const opponentKey = getOpponentKey(match);
    const opponentMatches = matchesByOpponent.get(opponentKey) ?? [];
    opponentMatches.push(match);
    matchesByOpponent.set(opponentKey, opponentMatches);
  }
  return Array.from(matchesByOpponent, ([opponentKey, opponentMatches]) =>
    createHeadToHead(opponentKey, opponentMatches),
  );
}
