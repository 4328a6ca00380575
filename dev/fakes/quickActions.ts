import mitt from 'mitt';

import type { QuickActionId, QuickActions } from '@/platform/quickActions/types';

export interface FakeQuickActions extends QuickActions {
  getTitles(): Record<QuickActionId, string> | null;
  /** A cold start: call it before the services are created. As on a phone, the value is never cleared. */
  setLaunchActionId(actionId: string | null): void;
  /** A warm start. */
  select(actionId: string): void;
}

export function createFakeQuickActions(): FakeQuickActions {
  const events = mitt<{ select: string }>();
  let currentTitles: Record<QuickActionId, string> | null = null;
  let launchActionId: string | null = null;
  return {
    async setTitles(titles) {
      currentTitles = titles;
    },
    getLaunchActionId: () => launchActionId,
    addListener(listener) {
      events.on('select', listener);
      return () => events.off('select', listener);
    },
    getTitles: () => currentTitles,
    setLaunchActionId(actionId) {
      launchActionId = actionId;
    },
    select: (actionId) => events.emit('select', actionId),
  };
}
