import { MAX_IMPORT_SIZE_BYTES } from '@/domain/limits';

import { ImportError } from '../errors';
import type { TableRow } from '../types';
import { readCsvRows } from './csvRows';
import { type ProgressCallback, scaleProgress } from './progress';
import { decodeText } from './textDecoding';
import type { TextEncoding } from './textEncodings';
import { readWorkbookSheets, type Sheet, WORKBOOK_PATH } from './workbookRows';
import { createByteSource, isZip, listZipEntries } from './zipReader';

const JSON_START_PATTERN = /^\s*(?:\{\s*["}]|\[\s*[{\]])/;
const MARKUP_START_PATTERN = /^\s*(?:<[?!a-z]|OFXHEADER)/i;
/** The first bytes of Excel's old format and of a password-protected workbook. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** Entries that mark OpenDocument, Numbers and binary Excel files. */
const OTHER_WORKBOOK_ENTRY_PATTERN = /^(xl\/|mimetype$|Index\/)/;

export type FileContent =
  /** `rows` are those of the longest sheet, titles and header included. A CSV file has one sheet, without a name. */
  { type: 'table'; rows: TableRow[]; sheets: Sheet[] } | { type: 'markup' | 'json'; text: string };

export interface FileContentOptions {
  /** Of a text file. The default is UTF-8. */
  encoding?: TextEncoding;
  /** Stops a table once it has at least this many rows. */
  previewRowCount?: number;
  onProgress?: ProgressCallback;
}

function toTableContent(sheets: Sheet[]): FileContent {
  const [longestSheet] = [...sheets].sort((first, second) => second.rows.length - first.rows.length);
  if (!longestSheet || longestSheet.rows.length === 0) throw new ImportError('noRows');
  return { type: 'table', rows: longestSheet.rows, sheets };
}

async function readWorkbook(bytes: Uint8Array, options: FileContentOptions): Promise<FileContent> {
  const source = createByteSource(bytes);
  const entries = await listZipEntries(source);
  if (entries.some(({ name }) => name === WORKBOOK_PATH)) {
    return toTableContent(await readWorkbookSheets(source, entries, options));
  }
  const isOtherWorkbook = entries.some(({ name }) => OTHER_WORKBOOK_ENTRY_PATTERN.test(name));
  throw new ImportError(isOtherWorkbook ? 'unsupportedWorkbook' : 'unknownArchive');
}

/**
 * Reads a CSV, XLSX, JSON, XML or OFX file, told apart by content. Rejects with `ImportError`. This module brings the
 * ZIP, XML and encoding libraries with it, so load it with `import()`.
 */
export async function readFileContent(bytes: Uint8Array, options: FileContentOptions = {}): Promise<FileContent> {
  const { encoding = 'utf-8', previewRowCount, onProgress } = options;
  if (bytes.length > MAX_IMPORT_SIZE_BYTES) throw new ImportError('fileTooLarge');
  if (isZip(bytes)) return readWorkbook(bytes, options);
  if (COMPOUND_FILE_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw new ImportError('unsupportedWorkbook');
  }

  const text = await decodeText(bytes, encoding, scaleProgress(onProgress, 0, 0.3));
  const start = text.slice(0, 1024);
  if (JSON_START_PATTERN.test(start)) return { type: 'json', text };
  if (MARKUP_START_PATTERN.test(start)) return { type: 'markup', text };
  const rows = await readCsvRows(text, { previewRowCount, onProgress: scaleProgress(onProgress, 0.3, 1) });
  return toTableContent([{ name: '', rows }]);
}
