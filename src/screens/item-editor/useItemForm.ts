import { useState } from 'react';

import { describeAmountError } from '@/components/items/describeAmountError';
import type { Item, ItemFields, ItemKind } from '@/domain/item';
import {
  createBlankForm,
  createItemForm,
  createItemFormSchema,
  getEditedFields,
  type ItemFormErrorCode,
  type ItemFormValues,
  toItemFields,
} from '@/domain/itemForm';
import { getAnchorAt, getContinuationDate } from '@/domain/schedule';
import { type Form, useForm } from '@/hooks/useForm';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';

export interface ItemFormResult {
  fields: ItemFields;
  /** For an existing item, the fields that differ from those that the form opened with. */
  editedFields: Partial<ItemFields>;
}

interface ItemFormOptions {
  /** Null creates an item. */
  item: Item | null;
  initialKind: ItemKind;
  onSubmit: (result: ItemFormResult) => Promise<void>;
  onInvalid: (fieldNames: string[]) => void;
}

export function useItemForm({ item, initialKind, onSubmit, onInvalid }: ItemFormOptions): Form<ItemFormValues> {
  const localizer = useLocalizer();
  const { defaultCurrency } = useSettings();
  const today = useToday();
  // The amount is read in the locale that it was written in, even if the language changes while the form is open.
  const [{ locale, initialValues }] = useState(() => ({
    locale: localizer.locale,
    initialValues: item
      ? createItemForm(item, { today, defaultCurrency, locale: localizer.locale })
      : createBlankForm(initialKind, defaultCurrency),
  }));

  return useForm<ItemFormValues>({
    schema: createItemFormSchema({ locale, today, initialValues }),
    defaultValues: initialValues,
    describeIssue: (code, { currency }) =>
      code === 'amountInvalid'
        ? describeAmountError(localizer, currency)
        : localizer.t(`items.errors.${code as Exclude<ItemFormErrorCode, 'amountInvalid'>}`),
    onInvalid,
    onSubmit(values) {
      const fields = toItemFields(values, locale);
      const editedFields = item
        ? getEditedFields(
            toItemFields(initialValues, locale),
            fields,
            getAnchorAt(item, getContinuationDate(item, today)),
          )
        : fields;
      return onSubmit({ fields, editedFields });
    },
  });
}
