export type StatementErrorCode =
  'notStatement' | 'noTransactions' | 'tooManyTransactions' | 'tooManyFiles' | 'unreadableRows' | 'itemChanged';

export interface StatementErrorDetails {
  rowNumber?: number;
  value?: string;
  fileName?: string;
}

export const MAX_TRANSACTION_COUNT = 50_000;
export const MAX_STATEMENT_FILE_COUNT = 60;

/** Refuses a statement. A file that cannot be read as text or as a table raises `ImportError` instead. */
export class StatementError extends Error {
  constructor(
    readonly code: StatementErrorCode,
    readonly details: StatementErrorDetails = {},
  ) {
    super(`statement refused with code ${code} and details ${JSON.stringify(details)}`);
    this.name = 'StatementError';
  }
}
