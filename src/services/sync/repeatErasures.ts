import { hasApiErrorCode } from '@/api/ApiError';
import { deleteErasedItems, listReturnedErasedItems } from '@/database/queries/erasedItems';
import { listItems } from '@/database/queries/items';

import type { SyncDependencies } from './dependencies';
import { removeItems } from './removeItems';

/** Erases a deleted item on the server and then on this phone. */
async function repeatErasure(dependencies: SyncDependencies, itemId: string, signal: AbortSignal): Promise<void> {
  const { userId, api, database, items } = dependencies;
  try {
    await api.sdk.eraseItem({ path: { itemId }, signal });
  } catch (error) {
    // Another phone has erased it already.
    if (!hasApiErrorCode(error, 'item_not_found')) throw error;
  }
  const removedItems = await database.write((connection) => removeItems(connection, userId, [itemId]));
  await items.publishSyncedItems([], removedItems);
}

/**
 * Erases each erased item that a restored server returned, once `queueLostErasures` has deleted it there. An item that
 * was edited after its erasure is kept.
 */
export async function repeatErasures(dependencies: SyncDependencies, signal: AbortSignal): Promise<void> {
  const { userId, database } = dependencies;
  for (const { id, updatedAt } of await database.read(listReturnedErasedItems)) {
    const [item] = await database.read((connection) => listItems(connection, [id]));
    if (item?.syncState !== 'synced') continue;
    if (item.deleted && item.ownerId === userId && Date.parse(item.updatedAt) <= Date.parse(updatedAt)) {
      await repeatErasure(dependencies, id, signal);
    } else {
      await database.write((connection) => deleteErasedItems(connection, [id]));
    }
  }
}
