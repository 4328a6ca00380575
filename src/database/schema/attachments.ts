import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ItemFields } from '@/domain/item';

// The PDFs that the server holds are listed in each item's snapshot. These tables hold only what differs from it.

/** Has no foreign key to `items`: a PDF that was never uploaded outlives its item. */
export const attachmentUploads = sqliteTable('attachment_uploads', {
  key: text('key').primaryKey(),
  itemId: text('item_id').notNull(),
  name: text('name').notNull(),
  pageCount: integer('page_count'),
  sizeBytes: integer('size_bytes').notNull(),
  createdAt: text('created_at').notNull(),
  /**
   * - `waiting`: queued.
   * - `failed`: refused by the server, until the user retries.
   * - `orphaned`: its item left the phone, and the user is offered a copy.
   * - `sent`: accepted, and shown from here until the next pull lists it.
   * - `unverified`: the server had it before it was restored from a backup.
   */
  state: text('state', { enum: ['waiting', 'failed', 'orphaned', 'sent', 'unverified'] }).notNull(),
  /** The server's reason for the last failed attempt. */
  failureCode: text('failure_code'),
  /** Enough of the item to offer an orphaned PDF as a new one. */
  itemFields: text('item_fields', { mode: 'json' })
    .$type<Pick<ItemFields, 'kind' | 'category' | 'name' | 'nextDate'>>()
    .notNull(),
});

/** The latest rename or deletion of each PDF. */
export const attachmentChanges = sqliteTable('attachment_changes', {
  key: text('key').primaryKey(),
  /** Null for a deletion. */
  name: text('name'),
  /** A sent rename stays until the next pull reflects it. A sent deletion stays, to be repeated after a restore. */
  isSent: integer('is_sent', { mode: 'boolean' }).notNull(),
});
