import {createSelector} from '@reduxjs/toolkit';
import type {Break, MatchSummary} from 'domain/record/types';
import type {RootState} from '../store';
import type {BreakEntry, MatchEntry, RecordEntry} from './types';

const selectMatchesById = (state: RootState) => state.record.matches;
const selectBreaksById = (state: RootState) => state.record.breaks;

function getContents<Content>(entries: RecordEntry<Content>[]): Content[] {
  return entries
    .map(entry => entry.content)
    .filter(content => content !== null);
}

/** `localeCompare` is slow on Hermes, and ISO 8601 text needs no collation. */
function compareDescending(first: string, second: string): number {
  return Number(first < second) - Number(first > second);
}

/** A break is an orphan while its match is deleted, or not yet saved or pulled. */
function isOrphan(entry: BreakEntry, matches: Record<string, MatchEntry>) {
  const matchId = entry.content?.matchId;
  return matchId ? !matches[matchId]?.content : false;
}

export function selectMatchEntry(
  state: RootState,
  id: string,
): MatchEntry | undefined {
  return state.record.matches[id];
}

export function selectBreakEntry(
  state: RootState,
  id: string,
): BreakEntry | undefined {
  return state.record.breaks[id];
}

export const selectMatchEntries = createSelector([selectMatchesById], matches =>
  Object.values(matches),
);

export const selectBreakEntries = createSelector(
  [selectBreaksById, selectMatchesById],
  (breaks, matches) =>
    Object.values(breaks).filter(entry => !isOrphan(entry, matches)),
);

/** Selects the saved matches, newest first. */
export const selectMatches = createSelector([selectMatchEntries], entries =>
  getContents(entries).sort((first, second) =>
    compareDescending(first.endedAt, second.endedAt),
  ),
);

/** Selects the breaks, newest first, in the same order on every phone. */
export const selectBreaks = createSelector([selectBreakEntries], entries =>
  getContents(entries).sort(
    (first, second) =>
      compareDescending(first.date, second.date) ||
      compareDescending(first.id, second.id),
  ),
);

export function selectMatchById(
  state: RootState,
  id: string,
): MatchSummary | undefined {
  return selectMatchEntry(state, id)?.content ?? undefined;
}

export function selectBreakById(
  state: RootState,
  id: string,
): Break | undefined {
  return selectBreakEntry(state, id)?.content ?? undefined;
}
