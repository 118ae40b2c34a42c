const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60 * 1000;

/**
 * Returns an exponential delay in milliseconds. `jitter`, from 0 to 1, shortens
 * it by up to half, so that clients do not retry simultaneously after an outage.
 */
export function computeRetryDelay(
  failureCount: number,
  jitter: number,
): number {
  const delayMs = INITIAL_DELAY_MS * 2 ** (failureCount - 1);
  return Math.min(delayMs, MAX_DELAY_MS) * (1 - jitter / 2);
}
