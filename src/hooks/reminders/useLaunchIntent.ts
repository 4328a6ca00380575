import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '@/context/ServicesContext';
import type { LaunchIntent } from '@/services/launchIntents/launchIntent';

/** Calls `handleIntent` once per intent, as soon as the app is unlocked. Mount it once, beside the signed-in stack. */
export function useLaunchIntent(handleIntent: (intent: LaunchIntent) => void): void {
  const { launchIntents, appLock } = useAppServices();
  const pendingIntent = useStore(launchIntents.store, (state) => state.intent);
  const isLocked = useStore(appLock.store, (state) => state.isLocked);
  const onIntent = useEffectEvent(handleIntent);

  useEffect(() => {
    if (pendingIntent === null || isLocked) return;
    const intent = launchIntents.consumeIntent();
    if (intent !== null) onIntent(intent);
  }, [launchIntents, pendingIntent, isLocked]);
}
