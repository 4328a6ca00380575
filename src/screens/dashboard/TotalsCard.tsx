import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  Column,
  EmphasizedText,
  estimateTextWidth,
  FittedFigure,
  GradientCard,
  Icon,
  Row,
  sumWidths,
  Text,
  Touchable,
  useContentWidth,
} from '@/components/design-system';
import type { DashboardTotal } from '@/domain/dashboardTotals';
import type { IsoDate, Item } from '@/domain/item';
import type { Localizer } from '@/i18n/localizer';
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
/** A longer total would be too small to read beside the bars. */
const MAX_TOTAL_LENGTH_BESIDE_TREND = 13;
const CHEVRON_SIZE = 18;

export function TotalsCard({ items, today, total, otherTotals, onSelectCurrency }: TotalsCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const { width, fontScale } = useWindowDimensions();
  const footerWidth = useContentWidth() - 2 * spacing.xl;
  const { currency } = total;
  const monthlyTotal = formatMoney(total.monthlyMinor, currency);
  const yearlyTotal = formatMoney(total.yearlyMinor, currency);
  const trendWidth = monthlyTotal.length > MAX_TOTAL_LENGTH_BESIDE_TREND ? 0 : width * TREND_WIDTH_RATIO;
  const yearlyText = t('dashboard.yearlyTotal', { amount: yearlyTotal });
  const footerTexts = [
    yearlyText,
    ...otherTotals.map((entry) => describeOtherTotal(localizer, entry).text),
    t('insights.title'),
  ];
  const footerTextWidths = footerTexts.map((text) => estimateTextWidth(text, 'smallMedium') * fontScale);
  const fitsInsightsLabel = sumWidths(footerTextWidths, spacing.sm) + CHEVRON_SIZE <= footerWidth;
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
          {trendWidth > 0 && <TrendBars items={items} today={today} total={total} width={trendWidth} />}
        </Row>
      </Touchable>
      <Row style={styles.footer}>
        <Row fill wrap style={styles.totals}>
          <EmphasizedText testID="yearly-total" emphasis={yearlyTotal} color="onGradient" style={styles.yearlyTotal}>
            {yearlyText}
          </EmphasizedText>
          {otherTotals.map((otherTotal) => (
            <CurrencyButton
              key={otherTotal.currency}
              total={otherTotal}
              onPress={() => onSelectCurrency(otherTotal.currency)}
            />
          ))}
        </Row>
        <Touchable label={t('insights.title')} onPress={openInsights} style={[styles.button, styles.insightsButton]}>
          {fitsInsightsLabel && (
            <Text variant="smallBold" color="onGradient">
              {t('insights.title')}
            </Text>
          )}
          <Icon name="chevron-right" size={CHEVRON_SIZE} color="onGradient" />
        </Touchable>
      </Row>
    </GradientCard>
  );
}

/** Describes another currency's yearly total, or what is left to pay in one that has only one-time charges. */
function describeOtherTotal({ t, formatMoney }: Localizer, total: DashboardTotal): { text: string; label: string } {
  const { currency, yearlyMinor, leftToPayMinor } = total;
  const amount = formatMoney(yearlyMinor || leftToPayMinor, currency);
  const description = t(yearlyMinor ? 'dashboard.yearlyTotal' : 'dashboard.leftThisMonth', { amount });
  return {
    text: `+ ${yearlyMinor ? amount : description}`,
    label: t('dashboard.showCurrency', { currency, totals: description }),
  };
}

function CurrencyButton({ total, onPress }: { total: DashboardTotal; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { text, label } = describeOtherTotal(useLocalizer(), total);
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Text variant="small" color="onGradientMuted" style={styles.currencyText}>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0, paddingTop: spacing.lg, paddingBottom: 2 },
  summary: { paddingBottom: spacing.sm },
  labels: { columnGap: 6 },
  totals: { columnGap: spacing.sm },
  footer: { borderTopWidth: 1, borderTopColor: colors.gradientPanel },
  yearlyTotal: { paddingVertical: spacing.md },
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
  },
  currencyText: { textDecorationLine: 'underline' },
  insightsButton: { justifyContent: 'flex-end', marginRight: -spacing.xs },
}));
