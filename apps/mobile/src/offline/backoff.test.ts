import { getBackoffDelay } from './backoff';

test('the delay doubles up to one minute', () => {
  const delays = [1, 2, 3, 7, 2000].map((failureCount) => getBackoffDelay(failureCount, () => 1));

  expect(delays).toEqual([1000, 2000, 4000, 60_000, 60_000]);
});

test('jitter shortens the delay by at most half', () => {
  expect(getBackoffDelay(3, () => 0)).toBe(2000);
});
