// Recovery from a server that was restored from an older backup. Its progress is the `unverified` state of the rows,
// so it continues after a restart.
import type { Connection } from '@/database/database';
import { buildUploadRow, insertUploads, requeueDeletions, type UploadRow } from '@/database/queries/attachments';
import { listErasedItems } from '@/database/queries/erasedItems';
import { type ItemRow, listItemRows, markStoredItemsUnverified, saveItemRows } from '@/database/queries/items';
import { appendChanges, deleteChangesOfItems, listChanges } from '@/database/queries/outbox';
import { saveNotices } from '@/database/queries/syncNotices';
import { updateSyncState } from '@/database/queries/syncState';
import type { StoredAttachment } from '@/domain/item';
import { buildNewSnapshot } from '@/domain/sync/applyChanges';
import { listLostChanges, listRecreationChanges, type RecoveryChange } from '@/domain/sync/recovery';
import { buildNotice, type ItemSnapshot, type VersionedSnapshot } from '@/domain/sync/types';

import type { SyncDependencies } from './dependencies';

/** An item as this phone stores it, and as the server has just sent it. */
export interface PulledRow {
  row: ItemRow;
  pulled: VersionedSnapshot;
}

export function listMissingAttachments({ row, pulled }: PulledRow): StoredAttachment[] {
  return row.snapshot.attachments.filter(({ key }) => !pulled.snapshot.attachments.some((other) => other.key === key));
}

function buildUnverifiedUploads(item: ItemSnapshot, attachments: StoredAttachment[]): UploadRow[] {
  return attachments.map((attachment) => buildUploadRow(item, attachment, 'unverified'));
}

/** Queues the changes ahead of their items' pending edits, which depend on them. No push runs during a pull. */
async function queueBeforePendingChanges(
  { platform }: SyncDependencies,
  connection: Connection,
  changesByItemId: [string, RecoveryChange[]][],
): Promise<void> {
  const changes = changesByItemId.flatMap(([itemId, itemChanges]) =>
    itemChanges.map((change) => ({ ...change, id: platform.ids.createId(), itemId, deviceTime: null })),
  );
  const itemIds = changes.map((change) => change.itemId);
  const pendingChanges = await listChanges(connection, itemIds);
  await deleteChangesOfItems(connection, itemIds);
  await appendChanges(connection, [...changes, ...pendingChanges]);
}

export async function beginRecovery(connection: Connection): Promise<void> {
  await updateSyncState(connection, { cursor: null });
  await markStoredItemsUnverified(connection);
  await saveNotices(connection, [buildNotice({ id: 'serverRestored', kind: 'serverRestored' })]);
}

/** Queues the values, PDFs and PDF deletions that the pulled items lack. It must run before they replace the rows. */
export async function queueLostChanges(
  dependencies: SyncDependencies,
  connection: Connection,
  pulledRows: PulledRow[],
): Promise<void> {
  if (pulledRows.length === 0) return;
  await queueBeforePendingChanges(
    dependencies,
    connection,
    pulledRows.map(({ row, pulled }) => [row.id, listLostChanges(row, pulled)]),
  );
  await insertUploads(
    connection,
    pulledRows.flatMap((pulledRow) =>
      buildUnverifiedUploads(pulledRow.row.snapshot, listMissingAttachments(pulledRow)),
    ),
  );
  await requeueDeletions(
    connection,
    pulledRows.flatMap(({ pulled }) => pulled.snapshot.attachments.map(({ key }) => key)),
  );
}

/** Queues the deletion of each of `pulledIds` that was erased after the backup, before it gets a row. */
export async function queueLostErasures(
  dependencies: SyncDependencies,
  connection: Connection,
  pulledIds: string[],
): Promise<void> {
  const erasedItems = await listErasedItems(connection, pulledIds);
  if (erasedItems.length === 0) return;
  // An item with a row has had its deletion queued by an earlier pull.
  const rows = await listItemRows(connection, { itemIds: erasedItems.map(({ id }) => id) });
  const storedIds = new Set(rows.map(({ id }) => id));
  await queueBeforePendingChanges(
    dependencies,
    connection,
    erasedItems
      .filter(({ id }) => !storedIds.has(id))
      .map(({ id, updatedAt }) => [id, [{ updatedAt, changedFields: { deleted: true } }]]),
  );
}

/** After the last page, queues the user's own items that the server lacks, as private. Other owners send theirs. */
export async function queueMissingItems(
  dependencies: SyncDependencies,
  connection: Connection,
): Promise<{ ownItemIds: string[]; otherItemIds: string[] }> {
  const missingRows = await listItemRows(connection, { state: 'unverified' });
  const isOwnRow = ({ snapshot }: ItemRow): boolean => snapshot.ownerId === dependencies.userId;
  const ownRows = missingRows.filter(isOwnRow);
  if (ownRows.length > 0) {
    await saveItemRows(
      connection,
      ownRows.map((row) => ({ ...row, state: 'new', snapshot: buildNewSnapshot(row.snapshot, row.snapshot).snapshot })),
    );
    await queueBeforePendingChanges(
      dependencies,
      connection,
      ownRows.map((row) => [row.id, listRecreationChanges(row)]),
    );
    await insertUploads(
      connection,
      ownRows.flatMap(({ snapshot }) => buildUnverifiedUploads(snapshot, snapshot.attachments)),
    );
  }
  return {
    ownItemIds: ownRows.map((row) => row.id),
    otherItemIds: missingRows.filter((row) => !isOwnRow(row)).map((row) => row.id),
  };
}
