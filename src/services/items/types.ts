import type { Emitter } from 'mitt';

import type { Connection } from '@/database/database';
import type { Item, ItemFields } from '@/domain/item';
import type { ItemPatch } from '@/domain/itemPatch';

/** `local` is this user's action on this phone; `sync` is anything that the server caused. */
export type ItemChangeSource = 'local' | 'sync';

/** Emitted after the transaction has committed. A process killed in between emits nothing. */
export type ItemEvents = {
  /** Items were created or changed, deletion and restoration included. */
  changed: { itemIds: string[]; source: ItemChangeSource };
  /** Items left this phone: purged, made private by their owner, or no longer shared with this user. */
  removed: { items: Item[] };
};

/** A patch, or a function that computes it inside the transaction from the item as it is then. */
export type ItemUpdate = ItemPatch | ((item: Item) => ItemPatch);

export interface ItemService {
  events: Emitter<ItemEvents>;
  /** Items that are not deleted, in no particular order. An unchanged item is the same object in every call. */
  listItems(): Promise<Item[]>;
  /** What `listItems` would resolve to, or undefined before the first read. */
  getLoadedItems(): Item[] | undefined;
  /** Deleted items that can still be restored, most recently deleted first. */
  listDeletedItems(): Promise<Item[]>;
  /** Returns deleted items too. */
  getItem(itemId: string): Promise<Item | null>;
  createItem(fields: ItemFields): Promise<Item>;
  /** Creates all of the items, in the order given, or none. `saveRelatedRows` runs in the same transaction. */
  createItems(
    fieldsList: ItemFields[],
    onProgress?: (completedCount: number) => void,
    saveRelatedRows?: (connection: Connection, itemIds: string[]) => Promise<void>,
  ): Promise<Item[]>;
  /** Queues the fields that differ. Sharing needs `groupId`. An item that the server rejected is sent whole. */
  updateItem(itemId: string, update: ItemUpdate): Promise<Item>;
  /** Applies the same update in one transaction, skipping items that are no longer on the phone. */
  updateItems(itemIds: string[], update: ItemUpdate): Promise<void>;
  /** Like `updateItems`, with each item's own update. `newItems` are created in the same transaction and returned. */
  updateItemsById(updatesById: ReadonlyMap<string, ItemUpdate>, newItems?: ItemFields[]): Promise<Item[]>;
  /** For the sync engine: rereads the items that it wrote, and emits the events. */
  publishSyncedItems(itemIds: string[], removedItems: Item[]): Promise<void>;
}
