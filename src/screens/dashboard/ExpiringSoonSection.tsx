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

/** More rows would push the coming charges off the first screen. */
const MAX_ROW_COUNT = 5;

export function ExpiringSoonSection({ items, today, onSeeAll }: ExpiringSoonSectionProps): ReactElement {
  const { t } = useLocalizer();
  const openItem = useOpenItem();
  const visibleItems = items.length > MAX_ROW_COUNT ? items.slice(0, MAX_ROW_COUNT - 1) : items;
  const hiddenCount = items.length - visibleItems.length;

  return (
    <Section
      title={t('dashboard.expiringSoon')}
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
        {visibleItems.map((item) => (
          <ItemRow key={item.id} item={item} today={today} onPress={openItem} />
        ))}
        {hiddenCount > 0 && <ListRow title={t('dashboard.moreItems', { count: hiddenCount })} onPress={onSeeAll} />}
      </ListCard>
    </Section>
  );
}
