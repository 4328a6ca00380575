// `version-1.sqlite` was written by the app at schema version 1. Never regenerate it: phones hold files like it.
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildDocument } from '@/domain/testing/buildItem';

import { createFakeSqlite } from '../../dev/fakes/sqlite';
import { getDatabaseFileName, openDatabase, type Database } from './database';
import { readAttachmentQueue } from './queries/attachments';
import { listItems } from './queries/items';
import { listChanges } from './queries/outbox';
import { selectReminderRecords, selectSnoozes } from './queries/reminders';
import { listNotices } from './queries/syncNotices';
import { getSyncState } from './queries/syncState';

const USER_ID = 'user-1';

let directory: string;
let database: Database;

beforeAll(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'foredue-stored-format-'));
  copyFileSync(path.join(__dirname, 'testing', 'version-1.sqlite'), path.join(directory, getDatabaseFileName(USER_ID)));
  database = await openDatabase({ userId: USER_ID, platform: { sqlite: createFakeSqlite(directory) } });
});

afterAll(async () => {
  await database.close();
  rmSync(directory, { recursive: true });
});

describe('a version 1 database', () => {
  test('gives its synced, pending and rejected items', async () => {
    expect(await database.read((connection) => listItems(connection))).toMatchObject([
      {
        name: 'Rent',
        notes: 'Edited offline',
        syncState: 'pending',
        amountMinor: 80_000,
        priceChanges: { '2027-01-10': { amountMinor: 85_000 } },
      },
      { name: 'Cestovní pas', holderName: 'Tomáš', extraReminderDays: [180], syncState: 'synced' },
      { name: 'Gym', syncState: 'rejected' },
    ]);
  });

  test('gives an item every field of the current version', async () => {
    const [item] = await database.read((connection) => listItems(connection));

    expect(Object.keys(item!).sort()).toEqual(Object.keys(buildDocument()).sort());
  });

  test('keeps its outbox', async () => {
    expect(await database.read(listChanges)).toMatchObject([{ changedFields: { notes: 'Edited offline' } }]);
  });

  test('keeps its cursor', async () => {
    expect(await database.read(getSyncState)).toMatchObject({
      cursor: '1.3',
      lastSyncedAt: '2027-01-10T12:00:00.000Z',
    });
  });

  test('keeps its notices', async () => {
    expect(await database.read(listNotices)).toMatchObject([{ kind: 'itemRejected', itemName: 'Gym' }]);
  });

  test('keeps its unsent PDF and rename', async () => {
    expect(await database.read(readAttachmentQueue)).toMatchObject({
      uploads: [{ name: 'Photo page', state: 'waiting' }],
      changes: [{ name: 'Lease', isSent: false }],
    });
  });

  test('keeps its reminder record', async () => {
    expect(await database.read(selectReminderRecords)).toMatchObject([{ eventDate: '2027-02-15', sent: false }]);
  });

  test('keeps its snooze', async () => {
    expect(await database.read(selectSnoozes)).toMatchObject([{ subject: 'due', date: '2027-01-11' }]);
  });
});
