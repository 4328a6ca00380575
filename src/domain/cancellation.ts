import { addDays, addMonths, type DateRange, DAYS_PER_WEEK, getLaterDate, MAX_DATE } from './dates';
import type { IsoDate, ItemFields, NoticePeriodUnit } from './item';
import { listOccurrences, repeatsAtLeastMonthly, type ScheduleFields } from './schedule';

export type ContractFields = ScheduleFields &
  Pick<ItemFields, 'noticePeriodCount' | 'noticePeriodUnit' | 'termEndDate'>;

export interface NoticePeriod {
  count: number;
  unit: NoticePeriodUnit;
}

/** Notice given on or before `deadline` ends the contract on `endDate`. */
export interface CancellationOption {
  deadline: IsoDate;
  endDate: IsoDate;
  basis: 'term' | 'renewal';
}

export function getNoticePeriod(item: ContractFields): NoticePeriod | null {
  const { kind, noticePeriodCount: count, noticePeriodUnit: unit } = item;
  return kind === 'document' || count === null || unit === null ? null : { count, unit };
}

function shiftByNoticePeriod(date: IsoDate, { count, unit }: NoticePeriod, direction: 1 | -1): IsoDate {
  if (unit === 'month') return addMonths(date, direction * count);
  return addDays(date, direction * count * (unit === 'week' ? DAYS_PER_WEEK : 1));
}

/** Returns the first option whose deadline is on or after `today`, or null when there is nothing to give notice of. */
export function getCancellationOption(item: ContractFields, today: IsoDate): CancellationOption | null {
  const noticePeriod = getNoticePeriod(item);
  // A last payment date means that the end of the contract is already settled.
  if (noticePeriod === null || item.cancelled || item.deleted || item.lastPaymentDate !== null) return null;

  let from = shiftByNoticePeriod(today, noticePeriod, 1);
  if (item.termEndDate !== null) {
    const deadline = shiftByNoticePeriod(item.termEndDate, noticePeriod, -1);
    if (deadline >= today) return { deadline, endDate: item.termEndDate, basis: 'term' };
    from = getLaterDate(from, addDays(item.termEndDate, 1));
  }

  // The first candidate can fail at a month's end: 01-31 plus a month is 02-28, whose deadline is 01-28.
  for (const endDate of listOccurrences(item, { from, to: MAX_DATE }, 2)) {
    const deadline = shiftByNoticePeriod(endDate, noticePeriod, -1);
    if (deadline >= today) return { deadline, endDate, basis: 'renewal' };
  }
  return null;
}

export function getCancellationDeadline(item: ContractFields, today: IsoDate): IsoDate | null {
  return getCancellationOption(item, today)?.deadline ?? null;
}

/** Lists every deadline in `range`, in order. */
export function listCancellationDeadlines(item: ContractFields, range: DateRange): IsoDate[] {
  const deadlines: IsoDate[] = [];
  let deadline = getCancellationDeadline(item, range.from);
  while (deadline !== null && deadline <= range.to && deadline < MAX_DATE) {
    deadlines.push(deadline);
    deadline = getCancellationDeadline(item, addDays(deadline, 1));
  }
  return deadlines;
}

/**
 * Lists the deadlines in `range` that are costly to miss: a term's end, and renewals more than a month apart.
 * Only these get a reminder; one that returns every month would be noise.
 */
export function listBindingDeadlines(item: ContractFields, range: DateRange): IsoDate[] {
  if (!repeatsAtLeastMonthly(item)) return listCancellationDeadlines(item, range);
  const option = item.termEndDate === null ? null : getCancellationOption(item, range.from);
  return option?.basis === 'term' && option.deadline <= range.to ? [option.deadline] : [];
}

/** Returns the date for a letter of notice, or null when only "the earliest possible date" can be requested. */
export function getEarliestEndDate(item: ContractFields, today: IsoDate): IsoDate | null {
  // The user may have recorded the last payment before writing the letter.
  const option = getCancellationOption({ ...item, lastPaymentDate: null }, today);
  if (option !== null) return option.endDate;
  const isTermAhead = item.termEndDate !== null && item.termEndDate >= today;
  return isTermAhead && getNoticePeriod(item) === null ? item.termEndDate : null;
}
