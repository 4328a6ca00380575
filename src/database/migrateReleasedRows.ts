import { migrateReleasedChanges } from '@/domain/sync/migrateReleasedChanges';
import { migrateReleasedItem, type ReleasedItem } from '@/domain/sync/migrateReleasedItem';
import { compactSnapshot } from '@/domain/sync/snapshotFormat';
import type { ItemChange, ItemSnapshot } from '@/domain/sync/types';
import type { SqliteConnection } from '@/platform/sqlite/types';

import { splitIntoBatches } from './batching';
import { groupChangesByItemId } from './queries/outbox';

// Plain SQL, because the Drizzle schema describes the latest version and this runs at version 2.
const SELECT_ITEMS = 'SELECT snapshot FROM items WHERE json_valid(snapshot)';
const SELECT_CHANGES = `SELECT id, item_id, updated_at, changed_fields FROM outbox
  WHERE json_valid(changed_fields) ORDER BY sequence`;
const UPDATE_ITEMS = `UPDATE items SET snapshot = value -> 'snapshot', timestamps = value -> 'timestamps'
  FROM json_each(?) WHERE items.id = value ->> 'id'`;
const UPDATE_CHANGES = `UPDATE outbox SET changed_fields = value -> 'changedFields'
  FROM json_each(?) WHERE outbox.id = value ->> 'id'`;

/** Converts the snapshots and queued changes of release 1.0. The next sync replaces each snapshot with the server's. */
export async function migrateReleasedRows(connection: SqliteConnection, userId: string): Promise<void> {
  const changes = (await connection.query(SELECT_CHANGES, [])).map(
    ([id, itemId, updatedAt, json]) =>
      ({ id, itemId, updatedAt, changedFields: JSON.parse(String(json)) }) as ItemChange,
  );
  const changesByItemId = groupChangesByItemId(changes);

  for (const batch of splitIntoBatches(await connection.query(SELECT_ITEMS, []))) {
    const releasedItems: (ItemSnapshot & ReleasedItem)[] = batch.map(([json]) => JSON.parse(String(json)));
    const rows = releasedItems.map((item) => {
      const { changeHistory, ...snapshot } = { ...item, ...migrateReleasedItem(item) };
      const attachments = snapshot.attachments.map((attachment) => ({ ...attachment, uploadedBy: null }));
      const timestamps = { initial: Date.parse(item.updatedAt), byPath: {} };
      return { id: item.id, snapshot: compactSnapshot({ ...snapshot, attachments }), timestamps };
    });
    const migratedChanges = releasedItems.flatMap((item) =>
      migrateReleasedChanges(item, changesByItemId.get(item.id) ?? [], userId),
    );
    await connection.query(UPDATE_ITEMS, [JSON.stringify(rows)]);
    await connection.query(UPDATE_CHANGES, [JSON.stringify(migratedChanges)]);
  }

  await connection.execute(`
    DELETE FROM outbox WHERE changed_fields = '{}';
    UPDATE sync_state SET has_all_items = last_synced_at IS NOT NULL;
    UPDATE sync_notices SET item_id = id WHERE kind <> 'serverRestored';
  `);
}
