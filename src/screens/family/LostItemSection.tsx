import { type ReactElement, useState } from 'react';

import { Badge, IconButton, ListCard, ListRow, Section } from '@/components/design-system';
import { CategoryTile } from '@/components/items/CategoryTile';
import type { Item } from '@/domain/item';
import { useLocalizer } from '@/i18n/useLocalizer';

// A short first page keeps both sides' lists in view.
const FIRST_PAGE_SIZE = 3;
const PAGE_SIZE = 50;

interface Copying {
  copiedItemIds: string[];
  isDisabled: boolean;
  copyItem(item: Item): void;
}

interface LostItemSectionProps {
  title: string;
  items: Item[];
  /** Given for the items that this user loses. */
  copying?: Copying;
}

export function LostItemSection({ title, items, copying }: LostItemSectionProps): ReactElement {
  const { t } = useLocalizer();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const hiddenCount = items.length - visibleCount;
  const hasItems = items.length > 0;

  return (
    <Section
      title={title}
      note={hasItems ? t('common.itemCount', { count: items.length }) : undefined}
      footer={copying && hasItems ? t('family.departure.copyHint') : undefined}
    >
      <ListCard>
        {items.slice(0, visibleCount).map((item) => (
          <ListRow
            key={item.id}
            leading={<CategoryTile category={item.category} size={38} />}
            title={item.name}
            subtitle={item.holderName ?? item.vehiclePlate ?? undefined}
            accessory={copying && <CopyControl item={item} {...copying} />}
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
        {!hasItems && <ListRow icon="check" tint="green" title={t('family.departure.nothing')} />}
      </ListCard>
    </Section>
  );
}

function CopyControl({ item, copiedItemIds, isDisabled, copyItem }: Copying & { item: Item }): ReactElement {
  const { t } = useLocalizer();
  if (copiedItemIds.includes(item.id)) return <Badge tint="green" icon="check" label={t('family.departure.copied')} />;

  return (
    <IconButton
      variant="plain"
      icon="content-copy"
      color="primary"
      label={t('family.departure.copyItem', { name: item.name })}
      disabled={isDisabled}
      onPress={() => copyItem(item)}
    />
  );
}
