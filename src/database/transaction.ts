import type { SqliteConnection } from '@/platform/sqlite/types';

/** Commits the statements of `operation` together, or none of them. */
export async function runTransaction<T>(connection: SqliteConnection, operation: () => Promise<T>): Promise<T> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and this statement's error would hide the cause.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
