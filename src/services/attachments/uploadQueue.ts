import { ApiError, hasApiErrorCode } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import {
  deleteSentRenames,
  deleteUploads,
  markChangeSent,
  orphanUploads,
  updateUpload,
  type ChangeRow,
  type UploadRow,
} from '@/database/queries/attachments';
import type { Platform } from '@/platform/types';
import type { ItemService } from '@/services/items/types';

import type { AttachmentRepository } from './attachmentRepository';
import type { TransferClient } from './transferClient';

export interface SendResult {
  /** Whether the server changed, so that another pull is due. */
  hasSent: boolean;
  /** Whether a request failed in a way that a later attempt may not. */
  needsRetry: boolean;
}

/** The uploads, renames and deletions that the server does not have yet. */
export interface UploadQueue {
  /** Call it when a sync run starts: only what was sent before then is certain to be in its pull. */
  markPullStart(): void;
  /** Drops what the last pull has made redundant. Call it only after a complete pull. */
  reconcileQueue(): Promise<void>;
  sendQueue(signal: AbortSignal): Promise<SendResult>;
}

interface Dependencies {
  repository: AttachmentRepository;
  transferClient: TransferClient;
  platform: Pick<Platform, 'files' | 'logger'>;
  api: Pick<ApiClient, 'sdk'>;
  items: Pick<ItemService, 'getItem'>;
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

function isPermanentClientError(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false;
  return error.status >= 400 && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

/** A 5xx can concern one PDF alone, so the others are still tried. Any other failure would repeat for each. */
function isServerError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== null && error.status >= 500;
}

export function createUploadQueue({ repository, transferClient, platform, api, items }: Dependencies): UploadQueue {
  const { readQueue, writeQueue } = repository;
  const { files, logger } = platform;
  const keysSentSincePullStart = new Set<string>();

  async function reconcileQueue(): Promise<void> {
    // Without the lock, an upload that was saved with its item could be read before that item is published.
    const { uploads, changes } = await repository.runExclusively(readQueue);
    const isPulled = ({ key }: { key: string }): boolean => !keysSentSincePullStart.has(key);
    const renamedKeys = changes
      .filter((change) => change.isSent && change.name !== null && isPulled(change))
      .map(({ key }) => key);
    const storedKeys: string[] = [];
    const missingItemIds: string[] = [];
    for (const upload of uploads.filter(({ state }) => state !== 'orphaned')) {
      const item = await items.getItem(upload.itemId);
      const isListed = item?.attachments.some(({ key }) => key === upload.key);
      if (!item) missingItemIds.push(upload.itemId);
      else if (isListed || (upload.state === 'sent' && isPulled(upload))) storedKeys.push(upload.key);
    }
    if (renamedKeys.length + storedKeys.length + missingItemIds.length > 0) {
      await writeQueue(async (connection) => {
        await deleteSentRenames(connection, renamedKeys);
        await deleteUploads(connection, storedKeys);
        await orphanUploads(connection, missingItemIds);
      });
    }
    await repository.deleteUnusedFiles();
  }

  async function sendChange(change: ChangeRow, signal: AbortSignal): Promise<void> {
    const { key, name } = change;
    try {
      if (name === null) await api.sdk.deleteAttachment({ path: { key }, signal });
      else await api.sdk.renameAttachment({ path: { key }, body: { name }, signal });
    } catch (error) {
      if (!isPermanentClientError(error)) throw error;
      // The PDF is gone, or was never stored: the next pull shows the server's state.
      logger.logError('attachments.change_rejected', error);
    }
    keysSentSincePullStart.add(key);
    await writeQueue((connection) => markChangeSent(connection, change));
  }

  async function sendUpload(upload: UploadRow, signal: AbortSignal): Promise<void> {
    const { key } = upload;
    const path = repository.getPath(key);
    const saveOutcome = (values: Partial<UploadRow>): Promise<void> =>
      writeQueue((connection) => updateUpload(connection, key, values));
    const dropUpload = (): Promise<void> => writeQueue((connection) => deleteUploads(connection, [key]));
    // After a restore, every PDF that the server lacks is queued, whether or not this phone downloaded it.
    if (!(await files.exists(path))) return dropUpload();

    repository.setUploadingKey(key);
    try {
      await transferClient.uploadPdf(upload, path, signal);
      keysSentSincePullStart.add(key);
      await saveOutcome({ state: 'sent', failureCode: null });
    } catch (error) {
      // The user has deleted the PDF meanwhile, on this phone or on another.
      if (!(await files.exists(path)) || hasApiErrorCode(error, 'attachment_deleted')) return await dropUpload();
      if (isPermanentClientError(error)) return await saveOutcome({ state: 'failed', failureCode: error.code });
      if (isServerError(error)) await saveOutcome({ failureCode: error.code });
      throw error;
    } finally {
      repository.setUploadingKey(null);
    }
  }

  async function sendQueue(signal: AbortSignal): Promise<SendResult> {
    const result = { hasSent: false, needsRetry: false };

    async function sendRequest(send: () => Promise<void>): Promise<void> {
      try {
        await send();
        result.hasSent = true;
      } catch (error) {
        if (!isServerError(error)) throw error;
        logger.logError('attachments.request_failed', error);
        result.needsRetry = true;
      }
    }

    const { uploads, changes } = await readQueue();
    // Changes go first, because a deletion frees quota. A rename waits until its PDF is on the server.
    const queuedKeys = new Set(uploads.map((upload) => upload.key));
    for (const change of changes.filter(({ key, isSent }) => !isSent && !queuedKeys.has(key))) {
      await sendRequest(() => sendChange(change, signal));
    }
    for (const upload of uploads.filter(({ state }) => state === 'waiting' || state === 'unverified')) {
      if (signal.aborted) break;
      // Besides a new item's acknowledgement, this waits for a switch to private, so that members never see the PDF.
      const item = await items.getItem(upload.itemId);
      if (item?.syncState === 'synced') await sendRequest(() => sendUpload(upload, signal));
    }
    return result;
  }

  return { markPullStart: () => keysSentSincePullStart.clear(), reconcileQueue, sendQueue };
}
