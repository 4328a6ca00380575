import { Mutex } from 'async-mutex';

import { ApiError, hasApiErrorCode } from '@/api/ApiError';
import type { Item } from '@/domain/item';
import type { FilePath } from '@/platform/files/types';
import type { Platform } from '@/platform/types';
import { createTemporaryPath } from '@/services/files/temporaryFiles';
import type { ItemService } from '@/services/items/types';

import type { AttachmentRepository } from './attachmentRepository';
import type { TransferClient } from './transferClient';
import type { Attachment } from './types';

type AttachmentReference = Pick<Attachment, 'key' | 'itemId'>;

export interface AttachmentDownloads {
  getLocalPath(attachment: AttachmentReference): Promise<FilePath>;
  /** Starts downloading personal documents, and on Wi-Fi everything else, without holding up the caller. */
  startDownloads(): void;
  waitForDownloads(): Promise<void>;
  /** Aborts every download and waits for it to end. No other starts until `resumeDownloads`. */
  suspendDownloads(): Promise<void>;
  resumeDownloads(): void;
}

interface Dependencies {
  platform: Pick<Platform, 'files' | 'network' | 'ids' | 'logger'>;
  repository: AttachmentRepository;
  transferClient: TransferClient;
  items: Pick<ItemService, 'getItem' | 'listItems'>;
}

export function createAttachmentDownloads(dependencies: Dependencies): AttachmentDownloads {
  const { platform, repository, transferClient, items } = dependencies;
  const { files, network } = platform;
  const activeDownloads = new Map<string, Promise<void>>();
  const batchMutex = new Mutex();
  let abortController = new AbortController();

  async function downloadAttachment({ key, itemId }: AttachmentReference, signal: AbortSignal): Promise<void> {
    const partialPath = createTemporaryPath(platform, '.pdf');
    try {
      await transferClient.downloadPdf(key, partialPath, signal);
      await repository.runExclusively(async () => {
        // A sync during the download may have taken the item away.
        if (!(await items.getItem(itemId))) throw new ApiError('attachment_not_found', 404);
        await files.move(partialPath, repository.getPath(key));
      });
      repository.events.emit('changed');
    } finally {
      await files.delete(partialPath);
    }
  }

  async function getLocalPath(attachment: AttachmentReference, signal = abortController.signal): Promise<FilePath> {
    const { key } = attachment;
    const path = repository.getPath(key);
    if (await files.exists(path)) return path;
    const activeDownload =
      activeDownloads.get(key) ?? downloadAttachment(attachment, signal).finally(() => activeDownloads.delete(key));
    activeDownloads.set(key, activeDownload);
    await activeDownload;
    return path;
  }

  async function downloadWhile(
    selectedItems: Item[],
    isAllowed: () => Promise<boolean>,
    signal: AbortSignal,
  ): Promise<void> {
    if (selectedItems.length === 0) return;
    for (const attachment of await repository.listAttachments(selectedItems)) {
      if (attachment.isOnDevice) continue;
      if (signal.aborted || !(await isAllowed())) return;
      await getLocalPath(attachment, signal).catch((error: unknown) => {
        if (!hasApiErrorCode(error, 'attachment_not_found')) throw error;
      });
    }
  }

  async function downloadBatch(signal: AbortSignal): Promise<void> {
    const itemsWithPdfs = (await items.listItems()).filter((item) => item.attachments.length > 0);
    const documents = itemsWithPdfs.filter((item) => item.kind === 'document');
    const otherItems = itemsWithPdfs.filter((item) => item.kind !== 'document');
    await downloadWhile(documents, async () => true, signal);
    await downloadWhile(otherItems, () => network.isOnWifi(), signal);
  }

  return {
    getLocalPath: (attachment) => getLocalPath(attachment),
    startDownloads() {
      const { signal } = abortController;
      // A failed batch is repeated after the next sync, and its PDFs still download when they are opened.
      batchMutex
        .runExclusive(() => downloadBatch(signal))
        .catch((error: unknown) => platform.logger.logError('attachments.download_failed', error));
    },
    waitForDownloads: () => batchMutex.runExclusive(() => undefined),
    async suspendDownloads() {
      abortController.abort();
      await Promise.allSettled([batchMutex.runExclusive(() => undefined), ...activeDownloads.values()]);
    },
    resumeDownloads() {
      if (abortController.signal.aborted) abortController = new AbortController();
    },
  };
}
