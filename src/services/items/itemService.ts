import mitt from 'mitt';

import { splitIntoBatches } from '@/database/batching';
import type { Connection, Database } from '@/database/database';
import { listItems, saveItemRows } from '@/database/queries/items';
import { appendChanges } from '@/database/queries/outbox';
import { deleteNotices } from '@/database/queries/syncNotices';
import { getSyncState } from '@/database/queries/syncState';
import type { Item, ItemFields } from '@/domain/item';
import { MAX_OWNED_ITEM_COUNT } from '@/domain/limits';
import type { Platform } from '@/platform/types';

import { createItemCache } from './itemCache';
import { ItemError } from './ItemError';
import { planCreation, planUpdate, type ItemWrite, type WriteContext } from './itemWrites';
import type { ItemEvents, ItemService, ItemUpdate } from './types';

export type { ItemService } from './types';

interface Dependencies {
  userId: string;
  hasAccount: boolean;
  platform: Pick<Platform, 'clock' | 'ids'>;
  database: Database;
}

async function saveWrites(connection: Connection, writes: ItemWrite[]): Promise<void> {
  const rows = writes.flatMap((write) => write.row ?? []);
  const changes = writes.flatMap((write) => write.changes);
  await saveItemRows(connection, rows);
  await appendChanges(connection, changes);
}

async function saveCreations(
  connection: Connection,
  context: WriteContext,
  fieldsList: ItemFields[],
  onProgress?: (completedCount: number) => void,
): Promise<ItemWrite[]> {
  const writes: ItemWrite[] = [];
  for (const batch of splitIntoBatches(fieldsList)) {
    const batchWrites = batch.map((fields) => planCreation(context, fields));
    await saveWrites(connection, batchWrites);
    writes.push(...batchWrites);
    onProgress?.(writes.length);
  }
  return writes;
}

async function saveUpdates(
  connection: Connection,
  context: WriteContext,
  updatesById: ReadonlyMap<string, ItemUpdate>,
): Promise<ItemWrite[]> {
  const itemIds = [...updatesById.keys()];
  const writes = (await listItems(connection, itemIds)).map((item) => {
    const update = updatesById.get(item.id)!;
    return planUpdate(context, item, typeof update === 'function' ? update(item) : update);
  });
  await saveWrites(connection, writes);
  // A new save is the user's answer to a rejection of the item.
  await deleteNotices(connection, itemIds);
  return writes;
}

function getOnlyItem([item]: Item[], itemId: string): Item {
  if (!item) throw new ItemError('item_not_found', `itemId=${itemId} is not on this phone`);
  return item;
}

export function createItemService({ userId, hasAccount, platform, database }: Dependencies): ItemService {
  const events = mitt<ItemEvents>();
  const cache = createItemCache(database);

  async function filterItems(predicate: (item: Item) => boolean): Promise<Item[]> {
    return [...(await cache.getItemsById()).values()].filter(predicate);
  }

  /** Runs `write` in one transaction, then publishes and returns the items that it names. */
  async function writeItems(
    write: (connection: Connection, context: WriteContext) => Promise<ItemWrite[]>,
  ): Promise<Item[]> {
    const writes = await database.write(async (connection) => {
      const { clockOffsetMs } = await getSyncState(connection);
      const deviceTime = platform.clock.getTime();
      return write(connection, {
        userId,
        hasAccount,
        ids: platform.ids,
        deviceTime,
        serverTime: deviceTime + clockOffsetMs,
      });
    });
    const items = await cache.refreshItems(writes.map(({ itemId }) => itemId));
    const itemIds = writes.filter(({ row, changes }) => row || changes.length > 0).map(({ itemId }) => itemId);
    if (itemIds.length > 0) events.emit('changed', { itemIds, source: 'local' });
    return items;
  }

  async function checkItemLimit(newItemCount: number): Promise<void> {
    const itemCount = newItemCount + (await filterItems((item) => item.ownerId === userId && !item.deleted)).length;
    if (newItemCount > 0 && itemCount > MAX_OWNED_ITEM_COUNT) {
      throw new ItemError('item_limit_reached', `itemCount must be at most ${MAX_OWNED_ITEM_COUNT}, got ${itemCount}`);
    }
  }

  const createItems: ItemService['createItems'] = async (fieldsList, onProgress, saveRelatedRows) => {
    await checkItemLimit(fieldsList.length);
    return writeItems(async (connection, context) => {
      const writes = await saveCreations(connection, context, fieldsList, onProgress);
      await saveRelatedRows?.(
        connection,
        writes.map(({ itemId }) => itemId),
      );
      return writes;
    });
  };

  /** Returns the created items, then the updated ones. */
  function saveItems(updatesById: ReadonlyMap<string, ItemUpdate>, newItems: ItemFields[] = []): Promise<Item[]> {
    return writeItems(async (connection, context) => [
      ...(await saveCreations(connection, context, newItems)),
      ...(await saveUpdates(connection, context, updatesById)),
    ]);
  }

  return {
    events,
    listItems: () => filterItems((item) => !item.deleted),
    getLoadedItems() {
      const itemsById = cache.getLoadedItemsById();
      return itemsById ? [...itemsById.values()].filter((item) => !item.deleted) : undefined;
    },
    async listDeletedItems() {
      const getDeletionTime = (item: Item): number => Date.parse(item.deletedAt ?? item.updatedAt);
      const items = await filterItems((item) => item.deleted);
      return items.sort((first, second) => getDeletionTime(second) - getDeletionTime(first));
    },
    getItem: async (itemId) => (await cache.getItemsById()).get(itemId) ?? null,
    createItem: async (fields) => getOnlyItem(await createItems([fields]), 'new'),
    createItems,
    updateItem: async (itemId, update) => getOnlyItem(await saveItems(new Map([[itemId, update]])), itemId),
    async updateItems(itemIds, update) {
      await saveItems(new Map(itemIds.map((itemId) => [itemId, update])));
    },
    async updateItemsById(updatesById, newItems = []) {
      await checkItemLimit(newItems.length);
      return (await saveItems(updatesById, newItems)).slice(0, newItems.length);
    },
    async publishSyncedItems(itemIds, removedItems) {
      if (itemIds.length === 0 && removedItems.length === 0) return;
      await cache.refreshItems([...itemIds, ...removedItems.map((item) => item.id)]);
      if (removedItems.length > 0) events.emit('removed', { items: removedItems });
      if (itemIds.length > 0) events.emit('changed', { itemIds, source: 'sync' });
    },
  };
}
