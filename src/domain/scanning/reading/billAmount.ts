// Selects the amount that a bill or a contract asks for. Conflicting evidence gives no amount.
import type { Cycle } from '@/domain/item';
import { parseAmount, type Money } from '@/domain/money';

import { selectCurrency } from './amountValues';
import { listLabelledAmounts, removeRemarks, type LabelledAmount } from './labelledAmounts';
import { repairAmountDigits } from './recognitionErrors';
import { listPrices, removeFirstPayments, selectPrice } from './recurringPrice';
import { compileTerms } from './termPattern';
import { CREDIT_NOTE_TERMS, type AmountRole } from './vocabulary/amountLabels';

export interface BillAmount {
  amount: Money;
  cycle?: Cycle;
}

/** The taxes, fees and payments that change a total stand within this many amounts after it. */
const MAX_ADJUSTMENT_COUNT = 5;

const CREDIT_NOTE_PATTERN = new RegExp(`^${compileTerms(CREDIT_NOTE_TERMS).source}(?!.*\\d[.,]\\d\\d\\b)`, 'm');

function listFollowingAmounts(amounts: LabelledAmount[], amount: LabelledAmount): LabelledAmount[] {
  return amounts.slice(amounts.indexOf(amount) + 1).slice(0, MAX_ADJUSTMENT_COUNT + 1);
}

/** Finds the later amount that results from adding some amounts to `total` or subtracting them. */
function findAdjustedTotal(amounts: LabelledAmount[], total: LabelledAmount): LabelledAmount | undefined {
  let results = [total.hundredths];
  return listFollowingAmounts(amounts, total).find(({ hundredths, role }) => {
    if (hundredths === total.hundredths) return false;
    if (results.includes(hundredths) && role !== 'unrelated' && role !== 'deduction') return true;
    results = results.flatMap((result) => [result, result + hundredths, result - hundredths]);
    return false;
  });
}

/** Follows `total` through its adjustments. Returns nothing when their result is unlabelled or not printed. */
function findFinalTotal(amounts: LabelledAmount[], total: LabelledAmount): LabelledAmount | undefined {
  const adjustedTotal = findAdjustedTotal(amounts, total);
  if (adjustedTotal) return adjustedTotal.role && findFinalTotal(amounts, adjustedTotal);
  // A later deduction of the whole total is its payment.
  const isReduced = amounts
    .slice(amounts.indexOf(total))
    .some(({ role, hundredths }) => role === 'deduction' && hundredths !== total.hundredths);
  const isExceeded = listFollowingAmounts(amounts, total).some(
    ({ role, hundredths }) => role === undefined && hundredths > total.hundredths,
  );
  return isReduced || (total.role === 'total' && isExceeded) ? undefined : total;
}

function selectUnanimous(candidates: LabelledAmount[]): LabelledAmount | undefined {
  return candidates.every(({ hundredths }) => hundredths === candidates[0]?.hundredths) ? candidates[0] : undefined;
}

function listByRole(amounts: LabelledAmount[], role: AmountRole): LabelledAmount[] {
  return amounts.filter((amount) => amount.role === role && !amount.isDoubtful);
}

function selectTotal(amounts: LabelledAmount[], totals: LabelledAmount[]): LabelledAmount | undefined {
  const total = selectUnanimous(totals.flatMap((candidate) => findFinalTotal(amounts, candidate) ?? []));
  const isContradicted = amounts.some(({ role, hundredths }) => role === 'payable' && hundredths !== total?.hundredths);
  return isContradicted ? undefined : total;
}

function isInstalmentOf(total: LabelledAmount, price: LabelledAmount): boolean {
  return (
    price.startIndex > total.startIndex &&
    price.hundredths < total.hundredths &&
    total.hundredths % price.hundredths === 0
  );
}

function selectAmount(amounts: LabelledAmount[], isContract: boolean): LabelledAmount | undefined {
  const payables = listByRole(amounts, 'payable');
  if (payables.length > 0) {
    return selectUnanimous(payables.filter((amount) => findAdjustedTotal(amounts, amount)?.role !== 'payable'));
  }
  const prices = listPrices(amounts);
  const grossAmounts = listByRole(amounts, 'gross');
  // A contract's totals are sums insured, deposits and whole loans.
  const largestTotals = listByRole(isContract ? [] : amounts, 'total')
    .sort((first, second) => second.hundredths - first.hundredths)
    .slice(0, 1);
  const totals = grossAmounts.length > 0 ? grossAmounts : largestTotals;
  const hasInstalments = totals.some((total) => prices.some((price) => isInstalmentOf(total, price)));
  const prefersPrice = totals.length === 0 || hasInstalments || (isContract && prices.length > 0);
  return prefersPrice ? selectPrice(prices, amounts) : selectTotal(amounts, totals);
}

/** Reads the amount to pay, or else the total, or else a recurring price. With `isContract` the price precedes the total. */
export function readBillAmount(pageText: string, isContract: boolean, defaultCurrency: string): BillAmount | null {
  if (CREDIT_NOTE_PATTERN.test(pageText)) return null;
  const text = repairAmountDigits(removeRemarks(pageText));
  const allAmounts = listLabelledAmounts(text);
  const amounts = (isContract ? removeFirstPayments(allAmounts) : allAmounts).filter(
    ({ hundredths }) => hundredths > 0,
  );
  const selectedAmount = selectAmount(amounts, isContract);
  if (!selectedAmount || selectedAmount.isNegative) return null;

  const currency = selectCurrency(pageText, selectedAmount, defaultCurrency);
  const amountMinor = parseAmount((selectedAmount.hundredths / 100).toFixed(2), currency, 'en');
  return amountMinor === null ? null : { amount: { amountMinor, currency }, cycle: selectedAmount.cycle };
}
