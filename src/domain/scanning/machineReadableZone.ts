import { parse, type ParseResult } from 'mrz';

import { isIsoDate } from '@/domain/dates';

import type { RecognizedFields } from './types';

/** The ICAO 9303 layouts: TD3 (passports), TD1 and TD2 (cards). */
const LAYOUTS = [
  { lineCount: 2, lineLength: 44 },
  { lineCount: 3, lineLength: 30 },
  { lineCount: 2, lineLength: 36 },
];
const MIN_LINE_LENGTH = 12;
/** A two-digit expiry year from this value on lies in the last century. */
const CENTURY_PIVOT_YEAR = 80;

function normalizeLine(line: string): string {
  return line.toUpperCase().replace(/\s/g, '').replace(/«/g, '<<').replace(/‹/g, '<');
}

/** Recognizers miscount long runs of the filler `<`, so the last run is resized to reach `lineLength`. */
function fitLine(line: string, lineLength: number): string {
  if (line.length === lineLength) return line;
  const [, start, end = ''] = /^(.*?)<{2,}(\d{0,2})$/.exec(line) ?? [];
  return start === undefined ? line : start.padEnd(lineLength - end.length, '<') + end;
}

function parseZone(lines: string[]): ParseResult[] {
  try {
    return [parse(lines, { autocorrect: true })];
  } catch {
    // `mrz` throws when the lines match no layout, which is true of most text.
    return [];
  }
}

function listParsedZones(lines: string[]): ParseResult[] {
  const zoneLines = lines
    .map(normalizeLine)
    .filter((line) => line.length >= MIN_LINE_LENGTH && /^[A-Z0-9<]+$/.test(line));
  return LAYOUTS.flatMap(({ lineCount, lineLength }) =>
    zoneLines.flatMap((_line, index) => {
      const fittedLines = zoneLines.slice(index, index + lineCount).map((line) => fitLine(line, lineLength));
      const isComplete = fittedLines.filter((line) => line.length === lineLength).length === lineCount;
      return isComplete ? parseZone(fittedLines) : [];
    }),
  );
}

function toExpiryDate(digits: string): string {
  const century = Number(digits.slice(0, 2)) < CENTURY_PIVOT_YEAR ? '20' : '19';
  return `${century}${digits.slice(0, 2)}-${digits.slice(2, 4)}-${digits.slice(4)}`;
}

function toTitleCase(text: string): string {
  return text.toLowerCase().replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

/** `mrz` returns a misread value as it is, and sets only the field of its check digit to null. */
function getCheckedFields({ fields }: ParseResult): RecognizedFields {
  // Ordinary text can pass one check digit by chance, but rarely also has a document code and a birth date.
  if (!fields.documentCode || !fields.birthDate) return {};
  const result: RecognizedFields = {};
  if (fields.expirationDate && fields.expirationDateCheckDigit && isIsoDate(toExpiryDate(fields.expirationDate))) {
    result.nextDate = toExpiryDate(fields.expirationDate);
  }
  if (fields.documentNumber && fields.documentNumberCheckDigit) result.documentNumber = fields.documentNumber;
  // The name has no check digit, so it is proposed only from a zone that was otherwise read correctly.
  if (result.nextDate && result.documentNumber && fields.lastName) {
    result.holderName = toTitleCase(`${fields.firstName ?? ''} ${fields.lastName}`.replace(/\s+/g, ' ').trim());
  }
  return result;
}

/** Returns the values of the page's machine-readable zone whose check digits are valid. */
export function readMachineReadableZone(lines: string[]): RecognizedFields {
  return (
    listParsedZones(lines)
      .map(getCheckedFields)
      .find((fields) => Object.keys(fields).length > 0) ?? {}
  );
}
