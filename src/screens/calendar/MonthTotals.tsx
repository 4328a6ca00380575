import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, EmphasizedText, ProgressBar, Row, Text } from '@/components/design-system';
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

  function renderAmount(key: 'calendar.paid' | 'calendar.toPay', amount: string): ReactElement {
    return <EmphasizedText emphasis={amount}>{t(key, { amount })}</EmphasizedText>;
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
          {renderAmount('calendar.paid', formatMoney(paidMinor, currency))}
          {renderAmount('calendar.toPay', formatMoney(toPayMinor, currency))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  row: { columnGap: spacing.md },
});
