import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  Column,
  EmphasizedText,
  FittedFigure,
  GradientCard,
  Icon,
  Row,
  Text,
  Touchable,
} from '@/components/design-system';
import type { DashboardTotal } from '@/domain/dashboardTotals';
import type { IsoDate, Item } from '@/domain/item';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, sizes, spacing } from '@/theme';

import { TrendBars } from './TrendBars';

interface TotalsCardProps {
  items: Item[];
  today: IsoDate;
  total: DashboardTotal;
  otherTotals: DashboardTotal[];
  onSelectCurrency: (currency: string) => void;
}

/** The bars' share of the window's width. */
const TREND_WIDTH_RATIO = 0.27;

export function TotalsCard({ items, today, total, otherTotals, onSelectCurrency }: TotalsCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t, formatMoney } = useLocalizer();
  const trendWidth = useWindowDimensions().width * TREND_WIDTH_RATIO;
  const { currency } = total;
  const monthlyTotal = formatMoney(total.monthlyMinor, currency);
  const yearlyTotal = formatMoney(total.yearlyMinor, currency);
  const openInsights = (): void => navigation.navigate('Insights', { currency });

  return (
    <GradientCard style={styles.card}>
      <Touchable
        label={[t('dashboard.monthlyTotal'), t('dashboard.average'), monthlyTotal].join(', ')}
        onPress={openInsights}
        style={styles.summary}
      >
        <Row wrap style={styles.labels}>
          <Text variant="overline" color="onGradientMuted">
            {t('dashboard.monthlyTotal')}
          </Text>
          <Text variant="label" color="onGradientMuted">
            {t('dashboard.average')}
          </Text>
        </Row>
        <Row gap="sm" justify="space-between">
          <Column testID="monthly-total">
            <FittedFigure variant="display" color="onGradient" reservedWidth={trendWidth + spacing.sm}>
              {monthlyTotal}
            </FittedFigure>
          </Column>
          <TrendBars items={items} today={today} total={total} width={trendWidth} />
        </Row>
      </Touchable>
      <Row wrap style={styles.footer}>
        <EmphasizedText testID="yearly-total" emphasis={yearlyTotal} color="onGradient" style={styles.yearlyTotal}>
          {t('dashboard.yearlyTotal', { amount: yearlyTotal })}
        </EmphasizedText>
        {otherTotals.map((otherTotal) => (
          <CurrencyButton
            key={otherTotal.currency}
            total={otherTotal}
            onPress={() => onSelectCurrency(otherTotal.currency)}
          />
        ))}
        <Touchable label={t('insights.title')} onPress={openInsights} style={[styles.button, styles.insightsButton]}>
          <Text variant="smallBold" color="onGradient">
            {t('insights.title')}
          </Text>
          <Icon name="chevron-right" size={18} color="onGradient" />
        </Touchable>
      </Row>
    </GradientCard>
  );
}

/** Shows another currency's yearly total, or what is left to pay in one that has only one-time charges. */
function CurrencyButton({ total, onPress }: { total: DashboardTotal; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { t, formatMoney } = useLocalizer();
  const { currency, yearlyMinor, leftToPayMinor } = total;
  const amount = formatMoney(yearlyMinor || leftToPayMinor, currency);
  const description = t(yearlyMinor ? 'dashboard.yearlyTotal' : 'dashboard.leftThisMonth', { amount });
  return (
    <Touchable
      label={t('dashboard.showCurrency', { currency, totals: description })}
      onPress={onPress}
      style={styles.button}
    >
      <Text variant="small" color="onGradientMuted" style={styles.currencyText}>
        {`+ ${yearlyMinor ? amount : description}`}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0, paddingTop: spacing.lg, paddingBottom: 2 },
  summary: { paddingBottom: spacing.sm },
  labels: { columnGap: 6 },
  footer: { columnGap: spacing.sm, borderTopWidth: 1, borderTopColor: colors.gradientPanel },
  yearlyTotal: { paddingVertical: spacing.md },
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
  },
  currencyText: { textDecorationLine: 'underline' },
  insightsButton: { marginLeft: 'auto', marginRight: -spacing.xs },
}));
