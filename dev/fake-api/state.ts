import {randomUUID} from 'node:crypto';
import type {
  ActiveMatch,
  BreakRecord,
  Invite,
  MatchRecord,
  Message,
  Session,
  User,
  Venue,
} from 'data/api/generated';

/** A record with the value of its owner's change counter at its last write. */
export interface RecordRow<ApiRecord> {
  record: ApiRecord;
  changeNumber: number;
  /** `updatedAt` before clamping, by which a retry is recognised. */
  submittedAt: string;
}

export interface Account {
  user: User;
  userChangeNumber: number;
  changeCount: number;
  matches: Map<string, RecordRow<MatchRecord>>;
  breaks: Map<string, RecordRow<BreakRecord>>;
  backupsByDeviceId: Map<string, ActiveMatch>;
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function updateUser(account: Account, changes: Partial<User>): User {
  account.user = {...account.user, ...changes};
  account.userChangeNumber = ++account.changeCount;
  return account.user;
}

function createAccount(email: string): Account {
  return {
    user: {
      id: randomUUID(),
      email,
      openToPlay: false,
      hasAcceptedRules: false,
      createdAt: new Date().toISOString(),
    },
    userChangeNumber: 0,
    changeCount: 0,
    matches: new Map(),
    breaks: new Map(),
    backupsByDeviceId: new Map(),
  };
}

/** Everything that the fake API stores. */
export class FakeState {
  readonly accountsByEmail = new Map<string, Account>();
  readonly accountsByToken = new Map<string, Account>();
  readonly codesByEmail = new Map<string, string>();
  readonly venues: Venue[] = [];
  /** One key per user, venue and day. */
  readonly confirmationKeys = new Set<string>();
  readonly invites = new Map<string, Invite>();
  readonly messages = new Map<string, Message>();

  /** Returns the account of `email`, creating it on first use. */
  getAccount(email: string): Account {
    const address = normalizeEmail(email);
    const account = this.accountsByEmail.get(address) ?? createAccount(address);
    this.accountsByEmail.set(address, account);
    return account;
  }

  listUsers(): User[] {
    return [...this.accountsByEmail.values()].map(account => account.user);
  }

  createSession(account: Account): Session {
    const token = randomUUID();
    this.accountsByToken.set(token, account);
    return {token, user: account.user};
  }
}
