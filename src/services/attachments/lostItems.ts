import type { Connection, Database } from '@/database/database';
import { deleteUploadsOfItems, type UploadRow } from '@/database/queries/attachments';
import { deleteLostSnapshots, listLostSnapshots } from '@/database/queries/lostItems';
import type { ItemFields } from '@/domain/item';
import { buildItemFields } from '@/domain/itemDefaults';
import { buildPrivateCopyFields } from '@/domain/sync/privateCopy';

import type { AttachmentRepository } from './attachmentRepository';
import type { AttachmentEditor, LostItem, LostItems } from './types';

interface Dependencies {
  userId: string;
  database: Database;
  repository: AttachmentRepository;
  editor: Pick<AttachmentEditor, 'createItemCopies'>;
}

async function deleteLostItems(connection: Connection, itemIds: string[]): Promise<void> {
  await deleteLostSnapshots(connection, itemIds);
  await deleteUploadsOfItems(connection, itemIds);
}

/** The copy has no cycle or charges, so a payment's date, which is only its schedule's anchor, would be overdue. */
function buildScanItemFields(fields: UploadRow['itemFields']): ItemFields {
  return buildItemFields(fields.kind === 'document' ? fields : { kind: 'document', name: fields.name, nextDate: null });
}

export async function listLostItems({
  userId,
  database,
  repository,
}: Omit<Dependencies, 'editor'>): Promise<LostItem[]> {
  const lostItemsById = new Map<string, LostItem>();
  for (const snapshot of await database.read(listLostSnapshots)) {
    const fields = buildPrivateCopyFields(snapshot, { sourceUserId: userId, targetUserId: userId });
    lostItemsById.set(snapshot.id, { id: snapshot.id, cause: 'serverRestored', fields, pdfs: [] });
  }
  const { uploads, changes } = await repository.readQueue();
  const orphanedUploads = uploads.filter(({ state }) => state === 'orphaned');
  for (const pdf of await repository.listStoredPdfs(orphanedUploads)) {
    if (changes.some(({ key, name }) => key === pdf.key && name === null)) continue;
    const { itemId: id, itemFields } = pdf;
    const lostItem = lostItemsById.get(id) ?? {
      id,
      cause: 'accessEnded',
      fields: buildScanItemFields(itemFields),
      pdfs: [],
    };
    lostItem.pdfs.push(pdf);
    lostItemsById.set(id, lostItem);
  }
  return [...lostItemsById.values()];
}

export function createLostItems(dependencies: Dependencies): LostItems {
  const { repository, editor } = dependencies;
  return {
    listLostItems: () => listLostItems(dependencies),
    async keepLostItems(itemIds) {
      const lostItems = (await listLostItems(dependencies)).filter(({ id }) => itemIds.includes(id));
      const copies = await editor.createItemCopies(lostItems, (connection) => deleteLostItems(connection, itemIds));
      await repository.deleteUnusedFiles();
      return copies;
    },
    async discardLostItems(itemIds) {
      await repository.writeQueue((connection) => deleteLostItems(connection, itemIds));
      await repository.deleteUnusedFiles();
    },
  };
}
