import type {User} from 'data/api/generated';

/**
 * `signedOut` is the first launch, and follows sign-out and account deletion.
 * `expired` follows a 401: the account's data stays open, without a token.
 */
export const SESSION_STATUSES = [
  'signedOut',
  'guest',
  'signedIn',
  'expired',
] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export interface SessionState {
  status: SessionStatus;
  /** Identifies this installation's backup of a match in progress. */
  deviceId: string;
  user: User | null;
  token: string | null;
  /** When `token` arrived, in epoch milliseconds on this phone's clock. */
  tokenReceivedAt: number;
}
