import Papa from 'papaparse';

import { ImportError } from '../errors';
import type { TableRow } from '../types';
import type { ProgressCallback } from './progress';
import { createRowCollector } from './rowCollector';

/** A tie goes to the earlier one, because commas are the likeliest to occur inside cells. */
const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 16 * 1024;
const WINDOW_LENGTH = 64 * 1024;
const MAX_ROW_LENGTH = 1024 * 1024;
/** A quoted cell, possibly cut off by the window, which keeps its line ends, or a carriage return outside one. */
const LINE_END_PATTERN = /((?:^|[\t;|,])"[^"]*(?:""[^"]*)*"?)|\r\n?/gm;

export interface CsvOptions {
  /** Stops once this many rows are read. */
  previewRowCount?: number;
  onProgress?: ProgressCallback;
}

/** Counts the splits that `delimiter` makes in `sample`, up to the most frequent count per row. */
function rateDelimiter(sample: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n' });
  const splitCounts = data.map((cells) => cells.length - 1).filter((count) => count > 0);
  const frequencies = new Map<number, number>();
  for (const count of splitCounts) frequencies.set(count, (frequencies.get(count) ?? 0) + 1);
  const [modalCount = 0] =
    [...frequencies].sort((first, second) => second[1] - first[1] || first[0] - second[0])[0] ?? [];
  return splitCounts.reduce((sum, count) => sum + Math.min(count, modalCount), 0);
}

/** Papa's own guess expects rows of equal length, which title rows and decimal commas defeat. */
function findDelimiter(text: string): string {
  const sample = normalizeLineEnds(text.slice(0, DELIMITER_SAMPLE_LENGTH));
  const ratings = DELIMITERS.map((delimiter) => rateDelimiter(sample, delimiter));
  return DELIMITERS[ratings.indexOf(Math.max(...ratings))] ?? ',';
}

function normalizeLineEnds(text: string): string {
  return text.includes('\r') ? text.replace(LINE_END_PATTERN, (_, quotedCell?: string) => quotedCell ?? '\n') : text;
}

interface ParsedRow {
  cells: string[];
  hasQuoteError: boolean;
  startOffset: number;
}

function parseWindow(window: string, delimiter: string): ParsedRow[] {
  const rows: ParsedRow[] = [];
  let startOffset = 0;
  Papa.parse<string[]>(window, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) => {
      rows.push({ cells: data, hasQuoteError: errors.length > 0, startOffset });
      startOffset = meta.cursor;
    },
  });
  return rows;
}

/** Splits delimited text into its non-blank rows, one bounded window at a time. Rejects with `ImportError`. */
export async function readCsvRows(text: string, { previewRowCount, onProgress }: CsvOptions = {}): Promise<TableRow[]> {
  const delimiter = findDelimiter(text);
  const collector = createRowCollector();
  let rowNumber = 0;
  let incompleteRow = '';

  for (let offset = 0; offset < text.length && collector.rows.length < (previewRowCount ?? Infinity);) {
    // A window never ends between the two characters of a line end.
    const end = offset + WINDOW_LENGTH + Number(text[offset + WINDOW_LENGTH] === '\n');
    const window = normalizeLineEnds(incompleteRow + text.slice(offset, end));
    const rows = parseWindow(window, delimiter);
    incompleteRow = end < text.length ? window.slice(rows.pop()?.startOffset) : '';

    for (const { cells, hasQuoteError } of rows) {
      rowNumber += 1;
      if (hasQuoteError) throw new ImportError('unbalancedQuotes', { rowNumber });
      collector.addRow(rowNumber, cells);
    }
    if (incompleteRow.length > MAX_ROW_LENGTH) throw new ImportError('rowTooLong', { rowNumber: rowNumber + 1 });
    offset = end;
    await onProgress?.(Math.min(1, offset / text.length));
  }
  return collector.rows;
}
