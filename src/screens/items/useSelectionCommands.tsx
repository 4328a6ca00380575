import { useSheets, useSnackbar } from '@/components/design-system';
import { SubjectNameSheet } from '@/components/household/SubjectNameSheet';
import { useBulkUpdate } from '@/components/household/useBulkUpdate';
import { useResponsibleChoice } from '@/components/household/useResponsibleChoice';
import { getVisibilityFields, listItemsToChangeVisibility } from '@/domain/household/sharing';
import { CATEGORIES, CATEGORIES_BY_KIND, type Category, type Item } from '@/domain/item';
import { buildCategoryPatch } from '@/domain/itemDefaults';
import type { ItemPatch } from '@/domain/itemPatch';
import { useUserId } from '@/hooks/account/useCurrentUser';
import { useFamily } from '@/hooks/family/useFamily';
import { useLocalizer } from '@/i18n/useLocalizer';
import { CATEGORY_STYLES } from '@/theme';

/** Rejects when the save fails. */
export type SelectionCommand = (items: Item[]) => Promise<void>;

type SelectionCommands = Record<'shareItems' | 'changeField' | 'deleteItems', SelectionCommand>;

function acceptsCategory({ kind }: Item, category: Category): boolean {
  return CATEGORIES_BY_KIND[kind].some((entry) => entry === category);
}

/** Each command skips the items to which it cannot apply, and its confirmation counts those that it changed. */
export function useSelectionCommands(onSaved: () => void): SelectionCommands {
  const { t } = useLocalizer();
  const userId = useUserId();
  const { groupId } = useFamily();
  const { choose, confirm, openSheet } = useSheets();
  const showSnackbar = useSnackbar();
  const updateItems = useBulkUpdate();
  const chooseResponsible = useResponsibleChoice();
  const describeCount = (items: Item[]): string => t('common.itemCount', { count: items.length });

  async function saveChanges(
    items: Item[],
    getPatch: (item: Item) => ItemPatch,
    result: 'changed' | 'deleted' = 'changed',
  ): Promise<void> {
    await updateItems(items, getPatch, t(`household.selection.${result}`, { count: items.length }));
    onSaved();
  }

  async function shareItems(selectedItems: Item[]): Promise<void> {
    const items = listItemsToChangeVisibility(selectedItems, 'family', userId);
    if (items.length === 0) return showSnackbar({ message: t('household.selection.alreadyShared') });
    const isConfirmed = await confirm({
      title: t('household.selection.shareTitle', { count: items.length }),
      message: t('household.selection.shareMessage'),
      confirmLabel: t('common.share'),
    });
    if (isConfirmed) await saveChanges(items, () => getVisibilityFields('family', groupId));
  }

  async function unshareItems(selectedItems: Item[]): Promise<void> {
    const items = listItemsToChangeVisibility(selectedItems, 'private', userId);
    if (items.length === 0) return showSnackbar({ message: t('household.selection.notOwner') });
    await saveChanges(items, () => getVisibilityFields('private', null));
  }

  async function changePaymentMethod(items: Item[]): Promise<void> {
    await openSheet((close) => (
      <SubjectNameSheet
        kind="paymentMethod"
        title={t('household.selection.setPaymentMethod')}
        subtitle={describeCount(items)}
        onSave={(paymentMethod) => saveChanges(items, () => ({ paymentMethod }))}
        close={close}
      />
    ));
  }

  async function changeCategory(items: Item[]): Promise<void> {
    const category = await choose({
      title: t('common.fields.category'),
      subtitle: describeCount(items),
      options: CATEGORIES.filter((value) => items.some((item) => acceptsCategory(item, value))).map((value) => ({
        value,
        title: t(`common.categories.${value}`),
        ...CATEGORY_STYLES[value],
      })),
    });
    if (!category) return;
    const matchingItems = items.filter((item) => acceptsCategory(item, category));
    await saveChanges(matchingItems, (item) => buildCategoryPatch(item, category));
  }

  async function changeResponsible(selectedItems: Item[]): Promise<void> {
    const items = selectedItems.filter(({ visibility }) => visibility === 'family');
    if (items.length === 0) return showSnackbar({ message: t('household.selection.onlyShared') });
    const responsibleUserId = await chooseResponsible(describeCount(items));
    if (responsibleUserId !== undefined) await saveChanges(items, () => ({ responsibleUserId }));
  }

  async function changeField(items: Item[]): Promise<void> {
    const familyOptions = [
      { value: changeResponsible, title: t('household.tasks.responsible'), icon: 'account-outline' },
      { value: unshareItems, title: t('household.selection.makePrivate'), icon: 'lock-outline' },
    ] as const;
    const command = await choose<SelectionCommand>({
      title: t('household.selection.change'),
      subtitle: describeCount(items),
      options: [
        { value: changePaymentMethod, title: t('common.fields.paymentMethod'), icon: 'credit-card-outline' },
        { value: changeCategory, title: t('common.fields.category'), icon: 'shape-outline' },
        ...(groupId === null ? [] : familyOptions),
      ],
    });
    await command?.(items);
  }

  async function deleteItems(items: Item[]): Promise<void> {
    const isConfirmed = await confirm({
      title: t('household.selection.deleteTitle', { count: items.length }),
      message: t('household.selection.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) await saveChanges(items, () => ({ deleted: true }), 'deleted');
  }

  return { shareItems, changeField, deleteItems };
}
