import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'drizzle-orm/sql';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { importText } from '@/domain/import/testing/importText';
import { DEFAULT_ITEM_FIELDS, type Item, type ItemFields } from '@/domain/item';
import { buildItem } from '@/domain/testing/buildItem';

import { concatenateBytes } from '../../../dev/fakes/files';
import { createInMemoryServer } from '../../../dev/inMemoryServer/createInMemoryServer';
import { buildPdf } from '../../../dev/testing/buildPdf';
import { listItemNames } from '../../../dev/testing/createSyncDevice';
import { createTestDevice, type TestDevice } from '../../../dev/testing/createTestDevice';
import { attachPdf, exportArchive, importArchive, pickSource, readPdfs } from '../../../dev/testing/transferActions';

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

async function importCsv(text: string, onProgress?: (progress: number) => void): Promise<string[]> {
  return device.userServices.importer.importEntries(
    await pickSource(device, text),
    importText(text).entries,
    onProgress,
  );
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

describe('a table', () => {
  const CSV = 'Name,Due\nGym,2027-02-01\nRent,2027-02-02';

  test('is not written by picking it', async () => {
    await pickSource(device, CSV);

    expect(await listItemNames(device.userServices)).toEqual([]);
  });

  test('is imported with progress up to 1', async () => {
    const onProgress = jest.fn();

    await importCsv(CSV, onProgress);

    expect(await listItemNames(device.userServices)).toEqual(['Gym', 'Rent']);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('is undone without touching other items', async () => {
    await device.userServices.items.createItem(buildItem({ name: 'Older' }));

    await device.userServices.importer.undoImport(await importCsv(CSV));

    expect(await listItemNames(device.userServices)).toEqual(['Older']);
  });

  test('leaves no item behind when the storage fills up halfway', async () => {
    const csv = `Name,Due\n${'Gym,2027-02-01\n'.repeat(3000)}`;

    await expect(importCsv(csv, () => device.platform.sqlite.setStorageFull(true))).rejects.toMatchObject({
      code: 'storage_full',
    });

    device.platform.sqlite.setStorageFull(false);
    await device.restart();
    expect(await listItemNames(device.userServices)).toEqual([]);
  });

  test("is refused when it would exceed the account's limit", async () => {
    await device.userServices.items.createItem(buildItem());

    await expect(importCsv(`Name,Due\n${'Gym,2027-02-01\n'.repeat(10_000)}`)).rejects.toMatchObject({
      code: 'itemLimit',
    });
  });

  test('is refused above 20 MB, and its copy is deleted', async () => {
    await expect(pickSource(device, new Uint8Array(20 * 1024 * 1024 + 1))).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
    expect(listTemporaryPaths()).toEqual([]);
  });
});

test('resolves with null when the user closes the picker', async () => {
  expect(await device.userServices.importer.pickSource()).toBeNull();
});

describe('an archive', () => {
  test('restores every field of an item', async () => {
    const fields: ItemFields = {
      ...DEFAULT_ITEM_FIELDS,
      kind: 'vehicle',
      category: 'leasing',
      name: 'Škoda "Octavia" 🚗',
      amountMinor: 21900,
      currency: 'CZK',
      cycle: 'monthly',
      cycleInterval: 2,
      billingDay: 31,
      startDate: '2026-01-31',
      nextDate: '2027-02-28',
      autoRenew: true,
      reminderDays: 14,
      extraReminderDays: [90, 30],
      noticePeriodCount: 3,
      noticePeriodUnit: 'month',
      termEndDate: '2028-01-31',
      trialEndDate: '2026-02-28',
      lastPaymentDate: '2029-01-31',
      cancelled: true,
      vehiclePlate: '4AB 2291',
      documentNumber: '001',
      holderName: 'Eva',
      notes: '第一行\r\nदूसरी पंक्ति',
    };
    const otherDevice = await createOfflineDevice();
    await otherDevice.userServices.items.createItem(fields);

    await importArchive(device, await exportArchive(otherDevice));

    expect(await device.userServices.items.listItems()).toMatchObject([fields]);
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
    const [, documentId = ''] = await importArchive(device, STORED_ARCHIVE);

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
    {
      fault: 'is an Excel workbook',
      bytes: zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }),
      error: { code: 'unsupportedWorkbook' },
    },
    { fault: 'has no manifest', bytes: zipSync({ 'photo.jpg': strToU8('JFIF') }), error: { code: 'unknownArchive' } },
    {
      fault: 'has a newer version',
      bytes: editArchive((_, manifest) => (manifest.version = 2)),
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
