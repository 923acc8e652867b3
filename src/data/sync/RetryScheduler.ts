const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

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
    this.retryTimer = setTimeout(() => this.run(attempt), this.getRetryDelay());
    this.failureCount += 1;
  }

  private getRetryDelay(): number {
    const delay = Math.min(
      FIRST_DELAY_MS * 2 ** this.failureCount,
      MAX_DELAY_MS,
    );
    // Jitter spreads the retries of many phones after a server outage.
    return delay * (1 - Math.random() / 4);
  }
}
