import { isInList, splitIntoBatches } from '../batching';
import type { Connection } from '../connection';
import { erasedItems } from '../schema/items';

type ErasedItem = typeof erasedItems.$inferSelect;

export function listErasedItems(connection: Connection, itemIds: readonly string[]): Promise<ErasedItem[]> {
  return connection.select().from(erasedItems).where(isInList(erasedItems.id, itemIds));
}

export async function saveErasedItems(connection: Connection, items: readonly ErasedItem[]): Promise<void> {
  for (const batch of splitIntoBatches(items)) {
    const rows = batch.map(({ id, updatedAt }) => ({ id, updatedAt }));
    await connection.insert(erasedItems).values(rows).onConflictDoNothing();
  }
}

export async function deleteErasedItems(connection: Connection, itemIds: readonly string[]): Promise<void> {
  await connection.delete(erasedItems).where(isInList(erasedItems.id, itemIds));
}
