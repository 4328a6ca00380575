import { listOutstandingCharges } from './charges';
import {
  type DateRange,
  getLaterDate,
  getMonth,
  getMonthRange,
  type IsoMonth,
  MONTHS_PER_YEAR,
  shiftMonth,
} from './dates';
import type { IsoDate, ItemFields } from './item';
import { compareCurrencies } from './money';

export interface MonthForecast {
  month: IsoMonth;
  amountMinor: number;
}

export interface CurrencyForecast {
  currency: string;
  /** Twelve months, starting with what is left of the current one. */
  months: MonthForecast[];
  totalMinor: number;
  /** The first of the most expensive months. */
  highestMonth: MonthForecast;
}

export function listForecastMonths(today: IsoDate): IsoMonth[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => shiftMonth(getMonth(today), index));
}

/** Returns the range from the first day of the current month to the last day of the twelfth. */
export function getForecastRange(today: IsoDate): DateRange {
  const month = getMonth(today);
  return { from: getMonthRange(month).from, to: getMonthRange(shiftMonth(month, MONTHS_PER_YEAR - 1)).to };
}

/** Sums the current month's outstanding charges in `currency`, one-time and overdue ones included. */
export function calculateLeftToPay(items: readonly ItemFields[], today: IsoDate, currency: string): number {
  const range = getMonthRange(getMonth(today));
  let totalMinor = 0;
  for (const item of items) {
    for (const { amount } of listOutstandingCharges(item, today, range.to)) {
      if (amount?.currency === currency) totalMinor += amount.amountMinor;
    }
  }
  return totalMinor;
}

function buildForecast(currency: string, amountsByMonth: Map<IsoMonth, number>, today: IsoDate): CurrencyForecast {
  const months = listForecastMonths(today).map((month) => ({ month, amountMinor: amountsByMonth.get(month) ?? 0 }));
  return {
    currency,
    months,
    totalMinor: months.reduce((total, { amountMinor }) => total + amountMinor, 0),
    highestMonth: months.reduce((highest, month) => (month.amountMinor > highest.amountMinor ? month : highest)),
  };
}

/** Returns what will be charged in each of twelve months, for each currency with a charge, `defaultCurrency` first. */
export function calculateForecasts(
  items: readonly ItemFields[],
  today: IsoDate,
  defaultCurrency: string,
): CurrencyForecast[] {
  const range = getForecastRange(today);
  const amountsByCurrency = new Map<string, Map<IsoMonth, number>>();
  for (const item of items) {
    for (const { date, amount } of listOutstandingCharges(item, today, range.to)) {
      if (amount === null) continue;
      const amountsByMonth = amountsByCurrency.get(amount.currency) ?? new Map<IsoMonth, number>();
      amountsByCurrency.set(amount.currency, amountsByMonth);
      const month = getMonth(getLaterDate(date, today));
      amountsByMonth.set(month, (amountsByMonth.get(month) ?? 0) + amount.amountMinor);
    }
  }
  return [...amountsByCurrency]
    .map(([currency, amountsByMonth]) => buildForecast(currency, amountsByMonth, today))
    .filter(({ totalMinor }) => totalMinor > 0)
    .sort((first, second) => compareCurrencies(first.currency, second.currency, defaultCurrency));
}
