// Reads ICAO 9303 zones. Each is found by the line that holds its check digits, so a damaged name line loses only the name.
import { parse, type ParseResult } from 'mrz';

import { isIsoDate } from '@/domain/dates';
import type { Category, IsoDate } from '@/domain/item';

import type { IdentityFields } from './types';

/** A two-digit expiry year from this value on lies in the last century. */
const CENTURY_PIVOT_YEAR = 80;
const MIN_LINE_LENGTH = 8;
const LINE_LENGTH_BY_ZONE_LENGTH: Record<number, number> = { 72: 36, 88: 44, 90: 30 };

/** A date and its check digit, with the letters that a recognizer mistakes for digits. */
const DATE = '[0-9OQDILZSBG]{7}';
/** The first 28 characters, which passports (TD3), older cards (TD2) and both sizes of visa have in common. */
const TWO_LINE_DATA_PATTERN = new RegExp(`^[A-Z0-9<]{10}[A-Z0-9][A-Z0-9<]{2}${DATE}[MFX<]${DATE}`);
/** The second of an identity card's three lines (TD1). */
const CARD_DATA_PATTERN = new RegExp(`^${DATE}[MFX<]${DATE}`);
const FRENCH_CARD_DATA_PATTERN = /^([A-Z0-9]{12}\d)([A-Z]+(?:<+[A-Z]+)*<*)(\d{7}[MF]\d)$/;
const FRENCH_LICENCE_PATTERN = /^D1FRA[A-Z0-9<]{25}$/;
/** The document code and the issuing state. */
const HEADER_PATTERN = /^[PVIAC][A-Z0-9<][A-Z][A-Z0-9<]{2}/;

const LETTER_BY_DIGIT: Record<string, string> = { 0: 'O', 1: 'I', 2: 'Z', 5: 'S', 8: 'B' };

function normalizeLine(line: string): string {
  return line.toUpperCase().replace(/\s/g, '').replace(/«/g, '<<').replace(/‹/g, '<');
}

/** A recognizer can return a whole zone as one line. */
function splitJoinedLines(line: string): string[] {
  const lineLength = LINE_LENGTH_BY_ZONE_LENGTH[line.length];
  return lineLength ? (line.match(new RegExp(`.{${lineLength}}`, 'g')) ?? []) : [line];
}

function isNameLine(line: string): boolean {
  return line.includes('<<') && HEADER_PATTERN.test(line) && !TWO_LINE_DATA_PATTERN.test(line);
}

function fitLine(line: string, lineLength: number): string {
  return line.slice(0, lineLength).padEnd(lineLength, '<');
}

/** `mrz` returns a misread value as it is, and sets only the field of its check digit to null. */
function parseZone(lines: string[], lineLength: number): ParseResult['fields'] {
  const fittedLines = lines.map((line) => fitLine(line.replace(/[^A-Z0-9]/g, '<'), lineLength));
  return parse(fittedLines, { autocorrect: true }).fields;
}

function toExpiryDate(digits: string | null | undefined): IsoDate | undefined {
  if (!digits) return undefined;
  const century = Number(digits.slice(0, 2)) < CENTURY_PIVOT_YEAR ? '20' : '19';
  const date = `${century}${digits.slice(0, 2)}-${digits.slice(2, 4)}-${digits.slice(4)}`;
  return isIsoDate(date) ? date : undefined;
}

/** Residence permits (IR, AR) have a card's code, and the page's title tells them apart. */
function getCategory(header: string): Category | undefined {
  if (!HEADER_PATTERN.test(header)) return undefined;
  if (header.startsWith('P')) return 'passport';
  if (header.startsWith('V')) return 'visa';
  return header[1] === 'R' ? undefined : 'id_card';
}

