import type { ReactElement } from 'react';

import { Column, FittedFigure, GradientCard, Icon, Row, Text, Touchable } from '@/components/design-system';
import type { DashboardTotal } from '@/domain/dashboardTotals';
import type { Localizer } from '@/i18n/localizer';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, radii, sizes, spacing } from '@/theme';

interface TotalsCardProps {
  total: DashboardTotal;
  leftToPayMinor: number | null;
  otherTotals: DashboardTotal[];
  onSelectCurrency: (currency: string) => void;
}

function describeTotal({ t, formatMoney }: Localizer, total: DashboardTotal): string {
  const { currency, monthlyMinor, yearlyMinor, leftToPayMinor } = total;
  if (yearlyMinor === 0) return `${t('items.dashboard.leftToPay')} · ${formatMoney(leftToPayMinor, currency)}`;
  return t('items.dashboard.otherCurrency', {
    monthly: formatMoney(monthlyMinor, currency),
    yearly: formatMoney(yearlyMinor, currency),
  });
}

export function TotalsCard({ total, leftToPayMinor, otherTotals, onSelectCurrency }: TotalsCardProps): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;

  return (
    <GradientCard>
      <Column accessible testID="monthly-total">
        <Text variant="overline" color="onGradientMuted">
          {t('items.dashboard.monthlyTotal')}
        </Text>
        <FittedFigure variant="display" color="onGradient">
          {formatMoney(total.monthlyMinor, total.currency)}
        </FittedFigure>
      </Column>
      <Column gap="sm">
        <Row wrap gap="sm" align="stretch">
          <Figure
            testID="yearly-total"
            label={t('items.dashboard.yearlyTotal')}
            value={formatMoney(total.yearlyMinor, total.currency)}
          />
          {leftToPayMinor !== null && (
            <Figure label={t('items.dashboard.leftToPay')} value={formatMoney(leftToPayMinor, total.currency)} />
          )}
        </Row>
        {otherTotals.map((otherTotal) => {
          const { currency } = otherTotal;
          const totals = describeTotal(localizer, otherTotal);
          return (
            <Touchable
              key={currency}
              label={t('items.dashboard.showCurrency', { currency, totals })}
              onPress={() => onSelectCurrency(currency)}
              style={[styles.panel, styles.currencyRow]}
            >
              <Text variant="label" color="onGradient" style={styles.currencyText}>
                {totals}
              </Text>
              <Icon name="swap-horizontal" size={18} color="onGradientMuted" />
            </Touchable>
          );
        })}
      </Column>
    </GradientCard>
  );
}

function Figure({ label, value, testID }: { label: string; value: string; testID?: string }): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible testID={testID} justify="space-between" style={[styles.panel, styles.figure]}>
      <Text variant="label" color="onGradientMuted">
        {label}
      </Text>
      <Text variant="bodyBold" color="onGradient">
        {value}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { paddingHorizontal: spacing.md, borderRadius: radii.card, backgroundColor: colors.gradientPanel },
  figure: { flexGrow: 1, maxWidth: '100%', paddingVertical: 10, gap: 2 },
  currencyRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  currencyText: { flex: 1 },
}));
