import { ImportError } from '../errors';
import type { TableRow } from '../types';
import {
  formatNumericCell,
  getBuiltInFormatCode,
  type NumberFormat,
  parseNumberFormat,
  SERIAL_OFFSET_1904,
} from './numberFormats';
import { type ProgressCallback, scaleProgress } from './progress';
import { createRowCollector, MAX_TABLE_CELL_COUNT, MAX_TABLE_COLUMN_COUNT } from './rowCollector';
import { streamXmlEntry, type XmlListener } from './xmlStream';
import { type ByteSource, checkExpansion, type ZipEntry } from './zipReader';

export const WORKBOOK_PATH = 'xl/workbook.xml';
/** Excel's own limit is about 64,000 formats. */
const MAX_FORMAT_COUNT = 70_000;
const MAX_SHEET_COUNT = 100;

export interface Sheet {
  name: string;
  rows: TableRow[];
}

export interface WorkbookOptions {
  /** Stops each sheet once this many rows are read. */
  previewRowCount?: number;
  onProgress?: ProgressCallback;
}

type XmlReader = (path: string, listener: XmlListener, onProgress?: ProgressCallback) => Promise<void>;

interface CellContext {
  sharedStrings: string[];
  formats: NumberFormat[];
  serialOffset: number;
}

function checkCount(count: number, maxCount: number): void {
  if (count > maxCount) throw new ImportError('tableTooLarge');
}

