import type { ReactElement } from 'react';

import { Badge, IconButton, ListCard, ListRow, Section } from '@/components/design-system';
import { PagedItemList } from '@/components/family/PagedItemList';
import type { Item } from '@/domain/item';
import { useLocalizer } from '@/i18n/useLocalizer';

interface Copying {
  copiedItemIds: Set<string>;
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
  const hasItems = items.length > 0;

  return (
    <Section
      title={title}
      note={hasItems ? t('common.itemCount', { count: items.length }) : undefined}
      footer={copying && hasItems ? t('family.departure.copyHint') : undefined}
    >
      {hasItems ? (
        <PagedItemList
          items={items}
          getRowProps={(item) => ({ accessory: copying && <CopyControl item={item} {...copying} /> })}
        />
      ) : (
        <ListCard>
          <ListRow icon="check" tint="green" title={t('family.departure.nothing')} />
        </ListCard>
      )}
    </Section>
  );
}

function CopyControl({ item, copiedItemIds, isDisabled, copyItem }: Copying & { item: Item }): ReactElement {
  const { t } = useLocalizer();
  if (copiedItemIds.has(item.id)) return <Badge tint="green" icon="check" label={t('family.departure.copied')} />;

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
