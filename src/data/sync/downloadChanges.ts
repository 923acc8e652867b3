import type {BreakRecord, Changes, MatchRecord} from 'data/api';
import {commitChanges} from 'data/redux/record/persistence';
import {selectBreakEntry, selectMatchEntry} from 'data/redux/record/selectors';
import type {RecordEntry} from 'data/redux/record/types';
import type {AppThunk} from 'data/redux/store';
import {selectUser, userReceived} from 'data/session/slice';
import {decodeBreakRecords, decodeMatchRecords} from './apiRecords';
import {
  INITIAL_CURSOR,
  readCursor,
  resetCursorForUnreadableRecords,
  writeCursor,
} from './cursor';
import {requeueEntries} from './requeueEntries';
import {selectSyncedEntries} from './selectors';
import {downloadProgressed} from './slice';
import {getChanges} from './syncRequests';

/** A pending edit stays until its upload resolves the conflict. A deletion is final. */
function shouldAdopt(
  record: MatchRecord | BreakRecord,
  entry: RecordEntry | undefined,
): boolean {
  return record.deleted || entry?.syncState !== 'pending';
}

function commitPage(page: Changes): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const matches = page.matches.filter(record =>
      shouldAdopt(record, selectMatchEntry(getState(), record.id)),
    );
    const breaks = page.breaks.filter(record =>
      shouldAdopt(record, selectBreakEntry(getState(), record.id)),
    );
    return dispatch(
      commitChanges({
        ...decodeMatchRecords(matches),
        ...decodeBreakRecords(breaks),
      }),
    );
  };
}

/** Pulls every page after the stored cursor. */
export function downloadChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {storage}) => {
    await resetCursorForUnreadableRecords(storage);
    let cursor = await readCursor(storage);
    let recordCount = 0;
    let hasMore = true;
    while (hasMore) {
      // A routine pull of one page is too short to show progress for.
      if (cursor === INITIAL_CURSOR || recordCount > 0) {
        dispatch(downloadProgressed(recordCount));
      }
      const userBeforeRequest = selectUser(getState());
      const page = await dispatch(getChanges({cursor}));
      // A profile that was saved during the request is newer than the page's.
      if (page.user && selectUser(getState()) === userBeforeRequest) {
        dispatch(userReceived(page.user));
      }
      if (page.isCursorReset) {
        // The server was restored from a backup, which may lack any synced record.
        await dispatch(requeueEntries(selectSyncedEntries(getState())));
      }
      await dispatch(commitPage(page));
      if (page.cursor !== cursor) {
        writeCursor(storage, page.cursor);
      }
      recordCount += page.matches.length + page.breaks.length;
      ({cursor, hasMore} = page);
    }
  };
}
