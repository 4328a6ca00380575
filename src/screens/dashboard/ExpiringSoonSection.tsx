import type { ReactElement } from 'react';

import { ListCard, ListRow, Section } from '@/components/design-system';
import { ItemRow } from '@/components/items/ItemRow';
import { useOpenItem } from '@/components/items/useOpenItem';
import type { IsoDate, Item } from '@/domain/item';
import { useLocalizer } from '@/i18n/useLocalizer';

interface ExpiringSoonSectionProps {
  /** Most urgent first. */
  items: Item[];
  today: IsoDate;
  /** Absent when the list behind it would be empty. */
  onSeeAll?: () => void;
}

/** More rows would push the category chart off the first screen. */
const MAX_ROW_COUNT = 3;

export function ExpiringSoonSection({ items, today, onSeeAll }: ExpiringSoonSectionProps): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const openItem = useOpenItem();
  const title = t('dashboard.expiringSoon');

  return (
    <Section
      title={items.length > MAX_ROW_COUNT ? `${title} · ${formatNumber(items.length)}` : title}
      action={onSeeAll && { label: t('dashboard.seeAll'), onPress: onSeeAll }}
    >
      <ListCard>
        {items.length === 0 && (
          <ListRow
            icon="check-circle-outline"
            tint="green"
            title={t('dashboard.nothingDueTitle')}
            subtitle={t('dashboard.nothingDueMessage')}
          />
        )}
        {items.slice(0, MAX_ROW_COUNT).map((item) => (
          <ItemRow key={item.id} item={item} today={today} onPress={openItem} />
        ))}
      </ListCard>
    </Section>
  );
}
