import type {BreakRecord, Match, MatchRecord} from 'data/api';
import type {
  BreakEntry,
  MatchEntry,
  MatchShots,
  RecordChanges,
  RecordEntry,
} from 'data/redux/record/types';
import {
  breakSchema,
  frameShotsSchema,
  matchSummarySchema,
} from 'data/storage/schemas';
import type {SavedMatch} from 'domain/record/types';
import {normalizeTimestamp} from './timestamps';

// Conversions between the phone's entries and the API's records.

type MatchWithShots = Pick<SavedMatch, 'summary' | 'frameShots'>;
type RecordVersion = Pick<RecordEntry, 'id' | 'updatedAt'>;

/** The values of the fields that the API may omit. */
const BREAK_DEFAULTS = {
  venueId: null,
  venueName: null,
  opponentName: null,
  matchId: null,
  frameNumber: null,
  ballCounts: null,
  note: '',
  notable: false,
};

function createSyncedEntry<Content>(
  {id, updatedAt}: RecordVersion,
  content: Content | null,
): RecordEntry<Content> {
  return {
    id,
    updatedAt: normalizeTimestamp(updatedAt),
    content,
    syncState: 'synced',
  };
}

export function encodeTombstone({
  id,
  updatedAt,
}: RecordVersion): RecordVersion & {deleted: true} {
  return {id, updatedAt, deleted: true};
}

export function encodeMatch({
  summary,
  frameShots,
}: MatchWithShots): MatchRecord {
  const {id, updatedAt, ...fields} = summary;
  return {id, updatedAt, deleted: false, match: {...fields, frameShots}};
}

export function encodeBreak(entry: BreakEntry): BreakRecord {
  return entry.content
    ? {...entry.content, deleted: false}
    : encodeTombstone(entry);
}

/** Throws if `match` holds a shot that this version of the app does not know. */
export function decodeMatch(
  {id, updatedAt}: RecordVersion,
  {frameShots, ...fields}: Match,
): MatchWithShots {
  return {
    summary: matchSummarySchema.parse({
      ...fields,
      id,
      startedAt: normalizeTimestamp(fields.startedAt),
      endedAt: normalizeTimestamp(fields.endedAt),
      updatedAt: normalizeTimestamp(updatedAt),
    }),
    frameShots: frameShotsSchema.parse(frameShots),
  };
}

function decodeSupportedMatch(
  version: RecordVersion,
  match: Match,
): MatchWithShots | undefined {
  try {
    return decodeMatch(version, match);
  } catch {
    return undefined;
  }
}

/** Omits a match of a later app version, so that it blocks no other record. */
export function decodeMatchRecords(records: MatchRecord[]): RecordChanges {
  const matches: MatchEntry[] = [];
  const shots: MatchShots[] = [];
  for (const record of records) {
    if (!record.match) {
      matches.push(createSyncedEntry<never>(record, null));
      continue;
    }
    const match = decodeSupportedMatch(record, record.match);
    if (match) {
      matches.push(createSyncedEntry(record, match.summary));
      shots.push({matchId: record.id, frameShots: match.frameShots});
    }
  }
  return {matches, shots};
}

export function decodeBreakRecords(records: BreakRecord[]): RecordChanges {
  const breaks = records.map(record => {
    const updatedAt = normalizeTimestamp(record.updatedAt);
    const content = record.deleted
      ? null
      : breakSchema.parse({...BREAK_DEFAULTS, ...record, updatedAt});
    return createSyncedEntry(record, content);
  });
  return {breaks};
}
