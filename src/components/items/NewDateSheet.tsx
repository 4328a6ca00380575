import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import { isScannable } from '@/domain/cardNumbers';
import { buildRenewalPatch } from '@/domain/chargePatches';
import type { IsoDate, Item } from '@/domain/item';
import { hasDocumentNumber } from '@/domain/itemForm/values';
import { MAX_TEXT_FIELD_LENGTH } from '@/domain/limits';
import { getPrice } from '@/domain/prices';
import { getNextDueDate } from '@/domain/schedule';
import { useRecordContext } from '@/hooks/items/useRecordContext';
import { useForm } from '@/hooks/useForm';
import { getQualifiedName } from '@/domain/qualifiedName';
import { useLocalizer } from '@/i18n/useLocalizer';

import { DateField } from '../DateField';
import { FormSheet, FormTextField, ListCard, type SheetProps, SwitchRow } from '../design-system';
import { AmountField, createAmountSchema, toAmountText } from './AmountField';
import { useItemCommands } from './useItemCommands';

/** Renews a document, or a vehicle item without a cycle. */
export function NewDateSheet({ item, close }: SheetProps & { item: Item }): ReactElement {
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const { t, formatDate, locale } = localizer;
  const context = useRecordContext();
  const { commitRenewal } = useItemCommands();
  const oldDate = getNextDueDate(item, context.today);
  const price = getPrice(item, context.today);
  const isDocument = item.kind === 'document';

  const form = useForm({
    schema: z.object({
      nextDate: z
        .string()
        .nullable()
        .refine((date) => date !== null, t('items.errors.dateRequired'))
        .refine((date) => !date || date > oldDate, t('payments.renew.dateNotLater', { date: formatDate(oldDate) })),
      documentNumber: z
        .string()
        .trim()
        .max(MAX_TEXT_FIELD_LENGTH, t('items.errors.textTooLong', { count: MAX_TEXT_FIELD_LENGTH })),
      amount: createAmountSchema(localizer, price?.currency ?? '', price === null),
      opensScanner: z.boolean(),
    }),
    defaultValues: {
      nextDate: null as IsoDate | null,
      documentNumber: item.documentNumber ?? '',
      amount: toAmountText(price, locale),
      opensScanner: false as boolean,
    },
    async onSubmit({ nextDate, documentNumber, amount, opensScanner }) {
      const renewal = { nextDate, ...(hasDocumentNumber(item) && { documentNumber: documentNumber || null }) };
      await commitRenewal(item, buildRenewalPatch(item, renewal, context, { amountMinor: amount }));
      close();
      if (opensScanner) navigation.navigate('Scanner', { itemId: item.id });
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('items.detail.markRenewed')}
      subtitle={getQualifiedName(item)}
      message={t(isDocument ? 'payments.renew.document' : 'payments.renew.askDate')}
      submitLabel={t('items.detail.markRenewed')}
    >
      <ListCard>
        <DateField
          label={t(isDocument ? 'payments.renew.newExpiryDate' : 'payments.renew.newDueDate')}
          placeholder={t('items.editor.chooseDate')}
          presets={isDocument ? 'years' : 'months'}
          value={form.values.nextDate}
          onChange={(nextDate) => form.onChange({ nextDate })}
          error={form.errors.nextDate}
        />
        {isScannable(item) && (
          <SwitchRow
            title={t('payments.renew.scanNext')}
            value={form.values.opensScanner}
            onValueChange={(opensScanner) => form.onChange({ opensScanner })}
          />
        )}
      </ListCard>
      {hasDocumentNumber(item) && (
        <FormTextField
          form={form}
          name="documentNumber"
          label={t('payments.renew.newNumber')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          selectTextOnFocus
        />
      )}
      {price && <AmountField form={form} name="amount" currency={price.currency} label={t('payments.amountPaid')} />}
    </FormSheet>
  );
}
