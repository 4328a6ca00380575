import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Row, Text } from '@/components/design-system';
import type { MonthTotal } from '@/domain/planning/calendar';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, radii, spacing } from '@/theme';

export function MonthTotals({ totals }: { totals: readonly MonthTotal[] }): ReactElement {
  const styles = useStyles();
  const { t, formatMoney } = useLocalizer();
  const isPartlySettled = totals.some(({ totalMinor, outstandingMinor }) => outstandingMinor !== totalMinor);
  const outstandingTotals = totals.filter(({ outstandingMinor }) => outstandingMinor > 0);

  return (
    <Column gap="xs" style={styles.panel}>
      {totals.length === 0 ? (
        <Text variant="small" color="muted" align="center">
          {t('planning.calendar.noPayments')}
        </Text>
      ) : (
        <TotalRow
          label={t('planning.calendar.monthTotal')}
          amounts={totals.map(({ totalMinor, currency }) => formatMoney(totalMinor, currency))}
        />
      )}
      {isPartlySettled && outstandingTotals.length > 0 && (
        <>
          <View style={styles.divider} />
          <TotalRow
            label={t('planning.calendar.leftToPay')}
            amounts={outstandingTotals.map(({ outstandingMinor, currency }) => formatMoney(outstandingMinor, currency))}
          />
        </>
      )}
    </Column>
  );
}

/** `amounts` holds one formatted amount per currency. */
function TotalRow({ label, amounts }: { label: string; amounts: readonly string[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row accessible wrap align="flex-start" style={styles.row}>
      <Text color="body">{label}</Text>
      <Text variant="bodyBold" align="right" style={styles.amounts}>
        {amounts.join('\n')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    margin: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  divider: { height: 1, marginVertical: spacing.xs, backgroundColor: colors.divider },
  row: { columnGap: spacing.md },
  amounts: { flexGrow: 1 },
}));
