import type {PerPlayer} from 'domain/scoring/types';
import type {MatchSummary} from './types';

/** A match result from the owner's side. */
export type MatchOutcome = 'won' | 'lost' | 'drawn' | 'unfinished';
export type OutcomeCounts = Record<MatchOutcome, number>;

export interface FrameCounts {
  won: number;
  lost: number;
}

export function getFramesWon(match: MatchSummary): PerPlayer<number> {
  return {owner: match.framesOwner, opponent: match.framesOpponent};
}

export function getMatchOutcome(
  match: Pick<MatchSummary, 'status' | 'framesOwner' | 'framesOpponent'>,
): MatchOutcome {
  if (match.status === 'abandoned') {
    return 'unfinished';
  }
  if (match.framesOwner === match.framesOpponent) {
    return 'drawn';
  }
  return match.framesOwner > match.framesOpponent ? 'won' : 'lost';
}

export function countOutcomes(matches: readonly MatchSummary[]): OutcomeCounts {
  const counts = {won: 0, lost: 0, drawn: 0, unfinished: 0};
  for (const match of matches) {
    counts[getMatchOutcome(match)] += 1;
  }
  return counts;
}

/** Counts completed frames, those of unfinished matches included. */
export function countFrames(matches: readonly MatchSummary[]): FrameCounts {
  const counts = {won: 0, lost: 0};
  for (const match of matches) {
    counts.won += match.framesOwner;
    counts.lost += match.framesOpponent;
  }
  return counts;
}
