import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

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
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';

import type { ItemFormProps } from './types';

export interface ItemFormResult {
  fields: ItemFields;
  /** For an existing item, the fields that differ from those that the form opened with. */
  editedFields: Partial<ItemFields>;
}

interface ItemForm extends ItemFormProps {
  isDirty: boolean;
  isSubmitting: boolean;
  submit: (
    onValid: (result: ItemFormResult) => Promise<void>,
    onInvalid: (fieldNames: string[]) => void,
  ) => Promise<void>;
}

export function useItemForm(item: Item | null, initialKind: ItemKind): ItemForm {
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
  const { control, formState, handleSubmit, setValue, trigger } = useForm<ItemFormValues>({
    defaultValues: initialValues,
    resolver: zodResolver(createItemFormSchema({ locale, today, initialValues })),
  });
  const values = useWatch({ control }) as ItemFormValues;
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;

  const describeError = (code: ItemFormErrorCode): string =>
    code === 'amountInvalid' ? describeAmountError(localizer, values.currency) : localizer.t(`items.errors.${code}`);

  return {
    values,
    isDirty,
    isSubmitting,
    errors: Object.fromEntries(
      Object.entries(errors).map(([name, error]) => [name, describeError(error.message as ItemFormErrorCode)]),
    ),
    onChange: (changes) => {
      for (const [name, value] of Object.entries(changes)) {
        setValue(name as keyof ItemFormValues, value, { shouldDirty: true });
      }
      // One field can fix another's error, as the currency can the amount's, so all of them are validated again.
      if (isSubmitted) void trigger();
    },
    submit: (onValid, onInvalid) =>
      handleSubmit(
        (validValues) => {
          const fields = toItemFields(validValues, locale);
          const editedFields = item
            ? getEditedFields(
                toItemFields(initialValues, locale),
                fields,
                getAnchorAt(item, getContinuationDate(item, today)),
              )
            : fields;
          return onValid({ fields, editedFields });
        },
        (fieldErrors) => onInvalid(Object.keys(fieldErrors)),
      )(),
  };
}
