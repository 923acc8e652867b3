import type {StorageService} from 'services/storage';
import {splitKeys} from './splitKeys';

const RETRY_DELAY_MS = 3000;

/** Text by storage key. Null removes the key. */
export type WriteBatch = Map<string, string | null>;

/**
 * Writes batches strictly in order. A failed batch blocks the later ones until
 * a retry succeeds, so storage always holds a prefix of the requested writes.
 */
export class WriteQueue {
  private readonly batches: WriteBatch[] = [];
  private activeFlush: Promise<void> | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isRetryEnabled = true;

  constructor(
    private readonly service: StorageService,
    private readonly onAttempt: (hasFailed: boolean) => void,
  ) {}

  enqueue(batch: WriteBatch): void {
    if (batch.size === 0) {
      return;
    }
    // Autosaves would otherwise accumulate behind a failing batch.
    if (this.supersedesLastBatch(batch)) {
      this.batches.pop();
    }
    this.batches.push(batch);
    void this.flush();
  }

  /** Returns the latest unwritten text of each key. */
  getUnwrittenTexts(): WriteBatch {
    return new Map(this.batches.flatMap(batch => [...batch]));
  }

  /** Resolves once the queue is empty or a write has failed. */
  async flush(): Promise<void> {
    if (this.batches.length > 0) {
      this.activeFlush ??= this.writeBatches();
      await this.activeFlush;
    }
  }

  stopRetries(): void {
    this.isRetryEnabled = false;
    clearTimeout(this.retryTimer);
  }

  private supersedesLastBatch(batch: WriteBatch): boolean {
    const lastIndex = this.batches.length - 1;
    // The batch at index 0 may be in flight.
    return (
      lastIndex > 0 &&
      [...this.batches[lastIndex].keys()].every(key => batch.has(key))
    );
  }

  private async writeBatches(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      while (this.batches.length > 0) {
        await this.writeBatch(this.batches[0]);
        this.batches.shift();
      }
    } catch {
      if (this.isRetryEnabled) {
        this.retryTimer = setTimeout(() => this.flush(), RETRY_DELAY_MS);
      }
    }
    this.activeFlush = null;
    this.onAttempt(this.batches.length > 0);
  }

  private async writeBatch(batch: WriteBatch): Promise<void> {
    const texts: Record<string, string> = {};
    const removedKeys: string[] = [];
    for (const [key, text] of batch) {
      if (text === null) {
        removedKeys.push(key);
      } else {
        texts[key] = text;
      }
    }
    if (removedKeys.length < batch.size) {
      await this.service.setMany(texts);
    }
    for (const keys of splitKeys(removedKeys)) {
      await this.service.removeMany(keys);
    }
  }
}
