import { asc, eq, sql } from 'drizzle-orm/sql';

import { MAKE_PRIVATE } from '@/domain/sync/changedFields';
import type { ItemChange, QueuedChange } from '@/domain/sync/types';

import { fromJsonRows, isInList } from '../batching';
import type { Connection } from '../connection';
import { outbox } from '../schema/items';

const CHANGE_COLUMNS = {
  id: outbox.id,
  itemId: outbox.itemId,
  updatedAt: outbox.updatedAt,
  changedFields: outbox.changedFields,
};

export async function appendChanges(connection: Connection, changes: readonly QueuedChange[]): Promise<void> {
  // A null `sequence` takes the next number.
  const columns = sql`null, value ->> 'id', value ->> 'itemId', value ->> 'updatedAt', value -> 'changedFields',
    value ->> 'deviceTime'`;
  await connection.insert(outbox).select(sql`select ${columns} ${fromJsonRows(changes)}`);
}

export async function listOldestChanges(connection: Connection, maxCount: number): Promise<ItemChange[]> {
  return connection.select(CHANGE_COLUMNS).from(outbox).orderBy(asc(outbox.sequence)).limit(maxCount);
}

/** Returns the queued changes of `itemIds`, or of every item, oldest first. */
export async function listChanges(connection: Connection, itemIds?: readonly string[]): Promise<QueuedChange[]> {
  return connection
    .select({ ...CHANGE_COLUMNS, deviceTime: outbox.deviceTime })
    .from(outbox)
    .where(itemIds && isInList(outbox.itemId, itemIds))
    .orderBy(asc(outbox.sequence));
}

export async function listQueuedItemIds(connection: Connection): Promise<string[]> {
  const rows = await connection.selectDistinct({ itemId: outbox.itemId }).from(outbox);
  return rows.map((row) => row.itemId);
}

export function groupChangesByItemId<Change extends ItemChange>(changes: readonly Change[]): Map<string, Change[]> {
  const changesByItemId = new Map<string, Change[]>();
  for (const change of changes) {
    const itemChanges = changesByItemId.get(change.itemId) ?? [];
    itemChanges.push(change);
    changesByItemId.set(change.itemId, itemChanges);
  }
  return changesByItemId;
}

export async function saveChangeTimestamps(connection: Connection, changes: readonly ItemChange[]): Promise<void> {
  const rows = JSON.stringify(changes.map(({ id, updatedAt }) => [id, updatedAt]));
  await connection.run(
    sql`update ${outbox} set updated_at = value ->> 1 from json_each(${rows}) where ${outbox.id} = value ->> 0`,
  );
}

/** Returns the items that were made private on this phone while the server still shares them. */
export async function listPendingPrivateItemIds(connection: Connection): Promise<string[]> {
  const rows = await connection
    .selectDistinct({ itemId: outbox.itemId })
    .from(outbox)
    .where(eq(outbox.changedFields, MAKE_PRIVATE));
  return rows.map((row) => row.itemId);
}

export async function countChanges(connection: Connection): Promise<number> {
  return connection.$count(outbox);
}

export async function deleteChanges(connection: Connection, changeIds: readonly string[]): Promise<void> {
  await connection.delete(outbox).where(isInList(outbox.id, changeIds));
}

export async function deleteChangesOfItems(connection: Connection, itemIds: readonly string[]): Promise<void> {
  await connection.delete(outbox).where(isInList(outbox.itemId, itemIds));
}
