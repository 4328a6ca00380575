import { compareDates, getMonthRange, isIsoDate } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';
import { normalizeSearchText } from '@/domain/text';

// Every pattern in this file matches text in lower case and without diacritics.
const LABELS_BY_LANGUAGE = {
  en: ['expires', 'expiry', 'expiration', 'exp\\. ?date', 'valid (?:until|till|to|thru|through)'],
  cs: ['plat(?:nost|i|n[yae]) do', 'konec platnosti', 'konce platnosti'],
  de: ['gue?ltig bis', 'ablaufdatum'],
  fr: ['expire le', 'val(?:able|ide) jusqu', 'fin de validite'],
  es: ['valid[oa] hasta', 'caducidad', 'caduca', 'validez', 'vencimiento'],
  pl: ['wazn[yae] do', '(?:data|termin) waznosci'],
};
const LABEL_PATTERN = new RegExp(`\\b(?:${Object.values(LABELS_BY_LANGUAGE).flat().join('|')})`);

/** The beginnings of each month's names in those six languages, January first. */
const MONTH_PATTERNS = [
  /^(jan|ene|led|sty)/,
  /^(feb|fev|uno|lut)/,
  /^(mar|mrz|bre)/,
  /^(apr|avr|abr|dub|kwi)/,
  /^(may|mai|maj|kve)/,
  /^(jun|juin|cerven$|cervna|cze)/,
  /^(jul|juil|cervenc|cervenec|lip)/,
  /^(aug|aou|ago|srp|sie)/,
  /^(sep|zar|wrz)/,
  /^(oct|okt|rij|paz)/,
  /^(nov|lis)/,
  /^(dec|dez|dic|pro|gru)/,
];

/** A label that heads a column can have the neighbouring column's value between itself and its own. */
const FOLLOWING_LINE_COUNT = 2;

function buildDate(year = '', month = '', day = ''): IsoDate | null {
  const monthNumber = /^\d/.test(month) ? month : String(MONTH_PATTERNS.findIndex((name) => name.test(month)) + 1);
  const date = `${year.padStart(4, '20')}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isIsoDate(date) ? date : null;
}

function buildMonthEnd(year?: string, month?: string): IsoDate | null {
  const firstDay = buildDate(year, month, '1');
  return firstDay && getMonthRange(firstDay.slice(0, 7)).to;
}

const DATE_FORMATS: { pattern: RegExp; toDate(match: string[]): IsoDate | null }[] = [
  // 2027-02-03
  { pattern: /\b(20\d\d)[-./](\d\d?)[-./](\d\d?)\b/g, toDate: ([, year, month, day]) => buildDate(year, month, day) },
  // 03.02.2027, 3. 2. 2027, 03 02 2027, 03/02/27. The month comes first only where the day cannot.
  {
    pattern: /\b(\d\d?)(?:[-./] ?| )(\d\d?)(?:[-./] ?| )(20\d\d|\d\d)\b/g,
    toDate: ([, first, second, year]) => buildDate(year, second, first) ?? buildDate(year, first, second),
  },
  // 3 February 2027, 3. února 2027, 3 de febrero de 2027, 03 FEB/FEV 27
  {
    pattern:
      /\b(\d\d?)(?:st|nd|rd|th|er|\.)?[ -]?(?:de )?([a-z]{3,})\.?(?: ?\/ ?[a-z]+)?[ ,-]*(?:de )?(20\d\d|\d\d)\b/g,
    toDate: ([, day, month, year]) => buildDate(year, month, day),
  },
  // February 3, 2027
  {
    pattern: /\b([a-z]{3,})\.? (\d\d?)(?:st|nd|rd|th)?,? (20\d\d)\b/g,
    toDate: ([, month, day, year]) => buildDate(year, month, day),
  },
  // 02/2027
  { pattern: /(?:^|[^\d./ -]) *(\d\d?)[./](20\d\d)\b/g, toDate: ([, month, year]) => buildMonthEnd(year, month) },
];

/** Where a date of issue stands beside the expiry date, the later one is the expiry. */
function findLatestDate(text: string): IsoDate | null {
  for (const { pattern, toDate } of DATE_FORMATS) {
    const dates = Array.from(text.matchAll(pattern), toDate).filter((date) => date !== null);
    if (dates.length > 0) return dates.sort(compareDates).pop() ?? null;
  }
  return null;
}

/** Returns the date that follows an "expires" or "valid until" label, on its line or just below. */
export function findLabelledExpiryDate(lines: string[]): IsoDate | null {
  const normalizedLines = lines.map(normalizeSearchText);
  for (const [index, line] of normalizedLines.entries()) {
    const label = LABEL_PATTERN.exec(line);
    if (!label) continue;
    const followingLines = normalizedLines.slice(index + 1, index + 1 + FOLLOWING_LINE_COUNT);
    const date = findLatestDate(line.slice(label.index)) ?? findLatestDate(followingLines.join('|'));
    if (date) return date;
  }
  return null;
}
