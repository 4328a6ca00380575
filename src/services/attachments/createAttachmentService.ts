import type { ApiClient } from '@/api/client';
import type { Connection } from '@/database/database';
import {
  deleteUpload,
  deleteUploadsInStates,
  queueChange,
  saveUpload,
  UNSENT_STATES,
  updateUpload,
  type UploadRow,
} from '@/database/queries/attachments';
import { DEFAULT_ITEM_FIELDS, type Item, type ItemFields } from '@/domain/item';
import { MAX_ATTACHMENTS_PER_ITEM } from '@/domain/limits';
import { toAttachmentName } from '@/domain/scanning/attachmentName';
import { PdfError } from '@/domain/scanning/PdfError';
import type { StagedPdf } from '@/domain/scanning/types';
import type { Platform } from '@/platform/types';
import { createTemporaryPath, deleteTemporaryFiles } from '@/services/files/temporaryFiles';
import { ItemError } from '@/services/items/ItemError';
import type { ItemEvents, ItemService } from '@/services/items/types';
import type { SyncEngine, SyncTaskContext } from '@/services/sync/types';
import type { ErasureScope } from '@/services/types';

import { createAttachmentDownloads } from './attachmentDownloads';
import {
  createAttachmentRepository,
  getItemFieldsForUpload,
  type RepositoryDependencies,
} from './attachmentRepository';
import { createAttachmentSync } from './attachmentSync';
import { createTransferClient } from './transferClient';
import type { Attachment, AttachmentService, NewItemWithPdfs, OrphanedScan } from './types';

interface Dependencies extends RepositoryDependencies {
  platform: Pick<
    Platform,
    'apiUrl' | 'files' | 'network' | 'clock' | 'ids' | 'camera' | 'images' | 'printer' | 'filePicker'
  >;
  api: Pick<ApiClient, 'sdk' | 'getRequestHeaders' | 'toApiError'>;
  items: ItemService;
  sync: Pick<SyncEngine, 'addTask' | 'addRecoveryTask' | 'requestSync'>;
}

