import type { ReactElement } from 'react';

import { DateField } from '@/components/DateField';
import { FieldRow, ListCard, SwitchRow, useSheets } from '@/components/design-system';
import { CATEGORIES_BY_KIND } from '@/domain/item';
import { selectCategory, selectEstimatedDate, selectNextDate } from '@/domain/itemForm/selections';
import { getAutoRenew, hasDate } from '@/domain/itemForm/values';
import { isRecurring } from '@/domain/recurrence';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import { CATEGORY_STYLES } from '@/theme';

import { RemindersField } from './RemindersField';
import type { ItemFormProps } from './types';
import { VisibilityField } from './VisibilityField';
import { WarrantyFields } from './WarrantyFields';

/** `ownerId` is null for a new item. */
export function MainFields({ ownerId, ...form }: ItemFormProps & { ownerId: string | null }): ReactElement {
  const { values, errors, onChange } = form;
  const { t } = useLocalizer();
  const today = useToday();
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
      {values.category === 'warranty' && <WarrantyFields {...form} />}
      {hasDate(values) && (
        <DateField
          label={t(isDocument ? 'common.fields.expiryDate' : 'common.fields.nextDate')}
          placeholder={t('items.editor.chooseDate')}
          presets={isDocument ? 'years' : 'months'}
          value={values.nextDate}
          onChange={(date) => onChange(selectNextDate(values, date))}
          error={errors.nextDate}
        />
      )}
      {isDocument && (
        <SwitchRow
          title={t('items.editor.neverExpires')}
          value={values.neverExpires}
          onValueChange={(neverExpires) => onChange({ neverExpires })}
        />
      )}
      {!isDocument && (values.nextDate === null || values.dateEstimated) && (
        <SwitchRow
          title={t('items.editor.unknownDate')}
          subtitle={values.dateEstimated ? t('items.editor.unknownDateHint') : undefined}
          value={values.dateEstimated}
          onValueChange={(isEstimated) => onChange(selectEstimatedDate(values, isEstimated, today))}
        />
      )}
      {isRecurring(values) && (
        <SwitchRow
          title={t('common.fields.autoRenew')}
          value={getAutoRenew(values)}
          onValueChange={(autoRenew) => onChange({ autoRenew })}
        />
      )}
      {hasDate(values) && <RemindersField {...form} />}
      <VisibilityField {...form} ownerId={ownerId} />
    </ListCard>
  );
}
