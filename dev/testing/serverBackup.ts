import { dropDatabase, queryDatabase, replaceDatabaseName } from '../server/database';
import { runServerCommand } from '../server/serverProcess';
import type { TestServer } from '../server/startServer';

/**
 * Copies the test server's database, runs `changeData`, then restores the copy and rotates the epoch, as the
 * documented restore does. The attachment directory is left as it is.
 */
export async function restoreServerAfter<T>(server: TestServer, changeData: () => Promise<T>): Promise<T> {
  const name = new URL(server.databaseUrl).pathname.slice(1);
  const backupName = `${name}_backup`;
  const maintenanceUrl = replaceDatabaseName(server.databaseUrl, 'postgres');

  // PostgreSQL copies only a database that has no connections.
  await server.kill();
  await queryDatabase(maintenanceUrl, `CREATE DATABASE ${backupName} TEMPLATE ${name}`);
  try {
    await server.restart();
    return await changeData();
  } finally {
    await server.kill();
    await dropDatabase(server.databaseUrl);
    await queryDatabase(maintenanceUrl, `ALTER DATABASE ${backupName} RENAME TO ${name}`);
    await runServerCommand('rotate-epoch', server.environment);
    await server.restart();
  }
}
