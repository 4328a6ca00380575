import type { ApiClient } from '@/api/client';
import { repeatAfterLostResponse } from '@/api/reconcile';
import type { Database } from '@/database/database';
import type { Item } from '@/domain/item';

import { removeItems } from '../sync/removeItems';
import type { SyncEngine } from '../sync/types';
import type { ItemService } from './types';

interface Dependencies {
  userId: string;
  hasAccount: boolean;
  api: { sdk: Pick<ApiClient['sdk'], 'eraseItem'> };
  database: Database;
  items: Pick<ItemService, 'publishSyncedItems'>;
  sync: Pick<SyncEngine, 'synchronize'>;
}

async function eraseOnServer({ api, sync }: Dependencies, itemId: string): Promise<void> {
  // The server erases only an item whose deletion it has received.
  await sync.synchronize();
  await repeatAfterLostResponse((options) => api.sdk.eraseItem({ path: { itemId }, ...options }), 'item_not_found');
}

/** Erases a deleted item with its PDFs before its retention period ends. If the server refuses, the phone keeps it. */
export async function eraseItem(dependencies: Dependencies, item: Item): Promise<void> {
  const { userId, hasAccount, database, items } = dependencies;
  if (hasAccount && item.syncState !== 'rejected') await eraseOnServer(dependencies, item.id);
  const removedItems = await database.write((connection) => removeItems(connection, userId, [item.id]));
  await items.publishSyncedItems([], removedItems);
}
