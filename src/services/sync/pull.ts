import isEqual from 'fast-deep-equal';

import { hasApiErrorCode } from '@/api/ApiError';
import type { PullResponse } from '@/api/generated';
import type { Connection } from '@/database/database';
import { requeueOrphanedUploads, saveSentDeletions } from '@/database/queries/attachments';
import { listItemRows, saveItemRows } from '@/database/queries/items';
import { deleteLostSnapshots } from '@/database/queries/lostItems';
import {
  appendChanges,
  deleteChanges,
  groupChangesByItemId,
  listChanges,
  listQueuedItemIds,
} from '@/database/queries/outbox';
import { deleteDeletionConflicts, saveNotices } from '@/database/queries/syncNotices';
import { getSyncState, updateSyncState } from '@/database/queries/syncState';
import { diffContentFields } from '@/domain/sync/changedFields';
import { listConflictNotices } from '@/domain/sync/conflicts';
import { ITEM_SCHEMA_KEY, parsePulledItem } from '@/domain/sync/snapshotFormat';
import type { VersionedSnapshot } from '@/domain/sync/types';
import { buildRepeatedPayments, listUndoneChanges } from '@/domain/sync/undoneChanges';

import { saveClockOffset } from './clockOffset';
import type { SyncDependencies } from './dependencies';
import {
  beginRecovery,
  listMissingAttachments,
  queueLostChanges,
  queueLostErasures,
  queueMissingItems,
  type PulledRow,
} from './recovery';
import { removeItems } from './removeItems';
import type { SyncProgress } from './types';

export interface PullOptions {
  signal: AbortSignal;
  /** Called after each page of a pull that started without a cursor and has more pages. */
  onProgress(progress: SyncProgress): void;
  /** Awaited before the recovery from a restored server changes anything. */
  onServerRestored(): Promise<void>;
}

/** The pull after a push returns this phone's own writes, which cannot conflict with the rest of its outbox. */
function hasRemoteWrites({ row, pulled }: PulledRow): boolean {
  return !isEqual(row.timestamps, pulled.timestamps) || diffContentFields(row.snapshot, pulled.snapshot) !== null;
}

/** Compares the queued changes with what other phones wrote since `row` was stored. */
async function resolveConflicts(
  { platform }: SyncDependencies,
  connection: Connection,
  pulledRows: PulledRow[],
): Promise<void> {
  const itemIds = pulledRows.map(({ row }) => row.id);
  const changesByItemId = groupChangesByItemId(await listChanges(connection, itemIds));
  for (const { row, pulled } of pulledRows) {
    const changes = changesByItemId.get(row.id);
    if (!changes) continue;
    const payments = buildRepeatedPayments(row.snapshot, changes, pulled);
    const repeatedChanges = payments ? [{ ...payments, id: platform.ids.createId(), deviceTime: null }] : [];
    const undoneIds = listUndoneChanges(row.snapshot, changes, pulled.snapshot).map(({ id }) => id);
    await appendChanges(connection, repeatedChanges);
    await saveNotices(connection, listConflictNotices(row.snapshot, [...changes, ...repeatedChanges], pulled));
    await deleteChanges(connection, undoneIds);
  }
}

/** Deletes the notices that offer to restore an item which has been restored since. */
async function deleteOutdatedNotices(connection: Connection, pulledRows: PulledRow[]): Promise<void> {
  const queuedItemIds = new Set(await listQueuedItemIds(connection));
  const liveRows = pulledRows.filter(({ row, pulled }) => !pulled.snapshot.deleted && !queuedItemIds.has(row.id));
  await deleteDeletionConflicts(
    connection,
    liveRows.map(({ row }) => row.id),
  );
}

/** Records the PDFs that other phones deleted since `row` was stored. */
async function saveRemoteDeletions(connection: Connection, pulledRows: PulledRow[]): Promise<void> {
  const deletedAttachments = pulledRows.flatMap(listMissingAttachments);
  await saveSentDeletions(
    connection,
    deletedAttachments.map(({ key }) => key),
  );
}

