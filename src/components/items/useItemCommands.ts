import { buildPaymentPatch } from '@/domain/chargePatches';
import type { Item } from '@/domain/item';
import { getUndoPatch, type ItemPatch } from '@/domain/itemPatch';
import { getOutstandingDate } from '@/domain/schedule';
import { isStaleEdit, StaleEditError } from '@/domain/staleEdits';
import { useItemWriter } from '@/hooks/items/useItemWriter';
import { useRecordContext } from '@/hooks/items/useRecordContext';
import { useAction } from '@/hooks/useAction';
import { useHaptics } from '@/hooks/useHaptics';
import { getQualifiedName } from '@/domain/qualifiedName';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { ItemUpdate } from '@/services/items/types';

import { useSheets, useSnackbar } from '../design-system';

interface ItemCommands {
  /**
   * Saves `update` and shows `message` with Undo. Rejects, for a sheet to show why, when the save fails or would
   * overwrite a change that `item` does not have yet.
   */
  commitChanges: (item: Item, update: ItemUpdate, message: string) => Promise<void>;
  /** Like `commitChanges`, with a message that names the item's next date. */
  commitRenewal: (item: Item, update: ItemUpdate) => Promise<void>;
  /** Like `commitChanges`, but shows a failure in the snackbar. */
  applyChanges: (item: Item, update: ItemUpdate, message: string, onSaved?: () => void) => void;
  /** Records the outstanding charge as paid today, at its price, with Undo. */
  markPaid: (item: Item) => void;
  confirmDeletion: (item: Item) => Promise<boolean>;
  deleteItem: (item: Item, onDeleted?: () => void) => void;
}

export function useItemCommands(): ItemCommands {
  const { t, formatDate } = useLocalizer();
  const context = useRecordContext();
  const { updateItem } = useItemWriter();
  const { confirm } = useSheets();
  const showSnackbar = useSnackbar();
  const haptics = useHaptics();
  const command = useAction((perform: () => Promise<unknown>) => perform(), showSnackbar);

  async function saveWithUndo(item: Item, update: ItemUpdate, getMessage: (saved: Item) => string): Promise<void> {
    let buildUndoPatch: (current: Item) => ItemPatch;
    const saved = await updateItem(item.id, (before) => {
      const patch = typeof update === 'function' ? update(before) : update;
      if (isStaleEdit(item, before, patch)) {
        throw new StaleEditError(`itemId=${item.id} has changed since updatedAt=${item.updatedAt}`);
      }
      buildUndoPatch = (current) => getUndoPatch(before, patch, current);
      return patch;
    });
    haptics.confirmAction();
    const undoChanges = (): void => command.run(() => updateItem(item.id, buildUndoPatch));
    showSnackbar({ message: getMessage(saved), action: { label: t('common.undo'), onPress: undoChanges } });
  }

  function describeRenewal(saved: Item): string {
    const nextDate = getOutstandingDate(saved, context.today);
    return nextDate === null ? t('payments.renew.doneLast') : t('payments.renew.done', { date: formatDate(nextDate) });
  }

  const commitChanges: ItemCommands['commitChanges'] = (item, update, message) =>
    saveWithUndo(item, update, () => message);
  const commitRenewal: ItemCommands['commitRenewal'] = (item, update) => saveWithUndo(item, update, describeRenewal);
  const applyChanges: ItemCommands['applyChanges'] = (item, update, message, onSaved) =>
    command.run(() => commitChanges(item, update, message).then(onSaved));

  return {
    commitChanges,
    commitRenewal,
    applyChanges,
    markPaid(item) {
      const dueDate = getOutstandingDate(item, context.today);
      command.run(() => commitRenewal(item, buildPaymentPatch(item, dueDate === null ? [] : [dueDate], context)));
    },
    confirmDeletion: (item) =>
      confirm({
        title: t('items.delete.title'),
        message: t(item.visibility === 'family' ? 'items.delete.familyMessage' : 'items.delete.message', {
          name: getQualifiedName(item),
        }),
        confirmLabel: t('common.delete'),
        destructive: true,
      }),
    deleteItem: (item, onDeleted) => applyChanges(item, { deleted: true }, t('items.delete.done'), onDeleted),
  };
}
