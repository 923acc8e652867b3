import {createSelector} from '@reduxjs/toolkit';
import {api, type SharedResult} from 'data/api';
import {saveMatch} from 'data/redux/record';
import type {AppThunk, RootState} from 'data/redux/store';
import {selectUser} from 'data/session/slice';
import {decodeMatch} from 'data/sync';
import {mirrorMatch} from 'domain/record/mirroring';

const selectInboxQuery = api.endpoints.getInbox.select();

/**
 * Selects the cached inbox's unanswered results. The server lists a confirmed
 * result until its copy is uploaded, so the local record takes precedence.
 */
export const selectPendingResults = createSelector(
  [
    (state: RootState) => selectInboxQuery(state).data?.sharedResults,
    (state: RootState) => state.record.matches,
  ],
  (results, matchesById) =>
    results?.filter(({id}) => !(id in matchesById)) ?? [],
);

/** Saves the user's own copy of `result`. Rejects if the snapshot cannot be fetched. */
export function confirmSharedResult({
  id,
  from,
}: SharedResult): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {data: snapshot, error} = await dispatch(
      api.endpoints.getSharedMatch.initiate({id}, {subscribe: false}),
    );
    if (!snapshot) {
      // The user may have answered the result on another phone.
      dispatch(api.util.invalidateTags(['Inbox']));
      throw error;
    }
    const savedAt = new Date().toISOString();
    const copy = mirrorMatch(decodeMatch({id, updatedAt: savedAt}, snapshot), {
      matchId: id,
      senderId: from.id,
      senderName: from.displayName,
      recipientName:
        selectUser(getState())?.displayName ?? snapshot.opponentName,
      savedAt,
    });
    await dispatch(saveMatch(copy));
  };
}
