import {v4 as createUuid} from 'uuid';
import type {Break, MatchHeader, MatchSummary} from 'domain/record/types';

/** Returns the header of a best-of-three between Alex (the owner) and Jo. */
export function buildMatchHeader(
  overrides: Partial<MatchHeader> = {},
): MatchHeader {
  return {
    id: createUuid(),
    ownerName: 'Alex',
    opponentName: 'Jo',
    opponentUserId: null,
    venueId: null,
    venueName: null,
    bestOf: 3,
    redsStart: 15,
    firstBreaker: 'owner',
    handicapPlayer: null,
    handicapPoints: 0,
    startedAt: '2025-03-14T11:00:00.000Z',
    ...overrides,
  };
}

/** Returns a match that the owner won 2–1. */
export function buildMatchSummary(
  overrides: Partial<MatchSummary> = {},
): MatchSummary {
  const clearedTable = {
    redsLeft: 0,
    lowestColour: null,
    remainingOverride: null,
  };
  return {
    ...buildMatchHeader(),
    status: 'finished',
    framesOwner: 2,
    framesOpponent: 1,
    highestScore: 74,
    highestBreakOwner: 34,
    highestBreakOpponent: 31,
    frames: [
      {
        ...clearedTable,
        number: 1,
        scoreOwner: 64,
        scoreOpponent: 38,
        winner: 'owner',
      },
      {
        ...clearedTable,
        number: 2,
        scoreOwner: 29,
        scoreOpponent: 71,
        winner: 'opponent',
      },
      {
        ...clearedTable,
        number: 3,
        scoreOwner: 74,
        scoreOpponent: 41,
        winner: 'owner',
      },
    ],
    notableMarks: [],
    endedAt: '2025-03-14T12:00:00.000Z',
    updatedAt: '2025-03-14T12:00:00.000Z',
    ...overrides,
  };
}

/** Returns a break of 34 that was entered by hand. */
export function buildBreak(overrides: Partial<Break> = {}): Break {
  return {
    id: createUuid(),
    points: 34,
    date: '2025-03-14',
    venueId: null,
    venueName: null,
    opponentName: null,
    matchId: null,
    frameNumber: null,
    ballCounts: null,
    note: '',
    notable: false,
    updatedAt: '2025-03-14T12:00:00.000Z',
    ...overrides,
  };
}
