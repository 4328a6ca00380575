// Turns a series into the fields of an item.
import { getServiceFields } from '@/domain/catalogue/catalogue';
import { buildCharge } from '@/domain/chargePatches';
import { addDays, addMonths, getDaysBetween, getMonthOfYear, getMonthsBetween, MONTHS_PER_YEAR } from '@/domain/dates';
import type { Charge, IsoDate, ItemFields } from '@/domain/item';
import { buildItemFields } from '@/domain/itemDefaults';

import { MONTHLY } from './detection/cadences';
import { getLatestDebit } from './detection/chainMeasures';
import { isInInstalmentBreak } from './detection/confidence';
import { estimateBillingDay, listDueDates, MAX_SHIFT_DAYS } from './detection/dueDates';
import { getPriceHistory } from './seriesPrices';
import type { Chain, Debit, Series } from './types';

const MAX_DESCRIPTOR_COUNT = 10;
const MIN_BILLING_MONTH_COUNT = 8;

type Charges = Pick<Chain, 'cadence' | 'debits'>;
type Schedule = Pick<ItemFields, 'cycle' | 'cycleInterval' | 'billingDay'> & { nextDate: IsoDate };

export function buildStatementCharge({ amountMinor, currency, date }: Debit, userId: string | null): Charge {
  return buildCharge({ amountMinor, currency, paidDate: date, recordedBy: userId, source: 'statement' });
}

/** Returns the newest payee keys of `knownKeys` and `debits`. */
export function listDescriptors(debits: Debit[], knownKeys: string[] = []): string[] {
  return [...new Set([...knownKeys, ...debits.map((debit) => debit.payee.key)])].slice(-MAX_DESCRIPTOR_COUNT);
}

/** Returns each debit's key in `charges`: its due date, or its own date when it was not paid near a billing day. */
export function listChargeKeys(chain: Charges): IsoDate[] {
  const dueDates = listDueDates(chain);
  return chain.debits.map(({ date }, index) => {
    const dueDate = dueDates[index]!;
    const isShifted = Math.abs(getDaysBetween(dueDate, date)) <= MAX_SHIFT_DAYS;
    return isShifted && dueDate !== dueDates[index + 1] ? dueDate : date;
  });
}

/** The anchor is the first due date after the last debit, so no recorded charge is derived again. */
export function getSchedule(chain: Charges): Schedule {
  const { cycle, cycleInterval, monthCount, meanDays } = chain.cadence;
  const lastDueDate = listDueDates(chain).at(-1)!;
  if (monthCount === 0) return { cycle, cycleInterval, billingDay: null, nextDate: addDays(lastDueDate, meanDays) };
  const billingDay = estimateBillingDay(chain.debits);
  return { cycle, cycleInterval, billingDay, nextDate: addMonths(lastDueDate, monthCount, billingDay) };
}

/** Finds instalments such as ten a year. One gap proves them for a tax; anything else must repeat it. */
function findBillingMonths(chain: Charges, keys: IsoDate[]): number[] {
  const months = [...new Set(keys.map(getMonthOfYear))].sort((first, second) => first - second);
  const freeMonthCount = MONTHS_PER_YEAR - months.length;
  if (chain.cadence !== MONTHLY || freeMonthCount === 0 || months.length < MIN_BILLING_MONTH_COUNT) return [];
  if (isInInstalmentBreak(chain)) return months;
  const missedCount = getMonthsBetween(keys[0]!, keys.at(-1)!) + 1 - keys.length;
  const requiredGapCount = getLatestDebit(chain).payee.category === 'taxes' ? 1 : 2;
  return missedCount === requiredGapCount * freeMonthCount || missedCount >= 2 * freeMonthCount ? months : [];
}

export function getPriceFields(
  debits: Debit[],
  keys: IsoDate[],
  { cycle, cycleInterval }: Pick<ItemFields, 'cycle' | 'cycleInterval'>,
): Pick<ItemFields, 'amountMinor' | 'currency' | 'amountVaries' | 'priceChanges'> {
  const { currency } = debits[0]!;
  const { prices, amountVaries } = getPriceHistory(debits);
  const steps = prices
    .slice(1)
    .map(
      ({ amountMinor, startIndex }) => [keys[startIndex]!, { amountMinor, currency, cycle, cycleInterval }] as const,
    );
  return { amountMinor: prices[0]!.amountMinor, currency, amountVaries, priceChanges: Object.fromEntries(steps) };
}

export function buildSeriesFields(series: Series, userId: string | null): ItemFields {
  const { debits, status } = series;
  const { name, service, category } = getLatestDebit(series).payee;
  const keys = listChargeKeys(series);
  const schedule = getSchedule(series);
  return buildItemFields({
    ...(service ? getServiceFields(service) : { name, category: category ?? 'other' }),
    ...schedule,
    ...getPriceFields(debits, keys, schedule),
    billingMonths: findBillingMonths(series, keys),
    lastPaymentDate: status === 'ended' ? keys.at(-1) : null,
    statementDescriptors: listDescriptors(debits),
    charges: Object.fromEntries(debits.map((debit, index) => [keys[index], buildStatementCharge(debit, userId)])),
  });
}
