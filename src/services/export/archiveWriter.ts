import {
  type ArchivedAttachment,
  buildAttachmentPath,
  formatArchivedItem,
  formatManifestStart,
  MANIFEST_END,
  MANIFEST_PATH,
} from '@/domain/export/archiveManifest';
import type { IsoTimestamp, Item } from '@/domain/item';
import type { FilePath, Files } from '@/platform/files/types';
import type { Attachment } from '@/services/attachments/types';
import { createProgressCallback, type ProgressOptions } from '@/services/import/progress';

import { createZipWriter } from './zipWriter';

export interface ArchiveInput {
  items: Item[];
  pdfs: Attachment[];
  settings: object;
  mutedItemIds: readonly string[];
  exportedAt: IsoTimestamp;
  /** Downloads the PDF if necessary. */
  getLocalPath(pdf: Attachment): Promise<FilePath>;
}

function* listManifestParts(input: ArchiveInput, pdfsByItemId: Map<string, ArchivedAttachment[]>): Generator<string> {
  const mutedItemIds = new Set(input.mutedItemIds);
  yield formatManifestStart(input.exportedAt, input.settings);
  for (const [index, item] of input.items.entries()) {
    const line = formatArchivedItem(item, pdfsByItemId.get(item.id) ?? [], mutedItemIds.has(item.id));
    yield index === 0 ? line : `,\n${line}`;
  }
  yield MANIFEST_END;
}

/** Writes the PDFs and then the manifest, in pieces. Rejects once `signal` is aborted. */
export async function writeArchive(
  files: Pick<Files, 'append' | 'readChunk'>,
  destination: FilePath,
  input: ArchiveInput,
  { onProgress, signal }: ProgressOptions,
): Promise<void> {
  const reportProgress = createProgressCallback({ signal });
  // Cancelling does not wait for a slow download.
  const abortPromise = new Promise<null>((resolve) => signal?.addEventListener('abort', () => resolve(null)));
  const zip = createZipWriter(files, destination, () => reportProgress(0));
  const namesByItemId = new Map(input.items.map(({ id, name }) => [id, name]));
  const pdfsByItemId = new Map<string, ArchivedAttachment[]>();

  for (const [index, pdf] of input.pdfs.entries()) {
    const localPath = await Promise.race([abortPromise, input.getLocalPath(pdf)]);
    if (localPath === null) throw new Error('archive export was aborted');
    const { itemId, name, pageCount, createdAt } = pdf;
    const path = buildAttachmentPath(index + 1, namesByItemId.get(itemId) ?? '', name);
    const sizeBytes = await zip.addFile(path, localPath);
    pdfsByItemId.set(itemId, [...(pdfsByItemId.get(itemId) ?? []), { path, name, pageCount, sizeBytes, createdAt }]);
    onProgress?.((index + 1) / input.pdfs.length);
  }
  await zip.addText(MANIFEST_PATH, listManifestParts(input, pdfsByItemId));
  await zip.close();
}
