const FIRST_DELAY_MILLISECONDS = 2000;
const MAX_DELAY_MILLISECONDS = 5 * 60_000;

/** Doubles with each failure. The random part keeps phones from returning together after an outage. */
export function calculateBackoffDelay(failureCount: number): number {
  const delay = Math.min(MAX_DELAY_MILLISECONDS, FIRST_DELAY_MILLISECONDS * 2 ** (failureCount - 1));
  return delay * (0.5 + Math.random() / 2);
}
