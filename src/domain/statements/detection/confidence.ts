import { getDaysBetween } from '@/domain/dates';

import { getMedian, getShare } from '../collections';
import type { Chain, Debit, SeriesStatus, Trait } from '../types';
import { countCycles, getDeviationDays } from './cadences';
import {
  getLatestDebit,
  getMissedShare,
  hasFixedAmount,
  isCollectedByMandate,
  isHintedContract,
  isNearAmount,
  mayBeShopMandate,
} from './chainMeasures';
import { getPunctualShare } from './dueDates';

type Confidence = 'confident' | 'doubtful' | 'none';

const MIN_PUNCTUAL_SHARE = 0.75;
const MAX_MISSED_SHARE = 0.25;
/** Two charges prove little, so their gap must be this close to one cycle. */
const MAX_PAIR_DEVIATION_DAYS = 3.5;
/** A price converted from another currency moves by up to this share between two charges. */
const MAX_EXCHANGE_RATE_CHANGE = 0.04;
const MIN_UNHINTED_COUNTS = { weekly: 8, amongPurchases: 5, varying: 5, fixed: 3 };
const MAX_MEDIAN_DRIFT_DAYS = 3.5;
const MAX_GRACE_DAYS = 12;
const MIN_INSTALMENT_COUNT = 8;
const MAX_INSTALMENT_BREAK_DAYS = 92;

function hasTrait(debits: Debit[], trait: Trait): boolean {
  return getShare(debits, ({ payee }) => payee.traits.has(trait) && payee.service === null) >= 0.5;
}

/** Cash, round-ups and fees for paying abroad can be regular, but no contract stands behind them. */
export function isNeverContract(debits: Debit[]): boolean {
  return (hasTrait(debits, 'cash') && !isCollectedByMandate(debits)) || hasTrait(debits, 'incidental');
}

/** Returns how late a charge may be before it counts as missing. */
export function getGraceDays(cycleDays: number): number {
  return Math.min(0.5 * cycleDays + 4, MAX_GRACE_DAYS);
}

/** Returns whether the account's files go on well past the charge that should have followed `debit`. */
export function isOverdue(debit: Debit, cycleDays: number): boolean {
  return getDaysBetween(debit.date, debit.account.period.to) > cycleDays + getGraceDays(cycleDays);
}

function hasStablePrice(debits: Debit[]): boolean {
  const isStable = (debit: Debit, index: number): boolean =>
    Math.abs(debit.amountMinor - debits[index]!.amountMinor) <= MAX_EXCHANGE_RATE_CHANGE * debit.amountMinor;
  return getShare(debits.slice(1), isStable) >= 0.5;
}

function isExactPair({ cadence, debits }: Chain): boolean {
  const gapDays = debits[1]!.day - debits[0]!.day;
  const isOneCycle = gapDays < 1.5 * cadence.meanDays;
  return isOneCycle && getDeviationDays(cadence, gapDays) <= MAX_PAIR_DEVIATION_DAYS * Math.sqrt(cadence.monthCount);
}

/** A contract returns to its billing day; visits every five weeks move away from it. */
function isDrifting({ cadence, debits }: Chain): boolean {
  const offsets = debits.slice(1).map((debit, index) => {
    const gapDays = debit.day - debits[index]!.day;
    return gapDays - countCycles(cadence, gapDays) * cadence.meanDays;
  });
  return offsets.length > 2 && Math.abs(getMedian(offsets)) > MAX_MEDIAN_DRIFT_DAYS * Math.sqrt(cadence.monthCount);
}

function rateHintedChain(chain: Chain): Confidence {
  const { cadence, debits, isIsolated } = chain;
  const isRegular = getMissedShare(chain) <= MAX_MISSED_SHARE;
  if (debits.length === 2) {
    if (!isExactPair(chain)) return isIsolated ? 'doubtful' : 'none';
    const isUsualCadence = cadence.monthCount === 1 || cadence.monthCount === 12;
    if (!isIsolated) return isUsualCadence ? 'confident' : 'none';
    const isNear = isNearAmount(debits[0]!.amountMinor, debits[1]!.amountMinor);
    return hasStablePrice(debits) || (isUsualCadence && isNear) ? 'confident' : 'doubtful';
  }
  if (isIsolated) return hasStablePrice(debits) || isRegular ? 'confident' : 'doubtful';
  return isRegular || getPunctualShare(chain) >= MIN_PUNCTUAL_SHARE ? 'confident' : 'doubtful';
}

