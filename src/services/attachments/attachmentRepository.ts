import { Mutex } from 'async-mutex';
import mitt, { type Emitter } from 'mitt';

import type { Connection, Database } from '@/database/database';
import { readAttachmentQueue, type AttachmentQueue, type UploadRow } from '@/database/queries/attachments';
import type { Item } from '@/domain/item';
import type { FilePath } from '@/platform/files/types';
import type { Platform } from '@/platform/types';
import type { ItemService } from '@/services/items/types';

import type { Attachment, AttachmentEvents, AttachmentStatus, UploadStatus } from './types';

/** This phone's PDFs: the server's lists, the queue on top of them, and the files. */
export interface AttachmentRepository {
  events: Emitter<AttachmentEvents>;
  directory: FilePath;
  getPath(key: string): FilePath;
  readQueue(): Promise<AttachmentQueue>;
  /** Runs one transaction and emits `changed`. */
  writeQueue(operation: (connection: Connection) => Promise<void>): Promise<void>;
  /** Deleted items are included: they keep their PDFs while they can be restored. */
  listAllItems(): Promise<Item[]>;
  listAttachments(items: Item[]): Promise<Attachment[]>;
  /** Returns those of `pdfs` whose file is on this phone, with its path. */
  listStoredPdfs<Pdf extends { key: string }>(pdfs: Pdf[]): Promise<(Pdf & { path: FilePath })[]>;
  readUploadStatus(): Promise<UploadStatus>;
  setUploadingKey(key: string | null): void;
  /** Keeps `deleteUnusedFiles` out while `operation` adds a file together with the reference to it. */
  runExclusively<Result>(operation: () => Promise<Result>): Promise<Result>;
  deleteUnusedFiles(): Promise<void>;
  deleteFilesExcept(keptPdfs: { key: string }[]): Promise<void>;
}

export interface RepositoryDependencies {
  userId: string;
  /** Without an account nothing is uploaded, so a queued PDF counts as stored. */
  hasAccount: boolean;
  platform: Pick<Platform, 'files'>;
  database: Database;
  items: Pick<ItemService, 'listItems' | 'listDeletedItems'>;
}

const STATUS_BY_UPLOAD_STATE: Record<UploadRow['state'], AttachmentStatus> = {
  waiting: 'waiting',
  unverified: 'waiting',
  failed: 'failed',
  orphaned: 'failed',
  sent: 'stored',
};

export function createAttachmentRepository(dependencies: RepositoryDependencies): AttachmentRepository {
  const { userId, hasAccount, platform, database, items } = dependencies;
  const { files } = platform;
  const directory: FilePath = `documents/attachments/${userId}`;
  const events = mitt<AttachmentEvents>();
  const fileMutex = new Mutex();
  let uploadingKey: string | null = null;

  const getPath = (key: string): FilePath => `${directory}/${key}.pdf`;
  const readQueue = (): Promise<AttachmentQueue> => database.read(readAttachmentQueue);
  const listAllItems = async (): Promise<Item[]> => [...(await items.listItems()), ...(await items.listDeletedItems())];
  const listLocalKeys = async (): Promise<string[]> =>
    (await files.list(directory)).map((name) => name.replace(/\.pdf$/, ''));

  async function listAttachments(selectedItems: Item[]): Promise<Attachment[]> {
    const { uploads, changes } = await readQueue();
    const localKeys = new Set(await listLocalKeys());
    const itemIds = new Set(selectedItems.map((item) => item.id));
    const attachments = new Map<string, Attachment>();

    for (const { id: itemId, attachments: storedAttachments } of selectedItems) {
      for (const { uploadedBy, ...stored } of storedAttachments) {
        const isOnDevice = localKeys.has(stored.key);
        attachments.set(stored.key, { ...stored, itemId, status: 'stored', failureCode: null, isOnDevice });
      }
    }
    for (const { state, itemFields: _itemFields, ...upload } of uploads) {
      if (!itemIds.has(upload.itemId) || state === 'orphaned' || attachments.has(upload.key)) continue;
      const status = upload.key === uploadingKey ? 'uploading' : STATUS_BY_UPLOAD_STATE[hasAccount ? state : 'sent'];
      attachments.set(upload.key, { ...upload, status, isOnDevice: localKeys.has(upload.key) });
    }
    for (const { key, name } of changes) {
      const attachment = attachments.get(key);
      if (name === null) attachments.delete(key);
      else if (attachment) attachment.name = name;
    }
    return [...attachments.values()];
  }

  async function readUploadStatus(): Promise<UploadStatus> {
    const { uploads, changes } = hasAccount ? await readQueue() : { uploads: [], changes: [] };
    const unsentUploads = uploads.filter(({ state }) => state !== 'sent' && state !== 'orphaned');
    return {
      unsentCount: unsentUploads.length + changes.filter(({ isSent }) => !isSent).length,
      isUploading: uploadingKey !== null,
      failedUpload: unsentUploads.find(({ failureCode }) => failureCode !== null) ?? null,
    };
  }

  async function deleteFilesExcept(keptPdfs: { key: string }[]): Promise<void> {
    const keptKeys = new Set(keptPdfs.map(({ key }) => key));
    for (const key of await listLocalKeys()) {
      if (!keptKeys.has(key)) await files.delete(getPath(key));
    }
  }

  async function deleteUnusedFiles(): Promise<void> {
    if ((await listLocalKeys()).length === 0) return;
    // The queue is read first, because a `sent` upload leaves it only after its item lists it.
    const { uploads } = await readQueue();
    await deleteFilesExcept([...uploads, ...(await listAttachments(await listAllItems()))]);
  }

  return {
    events,
    directory,
    getPath,
    readQueue,
    async writeQueue(operation) {
      await database.write(operation);
      events.emit('changed');
    },
    listAllItems,
    listAttachments,
    async listStoredPdfs(pdfs) {
      const localKeys = new Set(pdfs.length > 0 ? await listLocalKeys() : []);
      return pdfs.filter(({ key }) => localKeys.has(key)).map((pdf) => ({ ...pdf, path: getPath(pdf.key) }));
    },
    readUploadStatus,
    setUploadingKey(key) {
      uploadingKey = key;
      events.emit('changed');
    },
    runExclusively: (operation) => fileMutex.runExclusive(operation),
    deleteFilesExcept,
    deleteUnusedFiles: () => fileMutex.runExclusive(deleteUnusedFiles),
  };
}
