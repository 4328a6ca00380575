import { rmSync } from 'node:fs';
import path from 'node:path';

import BetterSqlite from 'better-sqlite3';

import type { Sqlite, SqliteConnection, SqlValue } from '@/platform/sqlite/types';

export interface FakeSqlite extends Sqlite {
  listFileNames(): string[];
  /** Calls `listener` before each statement. An error that it throws fails the statement. */
  setStatementListener(listener: ((statement: string) => void) | null): void;
  /** Stops the open databases from growing, so that SQLite itself reports a full disk. */
  setStorageFull(isFull: boolean): void;
  /** Ends every connection as a killed process does: an open transaction is lost. */
  killConnections(): void;
}

const DEFAULT_MAX_PAGE_COUNT = 4_294_967_294;

/** Real SQLite for Node. Files live in memory and outlast their connections, unless `directory` is given. */
export function createFakeSqlite(directory?: string): FakeSqlite {
  const databases = new Map<string, BetterSqlite.Database>();
  const openConnections = new Set<SqliteConnection>();
  let statementListener: ((statement: string) => void) | null = null;

  async function openDatabase(fileName: string): Promise<SqliteConnection> {
    const database =
      databases.get(fileName) ?? new BetterSqlite(directory ? path.join(directory, fileName) : ':memory:');
    databases.set(fileName, database);

    function checkStatement(statement: string): void {
      statementListener?.(statement);
      if (!openConnections.has(connection)) throw new Error(`connection to ${fileName} is closed`);
    }

    const connection: SqliteConnection = {
      async execute(script) {
        checkStatement(script);
        database.exec(script);
      },
      async query(source, parameters) {
        checkStatement(source);
        const statement = database.prepare<SqlValue[], SqlValue[]>(source);
        if (statement.reader) return statement.raw().all(...parameters);
        statement.run(...parameters);
        return [];
      },
      async close() {
        if (openConnections.delete(connection) && directory) {
          database.close();
          databases.delete(fileName);
        }
      },
    };
    openConnections.add(connection);
    return connection;
  }

  return {
    openDatabase,
    async deleteDatabase(fileName) {
      databases.get(fileName)?.close();
      databases.delete(fileName);
      if (directory) rmSync(path.join(directory, fileName));
    },
    listFileNames: () => [...databases.keys()],
    setStatementListener(listener) {
      statementListener = listener;
    },
    setStorageFull(isFull) {
      // SQLite raises a limit below the current size to that size.
      databases.forEach((database) => database.pragma(`max_page_count = ${isFull ? 1 : DEFAULT_MAX_PAGE_COUNT}`));
    },
    killConnections() {
      openConnections.clear();
      databases.forEach((database) => database.inTransaction && database.exec('ROLLBACK'));
    },
  };
}
