import { type ReactElement, useState } from 'react';

import { CompactRow, type CompactRowProps, ListCard, ListRow } from '@/components/design-system';
import { ItemMark } from '@/components/items/ItemMark';
import type { Item } from '@/domain/item';
import { useLocalizer } from '@/i18n/useLocalizer';

const PAGE_SIZE = 50;

interface PagedItemListProps {
  items: Item[];
  /** A short first page keeps the sheet's other sections in view. */
  firstPageSize?: number;
  getRowProps?: (item: Item) => Partial<CompactRowProps>;
}

/** A list of items for a sheet, which cannot virtualize its rows. */
export function PagedItemList({ items, firstPageSize = 3, getRowProps }: PagedItemListProps): ReactElement {
  const { t } = useLocalizer();
  const [visibleCount, setVisibleCount] = useState(firstPageSize);
  const hiddenCount = items.length - visibleCount;

  return (
    <ListCard>
      {items.slice(0, visibleCount).map((item) => (
        <CompactRow
          key={item.id}
          leading={<ItemMark item={item} size={38} />}
          title={item.name}
          subtitle={item.holderName ?? item.vehiclePlate ?? undefined}
          {...getRowProps?.(item)}
        />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          icon="chevron-down"
          title={t('family.departure.more', { count: hiddenCount })}
          trailing={null}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
