import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import { deleteUploadsInStates, UNSENT_STATES } from '@/database/queries/attachments';
import type { Platform } from '@/platform/types';
import { deleteTemporaryFiles } from '@/services/files/temporaryFiles';
import type { ItemService } from '@/services/items/types';
import { createSerialRunner } from '@/services/serialRunner';
import type { SyncEngine } from '@/services/sync/types';
import type { ErasureScope } from '@/services/types';

import { createAttachmentDownloads } from './attachmentDownloads';
import { createAttachmentEditor } from './attachmentEditor';
import { createAttachmentRepository, type RepositoryDependencies } from './attachmentRepository';
import { createLostItems } from './lostItems';
import { createTransferClient } from './transferClient';
import type { Attachment, AttachmentService, UploadStatus } from './types';
import { createUploadQueue } from './uploadQueue';
import { createUploadScheduler } from './uploadScheduler';

interface Dependencies extends RepositoryDependencies {
  platform: Platform;
  api: Pick<ApiClient, 'sdk' | 'getRequestHeaders' | 'toApiError'>;
  items: ItemService;
  sync: Pick<SyncEngine, 'events' | 'addTask' | 'requestSync'>;
}

export function createAttachmentService(dependencies: Dependencies): AttachmentService {
  const { platform, items, sync } = dependencies;
  const { logger } = platform;
  const repository = createAttachmentRepository(dependencies);
  const parts = { ...dependencies, repository, transferClient: createTransferClient(dependencies) };
  const downloads = createAttachmentDownloads(parts);
  const queue = createUploadQueue(parts);
  const uploads = createUploadScheduler({ queue, sync, logger });
  const editor = createAttachmentEditor({
    ...parts,
    onQueueChange() {
      uploads.resetBackoff();
      sync.requestSync();
    },
  });
  const store = createStore<UploadStatus>(() => ({ unsentCount: 0, isUploading: false, failedUpload: null }));

  const statusRefresh = createSerialRunner(() =>
    repository.readUploadStatus().then(store.setState, (error) => logger.logError('attachments.status_failed', error)),
  );
  const fileCleanup = createSerialRunner(() =>
    repository.deleteUnusedFiles().catch((error: unknown) => logger.logError('attachments.cleanup_failed', error)),
  );

  // Registered here, not in `start`, so that they also serve an engine that was not started.
  sync.events.on('started', queue.markPullStart);
  sync.addTask(async ({ triggers }) => {
    await queue.reconcileQueue();
    await statusRefresh.run();
    downloads.startDownloads();
    uploads.startUploads(triggers);
  });

  async function listAttachments(itemId: string): Promise<Attachment[]> {
    const item = await items.getItem(itemId);
    return item ? repository.listAttachments([item]) : [];
  }

  async function clearData(scope: ErasureScope): Promise<void> {
    await deleteTemporaryFiles(platform);
    if (scope === 'all') await platform.files.delete(repository.directory);
    if (scope !== 'synced') return;
    await repository.writeQueue((connection) => deleteUploadsInStates(connection, ['sent']));
    await repository.deleteFilesExcept((await repository.readQueue()).uploads);
  }

  return {
    ...editor,
    ...createLostItems({ ...parts, editor }),
    store,
    events: repository.events,
    async start() {
      downloads.resumeDownloads();
      uploads.resumeUploads();
      items.events.on('removed', fileCleanup.run);
      repository.events.on('changed', statusRefresh.run);
      sync.events.on('completed', statusRefresh.run);
    },
    async stop() {
      items.events.off('removed', fileCleanup.run);
      repository.events.off('changed', statusRefresh.run);
      sync.events.off('completed', statusRefresh.run);
      await Promise.all([uploads.suspendUploads(), downloads.suspendDownloads()]);
      await Promise.all([fileCleanup.waitForIdle(), statusRefresh.waitForIdle()]);
    },
    clearData,
    listAttachments,
    listAllAttachments: async () => repository.listAttachments(await repository.listAllItems()),
    getLocalPath: downloads.getLocalPath,
    async downloadItemAttachments(itemId) {
      const attachments = await listAttachments(itemId);
      for (const attachment of attachments) await downloads.getLocalPath(attachment);
      return repository.listStoredPdfs(attachments);
    },
    async countUnsentPdfs() {
      const { uploads: rows } = await repository.readQueue();
      return (await repository.listStoredPdfs(rows.filter(({ state }) => UNSENT_STATES.includes(state)))).length;
    },
    countUnsentChanges: async () => (await repository.readQueue()).changes.filter(({ isSent }) => !isSent).length,
    waitForUploads: uploads.waitForUploads,
    waitForDownloads: downloads.waitForDownloads,
  };
}
