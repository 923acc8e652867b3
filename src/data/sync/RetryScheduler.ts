import {getBackoffDelayMs} from 'data/backoff';

const RETRY_BACKOFF = {firstDelayMs: 2000, maxDelayMs: 5 * 60_000};

export type Attempt = () => Promise<'done' | 'retry'>;

/** Runs one attempt at a time, and retries with exponential backoff. */
export class RetryScheduler {
  private readonly controller = new AbortController();
  private lastRun: Promise<void> = Promise.resolve();
  private isRunQueued = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  /** Aborted by `stop`. Attempts pass it to their requests. */
  get signal(): AbortSignal {
    return this.controller.signal;
  }

  /**
   * Resolves after an attempt that started later than this call. Calls during
   * one attempt share the next.
   */
  run(attempt: Attempt): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => {
        this.isRunQueued = false;
        return this.runAttempt(attempt);
      });
    }
    return this.lastRun;
  }

  stop(): void {
    this.controller.abort();
    clearTimeout(this.retryTimer);
  }

  private async runAttempt(attempt: Attempt): Promise<void> {
    clearTimeout(this.retryTimer);
    const outcome = this.signal.aborted ? 'done' : await attempt();
    if (outcome === 'done' || this.signal.aborted) {
      this.failureCount = 0;
      return;
    }
    const delayMs = getBackoffDelayMs(this.failureCount, RETRY_BACKOFF);
    this.retryTimer = setTimeout(() => this.run(attempt), delayMs);
    this.failureCount += 1;
  }
}
