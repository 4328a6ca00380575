export type DatabaseErrorCode = 'storage_full' | 'database_error' | 'database_too_new';

export class DatabaseError extends Error {
  constructor(
    readonly code: DatabaseErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'DatabaseError';
  }
}

/** Classifies a driver's error. expo-sqlite reports SQLITE_FULL only through SQLite's own message. */
export function toDatabaseError(driverError: unknown): DatabaseError {
  const message = String(driverError);
  return new DatabaseError(message.includes('database or disk is full') ? 'storage_full' : 'database_error', message);
}
