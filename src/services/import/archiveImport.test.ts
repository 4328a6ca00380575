import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'drizzle-orm/sql';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import type { Item } from '@/domain/item';
import { buildCompleteItem } from '@/domain/testing/buildCompleteItem';
import { buildItem } from '@/domain/testing/buildItem';

import { concatenateBytes } from '../../../dev/fakes/files';
import { createInMemoryServer } from '../../../dev/inMemoryServer/createInMemoryServer';
import { buildPdf } from '../../../dev/testing/buildPdf';
import { listItemNames } from '../../../dev/testing/createSyncDevice';
import { createTestDevice, type TestDevice } from '../../../dev/testing/createTestDevice';
import { attachPdf, exportArchive, importArchive, readPdfs } from '../../../dev/testing/importExportActions';

const STORED_ARCHIVE = Uint8Array.from(readFileSync(path.join(__dirname, 'samples', 'archive-v1.zip')));
const STORED_PDF_PATH = 'attachments/1 Řidičský průkaz - Scan.pdf';

let devices: TestDevice[];
let device: TestDevice;

async function createOfflineDevice(): Promise<TestDevice> {
  const server = createInMemoryServer();
  const newDevice = await createTestDevice({ server, account: server.account });
  newDevice.platform.network.setConnected(false);
  devices.push(newDevice);
  return newDevice;
}

function listTemporaryPaths(): string[] {
  return device.platform.files.listAllPaths().filter((filePath) => filePath.startsWith('cache/'));
}

/** Repacks the stored archive, compressed, after `edit` has changed its entries or its parsed manifest. */
function editArchive(
  edit: (entries: Record<string, Uint8Array>, manifest: { version: number; items: object[] }) => void,
): Uint8Array {
  const entries = unzipSync(STORED_ARCHIVE);
  const manifest = JSON.parse(strFromU8(entries['items.json'] ?? new Uint8Array()));
  edit(entries, manifest);
  return zipSync({ ...entries, 'items.json': strToU8(JSON.stringify(manifest)) });
}

/** Exports the stored archive's items again, and overwrites `text` in the result, whose entries are not compressed. */
async function exportCorruptArchive(text: string, replacement: string): Promise<Uint8Array> {
  const otherDevice = await createOfflineDevice();
  await importArchive(otherDevice, STORED_ARCHIVE);
  const bytes = await exportArchive(otherDevice);
  bytes.set(strToU8(replacement), strFromU8(bytes, true).indexOf(text));
  return bytes;
}

async function listAllItems(): Promise<Item[]> {
  const { items } = device.userServices;
  return [...(await items.listItems()), ...(await items.listDeletedItems())];
}

beforeEach(async () => {
  devices = [];
  device = await createOfflineDevice();
});

afterEach(() => Promise.all(devices.map((openDevice) => openDevice.close())));

