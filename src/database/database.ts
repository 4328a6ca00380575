import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm/errors';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import mitt, { type Emitter } from 'mitt';

import type { Sqlite, SqliteConnection } from '@/platform/sqlite/types';

import type { Connection } from './connection';
import { setAsideCorruptValues } from './corruptValues';
import { toDatabaseError } from './DatabaseError';
import { applyMigrations } from './migrate';
import { migrateReleasedRows } from './migrateReleasedRows';
import migrationScripts from './migrations/scripts.json';
import { runTransaction } from './transaction';

export type { Connection };

/**
 * One user's database. Operations run one at a time, so an operation must not call `read` or `write`, directly or
 * through a service, and must not wait for the network. SQLite's failures are thrown as `DatabaseError`.
 * An operation that reads a corrupt value runs again after that value has been set aside.
 */
export interface Database {
  events: Emitter<{ corruptValuesSetAside: { count: number } }>;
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
  /** Without an account, a corrupt item cannot be pulled again. Defaults to true. */
  hasAccount?: boolean;
  platform: { sqlite: Sqlite };
}

// secure_delete overwrites deleted rows, so that an item made private or erased does not stay in the file.
// page_size applies to a new file only. Launch reads every item, and large pages need fewer reads for that.
const PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA page_size = 32768;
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

async function openConnection(sqlite: Sqlite, userId: string): Promise<SqliteConnection> {
  const driver = await sqlite.openDatabase(getDatabaseFileName(userId)).catch(throwDatabaseError);
  const connection: SqliteConnection = {
    execute: (script) => driver.execute(script).catch(throwDatabaseError),
    query: (statement, parameters) => driver.query(statement, parameters).catch(throwDatabaseError),
    close: () => driver.close(),
  };
  try {
    await connection.execute(PRAGMAS);
    await applyMigrations(connection, migrationScripts, { 2: () => migrateReleasedRows(connection, userId) });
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
export async function openDatabase({ userId, hasAccount = true, platform }: Dependencies): Promise<Database> {
  const sqliteConnection = await openConnection(platform.sqlite, userId);
  const events: Database['events'] = mitt();
  const mutex = new Mutex();
  const connection = drizzle(async (statement, parameters, method) => {
    const rows = await sqliteConnection.query(statement, parameters);
    // For `get`, Drizzle expects the row itself, or undefined.
    return { rows: method === 'get' ? rows[0]! : rows };
  });

  async function runWithRepair<T>(operation: () => Promise<T>): Promise<T> {
    try {
      return await operation();
    } catch (error) {
      // Only JSON.parse throws it here. Checking every row at launch instead would read the file twice.
      if (!(error instanceof SyntaxError)) throw error;
      const count = await runTransaction(sqliteConnection, () => setAsideCorruptValues(connection, hasAccount));
      if (count === 0) throw error;
      events.emit('corruptValuesSetAside', { count });
      return operation();
    }
  }

  function runExclusively<T>(operation: () => Promise<T>): Promise<T> {
    return mutex.runExclusive(() => runWithRepair(operation)).catch(throwUnwrappedError);
  }

  const close = (): Promise<void> => runExclusively(() => sqliteConnection.close());

  return {
    events,
    read: (operation) => runExclusively(() => operation(connection)),
    write: (operation) => runExclusively(() => runTransaction(sqliteConnection, () => operation(connection))),
    close,
    async erase() {
      await close();
      await platform.sqlite.deleteDatabase(getDatabaseFileName(userId));
    },
  };
}
