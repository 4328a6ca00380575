import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '@/context/ServicesContext';
import type { AppLockService } from '@/services/appLock/appLockService';

export function useAppLockSetting(): { isEnabled: boolean; setEnabled: AppLockService['setEnabled'] } {
  const { appLock } = useAppServices();
  return { isEnabled: useStore(appLock.store, (state) => state.isEnabled), setEnabled: appLock.setEnabled };
}

/** Mount once. It opens the system prompt and hides the app-switcher preview, both of which need a window. */
export function useAppLockGate(): { isLocked: boolean; requestUnlock: AppLockService['requestUnlock'] } {
  const { appLock, session, platform } = useAppServices();
  const { isEnabled, isLocked, isPromptDue } = useStore(appLock.store);
  const isSignedIn = useStore(session.store, (state) => state.status === 'signedIn');
  const appStatus = useSyncExternalStore(platform.appState.addListener, platform.appState.getStatus);

  useEffect(() => {
    void platform.deviceLock.setAppSwitcherPrivacy(isEnabled);
  }, [platform, isEnabled]);

  useEffect(() => {
    if (isSignedIn && isPromptDue && appStatus === 'active') void appLock.requestUnlock();
  }, [appLock, isSignedIn, isPromptDue, appStatus]);

  return { isLocked: isSignedIn && isLocked, requestUnlock: appLock.requestUnlock };
}
