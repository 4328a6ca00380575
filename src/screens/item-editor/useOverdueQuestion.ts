import { useSheets } from '@/components/design-system';
import type { Item } from '@/domain/item';
import { countDisplacedOverdueCharges, type FormEdit } from '@/domain/itemForm/formPatch';
import { getAutoRenew } from '@/domain/itemForm/values';
import { getQualifiedName } from '@/domain/qualifiedName';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';

/**
 * Returns a function that completes an edit with what becomes of the overdue charges that it displaces. It resolves to
 * null when the user dismisses the question.
 */
export function useOverdueQuestion(item: Item | null): (edit: FormEdit) => Promise<FormEdit | null> {
  const { t } = useLocalizer();
  const today = useToday();
  const { choose } = useSheets();

  return async (edit) => {
    const count = item ? countDisplacedOverdueCharges(item, edit, today) : 0;
    if (!item || count === 0) return edit;
    const countsAsPaid = getAutoRenew(edit.values) && edit.values.nextDate === edit.initialValues.nextDate;
    const replacement = countsAsPaid ? 'paid' : 'mistake';
    const answer = await choose({
      title: t('items.editor.overdue.title', { count }),
      subtitle: getQualifiedName(item),
      options: [
        {
          value: 'owed',
          icon: 'alert-circle-outline',
          tint: 'red',
          title: t('items.editor.overdue.owed'),
          subtitle: t('items.editor.overdue.owedHint'),
        },
        {
          value: replacement,
          icon: countsAsPaid ? 'check' : 'pencil-outline',
          tint: countsAsPaid ? 'green' : 'blue',
          title: t(`items.editor.overdue.${replacement}`),
          subtitle: t(`items.editor.overdue.${replacement}Hint`),
        },
      ],
    });
    return answer ? { ...edit, replacesOverdueCharges: answer !== 'owed' } : null;
  };
}
