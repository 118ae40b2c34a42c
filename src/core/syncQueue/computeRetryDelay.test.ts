import {computeRetryDelay} from './computeRetryDelay';

it.each([
  [1, 2000],
  [2, 4000],
  [5, 32_000],
  [9, 300_000],
  [5000, 300_000],
])('after %i failures waits %i ms', (failureCount, expectedDelayMs) => {
  expect(computeRetryDelay(failureCount, 0)).toBe(expectedDelayMs);
});

it('halves the delay at the maximum jitter', () => {
  expect(computeRetryDelay(2, 1)).toBe(2000);
});
