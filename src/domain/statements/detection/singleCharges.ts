// A yearly contract appears once in a year's statement, so only its text and its size can identify it.
import type { Category } from '@/domain/item';

import { hasMandate } from '../payees';
import type { Debit, Series } from '../types';
import { MONTHLY, YEARLY } from './cadences';
import { isNeverContract, isOverdue } from './confidence';

/** Services in these categories sell little but subscriptions. */
const SUBSCRIPTION_CATEGORIES: readonly Category[] = ['streaming', 'music', 'news', 'membership'];
/** Contracts in these categories are commonly paid once a year. */
const ANNUAL_CATEGORIES: readonly Category[] = ['insurance', 'vehicle_insurance', 'vehicle_tax', 'membership'];
/** A year's subscription costs at least this multiple of the statement's median debit. */
const MIN_YEARLY_AMOUNT_FACTOR = 2;
const MAX_DEBIT_COUNT = 50;

function rateSingleCharge(debit: Debit, medianAmountMinor: number): Pick<Series, 'cadence' | 'status'> | null {
  const { service, category, traits } = debit.payee;
  const isLarge = debit.amountMinor >= MIN_YEARLY_AMOUNT_FACTOR * medianAmountMinor;
  const couldBeMonthly = !isOverdue(debit, MONTHLY.meanDays);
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

/** Proposes the largest recent debit of a payee that has few debits and no chain. */
export function findSingleCharge(debits: Debit[], medianAmountMinor: number): Series | null {
  const recentDebits = debits.slice(-MAX_DEBIT_COUNT).filter((debit) => !isOverdue(debit, YEARLY.meanDays));
  const [largest, secondLargest] = recentDebits.sort((first, second) => second.amountMinor - first.amountMinor);
  if (!largest || isNeverContract([largest]) || largest.payee.traits.has('savings')) return null;
  // Similar amounts beside it are purchases. Much smaller ones, such as film rentals, can accompany a subscription.
  if (secondLargest && 2 * secondLargest.amountMinor > largest.amountMinor) return null;
  const rating = rateSingleCharge(largest, medianAmountMinor);
  return rating && { ...rating, debits: [largest], isIsolated: debits.length === 1 };
}
