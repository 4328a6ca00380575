// The files in `testing/` were written by release 1.0. Never regenerate them: phones hold files like them.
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

async function openFixture(fileName: string): Promise<void> {
  directory = mkdtempSync(path.join(tmpdir(), 'foredue-stored-format-'));
  copyFileSync(path.join(__dirname, 'testing', fileName), path.join(directory, getDatabaseFileName(USER_ID)));
  database = await openDatabase({ userId: USER_ID, platform: { sqlite: createFakeSqlite(directory) } });
}

afterEach(async () => {
  await database.close();
  rmSync(directory, { recursive: true });
});

describe('a version 1 database', () => {
  beforeEach(() => openFixture('version-1.sqlite'));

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
      hasAllItems: true,
      schemaKey: null,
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

describe('the changes that version 1 queued', () => {
  beforeEach(() => openFixture('version-1-queued.sqlite'));

  async function listQueuedFields(itemName: string): Promise<unknown[]> {
    const item = (await database.read((connection) => listItems(connection))).find(({ name }) => name === itemName);
    const changes = await database.read((connection) => listChanges(connection, [item!.id]));
    return changes.map((change) => change.changedFields);
  }

  test('a new price becomes a step, and leaves the first price', async () => {
    const step = { amountMinor: 3500, currency: 'EUR', cycle: 'monthly', cycleInterval: 1 };

    expect(await listQueuedFields('Gym')).toEqual([{ priceChanges: { '2027-01-11': step } }]);
  });

  test('a renewal records its own charge, and not the synced one before it', async () => {
    const charges = { '2027-01-05': expect.objectContaining({ state: 'paid', amountMinor: 80_000 }) };

    expect(await listQueuedFields('Rent')).toEqual([expect.objectContaining({ nextDate: '2027-02-05', charges })]);
  });

  test('a cancellation gets its date, and keeps the automatic charges before it', async () => {
    const charge = expect.objectContaining({ amountMinor: 1000, source: 'assumed' });

    expect(await listQueuedFields('Music')).toEqual([
      {
        nextDate: '2027-01-20',
        billingDay: 20,
        dateEstimated: false,
        cancelled: true,
        cancellationDate: '2027-01-11',
        charges: { '2026-11-20': charge, '2026-12-20': charge },
      },
    ]);
  });

  test('a new item is created before its renewal', async () => {
    expect(await listQueuedFields('Loan')).toMatchObject([
      { name: 'Loan', nextDate: '2027-01-02' },
      { nextDate: '2027-02-02', charges: { '2027-01-02': { amountMinor: 20_000 } } },
    ]);
  });
});
