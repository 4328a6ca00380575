import type { Haptics } from '@/platform/haptics/types';

export function createFakeHaptics(): Haptics {
  return { confirmAction: () => undefined };
}
