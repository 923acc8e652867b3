import type {StorageService} from 'services/storage';
import {createEmitter} from 'services/subscription';
import type {ZodType} from 'zod';
import {decodeValue, encodeValue} from './format';
import {KeyIndex} from './KeyIndex';
import {readTexts, type StoredTexts} from './readTexts';
import {splitKeys} from './splitKeys';
import {WriteQueue, type WriteBatch} from './WriteQueue';

export interface StorageStatus {
  hasWriteFailure: boolean;
  hasUnreadableData: boolean;
}

/**
 * Named, versioned values on the phone. No method rejects: a failed write is
 * retried, an unreadable value is never overwritten, and `status` reports both.
 */
export class DeviceStorage {
  status: StorageStatus;
  readonly statusChanges = createEmitter<StorageStatus>();
  private readonly index: KeyIndex;
  private readonly queue: WriteQueue;
  /** The keys whose latest read failed. */
  private readonly unreadableKeys = new Set<string>();

  private constructor(
    private readonly service: StorageService,
    storedKeys: string[] | null,
  ) {
    this.status = {
      hasWriteFailure: false,
      hasUnreadableData: storedKeys === null,
    };
    this.index = new KeyIndex(storedKeys);
    this.queue = new WriteQueue(service, hasFailed =>
      this.setStatus('hasWriteFailure', hasFailed),
    );
  }

  static async open(service: StorageService): Promise<DeviceStorage> {
    const storedKeys = await service.getAllKeys().catch(() => null);
    return new DeviceStorage(service, storedKeys);
  }

  listNames(prefix: string): string[] {
    return this.index.listNames(prefix);
  }

  listUnreadableKeys(prefix: string): string[] {
    return [...this.unreadableKeys].filter(key => key.startsWith(prefix));
  }

  /** Returns one value per name, or undefined if it is absent or unreadable. */
  async readValues<Value>(
    names: string[],
    schema: ZodType<Value>,
  ): Promise<(Value | undefined)[]> {
    const keys = names.map(name => this.index.getLatestKey(name));
    const texts = await this.readKeys(keys.filter(key => key !== undefined));
    return keys.map(key => {
      if (key === undefined || texts.get(key) === null) {
        return undefined;
      }
      const value = decodeValue(texts.get(key) ?? '', schema);
      if (value === undefined) {
        this.index.protectKey(key);
        this.unreadableKeys.add(key);
        this.setStatus('hasUnreadableData', true);
      } else {
        this.unreadableKeys.delete(key);
      }
      return value;
    });
  }

  /** Reads the readable values under `prefix` that have a later generation. */
  async readShadowedValues<Value>(
    prefix: string,
    schema: ZodType<Value>,
  ): Promise<Value[]> {
    const keys = this.index.listShadowedKeys(prefix);
    const texts = await this.readKeys(keys);
    return keys
      .map(key => decodeValue(texts.get(key) ?? '', schema))
      .filter(value => value !== undefined);
  }

  /** Queues one transaction behind all earlier writes and removals. */
  writeValues(entries: [name: string, value: unknown][]): void {
    const batch: WriteBatch = new Map();
    for (const [name, value] of entries) {
      const key = this.index.getWritableKey(name) ?? this.index.createKey(name);
      batch.set(key, encodeValue(value));
    }
    this.queue.enqueue(batch);
  }

  /** Removes the latest generation of each value, unless it is protected. */
  removeValues(names: string[]): void {
    this.removeKeys(
      names.flatMap(name => this.index.getWritableKey(name) ?? []),
    );
  }

  /** Removes every generation of each value, unreadable ones included. */
  eraseValues(names: string[]): void {
    this.removeKeys(names.flatMap(name => this.index.getKeys(name)));
  }

  /**
   * Renames every value under `sourcePrefix`. A value already at the target
   * stays as an older generation. Repeating an interrupted call completes it.
   */
  async moveValues(sourcePrefix: string, targetPrefix: string): Promise<void> {
    for (const names of splitKeys(this.listNames(sourcePrefix))) {
      const moves = names.flatMap(name =>
        this.index.getKeys(name).map(sourceKey => ({
          sourceKey,
          targetName: name.replace(sourcePrefix, targetPrefix),
        })),
      );
      await this.moveKeys(moves);
      await this.flush();
    }
  }

  /** Resolves once all queued writes are done, or one of them has failed. */
  flush(): Promise<void> {
    return this.queue.flush();
  }

  close(): Promise<void> {
    this.queue.stopRetries();
    return this.flush();
  }

  private async moveKeys(
    moves: {sourceKey: string; targetName: string}[],
  ): Promise<void> {
    const texts = await this.readKeys(
      moves.flatMap(move => [
        move.sourceKey,
        ...this.index.getKeys(move.targetName),
      ]),
    );
    const readableMoves = moves.filter(move => texts.has(move.sourceKey));
    const copies: WriteBatch = new Map();
    for (const {sourceKey, targetName} of readableMoves) {
      const text = texts.get(sourceKey) ?? null;
      const targetKeys = this.index.getKeys(targetName);
      if (!targetKeys.some(key => texts.get(key) === text)) {
        copies.set(this.index.createKey(targetName), text);
      }
    }
    this.queue.enqueue(copies);
    this.removeKeys(readableMoves.map(move => move.sourceKey));
  }

  private async readKeys(keys: string[]): Promise<StoredTexts> {
    const unwrittenTexts = this.queue.getUnwrittenTexts();
    const texts = await readTexts(this.service, keys);
    unwrittenTexts.forEach((text, key) => texts.set(key, text));
    return texts;
  }

  private removeKeys(keys: string[]): void {
    keys.forEach(key => this.index.deleteKey(key));
    this.queue.enqueue(new Map(keys.map(key => [key, null])));
  }

  private setStatus(flag: keyof StorageStatus, value: boolean): void {
    if (this.status[flag] !== value) {
      this.status = {...this.status, [flag]: value};
      this.statusChanges.emit(this.status);
    }
  }
}
