export type SqlValue = string | number | null;

/** One connection. It does not serialize callers; `Database` does. */
export interface SqliteConnection {
  /** Runs one or more statements that have no parameters. */
  execute(script: string): Promise<void>;
  /** Runs one statement and returns each row as its column values. */
  query(statement: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface Sqlite {
  /** Creates the file if it is missing. */
  openDatabase(fileName: string): Promise<SqliteConnection>;
  /** The file must exist and have no open connection. */
  deleteDatabase(fileName: string): Promise<void>;
}
