import type { Emitter } from 'mitt';
import type { StoreApi } from 'zustand/vanilla';

import type { Connection } from '@/database/database';
import type { UploadRow } from '@/database/queries/attachments';
import type { IsoTimestamp, Item, ItemFields } from '@/domain/item';
import type { StagedPdf } from '@/domain/scanning/types';
import type { FilePath } from '@/platform/files/types';
import type { SessionService } from '@/services/types';

export type AttachmentStatus = 'waiting' | 'uploading' | 'stored' | 'failed';

/** A PDF as this phone shows it: the server's list with the pending changes applied. */
export interface Attachment {
  key: string;
  itemId: string;
  /** Without an extension. */
  name: string;
  /** Null when a password hides the page tree. */
  pageCount: number | null;
  sizeBytes: number;
  createdAt: IsoTimestamp;
  status: AttachmentStatus;
  /** The server's error code for the last failed upload. */
  failureCode: string | null;
  isOnDevice: boolean;
}

export interface NewItemWithPdfs {
  fields: ItemFields;
  pdfs: StagedPdf[];
}

/** A PDF that belongs to another item, and may only be read. */
export type StoredPdf = Omit<StagedPdf, 'path'> & { path: FilePath };

export interface ItemCopy {
  fields: ItemFields;
  pdfs: StoredPdf[];
}

/** What is left of an item that this user can no longer read. */
export interface LostItem extends ItemCopy {
  id: string;
  /** `accessEnded` keeps only the item's name, category and date, and the PDFs that this user added. */
  cause: 'serverRestored' | 'accessEnded';
}

export interface UploadStatus {
  /** Uploads, renames and deletions that the server does not have. */
  unsentCount: number;
  isUploading: boolean;
  /** The first PDF that the server refused or could not store. */
  failedUpload: Pick<UploadRow, 'itemId' | 'name' | 'state' | 'failureCode'> | null;
}

export type AttachmentEvents = { changed: undefined };

export interface AttachmentEditor {
  /** Takes over the file at `pdf.path` and queues its upload. Rejects with `PdfError` when the item is full. */
  addAttachment(itemId: string, pdf: StagedPdf): Promise<void>;
  /** Creates the items and queues their PDFs in one transaction. Takes over the files, also when it fails. */
  createItemsWithPdfs(newItems: NewItemWithPdfs[], onProgress?: (completedCount: number) => void): Promise<Item[]>;
  /** Like `createItemsWithPdfs`, but leaves the files where they are. `saveRelatedRows` runs in the transaction. */
  createItemCopies(
    copies: ItemCopy[],
    saveRelatedRows?: (connection: Connection, itemIds: string[]) => Promise<void>,
  ): Promise<Item[]>;
  renameAttachment(attachment: Attachment, name: string): Promise<void>;
  deleteAttachment(attachment: Attachment): Promise<void>;
  retryUpload(attachment: Pick<Attachment, 'key'>): Promise<void>;
}

export interface LostItems {
  listLostItems(): Promise<LostItem[]>;
  /** Creates a private item with the PDFs for each, in one transaction, and returns them. */
  keepLostItems(itemIds: string[]): Promise<Item[]>;
  discardLostItems(itemIds: string[]): Promise<void>;
}

export interface AttachmentService extends SessionService, AttachmentEditor, LostItems {
  store: StoreApi<UploadStatus>;
  events: Emitter<AttachmentEvents>;
  /** Stored PDFs first, then queued ones. */
  listAttachments(itemId: string): Promise<Attachment[]>;
  /** The PDFs of every item, deleted items included. */
  listAllAttachments(): Promise<Attachment[]>;
  /** Downloads the PDF first if it is not on this phone. Callers only read the file. */
  getLocalPath(attachment: Pick<Attachment, 'key' | 'itemId'>): Promise<FilePath>;
  /** Downloads every PDF of the item that is not on this phone, and returns all of them. */
  downloadItemAttachments(itemId: string): Promise<StoredPdf[]>;
  /** Counts the PDFs that exist only on this phone. */
  countUnsentPdfs(): Promise<number>;
  /** Counts the renames and deletions that the server has not received. */
  countUnsentChanges(): Promise<number>;
  /** Resolves when the uploads that the last sync started have ended. */
  waitForUploads(): Promise<void>;
  /** Resolves when the downloads that the last sync started have ended. */
  waitForDownloads(): Promise<void>;
}
