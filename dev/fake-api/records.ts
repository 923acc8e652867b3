import type {
  BreakRecord,
  Error as ErrorBody,
  MatchRecord,
  UploadStatus,
} from 'data/api/generated';
import type {Account, RecordRow} from './state';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

type SyncRecord = MatchRecord | BreakRecord;
type RecordTable = Map<string, RecordRow<SyncRecord>>;

export interface UploadResult {
  id: string;
  status: UploadStatus;
  stored?: SyncRecord;
  error?: ErrorBody;
}

export function isNewer(
  first: {updatedAt: string},
  second: {updatedAt: string},
): boolean {
  return Date.parse(first.updatedAt) > Date.parse(second.updatedAt);
}

/** Replaces a time far in the future with the present. */
export function clampTimestamp(time: string): string {
  const isTooLate = Date.parse(time) > Date.now() + MAX_CLOCK_SKEW_MS;
  return isTooLate ? new Date().toISOString() : time;
}

export function toTombstone({id, updatedAt}: SyncRecord): SyncRecord {
  return {id, updatedAt, deleted: true};
}

/** Stores `upload` unless the stored record is deleted, or at least as new. */
export function storeRecord(
  account: Account,
  table: RecordTable,
  upload: SyncRecord,
): UploadResult {
  const {id, updatedAt: submittedAt} = upload;
  const content = upload.deleted ? toTombstone(upload) : upload;
  const record = {...content, updatedAt: clampTimestamp(submittedAt)};
  const row = table.get(id);
  const isRetry =
    row?.submittedAt === submittedAt && row.record.deleted === upload.deleted;
  if (isRetry) {
    const isEqual = JSON.stringify(row.record) === JSON.stringify(content);
    return {id, status: 'accepted', stored: isEqual ? undefined : row.record};
  }
  const isUploadNewer = !row || record.deleted || isNewer(record, row.record);
  if (row && (row.record.deleted || !isUploadNewer)) {
    return {id, status: 'superseded', stored: row.record};
  }
  table.set(id, {record, submittedAt, changeNumber: ++account.changeCount});
  const isClamped = record.updatedAt !== submittedAt;
  return {id, status: 'accepted', stored: isClamped ? record : undefined};
}
