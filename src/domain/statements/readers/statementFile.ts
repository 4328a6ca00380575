import { readFileContent } from '@/domain/import/files/fileContent';
import { type ProgressCallback, scaleProgress } from '@/domain/import/files/progress';
import type { TextEncoding } from '@/domain/import/files/textEncodings';
import type { TableRow } from '@/domain/import/types';

import { StatementError } from '../errors';
import { findMarkup, hasListHeader } from '../recognition';
import { readCamtRecords } from './camtRecords';
import { readOfxRecords } from './ofxRecords';
import { findTableLayout, LAYOUT_ROW_COUNT } from './tableLayout';
import { readTableRecords } from './tableRecords';
import type { StatementSource } from './types';

const MAX_SHEET_COUNT = 24;

async function readSheets(sheets: { rows: TableRow[] }[], onProgress: ProgressCallback): Promise<StatementSource[]> {
  const sources: StatementSource[] = [];
  for (const [index, { rows }] of sheets.slice(0, MAX_SHEET_COUNT).entries()) {
    const onSheetProgress = scaleProgress(onProgress, index / sheets.length, (index + 1) / sheets.length);
    await onSheetProgress(0);
    const layout = findTableLayout(rows.slice(0, LAYOUT_ROW_COUNT).map((row) => row.cells));
    if (layout && !hasListHeader(layout)) sources.push(await readTableRecords(rows, layout, onSheetProgress));
  }
  if (sources.length === 0) throw new StatementError('notStatement');
  return sources;
}

async function readSources(
  bytes: Uint8Array,
  encoding: TextEncoding | undefined,
  onProgress: ProgressCallback,
): Promise<StatementSource[]> {
  const markup = findMarkup(bytes);
  const content = await readFileContent(bytes, {
    encoding: encoding ?? markup?.encoding,
    onProgress: scaleProgress(onProgress, 0, 0.4),
  });
  const onRecordProgress = scaleProgress(onProgress, 0.4, 1);
  if (content.type === 'table') return readSheets(content.sheets, onRecordProgress);
  if (!markup) throw new StatementError('notStatement');
  return (markup.format === 'ofx' ? readOfxRecords : readCamtRecords)(content.text, onRecordProgress);
}

/**
 * Reads a CSV, XLSX, OFX or CAMT file. Rejects with `StatementError` or `ImportError`. This module brings the ZIP, XML
 * and encoding libraries with it, so load it with `import()`.
 */
export async function readStatementFile(
  bytes: Uint8Array,
  encoding: TextEncoding | undefined,
  onProgress: ProgressCallback,
): Promise<StatementSource[]> {
  const sources = await readSources(bytes, encoding, onProgress);
  const usedSources = sources.filter(({ records, unreadRows }) => records.length + unreadRows.length > 0);
  if (usedSources.length === 0) throw new StatementError('noTransactions');
  const hasPayees = usedSources.some(
    ({ records }) => records.length === 0 || records.some(({ descriptor }) => descriptor),
  );
  if (!hasPayees) throw new StatementError('notStatement');
  return usedSources;
}
