// Selects a contract's price among the recurring amounts that it names.
import type { Cycle } from '@/domain/item';

import type { LabelledAmount } from './labelledAmounts';
import { compileTerms } from './termPattern';
import { PRICE_CHANGE_TERMS, SINGLE_PAYMENT_TERMS, SURCHARGE_TERMS } from './vocabulary/amountLabels';

const CYCLE_BY_INSTALMENT_COUNT: Record<number, Cycle> = { 4: 'quarterly', 12: 'monthly' };
const SINGLE_PAYMENT_PATTERN = compileTerms(SINGLE_PAYMENT_TERMS);
const SURCHARGE_PATTERN = compileTerms(SURCHARGE_TERMS);
const PRICE_CHANGE_PATTERN = new RegExp(`^.{0,12}${compileTerms(PRICE_CHANGE_TERMS).source} ?$`);

function isRecurring({ role, cycle }: LabelledAmount): boolean {
  return role === 'price' || (cycle !== undefined && role !== 'unrelated' && role !== 'deduction');
}

/** Drops each sum that includes a deposit or a joining fee, since it is paid only once. */
export function removeFirstPayments(amounts: LabelledAmount[]): LabelledAmount[] {
  return amounts.filter(
    ({ summandCount }, index) =>
      !amounts.slice(index - summandCount, index).some(({ prefix }) => SINGLE_PAYMENT_PATTERN.test(prefix)),
  );
}

function isPriceChange(oldPrice: LabelledAmount | undefined, newPrice: LabelledAmount | undefined): boolean {
  if (!oldPrice || !newPrice) return false;
  const isOnSameLine = oldPrice.endIndex + newPrice.prefix.length === newPrice.startIndex;
  return isOnSameLine && PRICE_CHANGE_PATTERN.test(newPrice.prefix);
}

/** Lists the recurring amounts. Of "from 9.99 to 12.99", only the second counts. */
export function listPrices(amounts: LabelledAmount[]): LabelledAmount[] {
  return amounts
    .map((amount, index) => {
      const oldPrice = isPriceChange(amounts[index - 1], amount) ? amounts[index - 1] : undefined;
      return { ...amount, cycle: amount.cycle ?? oldPrice?.cycle, role: amount.role ?? oldPrice?.role };
    })
    .filter((amount, index) => isRecurring(amount) && !isPriceChange(amount, amounts[index + 1]));
}

/** Returns the instalment when the only two prices are a yearly one and a labelled twelfth or quarter of it. */
function findInstalment(prices: LabelledAmount[]): LabelledAmount | undefined {
  const yearlyPrice = prices.find(({ cycle }) => cycle === 'yearly');
  const instalment = prices.find(({ cycle, role }) => cycle !== 'yearly' && role === 'price');
  if (!yearlyPrice || !instalment || prices.length !== 2) return undefined;
  const cycle = CYCLE_BY_INSTALMENT_COUNT[yearlyPrice.hundredths / instalment.hundredths];
  return cycle && { ...instalment, cycle };
}

/** True for a surcharge, a later discount, or what may be an unlabelled instalment of a yearly price. */
function changesPrice(amount: LabelledAmount, price: LabelledAmount): boolean {
  if (SURCHARGE_PATTERN.test(amount.prefix)) return true;
  if (amount.startIndex < price.startIndex) return false;
  const isInstalment = price.cycle === 'yearly' && price.hundredths / amount.hundredths in CYCLE_BY_INSTALMENT_COUNT;
  return amount.role === 'deduction' || (amount.role === undefined && isInstalment);
}

/** Returns the sum of a price's parts, or the only price, or its instalment. Other prices conflict and give nothing. */
export function selectPrice(prices: LabelledAmount[], amounts: LabelledAmount[]): LabelledAmount | undefined {
  const [firstPrice] = prices;
  if (!firstPrice) return undefined;
  const sum = amounts.findLast(
    ({ startIndex, summandCount, role }) =>
      startIndex >= firstPrice.startIndex && summandCount > 0 && role !== 'unrelated',
  );
  if (sum) return sum.role || sum.cycle ? { ...sum, cycle: sum.cycle ?? firstPrice.cycle } : undefined;
  if (amounts.some((amount) => changesPrice(amount, firstPrice))) return undefined;
  const isUnanimous = prices.every(({ hundredths }) => hundredths === firstPrice.hundredths);
  return isUnanimous ? (prices.find(({ cycle }) => cycle) ?? firstPrice) : findInstalment(prices);
}
