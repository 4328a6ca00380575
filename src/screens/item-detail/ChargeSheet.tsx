import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import { DateField } from '@/components/DateField';
import { Button, FormSheet, ListCard, SegmentedControl, type SheetProps } from '@/components/design-system';
import { AmountField, createAmountSchema, toAmountText } from '@/components/items/AmountField';
import { describeAmountError } from '@/components/items/describeAmountError';
import { useItemCommands } from '@/components/items/useItemCommands';
import { buildCharge } from '@/domain/chargePatches';
import { type ChargeEvent, getChargeState, isDueDateKey, isSettled } from '@/domain/charges';
import { getEarlierDate } from '@/domain/dates';
import type { Charge, Item } from '@/domain/item';
import { getPrice } from '@/domain/prices';
import { useRecordContext } from '@/hooks/items/useRecordContext';
import { useForm } from '@/hooks/useForm';
import { useIds } from '@/hooks/useIds';
import { useSettings } from '@/hooks/useSettings';
import { getQualifiedName } from '@/domain/qualifiedName';
import { useLocalizer } from '@/i18n/useLocalizer';

interface ChargeSheetProps extends SheetProps {
  item: Item;
  /** Null adds an extra charge or a refund. */
  event: ChargeEvent | null;
}

export function ChargeSheet({ item, event, close }: ChargeSheetProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate, locale } = localizer;
  const { today, userId } = useRecordContext();
  const { defaultCurrency } = useSettings();
  const ids = useIds();
  const { commitChanges, applyChanges } = useItemCommands();
  const isScheduled = event !== null && isDueDateKey(event.key);
  const isOpen = event !== null && !isSettled(getChargeState(item, event, today));
  const initialAmount = event && (event.amount ?? getPrice(item, event.date));
  const currency = initialAmount?.currency ?? item.currency ?? defaultCurrency;

  const form = useForm({
    schema: z.object({
      state: z.custom<Charge['state']>(),
      amount: createAmountSchema(localizer, currency, isScheduled).refine(
        (amountMinor) => isScheduled || amountMinor !== 0,
        describeAmountError(localizer, currency),
      ),
      paidDate: z.string().refine((date) => date <= today, t('payments.errors.dateInFuture')),
    }),
    defaultValues: {
      state: event?.charge?.state ?? 'paid',
      amount: toAmountText(initialAmount, locale),
      paidDate: getEarlierDate(today, event?.charge?.paidDate ?? (event && !isOpen ? event.date : today)),
    },
    async onSubmit({ state, amount, paidDate }) {
      const payment =
        state === 'skipped' ? {} : { amountMinor: amount, currency: amount === null ? null : currency, paidDate };
      const charge = buildCharge({ state, recordedBy: userId, ...payment });
      await commitChanges(item, { charges: { [event?.key ?? ids.createId()]: charge } }, t(`payments.saved.${state}`));
      close();
    },
  });
  const { state, paidDate } = form.values;

  function removeCharge(key: string): void {
    applyChanges(item, { charges: { [key]: null } }, t('payments.removed'), close);
  }

  const options = isScheduled
    ? ([
        { value: 'paid', label: t('payments.states.paid') },
        { value: 'skipped', label: t('payments.states.skipped') },
      ] as const)
    : ([
        { value: 'paid', label: t('payments.states.extra') },
        { value: 'refunded', label: t('payments.states.refunded') },
      ] as const);
  const openLabel = t(state === 'skipped' ? 'payments.skip' : 'payments.markPaid');

  return (
    <FormSheet
      form={form}
      title={isScheduled ? t('payments.chargeOf', { date: formatDate(event.date) }) : t('payments.extraTitle')}
      subtitle={getQualifiedName(item)}
      submitLabel={isOpen ? openLabel : t('common.save')}
    >
      <SegmentedControl<Charge['state']>
        label={t('common.fields.status')}
        options={[...options]}
        value={state}
        onChange={(value) =>
          form.onChange({ state: value, ...(value === 'skipped' && { amount: toAmountText(initialAmount, locale) }) })
        }
      />
      {state !== 'skipped' && (
        <>
          <AmountField form={form} name="amount" currency={currency} label={t('common.fields.amount')} />
          <ListCard>
            <DateField
              label={t(state === 'refunded' ? 'payments.refundedOn' : 'payments.paidOn')}
              value={paidDate}
              error={form.errors.paidDate}
              onChange={(date) => form.onChange({ paidDate: date })}
            />
          </ListCard>
        </>
      )}
      {event?.charge && (
        <Button variant="dangerText" label={t('payments.remove')} onPress={() => removeCharge(event.key)} />
      )}
    </FormSheet>
  );
}
