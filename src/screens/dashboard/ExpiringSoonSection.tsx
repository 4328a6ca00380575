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
  /** True after a grouped notification or the quick action, which announce items beyond the first rows. */
  isExpanded: boolean;
  /** Absent when the list behind it would be empty. */
  onSeeAll?: () => void;
}

/** More rows would push the category chart off the first screen. */
const MAX_ROW_COUNT = 3;
/** The rows are not virtualized. */
const MAX_EXPANDED_ROW_COUNT = 30;

export function ExpiringSoonSection({ items, today, isExpanded, onSeeAll }: ExpiringSoonSectionProps): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const openItem = useOpenItem();
  const title = t('dashboard.expiringSoon');
  const visibleItems = items.slice(0, isExpanded ? MAX_EXPANDED_ROW_COUNT : MAX_ROW_COUNT);

  return (
    <Section
      title={items.length > visibleItems.length ? `${title} · ${formatNumber(items.length)}` : title}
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
      </ListCard>
    </Section>
  );
}
