import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildItem } from '@/domain/testing/buildItem';

import { createFakeSqlite } from '../../dev/fakes/sqlite';
import { openDatabase, type Database } from './database';
import { deleteItemRows, saveItemRows } from './queries/items';
import { appendChanges } from './queries/outbox';
import { getSyncState, updateSyncState } from './queries/syncState';

let directory: string;
let database: Database;

const openUserDatabase = (userId: string): Promise<Database> =>
  openDatabase({ userId, platform: { sqlite: createFakeSqlite(directory) } });

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'foredue-database-'));
  database = await openUserDatabase('user-1');
});

afterEach(async () => {
  await database.close();
  rmSync(directory, { recursive: true });
});

test('a failed write does not roll back one that overlaps it', async () => {
  const failedWrite = database.write(async (connection) => {
    await updateSyncState(connection, { cursor: 'lost' });
    throw new Error('interrupted');
  });
  const write = database.write((connection) => updateSyncState(connection, { clockOffsetMs: 5 }));

  await Promise.allSettled([failedWrite, write]);

  expect(await database.read(getSyncState)).toMatchObject({ cursor: null, clockOffsetMs: 5 });
});

test("each user's data is in a file of their own", async () => {
  await database.write((connection) => updateSyncState(connection, { cursor: 'first user' }));
  const otherDatabase = await openUserDatabase('user-2');

  const { cursor } = await otherDatabase.read(getSyncState);
  await otherDatabase.close();

  expect(cursor).toBeNull();
});

test("an error does not quote the user's text", async () => {
  const change = { id: 'change-1', itemId: 'item-1', updatedAt: '', changedFields: { notes: 'secret' } };

  await expect(database.write((connection) => appendChanges(connection, [change, change]))).rejects.toMatchObject({
    code: 'database_error',
    message: 'SqliteError: UNIQUE constraint failed: outbox.id',
  });
});

test('a deleted item leaves no trace in the files', async () => {
  const snapshot = buildItem({ documentNumber: 'C01X00T47' });
  await database.write((connection) =>
    saveItemRows(connection, [{ id: snapshot.id, state: 'stored', snapshot, timestamps: { initial: 0, byPath: {} } }]),
  );

  await database.write((connection) => deleteItemRows(connection, [snapshot.id]));
  await database.close();

  const contents = readdirSync(directory).map((fileName) => readFileSync(path.join(directory, fileName), 'latin1'));
  expect(contents.map((content) => content.includes('C01X00T47'))).toEqual([false]);
});

test('erase leaves no file', async () => {
  await database.erase();

  expect(readdirSync(directory)).toEqual([]);
});