/** Workbooks write a control character as `_x000D_`. The server cannot store NUL. */
function unescapeText(text: string): string {
  return text
    .replace(/_x([0-9A-F]{4})_/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    .replace(/\0/g, '');
}

/** Collects the text of `<t>` and `<v>` elements, without the phonetic guides in `<rPh>`. */
function createTextCollector(): Required<Pick<XmlListener, 'onClose' | 'onText'>> & {
  onOpen(name: string): void;
  takeText(): string;
} {
  let text = '';
  let isInText = false;
  let isInGuide = false;
  return {
    onOpen(name) {
      isInGuide ||= name === 'rPh';
      isInText = !isInGuide && (name === 't' || name === 'v');
    },
    onClose(name) {
      isInGuide &&= name !== 'rPh';
      isInText = false;
    },
    onText(part) {
      if (isInText) text += part;
    },
    takeText() {
      const completeText = text;
      text = '';
      return completeText;
    },
  };
}

async function readSharedStrings(readXml: XmlReader, onProgress: ProgressCallback): Promise<string[]> {
  const strings: string[] = [];
  const collector = createTextCollector();
  const onClose = (name: string): void => {
    collector.onClose(name);
    if (name === 'si') checkCount(strings.push(unescapeText(collector.takeText())), MAX_TABLE_CELL_COUNT);
  };
  await readXml('xl/sharedStrings.xml', { ...collector, onClose }, onProgress);
  return strings;
}

/** Returns the number format of each cell style, by the style's index. */
async function readFormats(readXml: XmlReader): Promise<NumberFormat[]> {
  const codesById = new Map<number, string>();
  const formats: NumberFormat[] = [];
  let isInCellStyles = false;
  await readXml('xl/styles.xml', {
    onOpen(name, getAttribute) {
      isInCellStyles ||= name === 'cellXfs';
      const formatId = Number(getAttribute('numFmtId'));
      if (name === 'numFmt') codesById.set(formatId, (getAttribute('formatCode') ?? '').slice(0, 255));
      if (name === 'xf' && isInCellStyles) {
        formats.push(parseNumberFormat(codesById.get(formatId) ?? getBuiltInFormatCode(formatId)));
      }
      checkCount(formats.length + codesById.size, MAX_FORMAT_COUNT);
    },
    onClose: (name) => void (isInCellStyles &&= name !== 'cellXfs'),
  });
  return formats;
}

/** Lists the visible sheets in the order of their tabs. */
async function readWorkbookIndex(
  readXml: XmlReader,
): Promise<{ sheets: { name: string; path: string }[]; serialOffset: number }> {
  const pathsById = new Map<string | undefined, string>();
  await readXml('xl/_rels/workbook.xml.rels', {
    onOpen(name, getAttribute) {
      if (name !== 'Relationship' || !getAttribute('Type')?.endsWith('/worksheet')) return;
      const target = getAttribute('Target') ?? '';
      pathsById.set(getAttribute('Id'), target.startsWith('/') ? target.slice(1) : `xl/${target}`);
      checkCount(pathsById.size, MAX_SHEET_COUNT);
    },
  });

  const namesByPath = new Map<string, string>();
  let serialOffset = 0;
  await readXml(WORKBOOK_PATH, {
    onOpen(name, getAttribute) {
      if (name === 'workbookPr' && ['1', 'true'].includes(getAttribute('date1904') ?? '')) {
        serialOffset = SERIAL_OFFSET_1904;
      }
      const isVisibleSheet = name === 'sheet' && (getAttribute('state') ?? 'visible') === 'visible';
      const path = isVisibleSheet ? pathsById.get(getAttribute('r:id')) : undefined;
      if (path) namesByPath.set(path, getAttribute('name') ?? '');
    },
  });
  return { sheets: [...namesByPath].map(([path, name]) => ({ name, path })), serialOffset };
}

/** Converts the letters of an address such as `AB12` to an index from 0. */
function getColumnIndex(address: string): number {
  let columnNumber = 0;
  for (let index = 0; address.charCodeAt(index) >= 65; index += 1) {
    columnNumber = columnNumber * 26 + address.charCodeAt(index) - 64;
  }
  return columnNumber - 1;
}

function formatCell(text: string, type: string, styleIndex: number, context: CellContext): string {
  if (text === '') return '';
  if (type === 's') return context.sharedStrings[Number(text)] ?? '';
  if (type === 'b') return text === '1' ? 'true' : 'false';
  if (type !== 'n' || !Number.isFinite(Number(text))) return unescapeText(text);
  return formatNumericCell(Number(text), context.formats[styleIndex], context.serialOffset);
}

function createSheetListener(context: CellContext, addRow: (rowNumber: number, cells: string[]) => void): XmlListener {
  const collector = createTextCollector();
  let rowNumber = 0;
  let cells: string[] = [];
  let columnIndex = -1;
  let type = 'n';
  let styleIndex = 0;

  function addCell(): void {
    const cell = formatCell(collector.takeText(), type, styleIndex, context);
    if (cell === '') return;
    if (columnIndex >= MAX_TABLE_COLUMN_COUNT) throw new ImportError('tooManyColumns');
    while (cells.length < columnIndex) cells.push('');
    cells[columnIndex] = cell;
  }

  return {
    onOpen(name, getAttribute) {
      collector.onOpen(name);
      if (name === 'row') {
        rowNumber = Number(getAttribute('r')) || rowNumber + 1;
        cells = [];
        columnIndex = -1;
      } else if (name === 'c') {
        columnIndex = Math.max(columnIndex + 1, getColumnIndex(getAttribute('r') ?? ''));
        type = getAttribute('t') ?? 'n';
        styleIndex = Number(getAttribute('s') ?? 0);
      }
    },
    onText: collector.onText,
    onClose(name) {
      collector.onClose(name);
      if (name === 'c') addCell();
      else if (name === 'row') addRow(rowNumber, cells);
    },
  };
}

/**
 * Reads the visible sheets of an XLSX file that have a value, as a stream and within one set of limits. A formula gives
 * its stored result. Rejects with `ImportError`.
 */
export async function readWorkbookSheets(
  source: ByteSource,
  entries: ZipEntry[],
  { previewRowCount = Infinity, onProgress }: WorkbookOptions = {},
): Promise<Sheet[]> {
  checkExpansion(
    entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    source,
  );
  const readXml: XmlReader = async (path, listener, onEntryProgress) => {
    const entry = entries.find(({ name }) => name === path);
    if (entry) await streamXmlEntry(source, entry, listener, onEntryProgress);
  };
  const { sheets, serialOffset } = await readWorkbookIndex(readXml);
  const sharedStrings = await readSharedStrings(readXml, scaleProgress(onProgress, 0, 0.2));
  const context = { sharedStrings, formats: await readFormats(readXml), serialOffset };

  const { rows, addRow } = createRowCollector();
  const filledSheets: Sheet[] = [];
  for (const [index, { name, path }] of sheets.entries()) {
    const listener = { ...createSheetListener(context, addRow), isDone: () => rows.length >= previewRowCount };
    const [start = 0, end = 1] = [index, index + 1].map((count) => 0.2 + (0.8 * count) / sheets.length);
    await readXml(path, listener, scaleProgress(onProgress, start, end));
    if (rows.length > 0) filledSheets.push({ name, rows: rows.splice(0) });
  }
  return filledSheets;
}
