import type { CurrencyTotal } from '@/domain/totals';
import type { Localizer } from '@/i18n/localizer';

/** Returns "€84.95 + $8.25 a month", or null without a cost. */
export function describeMonthlyCosts({ t, formatMoney }: Localizer, totals: readonly CurrencyTotal[]): string | null {
  const amount = totals.map(({ monthlyMinor, currency }) => formatMoney(monthlyMinor, currency)).join(' + ');
  return amount === '' ? null : t('household.subjects.monthlyCost', { amount });
}