describe('an archive', () => {
  test('restores every field of an item', async () => {
    const fields = buildCompleteItem();
    const otherDevice = await createOfflineDevice();
    await otherDevice.userServices.items.createItem(fields);

    await importArchive(device, await exportArchive(otherDevice));

    expect(await device.userServices.items.listItems()).toMatchObject([fields]);
  });

  test('restores a mute under the new id of its item', async () => {
    const otherDevice = await createOfflineDevice();
    const [, mutedItem] = await otherDevice.userServices.items.createItems([buildItem(), buildItem({ name: 'Muted' })]);
    await otherDevice.services.settings.update({ mutedItemIds: [mutedItem!.id] });

    await importArchive(device, await exportArchive(otherDevice));

    const restoredItem = (await listAllItems()).find(({ name }) => name === 'Muted');
    expect(device.services.settings.store.getState().mutedItemIds).toEqual([restoredItem?.id]);
  });

  describe('with settings', () => {
    const SETTINGS = { theme: 'dark', languageOverride: 'cs', defaultCurrency: 'CZK', notifyHour: 18 } as const;
    let archive: Uint8Array;

    beforeEach(async () => {
      const otherDevice = await createOfflineDevice();
      await otherDevice.userServices.items.createItem(buildItem());
      await otherDevice.services.settings.update(SETTINGS);
      archive = await exportArchive(otherDevice);
    });

    test('restores them', async () => {
      await importArchive(device, archive);

      expect(device.services.settings.store.getState()).toMatchObject(SETTINGS);
    });

    test('brings back the earlier ones when it is undone', async () => {
      await device.userServices.importer.undoImport(await importArchive(device, archive));

      expect(device.services.settings.store.getState()).toMatchObject({ theme: 'system', notifyHour: 9 });
    });
  });

  test('of version 1 has its price history turned into steps', async () => {
    const change = {
      field: 'price',
      changedAt: '2026-06-01T10:00:00Z',
      previousAmountMinor: 80000,
      amountMinor: 85000,
    };
    const basis = { previousCurrency: 'EUR', currency: 'EUR', previousCycle: 'monthly', cycle: 'monthly' };
    const archive = editArchive(
      (_, { items }) => (items[0] = { ...items[0], changeHistory: [{ ...change, ...basis }] }),
    );

    await importArchive(device, archive);

    expect((await listAllItems())[0]).toMatchObject({
      amountMinor: 80000,
      priceChanges: { '2026-06-01': { amountMinor: 85000 } },
    });
  });

  test('restores a PDF that contains ZIP signatures', async () => {
    const pdf = concatenateBytes(
      await buildPdf(),
      strToU8(`\n%PK\x03\x04 PK\x07\x08 PK\x01\x02${' '.repeat(100)}\n%%EOF\n`),
    );
    const otherDevice = await createOfflineDevice();
    await attachPdf(otherDevice, await otherDevice.userServices.items.createItem(buildItem()), 'Lease', pdf);

    await importArchive(device, await exportArchive(otherDevice));

    expect(await readPdfs(device)).toEqual([{ name: 'Lease', bytes: pdf }]);
  });

  test('of version 1, as stored, opens with its items private and its PDF', async () => {
    const [, documentId = ''] = (await importArchive(device, STORED_ARCHIVE)).createdItemIds;

    expect(await device.userServices.items.listItems()).toMatchObject([
      { name: 'Rent', amountMinor: 85000, currency: 'EUR', cycle: 'monthly', visibility: 'private', groupId: null },
      { name: 'Řidičský průkaz', kind: 'document', nextDate: '2031-05-20', documentNumber: 'EL 123456' },
    ]);
    expect(await device.userServices.attachments.listAttachments(documentId)).toMatchObject([
      { name: 'Scan', pageCount: 2 },
    ]);
  });

  test('opens after another program has compressed it again', async () => {
    await importArchive(
      device,
      editArchive(() => undefined),
    );

    expect(await listItemNames(device.userServices)).toEqual(['Rent', 'Řidičský průkaz']);
  });

  test('leaves no temporary file', async () => {
    await importArchive(device, STORED_ARCHIVE);

    expect(listTemporaryPaths()).toEqual([]);
  });

  test('opens after macOS has unpacked it and compressed its directory', async () => {
    const entries = Object.entries(unzipSync(STORED_ARCHIVE)).map(([name, bytes]) => [
      `Foredue 2027-01-10/${name.normalize('NFD')}`,
      bytes,
    ]);

    await importArchive(device, zipSync(Object.fromEntries(entries)));

    expect(await readPdfs(device)).toMatchObject([{ name: 'Scan' }]);
  });

  test('leaves no item and no file when its PDF cannot be queued', async () => {
    await device.userServices.database.write((connection) =>
      connection.run(sql`CREATE TRIGGER fail BEFORE INSERT ON attachment_uploads BEGIN SELECT RAISE(ABORT, ''); END`),
    );

    await expect(importArchive(device, STORED_ARCHIVE)).rejects.toMatchObject({ code: 'database_error' });

    await device.restart();
    expect(await listAllItems()).toEqual([]);
    expect(device.platform.files.listAllPaths()).toEqual([]);
  });

  test('is restored whole by a second import after a kill during the first', async () => {
    const { files } = device.platform;
    const { move } = files;
    await new Promise<void>((onKilled) => {
      jest.spyOn(files, 'move').mockImplementationOnce(async (source, destination) => {
        await move(source, destination);
        onKilled();
        await new Promise(() => undefined);
      });
      void importArchive(device, STORED_ARCHIVE);
    });
    await device.restart();

    await importArchive(device, STORED_ARCHIVE);

    expect(await listItemNames(device.userServices)).toEqual(['Rent', 'Řidičský průkaz']);
    expect(await readPdfs(device)).toMatchObject([{ name: 'Scan' }]);
  });

  test('with one changed digit in an amount is refused', async () => {
    const bytes = await exportCorruptArchive('85000', '95000');

    await expect(importArchive(device, bytes)).rejects.toMatchObject({ code: 'damagedFile' });
  });

  test('with one changed byte in a PDF that still opens names its item', async () => {
    const bytes = await exportCorruptArchive('%PDF-1.7', '%PDF-1.6');

    await expect(importArchive(device, bytes)).rejects.toMatchObject({
      code: 'damagedPdf',
      details: { name: 'Řidičský průkaz' },
    });
  });

  test.each([
    { fault: 'is cut short', bytes: STORED_ARCHIVE.slice(0, -40), error: { code: 'damagedFile' } },
    { fault: 'has no manifest', bytes: zipSync({ 'photo.jpg': strToU8('JFIF') }), error: { code: 'unknownArchive' } },
    {
      fault: 'has a newer version',
      bytes: editArchive((_, manifest) => (manifest.version = 3)),
      error: { code: 'newerArchive' },
    },
    {
      fault: 'has an impossible date',
      bytes: editArchive((_, { items }) => (items[1] = { ...items[1], nextDate: '2031-02-30' })),
      error: { code: 'invalidArchiveItem', details: { rowNumber: 2 } },
    },
    {
      fault: 'lacks a PDF',
      bytes: editArchive((entries) => delete entries[STORED_PDF_PATH]),
      error: { code: 'damagedPdf', details: { rowNumber: 2, name: 'Řidičský průkaz' } },
    },
    {
      fault: 'has an overwritten PDF',
      bytes: editArchive((entries) => entries[STORED_PDF_PATH]?.fill(0)),
      error: { code: 'damagedPdf', details: { rowNumber: 2 } },
    },
  ])('that $fault is refused, and nothing is written', async ({ bytes, error }) => {
    await expect(importArchive(device, bytes)).rejects.toMatchObject(error);

    expect(await listAllItems()).toEqual([]);
  });
});
