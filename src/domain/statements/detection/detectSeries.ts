import { groupBy } from '@/domain/groupBy';
import { type ProgressCallback, scaleProgress } from '@/domain/import/files/progress';

import { forEachWithProgress } from '../progress';
import type { Chain, Debit, Series } from '../types';
import { getChainStatus } from './confidence';
import { findPayeeChains } from './payeeChains';
import { joinRenamedChains } from './renamedPayees';
import { findSingleCharge, findYearlyChargeAmongSeries, splitAtPlanSwitch } from './singleCharges';

/** Finds the recurring payments in `groups`, each of which holds one payee's debits, oldest first. */
export async function detectSeries(groups: Debit[][], onProgress: ProgressCallback): Promise<Series[]> {
  const chains: Chain[] = [];
  for (const [index, debits] of groups.entries()) {
    if (debits.length < 2) continue;
    const pause = (): Promise<void> => onProgress((0.8 * index) / groups.length);
    await pause();
    chains.push(...(await findPayeeChains(debits, pause)));
  }

  const series: Series[] = [];
  await forEachWithProgress(joinRenamedChains(chains), scaleProgress(onProgress, 0.8, 0.9), (chain) => {
    const status = getChainStatus(chain);
    if (status) series.push(...splitAtPlanSwitch({ ...chain, status }));
  });

  const explainedDebits = new Set(series.flatMap(({ debits }) => debits));
  const isExplained = (debit: Debit): boolean => explainedDebits.has(debit);
  for (const [index, debits] of groups.entries()) {
    const payeePools = groupBy(debits, ({ payee }) => (payee.service ? '' : payee.key));
    for (const pool of payeePools.values()) {
      await onProgress(0.9 + (0.1 * index) / groups.length);
      const single = pool.some(isExplained) ? findYearlyChargeAmongSeries(pool, isExplained) : findSingleCharge(pool);
      if (single) series.push(single);
    }
  }
  return series;
}
