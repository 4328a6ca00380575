import { CONTENT_FIELD_NAMES } from '@/api/generated/constants.gen';
import { toFileName } from '@/domain/fileName';
import { DEFAULT_ITEM_FIELDS, type IsoTimestamp, type Item } from '@/domain/item';

export const ARCHIVE_FORMAT = 'foredue-archive';
/** Raise it when a field changes its meaning. A new field with a default needs no new version. */
export const ARCHIVE_VERSION = 2;
export const MANIFEST_PATH = 'items.json';

export interface ArchivedAttachment {
  /** The PDF's entry in the ZIP. */
  path: string;
  name: string;
  pageCount: number | null;
  sizeBytes: number;
  createdAt: IsoTimestamp;
}

const DEFAULT_JSON_BY_FIELD = new Map(
  Object.entries(DEFAULT_ITEM_FIELDS).map(([name, value]) => [name, JSON.stringify(value)]),
);

/** The number keeps paths unique, and the names let a person find a PDF without the app. */
export function buildAttachmentPath(pdfNumber: number, itemName: string, attachmentName: string): string {
  return `attachments/${toFileName(`${pdfNumber} ${itemName} - ${attachmentName}`, 'pdf')}`;
}

/** The manifest is one JSON object whose last key is `items`, so that it can be written and read item by item. */
export function formatManifestStart(exportedAt: IsoTimestamp, settings: object): string {
  const header = JSON.stringify({ format: ARCHIVE_FORMAT, version: ARCHIVE_VERSION, exportedAt, settings });
  return `${header.slice(0, -1)},"items":[\n`;
}

export const MANIFEST_END = '\n]}\n';

/** Writes every field of the API's item content that differs from its default, on one line. */
export function formatArchivedItem(item: Item, attachments: ArchivedAttachment[], isMuted: boolean): string {
  const members = CONTENT_FIELD_NAMES.flatMap((name) => {
    const json = JSON.stringify(item[name]);
    return json === DEFAULT_JSON_BY_FIELD.get(name) ? [] : `"${name}":${json}`;
  });
  return `{${members.join(',')},${JSON.stringify({ isMuted, attachments }).slice(1)}`;
}
