import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import { DateField } from '@/components/DateField';
import { Banner, ChoiceRow, FormSheet, ListCard, type SheetProps, SwitchRow } from '@/components/design-system';
import { useItemCommands } from '@/components/items/useItemCommands';
import type { Item } from '@/domain/item';
import {
  buildCancellationPatch,
  buildScheduledCancellationPatch,
  listChargesOpenAtCancellation,
} from '@/domain/itemChanges';
import { suggestLastPaymentDate } from '@/domain/lastPayment';
import { isAutoRenewing, isRecurring } from '@/domain/recurrence';
import { getYearlyCost } from '@/domain/totals';
import { useRecordContext } from '@/hooks/items/useRecordContext';
import { useForm } from '@/hooks/useForm';
import { getQualifiedName } from '@/domain/qualifiedName';
import { useLocalizer } from '@/i18n/useLocalizer';

export function CancelSheet({ item, close }: SheetProps & { item: Item }): ReactElement {
  const { t, formatDate, formatMoney } = useLocalizer();
  const context = useRecordContext();
  const { today } = context;
  const { commitChanges } = useItemCommands();
  // An item with a last payment ends anyway, so cancelling does not save a yearly cost.
  const yearlyMinor = item.lastPaymentDate === null ? getYearlyCost(item, today) : null;
  const openChargeCount = listChargesOpenAtCancellation(item, today).length;
  // A later end would add the charges since a cancellation whose last one is still owed.
  const canSchedule = (item.cancellationDate ?? today) >= today;

  const form = useForm({
    schema: z
      .object({ isScheduled: z.boolean(), lastPaymentDate: z.string(), owesOpenCharges: z.boolean() })
      .refine((values) => !values.isScheduled || values.lastPaymentDate >= today, {
        path: ['lastPaymentDate'],
        message: t('items.errors.lastPaymentPassed'),
      }),
    defaultValues: {
      isScheduled: false as boolean,
      lastPaymentDate: suggestLastPaymentDate(item, today),
      owesOpenCharges: isAutoRenewing(item),
    },
    async onSubmit({ isScheduled, lastPaymentDate, owesOpenCharges }) {
      if (isScheduled) {
        const message = t('items.cancel.scheduled', { date: formatDate(lastPaymentDate) });
        await commitChanges(item, buildScheduledCancellationPatch(lastPaymentDate), message);
      } else {
        const message = t('items.cancel.done');
        await commitChanges(item, (current) => buildCancellationPatch(current, context, owesOpenCharges), message);
      }
      close();
    },
  });
  const { values, errors, onChange } = form;

  return (
    <FormSheet
      form={form}
      title={t('items.cancel.title')}
      subtitle={getQualifiedName(item)}
      message={t(item.kind === 'document' ? 'items.cancel.documentMessage' : 'items.cancel.message')}
      submitLabel={t('items.cancel.title')}
    >
      {isRecurring(item) && (
        <ListCard>
          <ChoiceRow
            title={t('items.cancel.now')}
            subtitle={t('items.cancel.nowHint')}
            selected={!values.isScheduled}
            onPress={() => onChange({ isScheduled: false })}
          />
          {canSchedule && (
            <ChoiceRow
              title={t('items.cancel.later')}
              subtitle={t('items.cancel.laterHint')}
              selected={values.isScheduled}
              onPress={() => onChange({ isScheduled: true })}
            />
          )}
          {values.isScheduled && (
            <DateField
              label={t('common.fields.lastPaymentDate')}
              value={values.lastPaymentDate}
              onChange={(lastPaymentDate) => onChange({ lastPaymentDate })}
              error={errors.lastPaymentDate}
            />
          )}
          {!values.isScheduled && openChargeCount > 0 && (
            <SwitchRow
              title={t('items.cancel.owed', { count: openChargeCount })}
              subtitle={t('items.cancel.owedHint')}
              value={values.owesOpenCharges}
              onValueChange={(owesOpenCharges) => onChange({ owesOpenCharges })}
            />
          )}
        </ListCard>
      )}
      {item.currency && !!yearlyMinor && (
        <Banner
          icon="piggy-bank-outline"
          tint="green"
          message={t('items.cancel.saving', { amount: formatMoney(yearlyMinor, item.currency) })}
        />
      )}
    </FormSheet>
  );
}
