import { and, eq, inArray, sql } from 'drizzle-orm/sql';

import type { Item } from '@/domain/item';
import { applyChanges } from '@/domain/sync/applyChanges';
import { compactSnapshot } from '@/domain/sync/snapshotFormat';

import { fromJsonRows, isInList } from '../batching';
import type { Connection } from '../connection';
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
export async function listItems(connection: Connection, itemIds?: readonly string[]): Promise<Item[]> {
  const rows = await connection
    .select({ state: items.state, snapshot: items.snapshot })
    .from(items)
    .where(itemIds && isInList(items.id, itemIds));
  const changesByItemId = groupChangesByItemId(await listChanges(connection, itemIds));
  return rows.map(({ state, snapshot }): Item => {
    const changes = changesByItemId.get(snapshot.id);
    if (changes) return { ...applyChanges(snapshot, changes), syncState: 'pending' };
    // The snapshot was parsed for this call alone, and copying it would double the time of a full load.
    return Object.assign(snapshot, { syncState: state === 'rejected' ? 'rejected' : 'synced' } as const);
  });
}

export async function saveItemRows(connection: Connection, rows: readonly ItemRow[]): Promise<void> {
  const compactRows = rows.map((row) => ({ ...row, snapshot: compactSnapshot(row.snapshot) }));
  const columns = sql`value ->> 'id', value ->> 'state', value -> 'snapshot', value -> 'timestamps'`;
  await connection
    .insert(items)
    .select(sql`select ${columns} ${fromJsonRows(compactRows)}`)
    .onConflictDoUpdate({
      target: items.id,
      set: { state: sql`excluded.state`, snapshot: sql`excluded.snapshot`, timestamps: sql`excluded.timestamps` },
    });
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
