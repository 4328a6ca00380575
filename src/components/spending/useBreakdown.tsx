import type { ReactElement } from 'react';

import type { Item } from '@/domain/item';
import { type ItemAmount, sumAmounts } from '@/domain/spending';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

import { PagedListCard, Row, Sheet, type SheetProps, Text, useSheets } from '../design-system';
import { useOpenItem } from '../items/useOpenItem';
import { AmountRow } from './AmountRow';

export interface Breakdown<Entry extends ItemAmount> {
  title: string;
  subtitle: string;
  message?: string;
  currency: string;
  rows: readonly Entry[];
  describeRow: (row: Entry) => string | undefined;
  /** The amounts are differences, shown with their sign. */
  isChange?: boolean;
}

/** Returns a function that shows the rows that add up to a figure. A row opens its item. */
export function useBreakdown(): <Entry extends ItemAmount>(breakdown: Breakdown<Entry>) => Promise<void> {
  const { openSheet } = useSheets();
  const openItem = useOpenItem();
  return async (breakdown) => {
    const item = await openSheet<Item>((close) => <BreakdownSheet {...breakdown} close={close} />);
    if (item) openItem(item);
  };
}

function BreakdownSheet<Entry extends ItemAmount>(props: Breakdown<Entry> & SheetProps<Item>): ReactElement {
  const { currency, rows, describeRow, isChange, close, ...header } = props;
  const { t, formatMoney, formatMoneyChange } = useLocalizer();
  const formatAmount = isChange ? formatMoneyChange : formatMoney;
  return (
    <Sheet
      {...header}
      footer={
        <Row
          accessible
          wrap
          gap="sm"
          justify="space-between"
          testID="breakdown-total"
          style={{ paddingHorizontal: spacing.lg }}
        >
          <Text variant="bodyMedium" color="body">
            {t('insights.total')}
          </Text>
          <Text variant="subheading">{formatAmount(sumAmounts(rows), currency)}</Text>
        </Row>
      }
    >
      {rows.length > 0 && (
        <PagedListCard
          rows={rows}
          renderRow={(row) => (
            <AmountRow
              key={row.item.id}
              item={row.item}
              subtitle={describeRow(row)}
              value={formatAmount(row.amountMinor, currency)}
              onPress={close}
            />
          )}
        />
      )}
    </Sheet>
  );
}
