import type { SystemSettings } from '@/platform/systemSettings/types';

export interface FakeSystemSettings extends SystemSettings {
  getOpenCount(): number;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  let openCount = 0;
  return {
    pausesUnusedApps: false,
    async open() {
      openCount += 1;
    },
    getOpenCount: () => openCount,
  };
}
