import type {Break, MatchSummary, Timestamp} from 'domain/record/types';
import type {Shot} from 'domain/scoring/types';

export type SyncState = 'pending' | 'synced' | 'refused';

export interface Refusal {
  /** An API error code, or `shots_unreadable`. */
  code: string;
  field?: string;
}

/** A match or break with its sync metadata. */
export interface RecordEntry<Content = unknown> {
  id: string;
  updatedAt: Timestamp;
  /** Null for a tombstone. */
  content: Content | null;
  syncState: SyncState;
  /** Set while `syncState` is `refused`. */
  refusal?: Refusal;
}

export type MatchEntry = RecordEntry<MatchSummary>;
export type BreakEntry = RecordEntry<Break>;

export interface RecordEntries {
  matches: MatchEntry[];
  breaks: BreakEntry[];
}

export interface MatchShots {
  matchId: string;
  frameShots: Shot[][];
}

export interface RecordChanges extends Partial<RecordEntries> {
  shots?: MatchShots[];
}
