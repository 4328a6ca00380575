import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ChoiceRow,
  ListCard,
  ListCardSegment,
  ListRow,
  SearchField,
  Section,
  Sheet,
  type SheetProps,
  Text,
  useSheets,
} from '@/components/design-system';
import { ItemMark } from '@/components/items/ItemMark';
import type { Item } from '@/domain/item';
import { buildItemIndex, searchItems } from '@/domain/itemFilter';
import { useItems } from '@/hooks/items/useItems';
import type { ScanTarget } from '@/hooks/scanner/useScanTarget';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import { spacing } from '@/theme';

const MARK_SIZE = 38;

function ItemChoice({ item, selected, onPress }: { item: Item; selected: boolean; onPress: () => void }): ReactElement {
  const { t } = useLocalizer();
  const details = [
    item.holderName ?? item.vehiclePlate ?? t(`common.categories.${item.category}`),
    item.visibility === 'family' && t('scanner.target.shared'),
  ];
  return (
    <ChoiceRow
      leading={<ItemMark item={item} size={MARK_SIZE} />}
      title={item.name}
      subtitle={details.filter(Boolean).join(' · ')}
      selected={selected}
      onPress={onPress}
    />
  );
}

function ItemSearchSheet({ selectedId, close }: SheetProps<string> & { selectedId?: string }): ReactElement {
  const { t } = useLocalizer();
  const today = useToday();
  const { data: items } = useItems();
  const [query, setQuery] = useState('');
  const index = useMemo(() => buildItemIndex(items ?? [], today), [items, today]);
  const results = searchItems(index, query, (category) => t(`common.categories.${category}`));
  return (
    <Sheet title={t('scanner.target.title')} scroll={false}>
      <View style={styles.padded}>
        <SearchField label={t('household.list.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={results}
        keyExtractor={({ item }) => item.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.padded}
        ListEmptyComponent={
          <Text color="muted" align="center">
            {t('scanner.target.noResults')}
          </Text>
        }
        renderItem={({ item: { item }, index: rowIndex }) => (
          <ListCardSegment isFirst={rowIndex === 0} isLast={rowIndex === results.length - 1}>
            <ItemChoice item={item} selected={item.id === selectedId} onPress={() => close(item.id)} />
          </ListCardSegment>
        )}
      />
    </Sheet>
  );
}

/** Asks where a shared paper goes. */
export function TargetSection({ target }: { target: ScanTarget }): ReactElement {
  const { item: chosenItem, offeredItems, hasOtherItems, chooseItem } = target;
  const { t } = useLocalizer();
  const { openSheet } = useSheets();

  async function searchItem(): Promise<void> {
    const itemId = await openSheet<string>((close) => <ItemSearchSheet selectedId={chosenItem?.id} close={close} />);
    if (itemId) chooseItem(itemId);
  }

  return (
    <Section title={t('scanner.target.title')}>
      <ListCard>
        {offeredItems.map((item) => (
          <ItemChoice key={item.id} item={item} selected={item === chosenItem} onPress={() => chooseItem(item.id)} />
        ))}
        <ChoiceRow
          icon="plus"
          tint="coral"
          title={t('scanner.target.newItem')}
          selected={chosenItem === null}
          onPress={() => chooseItem(null)}
        />
        {hasOtherItems && (
          <ListRow icon="magnify" tint="neutral" title={t('scanner.target.otherItem')} onPress={searchItem} />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
