import type { Item } from '@/domain/item';
import { createTemporaryPath } from '@/services/files/temporaryFiles';
import type { ImportReceipt, ImportSource } from '@/services/import/importService';

import type { ChosenFile } from '../fakes/filePicker';
import type { TestDevice } from './createTestDevice';

export async function attachPdf(device: TestDevice, item: Item, name: string, bytes: Uint8Array): Promise<void> {
  const path = createTemporaryPath(device.platform, '.pdf');
  await device.platform.files.write(path, bytes);
  await device.userServices.attachments.addAttachment(item.id, { path, name, pageCount: 1, sizeBytes: bytes.length });
}

export async function readPdfs(device: TestDevice): Promise<{ name: string; bytes: Uint8Array }[]> {
  const { attachments } = device.userServices;
  return Promise.all(
    (await attachments.listAllAttachments()).map(async (pdf) => ({
      name: pdf.name,
      bytes: await device.platform.files.readBytes(await attachments.getLocalPath(pdf)),
    })),
  );
}

export async function exportArchive(device: TestDevice): Promise<Uint8Array> {
  await device.userServices.exporter.shareArchive();
  const file = device.platform.share.records.at(-1)?.file;
  if (!file) throw new Error('shareArchive shared no file');
  return file.bytes;
}

/** Picks and reads a file, and returns the first thing that it offers. */
export async function pickSource(device: TestDevice, content: ChosenFile['content']): Promise<ImportSource> {
  const { importer } = device.userServices;
  device.platform.filePicker.queueFile({ name: 'picked', content });
  const [source] = await importer.readSources(await importer.pickFiles());
  if (!source) throw new Error('readSources resolved with no source');
  return source;
}

/** Imports every item of the archive and its settings. */
export async function importArchive(device: TestDevice, bytes: Uint8Array): Promise<ImportReceipt> {
  const source = await pickSource(device, bytes);
  const entries = source.type === 'archive' ? source.archive.entries : [];
  try {
    return await device.userServices.importer.importEntries(source, entries, { restoresSettings: true });
  } finally {
    await device.userServices.importer.releaseFiles([source.file]);
  }
}
