import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = `postgresql://${encodeURIComponent(userInfo().username)}@localhost:5432/foredue_dev`;
const MAINTENANCE_DATABASE_NAME = 'postgres';

/** Returns the development database's address. Tests create their own databases in the same cluster. */
export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs one statement on a connection of its own and returns the rows. */
export async function queryDatabase<Row extends object>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const reason = error.message || error.code;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  const databaseName = getDatabaseName(databaseUrl);
  const rows = await queryDatabase(maintenanceUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [databaseName]);
  if (rows.length === 0) {
    await queryDatabase(
      maintenanceUrl,
      `CREATE DATABASE ${escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryDatabase(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    `DROP DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}
