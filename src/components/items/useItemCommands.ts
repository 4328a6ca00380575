import { buildPaymentPatch } from '@/domain/chargePatches';
import type { Item } from '@/domain/item';
import { getUndoPatch, type ItemPatch } from '@/domain/itemPatch';
import { getOutstandingDate } from '@/domain/schedule';
import { useItemWriter } from '@/hooks/items/useItemWriter';
import { useRecordContext } from '@/hooks/items/useRecordContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useHaptics } from '@/hooks/useHaptics';
import { useLocalizer } from '@/i18n/useLocalizer';

import { useSheets, useSnackbar } from '../design-system';
import { describeRenewal } from './describeItem';

interface ItemCommands {
  /** Saves `changes` and shows `message` with Undo. Rejects when the save fails, for a sheet to show why. */
  commitChanges: (item: Item, changes: ItemPatch, message: string) => Promise<void>;
  /** Like `commitChanges`, but shows a failure in the snackbar and then resolves to false. */
  applyChanges: (item: Item, changes: ItemPatch, message: string) => Promise<boolean>;
  /** Records the outstanding charge as paid today, at its price, with Undo. */
  markPaid: (item: Item) => Promise<boolean>;
  confirmDeletion: (item: Item) => Promise<boolean>;
  deleteItem: (item: Item) => Promise<boolean>;
}

export function useItemCommands(): ItemCommands {
  const localizer = useLocalizer();
  const { t } = localizer;
  const context = useRecordContext();
  const { updateItem } = useItemWriter();
  const { confirm } = useSheets();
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
    const saved = await updateItem(item.id, changes);
    haptics.confirmAction();
    const undoChanges = (): void => void reportFailure(updateItem(item.id, getUndoPatch(item, changes, saved)));
    showSnackbar({ message, action: { label: t('common.undo'), onPress: undoChanges } });
  };
  const applyChanges: ItemCommands['applyChanges'] = (item, changes, message) =>
    reportFailure(commitChanges(item, changes, message));

  return {
    commitChanges,
    applyChanges,
    markPaid(item) {
      const dueDate = getOutstandingDate(item, context.today);
      const patch = buildPaymentPatch(item, dueDate === null ? [] : [dueDate], context);
      return applyChanges(item, patch, describeRenewal(localizer, item, patch, context.today));
    },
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
