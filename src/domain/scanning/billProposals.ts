import { buildPaymentPatch, type RecordContext } from '@/domain/chargePatches';
import { addDays, getDaysBetween } from '@/domain/dates';
import type { IsoDate, ItemFields } from '@/domain/item';
import { buildPricePatch } from '@/domain/itemChanges';
import type { Money } from '@/domain/money';
import { getPrice } from '@/domain/prices';
import { isRecurring } from '@/domain/recurrence';
import { listOccurrences } from '@/domain/schedule';

import type { DocumentReading } from './reading/types';
import type { Proposal, ProposalValue } from './types';

/** A bill that is further than this from every charge belongs to none of them. */
const MAX_CHARGE_DISTANCE_DAYS = 45;

function toMoneyValue(money: Money | null): ProposalValue | null {
  return money && { type: 'money', money };
}

function findNearestChargeDate(item: ItemFields, date: IsoDate): IsoDate | undefined {
  const range = { from: addDays(date, -MAX_CHARGE_DISTANCE_DAYS), to: addDays(date, MAX_CHARGE_DISTANCE_DAYS) };
  const getDistance = (chargeDate: IsoDate): number => Math.abs(getDaysBetween(date, chargeDate));
  return listOccurrences(item, range).sort((first, second) => getDistance(first) - getDistance(second))[0];
}

function proposePayment(item: ItemFields, amount: Money, date: IsoDate, context: RecordContext): Proposal[] {
  const { amountMinor = null, currency = null, state } = item.charges[date] ?? {};
  if (state === 'paid' && amountMinor === amount.amountMinor && currency === amount.currency) return [];
  return [
    {
      name: 'payment',
      value: { type: 'money', money: amount },
      replacedValue: toMoneyValue(amountMinor !== null && currency !== null ? { amountMinor, currency } : null),
      date,
      patch: buildPaymentPatch(item, [date], context, amount),
    },
  ];
}

function proposePriceChange(item: ItemFields, amount: Money, date: IsoDate): Proposal[] {
  const price = getPrice(item, date);
  if (item.amountVaries || price?.currency !== amount.currency || price.amountMinor === amount.amountMinor) return [];
  return [
    {
      name: 'priceChange',
      value: { type: 'money', money: amount },
      replacedValue: toMoneyValue(price),
      date,
      patch: buildPricePatch(item, amount.amountMinor, date),
    },
  ];
}

/** Proposes what a bill's amount means for an existing item: a first price, a price change or a payment. */
export function listBillProposals(reading: DocumentReading, item: ItemFields, context: RecordContext): Proposal[] {
  const { amount, cycle, dueDates, issueDates } = reading;
  if (!amount || item.kind === 'document') return [];
  const price = getPrice(item, context.today);
  // A yearly premium says nothing certain about a monthly instalment.
  if (cycle && isRecurring(item) && (cycle !== item.cycle || item.cycleInterval !== 1)) return [];
  if (price === null || !isRecurring(item)) {
    return [
      { name: 'amount', value: { type: 'money', money: amount }, replacedValue: toMoneyValue(price), patch: amount },
    ];
  }

  const billDates = dueDates.length > 0 ? dueDates : issueDates;
  // A contract states a price, and no payment.
  if (billDates.length === 0 && cycle) return proposePriceChange(item, amount, context.today);
  const chargeDates = (billDates.length > 0 ? billDates : [context.today]).flatMap(
    (date) => findNearestChargeDate(item, date) ?? [],
  );
  return [
    ...[...new Set(chargeDates)].flatMap((date) => proposePriceChange(item, amount, date)),
    // The due date that is proposed for an estimated schedule would move the charge.
    ...[...new Set(item.dateEstimated ? [] : chargeDates)].flatMap((date) =>
      proposePayment(item, amount, date, context),
    ),
  ];
}