async function savePulledItems(
  dependencies: SyncDependencies,
  connection: Connection,
  pulledItems: VersionedSnapshot[],
): Promise<void> {
  const pulledItemsById = new Map(pulledItems.map((pulled) => [pulled.snapshot.id, pulled]));
  const itemIds = [...pulledItemsById.keys()];
  const rows = await listItemRows(connection, { itemIds });
  const pulledRows = rows.map((row) => ({ row, pulled: pulledItemsById.get(row.id)! }));
  const unverifiedRows = pulledRows.filter(({ row }) => row.state === 'unverified');
  const otherRows = pulledRows.filter(({ row }) => row.state !== 'unverified');

  await queueLostChanges(dependencies, connection, unverifiedRows);
  await deleteOutdatedNotices(connection, otherRows);
  await resolveConflicts(dependencies, connection, otherRows.filter(hasRemoteWrites));
  await saveRemoteDeletions(connection, otherRows);
  await queueLostErasures(dependencies, connection, itemIds);
  await saveItemRows(
    connection,
    pulledItems.map((pulled) => ({ id: pulled.snapshot.id, state: 'stored', ...pulled })),
  );
  // An item that is shared again needs no copy.
  await deleteLostSnapshots(connection, itemIds);
  await requeueOrphanedUploads(connection, itemIds);
}

async function applyPage(dependencies: SyncDependencies, page: PullResponse): Promise<void> {
  const { userId, database, items } = dependencies;
  const pulledItems = page.items.map(parsePulledItem);
  const { changedIds, removedItems } = await database.write(async (connection) => {
    await saveClockOffset(dependencies, connection);
    if (pulledItems.length > 0) await savePulledItems(dependencies, connection, pulledItems);
    await updateSyncState(connection, { cursor: page.cursor });
    const pulledIds = page.items.map((item) => item.id);
    const unreadableItems = await removeItems(connection, userId, page.removedIds);
    if (page.hasMore) return { changedIds: pulledIds, removedItems: unreadableItems };

    const { ownItemIds, otherItemIds } = await queueMissingItems(dependencies, connection);
    return {
      changedIds: [...pulledIds, ...ownItemIds],
      removedItems: [...unreadableItems, ...(await removeItems(connection, userId, otherItemIds))],
    };
  });
  await items.publishSyncedItems(changedIds, removedItems);
}

async function pullPages(dependencies: SyncDependencies, { signal, onProgress }: PullOptions): Promise<void> {
  const { database, api } = dependencies;
  let { cursor } = await database.read(getSyncState);
  if (cursor === null)
    await database.write((connection) => updateSyncState(connection, { schemaKey: ITEM_SCHEMA_KEY }));
  let totalCount = 0;
  let completedCount = 0;
  let hasMore = true;
  while (hasMore) {
    const { data: page, headers } = await api.sdk.pullChanges({
      query: cursor === null ? {} : { since: cursor },
      signal,
    });
    await applyPage(dependencies, page);
    if (cursor === null) totalCount = Number(headers['x-total-count']);
    completedCount += page.items.length + page.removedIds.length;
    ({ cursor, hasMore } = page);
    if (hasMore && completedCount <= totalCount) onProgress({ completedCount, totalCount });
  }
}

/** Pulls every page after the stored cursor, and starts a recovery if the server no longer knows that cursor. */
export async function pullChanges(dependencies: SyncDependencies, options: PullOptions): Promise<void> {
  const { database } = dependencies;
  try {
    await pullPages(dependencies, options);
  } catch (error) {
    if (!hasApiErrorCode(error, 'cursor_epoch_mismatch') && !hasApiErrorCode(error, 'invalid_cursor')) throw error;
    await options.onServerRestored();
    await database.write(beginRecovery);
    await pullPages(dependencies, options);
  }

  // The old cursor is used first, because only a cursor reveals a restored server.
  const { schemaKey, hasAllItems } = await database.read(getSyncState);
  if (schemaKey !== ITEM_SCHEMA_KEY) {
    await database.write((connection) => updateSyncState(connection, { cursor: null }));
    return pullChanges(dependencies, options);
  }
  if (!hasAllItems) await database.write((connection) => updateSyncState(connection, { hasAllItems: true }));
}
