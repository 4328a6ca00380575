import { MONTHS_PER_YEAR } from '@/domain/dates';

import type { Localizer } from './localizer';
import type { Translate } from './translator';

/** `month` is 1 for January. */
export function describeMonthOfYear({ formatDate }: Localizer, month: number): string {
  return formatDate(`2000-${String(month).padStart(2, '0')}-01`, 'monthShort');
}

export function describeBillingMonths(localizer: Localizer, months: readonly number[]): string {
  return months.map((month) => describeMonthOfYear(localizer, month)).join(', ');
}

/** Writes whole years as years. */
export function describeMonthCount(t: Translate, monthCount: number): string {
  return monthCount % MONTHS_PER_YEAR === 0
    ? t('common.duration.year', { count: monthCount / MONTHS_PER_YEAR })
    : t('common.duration.month', { count: monthCount });
}
