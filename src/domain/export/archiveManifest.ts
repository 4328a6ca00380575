import { toFileName } from '@/domain/fileName';
import type { IsoTimestamp, Item } from '@/domain/item';

export const ARCHIVE_FORMAT = 'foredue-archive';
/** Raise it when a field changes its meaning. A new field with a default needs no new version. */
export const ARCHIVE_VERSION = 1;
export const MANIFEST_PATH = 'items.json';
/** Maps every other entry to its unsigned CRC-32. The ZIP has the same values, but its reader does not expose them. */
export const CHECKSUMS_PATH = 'checksums.json';

export interface ArchivedAttachment {
  /** The PDF's entry in the ZIP. */
  path: string;
  name: string;
  pageCount: number | null;
  sizeBytes: number;
  createdAt: IsoTimestamp;
}

export interface ArchivedItem extends Omit<Item, 'attachments' | 'syncState' | 'visibilityChangeId'> {
  attachments: ArchivedAttachment[];
}

export interface ArchiveManifest {
  format: typeof ARCHIVE_FORMAT;
  version: number;
  exportedAt: IsoTimestamp;
  items: ArchivedItem[];
}

/** The number keeps paths unique, and the names let a person find a PDF without the app. */
export function buildAttachmentPath(pdfNumber: number, itemName: string, attachmentName: string): string {
  return `attachments/${toFileName(`${pdfNumber} ${itemName} - ${attachmentName}`, 'pdf')}`;
}

export function toArchivedItem(item: Item, attachments: ArchivedAttachment[]): ArchivedItem {
  const { syncState, visibilityChangeId, ...fields } = item;
  return { ...fields, attachments };
}
