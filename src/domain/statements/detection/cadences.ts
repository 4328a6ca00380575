import { DAYS_PER_WEEK } from '@/domain/dates';

import type { Cadence } from '../types';

export const MEAN_DAYS_PER_MONTH = 365.25 / 12;

function buildWeekCadence(cycleInterval: number, toleranceDays: number, minChargeCount: number): Cadence {
  const meanDays = cycleInterval * DAYS_PER_WEEK;
  return { cycle: 'weekly', cycleInterval, monthCount: 0, meanDays, toleranceDays, maxCyclesPerGap: 3, minChargeCount };
}

function buildMonthCadence(
  cycle: Cadence['cycle'],
  cycleInterval: number,
  monthCount: number,
  toleranceDays: number,
): Cadence {
  const meanDays = monthCount * MEAN_DAYS_PER_MONTH;
  const maxCyclesPerGap = monthCount === 1 ? 4 : 1;
  return { cycle, cycleInterval, monthCount, meanDays, toleranceDays, maxCyclesPerGap, minChargeCount: 2 };
}

export const MONTHLY = buildMonthCadence('monthly', 1, 1, 7);
export const YEARLY = buildMonthCadence('yearly', 1, 12, 12);

/** Of two cadences that fit equally well, the earlier one wins. Prepaid phone plans run for 4 or 12 weeks. */
export const CADENCES: readonly Cadence[] = [
  MONTHLY,
  YEARLY,
  buildMonthCadence('quarterly', 1, 3, 8),
  buildMonthCadence('monthly', 6, 6, 10),
  buildMonthCadence('monthly', 2, 2, 7),
  buildWeekCadence(1, 2, 4),
  buildWeekCadence(2, 2, 4),
  buildWeekCadence(4, 2, 4),
  buildWeekCadence(12, 2, 3),
];

/** Returns the number of cycles, at least 1, that is nearest to `dayCount`. */
export function countCycles(cadence: Cadence, dayCount: number): number {
  return Math.max(1, Math.round(dayCount / cadence.meanDays));
}

/** Returns by how many days `dayCount` misses a whole number of cycles. */
export function getDeviationDays(cadence: Cadence, dayCount: number): number {
  return Math.abs(dayCount - countCycles(cadence, dayCount) * cadence.meanDays);
}
