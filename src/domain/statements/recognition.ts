// Tells a bank statement from a list of subscriptions, for the one import entry.
import { splitAmount } from '@/domain/import/amountText';
import { parseCycle } from '@/domain/import/cycleText';
import type { TextEncoding } from '@/domain/import/files/textEncodings';

import { getShare } from './collections';
import { findTableLayout, LAYOUT_ROW_COUNT, normalizeHeader, type TableLayout } from './readers/tableLayout';
import { BANK_HEADER_PATTERN, LIST_HEADER_PATTERN, SCHEDULE_HEADER_PATTERN } from './vocabulary/headerPatterns';

const MARKUP_HEAD_SIZE_BYTES = 4096;
const OFX_PATTERN = /OFXHEADER|<OFX>/i;
const CAMT_PATTERN = /<(?:\w+:)?BkToCstmr/;
const LATIN_1_DECLARATION_PATTERN = /(?:CHARSET:\s*|encoding=["'])(?:windows-|ISO-)?(?:1252|8859-15?)\b/i;
const UTF_8_DECLARATION_PATTERN = /ENCODING:\s*(?:UTF-?8|UNICODE)|^\xef\xbb\xbf/i;
/** Capitals and a number, as banks write a payee and people do not. */
const BANK_TEXT_PATTERN = /^(?=.*[A-Z]{4})(?=.*\d\d).{20}/;
/** In a list each name occurs once; a statement has at most this many distinct names per row. */
const MAX_DISTINCT_PAYEE_SHARE = 0.75;

export interface Markup {
  format: 'ofx' | 'camt';
  /** What the file declares, unless that is UTF-8. */
  encoding: TextEncoding | undefined;
}

export function findMarkup(bytes: Uint8Array): Markup | null {
  const head = String.fromCharCode(...bytes.subarray(0, MARKUP_HEAD_SIZE_BYTES));
  if (!OFX_PATTERN.test(head) && !CAMT_PATTERN.test(head)) return null;
  const isLatin1 = LATIN_1_DECLARATION_PATTERN.test(head) && !UTF_8_DECLARATION_PATTERN.test(head);
  return { format: OFX_PATTERN.test(head) ? 'ofx' : 'camt', encoding: isLatin1 ? 'windows-1252' : undefined };
}

export function isStatementMarkup(bytes: Uint8Array): boolean {
  return findMarkup(bytes) !== null;
}

function hasBankHeader({ headers, hasBalance, amounts }: TableLayout): boolean {
  return (
    headers.length > 0 &&
    (hasBalance || amounts.length === 2 || headers.some((header) => BANK_HEADER_PATTERN.test(header)))
  );
}

export function hasListHeader(layout: TableLayout): boolean {
  return !hasBankHeader(layout) && layout.headers.some((header) => LIST_HEADER_PATTERN.test(header));
}

/** A list of debts has balances, and one with a column per cycle has two amounts; both name a schedule. */
function isListWithBankColumns(rows: string[][], layout: TableLayout, payeeCount: number): boolean {
  const headers = (rows[layout.startIndex - 1] ?? []).map(normalizeHeader);
  return (
    payeeCount > MAX_DISTINCT_PAYEE_SHARE * (rows.length - layout.startIndex) &&
    headers.some((header) => SCHEDULE_HEADER_PATTERN.test(header)) &&
    !headers.some((header) => BANK_HEADER_PATTERN.test(header))
  );
}

/** `rows` are a table's first rows, titles and header included. */
export function isStatementTable(rows: string[][]): boolean {
  const layout = findTableLayout(rows.slice(0, LAYOUT_ROW_COUNT));
  if (!layout || hasListHeader(layout) || !(layout.hasDates || hasBankHeader(layout))) return false;
  const bodyRows = rows.slice(layout.startIndex, LAYOUT_ROW_COUNT);
  if (getShare(bodyRows, (cells) => cells.some((cell) => !/^[\d\s.,-]*$/.test(cell) && !!parseCycle(cell))) >= 0.5) {
    return false;
  }
  const payees = new Set(bodyRows.map((cells) => layout.descriptors.map((index) => cells[index]).find(Boolean)));
  if (isListWithBankColumns(rows.slice(0, LAYOUT_ROW_COUNT), layout, payees.size)) return false;
  return (
    hasBankHeader(layout) ||
    layout.direction !== undefined ||
    layout.amounts.length === 2 ||
    bodyRows.some((cells) => splitAmount(cells[layout.amounts[0]]?.trim() ?? '')?.isNegative) ||
    getShare([...payees], (payee) => BANK_TEXT_PATTERN.test(payee ?? '')) >= 0.5 ||
    payees.size <= MAX_DISTINCT_PAYEE_SHARE * bodyRows.length
  );
}
