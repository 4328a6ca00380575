import type { Database } from '@/database/database';
import { listItems } from '@/database/queries/items';
import type { Item } from '@/domain/item';

/** Holds the parsed items, so that a save rereads one row and every other item keeps its object identity. */
export interface ItemCache {
  getItemsById(): Promise<ReadonlyMap<string, Item>>;
  /** Returns null until the items have been read. */
  getLoadedItemsById(): ReadonlyMap<string, Item> | null;
  /** Rereads `itemIds` and returns those that exist, in the same order. */
  refreshItems(itemIds: string[]): Promise<Item[]>;
}

// The map changes only inside database operations, so it follows the order of the transactions.
export function createItemCache(database: Database): ItemCache {
  let itemsById: Map<string, Item> | null = null;

  const indexById = (items: Item[]): Map<string, Item> => new Map(items.map((item) => [item.id, item]));

  return {
    getItemsById: async () =>
      itemsById ?? database.read(async (connection) => (itemsById ??= indexById(await listItems(connection)))),
    getLoadedItemsById: () => itemsById,
    refreshItems: (itemIds) =>
      database.read(async (connection) => {
        const currentItems = indexById(await listItems(connection, itemIds));
        for (const itemId of itemIds) {
          const item = currentItems.get(itemId);
          if (item) itemsById?.set(itemId, item);
          else itemsById?.delete(itemId);
        }
        return itemIds.flatMap((itemId) => currentItems.get(itemId) ?? []);
      }),
  };
}
