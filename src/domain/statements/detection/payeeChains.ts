// Splits one payee's debits into the contracts that they pay.
import { groupBy } from '@/domain/groupBy';

import { isSamePayee } from '../payees';
import type { Chain, Debit } from '../types';
import { findBestChain } from './bestChain';
import { countCycles, getDeviationDays, MONTHLY, YEARLY } from './cadences';
import {
  getLatestDebit,
  hasFixedAmount,
  isCollectedByMandate,
  isHintedContract,
  isNearAmount,
  mayBeShopMandate,
} from './chainMeasures';
import { getPunctualShare } from './dueDates';

/** Among more debits than this, some fit every cadence by chance. */
const MAX_DEBITS_PER_MONTH = 6;
const MAX_CHAINS_PER_POOL = 6;
/** Joining compares a payee's chains with each other, so their number is bounded. */
const MAX_CHAINS_PER_PAYEE = 100;
/** The share of a pool's debits that its chains must contain. */
const MIN_COVERAGE = { mandate: 0.5, sameAmount: 0.65, other: 0.8 };
const MIN_PUNCTUAL_SHARE = 0.75;
const MAX_CONTINUATION_DEVIATION_DAYS = 4;
/** A mandate's first collection often falls between two billing days. */
const FIRST_COLLECTION_GAP_DAYS = { min: 7, max: 55 };

/** Awaited between bounded pieces of work, because one payee can have thousands of debits. */
type Pause = () => Promise<void>;

function isDense(debits: Debit[]): boolean {
  const monthCount = 1 + (debits.at(-1)!.day - debits[0]!.day) / MONTHLY.meanDays;
  return debits.length > MAX_DEBITS_PER_MONTH * monthCount;
}

function listOtherDebits(debits: Debit[], chains: Pick<Chain, 'debits'>[]): Debit[] {
  if (chains.length === 0) return debits;
  const chained = new Set(chains.flatMap((chain) => chain.debits));
  return debits.filter((debit) => !chained.has(debit));
}

/** Where a pool has several chains, each needs evidence beyond its gaps. */
function canShareProvider(chain: Chain, pool: Debit[]): boolean {
  const { debits } = chain;
  if (isCollectedByMandate(debits) && !mayBeShopMandate(debits)) {
    const isRenewal = chain.cadence === YEARLY && isNearAmount(debits[0]!.amountMinor, debits[1]!.amountMinor);
    return debits.length > 2 || chain.cadence === MONTHLY || isRenewal || hasFixedAmount(debits);
  }
  const amounts = new Set(debits.map((debit) => debit.amountMinor));
  const sameAmountCount = pool.filter((debit) => amounts.has(debit.amountMinor)).length;
  const hasOwnPrice = hasFixedAmount(debits) && debits.length >= MIN_COVERAGE.sameAmount * sameAmountCount;
  if (hasOwnPrice) return debits.length > 2 || isHintedContract(debits);
  return debits.length > 2 && isHintedContract(debits) && getPunctualShare(chain) >= MIN_PUNCTUAL_SHARE;
}

function getMinCoveredCount(pool: Debit[], isSameAmountPool: boolean): number {
  if (isCollectedByMandate(pool) && !mayBeShopMandate(pool)) return MIN_COVERAGE.mandate * pool.length;
  const minCount = (isSameAmountPool ? MIN_COVERAGE.sameAmount : MIN_COVERAGE.other) * pool.length;
  // A contract's first charge often falls between two billing days.
  return pool.length > 3 ? Math.min(minCount, pool.length - 1) : minCount;
}

/** Returns chains that together explain most of `pool`, or none. */
async function findCoveringChains(pool: Debit[], isSameAmountPool: boolean, pause: Pause): Promise<Chain[]> {
  await pause();
  if (pool.length < 2 || isDense(pool)) return [];
  const minCount = getMinCoveredCount(pool, isSameAmountPool);
  const chains: Chain[] = [];
  let remaining = pool;
  while (chains.length < MAX_CHAINS_PER_POOL) {
    await pause();
    const best = findBestChain(remaining);
    if (!best) break;
    const chain = { cadence: best.cadence, debits: best.debits, isIsolated: !isSameAmountPool };
    const isSufficient = chains.length === 0 && chain.debits.length >= minCount;
    if (!isSufficient && !canShareProvider(chain, pool)) break;
    chains.push(chain);
    remaining = listOtherDebits(remaining, [chain]);
  }
  return pool.length - remaining.length >= minCount ? chains : [];
}

