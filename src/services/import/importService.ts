import type { Archive } from '@/domain/import/archive';
import { ImportError } from '@/domain/import/errors';
import { scaleProgress } from '@/domain/import/files/progress';
import type { TextEncoding } from '@/domain/import/files/textEncodings';
import type { SourceContent } from '@/domain/import/importSource';
import type { ImportEntry } from '@/domain/import/types';
import type { Item } from '@/domain/item';
import { getUndoPatch } from '@/domain/itemPatch';
import type { PickedFile } from '@/platform/filePicker/types';
import type { AttachmentService, NewItemWithPdfs } from '@/services/attachments/types';
import { createFileExchange, type FileExchangeDependencies } from '@/services/files/fileExchange';
import { createTemporaryPath } from '@/services/files/temporaryFiles';
import { ItemError } from '@/services/items/ItemError';
import type { ItemService, ItemUpdate } from '@/services/items/types';
import type { SettingsService } from '@/services/settings/settingsService';

import { extractPdfs } from './archivePdfs';
import { type ArchivedSettings, parseArchivedSettings } from './archiveSettings';
import { createProgressCallback, type ProgressOptions } from './progress';

/** Android's providers give CSV files a dozen different types, so the content decides. */
const PICKER_MIME_TYPES = ['*/*'];

export type ImportSource = SourceContent & {
  file: PickedFile;
  /** The user's answer, for a file that is not UTF-8. */
  encoding?: TextEncoding;
};

export interface ImportOptions {
  /** Also applies the settings that an archive holds. */
  restoresSettings?: boolean;
  /** Receives the fraction done, from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** What an import did, as needed to undo it. */
export interface ImportReceipt {
  createdItemIds: string[];
  undoUpdatesById: Map<string, ItemUpdate>;
  previousSettings: ArchivedSettings | null;
}

export interface ImportService {
  /** Resolves with the app's own copies, which `releaseFiles` deletes, and with none when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  releaseFiles(files: PickedFile[]): Promise<void>;
  /** Writes nothing. Rejects with `ImportError` when a file is unusable. */
  readSources(files: PickedFile[], options?: ProgressOptions & { encoding?: TextEncoding }): Promise<ImportSource[]>;
  hasSettings(source: ImportSource): boolean;
  /** Imports all of `entries` or none. */
  importEntries(source: ImportSource, entries: ImportEntry[], options?: ImportOptions): Promise<ImportReceipt>;
  undoImport(receipt: ImportReceipt): Promise<void>;
}

interface Dependencies extends FileExchangeDependencies {
  items: Pick<ItemService, 'createItems' | 'getItem' | 'updateItemsById'>;
  attachments: Pick<AttachmentService, 'createItemsWithPdfs'>;
  settings: Pick<SettingsService, 'store' | 'update'>;
}

export function createImportService(dependencies: Dependencies): ImportService {
  const { platform, items, attachments, settings } = dependencies;
  const { files } = platform;
  const fileExchange = createFileExchange(dependencies);

  const readSources: ImportService['readSources'] = async (pickedFiles, { encoding, ...options } = {}) => {
    const { readSourceContents } = await import('@/domain/import/importSource');
    const reportProgress = createProgressCallback(options);
    const sources: ImportSource[] = [];
    for (const [index, file] of pickedFiles.entries()) {
      const read = (offset: number, length: number): Promise<Uint8Array> => files.readChunk(file.path, offset, length);
      const onProgress = scaleProgress(reportProgress, index / pickedFiles.length, (index + 1) / pickedFiles.length);
      try {
        const contents = await readSourceContents({ sizeBytes: file.sizeBytes, read }, { encoding, onProgress });
        sources.push(...contents.map((content) => ({ ...content, file, encoding })));
      } catch (cause) {
        if (!(cause instanceof ImportError)) throw cause;
        throw new ImportError(cause.code, { ...cause.details, fileName: file.name }, { cause });
      }
    }
    return sources;
  };

  /** Every PDF is extracted and checked before the first write, so a damaged one or a full disk changes nothing. */
  async function createArchivedItems(
    archive: Archive,
    entries: ImportEntry[],
    options: ImportOptions,
  ): Promise<Item[]> {
    const directory = createTemporaryPath(platform);
    try {
      const newItems: NewItemWithPdfs[] = [];
      for (const entry of entries) {
        newItems.push({ fields: entry.fields, pdfs: await extractPdfs(platform, archive, entry, directory) });
        if (entry.attachments.length > 0) options.onProgress?.(newItems.length / entries.length / 2);
      }
      return await attachments.createItemsWithPdfs(newItems, (count) =>
        options.onProgress?.((1 + count / entries.length) / 2),
      );
    } finally {
      await files.delete(directory);
    }
  }

  async function restoreArchive(
    archive: Archive,
    entries: ImportEntry[],
    options: ImportOptions,
  ): Promise<ImportReceipt> {
    const createdItemIds = (await createArchivedItems(archive, entries, options)).map(({ id }) => id);
    const currentSettings = settings.store.getState();
    const restoredSettings = options.restoresSettings ? parseArchivedSettings(archive.settings) : null;
    const mutedIds = createdItemIds.filter((_, index) => entries[index]?.isMuted);
    if (restoredSettings || mutedIds.length > 0) {
      await settings.update({ ...restoredSettings, mutedItemIds: [...currentSettings.mutedItemIds, ...mutedIds] });
    }
    const previousSettings = restoredSettings && parseArchivedSettings(currentSettings);
    return { createdItemIds, undoUpdatesById: new Map(), previousSettings };
  }

  async function importRows(entries: ImportEntry[], { onProgress }: ImportOptions): Promise<ImportReceipt> {
    const newItems = entries.filter(({ update }) => !update).map(({ fields }) => fields);
    const patchesById = new Map(entries.flatMap(({ update }) => (update ? [[update.itemId, update.patch]] : [])));
    const undoUpdatesById = new Map<string, ItemUpdate>();
    for (const [itemId, patch] of patchesById) {
      const before = await items.getItem(itemId);
      if (before) undoUpdatesById.set(itemId, (current) => getUndoPatch(before, patch, current));
    }
    const createdItems =
      patchesById.size > 0
        ? await items.updateItemsById(patchesById, newItems)
        : await items.createItems(newItems, (count) => onProgress?.(count / newItems.length));
    return { createdItemIds: createdItems.map(({ id }) => id), undoUpdatesById, previousSettings: null };
  }

  return {
    pickFiles: () => fileExchange.pickFiles(PICKER_MIME_TYPES),
    async releaseFiles(pickedFiles) {
      await Promise.all(pickedFiles.map(({ path }) => files.delete(path)));
    },
    readSources,
    hasSettings: (source) => source.type === 'archive' && parseArchivedSettings(source.archive.settings) !== null,
    async importEntries(source, entries, options = {}) {
      try {
        return await (source.type === 'archive'
          ? restoreArchive(source.archive, entries, options)
          : importRows(entries, options));
      } catch (cause) {
        const isOverLimit = cause instanceof ItemError && cause.code === 'item_limit_reached';
        throw isOverLimit ? new ImportError('itemLimit', {}, { cause }) : cause;
      }
    },
    async undoImport({ createdItemIds, undoUpdatesById, previousSettings }) {
      const deletions = createdItemIds.map((id): [string, ItemUpdate] => [id, { deleted: true }]);
      await items.updateItemsById(new Map([...deletions, ...undoUpdatesById]));
      if (previousSettings) await settings.update(previousSettings);
    },
  };
}
