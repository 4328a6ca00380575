import type { StoreApi } from 'zustand/vanilla';

import { compareDates } from '@/domain/dates';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  type ArchivedItem,
  type ArchiveManifest,
  buildAttachmentPath,
  CHECKSUMS_PATH,
  MANIFEST_PATH,
  toArchivedItem,
} from '@/domain/export/archiveManifest';
import { buildCsv } from '@/domain/export/csv';
import type { IsoDate, Item } from '@/domain/item';
import { MAX_ARCHIVE_PDF_SIZE_BYTES } from '@/domain/limits';
import { getNextDueDate } from '@/domain/schedule';
import type { FilePath } from '@/platform/files/types';
import type { Platform } from '@/platform/types';
import type { Attachment, AttachmentService } from '@/services/attachments/types';
import { createFileExchange, type FileExchangeDependencies } from '@/services/files/fileExchange';
import type { ItemService } from '@/services/items/types';

import { createZipWriter } from './zipWriter';

export interface ArchiveContents {
  pdfCount: number;
  pdfSizeBytes: number;
  /** PDFs that must be downloaded first. */
  remotePdfCount: number;
}

export interface ArchiveOptions {
  /** Receives the share of PDFs written, from 0 to 1. */
  onProgress?(progress: number): void;
  signal?: AbortSignal;
}

export interface ExportService {
  shareCsv(): Promise<void>;
  getArchiveContents(): Promise<ArchiveContents>;
  /** Shares nothing unless every PDF is on this phone or can be downloaded. Resolves without sharing when aborted. */
  shareArchive(options?: ArchiveOptions): Promise<void>;
}

interface Dependencies extends FileExchangeDependencies {
  platform: FileExchangeDependencies['platform'] & Pick<Platform, 'clock'>;
  today: { store: Pick<StoreApi<{ today: IsoDate }>, 'getState'> };
  items: Pick<ItemService, 'listItems'>;
  attachments: Pick<AttachmentService, 'listAllAttachments' | 'getLocalPath'>;
}

function throwAbortError(): never {
  throw new Error('archive export was aborted');
}

function waitForAbort(signal: AbortSignal | undefined): Promise<null> {
  return new Promise((resolve) => signal?.addEventListener('abort', () => resolve(null)));
}

function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value, null, 2));
}

function sumSizes(pdfs: Attachment[]): number {
  return pdfs.reduce((sum, pdf) => sum + pdf.sizeBytes, 0);
}

export function createExportService(dependencies: Dependencies): ExportService {
  const { platform, today, items, attachments } = dependencies;
  const fileExchange = createFileExchange(dependencies);
  const getToday = (): IsoDate => today.store.getState().today;
  const buildFileName = (): string => `Foredue ${getToday()}`;

  async function listSortedItems(): Promise<Item[]> {
    const date = getToday();
    return (await items.listItems())
      .map((item) => ({ item, dueDate: getNextDueDate(item, date) }))
      .sort((first, second) => compareDates(first.dueDate, second.dueDate))
      .map(({ item }) => item);
  }

  async function listAttachmentsOf(itemList: Item[]): Promise<Attachment[]> {
    const itemIds = new Set(itemList.map((item) => item.id));
    return (await attachments.listAllAttachments()).filter(({ itemId }) => itemIds.has(itemId));
  }

  async function writeArchive(destination: FilePath, { onProgress, signal }: ArchiveOptions): Promise<void> {
    const abortPromise = waitForAbort(signal);
    const itemList = await listSortedItems();
    const pdfs = await listAttachmentsOf(itemList);
    if (sumSizes(pdfs) > MAX_ARCHIVE_PDF_SIZE_BYTES) {
      throw new RangeError(`pdfSizeBytes must be at most ${MAX_ARCHIVE_PDF_SIZE_BYTES}, got ${sumSizes(pdfs)}`);
    }
    const zip = createZipWriter(platform.files, destination);
    const archivedItemsById = new Map<string, ArchivedItem>(
      itemList.map((item) => [item.id, toArchivedItem(item, [])]),
    );

    for (const [index, pdf] of pdfs.entries()) {
      // Cancelling does not wait for a slow download.
      const localPath = (await Promise.race([abortPromise, attachments.getLocalPath(pdf)])) ?? throwAbortError();
      const { name, pageCount, createdAt } = pdf;
      const archivedItem = archivedItemsById.get(pdf.itemId);
      const path = buildAttachmentPath(index + 1, archivedItem?.name ?? '', name);
      const sizeBytes = await zip.addFile(path, localPath);
      archivedItem?.attachments.push({ path, name, pageCount, sizeBytes, createdAt });
      onProgress?.((index + 1) / pdfs.length);
    }

    const manifest: ArchiveManifest = {
      format: ARCHIVE_FORMAT,
      version: ARCHIVE_VERSION,
      exportedAt: new Date(platform.clock.getTime()).toISOString(),
      items: [...archivedItemsById.values()],
    };
    await zip.addBytes(MANIFEST_PATH, encodeJson(manifest));
    await zip.addBytes(CHECKSUMS_PATH, encodeJson(zip.getChecksums()));
    await zip.close();
    if (signal?.aborted) throwAbortError();
  }

  return {
    async shareCsv() {
      const csv = buildCsv(await listSortedItems(), getToday());
      await fileExchange.shareFile({
        name: buildFileName(),
        extension: 'csv',
        writeFile: (path) => platform.files.write(path, csv),
      });
    },
    async getArchiveContents() {
      const pdfs = await listAttachmentsOf(await items.listItems());
      return {
        pdfCount: pdfs.length,
        pdfSizeBytes: sumSizes(pdfs),
        remotePdfCount: pdfs.filter((pdf) => !pdf.isOnDevice).length,
      };
    },
    async shareArchive(options = {}) {
      try {
        await fileExchange.shareFile({
          name: buildFileName(),
          extension: 'zip',
          writeFile: (path) => writeArchive(path, options),
        });
      } catch (error) {
        if (!options.signal?.aborted) throw error;
      }
    },
  };
}
