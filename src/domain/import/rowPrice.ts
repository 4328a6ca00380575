import type { ItemFields } from '@/domain/item';
import { MAX_AMOUNT_MINOR } from '@/domain/limits';

import { parseImportedAmount } from './amountText';
import { readDayOfMonth } from './cellText';
import { countCycleMonths, parseCycle, type ParsedCycle } from './cycleText';
import { RowError } from './errors';
import { getCurrencySymbol, type SheetRow } from './rowReader';
import { CYCLES_BY_AMOUNT_FIELD, type ImportConventions } from './types';
import { listSymbolCurrencies } from './vocabulary/currencySymbols';
import { findKeyword } from './vocabulary/values';

export type PriceAndCycle = Partial<
  Pick<ItemFields, 'amountMinor' | 'currency' | 'amountVaries' | 'cycle' | 'cycleInterval'>
>;

/** A day of the month in place of a date means a monthly payment. */
export function hasImpliedCycle({ values }: SheetRow): boolean {
  return readDayOfMonth(values.nextDate || values.billingDay) !== null;
}

function readCycle(row: SheetRow, conventions: ImportConventions): ParsedCycle | null {
  if (row.cycleText === '') {
    const cycle = hasImpliedCycle(row) ? 'monthly' : row.price && conventions.defaultCycle;
    return cycle ? { cycle, cycleInterval: 1 } : null;
  }
  const cycle = parseCycle(row.cycleText);
  if (!cycle) throw new RowError('invalidCycle', row.cycleText);
  return cycle;
}

function readCurrency(row: SheetRow, amountSymbol: string, conventions: ImportConventions): string {
  const { values, amountField, statedSymbol } = row;
  const symbol = getCurrencySymbol(row);
  const currency =
    symbol === null ? undefined : (conventions.currenciesBySymbol?.[symbol] ?? listSymbolCurrencies(symbol)[0]);
  if (currency === undefined) throw new RowError('invalidCurrency', values.currency);
  if (statedSymbol === '' || amountSymbol === '' || amountSymbol === statedSymbol) return currency;
  const symbolCurrencies = listSymbolCurrencies(amountSymbol);
  // Beside a stated currency, an unknown symbol is a multiplier or a minor unit: `5k`, `2万`, `50p`.
  if (symbolCurrencies.length === 0) throw new RowError('invalidAmount', values[amountField]);
  if (!symbolCurrencies.includes(currency)) {
    throw new RowError('conflictingCurrency', `${values[amountField]} (${statedSymbol})`);
  }
  return currency;
}

/** Converts an amount that is stated for another cycle than the row's, such as the monthly cost of a yearly plan. */
function convertToCycle(amountMinor: number, row: SheetRow, cycle: ParsedCycle | null): number {
  const { amountField, price } = row;
  const amountCycleText = price?.cycleText || (amountField === 'amount' ? '' : CYCLES_BY_AMOUNT_FIELD[amountField]);
  const amountCycle = amountCycleText === '' ? null : parseCycle(amountCycleText);
  if (!amountCycle || !cycle) return amountMinor;
  if (amountCycle.cycle === cycle.cycle && amountCycle.cycleInterval === cycle.cycleInterval) return amountMinor;
  const [amountMonthCount, monthCount] = [countCycleMonths(amountCycle), countCycleMonths(cycle)];
  if (!amountMonthCount || !monthCount) throw new RowError('conflictingCycle', row.cycleText);
  return Math.round((amountMinor * monthCount) / amountMonthCount);
}

/** A budget lists income beside its costs: under that name, or as the rare negative among positive amounts. */
function isIncome({ values, price }: SheetRow, { areCostsNegative }: ImportConventions): boolean {
  const isNamedIncome = [values.name, values.category, values.kind].some((text) => findKeyword(text) === 'income');
  return isNamedIncome || (price?.amount.isNegative === true && !areCostsNegative);
}

/** Throws `RowError` for an amount, currency or cycle that cannot be read. */
export function readPriceAndCycle(row: SheetRow, conventions: ImportConventions): PriceAndCycle {
  const cell = row.values[row.amountField];
  if (isIncome(row, conventions)) throw new RowError('income', cell);
  if (!row.price) {
    const keyword = findKeyword(cell);
    const isUnknown = cell === '' || keyword === 'varies' || keyword === 'unknown' || keyword === 'free';
    if (!isUnknown) throw new RowError('invalidAmount', cell);
    return { ...readCycle(row, conventions), amountVaries: keyword === 'varies' };
  }

  const { amount, isApproximate } = row.price;
  const currency = readCurrency(row, amount.symbol, conventions);
  const statedAmountMinor = parseImportedAmount(amount.number, currency, conventions.decimalSeparator);
  if (statedAmountMinor === null) throw new RowError('invalidAmount', cell);
  const cycle = readCycle(row, conventions);
  const amountMinor = convertToCycle(statedAmountMinor, row, cycle);
  if (amountMinor > MAX_AMOUNT_MINOR) throw new RowError('invalidAmount', cell);
  return { ...cycle, amountMinor, currency, amountVaries: isApproximate };
}
