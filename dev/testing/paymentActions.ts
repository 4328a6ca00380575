import { buildPaymentPatch, buildSkipPatch } from '@/domain/chargePatches';
import { addDays, addMonths } from '@/domain/dates';
import type { Item } from '@/domain/item';
import {
  buildCancellationPatch,
  buildPausePatch,
  buildReactivationPatch,
  buildResumePatch,
} from '@/domain/itemChanges';
import { buildFormPatch } from '@/domain/itemForm/formPatch';
import { selectCycle, selectNextDate } from '@/domain/itemForm/selections';
import { createItemForm, type ItemFormChanges, type ItemFormValues } from '@/domain/itemForm/values';
import type { ItemPatch } from '@/domain/itemPatch';
import { getOutstandingDate } from '@/domain/schedule';

import { addLedgerPrice, getLedgerPrice, getNextOwedDate, type Ledger } from './paymentLedger';

export interface ActionInput {
  ledger: Ledger;
  today: string;
  /** A random integer from 1 to 28, which each action uses in its own way. */
  value: number;
}

/** Applies a user's action to the ledger, and returns the same action for the app, or null where it is not offered. */
type PaymentAction = (input: ActionInput) => ((item: Item) => ItemPatch) | null;

function buildEditorUpdate(
  today: string,
  select: (values: ItemFormValues) => ItemFormChanges,
): (item: Item) => ItemPatch {
  return (item) => {
    const initialValues = createItemForm(item, { today, defaultCurrency: 'EUR', locale: 'en' });
    const values = { ...initialValues, ...select(initialValues) };
    return buildFormPatch(item, { initialValues, values, locale: 'en' }, today);
  };
}

function hasOpenPause({ ledger, today }: ActionInput): boolean {
  return ledger.pause !== null && ledger.pause.to >= today;
}

function takeOutstandingCharge(ledger: Ledger): { date: string; amountMinor: number } {
  const date = getNextOwedDate(ledger);
  return ledger.unpaidCharges.shift() ?? { date, amountMinor: getLedgerPrice(ledger, date) };
}

export const PAYMENT_ACTIONS = {
  payCharge({ ledger, today, value }) {
    if (ledger.isCancelled) return null;
    const { date, amountMinor } = takeOutstandingCharge(ledger);
    const values = value % 2 === 0 ? {} : { amountMinor: value * 101 };
    ledger.payments.set(date, values.amountMinor ?? amountMinor);
    return (item) => buildPaymentPatch(item, [getOutstandingDate(item, today) ?? ''], { today, userId: null }, values);
  },
  skipCharge({ ledger, today }) {
    if (ledger.isCancelled) return null;
    ledger.payments.set(takeOutstandingCharge(ledger).date, 0);
    return (item) => buildSkipPatch(item, [getOutstandingDate(item, today) ?? ''], { today, userId: null });
  },
  changePrice({ ledger, today, value }) {
    const priceDate = addDays(today, (value % 3) * 20);
    const amountMinor = getLedgerPrice(ledger, today) + value * 100;
    addLedgerPrice(ledger, priceDate, amountMinor);
    return buildEditorUpdate(today, () => ({ amountText: String(amountMinor / 100), priceDate }));
  },
  moveDate(input) {
    if (input.ledger.isCancelled || hasOpenPause(input)) return null;
    const { ledger, today, value } = input;
    const nextDate = addMonths(today, 1, value);
    // A date within half a cycle of an overdue one would correct that charge.
    const hasRecentUnpaidCharge = ledger.unpaidCharges.some(
      ({ date }) => addDays(date, 16 * ledger.monthsPerCycle) >= nextDate,
    );
    if (nextDate === getNextOwedDate(ledger) || hasRecentUnpaidCharge) return null;
    ledger.dueDate = nextDate;
    return buildEditorUpdate(today, (values) => selectNextDate(values, nextDate));
  },
  changeCycle(input) {
    if (input.ledger.isCancelled) return null;
    const { ledger, today, value } = input;
    ledger.dueDate = getNextOwedDate(ledger);
    ledger.monthsPerCycle = ledger.monthsPerCycle === 1 ? 3 : 1;
    ledger.prices = [{ from: '', amountMinor: value * 100 }];
    const cycle = ledger.monthsPerCycle === 1 ? 'monthly' : 'quarterly';
    return buildEditorUpdate(today, () => ({ ...selectCycle(cycle, 1), amountText: String(value) }));
  },
  toggleAutoRenew(input) {
    if (input.ledger.isCancelled) return null;
    const autoRenew = !input.ledger.isAutomatic;
    input.ledger.isAutomatic = autoRenew;
    return buildEditorUpdate(input.today, () => ({ autoRenew }));
  },
  togglePause(input) {
    const { ledger, today, value } = input;
    if (ledger.isCancelled) return null;
    if (hasOpenPause(input)) {
      ledger.pause = null;
      return (item) => buildResumePatch(item, today);
    }
    const pause = { from: today, to: addDays(today, value * 5) };
    ledger.pause = pause;
    return () => buildPausePatch(pause);
  },
  toggleCancellation({ ledger, today, value }) {
    ledger.isCancelled = !ledger.isCancelled;
    ledger.unpaidCharges = [];
    if (ledger.isCancelled) return (item) => buildCancellationPatch(item, { today, userId: null }, false);
    const nextDate = addMonths(today, 1, value);
    ledger.dueDate = nextDate;
    ledger.pause = null;
    return (item) => buildReactivationPatch(item, nextDate, today);
  },
} satisfies Record<string, PaymentAction>;
