import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import type { IsoDate, Item } from '@/domain/item';
import { getPrice } from '@/domain/prices';
import { isAutoRenewing, isRecurring } from '@/domain/recurrence';
import { buildMarkRenewedPatch, canRestartCycle, listPayableDates } from '@/domain/renewal';
import { getEndDate, getRenewedDate } from '@/domain/schedule';
import { useRecordContext } from '@/hooks/items/useRecordContext';
import { useForm } from '@/hooks/useForm';
import { getQualifiedName } from '@/domain/qualifiedName';
import { useLocalizer } from '@/i18n/useLocalizer';

import { DateField } from '../DateField';
import { CompactRow, FieldError, FormSheet, ListCard, Section, type SheetProps, SwitchRow } from '../design-system';
import { AmountField, createAmountSchema, toAmountText } from './AmountField';
import { useItemCommands } from './useItemCommands';

/** Any further overdue charges are offered the next time. */
const MAX_LISTED_DATE_COUNT = 36;

export function PaymentSheet({ item, close }: SheetProps & { item: Item }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate, formatMoney, locale } = localizer;
  const context = useRecordContext();
  const { today } = context;
  const { commitRenewal } = useItemCommands();
  const payableDates = listPayableDates(item, today);
  const listedDates = payableDates.slice(0, MAX_LISTED_DATE_COUNT);
  const [firstDate = today] = payableDates;
  const price = getPrice(item, firstDate);
  // An earlier schedule's charge can be for another cycle or currency.
  const canSetPrice = isRecurring(item) && !(firstDate in item.earlierDueDates);

  /** Empty when the prices of `dueDates` differ; each charge is then recorded at its own. */
  function getPriceText(dueDates: IsoDate[]): string {
    const [text = '', ...otherTexts] = new Set(dueDates.map((date) => toAmountText(getPrice(item, date), locale)));
    return otherTexts.length === 0 ? text : '';
  }

  const form = useForm({
    schema: z.object({
      dueDates: z.array(z.string()).min(1, t('payments.renew.chooseCharge')),
      paidDate: z.string().refine((date) => date <= today, t('payments.errors.dateInFuture')),
      amount: createAmountSchema(localizer, price?.currency ?? '', true),
      isNewPrice: z.boolean(),
      restartsCycle: z.boolean(),
    }),
    defaultValues: {
      dueDates: [firstDate],
      paidDate: today,
      amount: getPriceText([firstDate]),
      isNewPrice: false as boolean,
      restartsCycle: false as boolean,
    },
    async onSubmit({ amount: amountMinor, ...input }) {
      const isNewPrice =
        canSetPrice &&
        input.isNewPrice &&
        input.dueDates.some((date) => getPrice(item, date)?.amountMinor !== amountMinor);
      await commitRenewal(item, (current) => {
        const restartsCycle = input.restartsCycle && canRestartCycle(current, input, today);
        return buildMarkRenewedPatch(current, { ...input, amountMinor, isNewPrice, restartsCycle }, context);
      });
      close();
    },
  });
  const { values, errors, onChange } = form;
  const isAmountEdited = values.amount !== getPriceText(values.dueDates);

  function selectDueDates(dueDates: IsoDate[]): void {
    onChange({ dueDates, ...(!isAmountEdited && { amount: getPriceText(dueDates) }) });
  }

  function renderChargeRow(date: IsoDate): ReactElement {
    const isChecked = values.dueDates.includes(date);
    const datePrice = getPrice(item, date);
    const dueDates = listedDates.filter((entry) => (entry === date ? !isChecked : values.dueDates.includes(entry)));
    return (
      <CompactRow
        key={date}
        title={formatDate(date)}
        value={datePrice ? formatMoney(datePrice.amountMinor, datePrice.currency) : undefined}
        checked={isChecked}
        onPress={() => selectDueDates(dueDates)}
      />
    );
  }

  function getMessage(): string {
    if (listedDates.length > 1) return t('payments.renew.several');
    const date = formatDate(firstDate);
    if (isAutoRenewing(item) && firstDate >= today) return t('payments.renew.automatic', { date });
    const nextDate = values.restartsCycle ? null : getRenewedDate(item, today);
    return nextDate === null || nextDate > (getEndDate(item) ?? nextDate)
      ? t('payments.renew.single', { date })
      : t('payments.renew.singleWithNext', { date, nextDate: formatDate(nextDate) });
  }

  const title = t(isRecurring(item) ? 'items.detail.markRenewed' : 'payments.markPaid');
  return (
    <FormSheet form={form} title={title} subtitle={getQualifiedName(item)} message={getMessage()} submitLabel={title}>
      {listedDates.length > 1 && (
        <Section
          title={t('payments.renew.unpaid')}
          action={{ label: t('payments.renew.tickAll'), onPress: () => selectDueDates(listedDates) }}
        >
          <ListCard>{listedDates.map(renderChargeRow)}</ListCard>
          <FieldError message={errors.dueDates} />
        </Section>
      )}
      {price && (
        <AmountField
          form={form}
          name="amount"
          currency={price.currency}
          label={t(values.dueDates.length > 1 ? 'payments.renew.amountEach' : 'payments.amountPaid')}
        />
      )}
      <ListCard>
        {canSetPrice && isAmountEdited && (
          <SwitchRow
            title={t('payments.renew.isNewPrice')}
            value={values.isNewPrice}
            onValueChange={(isNewPrice) => onChange({ isNewPrice })}
          />
        )}
        <DateField
          label={t('payments.paidOn')}
          value={values.paidDate}
          error={errors.paidDate}
          onChange={(paidDate) => onChange({ paidDate })}
        />
        {canRestartCycle(item, values, today) && (
          <SwitchRow
            title={
              values.paidDate === today
                ? t('payments.renew.countFromToday')
                : t('payments.renew.countFromDate', { date: formatDate(values.paidDate) })
            }
            value={values.restartsCycle}
            onValueChange={(restartsCycle) => onChange({ restartsCycle })}
          />
        )}
      </ListCard>
    </FormSheet>
  );
}
