import { strFromU8, unzipSync } from 'fflate';

import { buildItem } from '@/domain/testing/buildItem';

import { createInMemoryServer } from '../../../dev/inMemoryServer/createInMemoryServer';
import { buildPdf } from '../../../dev/testing/buildPdf';
import { createTestDevice, type TestDevice } from '../../../dev/testing/createTestDevice';
import { attachPdf, exportArchive } from '../../../dev/testing/importExportActions';

let device: TestDevice;

beforeEach(async () => {
  const server = createInMemoryServer();
  device = await createTestDevice({ server, account: server.account });
  device.platform.network.setConnected(false);
});

afterEach(() => device.close());

test('shares a CSV of the items that are not deleted, soonest first, while offline', async () => {
  const { items, exporter } = device.userServices;
  await items.createItems([
    buildItem({ name: 'Later', nextDate: '2099-06-01' }),
    buildItem({ name: 'Deleted', deleted: true }),
    buildItem({ name: 'Sooner', nextDate: '2099-01-01' }),
  ]);

  await exporter.shareCsv('summary');

  const file = device.platform.share.records[0]?.file;
  expect(file?.mimeType).toBe('text/csv');
  expect(file?.content.match(/^\w+(?=,streaming)/gm)).toEqual(['Sooner', 'Later']);
});

test('writes a versioned manifest that points to each PDF', async () => {
  const pdf = await buildPdf();
  await attachPdf(device, await device.userServices.items.createItem(buildItem({ name: 'Flat 3/B' })), 'Lease', pdf);

  const entries = unzipSync(await exportArchive(device));

  expect(entries['attachments/1 Flat 3 B - Lease.pdf']).toEqual(pdf);
  expect(JSON.parse(strFromU8(entries['items.json'] ?? new Uint8Array()))).toMatchObject({
    format: 'foredue-archive',
    version: 2,
    items: [{ name: 'Flat 3/B', attachments: [{ path: 'attachments/1 Flat 3 B - Lease.pdf', name: 'Lease' }] }],
  });
});

test('refuses PDFs that would overflow the 4 GB offsets of a ZIP', async () => {
  const { items, attachments, exporter } = device.userServices;
  const item = await items.createItem(buildItem());
  await device.platform.files.write('cache/huge.pdf', '%PDF-');
  await attachments.addAttachment(item.id, { path: 'cache/huge.pdf', name: 'Huge', pageCount: 1, sizeBytes: 2 ** 32 });

  await expect(exporter.shareArchive()).rejects.toThrow('got 4294967296');
});

test('moves a large PDF in chunks of at most 256 kB', async () => {
  await attachPdf(device, await device.userServices.items.createItem(buildItem()), 'Scan', new Uint8Array(1_000_000));
  const append = jest.spyOn(device.platform.files, 'append');

  await exportArchive(device);

  expect(Math.max(...append.mock.calls.map(([, bytes]) => bytes.length))).toBe(256 * 1024);
});

test('leaves the PDFs of a deleted item out of the archive', async () => {
  const { items, exporter } = device.userServices;
  const item = await items.createItem(buildItem());
  await attachPdf(device, item, 'Lease', await buildPdf());
  await items.updateItem(item.id, { deleted: true });

  expect(await exporter.getArchiveContents()).toEqual({ pdfCount: 0, pdfSizeBytes: 0, remotePdfCount: 0 });
});

test('shares nothing and leaves no file when the export is cancelled', async () => {
  await attachPdf(device, await device.userServices.items.createItem(buildItem()), 'Lease', await buildPdf());
  const controller = new AbortController();

  await device.userServices.exporter.shareArchive({ signal: controller.signal, onProgress: () => controller.abort() });

  expect(device.platform.share.records).toEqual([]);
  expect(device.platform.files.listAllPaths().filter((path) => path.endsWith('.zip'))).toEqual([]);
});

test('ends at once when the export is cancelled during a download', async () => {
  await attachPdf(device, await device.userServices.items.createItem(buildItem()), 'Lease', await buildPdf());
  const controller = new AbortController();
  jest.spyOn(device.userServices.attachments, 'getLocalPath').mockImplementation(() => {
    controller.abort();
    return new Promise(() => undefined);
  });

  await device.userServices.exporter.shareArchive({ signal: controller.signal });

  expect(device.platform.share.records).toEqual([]);
});

test('rejects when the storage is full', async () => {
  await device.userServices.items.createItem(buildItem());
  device.platform.files.isStorageFull = true;

  await expect(device.userServices.exporter.shareArchive()).rejects.toThrow();
  expect(device.platform.share.records).toEqual([]);
});
