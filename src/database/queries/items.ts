import { and, eq, inArray, sql } from 'drizzle-orm/sql';

import type { Item } from '@/domain/item';
import { applyChanges } from '@/domain/sync/applyChanges';

import { fromJsonRows, isInList } from '../batching';
import type { Connection } from '../database';
import { items } from '../schema/items';
import { groupChangesByItemId, listChanges } from './outbox';

export type ItemRow = typeof items.$inferSelect;
export type ItemRowState = ItemRow['state'];

/** Returns the rows that match every given filter. */
export async function listItemRows(
  connection: Connection,
  { itemIds, state }: { itemIds?: readonly string[]; state?: ItemRowState },
): Promise<ItemRow[]> {
  return connection
    .select()
    .from(items)
    .where(and(itemIds && isInList(items.id, itemIds), state && eq(items.state, state)));
}

/** Returns `itemIds`, or every item, as the user sees them: with the outbox applied, deleted ones included. */
export async function listItems(connection: Connection, userId: string, itemIds?: readonly string[]): Promise<Item[]> {
  const rows = await listItemRows(connection, { itemIds });
  const changesByItemId = groupChangesByItemId(await listChanges(connection, itemIds));
  return rows.map(({ id, state, snapshot }): Item => {
    const changes = changesByItemId.get(id);
    if (changes) return { ...applyChanges(snapshot, changes, userId), syncState: 'pending' };
    // The snapshot was parsed for this call alone, and copying it would double the time of a full load.
    return Object.assign(snapshot, { syncState: state === 'rejected' ? 'rejected' : 'synced' } as const);
  });
}

export async function saveItemRows(connection: Connection, rows: readonly ItemRow[]): Promise<void> {
  await connection
    .insert(items)
    .select(sql`select value ->> 'id', value ->> 'state', value -> 'snapshot' ${fromJsonRows(rows)}`)
    .onConflictDoUpdate({ target: items.id, set: { state: sql`excluded.state`, snapshot: sql`excluded.snapshot` } });
}

export async function markStoredItemsUnverified(connection: Connection): Promise<void> {
  await connection.update(items).set({ state: 'unverified' }).where(eq(items.state, 'stored'));
}

export async function deleteItemRows(connection: Connection, itemIds: readonly string[]): Promise<void> {
  await connection.delete(items).where(isInList(items.id, itemIds));
}

export async function deleteAcknowledgedItemRows(connection: Connection): Promise<void> {
  await connection.delete(items).where(inArray(items.state, ['stored', 'unverified']));
}
