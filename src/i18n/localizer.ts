import type { IsoDate } from '@/domain/item';
import { getCurrencyDigits } from '@/domain/money';

import type { ResolvedLocale } from './languages';
import { createTranslator, type Translate } from './translator';

const DATE_FORMATS = {
  /** 7 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 7 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 7 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Thursday, 7 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thu 7 Jan */
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  year: { year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthYearShort: { month: 'short', year: 'numeric' },
  monthNarrow: { month: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const WHOLE_NUMBER = { minimumFractionDigits: 0, maximumFractionDigits: 0 };

export type DateStyle = keyof typeof DATE_FORMATS;

export interface LocalizerOptions extends ResolvedLocale {
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface Localizer extends LocalizerOptions {
  t: Translate;
  formatNumber: (value: number) => string;
  /** `ratio` 0.25 gives 25%. */
  formatPercent: (ratio: number) => string;
  formatMoney: (amountMinor: number, currency: string) => string;
  /** Formats a difference, with a plus sign for an increase. */
  formatMoneyChange: (amountMinor: number, currency: string) => string;
  /** Returns an empty string where the platform has no name for `currency`. */
  getCurrencyName: (currency: string) => string;
  formatDate: (date: IsoDate, style?: DateStyle) => string;
  /** Formats a wall-clock time. */
  formatTime: (hour: number, minute?: number) => string;
  formatFileSize: (sizeBytes: number) => string;
}

/** Caches `create` by its argument, because constructing an Intl formatter costs far more than using one. */
function memoize<Key, Value>(create: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? create(key);
    values.set(key, value);
    return value;
  };
}

export function createLocalizer(options: LocalizerOptions): Localizer {
  const { language, locale } = options;
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' });
  const getDateFormat = memoize(
    (style: DateStyle) => new Intl.DateTimeFormat(locale, { ...DATE_FORMATS[style], timeZone: 'UTC' }),
  );
  const getMoneyFormat = memoize((currency: string) => {
    const digitCount = getCurrencyDigits(currency);
    return new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  });
  // A locale writes some currencies without their decimals, as Colombia does its peso. Only a whole amount may.
  const getWholeMoneyFormat = memoize((currency: string) => {
    const format = new Intl.NumberFormat(locale, { style: 'currency', currency });
    return format.resolvedOptions().maximumFractionDigits === 0 ? format : getMoneyFormat(currency);
  });
  const formatNumber = (value: number): string => numberFormat.format(value);
  const formatMoney = (amountMinor: number, currency: string): string => {
    const amount = amountMinor / 10 ** getCurrencyDigits(currency);
    return (Number.isInteger(amount) ? getWholeMoneyFormat : getMoneyFormat)(currency).format(amount);
  };
  const t = createTranslator(language, formatNumber);

  return {
    ...options,
    t,
    formatNumber,
    formatPercent: (ratio) => percentFormat.format(ratio),
    formatMoney,
    formatMoneyChange: (amountMinor, currency) => `${amountMinor > 0 ? '+' : ''}${formatMoney(amountMinor, currency)}`,
    // Hermes has no Intl.DisplayNames, so the name is a formatted amount without its number.
    getCurrencyName: (currency) =>
      (1)
        .toLocaleString(locale, { style: 'currency', currency, currencyDisplay: 'name', ...WHOLE_NUMBER })
        .replace(new RegExp(`1|${currency}`, 'g'), '')
        .trim(),
    formatDate: (date, style = 'medium') => getDateFormat(style).format(new Date(`${date}T00:00:00Z`)),
    formatTime: (hour, minute = 0) => timeFormat.format(new Date(Date.UTC(2000, 0, 1, hour, minute))),
    formatFileSize: (sizeBytes) =>
      sizeBytes < 1024 ** 2
        ? t('common.kilobytes', { size: formatNumber(Math.ceil(sizeBytes / 1024)) })
        : t('common.megabytes', { size: formatNumber(sizeBytes / 1024 ** 2) }),
  };
}
