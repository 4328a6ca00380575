import { ApiError, hasApiErrorCode } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import {
  deleteSentChanges,
  deleteUpload,
  deleteUploadsInStates,
  markChangeSent,
  orphanUploads,
  saveUpload,
  updateUpload,
  type ChangeRow,
  type UploadRow,
} from '@/database/queries/attachments';
import type { Files } from '@/platform/files/types';
import type { ItemService } from '@/services/items/types';

import { getItemFieldsForUpload, type AttachmentRepository } from './attachmentRepository';
import type { TransferClient } from './transferClient';

export interface AttachmentSync {
  /** Drops what the last pull has made redundant. Call it only right after a complete pull. */
  reconcileQueue(): Promise<void>;
  /** Resolves with whether the server changed, so that another pull is due. */
  sendQueue(signal: AbortSignal): Promise<boolean>;
  /** Deletes the synced PDFs of items that left the phone, and marks their unsent ones as orphaned. */
  releaseItems(itemIds: string[]): Promise<void>;
  /** Queues every local PDF that a server restored from a backup may have lost. */
  queueRecovery(): Promise<void>;
}

interface Dependencies {
  repository: AttachmentRepository;
  transferClient: TransferClient;
  files: Pick<Files, 'exists'>;
  api: Pick<ApiClient, 'sdk'>;
  items: Pick<ItemService, 'getItem' | 'listItems'>;
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** True when repeating the request would get the same answer. */
function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false;
  return error.status >= 400 && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

/** True when another phone has deleted the PDF, or has taken away the item of a PDF that was already synced. */
function isUploadObsolete({ state }: UploadRow, error: unknown): boolean {
  if (hasApiErrorCode(error, 'attachment_deleted')) return true;
  return state === 'unverified' && hasApiErrorCode(error, 'item_not_found');
}

export function createAttachmentSync({ repository, transferClient, files, api, items }: Dependencies): AttachmentSync {
  const { readQueue, writeQueue } = repository;

  async function releaseItems(itemIds: string[]): Promise<void> {
    const queuedItemIds = new Set((await readQueue()).uploads.map((upload) => upload.itemId));
    for (const itemId of itemIds.filter((id) => queuedItemIds.has(id))) {
      await writeQueue((connection) => orphanUploads(connection, itemId));
    }
    await repository.deleteUnusedFiles();
  }

  async function reconcileQueue(): Promise<void> {
    // Without the lock, an upload that was saved with its item could be read before that item is published.
    const { uploads, changes } = await repository.runExclusively(readQueue);
    if (changes.some((change) => change.isSent)) await writeQueue(deleteSentChanges);
    if (uploads.some(({ state }) => state === 'sent')) {
      await writeQueue((connection) => deleteUploadsInStates(connection, ['sent']));
    }

    const missingItemIds: string[] = [];
    for (const { key, itemId } of uploads.filter(({ state }) => state !== 'orphaned' && state !== 'sent')) {
      const item = await items.getItem(itemId);
      if (!item) missingItemIds.push(itemId);
      // An item that is being sent again after a restore still carries its old list.
      else if (item.syncState === 'synced' && item.attachments.some((stored) => stored.key === key)) {
        await writeQueue((connection) => deleteUpload(connection, key));
      }
    }
    await releaseItems(missingItemIds);
  }

  async function sendChange(change: ChangeRow, signal: AbortSignal): Promise<void> {
    const { key, name } = change;
    try {
      if (name === null) await api.sdk.deleteAttachment({ path: { key }, signal });
      else await api.sdk.renameAttachment({ path: { key }, body: { name }, signal });
    } catch (error) {
      // The PDF is gone, or was never stored: the next pull shows the server's state.
      if (!isRefusal(error)) throw error;
    }
    await writeQueue((connection) => markChangeSent(connection, change));
  }

  async function sendUpload(upload: UploadRow, signal: AbortSignal): Promise<void> {
    const { key } = upload;
    const path = repository.getPath(key);
    repository.setUploadingKey(key);
    try {
      await transferClient.uploadPdf(upload, path, signal);
      await writeQueue((connection) => updateUpload(connection, key, { state: 'sent' }));
    } catch (error) {
      // The file is missing when the user deleted the PDF meanwhile.
      const isObsolete = !(await files.exists(path)) || isUploadObsolete(upload, error);
      if (isObsolete) await writeQueue((connection) => deleteUpload(connection, key));
      else if (!isRefusal(error)) throw error;
      else
        await writeQueue((connection) => updateUpload(connection, key, { state: 'failed', failureCode: error.code }));
    } finally {
      repository.setUploadingKey(null);
    }
  }

  async function sendQueue(signal: AbortSignal): Promise<boolean> {
    const { uploads, changes } = await readQueue();
    // Changes go first, because a deletion frees quota. A rename waits until its PDF is on the server.
    const queuedKeys = new Set(uploads.map((upload) => upload.key));
    const sendableChanges = changes.filter((change) => !change.isSent && !queuedKeys.has(change.key));
    for (const change of sendableChanges) await sendChange(change, signal);

    let hasSent = sendableChanges.length > 0;
    for (const upload of uploads.filter(({ state }) => state === 'waiting' || state === 'unverified')) {
      // Besides a new item's acknowledgement, this waits for a switch to private, so that members never see the PDF.
      if ((await items.getItem(upload.itemId))?.syncState !== 'synced') continue;
      await sendUpload(upload, signal);
      hasSent = true;
      // An edit made meanwhile does not wait behind a long queue: the next run pushes it and then continues here.
      if ((await items.listItems()).some((item) => item.syncState === 'pending')) break;
    }
    return hasSent;
  }

  async function queueRecovery(): Promise<void> {
    const allItems = await repository.listAllItems();
    const itemsById = new Map(allItems.map((item) => [item.id, item]));
    const attachments = await repository.listAttachments(allItems);
    await writeQueue(async (connection) => {
      for (const { status, isOnDevice, ...attachment } of attachments) {
        const item = itemsById.get(attachment.itemId);
        if (status !== 'stored' || !isOnDevice || !item) continue;
        await saveUpload(connection, { ...attachment, state: 'unverified', itemFields: getItemFieldsForUpload(item) });
      }
    });
  }

  return { reconcileQueue, sendQueue, releaseItems, queueRecovery };
}
