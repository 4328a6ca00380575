/**
 * A reader awaits this after each bounded piece of work, with the fraction done from 0 to 1. The caller can yield to
 * the event loop there, or cancel by rejecting.
 */
export type ProgressCallback = (fraction: number) => Promise<void>;

/** Maps a step's progress onto the range from `start` to `end` of the whole. */
export function scaleProgress(onProgress: ProgressCallback | undefined, start: number, end: number): ProgressCallback {
  return async (fraction) => onProgress?.(start + fraction * (end - start));
}
