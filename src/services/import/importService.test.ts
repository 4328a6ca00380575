import { buildTablePreview } from '@/domain/import/preview';
import { IMPORT_DATE, importText } from '@/domain/import/testing/importText';
import { buildItem } from '@/domain/testing/buildItem';

import { createInMemoryServer } from '../../../dev/inMemoryServer/createInMemoryServer';
import { listItemNames } from '../../../dev/testing/createSyncDevice';
import { createTestDevice, type TestDevice } from '../../../dev/testing/createTestDevice';
import { pickSource } from '../../../dev/testing/importExportActions';
import type { ImportReceipt } from './importService';

let device: TestDevice;

async function importCsv(text: string, onProgress?: (progress: number) => void): Promise<ImportReceipt> {
  const { importer, items } = device.userServices;
  const { entries } = buildTablePreview(await importText(text), 'spreadsheet', await items.listItems(), IMPORT_DATE);
  return importer.importEntries(await pickSource(device, text), entries, { onProgress });
}

beforeEach(async () => {
  const server = createInMemoryServer();
  device = await createTestDevice({ server, account: server.account });
  device.platform.network.setConnected(false);
});

afterEach(() => device.close());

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

  test('that was imported before changes a price and adds no item', async () => {
    await importCsv('Name,Price,Cycle,Due\nGym,€39,monthly,2027-02-01');

    await importCsv('Name,Price,Cycle,Due\nGym,€42,monthly,2027-02-01');

    expect(await device.userServices.items.listItems()).toMatchObject([
      { amountMinor: 3900, priceChanges: { [IMPORT_DATE]: { amountMinor: 4200 } } },
    ]);
  });

  test('takes a changed price back when it is undone', async () => {
    await importCsv('Name,Price,Cycle,Due\nGym,€39,monthly,2027-02-01');

    await device.userServices.importer.undoImport(await importCsv('Name,Price,Cycle,Due\nGym,€42,monthly,2027-02-01'));

    expect((await device.userServices.items.listItems()).map(({ priceChanges }) => priceChanges)).toEqual([{}]);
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

  test('is refused above 20 MB, with its name', async () => {
    await expect(pickSource(device, new Uint8Array(20 * 1024 * 1024 + 1))).rejects.toMatchObject({
      code: 'fileTooLarge',
      details: { fileName: 'picked' },
    });
  });
});

test('picks no file when the user closes the picker', async () => {
  expect(await device.userServices.importer.pickFiles()).toEqual([]);
});
