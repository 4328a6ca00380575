import { and, eq, notInArray, sql } from 'drizzle-orm/sql';
import { getTableName } from 'drizzle-orm/table';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { buildNotice, type SyncNotice } from '@/domain/sync/types';

import { isInList } from './batching';
import type { Connection } from './connection';
import { deleteItemRows, listItemRows } from './queries/items';
import { deleteLostSnapshots } from './queries/lostItems';
import { deleteChanges } from './queries/outbox';
import { saveNotices } from './queries/syncNotices';
import { updateSyncState } from './queries/syncState';
import { attachmentUploads } from './schema/attachments';
import { corruptValues, items, lostItems, outbox, syncNotices } from './schema/items';

const NAME_PATTERN = /"name":"([^"\\]+)"/;

/** Copies each value of `column` that is not JSON to `corrupt_values`, and returns the ids of their rows. */
async function copyCorruptValues(connection: Connection, id: SQLiteColumn, column: SQLiteColumn): Promise<string[]> {
  const rows = await connection
    .insert(corruptValues)
    .select(
      sql`select ${getTableName(column.table)}, ${id}, ${column} from ${column.table} where not json_valid(${column})`,
    )
    .returning({ id: corruptValues.rowId });
  return rows.map((row) => row.id);
}

async function setAsideItems(connection: Connection, hasAccount: boolean): Promise<SyncNotice[]> {
  const itemIds = [
    ...(await copyCorruptValues(connection, items.id, items.snapshot)),
    ...(await copyCorruptValues(connection, items.id, items.timestamps)),
  ];
  if (itemIds.length === 0) return [];
  const rows = await connection
    .select({ id: items.id, state: items.state, json: sql<string>`${items.snapshot}` })
    .from(items)
    .where(isInList(items.id, itemIds));
  await deleteItemRows(connection, itemIds);
  await updateSyncState(connection, { schemaKey: null, hasAllItems: false });
  return rows.map(({ id, state, json }) =>
    buildNotice({
      id: `${id}/corrupt`,
      kind: 'itemCorrupt',
      itemName: NAME_PATTERN.exec(json)?.[1] ?? null,
      code: hasAccount && state !== 'rejected' ? null : 'unrecoverable',
    }),
  );
}

async function setAsideChanges(connection: Connection): Promise<SyncNotice[]> {
  const changeIds = await copyCorruptValues(connection, outbox.id, outbox.changedFields);
  if (changeIds.length === 0) return [];
  const changes = await connection.select({ itemId: outbox.itemId }).from(outbox).where(isInList(outbox.id, changeIds));
  await deleteChanges(connection, changeIds);
  // A new item without a change would never be sent. As a rejected one, its next save sends it whole.
  const hasNoChange = notInArray(items.id, connection.select({ id: outbox.itemId }).from(outbox));
  await connection
    .update(items)
    .set({ state: 'rejected' })
    .where(and(eq(items.state, 'new'), hasNoChange));

  const itemIds = changes.map((change) => change.itemId);
  const rowsById = new Map((await listItemRows(connection, { itemIds })).map((row) => [row.id, row]));
  return itemIds.map((itemId) => {
    const row = rowsById.get(itemId);
    const kind = row?.state === 'rejected' ? 'itemRejected' : 'changeCorrupt';
    return buildNotice({ id: itemId, kind, itemId, itemName: row?.snapshot.name ?? null, code: 'corrupt_change' });
  });
}

/** These values only describe another row, so their loss needs no notice. Returns their count. */
async function setAsideDescriptions(connection: Connection): Promise<number> {
  const noticeIds = await copyCorruptValues(connection, syncNotices.id, syncNotices.lostValues);
  await connection.update(syncNotices).set({ lostValues: null }).where(isInList(syncNotices.id, noticeIds));

  const uploadKeys = await copyCorruptValues(connection, attachmentUploads.key, attachmentUploads.itemFields);
  const itemFields = sql`json_object('kind', 'document', 'category', 'other', 'name', name, 'nextDate', null)`;
  await connection.update(attachmentUploads).set({ itemFields }).where(isInList(attachmentUploads.key, uploadKeys));

  const lostItemIds = await copyCorruptValues(connection, lostItems.id, lostItems.snapshot);
  await deleteLostSnapshots(connection, lostItemIds);
  return noticeIds.length + uploadKeys.length + lostItemIds.length;
}

/** Removes every stored value that is not valid JSON, leaves notices, and returns how many there were. */
export async function setAsideCorruptValues(connection: Connection, hasAccount: boolean): Promise<number> {
  const notices = [...(await setAsideItems(connection, hasAccount)), ...(await setAsideChanges(connection))];
  await saveNotices(connection, notices);
  return notices.length + (await setAsideDescriptions(connection));
}