function rateUnhintedChain(chain: Chain): Confidence {
  const { cadence, debits, isIsolated } = chain;
  const isRetail = hasTrait(debits, 'retail');
  const isFixed = hasFixedAmount(debits);
  const missedShare = getMissedShare(chain);
  if (debits.length === 2) {
    if (!hasStablePrice(debits) || !isIsolated || isRetail || !isExactPair(chain)) return 'none';
    if (cadence.monthCount === 1) return 'confident';
    if (!isFixed) return 'none';
    return cadence.monthCount === 12 ? 'confident' : 'doubtful';
  }
  if (cadence.monthCount === 0) {
    if (isRetail || !isIsolated) return 'none';
    // The same card payment each week is more often a habit, such as a Friday takeaway.
    const isHabit = cadence.cycleInterval === 1 && hasTrait(debits, 'card');
    return debits.length >= MIN_UNHINTED_COUNTS.weekly && missedShare <= 0.1 && !isHabit ? 'confident' : 'doubtful';
  }
  const isRegular = missedShare <= MAX_MISSED_SHARE;
  const isSteady = (isFixed || hasStablePrice(debits)) && isIsolated && !isRetail;
  if (isSteady && isDrifting(chain)) return 'doubtful';
  if (isSteady && isFixed && missedShare === 0) return 'confident';
  if (getPunctualShare(chain) < MIN_PUNCTUAL_SHARE) {
    if (!isSteady) return 'none';
    return isRegular && debits.length >= MIN_UNHINTED_COUNTS.varying ? 'confident' : 'doubtful';
  }
  if (!isIsolated || isRetail) {
    if (!isFixed || !isRegular) return 'none';
    return debits.length >= MIN_UNHINTED_COUNTS.amongPurchases ? 'confident' : 'doubtful';
  }
  const minCount = hasStablePrice(debits) ? MIN_UNHINTED_COUNTS.fixed : MIN_UNHINTED_COUNTS.varying;
  return isRegular && debits.length >= minCount ? 'confident' : 'doubtful';
}

function mayBePurchases(chain: Chain): boolean {
  const { debits } = chain;
  if (!mayBeShopMandate(debits) || hasStablePrice(debits)) return false;
  const isRegular = getMissedShare(chain) <= MAX_MISSED_SHARE && getPunctualShare(chain) >= MIN_PUNCTUAL_SHARE;
  return debits.length === 2 || !isRegular;
}

function rateMandateChain(chain: Chain): Confidence {
  if (mayBePurchases(chain)) return chain.isIsolated ? 'doubtful' : 'none';
  const isRemainder = !chain.isIsolated && chain.debits.length === 2;
  return isRemainder ? rateHintedChain(chain) : 'confident';
}

function rateChain(chain: Chain): Confidence {
  if (isNeverContract(chain.debits)) return 'none';
  if (isCollectedByMandate(chain.debits)) return rateMandateChain(chain);
  return isHintedContract(chain.debits) ? rateHintedChain(chain) : rateUnhintedChain(chain);
}

/** Taxes are often paid in ten instalments, so a statement can end within their break. */
export function isInInstalmentBreak(chain: Pick<Chain, 'cadence' | 'debits'>): boolean {
  const latest = getLatestDebit(chain);
  const isInstalments = latest.payee.category === 'taxes' && chain.debits.length >= MIN_INSTALMENT_COUNT;
  return isInstalments && isOverdue(latest, chain.cadence.meanDays) && !isOverdue(latest, MAX_INSTALMENT_BREAK_DAYS);
}

/** Returns null for a chain that is probably chance or no contract. */
export function getChainStatus(chain: Chain): SeriesStatus | null {
  const confidence = rateChain(chain);
  if (confidence === 'none') return null;
  const isCertain = confidence === 'confident' && !hasTrait(chain.debits, 'savings');
  if (isInInstalmentBreak(chain)) return 'doubtful';
  if (isOverdue(getLatestDebit(chain), chain.cadence.meanDays)) return isCertain ? 'ended' : null;
  return isCertain ? 'confident' : 'doubtful';
}
