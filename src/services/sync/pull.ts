import { hasApiErrorCode } from '@/api/ApiError';
import type { PullResponse } from '@/api/generated';
import { zItemResponse } from '@/api/generated/zod.gen';
import { saveItemRows } from '@/database/queries/items';
import { getSyncState, updateSyncState } from '@/database/queries/syncState';
import type { ItemSnapshot } from '@/domain/sync/types';

import type { SyncDependencies } from './dependencies';
import { beginRecovery, queueLostChanges, queueMissingItems } from './recovery';
import { removeItems } from './removeItems';
import type { SyncProgress } from './types';

export interface PullOptions {
  signal: AbortSignal;
  /** Called after each page of a pull that started without a cursor and has more pages. */
  onProgress(progress: SyncProgress): void;
  /** Awaited before the recovery from a restored server changes anything. */
  onServerRestored(): Promise<void>;
}

async function applyPage(dependencies: SyncDependencies, page: PullResponse): Promise<void> {
  const { userId, database, items } = dependencies;
  const snapshots = page.items.map((item) => ({ ...zItemResponse.parse(item), changeHistory: [] }) as ItemSnapshot);
  const { changedIds, removedItems } = await database.write(async (connection) => {
    await queueLostChanges(dependencies, connection, snapshots);
    await saveItemRows(
      connection,
      snapshots.map((snapshot) => ({ id: snapshot.id, state: 'stored', snapshot })),
    );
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
  let { cursor } = await dependencies.database.read(getSyncState);
  let totalCount = 0;
  let completedCount = 0;
  let hasMore = true;
  while (hasMore) {
    const { data: page, headers } = await dependencies.api.sdk.pullChanges({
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
  try {
    await pullPages(dependencies, options);
  } catch (error) {
    if (!hasApiErrorCode(error, 'cursor_epoch_mismatch') && !hasApiErrorCode(error, 'invalid_cursor')) throw error;
    await options.onServerRestored();
    await dependencies.database.write(beginRecovery);
    await pullPages(dependencies, options);
  }
}
