import {getNextUpdatedAt} from 'data/sync/timestamps';
import type {Break, SavedMatch, Timestamp} from 'domain/record/types';
import {clearActiveMatch, selectActiveMatch} from '../activeMatch';
import type {AppThunk} from '../store';
import {commitChanges, removeMatchDetails} from './persistence';
import {selectBreakEntry, selectMatchEntry} from './selectors';
import {recordEdited} from './slice';
import type {RecordChanges, RecordEntry} from './types';

type EditThunk = AppThunk<Promise<void>>;

function createPendingEntry<Content extends {id: string}>(
  content: Content,
  updatedAt: Timestamp,
): RecordEntry<Content & {updatedAt: Timestamp}> {
  return {
    id: content.id,
    updatedAt,
    content: {...content, updatedAt},
    syncState: 'pending',
  };
}

function createTombstone(entry: RecordEntry): RecordEntry<never> {
  return {
    id: entry.id,
    updatedAt: getNextUpdatedAt(entry.updatedAt),
    content: null,
    syncState: 'pending',
  };
}

/** Commits changes that were made on this phone, which starts a sync. */
export function commitEdit(changes: RecordChanges): EditThunk {
  return dispatch => {
    const commit = dispatch(commitChanges(changes));
    dispatch(recordEdited());
    return commit;
  };
}

export function clearActiveMatchIfSaved(): AppThunk {
  return (dispatch, getState) => {
    const activeMatch = selectActiveMatch(getState());
    if (activeMatch && selectMatchEntry(getState(), activeMatch.id)) {
      dispatch(clearActiveMatch());
    }
  };
}

/** Adds a match to the record, unless its ID is already saved or deleted. */
export function saveMatch({
  summary,
  frameShots,
  breaks,
}: SavedMatch): EditThunk {
  return async (dispatch, getState) => {
    if (!selectMatchEntry(getState(), summary.id)) {
      const updatedAt = getNextUpdatedAt();
      // An interrupted save can leave breaks that Undo has since removed.
      dispatch(removeMatchDetails([summary.id]));
      await dispatch(
        commitEdit({
          shots: [{matchId: summary.id, frameShots}],
          breaks: breaks.map(item => createPendingEntry(item, updatedAt)),
          matches: [createPendingEntry(summary, updatedAt)],
        }),
      );
    }
    dispatch(clearActiveMatchIfSaved());
  };
}

/** Deletes a match with its shots and breaks. */
export function deleteMatch(id: string): EditThunk {
  return async (dispatch, getState) => {
    const entry = selectMatchEntry(getState(), id);
    if (entry?.content) {
      await dispatch(commitEdit({matches: [createTombstone(entry)]}));
    }
  };
}

/** Adds or edits a break. A deleted break stays deleted. */
export function saveBreak(content: Omit<Break, 'updatedAt'>): EditThunk {
  return async (dispatch, getState) => {
    const entry = selectBreakEntry(getState(), content.id);
    if (entry?.content !== null) {
      const updatedAt = getNextUpdatedAt(entry?.updatedAt);
      await dispatch(
        commitEdit({breaks: [createPendingEntry(content, updatedAt)]}),
      );
    }
  };
}

export function deleteBreak(id: string): EditThunk {
  return async (dispatch, getState) => {
    const entry = selectBreakEntry(getState(), id);
    if (entry?.content) {
      await dispatch(commitEdit({breaks: [createTombstone(entry)]}));
    }
  };
}
