import type { Item, ItemFields } from '@/domain/item';
import { useItemWriter } from '@/hooks/items/useItemWriter';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useHaptics } from '@/hooks/useHaptics';
import { useLocalizer } from '@/i18n/useLocalizer';

import { useDialogs, useSnackbar } from '../design-system';

interface ItemCommands {
  /** Saves `changes` and shows `message` with Undo. Rejects when the save fails, for a sheet to show why. */
  commitChanges: (item: Item, changes: Partial<ItemFields>, message: string) => Promise<void>;
  /** Like `commitChanges`, but shows a failure in the snackbar and then resolves to false. */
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

  async function reportFailure(write: Promise<unknown>): Promise<boolean> {
    try {
      await write;
      return true;
    } catch (error) {
      showSnackbar({ message: getErrorMessage(error) });
      return false;
    }
  }

  const commitChanges: ItemCommands['commitChanges'] = async (item, changes, message) => {
    await updateItem(item.id, changes);
    haptics.confirmAction();
    const undoChanges = (): void => void reportFailure(updateItem(item.id, getPreviousValues(item, changes)));
    showSnackbar({ message, action: { label: t('common.undo'), onPress: undoChanges } });
  };
  const applyChanges: ItemCommands['applyChanges'] = (item, changes, message) =>
    reportFailure(commitChanges(item, changes, message));

  return {
    commitChanges,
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
