import { eq } from 'drizzle-orm/sql';

import { isInList, splitIntoBatches } from '../batching';
import type { Connection } from '../connection';
import { erasedItems, items } from '../schema/items';

type ErasedItem = typeof erasedItems.$inferSelect;

export function listErasedItems(connection: Connection, itemIds: readonly string[]): Promise<ErasedItem[]> {
  return connection.select().from(erasedItems).where(isInList(erasedItems.id, itemIds));
}

/** Returns the erased items that have a row again. */
export function listReturnedErasedItems(connection: Connection): Promise<ErasedItem[]> {
  return connection
    .select({ id: erasedItems.id, updatedAt: erasedItems.updatedAt })
    .from(erasedItems)
    .innerJoin(items, eq(items.id, erasedItems.id));
}

export async function saveErasedItems(connection: Connection, removedItems: readonly ErasedItem[]): Promise<void> {
  for (const batch of splitIntoBatches(removedItems)) {
    const rows = batch.map(({ id, updatedAt }) => ({ id, updatedAt }));
    await connection.insert(erasedItems).values(rows).onConflictDoNothing();
  }
}

export async function deleteErasedItems(connection: Connection, itemIds: readonly string[]): Promise<void> {
  await connection.delete(erasedItems).where(isInList(erasedItems.id, itemIds));
}
