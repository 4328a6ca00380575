import type { Item } from '@/domain/item';
import { pickContentFields } from '@/domain/sync/changedFields';

import type { AttachmentService } from '../attachments/types';
import type { ItemService } from '../items/types';

interface Dependencies {
  items: Pick<ItemService, 'createItem' | 'updateItem'>;
  attachments: Pick<AttachmentService, 'downloadItemAttachments' | 'copyAttachments'>;
}

/** Copies a family item with its PDFs. A failure leaves no copy, which the user could mistake for a complete one. */
export async function createPrivateCopy({ items, attachments }: Dependencies, item: Item): Promise<Item> {
  await attachments.downloadItemAttachments(item.id);
  const copy = await items.createItem({ ...pickContentFields(item), visibility: 'private', groupId: null });
  try {
    await attachments.copyAttachments(item.id, copy.id);
  } catch (error) {
    await items.updateItem(copy.id, { deleted: true });
    throw error;
  }
  return copy;
}
