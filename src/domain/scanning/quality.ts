/** Best first. 2,200 pixels on A4's long side are about 190 dpi, and 1,200 about 100 dpi. */
export const SCAN_QUALITY_LEVELS = [
  { maxSidePixels: 2200, quality: 0.7 },
  { maxSidePixels: 1600, quality: 0.55 },
  { maxSidePixels: 1200, quality: 0.4 },
] as const;

export type ScanQuality = (typeof SCAN_QUALITY_LEVELS)[number];

export const BEST_SCAN_QUALITY: ScanQuality = SCAN_QUALITY_LEVELS[0];

export function getLowerQuality(quality: ScanQuality): ScanQuality | null {
  return SCAN_QUALITY_LEVELS[SCAN_QUALITY_LEVELS.indexOf(quality) + 1] ?? null;
}
