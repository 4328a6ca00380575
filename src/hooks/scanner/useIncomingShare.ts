import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useAppServices, useUserServices } from '@/context/ServicesContext';
import type { ScanService } from '@/services/scans/createScanService';

/** Calls `onShare` whenever shared files are waiting and the app is unlocked. They wait until they are received. */
export function useIncomingShare(onShare: () => void): void {
  const { platform, appLock } = useAppServices();
  const isLocked = useStore(appLock.store, (state) => state.isLocked);
  const checkShare = useEffectEvent(() => {
    if (!appLock.store.getState().isLocked && platform.incomingShare.hasFiles()) onShare();
  });

  useEffect(() => {
    if (isLocked) return;
    checkShare();
    const removeShareListener = platform.incomingShare.addListener(() => checkShare());
    // Android sends no link when the share recreates the activity in a running process.
    const removeStateListener = platform.appState.addListener((status) => status === 'active' && checkShare());
    return () => {
      removeShareListener();
      removeStateListener();
    };
  }, [platform, isLocked]);
}

export function useSharedFileReceiver(): ScanService['receiveSharedFiles'] {
  return useUserServices().scans.receiveSharedFiles;
}
