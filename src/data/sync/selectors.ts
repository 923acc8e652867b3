import {createSelector} from '@reduxjs/toolkit';
import {
  selectBreakEntries,
  selectBreakEntry,
  selectMatchEntries,
  selectMatchEntry,
} from 'data/redux/record/selectors';
import type {RecordEntry, Refusal, SyncState} from 'data/redux/record/types';
import type {RootState} from 'data/redux/store';

export interface RefusedRecord extends Refusal {
  kind: 'match' | 'break';
  id: string;
}

function createEntriesSelector(syncState: SyncState) {
  const hasSyncState = (entry: RecordEntry) => entry.syncState === syncState;
  return createSelector(
    [selectMatchEntries, selectBreakEntries],
    (matches, breaks) => ({
      matches: matches.filter(hasSyncState),
      breaks: breaks.filter(hasSyncState),
    }),
  );
}

function listRefusals(kind: RefusedRecord['kind'], entries: RecordEntry[]) {
  return entries.flatMap(({id, refusal}) =>
    refusal ? {kind, id, ...refusal} : [],
  );
}

export const selectPendingEntries = createEntriesSelector('pending');
export const selectSyncedEntries = createEntriesSelector('synced');
export const selectRefusedEntries = createEntriesSelector('refused');

/** Counts the matches and breaks that await upload, a guest's included. */
export function selectPendingCount(state: RootState): number {
  const {matches, breaks} = selectPendingEntries(state);
  return matches.length + breaks.length;
}

export const selectRefusedRecords = createSelector(
  [selectRefusedEntries],
  ({matches, breaks}): RefusedRecord[] => [
    ...listRefusals('match', matches),
    ...listRefusals('break', breaks),
  ],
);

export function selectRecordSyncState(
  state: RootState,
  id: string,
): SyncState | undefined {
  return (selectMatchEntry(state, id) ?? selectBreakEntry(state, id))
    ?.syncState;
}
