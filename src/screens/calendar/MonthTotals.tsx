import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, ProgressBar, Row, Text } from '@/components/design-system';
import type { MonthTotal } from '@/domain/planning/calendar';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

/** One line for each currency. The bar shows the first, since amounts in different currencies do not add up. */
export function MonthTotals({ totals }: { totals: readonly MonthTotal[] }): ReactElement {
  const { t, formatMoney } = useLocalizer();
  const [firstTotal] = totals;
  if (!firstTotal) {
    return (
      <Text variant="small" color="muted" align="center" style={styles.totals}>
        {t('calendar.noPayments')}
      </Text>
    );
  }

  return (
    <Column gap="xs" style={styles.totals}>
      <ProgressBar
        tint="green"
        label={t('calendar.paidShare')}
        progress={firstTotal.paidMinor / (firstTotal.paidMinor + firstTotal.toPayMinor || 1)}
      />
      {totals.map(({ currency, paidMinor, toPayMinor }) => (
        <Row key={currency} accessible wrap justify="space-between" style={styles.row}>
          <Text variant="smallMedium">{t('calendar.paid', { amount: formatMoney(paidMinor, currency) })}</Text>
          <Text variant="smallMedium">{t('calendar.toPay', { amount: formatMoney(toPayMinor, currency) })}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  row: { columnGap: spacing.md },
});
