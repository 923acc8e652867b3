import type {Timestamp} from 'domain/record/types';

/**
 * Returns the `updatedAt` of an edit. It is later than `previous` even if this
 * phone's clock is behind the one that made the previous edit.
 */
export function getNextUpdatedAt(previous?: Timestamp): Timestamp {
  const earliestTime = previous === undefined ? 0 : Date.parse(previous) + 1;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}

/** Converts any RFC 3339 time to the fixed-width form that sorts as text. */
export function normalizeTimestamp(time: string): Timestamp {
  return new Date(time).toISOString();
}
