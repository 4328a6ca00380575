import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import { DateField } from '@/components/DateField';
import { Button, FormSheet, ListCard, type SheetProps } from '@/components/design-system';
import { AmountField, createAmountSchema, toAmountText } from '@/components/items/AmountField';
import { useItemCommands } from '@/components/items/useItemCommands';
import type { IsoDate, Item } from '@/domain/item';
import { addRepricedCharges } from '@/domain/itemChanges';
import { combinePatches } from '@/domain/itemPatch';
import { getPrice } from '@/domain/prices';
import { useForm } from '@/hooks/useForm';
import { useToday } from '@/hooks/useToday';
import { getQualifiedName } from '@/domain/qualifiedName';
import { useLocalizer } from '@/i18n/useLocalizer';

interface PriceSheetProps extends SheetProps {
  item: Item;
  /** The key of the price change to edit, or null to add one. */
  changeDate: IsoDate | null;
}

export function PriceSheet({ item, changeDate, close }: PriceSheetProps): ReactElement {
  const localizer = useLocalizer();
  const { t, locale } = localizer;
  const today = useToday();
  const { commitChanges, applyChanges } = useItemCommands();
  const change = changeDate === null ? undefined : item.priceChanges[changeDate];
  const { cycle, cycleInterval } = change ?? item;
  const price = change ?? getPrice(item, today);
  const currency = price?.currency ?? '';
  const removal = changeDate === null ? {} : { priceChanges: { [changeDate]: null } };

  const form = useForm({
    schema: z.object({ amount: createAmountSchema(localizer, currency), date: z.string() }),
    defaultValues: { amount: toAmountText(price, locale), date: changeDate ?? today },
    async onSubmit({ amount, date }) {
      const priceChanges = { [date]: { amountMinor: amount ?? 0, currency, cycle, cycleInterval } };
      const patch = combinePatches(removal, { priceChanges });
      await commitChanges(item, (current) => addRepricedCharges(current, patch), t('payments.price.saved'));
      close();
    },
  });

  function removeChange(): void {
    applyChanges(item, (current) => addRepricedCharges(current, removal), t('payments.price.removed'), close);
  }

  return (
    <FormSheet
      form={form}
      title={t(change ? 'payments.price.edit' : 'payments.price.add')}
      subtitle={getQualifiedName(item)}
      message={t('payments.price.hint')}
      submitLabel={t('common.save')}
    >
      <AmountField form={form} name="amount" currency={currency} label={t('payments.price.title')} />
      <ListCard>
        <DateField
          label={t('payments.price.from')}
          presets="months"
          value={form.values.date}
          onChange={(date) => form.onChange({ date })}
        />
      </ListCard>
      {change && <Button variant="dangerText" label={t('common.remove')} onPress={removeChange} />}
    </FormSheet>
  );
}
