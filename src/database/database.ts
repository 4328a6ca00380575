import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm/errors';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Sqlite, SqliteConnection } from '@/platform/sqlite/types';

import { toDatabaseError } from './DatabaseError';
import { applyMigrations } from './migrate';
import migrationScripts from './migrations/scripts.json';
import { runTransaction } from './transaction';

/** The Drizzle handle that query functions take as their first parameter. */
export type Connection = SqliteRemoteDatabase;

/**
 * One user's database. Operations run one at a time, so an operation must not call `read` or `write`, directly or
 * through a service, and must not wait for the network. SQLite's failures are thrown as `DatabaseError`.
 */
export interface Database {
  read<T>(operation: (connection: Connection) => Promise<T>): Promise<T>;
  /** Runs `operation` in one transaction. */
  write<T>(operation: (connection: Connection) => Promise<T>): Promise<T>;
  /** Waits for the queued operations, then closes the connection. */
  close(): Promise<void>;
  /** Closes the connection and deletes the file. */
  erase(): Promise<void>;
}

interface Dependencies {
  userId: string;
  platform: { sqlite: Sqlite };
}

// secure_delete overwrites deleted rows, so that an item made private or erased does not stay in the file.
const PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

function throwDatabaseError(driverError: unknown): never {
  throw toDatabaseError(driverError);
}

/** Drizzle's wrapper quotes the statement's parameters, which hold the user's text, so only its cause is thrown. */
function throwUnwrappedError(error: unknown): never {
  throw error instanceof DrizzleQueryError ? error.cause : error;
}

async function openConnection(sqlite: Sqlite, fileName: string): Promise<SqliteConnection> {
  const driver = await sqlite.openDatabase(fileName).catch(throwDatabaseError);
  const connection: SqliteConnection = {
    execute: (script) => driver.execute(script).catch(throwDatabaseError),
    query: (statement, parameters) => driver.query(statement, parameters).catch(throwDatabaseError),
    close: () => driver.close(),
  };
  try {
    await connection.execute(PRAGMAS);
    await applyMigrations(connection, migrationScripts);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export function getDatabaseFileName(userId: string): string {
  return `foredue-${userId}.db`;
}

/** Opens the user's own database file and migrates it to the current version. */
export async function openDatabase({ userId, platform }: Dependencies): Promise<Database> {
  const fileName = getDatabaseFileName(userId);
  const sqliteConnection = await openConnection(platform.sqlite, fileName);
  const mutex = new Mutex();
  const connection = drizzle(async (statement, parameters, method) => {
    const rows = await sqliteConnection.query(statement, parameters);
    // For `get`, Drizzle expects the row itself, or undefined.
    return { rows: method === 'get' ? rows[0]! : rows };
  });

  function runExclusively<T>(operation: () => Promise<T>): Promise<T> {
    return mutex.runExclusive(operation).catch(throwUnwrappedError);
  }

  const close = (): Promise<void> => runExclusively(() => sqliteConnection.close());

  return {
    read: (operation) => runExclusively(() => operation(connection)),
    write: (operation) => runExclusively(() => runTransaction(sqliteConnection, () => operation(connection))),
    close,
    async erase() {
      await close();
      await platform.sqlite.deleteDatabase(fileName);
    },
  };
}
