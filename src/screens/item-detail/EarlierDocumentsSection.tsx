import type { ReactElement } from 'react';

import { CompactRow, Icon, ListCard, Section } from '@/components/design-system';
import { isDueDateKey } from '@/domain/charges';
import { compareDates } from '@/domain/dates';
import type { Item } from '@/domain/item';
import { useLocalizer } from '@/i18n/useLocalizer';

/** The expiry date and number that a document had before each renewal, newest first. */
export function EarlierDocumentsSection({ item }: { item: Item }): ReactElement | null {
  const { t, formatDate } = useLocalizer();
  const renewals = Object.entries(item.charges)
    .filter(([key, charge]) => isDueDateKey(key) && key !== item.nextDate && charge.amountMinor === null)
    .sort(([first], [second]) => compareDates(second, first));
  if (renewals.length === 0) return null;

  return (
    <Section title={t('items.detail.earlierDocuments')}>
      <ListCard>
        {renewals.map(([date, { documentNumber }]) => (
          <CompactRow
            key={date}
            leading={<Icon name="history" size={22} color="muted" />}
            title={t('items.detail.validUntil', { date: formatDate(date) })}
            subtitle={documentNumber ?? undefined}
          />
        ))}
      </ListCard>
    </Section>
  );
}
