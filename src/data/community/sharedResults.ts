import {createSelector} from '@reduxjs/toolkit';
import {api, toApiError, type Match, type SharedResult} from 'data/api';
import {saveMatch, selectMatchById} from 'data/redux/record';
import type {AppThunk, RootState} from 'data/redux/store';
import {selectUser} from 'data/session/slice';
import {decodeMatch, syncNow} from 'data/sync';
import {mirrorMatch} from 'domain/record/mirroring';
import {selectCachedInbox} from './selectors';

/**
 * Selects the cached inbox's unanswered results. The server lists a confirmed
 * result until its copy is uploaded, so the local record takes precedence.
 */
export const selectPendingResults = createSelector(
  [
    (state: RootState) => selectCachedInbox(state)?.sharedResults,
    (state: RootState) => state.record.matches,
  ],
  (results, matchesById) =>
    results?.filter(({id}) => !(id in matchesById)) ?? [],
);

function saveMirroredCopy(
  {id, from}: SharedResult,
  snapshot: Match,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const savedAt = new Date().toISOString();
    const copy = mirrorMatch(decodeMatch({id, updatedAt: savedAt}, snapshot), {
      matchId: id,
      senderId: from.id,
      senderName: from.displayName,
      recipientName:
        selectUser(getState())?.displayName ?? snapshot.opponentName,
      savedAt,
    });
    return dispatch(saveMatch(copy));
  };
}

/** Resolves once the record has the user's copy of `result`, or rejects with an `ApiError`. */
export function confirmSharedResult(
  result: SharedResult,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {id} = result;
    const {data: snapshot, error} = await dispatch(
      api.endpoints.getSharedMatch.initiate({id}, {subscribe: false}),
    );
    if (snapshot) {
      await dispatch(saveMirroredCopy(result, snapshot));
      return;
    }
    // Another of the user's phones may have confirmed or declined the result.
    if (toApiError(error).code === 'not_found') {
      dispatch(api.util.invalidateTags(['Inbox']));
      await dispatch(syncNow());
    }
    if (!selectMatchById(getState(), id)) {
      throw error;
    }
  };
}
