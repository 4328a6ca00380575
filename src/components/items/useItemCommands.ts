import type { Item, ItemFields } from '@/domain/item';
import { useItemWriter } from '@/hooks/items/useItemWriter';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useHaptics } from '@/hooks/useHaptics';
import { useLocalizer } from '@/i18n/useLocalizer';

import { useDialogs, useSnackbar } from '../design-system';

interface ItemCommands {
  /** Saves `changes` and shows `message` with Undo. Resolves to false after showing why the save failed. */
  applyChanges: (item: Item, changes: Partial<ItemFields>, message: string) => Promise<boolean>;
  confirmDeletion: (item: Item) => Promise<boolean>;
  deleteItem: (item: Item) => Promise<boolean>;
}

function getPreviousValues(item: Item, changes: Partial<ItemFields>): Partial<ItemFields> {
  return Object.fromEntries(Object.keys(changes).map((name) => [name, item[name as keyof ItemFields]]));
}

export function useItemCommands(): ItemCommands {
  const { t } = useLocalizer();
  const { updateItem } = useItemWriter();
  const { confirm } = useDialogs();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const haptics = useHaptics();

  async function saveChanges(item: Item, changes: Partial<ItemFields>): Promise<boolean> {
    try {
      await updateItem(item.id, changes);
      return true;
    } catch (error) {
      showSnackbar({ message: getErrorMessage(error) });
      return false;
    }
  }

  const applyChanges: ItemCommands['applyChanges'] = async (item, changes, message) => {
    if (!(await saveChanges(item, changes))) return false;
    haptics.confirmAction();
    const undoChanges = (): void => void saveChanges(item, getPreviousValues(item, changes));
    showSnackbar({ message, action: { label: t('common.undo'), onPress: undoChanges } });
    return true;
  };

  return {
    applyChanges,
    confirmDeletion: ({ name, visibility }) =>
      confirm({
        title: t('items.delete.title'),
        message: t(visibility === 'family' ? 'items.delete.familyMessage' : 'items.delete.message', { name }),
        confirmLabel: t('common.delete'),
        destructive: true,
      }),
    deleteItem: (item) => applyChanges(item, { deleted: true }, t('items.delete.done')),
  };
}
