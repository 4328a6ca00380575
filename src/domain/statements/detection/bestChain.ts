import { findMaximum } from '../collections';
import { isSamePayee } from '../payees';
import type { Cadence, Chain, Debit } from '../types';
import { CADENCES, countCycles, getDeviationDays } from './cadences';
import { getFixedShare, getMissedShare, hasFixedAmount, isCollectedByMandate, isNearAmount } from './chainMeasures';

const LINK_SCORES = {
  base: 1,
  sameAmount: 1,
  nearAmount: 0.3,
  sameKey: 0.5,
  perDeviationDay: -0.08,
  perMissedCycle: -0.45,
};
const MAX_MISSED_SHARE = 0.5;
const WEEKDAY_SAMPLE_SIZE = 6;
/** An end charge with an amount of its own must be this punctual to count as a price change. */
const MAX_PRICE_CHANGE_DEVIATION_DAYS = 4;

interface ScoredChain {
  cadence: Cadence;
  debits: Debit[];
  score: number;
}

function scoreLink(earlier: Debit, later: Debit, cadence: Cadence, cycleCount: number): number {
  const isSameAmount = earlier.amountMinor === later.amountMinor;
  const isSameKey = earlier.payee.key === later.payee.key;
  if (!isSameAmount && !isSameKey && !isSamePayee(earlier.payee, later.payee)) return -Infinity;
  const nearAmountScore = isNearAmount(earlier.amountMinor, later.amountMinor) ? LINK_SCORES.nearAmount : 0;
  return (
    LINK_SCORES.base +
    (isSameAmount ? LINK_SCORES.sameAmount : nearAmountScore) +
    (isSameKey ? LINK_SCORES.sameKey : 0) +
    LINK_SCORES.perDeviationDay * Math.abs(later.day - earlier.day - cycleCount * cadence.meanDays) +
    LINK_SCORES.perMissedCycle * (cycleCount - 1)
  );
}

/** Finds the highest-scoring path through `debits`, oldest first, by dynamic programming. */
function findBestPath(debits: Debit[], cadence: Cadence): ScoredChain {
  const scores = debits.map(() => 0);
  const previousIndexes = debits.map(() => -1);
  // One sliding window per gap length keeps the search linear in the number of debits.
  const windowStarts = Array.from({ length: cadence.maxCyclesPerGap + 1 }, () => 0);
  let bestIndex = 0;

  for (let index = 1; index < debits.length; index += 1) {
    const debit = debits[index]!;
    for (let cycleCount = 1; cycleCount <= cadence.maxCyclesPerGap; cycleCount += 1) {
      const expectedDay = debit.day - cycleCount * cadence.meanDays;
      let candidate = windowStarts[cycleCount]!;
      while (debits[candidate]!.day < expectedDay - cadence.toleranceDays) candidate += 1;
      windowStarts[cycleCount] = candidate;
      for (; debits[candidate]!.day <= expectedDay + cadence.toleranceDays; candidate += 1) {
        const score = scores[candidate]! + scoreLink(debits[candidate]!, debit, cadence, cycleCount);
        if (score <= scores[index]!) continue;
        scores[index] = score;
        previousIndexes[index] = candidate;
      }
    }
    if (scores[index]! >= scores[bestIndex]!) bestIndex = index;
  }

  const path: Debit[] = [];
  for (let index = bestIndex; index !== -1; index = previousIndexes[index]!) path.push(debits[index]!);
  return { cadence, debits: path.reverse(), score: scores[bestIndex]! };
}

/** Removes extra purchases that extend a fixed-price path at either end because their dates happen to fit. */
function trimExtraPurchases(path: ScoredChain, hasOtherDebits: boolean): ScoredChain {
  if (getFixedShare(path.debits) < 0.5 || isCollectedByMandate(path.debits)) return path;
  const isExtraPurchase = (end: Debit, neighbor: Debit): boolean => {
    if (end.amountMinor === neighbor.amountMinor) return false;
    const gapDays = Math.abs(end.day - neighbor.day);
    const isOnSchedule =
      countCycles(path.cadence, gapDays) === 1 &&
      getDeviationDays(path.cadence, gapDays) <= MAX_PRICE_CHANGE_DEVIATION_DAYS;
    return !isOnSchedule || (hasOtherDebits && !isNearAmount(end.amountMinor, neighbor.amountMinor));
  };
  const debits = [...path.debits];
  while (debits.length > 2 && isExtraPurchase(debits[0]!, debits[1]!)) debits.shift();
  while (debits.length > 2 && isExtraPurchase(debits.at(-1)!, debits.at(-2)!)) debits.pop();
  return { ...path, debits };
}

function isPlausible(path: ScoredChain): boolean {
  if (path.debits.length < path.cadence.minChargeCount || getMissedShare(path) > MAX_MISSED_SHARE) return false;
  const { cadence, debits } = path;
  if (cadence.monthCount > 0) return true;
  // Varying amounts or a drifting weekday mean shopping, or monthly contracts.
  const keepsWeekday = (debit: Debit): boolean =>
    getDeviationDays(cadence, debits.at(-1)!.day - debit.day) <= cadence.toleranceDays;
  return hasFixedAmount(debits) && debits.slice(-WEEKDAY_SAMPLE_SIZE, -1).every(keepsWeekday);
}

/** Returns the debits, out of `debits` (oldest first), that follow one cadence best. */
export function findBestChain(debits: Debit[]): Pick<Chain, 'cadence' | 'debits'> | undefined {
  if (debits.length < 2) return undefined;
  const spanDays = debits.at(-1)!.day - debits[0]!.day;
  const paths = CADENCES.filter(
    ({ minChargeCount, meanDays, toleranceDays }) =>
      debits.length >= minChargeCount && spanDays >= (minChargeCount - 1) * (meanDays - toleranceDays),
  )
    .map((cadence) => findBestPath(debits, cadence))
    .filter(isPlausible);
  const bestPath = findMaximum(paths, (path) => path.score);
  return bestPath && trimExtraPurchases(bestPath, bestPath.debits.length < debits.length);
}
