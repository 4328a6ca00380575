import type { ReactElement } from 'react';

import { Card, ListCard, ListRow, Section, Text } from '@/components/design-system';
import type { Item } from '@/domain/item';
import { getBillingMonths } from '@/domain/recurrence';
import { getOutstandingDate } from '@/domain/schedule';
import { getYearlyCost } from '@/domain/totals';
import { useToday } from '@/hooks/useToday';
import { describeBillingMonths, describeMonthCount } from '@/i18n/describeMonths';
import { useLocalizer } from '@/i18n/useLocalizer';

/** The fields that the top of the screen does not show; those without a value are left out. */
export function FieldsSection({ item }: { item: Item }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate, formatMoney } = localizer;
  const today = useToday();
  const isDocument = item.kind === 'document';
  const dueDate = isDocument ? null : getOutstandingDate(item, today);
  const billingMonths = getBillingMonths(item);
  const describeAmount = (amountMinor: number | null): string | null =>
    amountMinor === null || item.currency === null ? null : formatMoney(amountMinor, item.currency);

  const fields: [label: string, value: string | null | false][] = [
    [t('common.fields.category'), t(`common.categories.${item.category}`)],
    [t('common.fields.nextDate'), dueDate && formatDate(dueDate, 'long')],
    [t('items.detail.yearlyCost'), describeAmount(getYearlyCost(item, today))],
    [t('common.fields.reimbursement'), describeAmount(item.reimbursementMinor)],
    [t('common.fields.billingMonths'), billingMonths.length > 0 && describeBillingMonths(localizer, billingMonths)],
    [
      t(item.category === 'warranty' ? 'common.fields.purchaseDate' : 'common.fields.startDate'),
      item.startDate && formatDate(item.startDate, 'long'),
    ],
    [t('common.fields.warrantyLength'), item.warrantyMonths !== null && describeMonthCount(t, item.warrantyMonths)],
    [t('common.fields.visibility'), isDocument && t(`common.visibility.${item.visibility}`)],
  ];

  return (
    <>
      {item.notes.trim() !== '' && (
        <Section title={t('common.fields.notes')}>
          <Card>
            <Text color="body" selectable>
              {item.notes}
            </Text>
          </Card>
        </Section>
      )}
      <Section title={t('items.detail.details')}>
        <ListCard>
          {fields.map(([label, value]) => (value ? <ListRow key={label} title={label} value={value} /> : null))}
        </ListCard>
      </Section>
    </>
  );
}
