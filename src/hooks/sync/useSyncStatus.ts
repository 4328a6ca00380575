import { useStore } from 'zustand';

import { useUserServices } from '@/context/ServicesContext';
import type { SyncEngine, SyncStatus } from '@/services/sync/types';

export interface SyncStatusView extends SyncStatus {
  /** While true, an empty list of items does not yet mean an empty account. */
  isFirstSyncRunning: boolean;
  synchronize(): ReturnType<SyncEngine['synchronize']>;
}

export function useSyncStatus(): SyncStatusView {
  const { sync } = useUserServices();
  const status = useStore(sync.store);
  return {
    ...status,
    isFirstSyncRunning: !status.hasAllItems && status.phase === 'syncing' && !status.isOffline,
    synchronize: () => sync.synchronize('manual'),
  };
}
