import { useState } from 'react';

import { describeAmountError } from '@/components/items/describeAmountError';
import type { Item, ItemFields } from '@/domain/item';
import type { FormEdit } from '@/domain/itemForm/formPatch';
import { createItemFormSchema, type ItemFormErrorCode } from '@/domain/itemForm/schema';
import { selectFields } from '@/domain/itemForm/selections';
import { createBlankForm, createItemForm, type ItemFormValues } from '@/domain/itemForm/values';
import { type Form, useForm } from '@/hooks/useForm';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';

interface ItemFormOptions {
  /** Null creates an item. */
  item: Item | null;
  initialFields: Partial<ItemFields>;
  onSubmit: (edit: FormEdit) => Promise<void>;
  onInvalid: (fieldNames: string[]) => void;
}

export function useItemForm(options: ItemFormOptions): Form<ItemFormValues> & FormEdit {
  const { item, initialFields, onSubmit, onInvalid } = options;
  const localizer = useLocalizer();
  const { defaultCurrency } = useSettings();
  const today = useToday();
  // The amount is read in the locale that it was written in, even if the language changes while the form is open.
  const [locale] = useState(localizer.locale);
  const [initialValues] = useState(() => {
    const context = { today, defaultCurrency, locale };
    if (item) return createItemForm(item, context);
    const blankValues = createBlankForm('payment', context);
    return { ...blankValues, ...selectFields(blankValues, initialFields, locale) };
  });

  function describeIssue(message: string, { currency }: ItemFormValues): string {
    const [code, maxLength] = message.split(':') as [ItemFormErrorCode, string?];
    if (code === 'amountInvalid') return describeAmountError(localizer, currency);
    return localizer.t(`items.errors.${code}`, { count: Number(maxLength) });
  }

  const form = useForm<ItemFormValues>({
    schema: createItemFormSchema({ locale, today, initialValues, item }),
    defaultValues: initialValues,
    describeIssue,
    onInvalid,
    onSubmit: (values) => onSubmit({ initialValues, values, locale }),
  });
  return { ...form, initialValues, locale };
}
