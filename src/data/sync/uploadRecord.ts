import {api, type BreakRecord, type MatchRecord} from 'data/api';
import {loadMatchShots} from 'data/redux/record/persistence';
import {selectBreakEntry, selectMatchEntry} from 'data/redux/record/selectors';
import {entriesChanged} from 'data/redux/record/slice';
import type {BreakEntry, MatchEntry} from 'data/redux/record/types';
import type {AppThunk, RootState} from 'data/redux/store';
import type {Break, MatchSummary} from 'domain/record/types';
import {
  decodeBreakRecords,
  decodeMatchRecords,
  encodeBreak,
  encodeMatch,
  encodeTombstone,
} from './apiRecords';
import {selectPendingEntries} from './selectors';
import {uploadStarted} from './slice';
import {putBreaks, putMatches} from './syncRequests';
import {uploadEntries, type UploadAdapter} from './uploadEntries';

function encodeMatchEntry(
  entry: MatchEntry,
): AppThunk<Promise<MatchRecord | null>> {
  return async (dispatch, getState) => {
    if (!entry.content) {
      return encodeTombstone(entry);
    }
    const frameShots = await dispatch(loadMatchShots(entry.id));
    if (frameShots) {
      return encodeMatch({summary: entry.content, frameShots});
    }
    if (selectMatchEntry(getState(), entry.id) === entry) {
      // This refusal is not stored, so the next launch reads the shots again.
      const refusal = {code: 'shots_unreadable'};
      dispatch(
        entriesChanged({matches: [{...entry, syncState: 'refused', refusal}]}),
      );
    }
    return null;
  };
}

const matchAdapter: UploadAdapter<MatchSummary, MatchRecord> = {
  maxBatchSize: 200,
  selectEntry: selectMatchEntry,
  encodeEntry: encodeMatchEntry,
  putRecords: matches => putMatches({matches}),
  decodeRecords: decodeMatchRecords,
  createChanges: matches => ({matches}),
};

const breakAdapter: UploadAdapter<Break, BreakRecord> = {
  maxBatchSize: 1000,
  selectEntry: selectBreakEntry,
  encodeEntry: entry => async () => encodeBreak(entry),
  putRecords: breaks => putBreaks({breaks}),
  decodeRecords: decodeBreakRecords,
  createChanges: breaks => ({breaks}),
};

function belongsToRefusedMatch(state: RootState, entry: BreakEntry): boolean {
  const matchId = entry.content?.matchId;
  return !!matchId && selectMatchEntry(state, matchId)?.syncState === 'refused';
}

/** Uploads the pending matches, and then the pending breaks that refer to them. */
export function uploadRecord(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {matches, breaks} = selectPendingEntries(getState());
    const listUploadableBreaks = () =>
      breaks.filter(entry => !belongsToRefusedMatch(getState(), entry));
    const totalCount = matches.length + listUploadableBreaks().length;
    if (totalCount === 0) {
      return;
    }
    dispatch(uploadStarted(totalCount));
    await dispatch(uploadEntries(matchAdapter, matches));
    await dispatch(uploadEntries(breakAdapter, listUploadableBreaks()));
    // An upload changes public statistics, and can confirm a shared result.
    dispatch(api.util.invalidateTags(['Players', 'Inbox']));
  };
}
