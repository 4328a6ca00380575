// Recovery from a server that was restored from an older backup. Its progress is the `unverified` state of the rows,
// so it continues after a restart.
import type { Connection } from '@/database/database';
import { listItemRows, markStoredItemsUnverified, saveItemRows } from '@/database/queries/items';
import { appendChanges, deleteChangesOfItems, listChanges } from '@/database/queries/outbox';
import { saveNotices } from '@/database/queries/syncNotices';
import { updateSyncState } from '@/database/queries/syncState';
import { buildNewSnapshot } from '@/domain/sync/applyChanges';
import { pickContentFields } from '@/domain/sync/changedFields';
import { listLostChanges } from '@/domain/sync/recovery';
import type { ItemChange, ItemSnapshot } from '@/domain/sync/types';

import { buildChanges } from '../items/itemWrites';
import type { SyncDependencies } from './dependencies';

/** Queues `changes` ahead of their items' pending edits, which depend on them. No push runs during a pull. */
async function queueBeforePendingChanges(connection: Connection, changes: ItemChange[]): Promise<void> {
  const itemIds = changes.map((change) => change.itemId);
  const pendingChanges = await listChanges(connection, itemIds);
  await deleteChangesOfItems(connection, itemIds);
  await appendChanges(connection, [...changes, ...pendingChanges]);
}

export async function beginRecovery(connection: Connection): Promise<void> {
  await updateSyncState(connection, { cursor: null });
  await markStoredItemsUnverified(connection);
  await saveNotices(connection, [{ id: 'serverRestored', kind: 'serverRestored', itemName: null, code: null }]);
}

/** Queues what the pulled items have lost. It must run before they replace the phone's rows. */
export async function queueLostChanges(
  { platform }: SyncDependencies,
  connection: Connection,
  pulledItems: ItemSnapshot[],
): Promise<void> {
  const pulledItemsById = new Map(pulledItems.map((item) => [item.id, item]));
  const rows = await listItemRows(connection, { itemIds: [...pulledItemsById.keys()], state: 'unverified' });
  if (rows.length === 0) return;
  const changes = rows.flatMap(({ id, snapshot }) =>
    buildChanges(platform.ids, snapshot, listLostChanges(snapshot, pulledItemsById.get(id) ?? snapshot)),
  );
  await queueBeforePendingChanges(connection, changes);
}

/** After the last page, queues the user's own items that the server lacks, as private. Other owners send theirs. */
export async function queueMissingItems(
  { userId, platform }: SyncDependencies,
  connection: Connection,
): Promise<{ ownItemIds: string[]; otherItemIds: string[] }> {
  const missingItems = (await listItemRows(connection, { state: 'unverified' })).map((row) => row.snapshot);
  const ownItems = missingItems.filter((item) => item.ownerId === userId);
  if (ownItems.length > 0) {
    await saveItemRows(
      connection,
      ownItems.map((item) => ({ id: item.id, state: 'new', snapshot: buildNewSnapshot(item, item) })),
    );
    await queueBeforePendingChanges(
      connection,
      ownItems.flatMap((item) => buildChanges(platform.ids, item, [pickContentFields(item)])),
    );
  }
  return {
    ownItemIds: ownItems.map((item) => item.id),
    otherItemIds: missingItems.filter((item) => item.ownerId !== userId).map((item) => item.id),
  };
}
