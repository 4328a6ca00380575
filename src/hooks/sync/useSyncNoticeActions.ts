import { useUserServices } from '@/context/ServicesContext';

interface SyncNoticeActions {
  dismissNotices(noticeIds: string[]): void;
  /** Sends a rejected new item again, unchanged. */
  resendItem(itemId: string): void;
}

export function useSyncNoticeActions(onError: (error: unknown) => void): SyncNoticeActions {
  const { items, sync } = useUserServices();
  return {
    dismissNotices: (noticeIds) => void sync.dismissNotices(noticeIds).catch(onError),
    resendItem: (itemId) => void items.updateItem(itemId, {}).catch(onError),
  };
}
