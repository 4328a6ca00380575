// A yearly contract appears once in a year's statement, so only its text and its size can identify it.
import type { Category } from '@/domain/item';
import { getCurrencyDigits } from '@/domain/money';

import { hasMandate } from '../payees';
import type { Debit, Series } from '../types';
import { MONTHLY, YEARLY } from './cadences';
import { getLatestDebit } from './chainMeasures';
import { isNeverContract, isOverdue } from './confidence';

/** Services in these categories sell little but subscriptions. */
const SUBSCRIPTION_CATEGORIES: readonly Category[] = ['streaming', 'music', 'news', 'membership'];
/** Contracts in these categories are commonly paid once a year. */
const ANNUAL_CATEGORIES: readonly Category[] = ['insurance', 'vehicle_insurance', 'vehicle_tax', 'membership'];
/** In major units: more than most subscriptions cost a month, and less than most cost a year. */
const MIN_YEARLY_PRICES: Record<string, number> = {
  EUR: 35,
  GBP: 35,
  USD: 35,
  CHF: 40,
  CAD: 45,
  AUD: 50,
  PLN: 120,
  CZK: 700,
  INR: 700,
  CNY: 100,
  MXN: 600,
};
const MAX_DEBIT_COUNT = 50;
/** A yearly plan costs at least this many monthly charges. */
const MIN_YEARLY_PLAN_FACTOR = 6;

function hasYearlySize({ amountMinor, currency }: Debit, factor: number): boolean {
  return amountMinor >= factor * (MIN_YEARLY_PRICES[currency] ?? Infinity) * 10 ** getCurrencyDigits(currency);
}

function rateSingleCharge(debit: Debit): Pick<Series, 'cadence' | 'status'> | null {
  const { service, category, traits } = debit.payee;
  const couldBeMonthly = !isOverdue(debit, MONTHLY.meanDays);
  // A recent debit can be the first of a costly monthly contract, above all under a new mandate.
  const isLarge = couldBeMonthly ? hasYearlySize(debit, 2) && !hasMandate(debit.payee) : hasYearlySize(debit, 1);
  const isAnnualCategory = category !== null && ANNUAL_CATEGORIES.includes(category);
  const isContract = service !== null || hasMandate(debit.payee);

  const isYearly =
    (traits.has('annual') && (isContract || category !== null || traits.has('contract'))) ||
    (isLarge && service !== null && SUBSCRIPTION_CATEGORIES.includes(service.category)) ||
    (isLarge && isAnnualCategory && isContract && !couldBeMonthly);
  if (isYearly) return { cadence: YEARLY, status: 'confident' };
  if (!isContract) return null;
  if (couldBeMonthly) return { cadence: service?.cycle === 'yearly' ? YEARLY : MONTHLY, status: 'doubtful' };
  return isLarge || service?.cycle === 'yearly' ? { cadence: YEARLY, status: 'doubtful' } : null;
}

/** Proposes the largest recent debit of a payee that has no series. */
export function findSingleCharge(debits: Debit[]): Series | null {
  const recentDebits = debits.slice(-MAX_DEBIT_COUNT).filter((debit) => !isOverdue(debit, YEARLY.meanDays));
  const [largest, secondLargest] = recentDebits.sort((first, second) => second.amountMinor - first.amountMinor);
  if (!largest || isNeverContract([largest]) || largest.payee.traits.has('savings')) return null;
  // Similar amounts beside it are purchases. Much smaller ones, such as film rentals, can accompany a subscription.
  if (secondLargest && 2 * secondLargest.amountMinor > largest.amountMinor) return null;
  const rating = rateSingleCharge(largest);
  return rating && { ...rating, debits: [largest], isIsolated: debits.length === 1 };
}

function isYearlyPlanPrice(debit: Debit, previous: Debit): boolean {
  const isLarge = debit.amountMinor >= MIN_YEARLY_PLAN_FACTOR * previous.amountMinor;
  return debit.payee.service !== null && debit.day > previous.day && isLarge;
}

/** Splits a series whose last debit is the first of a yearly plan into the ended series and that plan. */
export function splitAtPlanSwitch(series: Series): Series[] {
  const [earlierDebits, latest] = [series.debits.slice(0, -1), getLatestDebit(series)];
  const isSwitch =
    series.cadence === MONTHLY && earlierDebits.length > 1 && isYearlyPlanPrice(latest, earlierDebits.at(-1)!);
  const yearlyPlan = isSwitch ? findSingleCharge([latest]) : null;
  return yearlyPlan?.status === 'confident'
    ? [{ ...series, debits: earlierDebits, status: 'ended' }, yearlyPlan]
    : [series];
}

/** Proposes a debit outside the payee's series: one that its text calls yearly, or the first of a yearly plan. */
export function findYearlyChargeAmongSeries(debits: Debit[], isInSeries: (debit: Debit) => boolean): Series | null {
  const lastSeriesDebit = debits.findLast(isInSeries)!;
  const isYearly = (debit: Debit): boolean =>
    debit.payee.traits.has('annual') || isYearlyPlanPrice(debit, lastSeriesDebit);
  return findSingleCharge(debits.filter((debit) => !isInSeries(debit) && isYearly(debit)));
}
