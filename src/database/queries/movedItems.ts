import { eq } from 'drizzle-orm/sql';

import { splitIntoBatches } from '../batching';
import type { Connection } from '../connection';
import { movedItems } from '../schema/items';

/** Returns the new item ids by the old ones, or null if the move has not copied its items. */
export async function listMovedItemIds(connection: Connection, moveId: string): Promise<Record<string, string> | null> {
  const rows = await connection.select().from(movedItems).where(eq(movedItems.moveId, moveId));
  return rows.length === 0 ? null : Object.fromEntries(rows.map((row) => [row.sourceItemId, row.itemId]));
}

export async function saveMovedItemIds(
  connection: Connection,
  moveId: string,
  itemIds: Record<string, string>,
): Promise<void> {
  for (const batch of splitIntoBatches(Object.entries(itemIds))) {
    await connection
      .insert(movedItems)
      .values(batch.map(([sourceItemId, itemId]) => ({ moveId, sourceItemId, itemId })));
  }
}
