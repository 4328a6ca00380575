// An independent model of one recurring payment. It steps through time and writes each payment down when it happens,
// where the app derives the past from an anchor, and it shares no date arithmetic with the app.
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export interface Ledger {
  /** The schedule's next date from today on. Its day of the month is at most 28. */
  dueDate: string;
  monthsPerCycle: number;
  isAutomatic: boolean;
  isCancelled: boolean;
  /** In order of date; a later entry for the same date replaces an earlier one. */
  prices: { from: string; amountMinor: number }[];
  pause: { from: string; to: string } | null;
  unpaidCharges: { date: string; amountMinor: number }[];
  /** What was paid for each due date; 0 when it was skipped. */
  payments: Map<string, number>;
}

function getFollowingDate(ledger: Ledger, date: string): string {
  return formatISO(addMonths(parseISO(date), ledger.monthsPerCycle), { representation: 'date' });
}

function isOwed({ pause, payments }: Ledger, date: string): boolean {
  return !payments.has(date) && !(pause && pause.from <= date && date <= pause.to);
}

export function getLedgerPrice(ledger: Ledger, date: string): number {
  return ledger.prices.findLast(({ from }) => from <= date)?.amountMinor ?? 0;
}

export function addLedgerPrice(ledger: Ledger, from: string, amountMinor: number): void {
  ledger.prices = [...ledger.prices, { from, amountMinor }].sort((first, second) =>
    first.from.localeCompare(second.from),
  );
}

export function advanceLedger(ledger: Ledger, today: string): void {
  for (; ledger.dueDate < today; ledger.dueDate = getFollowingDate(ledger, ledger.dueDate)) {
    if (ledger.isCancelled || !isOwed(ledger, ledger.dueDate)) continue;
    if (ledger.isAutomatic) ledger.payments.set(ledger.dueDate, getLedgerPrice(ledger, ledger.dueDate));
    else ledger.unpaidCharges.push({ date: ledger.dueDate, amountMinor: getLedgerPrice(ledger, ledger.dueDate) });
  }
}

/** Returns the first date from today on that is neither recorded nor paused. */
export function getNextOwedDate(ledger: Ledger): string {
  let date = ledger.dueDate;
  while (!isOwed(ledger, date)) date = getFollowingDate(ledger, date);
  return date;
}

export function sumPaidInMonth(ledger: Ledger, month: string): number {
  return [...ledger.payments].reduce((sum, [date, amountMinor]) => sum + (date.startsWith(month) ? amountMinor : 0), 0);
}

export function sumLeftToPay(ledger: Ledger, month: string): number {
  const nextDate = getNextOwedDate(ledger);
  const nextMinor = !ledger.isCancelled && nextDate.startsWith(month) ? getLedgerPrice(ledger, nextDate) : 0;
  return ledger.unpaidCharges.reduce((sum, { amountMinor }) => sum + amountMinor, nextMinor);
}
