import { groupBy } from '@/domain/groupBy';

import type { Chain } from '../types';
import { countCycles, getDeviationDays } from './cadences';
import { getLatestDebit, isCollectedByMandate } from './chainMeasures';

const MAX_DEVIATION_DAYS = 4;
/** Among more contracts at one price, one follows another by chance. */
const MAX_CANDIDATE_COUNT = 20;

function isRenamed(earlier: Chain, later: Chain): boolean {
  const gapDays = later.debits[0]!.day - getLatestDebit(earlier).day;
  const hasOtherService = [earlier, later].every((chain) => getLatestDebit(chain).payee.service !== null);
  return (
    earlier.cadence === later.cadence &&
    earlier.isIsolated &&
    later.isIsolated &&
    !hasOtherService &&
    isCollectedByMandate(earlier.debits) === isCollectedByMandate(later.debits) &&
    countCycles(later.cadence, gapDays) === 1 &&
    getDeviationDays(later.cadence, gapDays) <= MAX_DEVIATION_DAYS
  );
}

/** Joins a chain to one under another name that ended one cycle before it began, at the same amount. */
export function joinRenamedChains(chains: Chain[]): Chain[] {
  const getPriceKey = ({ amountMinor, currency }: Chain['debits'][number]): string => `${amountMinor} ${currency}`;
  const chainsByLastPrice = groupBy(chains, (chain) => getPriceKey(getLatestDebit(chain)));
  const results = new Map(chains.map((chain) => [chain, chain]));
  for (const chain of [...chains].sort((first, second) => first.debits[0]!.day - second.debits[0]!.day)) {
    const candidates = chainsByLastPrice.get(getPriceKey(chain.debits[0]!)) ?? [];
    if (candidates.length > MAX_CANDIDATE_COUNT) continue;
    const earlier = candidates.find((candidate) => results.has(candidate) && isRenamed(candidate, chain));
    if (!earlier) continue;
    results.set(chain, { ...chain, debits: [...results.get(earlier)!.debits, ...chain.debits] });
    results.delete(earlier);
  }
  return [...results.values()];
}
