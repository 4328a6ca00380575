import { useStore } from 'zustand';

import { useUserServices } from '@/context/ServicesContext';
import type { SyncEngine, SyncStatus } from '@/services/sync/types';

export interface SyncStatusView extends SyncStatus {
  synchronize(): ReturnType<SyncEngine['synchronize']>;
}

export function useSyncStatus(): SyncStatusView {
  const { sync } = useUserServices();
  const status = useStore(sync.store);
  return {
    ...status,
    synchronize: () => sync.synchronize('manual'),
  };
}
