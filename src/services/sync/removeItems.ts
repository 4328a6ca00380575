import type { Connection } from '@/database/database';
import {
  buildUploadRow,
  deleteUploadsOfItems,
  insertUploads,
  orphanUploads,
  readAttachmentQueue,
  type UploadRow,
} from '@/database/queries/attachments';
import { saveErasedItems } from '@/database/queries/erasedItems';
import { deleteItemRows, listItemRows, listItems } from '@/database/queries/items';
import { saveLostSnapshots } from '@/database/queries/lostItems';
import { deleteChangesOfItems, groupChangesByItemId, listChanges } from '@/database/queries/outbox';
import { deleteNoticesOfItems, saveNotices } from '@/database/queries/syncNotices';
import type { Item, StoredAttachment } from '@/domain/item';
import { combinePatches } from '@/domain/itemPatch';
import { DELETED_ITEM_RETENTION_DAYS } from '@/domain/limits';
import { buildNotice, type SyncNotice } from '@/domain/sync/types';

import type { SyncDependencies } from './dependencies';

const RETENTION_MS = DELETED_ITEM_RETENTION_DAYS * 86_400_000;

const listIds = (items: { id: string }[]): string[] => items.map((item) => item.id);

async function listDroppedChangeNotices(connection: Connection, items: Item[]): Promise<SyncNotice[]> {
  const changesByItemId = groupChangesByItemId(await listChanges(connection, listIds(items)));
  return items.flatMap(({ id, name }) => {
    const patches = changesByItemId.get(id)?.map((change) => change.changedFields);
    if (!patches) return [];
    return buildNotice({ id, kind: 'changeDropped', itemName: name, lostValues: combinePatches(...patches) });
  });
}

/** A copy of a PDF has another key. */
function getFingerprint({
  name,
  pageCount,
  sizeBytes,
}: Pick<StoredAttachment, 'name' | 'pageCount' | 'sizeBytes'>): string {
  return JSON.stringify([name, pageCount, sizeBytes]);
}

/** Lists the PDFs that the user added to other members' `items`, except those of which an own item holds a copy. */
async function listUncopiedUploads(connection: Connection, userId: string, items: Item[]): Promise<UploadRow[]> {
  const uploads = items
    .filter(({ ownerId }) => ownerId !== userId)
    .flatMap((item) =>
      item.attachments
        .filter(({ uploadedBy }) => uploadedBy === userId)
        .map((attachment) => buildUploadRow(item, attachment, 'orphaned')),
    );
  if (uploads.length === 0) return [];
  const ownItems = (await listItems(connection)).filter(({ ownerId, deleted }) => ownerId === userId && !deleted);
  const ownItemIds = new Set(listIds(ownItems));
  const ownUploads = (await readAttachmentQueue(connection)).uploads.filter(({ itemId }) => ownItemIds.has(itemId));
  const fingerprints = new Set(
    [...ownItems.flatMap(({ attachments }) => attachments), ...ownUploads].map(getFingerprint),
  );
  return uploads.filter((upload) => !fingerprints.has(getFingerprint(upload)));
}

/**
 * Deletes the items and their queued changes, and returns the items. What the user would lose is kept for a private
 * copy: a whole item that a restored server took away, and otherwise the PDFs that this user added.
 */
export async function removeItems(connection: Connection, userId: string, itemIds: string[]): Promise<Item[]> {
  if (itemIds.length === 0) return [];
  const items = await listItems(connection, itemIds);
  const unverifiedIds = new Set(listIds(await listItemRows(connection, { itemIds, state: 'unverified' })));
  const liveItems = items.filter((item) => !item.deleted);
  const lostItems = liveItems.filter((item) => unverifiedIds.has(item.id));
  const deletedItems = items.filter((item) => item.deleted);
  const uploads = [
    ...lostItems.flatMap((item) => item.attachments.map((attachment) => buildUploadRow(item, attachment, 'orphaned'))),
    ...(await listUncopiedUploads(connection, userId, liveItems)),
  ];

  await saveLostSnapshots(
    connection,
    lostItems.map(({ syncState, ...snapshot }) => snapshot),
  );
  await orphanUploads(connection, listIds(liveItems));
  await insertUploads(connection, uploads);
  await deleteUploadsOfItems(connection, listIds(deletedItems));
  await saveErasedItems(
    connection,
    deletedItems.filter((item) => item.ownerId === userId),
  );
  // A conflict's notice holds another member's value, which leaves with the item.
  await deleteNoticesOfItems(connection, listIds(items));
  await saveNotices(connection, await listDroppedChangeNotices(connection, liveItems));
  await deleteItemRows(connection, listIds(items));
  await deleteChangesOfItems(connection, listIds(items));
  return items;
}

/** Removes those of `deletedItems` whose retention period is over. The server purges the items that it stores. */
export async function purgeDeletedItems(
  { userId, platform, database, items }: Pick<SyncDependencies, 'userId' | 'platform' | 'database' | 'items'>,
  deletedItems: Pick<Item, 'id' | 'deletedAt'>[],
): Promise<void> {
  const time = platform.clock.getTime();
  const expiredItems = deletedItems.filter(
    ({ deletedAt }) => deletedAt && Date.parse(deletedAt) + RETENTION_MS <= time,
  );
  if (expiredItems.length === 0) return;
  const removedItems = await database.write((connection) => removeItems(connection, userId, listIds(expiredItems)));
  await items.publishSyncedItems([], removedItems);
}
