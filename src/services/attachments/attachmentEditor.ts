import type { Connection } from '@/database/database';
import {
  buildUploadRow,
  deleteUploads,
  insertUploads,
  queueChange,
  updateUpload,
  type UploadRow,
} from '@/database/queries/attachments';
import type { Item, ItemFields } from '@/domain/item';
import { MAX_ATTACHMENTS_PER_ITEM } from '@/domain/limits';
import { toAttachmentName } from '@/domain/scanning/attachmentName';
import { PdfError } from '@/domain/scanning/PdfError';
import type { StagedPdf } from '@/domain/scanning/types';
import type { FilePath } from '@/platform/files/types';
import type { Platform } from '@/platform/types';
import { ItemError } from '@/services/items/ItemError';
import type { ItemService } from '@/services/items/types';

import type { AttachmentRepository } from './attachmentRepository';
import type { AttachmentEditor, ItemCopy, StoredPdf } from './types';

interface Dependencies {
  hasAccount: boolean;
  platform: Pick<Platform, 'files' | 'clock' | 'ids'>;
  repository: AttachmentRepository;
  items: Pick<ItemService, 'getItem' | 'createItems'>;
  /** Called after each action that leaves something to send. */
  onQueueChange(): void;
}

interface CreationOptions {
  placeFile(source: FilePath, destination: FilePath): Promise<void>;
  onProgress?(completedCount: number): void;
  saveRelatedRows?(connection: Connection, itemIds: string[]): Promise<void>;
}

export function createAttachmentEditor(dependencies: Dependencies): AttachmentEditor {
  const { hasAccount, platform, repository, items, onQueueChange } = dependencies;
  const { files } = platform;

  function buildUpload(item: ItemFields & { id: string }, key: string, pdf: StoredPdf): UploadRow {
    const createdAt = new Date(platform.clock.getTime()).toISOString();
    return buildUploadRow(item, { createdAt, ...pdf, key, name: toAttachmentName(pdf.name) }, 'waiting');
  }

  async function addAttachment(itemId: string, pdf: StagedPdf): Promise<void> {
    await repository.runExclusively(async () => {
      const item = await items.getItem(itemId);
      if (!item) throw new ItemError('item_not_found', `itemId ${itemId} is not on this phone`);
      const attachments = await repository.listAttachments([item]);
      if (attachments.length >= MAX_ATTACHMENTS_PER_ITEM) throw new PdfError({ code: 'tooManyAttachments' });
      const upload = buildUpload(item, platform.ids.createId(), pdf);
      await files.move(pdf.path, repository.getPath(upload.key));
      await repository
        .writeQueue((connection) => insertUploads(connection, [upload]))
        .catch(async (error: unknown) => {
          await files.move(repository.getPath(upload.key), pdf.path);
          throw error;
        });
    });
    onQueueChange();
  }

  /** The files come first: a kill before the commit leaves only unused files, which the next sync deletes. */
  async function createItems(
    newItems: ItemCopy[],
    { placeFile, onProgress, saveRelatedRows }: CreationOptions,
  ): Promise<Item[]> {
    const pdfsByItem = newItems.map(({ pdfs }) => pdfs.map((pdf) => ({ pdf, key: platform.ids.createId() })));

    async function saveUploads(connection: Connection, itemIds: string[]): Promise<void> {
      const uploads = itemIds.flatMap((id, index) =>
        pdfsByItem[index]!.map(({ key, pdf }) => buildUpload({ ...newItems[index]!.fields, id }, key, pdf)),
      );
      await insertUploads(connection, uploads);
      await saveRelatedRows?.(connection, itemIds);
    }

    try {
      return await repository.runExclusively(async () => {
        for (const { pdf, key } of pdfsByItem.flat()) await placeFile(pdf.path, repository.getPath(key));
        const fieldsList = newItems.map(({ fields }) => fields);
        return items.createItems(fieldsList, onProgress, saveUploads);
      });
    } catch (error) {
      await repository.deleteUnusedFiles();
      throw error;
    } finally {
      repository.events.emit('changed');
    }
  }

  return {
    addAttachment,
    createItemsWithPdfs: (newItems, onProgress) => createItems(newItems, { placeFile: files.move, onProgress }),
    createItemCopies: (copies, saveRelatedRows) => createItems(copies, { placeFile: files.copy, saveRelatedRows }),
    async renameAttachment({ key }, text) {
      const name = toAttachmentName(text);
      await repository.writeQueue(async (connection) => {
        await updateUpload(connection, key, { name });
        if (hasAccount) await queueChange(connection, key, name);
      });
      onQueueChange();
    },
    async deleteAttachment({ key }) {
      await repository.writeQueue(async (connection) => {
        await deleteUploads(connection, [key]);
        // Even a waiting PDF may be on the server, if the response to its upload was lost.
        if (hasAccount) await queueChange(connection, key, null);
      });
      await files.delete(repository.getPath(key));
      onQueueChange();
    },
    async retryUpload({ key }) {
      await repository.writeQueue((connection) =>
        updateUpload(connection, key, { state: 'waiting', failureCode: null }),
      );
      onQueueChange();
    },
  };
}
