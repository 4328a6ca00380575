import { memo, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Chip, Column, Row, Section, Text } from '@/components/design-system';
import { getMonth, getMonthRange, type IsoMonth } from '@/domain/dates';
import { calculateForecasts, type CurrencyForecast } from '@/domain/forecast';
import type { IsoDate, Item } from '@/domain/item';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

import { type ChartBar, ForecastChart } from './ForecastChart';
import { formatMonthTitle } from './formatMonthTitle';

interface ForecastSectionProps {
  items: readonly Item[];
  today: IsoDate;
  defaultCurrency: string;
}

/** Memoized, because it does not depend on the selected day. */
export const ForecastSection = memo(function ForecastSection(props: ForecastSectionProps): ReactElement | null {
  const { items, today, defaultCurrency } = props;
  const { t, formatDate } = useLocalizer();
  const forecasts = useMemo(() => calculateForecasts(items, today, defaultCurrency), [items, today, defaultCurrency]);
  const [chosenCurrency, setChosenCurrency] = useState<string | null>(null);
  const [showsList, setShowsList] = useState(false);
  const forecast = forecasts.find(({ currency }) => currency === chosenCurrency) ?? forecasts[0];
  if (!forecast) return null;

  const highestMonthName = formatDate(getMonthRange(forecast.highestMonth.month).from, 'month');
  return (
    <Section title={t('planning.forecast.title')} note={t('planning.forecast.highest', { month: highestMonthName })}>
      <Card style={styles.card}>
        <ForecastDetails key={forecast.currency} forecast={forecast} today={today} showsList={showsList} />
        <Row wrap style={styles.controls}>
          {forecasts.length > 1 &&
            forecasts.map(({ currency }) => (
              <Chip
                key={currency}
                label={currency}
                selected={currency === forecast.currency}
                onPress={() => setChosenCurrency(currency)}
              />
            ))}
          <Button
            compact
            variant="text"
            icon={showsList ? 'chart-bar' : 'format-list-bulleted'}
            label={t(showsList ? 'planning.forecast.showChart' : 'planning.forecast.showList')}
            onPress={() => setShowsList(!showsList)}
            style={styles.viewToggle}
          />
        </Row>
      </Card>
    </Section>
  );
});

interface ForecastDetailsProps {
  forecast: CurrencyForecast;
  today: IsoDate;
  showsList: boolean;
}

function ForecastDetails({ forecast, today, showsList }: ForecastDetailsProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate, formatMoney } = localizer;
  const [chosenMonth, setChosenMonth] = useState<IsoMonth | null>(null);

  const bars = forecast.months.map(({ month, amountMinor }): ChartBar => {
    const title = formatMonthTitle(localizer, month);
    return {
      month,
      title: month === getMonth(today) ? t('planning.forecast.currentMonth', { month: title }) : title,
      axisLabel: formatDate(getMonthRange(month).from, 'monthNarrow'),
      amount: formatMoney(amountMinor, forecast.currency),
      ratio: amountMinor / forecast.highestMonth.amountMinor,
    };
  });
  const selectedMonth = chosenMonth ?? forecast.highestMonth.month;
  const selectedBar = bars.find(({ month }) => month === selectedMonth);

  return (
    <>
      <Row wrap gap="sm" align="flex-start">
        <Figure label={t('planning.forecast.total')} amount={formatMoney(forecast.totalMinor, forecast.currency)} />
        {!showsList && selectedBar && <Figure label={selectedBar.title} amount={selectedBar.amount} />}
      </Row>
      {showsList ? (
        <ForecastList bars={bars} highestMonth={forecast.highestMonth.month} />
      ) : (
        <ForecastChart bars={bars} selectedMonth={selectedMonth} onSelectMonth={setChosenMonth} />
      )}
    </>
  );
}

function Figure({ label, amount }: { label: string; amount: string }): ReactElement {
  return (
    <Column accessible style={styles.grow}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="subheading">{amount}</Text>
    </Column>
  );
}

/** The chart's text equivalent. */
function ForecastList({ bars, highestMonth }: { bars: readonly ChartBar[]; highestMonth: IsoMonth }): ReactElement {
  return (
    <Column gap="sm">
      {bars.map(({ month, title, amount }) => (
        <Row key={month} accessible wrap justify="space-between" style={styles.listRow}>
          <Text
            variant={month === highestMonth ? 'smallBold' : 'small'}
            color={month === highestMonth ? 'primary' : 'body'}
          >
            {title}
          </Text>
          <Text
            variant="smallBold"
            color={month === highestMonth ? 'primary' : 'heading'}
            align="right"
            style={styles.grow}
          >
            {amount}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  controls: { columnGap: spacing.sm },
  viewToggle: { marginLeft: 'auto', paddingHorizontal: 0 },
  listRow: { columnGap: spacing.md },
  grow: { flexGrow: 1, maxWidth: '100%' },
});
