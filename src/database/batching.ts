import { sql, type SQL } from 'drizzle-orm/sql';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

// SQLite accepts 32,766 parameters per statement; this leaves room for 65 columns.
const MAX_ROWS_PER_STATEMENT = 500;

/** Splits rows for multi-row inserts. No rows give no batch, which Drizzle's `values` would refuse. */
export function splitIntoBatches<T>(rows: readonly T[]): T[][] {
  const batchCount = Math.ceil(rows.length / MAX_ROWS_PER_STATEMENT);
  return Array.from({ length: batchCount }, (_, index) =>
    rows.slice(index * MAX_ROWS_PER_STATEMENT, (index + 1) * MAX_ROWS_PER_STATEMENT),
  );
}

/** Like Drizzle's `inArray`, with one parameter for any number of values. */
export function isInList(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/**
 * A FROM clause with one row per element, as the JSON column `value`. For thousands of rows, one parameter is much
 * faster than Drizzle's `values`. The ORDER BY also keeps SQLite from reading a following ON CONFLICT as a join.
 */
export function fromJsonRows(rows: readonly object[]): SQL {
  return sql`from json_each(${JSON.stringify(rows)}) order by key`;
}
