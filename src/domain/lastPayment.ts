import { type ContractFields, getCancellationOption } from './cancellation';
import { addDays, getLaterDate } from './dates';
import type { IsoDate } from './item';
import { getNextDueDate, listOccurrences } from './schedule';

/** Returns the last charge before notice given today ends the contract, or else the next charge. */
export function suggestLastPaymentDate(item: ContractFields, today: IsoDate): IsoDate {
  const endDate = getCancellationOption(item, today)?.endDate;
  const remainingDates = endDate ? listOccurrences(item, { from: today, to: addDays(endDate, -1) }) : [];
  return getLaterDate(today, item.lastPaymentDate ?? remainingDates.at(-1) ?? getNextDueDate(item, today));
}