/** Reads `SURNAME<<GIVEN<NAMES`. What follows the next double filler is noise, and so is a word of K, a misread filler. */
function readHolderName(nameField: string): string | undefined {
  const [surname = '', givenNames = ''] = nameField
    .replace(/\d/g, (digit) => LETTER_BY_DIGIT[digit] ?? digit)
    .split('<<');
  const [givenWords = [], surnameWords = []] = [givenNames, surname].map((part) =>
    part.split('<').filter((word) => !/^K*$/.test(word)),
  );
  const name = [...givenWords, ...surnameWords].join(' ');
  if (givenWords.length === 0 || surnameWords.length === 0 || /[^A-Z ]|KKK|KK$/.test(name)) return undefined;
  return name.toLowerCase().replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

function getCheckedFields(fields: ParseResult['fields'], header: string, nameField: string): IdentityFields | null {
  const expiryDate = fields.expirationDateCheckDigit ? toExpiryDate(fields.expirationDate) : undefined;
  const documentNumber = (fields.documentNumberCheckDigit && fields.documentNumber) || undefined;
  // Ordinary text can pass one check digit by chance, but rarely two.
  if ([expiryDate, documentNumber, fields.birthDateCheckDigit].filter(Boolean).length < 2) return null;
  // The name has no check digit, so it is proposed only from a zone that was otherwise read correctly.
  const holderName = expiryDate && documentNumber ? readHolderName(nameField) : undefined;
  return { category: getCategory(header), expiryDate, documentNumber, holderName };
}

function readTwoLineZone(nameLine: string, dataLine: string): IdentityFields | null {
  const [data] = TWO_LINE_DATA_PATTERN.exec(dataLine) ?? [];
  if (!data) return null;
  const header = isNameLine(nameLine) ? nameLine : '';
  return getCheckedFields(parseZone(['P', data], 44), header, header.slice(5));
}

function readCardZone(numberLine: string, dataLine: string, nameLine: string): IdentityFields | null {
  const [data] = CARD_DATA_PATTERN.exec(dataLine) ?? [];
  if (!data) return null;
  const header = HEADER_PATTERN.test(numberLine) ? numberLine : '';
  return getCheckedFields(parseZone([header, data, ''], 30), header, nameLine);
}

/** The French card issued until 2021 has no expiry date in its zone, and a number of 12 characters. */
function readFrenchCardZone(surnameLine: string, dataLine: string): IdentityFields | null {
  const [, number, givenNames = '', birth] = FRENCH_CARD_DATA_PATTERN.exec(dataLine) ?? [];
  if (!number || !surnameLine.startsWith('IDFRA')) return null;
  const fields = parseZone([surnameLine, number + fitLine(givenNames, 14) + birth], 36);
  if (!fields.documentNumberCheckDigit) return null;
  // The field cuts off a name that does not fit.
  const completeGivenNames = givenNames.replace(/<<[A-Z<]*[A-Z]$/, '').replace(/<+/g, '<');
  const [surname] = surnameLine.slice(5, 30).split('<<');
  return {
    category: 'id_card',
    documentNumber: number.slice(0, 12),
    holderName: readHolderName(`${surname}<<${completeGivenNames}`),
  };
}

/** One check digit covers the whole line, and the surname is cut short. */
function readFrenchLicenceZone(line: string): IdentityFields | null {
  if (!FRENCH_LICENCE_PATTERN.test(line)) return null;
  const { valid, fields } = parse([line]);
  if (!valid) return null;
  return {
    category: 'driving_licence',
    expiryDate: toExpiryDate(fields.expirationDate),
    documentNumber: fields.documentNumber ?? undefined,
  };
}

/** Returns the values of the page's machine-readable zone whose check digits are valid, or null without a zone. */
export function readMachineReadableZone(pageLines: string[]): IdentityFields | null {
  const lines = pageLines
    .map(normalizeLine)
    .flatMap(splitJoinedLines)
    .filter((line) => line.length >= MIN_LINE_LENGTH);
  // The only name line belongs to the zone wherever it was read.
  const nameLines = lines.filter(isNameLine);
  const onlyNameLine = nameLines.length === 1 ? nameLines[0] : undefined;
  for (const [index, line] of lines.entries()) {
    const previousLine = lines[index - 1] ?? '';
    const fields =
      readFrenchCardZone(previousLine, line) ??
      readTwoLineZone(onlyNameLine ?? previousLine, line) ??
      readCardZone(previousLine, line, lines[index + 1] ?? '') ??
      readFrenchLicenceZone(line);
    if (fields) return fields;
  }
  return null;
}
