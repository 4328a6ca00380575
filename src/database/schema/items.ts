import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ChangedFields, ItemSnapshot, SyncNotice } from '@/domain/sync/types';

/**
 * What the server last held for each item; the item on screen is this snapshot with the outbox applied.
 * The snapshot is one JSON value because no query filters on a field, and parsing it is much faster than
 * mapping 33 columns in JavaScript.
 */
export const items = sqliteTable(
  'items',
  {
    id: text('id').primaryKey(),
    /**
     * - `new`: made on this phone and not acknowledged yet.
     * - `rejected`: a new item that the server refused.
     * - `stored`: the server has it.
     * - `unverified`: the server had it before it was restored from a backup.
     */
    state: text('state', { enum: ['new', 'rejected', 'stored', 'unverified'] }).notNull(),
    snapshot: text('snapshot', { mode: 'json' }).$type<ItemSnapshot>().notNull(),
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
  },
  (table) => [index('outbox_item_id').on(table.itemId)],
);

/** Holds at most one row. */
export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  cursor: text('cursor'),
  lastSyncedAt: text('last_synced_at'),
  clockOffsetMs: integer('clock_offset_ms').notNull().default(0),
});

export const syncNotices = sqliteTable('sync_notices', {
  id: text('id').primaryKey(),
  kind: text('kind').$type<SyncNotice['kind']>().notNull(),
  itemName: text('item_name'),
  code: text('code'),
});
