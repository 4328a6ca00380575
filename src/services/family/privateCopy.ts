import type { Item } from '@/domain/item';
import { buildPrivateCopyFields } from '@/domain/sync/privateCopy';

import type { AttachmentService } from '../attachments/types';

interface Dependencies {
  userId: string;
  attachments: Pick<AttachmentService, 'downloadItemAttachments' | 'createItemCopies'>;
}

/** Copies a family item with its PDFs. A failure leaves no copy, which the user could mistake for a complete one. */
export async function createPrivateCopy({ userId, attachments }: Dependencies, item: Item): Promise<Item> {
  const fields = buildPrivateCopyFields(item, { sourceUserId: userId, targetUserId: userId });
  const [copy] = await attachments.createItemCopies([
    { fields, pdfs: await attachments.downloadItemAttachments(item.id) },
  ]);
  return copy!;
}
