import { customType, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { compactSnapshot, expandSnapshot } from '@/domain/sync/snapshotFormat';
import type { ChangedFields, ContentPatch, ItemSnapshot, SyncNoticeKind, WriteTimestamps } from '@/domain/sync/types';

const snapshotColumn = customType<{ data: ItemSnapshot; driverData: string }>({
  dataType: () => 'text',
  toDriver: (snapshot) => JSON.stringify(compactSnapshot(snapshot)),
  fromDriver: (json) => expandSnapshot(JSON.parse(json)),
});

/**
 * What the server last held for each item; the item on screen is this snapshot with the outbox applied.
 * The snapshot is one JSON value because no query filters on a field, and parsing it is much faster than
 * mapping one column per field in JavaScript.
 */
export const items = sqliteTable(
  'items',
  {
    id: text('id').primaryKey(),
    /**
     * - `new`: made on this phone and not acknowledged yet.
     * - `rejected`: a new item that the server refused.
     * - `stored`: the server has it, or the profile has no account.
     * - `unverified`: the server had it before it was restored from a backup.
     */
    state: text('state', { enum: ['new', 'rejected', 'stored', 'unverified'] }).notNull(),
    snapshot: snapshotColumn('snapshot').notNull(),
    timestamps: text('timestamps', { mode: 'json' })
      .$type<WriteTimestamps>()
      .notNull()
      .default({ initial: 0, byPath: {} }),
  },
  (table) => [index('items_state').on(table.state)],
);

/** Has no foreign key to `items`: unsent changes outlive the erasure of synced items. */
export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    id: text('id').notNull().unique(),
    itemId: text('item_id').notNull(),
    updatedAt: text('updated_at').notNull(),
    changedFields: text('changed_fields', { mode: 'json' }).$type<ChangedFields>().notNull(),
    deviceTime: integer('device_time'),
  },
  (table) => [index('outbox_item_id').on(table.itemId)],
);

/** Holds at most one row. */
export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  cursor: text('cursor'),
  lastSyncedAt: text('last_synced_at'),
  /** The offset with which every change in the outbox is stamped. */
  clockOffsetMs: integer('clock_offset_ms').notNull().default(0),
  hasAllItems: integer('has_all_items', { mode: 'boolean' }).notNull().default(false),
  /** The `ITEM_SCHEMA_KEY` with which the snapshots were pulled. Any other value causes a pull from the start. */
  schemaKey: text('schema_key'),
});

export const syncNotices = sqliteTable('sync_notices', {
  id: text('id').primaryKey(),
  kind: text('kind').$type<SyncNoticeKind>().notNull(),
  itemName: text('item_name'),
  code: text('code'),
  itemId: text('item_id'),
  lostValues: text('lost_values', { mode: 'json' }).$type<ContentPatch>(),
});

/** Items that a restored server does not give this user, until the user copies or discards them. */
export const lostItems = sqliteTable('lost_items', {
  id: text('id').primaryKey(),
  snapshot: snapshotColumn('snapshot').notNull(),
});

/** The user's items that were erased, so that one which a restored server returns is erased again. */
export const erasedItems = sqliteTable('erased_items', {
  id: text('id').primaryKey(),
  updatedAt: text('updated_at').notNull(),
});

/** The text of stored values that were not valid JSON. Nothing reads it; it is kept for a manual rescue. */
export const corruptValues = sqliteTable('corrupt_values', {
  tableName: text('table_name').notNull(),
  rowId: text('row_id').notNull(),
  value: text('value').notNull(),
});

/** The items that a move copied from another profile. They are saved with the copies, so a repeated move skips both. */
export const movedItems = sqliteTable('moved_items', {
  itemId: text('item_id').primaryKey(),
  moveId: text('move_id').notNull(),
  sourceItemId: text('source_item_id').notNull(),
});
