const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Double the delay with each failure up to a cap; jitter keeps phones from retrying together. */
export function getBackoffDelay(failureCount: number, random: () => number = Math.random): number {
  const ceiling = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (ceiling * (1 + random())) / 2;
}
