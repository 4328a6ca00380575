import { getBackoffDelay } from './backoff';

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, 0, 1000],
  [1, 1, 2000],
  [4, 0.5, 12_000],
  [2000, 1, 300_000],
])('after %i failures with a random value of %d the delay is %i ms', (failureCount, randomValue, expectedMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);

  expect(getBackoffDelay(failureCount)).toBe(expectedMs);
});
