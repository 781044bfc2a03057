const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60 * 1000;

/** Exponential backoff with jitter, so that phones do not all return at once after an outage. */
export function getRetryDelayMs(failureCount: number, random = Math.random()): number {
  const ceilingMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (ceilingMs * (1 + random)) / 2;
}
