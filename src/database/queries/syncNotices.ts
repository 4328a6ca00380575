import { and, eq } from 'drizzle-orm/sql';

import type { SyncNotice } from '@/domain/sync/types';

import { isInList, splitIntoBatches } from '../batching';
import type { Connection } from '../connection';
import { syncNotices } from '../schema/items';

export async function listNotices(connection: Connection): Promise<SyncNotice[]> {
  return connection.select().from(syncNotices);
}

/** Deletes `noticeIds`, or every notice. */
export async function deleteNotices(connection: Connection, noticeIds?: readonly string[]): Promise<void> {
  await connection.delete(syncNotices).where(noticeIds && isInList(syncNotices.id, noticeIds));
}

export async function deleteNoticesOfItems(connection: Connection, itemIds: readonly string[]): Promise<void> {
  await connection.delete(syncNotices).where(isInList(syncNotices.itemId, itemIds));
}

export async function deleteDeletionConflicts(connection: Connection, itemIds: readonly string[]): Promise<void> {
  await connection
    .delete(syncNotices)
    .where(and(eq(syncNotices.kind, 'deletionConflict'), isInList(syncNotices.itemId, itemIds)));
}

/** Replaces any notice with the same id. Among `notices`, the first with each id is kept. */
export async function saveNotices(connection: Connection, notices: readonly SyncNotice[]): Promise<void> {
  if (notices.length === 0) return;
  await deleteNotices(
    connection,
    notices.map((notice) => notice.id),
  );
  for (const batch of splitIntoBatches(notices)) {
    await connection.insert(syncNotices).values(batch).onConflictDoNothing();
  }
}
