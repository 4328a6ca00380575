import { getShare } from '../collections';
import { hasContractHint, hasMandate } from '../payees';
import type { Chain, Debit } from '../types';
import { countCycles } from './cadences';

/** Two amounts are near when the smaller is at least this share of the larger. */
const NEAR_AMOUNT_RATIO = 0.7;
const MIN_FIXED_SHARE = 0.6;

export function getLatestDebit({ debits }: Pick<Chain, 'debits'>): Debit {
  return debits.at(-1)!;
}

export function isNearAmount(first: number, second: number): boolean {
  return Math.min(first, second) >= NEAR_AMOUNT_RATIO * Math.max(first, second);
}

/** Returns the share of debits, after the first, that repeat the previous amount. */
export function getFixedShare(debits: Debit[]): number {
  return getShare(debits.slice(1), (debit, index) => debit.amountMinor === debits[index]!.amountMinor);
}

export function hasFixedAmount(debits: Debit[]): boolean {
  return getFixedShare(debits) >= MIN_FIXED_SHARE;
}

/** Returns the share of cycles between the first and the last debit that have no debit. */
export function getMissedShare({ cadence, debits }: Pick<Chain, 'cadence' | 'debits'>): number {
  const cycleCount = countCycles(cadence, debits.at(-1)!.day - debits[0]!.day);
  return Math.max(0, 1 - (debits.length - 1) / cycleCount);
}

export function isCollectedByMandate(debits: Debit[]): boolean {
  return getShare(debits, (debit) => hasMandate(debit.payee)) >= 0.5;
}

export function isHintedContract(debits: Debit[]): boolean {
  return getShare(debits, (debit) => hasContractHint(debit.payee)) >= 0.5;
}

/** Shops collect purchases as SEPA direct debits too, so such a mandate proves a contract only where its text names one. */
export function mayBeShopMandate(debits: Debit[]): boolean {
  const { traits, category } = debits.at(-1)!.payee;
  return traits.has('sepaDebit') && !traits.has('contract') && (category === null || category === 'transport');
}
