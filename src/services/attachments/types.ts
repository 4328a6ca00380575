import type { Emitter } from 'mitt';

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
  /** The server's error code, when `status` is `failed`. */
  failureCode: string | null;
  isOnDevice: boolean;
}

/** The PDFs of one item that left this phone before they were uploaded. */
export interface OrphanedScan {
  itemId: string;
  itemName: string;
}

export interface NewItemWithPdfs {
  fields: ItemFields;
  pdfs: StagedPdf[];
}

export type AttachmentEvents = { changed: undefined };

export interface AttachmentService extends SessionService {
  events: Emitter<AttachmentEvents>;
  /** Stored PDFs first, then queued ones. */
  listAttachments(itemId: string): Promise<Attachment[]>;
  /** The PDFs of every item, deleted items included. */
  listAllAttachments(): Promise<Attachment[]>;
  /** Takes over the file at `pdf.path` and queues its upload. Rejects with `PdfError` when the item is full. */
  addAttachment(itemId: string, pdf: StagedPdf): Promise<void>;
  /** Creates the items and queues their PDFs in one transaction. Takes over the files, also when it fails. */
  createItemsWithPdfs(newItems: NewItemWithPdfs[], onProgress?: (completedCount: number) => void): Promise<Item[]>;
  /** Downloads the PDF first if it is not on this phone. Callers only read the file. */
  getLocalPath(attachment: Pick<Attachment, 'key' | 'itemId'>): Promise<FilePath>;
  renameAttachment(attachment: Attachment, name: string): Promise<void>;
  deleteAttachment(attachment: Attachment): Promise<void>;
  retryUpload(attachment: Attachment): Promise<void>;
  /** Downloads every PDF of the item that is not on this phone, so that `copyAttachments` needs no connection. */
  downloadItemAttachments(itemId: string): Promise<void>;
  /** Copies nothing unless every PDF of `fromItemId` is on this phone or can be downloaded. */
  copyAttachments(fromItemId: string, toItemId: string): Promise<void>;
  /** Counts the PDFs that exist only on this phone. */
  countUnsentPdfs(): Promise<number>;
  /** Counts the renames and deletions that the server has not received. */
  countUnsentChanges(): Promise<number>;
  /** Resolves when the downloads that the last sync started have ended. */
  waitForDownloads(): Promise<void>;
  listOrphanedScans(): Promise<OrphanedScan[]>;
  /** Creates a private item that holds the PDFs, and returns its id. */
  keepOrphanedScan(itemId: string): Promise<string>;
  discardOrphanedScan(itemId: string): Promise<void>;
}
