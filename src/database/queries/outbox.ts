import { asc, sql } from 'drizzle-orm/sql';

import type { ItemChange } from '@/domain/sync/types';

import { fromJsonRows, isInList } from '../batching';
import type { Connection } from '../database';
import { outbox } from '../schema/items';

const CHANGE_COLUMNS = {
  id: outbox.id,
  itemId: outbox.itemId,
  updatedAt: outbox.updatedAt,
  changedFields: outbox.changedFields,
};

export async function appendChanges(connection: Connection, changes: readonly ItemChange[]): Promise<void> {
  // A null `sequence` takes the next number.
  const columns = sql`null, value ->> 'id', value ->> 'itemId', value ->> 'updatedAt', value -> 'changedFields'`;
  await connection.insert(outbox).select(sql`select ${columns} ${fromJsonRows(changes)}`);
}

export async function listOldestChanges(connection: Connection, maxCount: number): Promise<ItemChange[]> {
  return connection.select(CHANGE_COLUMNS).from(outbox).orderBy(asc(outbox.sequence)).limit(maxCount);
}

/** Returns the queued changes of `itemIds`, or of every item, oldest first. */
export async function listChanges(connection: Connection, itemIds?: readonly string[]): Promise<ItemChange[]> {
  return connection
    .select(CHANGE_COLUMNS)
    .from(outbox)
    .where(itemIds && isInList(outbox.itemId, itemIds))
    .orderBy(asc(outbox.sequence));
}

export function groupChangesByItemId(changes: readonly ItemChange[]): Map<string, ItemChange[]> {
  const changesByItemId = new Map<string, ItemChange[]>();
  for (const change of changes) {
    const itemChanges = changesByItemId.get(change.itemId) ?? [];
    itemChanges.push(change);
    changesByItemId.set(change.itemId, itemChanges);
  }
  return changesByItemId;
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
