import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite, SqliteConnection, SqlValue } from './types';

async function openDatabase(fileName: string): Promise<SqliteConnection> {
  // expo-sqlite otherwise shares a connection by file name, which would mix the transactions of two callers.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  return {
    execute: (script) => database.execAsync(script),
    async query(source, parameters) {
      const statement = await database.prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

export function createSqliteAdapter(): Sqlite {
  return { openDatabase, deleteDatabase: (fileName) => deleteDatabaseAsync(fileName) };
}
