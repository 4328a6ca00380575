import { randomUUID } from 'node:crypto';

import { buildPaymentPatch, buildSkipPatch } from '@/domain/chargePatches';
import { addDays, addMonths, getDayOfMonth } from '@/domain/dates';
import type { ItemFields, ItemTask } from '@/domain/item';
import { buildPricePatch } from '@/domain/itemChanges';
import { buildItemFields } from '@/domain/itemDefaults';
import { applyItemPatch, combinePatches } from '@/domain/itemPatch';
import { listOccurrences } from '@/domain/schedule';

import { getDateFromToday } from '../server/relativeDates';

export interface DemoPayment extends Partial<ItemFields> {
  name: string;
  /** The first price. */
  amountMinor: number;
  /** Negative for an overdue payment. */
  daysUntilDue: number;
  /** A multiple of the cycle. Defaults to three years. */
  monthsOfHistory?: number;
  /** Each later price, by its distance in months from the next due date. */
  laterPrices?: [monthOffset: number, amountMinor: number][];
  /** The distance in months from the next due date to a charge that was skipped. */
  skippedMonthOffset?: number;
}

const STATEMENT_CHARGE_COUNT = 6;

/** Builds a payment with its past: a manual one was paid by `userId`, and a statement confirmed an automatic one. */
export function buildDemoPayment(payment: DemoPayment, userId: string): ItemFields {
  const { daysUntilDue, monthsOfHistory = 36, laterPrices = [], skippedMonthOffset, ...fields } = payment;
  const dueDate = getDateFromToday(daysUntilDue);
  const nextDate = addMonths(dueDate, -monthsOfHistory);
  const newItem = buildItemFields({
    currency: 'EUR',
    cycle: 'monthly',
    nextDate,
    billingDay: getDayOfMonth(dueDate),
    ...fields,
  });
  const pricePatches = laterPrices.map(([monthOffset, amountMinor]) =>
    buildPricePatch(newItem, amountMinor, addMonths(dueDate, monthOffset, 1)),
  );
  const item = applyItemPatch(newItem, combinePatches(...pricePatches));

  const pastDates = listOccurrences(item, {
    from: nextDate,
    to: addDays(getDateFromToday(Math.min(0, daysUntilDue)), -1),
  });
  const paymentPatches = (item.autoRenew ? pastDates.slice(-STATEMENT_CHARGE_COUNT) : pastDates).map((date) =>
    buildPaymentPatch(item, [date], { today: date, userId }, { source: item.autoRenew ? 'statement' : 'user' }),
  );
  const skippedDates = skippedMonthOffset === undefined ? [] : [addMonths(dueDate, skippedMonthOffset)];
  const skipPatch = buildSkipPatch(item, skippedDates, { today: dueDate, userId });
  return applyItemPatch(item, combinePatches(...paymentPatches, skipPatch));
}

export function buildDemoTasks(...tasks: (Partial<ItemTask> & Pick<ItemTask, 'title'>)[]): ItemFields['tasks'] {
  const buildTask = (task: (typeof tasks)[number], index: number): ItemTask => ({
    kind: 'custom',
    createdDate: getDateFromToday(index - tasks.length),
    completedBy: null,
    completedAt: task.completedBy ? new Date().toISOString() : null,
    ...task,
  });
  return Object.fromEntries(tasks.map((task, index) => [randomUUID(), buildTask(task, index)]));
}
