import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

/** The Drizzle handle that query functions take as their first parameter. */
export type Connection = SqliteRemoteDatabase;
