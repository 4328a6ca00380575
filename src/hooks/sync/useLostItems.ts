import { useUserServices } from '@/context/ServicesContext';
import type { LostItem, LostItems } from '@/services/attachments/types';

import { useAttachmentQuery } from '../attachments/useAttachments';

export function useLostItems(): Omit<LostItems, 'listLostItems'> & { lostItems: LostItem[] } {
  const { listLostItems, keepLostItems, discardLostItems } = useUserServices().attachments;
  return { lostItems: useAttachmentQuery('lost', listLostItems).data ?? [], keepLostItems, discardLostItems };
}
