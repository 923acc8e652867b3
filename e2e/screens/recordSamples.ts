import dayjs from 'dayjs';
import {createSavedMatch} from 'domain/record/savedMatch';
import type {SavedMatch} from 'domain/record/types';
import {generateMatch} from '../../dev/testing/matchGenerator';
import {buildSavedMatch} from '../../dev/testing/savedMatchBuilder';
import {LONGEST_NAMES, LONGEST_OPPONENT_NAME} from '../support/accounts';

const OPPONENT_NAMES = ['Jo', 'Mika K', LONGEST_OPPONENT_NAME];

/** Six months of club matches, newest first. */
export function generateSeason(): SavedMatch[] {
  return Array.from({length: 24}, (_, index) => {
    const startedAt = dayjs()
      .subtract(1 + index * 7, 'day')
      .hour(19);
    const match = generateMatch(
      index,
      {
        opponentName: OPPONENT_NAMES[index % OPPONENT_NAMES.length],
        venueName: 'The Cue Room',
        bestOf: 5,
        startedAt: startedAt.toISOString(),
      },
      {owner: 0.64, opponent: 0.61},
    );
    return createSavedMatch(match, 'finished', match.updatedAt);
  });
}

/** The widest content: the longest names, and a notable century with every colour. */
export function buildCenturyMatch(): SavedMatch {
  const clearance = `${'1 7 '.repeat(14)} 1 6 2 3 4 5 6 7`;
  return buildSavedMatch(`${clearance} | 1 7 1 7 1 6 - 1 5 WIN_B | 1 7`, {
    ...LONGEST_NAMES,
    venueName: 'Northfield Working Men’s Institute and Snooker Hall',
    handicapPlayer: 'opponent',
    handicapPoints: 100,
    notableMarks: [{frameNumber: 1, shotIndex: 0}],
    updatedAt: '2025-03-14T12:42:00.000Z',
  });
}
