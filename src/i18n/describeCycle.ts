import type { Cycle } from '@/domain/item';

import type { Translate } from './translator';

/** Returns "Monthly" or "Every 6 months". */
export function describeCycle(t: Translate, cycle: Cycle, cycleInterval: number): string {
  if (cycle === 'one_time' || cycleInterval === 1) return t(`common.cycles.${cycle}`);
  if (cycle === 'quarterly') return t('common.every.monthly', { count: cycleInterval * 3 });
  return t(`common.every.${cycle}`, { count: cycleInterval });
}
