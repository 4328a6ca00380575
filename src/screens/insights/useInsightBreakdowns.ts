import { describeCharges } from '@/components/spending/describeCharges';
import { useBreakdown } from '@/components/spending/useBreakdown';
import type { CategoryAmount } from '@/domain/categoryCosts';
import { getMonth, type IsoMonth } from '@/domain/dates';
import type { InsightPeriod, Insights } from '@/domain/insights/insights';
import type { MonthSpending } from '@/domain/insights/months';
import type { YearComparison } from '@/domain/insights/yearComparison';
import { getYearRange, type ItemChargeSum, sumByItem, sumItemCharges } from '@/domain/spending';
import { formatMonthTitle } from '@/i18n/formatMonthTitle';
import { useLocalizer } from '@/i18n/useLocalizer';

import { describeAmountChange } from './describeAmountChange';

export interface InsightBreakdowns {
  showTotal(): void;
  showComparison(comparison: YearComparison): void;
  showMonth(month: MonthSpending): void;
  showCategory(category: CategoryAmount<ItemChargeSum>): void;
  showSavings(): void;
  showPriceRises(): void;
  showOwnShare(rows: ItemChargeSum[]): void;
}

/** Returns, for each figure of Insights, the function that shows its rows. */
export function useInsightBreakdowns(insights: Insights, period: InsightPeriod): InsightBreakdowns {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const showBreakdown = useBreakdown();
  const { currency, firstMonth } = insights;
  const describeMonthsFrom = (month: IsoMonth): string =>
    `${formatMonthTitle(localizer, month)} – ${formatDate(getYearRange(firstMonth).to, 'monthYear')}`;
  const subtitle = describeMonthsFrom(firstMonth);

  function describeRow(row: ItemChargeSum): string {
    const charges = describeCharges(localizer, row);
    const prepaidMinor = period === 'future' ? sumItemCharges(row.charges.filter(({ event }) => event.charge)) : 0;
    if (prepaidMinor === 0) return charges;
    return t('insights.future.prepaid', { charges, amount: localizer.formatMoney(prepaidMinor, currency) });
  }

  function showCharges(rows: ItemChargeSum[], header: { title: string; subtitle?: string; message?: string }): void {
    void showBreakdown({ subtitle, ...header, currency, rows, describeRow });
  }

  return {
    showTotal: () => showCharges(insights.rows, { title: t(`insights.${period}.amountKind`) }),
    showMonth: ({ month, charges }) =>
      showCharges(sumByItem(charges), {
        title: formatMonthTitle(localizer, month),
        subtitle: t(`insights.${period}.amountKind`),
      }),
    showCategory: ({ category, rows }) => showCharges(rows, { title: t(`common.categories.${category}`) }),
    showSavings: () =>
      showCharges(insights.savings, { title: t('insights.savings.title'), message: t('insights.savings.message') }),
    showOwnShare: (rows) =>
      showCharges(rows, { title: t('insights.ownShare.title'), message: t('insights.ownShare.message') }),
    showPriceRises: () =>
      showBreakdown({
        title: t('insights.priceRises.title'),
        subtitle,
        message: t('insights.priceRises.message'),
        currency,
        rows: insights.priceRises,
        describeRow: (row) => describeAmountChange(localizer, row.previousPriceMinor, row.priceMinor, currency),
        isChange: true,
      }),
    showComparison: (comparison) =>
      showBreakdown({
        title: t('insights.comparison.title'),
        subtitle: describeMonthsFrom(getMonth(comparison.firstDate)),
        currency,
        rows: comparison.rows,
        describeRow: (row) => describeAmountChange(localizer, row.previousMinor, row.currentMinor, currency),
        isChange: true,
      }),
  };
}
