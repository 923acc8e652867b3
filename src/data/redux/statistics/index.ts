import {createSelector} from '@reduxjs/toolkit';
import {selectBreaks, selectMatches} from 'data/redux/record';
import type {RootState} from 'data/redux/store';
import type {CalendarMonth} from 'domain/record/calendar';
import {listHeadToHeads, type HeadToHead} from 'domain/record/headToHead';
import {
  calculateMonthStatistics,
  calculateStatistics,
  filterByReds,
  findHighestPoints,
  listMonthlyBests,
  type PlayerRecord,
} from 'domain/record/statistics';
import type {RedsStart} from 'domain/scoring/types';

export const selectPlayerRecord = createSelector(
  [selectMatches, selectBreaks],
  (matches, breaks): PlayerRecord => ({matches, breaks}),
);

/** Takes the number of reds, or null for the whole record. */
export const selectFilteredRecord = createSelector(
  [
    selectPlayerRecord,
    (_state: RootState, redsStart: RedsStart | null) => redsStart,
  ],
  filterByReds,
);

export const selectStatistics = createSelector(
  [selectFilteredRecord],
  calculateStatistics,
);

export const selectMonthlyBests = createSelector(
  [
    selectFilteredRecord,
    (
      _state: RootState,
      _redsStart: RedsStart | null,
      lastMonth: CalendarMonth,
    ) => lastMonth,
  ],
  ({breaks}, lastMonth) => listMonthlyBests(breaks, lastMonth),
);

export const selectMonthStatistics = createSelector(
  [selectPlayerRecord, (_state: RootState, month: CalendarMonth) => month],
  calculateMonthStatistics,
);

/** The points of the highest saved break, or null without a break. */
export const selectPersonalBest = createSelector(
  [selectBreaks],
  findHighestPoints,
);

/** One entry for each opponent, most recently played first. */
export const selectHeadToHeads = createSelector(
  [selectMatches],
  listHeadToHeads,
);

export function selectHeadToHead(
  state: RootState,
  opponentKey: string,
): HeadToHead | undefined {
  return selectHeadToHeads(state).find(
    headToHead => headToHead.opponentKey === opponentKey,
  );
}

export const selectBreaksByMatchId = createSelector(
  [selectBreaks, (_state: RootState, matchId: string) => matchId],
  (breaks, matchId) =>
    breaks.filter(savedBreak => savedBreak.matchId === matchId),
);
