import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ReminderSubject } from '@/domain/reminders/types';

/** The delivery record. It has no foreign key to `items`, so that an item that leaves and returns is not repeated. */
export const reminders = sqliteTable('reminders', {
  key: text('key').primaryKey(),
  itemId: text('item_id').notNull(),
  eventDate: text('event_date').notNull(),
  fireAt: integer('fire_at').notNull(),
  sent: integer('sent', { mode: 'boolean' }).notNull(),
});

/** Holds each item's latest "Remind me tomorrow" until it is delivered. */
export const snoozes = sqliteTable('snoozes', {
  itemId: text('item_id').primaryKey(),
  subject: text('subject').$type<ReminderSubject>().notNull(),
  eventDate: text('event_date').notNull(),
  date: text('date').notNull(),
});

/** The invites and other members' items that this phone has seen, so that each is announced at most once. */
export const knownFamilyIds = sqliteTable('known_family_ids', {
  id: text('id').primaryKey(),
});
