import type { ReactElement } from 'react';

import { Card, DetailRow, ListCard, Section, Text } from '@/components/design-system';
import type { Item } from '@/domain/item';
import { getPrice } from '@/domain/prices';
import { getRecurringCycle } from '@/domain/recurrence';
import { getNextDueDate, getOutstandingDate } from '@/domain/schedule';
import { getYearlyCost } from '@/domain/totals';
import { useToday } from '@/hooks/useToday';
import { describeCycle } from '@/i18n/describeCycle';
import { useLocalizer } from '@/i18n/useLocalizer';
import { CATEGORY_STYLES, type IconName } from '@/theme';

/** The item's own fields; those without a value are left out. */
export function FieldsSection({ item }: { item: Item }): ReactElement {
  const { t, formatDate, formatMoney } = useLocalizer();
  const today = useToday();
  const price = getPrice(item, today);
  const cycle = getRecurringCycle(item);
  const yearlyMinor = getYearlyCost(item, today);
  const isDocument = item.kind === 'document';
  const outstandingDate = getOutstandingDate(item, today);
  const date = isDocument ? getNextDueDate(item, today) : outstandingDate;

  const fields: { icon: IconName; label: string; value: string | null }[] = [
    { icon: 'car-outline', label: t('common.fields.vehiclePlate'), value: item.vehiclePlate },
    { icon: 'account-outline', label: t('common.fields.holderName'), value: item.holderName },
    { icon: 'pound', label: t('common.fields.documentNumber'), value: item.documentNumber },
    {
      icon: 'calendar-outline',
      label: t(isDocument ? 'common.fields.expiryDate' : 'common.fields.nextDate'),
      value: date && formatDate(date, 'long'),
    },
    {
      icon: 'autorenew',
      label: t(item.autoRenew ? 'common.fields.autoRenew' : 'items.detail.manualRenewal'),
      value: outstandingDate && cycle && describeCycle(t, cycle, item.cycleInterval),
    },
    {
      icon: 'wallet-outline',
      label: t('items.detail.yearlyCost'),
      value: price && yearlyMinor !== null ? formatMoney(yearlyMinor, price.currency) : null,
    },
    {
      icon: CATEGORY_STYLES[item.category].icon,
      label: t('common.fields.category'),
      value: t(`common.categories.${item.category}`),
    },
    {
      icon: 'calendar-start-outline',
      label: t('common.fields.startDate'),
      value: item.startDate && formatDate(item.startDate, 'long'),
    },
  ];

  return (
    <>
      <Section title={t('items.detail.details')}>
        <ListCard>
          {fields.map(({ icon, label, value }) =>
            value ? <DetailRow key={label} icon={icon} label={label} value={value} /> : null,
          )}
        </ListCard>
      </Section>
      {item.notes.trim() !== '' && (
        <Section title={t('common.fields.notes')}>
          <Card>
            <Text color="body" selectable>
              {item.notes}
            </Text>
          </Card>
        </Section>
      )}
    </>
  );
}
