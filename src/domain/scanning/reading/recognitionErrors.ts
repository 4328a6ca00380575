// Repairs the digits that a recognizer misreads in a date or an amount. Every pattern matches normalized text.
import type { DateMatch } from '@/domain/dateText/dateText';

import { getLinePrefix, getLineSuffix } from './labels';

const DIGIT_BY_LETTER: Record<string, string> = {
  o: '0',
  d: '0',
  i: '1',
  l: '1',
  z: '2',
  s: '5',
  g: '6',
  b: '8',
  '|': '1',
};
const DIGIT = String.raw`[\dodilzsb]`;
/** It has one real digit, unlike a word. "1o" is a Spanish ordinal, and "4b" and "4d" are a licence's fields. */
const DAY = String.raw`(?!1o de|4[bd])(?:\d${DIGIT}?|${DIGIT}\d)`;
const YEAR = `(?:[2z][0o]${DIGIT}{2}|${DAY})`;
const NUMERIC_DATE_PATTERN = new RegExp(
  String.raw`(?<![a-z\d])(?:${DAY}[.,/-] ?${DAY}[.,/-] ?${YEAR}|${DAY} ${DAY} ${YEAR}|${YEAR}[./-]${DAY}[./-]${DAY})(?![a-z\d])`,
  'g',
);
const NAMED_MONTH_DATE_PATTERN = new RegExp(
  String.raw`(?<![a-z\d])(${DAY})([ -](?:\d\d?月/)?[a-z0][a-z /]{2,12}[ -])(${YEAR})(?![a-z\d])`,
  'g',
);
/** A number with one letter among its digits and separators. */
const MISREAD_NUMBER_PATTERN = /(?<![a-z\d.,])(?:\d[\d.,]*)?[odilzsgb|][\d.,]*(?![a-z\d.,])/g;
const COMMA_DATE_PATTERN = /\b(\d\d)[.,](\d\d)[.,](20\d\d)\b/g;
/** A day that was not read, before the name of a month. */
const UNREAD_DAY_PATTERN = /(?:^|[ :])(?:\d\S?|\S\d)(?:\.| de)?[ -]?$/;
/** A misread or detached first digit, before a day of one digit. */
const UNREAD_DIGIT_PATTERN = /(?:[!-'*+?|a-z]|(?:^|[ :])[1-3] )$/;

function replaceLetters(number: string): string {
  return number.replace(/[a-z|]/g, (letter) => DIGIT_BY_LETTER[letter] ?? letter);
}

/** Apply it only where amounts are read, since a customer number can hold a letter. */
export function repairAmountDigits(text: string): string {
  return text.replace(MISREAD_NUMBER_PATTERN, (number) => (/\d.*\d/.test(number) ? replaceLetters(number) : number));
}

export function repairDateDigits(line: string): string {
  return line
    .replace(NUMERIC_DATE_PATTERN, replaceLetters)
    .replace(COMMA_DATE_PATTERN, '$1.$2.$3')
    .replace(
      NAMED_MONTH_DATE_PATTERN,
      (_, day: string, month: string, year: string) =>
        replaceLetters(day) + month.replace('0ct', 'oct') + replaceLetters(year),
    );
}

/** True for what is left of a damaged date, such as the month and year of "2?.11.2035", which would give another day. */
export function isDateFragment(text: string, match: DateMatch): boolean {
  const prefix = getLinePrefix(text, match.startIndex);
  const suffix = getLineSuffix(text, match.endIndex);
  if (match.hasDay && !/\d{4}/.test(match.text) && /^(?:[a-z?]|\S\d(?!\d)| \d\d?$)/.test(suffix)) return true;
  if (/\D\d$/.test(match.text) && /^[a-qsu-z?]/.test(suffix)) return true;
  if (match.hasDay) return /^\d\D/.test(match.text) && UNREAD_DIGIT_PATTERN.test(prefix);
  if (/^[a-z]/.test(match.text)) return UNREAD_DAY_PATTERN.test(prefix);
  const [separator = '.'] = /[./-]/.exec(match.text) ?? [];
  const continues = /^(?:[a-qs-z]|,\d)/.test(suffix) || (suffix.startsWith(separator) && suffix.length > 1);
  return continues || /\d.?[.,/]\S?$|(?:^|[ :])\S\S?-$/.test(prefix);
}
