/** Exponential back-off with jitter. */

const BASE_DELAY_MS = 1000;
const MAX_BACKOFF_DELAY_MS = 60_000;

/** Returns between half and all of the exponential delay, so that phones do not all retry at once. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_BACKOFF_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}
