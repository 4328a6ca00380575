import type { ProgressCallback } from '@/domain/import/files/progress';

const VALUES_PER_CALLBACK = 50;

export async function forEachWithProgress<Value>(
  values: readonly Value[],
  onProgress: ProgressCallback,
  visit: (value: Value) => void,
): Promise<void> {
  for (let start = 0; start < values.length; start += VALUES_PER_CALLBACK) {
    await onProgress(start / values.length);
    values.slice(start, start + VALUES_PER_CALLBACK).forEach(visit);
  }
}
