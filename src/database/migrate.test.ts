import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { SqliteConnection } from '@/platform/sqlite/types';

import { createFakeSqlite } from '../../dev/fakes/sqlite';
import { applyMigrations } from './migrate';
import migrationScripts from './migrations/scripts.json';

const FIRST_SCRIPT = "CREATE TABLE notes (body text); INSERT INTO notes VALUES ('kept');";
const SECOND_SCRIPT = "ALTER TABLE notes ADD author text; INSERT INTO notes VALUES ('added', 'Eva');";
const MIGRATED_ROWS = [
  ['kept', null],
  ['added', 'Eva'],
];

const listNotes = (connection: SqliteConnection): Promise<unknown> => connection.query('SELECT * FROM notes', []);

test('applies only the scripts after the stored version', async () => {
  const connection = await createFakeSqlite().openDatabase('test.db');
  await applyMigrations(connection, [FIRST_SCRIPT]);

  await applyMigrations(connection, [FIRST_SCRIPT, SECOND_SCRIPT]);

  expect(await listNotes(connection)).toEqual(MIGRATED_ROWS);
});

test.each(['ALTER TABLE', 'PRAGMA user_version =', 'COMMIT'])(
  'a migration that is killed at %s runs exactly once at the next launch',
  async (statementStart) => {
    const sqlite = createFakeSqlite();
    const killedConnection = await sqlite.openDatabase('test.db');
    await applyMigrations(killedConnection, [FIRST_SCRIPT]);
    sqlite.setStatementListener((statement) => statement.startsWith(statementStart) && sqlite.killConnections());
    await expect(applyMigrations(killedConnection, [FIRST_SCRIPT, SECOND_SCRIPT])).rejects.toThrow('closed');
    sqlite.setStatementListener(null);

    const connection = await sqlite.openDatabase('test.db');
    await applyMigrations(connection, [FIRST_SCRIPT, SECOND_SCRIPT]);

    expect(await listNotes(connection)).toEqual(MIGRATED_ROWS);
  },
);

test('refuses a database from a newer version of the app', async () => {
  const connection = await createFakeSqlite().openDatabase('test.db');
  await applyMigrations(connection, [FIRST_SCRIPT, SECOND_SCRIPT]);

  await expect(applyMigrations(connection, [FIRST_SCRIPT])).rejects.toMatchObject({ code: 'database_too_new' });
});

test("the bundled scripts are drizzle-kit's SQL files", () => {
  const directory = path.join(__dirname, 'migrations');
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.sql'));

  expect(migrationScripts).toEqual(fileNames.sort().map((name) => readFileSync(path.join(directory, name), 'utf8')));
});
