const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 10_000;

/** Returns an exponential delay with jitter, so that clients do not retry in step. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
