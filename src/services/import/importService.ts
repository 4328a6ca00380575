import { ImportError } from '@/domain/import/errors';
import { readImportTable } from '@/domain/import/importTable';
import type { ImportEntry, ImportTable } from '@/domain/import/types';
import type { Item } from '@/domain/item';
import { MAX_IMPORT_SIZE_BYTES } from '@/domain/limits';
import { PdfError } from '@/domain/scanning/PdfError';
import type { StagedPdf } from '@/domain/scanning/types';
import type { PickedFile } from '@/platform/filePicker/types';
import type { AttachmentService, NewItemWithPdfs } from '@/services/attachments/types';
import { createFileExchange, type FileExchangeDependencies } from '@/services/files/fileExchange';
import { createTemporaryPath } from '@/services/files/temporaryFiles';
import { ItemError } from '@/services/items/ItemError';
import type { ItemService } from '@/services/items/types';
import { inspectPdf } from '@/services/scans/pdfInspection';

import { type ArchiveReader, isZipFile, openArchive } from './archiveReader';

/** Android's providers give CSV files a dozen different types, so the content decides. */
const PICKER_MIME_TYPES = ['*/*'];

export type ImportSource =
  | { type: 'table'; file: PickedFile; table: ImportTable }
  | { type: 'archive'; file: PickedFile; archive: ArchiveReader };

export interface ImportService {
  /** Resolves with null when the user cancels, and rejects with `ImportError` for an unusable file. */
  pickSource(): Promise<ImportSource | null>;
  /** Deletes the app's copy of the picked file. */
  releaseSource(source: ImportSource): Promise<void>;
  /** Imports all of `entries` or none, and returns the new items' ids. `onProgress` runs from 0 to 1. */
  importEntries(
    source: ImportSource,
    entries: ImportEntry[],
    onProgress?: (progress: number) => void,
  ): Promise<string[]>;
  undoImport(itemIds: string[]): Promise<void>;
}

interface Dependencies extends FileExchangeDependencies {
  items: Pick<ItemService, 'createItems' | 'updateItems'>;
  attachments: Pick<AttachmentService, 'createItemsWithPdfs'>;
}

export function createImportService(dependencies: Dependencies): ImportService {
  const { platform, items, attachments } = dependencies;
  const { files } = platform;
  const fileExchange = createFileExchange(dependencies);

  async function readSource(file: PickedFile): Promise<ImportSource> {
    if (await isZipFile(files, file.path))
      return { type: 'archive', file, archive: await openArchive(files, file.path) };
    if (file.sizeBytes > MAX_IMPORT_SIZE_BYTES) throw new ImportError('fileTooLarge');
    return { type: 'table', file, table: readImportTable(await files.readBytes(file.path)) };
  }

  async function extractPdfs(
    archive: ArchiveReader,
    entry: ImportEntry,
    directory: StagedPdf['path'],
  ): Promise<StagedPdf[]> {
    const pdfs: StagedPdf[] = [];
    for (const { path: entryPath, name } of entry.attachments) {
      const path = `${directory}/${platform.ids.createId()}.pdf` as const;
      try {
        await files.write(path, await archive.readPdf(entryPath));
        pdfs.push({ path, name, ...(await inspectPdf(files, path)) });
      } catch (cause) {
        if (!(cause instanceof PdfError || cause instanceof ImportError)) throw cause;
        throw new ImportError('damagedPdf', { rowNumber: entry.rowNumber, name: entry.fields.name }, { cause });
      }
    }
    return pdfs;
  }

  /** Every PDF is extracted and checked before the first write, so a damaged one or a full disk changes nothing. */
  async function restoreArchive(
    archive: ArchiveReader,
    entries: ImportEntry[],
    onProgress?: (progress: number) => void,
  ): Promise<Item[]> {
    const directory = createTemporaryPath(platform);
    try {
      const newItems: NewItemWithPdfs[] = [];
      for (const entry of entries) {
        newItems.push({ fields: entry.fields, pdfs: await extractPdfs(archive, entry, directory) });
        if (entry.attachments.length > 0) onProgress?.(newItems.length / entries.length / 2);
      }
      return await attachments.createItemsWithPdfs(newItems, (count) => onProgress?.((1 + count / entries.length) / 2));
    } finally {
      await files.delete(directory);
    }
  }

  async function importEntries(
    source: ImportSource,
    entries: ImportEntry[],
    onProgress?: (progress: number) => void,
  ): Promise<string[]> {
    try {
      const createdItems =
        source.type === 'archive'
          ? await restoreArchive(source.archive, entries, onProgress)
          : await items.createItems(
              entries.map((entry) => entry.fields),
              (count) => onProgress?.(count / entries.length),
            );
      return createdItems.map((item) => item.id);
    } catch (cause) {
      const isOverLimit = cause instanceof ItemError && cause.code === 'item_limit_reached';
      throw isOverLimit ? new ImportError('itemLimit', {}, { cause }) : cause;
    }
  }

  return {
    async pickSource() {
      const file = await fileExchange.pickFile(PICKER_MIME_TYPES);
      if (!file) return null;
      try {
        return await readSource(file);
      } catch (error) {
        await files.delete(file.path);
        throw error;
      }
    },
    releaseSource: (source) => files.delete(source.file.path),
    importEntries,
    undoImport: (itemIds) => items.updateItems(itemIds, { deleted: true }),
  };
}
