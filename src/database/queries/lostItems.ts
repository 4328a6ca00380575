import type { ItemSnapshot } from '@/domain/sync/types';

import { isInList, splitIntoBatches } from '../batching';
import type { Connection } from '../connection';
import { lostItems } from '../schema/items';

export async function listLostSnapshots(connection: Connection): Promise<ItemSnapshot[]> {
  return (await connection.select().from(lostItems)).map((row) => row.snapshot);
}

export async function saveLostSnapshots(connection: Connection, snapshots: readonly ItemSnapshot[]): Promise<void> {
  for (const batch of splitIntoBatches(snapshots)) {
    const rows = batch.map((snapshot) => ({ id: snapshot.id, snapshot }));
    await connection.insert(lostItems).values(rows).onConflictDoNothing();
  }
}

/** Deletes `itemIds`, or every lost item. */
export async function deleteLostSnapshots(connection: Connection, itemIds?: readonly string[]): Promise<void> {
  await connection.delete(lostItems).where(itemIds && isInList(lostItems.id, itemIds));
}
