import { listScaleTicks } from './scale';

test.each([
  [198_600, [100_000, 200_000]],
  [140_000, [50_000, 100_000, 150_000]],
  [70_000, [25_000, 50_000, 75_000]],
  [1399, [500, 1000, 1500]],
  [0, [10]],
])('the scale for %i is %j', (highestMinor, expectedTicks) => {
  expect(listScaleTicks(highestMinor)).toEqual(expectedTicks);
});
