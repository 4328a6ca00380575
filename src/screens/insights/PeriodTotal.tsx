import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, FittedFigure, Icon, Text, Touchable } from '@/components/design-system';
import { getMonthRange } from '@/domain/dates';
import type { InsightPeriod, Insights } from '@/domain/insights/insights';
import type { YearComparison } from '@/domain/insights/yearComparison';
import { getYearRange, sumAmounts } from '@/domain/spending';
import type { Localizer } from '@/i18n/localizer';
import { useLocalizer } from '@/i18n/useLocalizer';
import { sizes, spacing } from '@/theme';

import type { InsightBreakdowns } from './useInsightBreakdowns';

interface PeriodTotalProps {
  insights: Insights;
  period: InsightPeriod;
  breakdowns: InsightBreakdowns;
}

function describeComparison(
  localizer: Localizer,
  insights: Insights,
  { firstDate, changeMinor }: YearComparison,
): string {
  const { t, formatDate, formatMoney } = localizer;
  const direction = changeMinor === 0 ? 'same' : changeMinor > 0 ? 'more' : 'less';
  const isWholeYear = firstDate === getMonthRange(insights.firstMonth).from;
  return t(`insights.comparison.${isWholeYear ? 'wholeYear' : 'partOfYear'}.${direction}`, {
    amount: formatMoney(Math.abs(changeMinor), insights.currency),
    date: formatDate(firstDate),
  });
}

export function PeriodTotal({ insights, period, breakdowns }: PeriodTotalProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate, formatMoney } = localizer;
  const { comparison, currency, firstMonth, rows } = insights;
  const total = formatMoney(sumAmounts(rows), currency);
  const { from, to } = getYearRange(firstMonth);
  const caption = t(`insights.${period}.caption`, { date: formatDate(period === 'past' ? from : to) });
  const comparisonText = comparison && describeComparison(localizer, insights, comparison);

  return (
    <Column>
      <Touchable label={`${total}, ${caption}`} onPress={breakdowns.showTotal}>
        <FittedFigure variant="display">{total}</FittedFigure>
        <Text variant="small" color="muted">
          {caption}
        </Text>
      </Touchable>
      {comparison && comparisonText && (
        <Touchable
          label={comparisonText}
          onPress={() => breakdowns.showComparison(comparison)}
          style={styles.comparison}
        >
          <Text variant="smallMedium" color="body">
            {comparisonText}
          </Text>
          <Icon name="chevron-right" size={18} color="muted" />
        </Touchable>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full-size touch target from adding space above the chart.
  comparison: { minHeight: sizes.touchTarget, marginBottom: -spacing.md, flexDirection: 'row', alignItems: 'center' },
});
