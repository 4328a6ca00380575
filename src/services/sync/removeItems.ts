import type { Connection, Database } from '@/database/database';
import { deleteItemRows, listItemRows, listItems } from '@/database/queries/items';
import { deleteChangesOfItems } from '@/database/queries/outbox';
import { saveNotices } from '@/database/queries/syncNotices';
import type { Item } from '@/domain/item';
import { DELETED_ITEM_RETENTION_DAYS } from '@/domain/limits';

const RETENTION_MS = DELETED_ITEM_RETENTION_DAYS * 86_400_000;

/** Deletes the items and their queued changes, leaves a notice for each edit that is lost, and returns the items. */
export async function removeItems(connection: Connection, userId: string, itemIds: string[]): Promise<Item[]> {
  if (itemIds.length === 0) return [];
  const items = await listItems(connection, userId, itemIds);
  const presentIds = items.map((item) => item.id);
  await deleteItemRows(connection, presentIds);
  await deleteChangesOfItems(connection, presentIds);
  await saveNotices(
    connection,
    items
      .filter((item) => item.syncState === 'pending' && !item.deleted)
      .map((item) => ({ id: item.id, kind: 'changeDropped', itemName: item.name, code: null })),
  );
  return items;
}

/** The server purges deleted items, except those that it never accepted. */
export function purgeRejectedItems(database: Database, userId: string, time: number): Promise<Item[]> {
  return database.write(async (connection) => {
    const rows = await listItemRows(connection, { state: 'rejected' });
    const expiredIds = rows
      .filter(({ snapshot }) => snapshot.deletedAt !== null && Date.parse(snapshot.deletedAt) + RETENTION_MS <= time)
      .map((row) => row.id);
    return removeItems(connection, userId, expiredIds);
  });
}
