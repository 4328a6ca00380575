import type { ReactElement } from 'react';

import { DateField } from '@/components/DateField';
import { FieldRow, ListCard, SwitchRow, useSheets } from '@/components/design-system';
import { CATEGORIES_BY_KIND } from '@/domain/item';
import { selectCategory, selectNextDate } from '@/domain/itemForm';
import { isRecurring } from '@/domain/recurrence';
import { useLocalizer } from '@/i18n/useLocalizer';
import { CATEGORY_STYLES } from '@/theme';

import { RemindersField } from './RemindersField';
import type { ItemFormProps } from './types';
import { VisibilityField } from './VisibilityField';

/** `ownerId` is null for a new item. */
export function MainFields({ ownerId, ...form }: ItemFormProps & { ownerId: string | null }): ReactElement {
  const { values, errors, onChange } = form;
  const { t } = useLocalizer();
  const { choose } = useSheets();
  const isDocument = values.kind === 'document';

  async function chooseCategory(): Promise<void> {
    const category = await choose({
      title: t('common.fields.category'),
      selectedValue: values.category,
      options: CATEGORIES_BY_KIND[values.kind].map((value) => ({
        value,
        title: t(`common.categories.${value}`),
        ...CATEGORY_STYLES[value],
      })),
    });
    if (category) onChange(selectCategory(values, category));
  }

  return (
    <ListCard>
      <FieldRow
        label={t('common.fields.category')}
        value={t(`common.categories.${values.category}`)}
        onPress={chooseCategory}
      />
      <DateField
        label={t(isDocument ? 'common.fields.expiryDate' : 'common.fields.nextDate')}
        placeholder={t('items.editor.chooseDate')}
        presets={isDocument ? 'years' : 'months'}
        value={values.nextDate}
        onChange={(date) => onChange(selectNextDate(values, date))}
        error={errors.nextDate}
      />
      {isRecurring(values) && (
        <SwitchRow
          title={t('common.fields.autoRenew')}
          value={values.autoRenew}
          onValueChange={(autoRenew) => onChange({ autoRenew })}
        />
      )}
      <RemindersField {...form} />
      <VisibilityField {...form} ownerId={ownerId} />
    </ListCard>
  );
}
