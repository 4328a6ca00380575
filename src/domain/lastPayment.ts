import { type ContractFields, getEarliestEndDate } from './cancellation';
import { getLaterDate } from './dates';
import type { IsoDate } from './item';
import { getEndDate, getOutstandingDate, listOccurrences } from './schedule';

/** Returns the last charge before notice given today ends the contract, or else the next charge. */
export function suggestLastPaymentDate(item: ContractFields, today: IsoDate): IsoDate {
  const endDate = getEarliestEndDate(item, today);
  const remainingDates = endDate ? listOccurrences(item, { from: today, to: endDate }) : [];
  return getLaterDate(today, getEndDate(item) ?? remainingDates.at(-1) ?? getOutstandingDate(item, today) ?? today);
}
