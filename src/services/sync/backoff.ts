const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 300_000;

/** Doubles with each failure. The jitter keeps phones from returning together after an outage. */
export function getBackoffDelay(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
