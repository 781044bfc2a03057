import { getRetryDelayMs } from './backoff';

it('doubles the retry delay up to five minutes', () => {
  expect([1, 2, 3, 2000].map((count) => getRetryDelayMs(count, 1))).toEqual([2000, 4000, 8000, 300_000]);
});

it('shortens the retry delay at random by up to half', () => {
  expect(getRetryDelayMs(3, 0)).toBe(4000);
});
