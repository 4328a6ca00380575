import { useUserServices } from '@/context/ServicesContext';

import { useAction } from '../useAction';

interface SyncNoticeActions {
  dismissNotices(noticeIds: string[]): void;
  /** Sends a rejected new item again, unchanged. */
  resendItem(itemId: string): void;
}

export function useSyncNoticeActions(onError: (error: { message: string }) => void): SyncNoticeActions {
  const { items, sync } = useUserServices();
  return {
    dismissNotices: useAction(sync.dismissNotices, onError).run,
    resendItem: useAction((itemId: string) => items.updateItem(itemId, {}), onError).run,
  };
}