/** Finds a new mandate whose first two collections are not one month apart. */
function findNewMandate(pool: Debit[]): Chain[] {
  if (pool.length !== 2 || !isCollectedByMandate(pool)) return [];
  const gapDays = pool[1]!.day - pool[0]!.day;
  const isNew = gapDays >= FIRST_COLLECTION_GAP_DAYS.min && gapDays <= FIRST_COLLECTION_GAP_DAYS.max;
  return isNew ? [{ cadence: MONTHLY, debits: pool, isIsolated: true }] : [];
}

/** Returns whether `debit` continues `chain`: after a price change, a pause or a new billing day. */
function canContinue(chain: Chain, debit: Debit, isIsolated: boolean): boolean {
  const latest = getLatestDebit(chain);
  const gapDays = debit.day - latest.day;
  if (gapDays < chain.cadence.meanDays / 2 || !isSamePayee(latest.payee, debit.payee)) return false;
  const isSameKey = latest.payee.key === debit.payee.key;
  const isNear = isNearAmount(latest.amountMinor, debit.amountMinor);
  if (isIsolated && isSameKey && isCollectedByMandate([debit])) return true;
  if (latest.amountMinor === debit.amountMinor) return isIsolated || isHintedContract([debit]);
  const isOnSchedule =
    countCycles(chain.cadence, gapDays) === 1 &&
    getDeviationDays(chain.cadence, gapDays) <= MAX_CONTINUATION_DEVIATION_DAYS;
  return isOnSchedule && isNear;
}

/** Joins chains of one contract that follow each other. */
function joinConsecutiveChains(chains: Chain[]): Chain[] {
  const joined: Chain[] = [];
  for (const chain of [...chains].sort((first, second) => first.debits[0]!.day - second.debits[0]!.day)) {
    const earlier = joined.find(
      (other) => other.cadence === chain.cadence && canContinue(other, chain.debits[0]!, chain.isIsolated),
    );
    if (earlier) earlier.debits = [...earlier.debits, ...chain.debits];
    else joined.push({ ...chain });
  }
  return joined;
}

/** Appends unchained debits to the contract that they continue, such as the first charge at a new price. */
function appendLatestDebits(chain: Chain, others: Set<Debit>): void {
  for (const debit of others) {
    if (debit.day <= getLatestDebit(chain).day || !canContinue(chain, debit, chain.isIsolated)) continue;
    others.delete(debit);
    chain.debits = [...chain.debits, debit];
    if (!isCollectedByMandate([debit])) return;
  }
}

function hasMainKey({ debits }: Chain): boolean {
  return [...groupBy(debits, (debit) => debit.payee.key).values()].some((pool) => pool.length >= debits.length - 1);
}

/** Tries the payee as a whole, then each spelling, then each amount among extra purchases. */
export async function findPayeeChains(debits: Debit[], pause: Pause): Promise<Chain[]> {
  const wholeChains = await findCoveringChains(debits, false, pause);
  const keyPools = [...groupBy(debits, (debit) => debit.payee.key).values()];
  // As many spellings as chains, such as "Energy Ltd" and "Energy Gas", name one contract each.
  const hasKeyPerChain = keyPools.length > 1 && keyPools.length === wholeChains.length && wholeChains.every(hasMainKey);
  const chains = hasKeyPerChain ? [] : wholeChains;
  const chainedKeys = new Set(chains.flatMap((chain) => chain.debits.map((debit) => debit.payee.key)));
  for (const pool of keyPools.filter(([debit]) => !chainedKeys.has(debit!.payee.key))) {
    const keyChains = keyPools.length > 1 ? await findCoveringChains(pool, false, pause) : [];
    chains.push(...(keyChains.length > 0 ? keyChains : findNewMandate(pool)));
  }
  await pause();
  const amountPools = groupBy(listOtherDebits(debits, chains), (debit) => debit.amountMinor);
  for (const pool of amountPools.values()) chains.push(...(await findCoveringChains(pool, true, pause)));

  const joinedChains = joinConsecutiveChains(chains.slice(0, MAX_CHAINS_PER_PAYEE));
  const extensibleChains = joinedChains.filter((chain) => chain.isIsolated || isHintedContract(chain.debits));
  const others = new Set(extensibleChains.length > 0 ? listOtherDebits(debits, joinedChains) : []);
  for (const chain of extensibleChains) {
    await pause();
    appendLatestDebits(chain, others);
  }
  return joinedChains;
}
