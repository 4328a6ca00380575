import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Column, Row, Text, Touchable } from '@/components/design-system';
import { getMonthRange } from '@/domain/dates';
import type { Insights } from '@/domain/insights/insights';
import type { MonthSpending } from '@/domain/insights/months';
import { formatMonthTitle } from '@/i18n/formatMonthTitle';
import { useLocalizer } from '@/i18n/useLocalizer';
import { sizes, spacing, type TintName, useTheme } from '@/theme';

import { IRREGULAR_TINT, MonthChart, REGULAR_TINT } from './MonthChart';

interface MonthsCardProps {
  insights: Insights;
  onSelectMonth: (month: MonthSpending) => void;
}

/** The twelve months as a chart, or as the list that is its text equivalent. */
export function MonthsCard({ insights, onSelectMonth }: MonthsCardProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate, formatMoney } = localizer;
  const { colors } = useTheme();
  const [showsList, setShowsList] = useState(false);
  const { currency, firstRecordMonth, peaks } = insights;
  const months = insights.months.filter(({ month }) => firstRecordMonth === null || month >= firstRecordMonth);

  return (
    <Card style={[styles.card, showsList && styles.listCard]}>
      {showsList ? (
        <Column>
          {months.map((entry) => {
            const title = formatMonthTitle(localizer, entry.month);
            const amount = formatMoney(entry.amountMinor, currency);
            return (
              <Touchable
                key={entry.month}
                label={`${title}, ${amount}`}
                onPress={() => onSelectMonth(entry)}
                style={[styles.listRow, { borderBottomColor: colors.divider }]}
              >
                <Text variant="smallMedium">{title}</Text>
                <Text variant="smallBold" style={styles.amount}>
                  {amount}
                </Text>
              </Touchable>
            );
          })}
        </Column>
      ) : (
        <>
          <MonthChart months={insights.months} currency={currency} onSelectMonth={onSelectMonth} />
          <Column gap="xs">
            {months.some(({ amountMinor, irregularMinor }) => amountMinor > irregularMinor) && (
              <LegendEntry tint={REGULAR_TINT} label={t('insights.chart.regular')} />
            )}
            {peaks.map(({ month, item, amountMinor }) => (
              <LegendEntry
                key={month}
                tint={IRREGULAR_TINT}
                label={t('insights.chart.peak', {
                  month: formatMonthTitle(localizer, month, 'month'),
                  name: item.name,
                  amount: formatMoney(amountMinor, currency),
                })}
              />
            ))}
            {peaks.length === 0 && months.some(({ irregularMinor }) => irregularMinor > 0) && (
              <LegendEntry tint={IRREGULAR_TINT} label={t('insights.chart.irregular')} />
            )}
          </Column>
        </>
      )}
      <Row wrap style={styles.footer}>
        {firstRecordMonth !== null && (
          <Text variant="label" color="muted">
            {t('insights.chart.recordStart', { month: formatDate(getMonthRange(firstRecordMonth).from, 'monthYear') })}
          </Text>
        )}
        <Button
          compact
          variant="text"
          label={t(showsList ? 'insights.chart.showChart' : 'insights.chart.showList')}
          onPress={() => setShowsList(!showsList)}
          style={styles.toggle}
        />
      </Row>
    </Card>
  );
}

function LegendEntry({ tint, label }: { tint: TintName; label: string }): ReactElement {
  const { tints } = useTheme();
  return (
    <Row gap="sm">
      <View style={[styles.swatch, { backgroundColor: tints[tint].accent }]} />
      <Text variant="label" color="body">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: 2 },
  listCard: { gap: 0, paddingTop: spacing.xs },
  listRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    borderBottomWidth: 1,
  },
  amount: { marginLeft: 'auto' },
  swatch: { width: 10, height: 10, borderRadius: 5 },
  footer: { columnGap: spacing.sm },
  toggle: { marginLeft: 'auto', paddingHorizontal: 0 },
});
