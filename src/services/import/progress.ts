import type { ProgressCallback } from '@/domain/import/files/progress';

/** With one more piece of work after it, a pause stays under 100 ms. */
const TIME_SLICE_MS = 30;

export interface ProgressOptions {
  /** Receives the fraction done, from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** Returns a callback that lets the screen draw and take input once per time slice, and rejects after an abort. */
export function createProgressCallback({ onProgress, signal }: ProgressOptions = {}): ProgressCallback {
  let sliceStartTime = performance.now();
  return async (fraction) => {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
    if (signal?.aborted) throw new Error('operation was aborted');
  };
}
