import dayjs from 'dayjs';
import type {Venue} from 'data/api/generated';
import {createSavedMatch} from 'domain/record/savedMatch';
import type {SavedMatch} from 'domain/record/types';
import {uploadMatches, type Account} from '../stack/apiClient';
import {
  createRandom,
  generateMatch,
  pickRandom,
} from '../testing/matchGenerator';

export interface SampleAccount extends Account {
  homeVenue: Venue;
  potRate: number;
}

const MATCH_COUNT = 40;
const DAYS_BETWEEN_MATCHES = 5;
const START_HOUR = 19;

export function generateSampleMatch(
  seed: number,
  owner: SampleAccount,
  opponent: SampleAccount,
  daysAgo: number,
): SavedMatch {
  const random = createRandom(seed);
  const venue = pickRandom(random, [owner.homeVenue, opponent.homeVenue]);
  const startedAt = dayjs()
    .subtract(daysAgo, 'day')
    .startOf('day')
    .hour(START_HOUR);
  const match = generateMatch(
    seed,
    {
      ownerName: owner.displayName,
      opponentName: opponent.displayName,
      opponentUserId: opponent.id,
      venueId: venue.id,
      venueName: venue.name,
      bestOf: pickRandom(random, [3, 5, 5, 7]),
      redsStart: pickRandom(random, [15, 15, 15, 15, 10, 6] as const),
      startedAt: startedAt.toISOString(),
    },
    {owner: owner.potRate, opponent: opponent.potRate},
  );
  return createSavedMatch(match, 'finished', match.updatedAt);
}

/** Gives each account about six months of matches against the others. */
export async function uploadSampleRecords(
  accounts: SampleAccount[],
): Promise<void> {
  for (const [accountIndex, owner] of accounts.entries()) {
    const opponents = accounts.filter(account => account !== owner);
    const matches = Array.from({length: MATCH_COUNT}, (_, matchIndex) =>
      generateSampleMatch(
        accountIndex * MATCH_COUNT + matchIndex,
        owner,
        opponents[matchIndex % opponents.length],
        2 + matchIndex * DAYS_BETWEEN_MATCHES,
      ),
    );
    await uploadMatches(owner, matches);
  }
}
