import type {PerPlayer, Player} from './types';

export const PLAYERS: readonly Player[] = ['owner', 'opponent'];

export function getOtherPlayer(player: Player): Player {
  return player === 'owner' ? 'opponent' : 'owner';
}

/** Returns the player with the higher total, or null when the totals are equal. */
export function getLeader(totals: PerPlayer<number>): Player | null {
  if (totals.owner === totals.opponent) {
    return null;
  }
  return totals.owner > totals.opponent ? 'owner' : 'opponent';
}

export function getScoreGap(scores: PerPlayer<number>): number {
  return Math.abs(scores.owner - scores.opponent);
}

export function getPlayerNames(match: {
  ownerName: string;
  opponentName: string;
}): PerPlayer<string> {
  return {owner: match.ownerName, opponent: match.opponentName};
}

/** Formats points or frames with the owner first, such as "74–41". */
export function formatScore(totals: PerPlayer<number>): string {
  return `${totals.owner}–${totals.opponent}`;
}
