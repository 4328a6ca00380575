import type { ReactElement } from 'react';

import { Row, Text } from '@/components/design-system';
import type { MonthTotal } from '@/domain/planning/calendar';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, radii, spacing } from '@/theme';

import { Figure } from './Figure';

export function MonthTotals({ totals }: { totals: readonly MonthTotal[] }): ReactElement {
  const styles = useStyles();
  const { t, formatMoney } = useLocalizer();
  const isPartlySettled = totals.some(({ totalMinor, outstandingMinor }) => outstandingMinor !== totalMinor);
  const hasOutstandingAmount = totals.some(({ outstandingMinor }) => outstandingMinor > 0);

  return (
    <Row wrap gap="sm" align="flex-start" style={styles.panel}>
      {totals.length === 0 ? (
        <Text variant="small" color="muted">
          {t('planning.calendar.noPayments')}
        </Text>
      ) : (
        <Figure
          label={t('planning.calendar.monthTotal')}
          amounts={totals.map(({ totalMinor, currency }) => formatMoney(totalMinor, currency))}
        />
      )}
      {isPartlySettled && hasOutstandingAmount && (
        <Figure
          label={t('planning.calendar.leftToPay')}
          amounts={totals.map(({ outstandingMinor, currency }) => formatMoney(outstandingMinor, currency))}
        />
      )}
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
}));
