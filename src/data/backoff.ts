interface BackoffLimits {
  firstDelayMs: number;
  maxDelayMs: number;
}

/** Returns the delay before a retry that follows `retryCount` earlier retries. */
export function getBackoffDelayMs(
  retryCount: number,
  {firstDelayMs, maxDelayMs}: BackoffLimits,
): number {
  const delayMs = Math.min(firstDelayMs * 2 ** retryCount, maxDelayMs);
  // Jitter spreads the retries of many phones after a server outage.
  return delayMs * (1 - Math.random() / 4);
}
