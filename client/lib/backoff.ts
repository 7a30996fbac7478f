const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter keeps phones from all retrying at the same instant. */
export function computeBackoffMs(failureCount: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}
