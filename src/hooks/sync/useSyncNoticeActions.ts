import { useUserServices } from '@/context/ServicesContext';
import { buildEditPatch } from '@/domain/itemChanges';
import type { SyncNotice } from '@/domain/sync/types';

import { useAction } from '../useAction';
import { useToday } from '../useToday';

interface SyncNoticeActions {
  dismissNotices(noticeIds: string[]): void;
  /** Sends a rejected new item again, unchanged. */
  resendItem(itemId: string): void;
  /** Saves the values that lost a conflict as a new edit, and dismisses the notice. */
  restoreLostValues(notice: SyncNotice): void;
}

export function useSyncNoticeActions(onError: (error: { message: string }) => void): SyncNoticeActions {
  const { items, sync } = useUserServices();
  const today = useToday();

  async function restoreLostValues({ id, itemId, lostValues }: SyncNotice): Promise<void> {
    if (itemId && lostValues) await items.updateItem(itemId, (item) => buildEditPatch(item, lostValues, today));
    await sync.dismissNotices([id]);
  }

  return {
    dismissNotices: useAction(sync.dismissNotices, onError).run,
    resendItem: useAction((itemId: string) => items.updateItem(itemId, {}), onError).run,
    restoreLostValues: useAction(restoreLostValues, onError).run,
  };
}
