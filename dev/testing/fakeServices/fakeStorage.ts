import type {StorageService} from 'services/storage';

/** The lowest limit of SQLite builds on a statement's bound variables. */
export const MAX_KEYS_PER_STATEMENT = 999;

type KeyPredicate = (key: string) => boolean;

/** In-memory storage that records its I/O and fails on demand. */
export class FakeStorage implements StorageService {
  readonly values = new Map<string, string>();
  readKeys: string[] = [];
  writtenKeys: string[] = [];
  writtenByteCount = 0;
  /** A read rejects if this returns true for one of its keys. */
  shouldFailRead: KeyPredicate = () => false;
  /** A write or removal rejects, and changes nothing, if this returns true for one of its keys. */
  shouldFailWrite: KeyPredicate = () => false;

  resetCounters(): void {
    this.readKeys = [];
    this.writtenKeys = [];
    this.writtenByteCount = 0;
  }

  async getItem(key: string): Promise<string | null> {
    return (await this.getMany([key]))[key];
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setMany({[key]: value});
  }

  removeItem(key: string): Promise<void> {
    return this.removeMany([key]);
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    checkKeyCount(keys);
    throwOnMatch('read', keys, this.shouldFailRead);
    keys.forEach(key => this.readKeys.push(key));
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    throwOnMatch('write', Object.keys(entries), this.shouldFailWrite);
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value);
      this.writtenKeys.push(key);
      this.writtenByteCount += Buffer.byteLength(value);
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    checkKeyCount(keys);
    throwOnMatch('write', keys, this.shouldFailWrite);
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }
}

function checkKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEYS_PER_STATEMENT) {
    throw new Error(`Too many SQL variables: ${keys.length}.`);
  }
}

function throwOnMatch(
  operation: 'read' | 'write',
  keys: string[],
  shouldFail: KeyPredicate,
): void {
  const failedKey = keys.find(key => shouldFail(key));
  if (failedKey !== undefined) {
    throw new Error(`Injected ${operation} failure for key "${failedKey}".`);
  }
}
