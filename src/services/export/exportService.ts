import type { StoreApi } from 'zustand/vanilla';

import { compareDates } from '@/domain/dates';
import type { CsvFormat } from '@/domain/export/csv';
import type { IsoDate, Item } from '@/domain/item';
import { MAX_ARCHIVE_PDF_SIZE_BYTES } from '@/domain/limits';
import { getNextDueDate } from '@/domain/schedule';
import type { Platform } from '@/platform/types';
import type { Attachment, AttachmentService } from '@/services/attachments/types';
import {
  createFileExchange,
  type FileExchangeDependencies,
  type ShareFileRequest,
} from '@/services/files/fileExchange';
import { parseArchivedSettings } from '@/services/import/archiveSettings';
import { createProgressCallback, type ProgressOptions } from '@/services/import/progress';
import type { ItemService } from '@/services/items/types';
import type { SettingsService } from '@/services/settings/settingsService';

const CSV_BATCH_SIZE = 50;

export interface ArchiveContents {
  pdfCount: number;
  pdfSizeBytes: number;
  /** PDFs that must be downloaded first. */
  remotePdfCount: number;
}

export interface ExportService {
  /** Resolves without sharing when aborted. */
  shareCsv(format: CsvFormat, options?: ProgressOptions): Promise<void>;
  getArchiveContents(): Promise<ArchiveContents>;
  /** Shares nothing unless every PDF is on this phone or can be downloaded. Resolves without sharing when aborted. */
  shareArchive(options?: ProgressOptions): Promise<void>;
}

interface Dependencies extends FileExchangeDependencies {
  platform: FileExchangeDependencies['platform'] & Pick<Platform, 'clock'>;
  today: { store: Pick<StoreApi<{ today: IsoDate }>, 'getState'> };
  items: Pick<ItemService, 'listItems'>;
  attachments: Pick<AttachmentService, 'listAllAttachments' | 'getLocalPath'>;
  settings: Pick<SettingsService, 'store' | 'getLocalizer'>;
}

function sumSizes(pdfs: Attachment[]): number {
  return pdfs.reduce((sum, pdf) => sum + pdf.sizeBytes, 0);
}

export function createExportService(dependencies: Dependencies): ExportService {
  const { platform, today, items, attachments, settings } = dependencies;
  const fileExchange = createFileExchange(dependencies);
  const getToday = (): IsoDate => today.store.getState().today;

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

  async function shareUnlessAborted(request: ShareFileRequest, signal: AbortSignal | undefined): Promise<void> {
    try {
      await fileExchange.shareFile(request);
    } catch (error) {
      if (!signal?.aborted) throw error;
    }
  }

  return {
    shareCsv(format, options = {}) {
      const date = getToday();
      const writeFile: ShareFileRequest['writeFile'] = async (path) => {
        const { buildCsvHeader, buildCsvRows } = await import('@/domain/export/csv');
        const reportProgress = createProgressCallback(options);
        const itemList = await listSortedItems();
        await platform.files.write(path, buildCsvHeader(format));
        for (let index = 0; index < itemList.length; index += CSV_BATCH_SIZE) {
          const rows = buildCsvRows(format, itemList.slice(index, index + CSV_BATCH_SIZE), date);
          await platform.files.append(path, new TextEncoder().encode(rows));
          await reportProgress(index / itemList.length);
        }
      };
      const name = settings.getLocalizer().t(`transfer.export.csv.fileNames.${format}`, { date });
      return shareUnlessAborted({ name, extension: 'csv', writeFile }, options.signal);
    },
    async getArchiveContents() {
      const pdfs = await listAttachmentsOf(await items.listItems());
      return {
        pdfCount: pdfs.length,
        pdfSizeBytes: sumSizes(pdfs),
        remotePdfCount: pdfs.filter((pdf) => !pdf.isOnDevice).length,
      };
    },
    shareArchive(options = {}) {
      const writeFile: ShareFileRequest['writeFile'] = async (path) => {
        const { writeArchive } = await import('./archiveWriter');
        const itemList = await listSortedItems();
        const pdfs = await listAttachmentsOf(itemList);
        if (sumSizes(pdfs) > MAX_ARCHIVE_PDF_SIZE_BYTES) {
          throw new RangeError(`pdfSizeBytes must be at most ${MAX_ARCHIVE_PDF_SIZE_BYTES}, got ${sumSizes(pdfs)}`);
        }
        const state = settings.store.getState();
        const input = {
          items: itemList,
          pdfs,
          settings: parseArchivedSettings(state) ?? {},
          mutedItemIds: state.mutedItemIds,
          exportedAt: new Date(platform.clock.getTime()).toISOString(),
          getLocalPath: (pdf: Attachment) => attachments.getLocalPath(pdf),
        };
        await writeArchive(platform.files, path, input, options);
      };
      return shareUnlessAborted({ name: `Foredue ${getToday()}`, extension: 'zip', writeFile }, options.signal);
    },
  };
}
