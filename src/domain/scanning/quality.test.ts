import { BEST_SCAN_QUALITY, getLowerQuality, SCAN_QUALITY_LEVELS } from './quality';

test('steps down from the best quality', () => {
  expect(getLowerQuality(BEST_SCAN_QUALITY)).toEqual({ maxSidePixels: 1600, quality: 0.55 });
});

test('has nothing below the lowest quality', () => {
  expect(getLowerQuality(SCAN_QUALITY_LEVELS[2])).toBeNull();
});
