import type { SqliteConnection } from '@/platform/sqlite/types';

import { DatabaseError } from './DatabaseError';
import { runTransaction } from './transaction';

/**
 * Applies the scripts after `PRAGMA user_version`, each in one transaction with its version number. An entry of
 * `dataMigrations` runs after the script of its version, in the same transaction.
 */
export async function applyMigrations(
  connection: SqliteConnection,
  scripts: readonly string[],
  dataMigrations: Record<number, () => Promise<void>> = {},
): Promise<void> {
  const rows = await connection.query('PRAGMA user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > scripts.length) {
    throw new DatabaseError('database_too_new', `user_version must be at most ${scripts.length}, got ${storedVersion}`);
  }
  for (const [index, script] of scripts.entries()) {
    if (index < storedVersion) continue;
    await runTransaction(connection, async () => {
      await connection.execute(script);
      await dataMigrations[index + 1]?.();
      await connection.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
