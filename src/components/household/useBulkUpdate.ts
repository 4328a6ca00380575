import type { Item } from '@/domain/item';
import { getUndoPatch, type ItemPatch } from '@/domain/itemPatch';
import { useItemWriter } from '@/hooks/items/useItemWriter';
import { useAction } from '@/hooks/useAction';
import { useHaptics } from '@/hooks/useHaptics';
import { useLocalizer } from '@/i18n/useLocalizer';

import { useSnackbar } from '../design-system';

type BulkUpdate = (items: readonly Item[], getPatch: (item: Item) => ItemPatch, message: string) => Promise<void>;

/** Returns a function that patches `items` in one transaction and shows `message` with Undo. It rejects on failure. */
export function useBulkUpdate(): BulkUpdate {
  const { t } = useLocalizer();
  const { updateItems, updateItemsById } = useItemWriter();
  const showSnackbar = useSnackbar();
  const haptics = useHaptics();
  const undo = useAction((updates: Map<string, (item: Item) => ItemPatch>) => updateItemsById(updates), showSnackbar);

  return async (items, getPatch, message) => {
    const undoUpdates = new Map<string, (item: Item) => ItemPatch>();
    await updateItems(
      items.map(({ id }) => id),
      (item) => {
        const patch = getPatch(item);
        undoUpdates.set(item.id, (currentItem) => getUndoPatch(item, patch, currentItem));
        return patch;
      },
    );
    haptics.confirmAction();
    showSnackbar({ message, action: { label: t('common.undo'), onPress: () => undo.run(undoUpdates) } });
  };
}
