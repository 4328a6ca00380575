import type { ItemFields } from '@/domain/item';

/** A checked PDF in the temporary directory that belongs to no item yet. Serializable, for route parameters. */
export interface StagedPdf {
  path: `cache/${string}`;
  /** The display name, without an extension. */
  name: string;
  /** Null when a password hides the page tree. */
  pageCount: number | null;
  sizeBytes: number;
}

export interface ScanResult {
  pdf: StagedPdf;
  /** The recognized values that the user confirmed. */
  fields: Partial<ItemFields>;
}

export const RECOGNIZED_FIELD_NAMES = ['nextDate', 'documentNumber', 'holderName'] as const;
export type RecognizedFieldName = (typeof RECOGNIZED_FIELD_NAMES)[number];

/** Values that text recognition proposes. */
export type RecognizedFields = Partial<Record<RecognizedFieldName, string>>;
