import type {AccountStorage} from 'data/storage/AccountStorage';
import {
  breakSchema,
  frameShotsSchema,
  matchSummarySchema,
} from 'data/storage/schemas';
import type {Shot} from 'domain/scoring/types';
import {z} from 'zod';
import type {AppThunk} from '../store';
import {breaksRemoved, entriesChanged} from './slice';
import type {RecordChanges, RecordEntry} from './types';

// Android cannot read a value above about 2 MB, so each record is its own value.
const MATCH_PREFIX = 'match/';
const SHOTS_PREFIX = 'shots/';
const BREAK_PREFIX = 'break/';

const entrySchema = z.object({
  id: z.string(),
  updatedAt: z.string(),
  syncState: z.enum(['pending', 'synced', 'refused']),
  refusal: z
    .object({code: z.string(), field: z.string().optional()})
    .optional(),
});
const matchEntrySchema = entrySchema.extend({
  content: matchSummarySchema.nullable(),
});
const breakEntrySchema = entrySchema.extend({content: breakSchema.nullable()});

function supersedesEntry(edit: RecordEntry, entry: RecordEntry): boolean {
  const isNewer = edit.content === null || edit.updatedAt > entry.updatedAt;
  return edit.id === entry.id && entry.content !== null && isNewer;
}

/**
 * While a pending entry is unreadable, a pull can store the server's older copy
 * as a later generation. Such an entry is listed last, so that it takes effect.
 */
async function readEntries<Entry extends RecordEntry>(
  storage: AccountStorage,
  prefix: string,
  schema: z.ZodType<Entry>,
): Promise<Entry[]> {
  const entries = await storage.readAllValues(prefix, schema);
  const shadowedEdits = (await storage.readShadowedValues(prefix, schema))
    .filter(edit => edit.syncState === 'pending')
    .filter(edit => entries.some(entry => supersedesEntry(edit, entry)));
  return [...entries, ...shadowedEdits];
}

export function listUnreadableRecordKeys(storage: AccountStorage): string[] {
  return [MATCH_PREFIX, SHOTS_PREFIX, BREAK_PREFIX].flatMap(prefix =>
    storage.listUnreadableKeys(prefix),
  );
}

/** Loads every summary and break into the store, and no shots. */
export function loadRecord(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {storage}) => {
    const [matches, breaks] = await Promise.all([
      readEntries(storage, MATCH_PREFIX, matchEntrySchema),
      readEntries(storage, BREAK_PREFIX, breakEntrySchema),
    ]);
    dispatch(entriesChanged({matches, breaks}));
  };
}

/** Resolves to null if the shots are absent or unreadable. */
export function loadMatchShots(
  matchId: string,
): AppThunk<Promise<Shot[][] | null>> {
  return async (_dispatch, _getState, {storage}) =>
    (await storage.readValue(SHOTS_PREFIX + matchId, frameShotsSchema)) ?? null;
}

/** Removes the shots and breaks of `matchIds`, leaving no break tombstones. */
export function removeMatchDetails(matchIds: string[]): AppThunk {
  return (dispatch, getState, {storage}) => {
    const matchIdSet = new Set(matchIds);
    const breakIds = Object.values(getState().record.breaks)
      .filter(
        ({content}) => content?.matchId && matchIdSet.has(content.matchId),
      )
      .map(entry => entry.id);
    storage.eraseValues([
      ...matchIds.map(id => SHOTS_PREFIX + id),
      ...breakIds.map(id => BREAK_PREFIX + id),
    ]);
    dispatch(breaksRemoved(breakIds));
  };
}

/**
 * Applies changes to the store at once, and resolves after the write attempt.
 * Summaries are written last, so a stored match always has its shots and breaks.
 */
export function commitChanges({
  shots = [],
  breaks = [],
  matches = [],
}: RecordChanges): AppThunk<Promise<void>> {
  return (dispatch, _getState, {storage}) => {
    storage.writeValues(
      shots.map(item => [SHOTS_PREFIX + item.matchId, item.frameShots]),
    );
    storage.writeValues(breaks.map(entry => [BREAK_PREFIX + entry.id, entry]));
    storage.writeValues(matches.map(entry => [MATCH_PREFIX + entry.id, entry]));
    dispatch(entriesChanged({matches, breaks}));

    const tombstones = matches.filter(entry => entry.content === null);
    if (tombstones.length > 0) {
      dispatch(removeMatchDetails(tombstones.map(entry => entry.id)));
    }
    return storage.flush();
  };
}
