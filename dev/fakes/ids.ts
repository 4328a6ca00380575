import type { Ids } from '@/platform/ids/types';

export function createFakeIds(): Ids {
  return { createId: () => globalThis.crypto.randomUUID() };
}
