import type { RowProblemCause } from './types';

export type ImportErrorCode =
  | 'fileTooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'tableTooLarge'
  | 'rowTooLong'
  | 'contentTooLarge'
  | 'wrongEncoding'
  | 'unknownFormat'
  | 'paymentsExport'
  | 'noRows'
  | 'unbalancedQuotes'
  | 'invalidJson'
  | 'unknownJson'
  | 'unsupportedWorkbook'
  | 'unknownArchive'
  | 'damagedFile'
  | 'newerArchive'
  | 'invalidArchiveItem'
  | 'damagedPdf'
  | 'itemLimit';

export interface ImportErrorDetails {
  rowNumber?: number;
  name?: string;
  fileName?: string;
}

/** Refuses a whole file. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly details: ImportErrorDetails = {},
    options?: ErrorOptions,
  ) {
    super(`import refused with code ${code} and details ${JSON.stringify(details)}`, options);
    this.name = 'ImportError';
  }
}

/** Refuses one row. */
export class RowError extends Error {
  constructor(
    readonly code: RowProblemCause,
    readonly value = '',
  ) {
    super(`row refused with code ${code} and value ${JSON.stringify(value)}`);
    this.name = 'RowError';
  }
}