export function createAttachmentService(dependencies: Dependencies): AttachmentService {
  const { platform, api, items, sync } = dependencies;
  const { files } = platform;
  const repository = createAttachmentRepository(dependencies);
  const transferClient = createTransferClient(dependencies);
  const downloads = createAttachmentDownloads({ platform, repository, transferClient, items });
  const attachmentSync = createAttachmentSync({ repository, transferClient, files, api, items });
  let removalPromise: Promise<unknown> = Promise.resolve();

  // Registered here, not in `start`, because a background sync runs without it and must not miss a restore.
  sync.addRecoveryTask(attachmentSync.queueRecovery);
  sync.addTask(async ({ signal }: SyncTaskContext) => {
    await attachmentSync.reconcileQueue();
    downloads.startDownloads();
    if (await attachmentSync.sendQueue(signal)) sync.requestSync();
  });

  function handleRemovedItems({ items: removedItems }: ItemEvents['removed']): void {
    // If this fails, the sync task repeats it.
    removalPromise = Promise.allSettled([
      removalPromise,
      attachmentSync.releaseItems(removedItems.map(({ id }) => id)),
    ]);
  }

  async function listAttachments(itemId: string): Promise<Attachment[]> {
    const item = await items.getItem(itemId);
    return item ? repository.listAttachments([item]) : [];
  }

  function buildUpload(item: ItemFields, { name, pageCount, sizeBytes }: StagedPdf): Omit<UploadRow, 'itemId'> {
    return {
      key: platform.ids.createId(),
      name: toAttachmentName(name),
      pageCount,
      sizeBytes,
      createdAt: new Date(platform.clock.getTime()).toISOString(),
      state: 'waiting',
      failureCode: null,
      itemFields: getItemFieldsForUpload(item),
    };
  }

  async function addAttachment(itemId: string, pdf: StagedPdf): Promise<void> {
    await repository.runExclusively(async () => {
      const item = await items.getItem(itemId);
      if (!item) throw new ItemError('item_not_found', `itemId ${itemId} is not on this phone`);
      const attachments = await repository.listAttachments([item]);
      if (attachments.length >= MAX_ATTACHMENTS_PER_ITEM) throw new PdfError({ code: 'tooManyAttachments' });
      const upload = { ...buildUpload(item, pdf), itemId };
      await files.move(pdf.path, repository.getPath(upload.key));
      await repository
        .writeQueue((connection) => saveUpload(connection, upload))
        .catch(async (error: unknown) => {
          await files.move(repository.getPath(upload.key), pdf.path);
          throw error;
        });
    });
    sync.requestSync();
  }

  /** The files move first: a kill before the commit leaves only unused files, which the next sync deletes. */
  async function createItemsWithPdfs(
    newItems: NewItemWithPdfs[],
    onProgress?: (completedCount: number) => void,
  ): Promise<Item[]> {
    const uploadsByItem = newItems.map(({ fields, pdfs }) =>
      pdfs.map((pdf) => ({ path: pdf.path, upload: buildUpload(fields, pdf) })),
    );
    async function saveUploads(connection: Connection, itemIds: string[]): Promise<void> {
      for (const [index, itemId] of itemIds.entries()) {
        for (const { upload } of uploadsByItem[index] ?? []) await saveUpload(connection, { ...upload, itemId });
      }
    }
    try {
      return await repository.runExclusively(async () => {
        for (const { path, upload } of uploadsByItem.flat()) await files.move(path, repository.getPath(upload.key));
        return items.createItems(
          newItems.map(({ fields }) => fields),
          onProgress,
          saveUploads,
        );
      });
    } catch (error) {
      await repository.deleteUnusedFiles();
      throw error;
    }
  }

  async function addCopy(itemId: string, source: Omit<StagedPdf, 'path'> & { key: string }): Promise<void> {
    const path = createTemporaryPath(platform, '.pdf');
    try {
      await files.copy(repository.getPath(source.key), path);
      await addAttachment(itemId, { ...source, path });
    } finally {
      await files.delete(path);
    }
  }

  async function downloadItemAttachments(itemId: string): Promise<Attachment[]> {
    const attachments = await listAttachments(itemId);
    for (const attachment of attachments) await downloads.getLocalPath(attachment);
    return attachments;
  }

  async function listOrphanedUploads(itemId?: string): Promise<UploadRow[]> {
    const { uploads } = await repository.readQueue();
    return uploads.filter((upload) => upload.state === 'orphaned' && (!itemId || upload.itemId === itemId));
  }

  async function listOrphanedScans(): Promise<OrphanedScan[]> {
    const scans = new Map<string, OrphanedScan>();
    for (const { itemId, itemFields } of await listOrphanedUploads()) {
      scans.set(itemId, { itemId, itemName: itemFields.name });
    }
    return [...scans.values()];
  }

  async function deleteUploads(uploads: UploadRow[]): Promise<void> {
    await repository.writeQueue(async (connection) => {
      for (const { key } of uploads) await deleteUpload(connection, key);
    });
    await repository.deleteUnusedFiles();
  }

  async function keepOrphanedScan(itemId: string): Promise<string> {
    const uploads = await listOrphanedUploads(itemId);
    if (!uploads[0]) throw new ItemError('item_not_found', `itemId ${itemId} has no orphaned PDF`);
    const item = await items.createItem({ ...DEFAULT_ITEM_FIELDS, ...uploads[0].itemFields });
    // A copy has a new key. The old one may be in use, if an upload arrived and only its response was lost.
    for (const upload of uploads) await addCopy(item.id, upload);
    await deleteUploads(uploads);
    return item.id;
  }

  async function clearData(scope: ErasureScope): Promise<void> {
    await deleteTemporaryFiles(platform);
    if (scope === 'all') await files.delete(repository.directory);
    if (scope !== 'synced') return;
    await repository.writeQueue((connection) => deleteUploadsInStates(connection, ['sent', 'unverified']));
    await repository.deleteFilesExcept((await repository.readQueue()).uploads);
  }

  return {
    events: repository.events,
    async start() {
      downloads.resumeDownloads();
      items.events.on('removed', handleRemovedItems);
    },
    async stop() {
      items.events.off('removed', handleRemovedItems);
      await Promise.all([removalPromise, downloads.suspendDownloads()]);
    },
    clearData,
    listAttachments,
    listAllAttachments: async () => repository.listAttachments(await repository.listAllItems()),
    addAttachment,
    createItemsWithPdfs,
    getLocalPath: downloads.getLocalPath,
    async renameAttachment({ key }, text) {
      const name = toAttachmentName(text);
      await repository.writeQueue(async (connection) => {
        await updateUpload(connection, key, { name });
        await queueChange(connection, key, name);
      });
      sync.requestSync();
    },
    async deleteAttachment({ key }) {
      // Even a waiting PDF may be on the server, if the response to its upload was lost.
      await repository.writeQueue(async (connection) => {
        await deleteUpload(connection, key);
        await queueChange(connection, key, null);
      });
      await files.delete(repository.getPath(key));
      sync.requestSync();
    },
    async retryUpload({ key }) {
      await repository.writeQueue((connection) =>
        updateUpload(connection, key, { state: 'waiting', failureCode: null }),
      );
      sync.requestSync();
    },
    async downloadItemAttachments(itemId) {
      await downloadItemAttachments(itemId);
    },
    async copyAttachments(fromItemId, toItemId) {
      for (const attachment of await downloadItemAttachments(fromItemId)) await addCopy(toItemId, attachment);
    },
    async countUnsentPdfs() {
      return (await repository.readQueue()).uploads.filter(({ state }) => UNSENT_STATES.includes(state)).length;
    },
    countUnsentChanges: async () => (await repository.readQueue()).changes.filter(({ isSent }) => !isSent).length,
    waitForDownloads: downloads.waitForDownloads,
    listOrphanedScans,
    keepOrphanedScan,
    discardOrphanedScan: async (itemId) => deleteUploads(await listOrphanedUploads(itemId)),
  };
}
