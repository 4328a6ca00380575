import { addDays, addMonths, type DateRange, DAYS_PER_WEEK, getLaterDate, MAX_DATE } from './dates';
import type { IsoDate, ItemFields, NoticePeriodUnit } from './item';
import { repeatsAtLeastMonthly } from './recurrence';
import { getEndDate, listOccurrences, NO_END, type ScheduleFields } from './schedule';

export type ContractFields = ScheduleFields &
  Pick<ItemFields, 'noticePeriodCount' | 'noticePeriodUnit' | 'termEndDate'>;

export interface NoticePeriod {
  count: number;
  unit: NoticePeriodUnit;
}

/** Notice given on or before `deadline` ends the contract on `endDate`, the last day of a term or a period. */
export interface CancellationOption {
  deadline: IsoDate;
  endDate: IsoDate;
  /** True for a term's end and for renewals more than a month apart, which are costly to miss. */
  isBinding: boolean;
}

export function getNoticePeriod(item: ContractFields): NoticePeriod | null {
  const { kind, noticePeriodCount: count, noticePeriodUnit: unit } = item;
  return kind === 'document' || count === null || unit === null ? null : { count, unit };
}

function shiftByNoticePeriod(date: IsoDate, { count, unit }: NoticePeriod, direction: 1 | -1): IsoDate {
  if (unit === 'month') return addMonths(date, direction * count);
  return addDays(date, direction * count * (unit === 'week' ? DAYS_PER_WEEK : 1));
}

function getDeadlineBefore(renewalDate: IsoDate, noticePeriod: NoticePeriod): IsoDate {
  return addDays(shiftByNoticePeriod(renewalDate, noticePeriod, -1), -1);
}

/** Returns the first option whose deadline is on or after `today`, or null when there is nothing to give notice of. */
export function getCancellationOption(item: ContractFields, today: IsoDate): CancellationOption | null {
  const noticePeriod = getNoticePeriod(item);
  if (noticePeriod === null || item.cancelled || item.deleted || getEndDate(item) !== null) return null;

  let from = shiftByNoticePeriod(addDays(today, 1), noticePeriod, 1);
  if (item.termEndDate !== null) {
    const renewalDate = addDays(item.termEndDate, 1);
    const deadline = getDeadlineBefore(renewalDate, noticePeriod);
    if (deadline >= today) return { deadline, endDate: item.termEndDate, isBinding: true };
    from = getLaterDate(from, addDays(renewalDate, 1));
  }

  // The first candidate can fail at a month's end: 01-31 plus a month is 02-28, whose deadline is 01-27.
  for (const renewalDate of listOccurrences(item, { from, to: MAX_DATE }, 2)) {
    const deadline = getDeadlineBefore(renewalDate, noticePeriod);
    if (deadline < today) continue;
    return { deadline, endDate: addDays(renewalDate, -1), isBinding: !repeatsAtLeastMonthly(item) };
  }
  return null;
}

export function getCancellationDeadline(item: ContractFields, today: IsoDate): IsoDate | null {
  return getCancellationOption(item, today)?.deadline ?? null;
}

/** Lists every option whose deadline is in `range`, in order. */
export function listCancellationOptions(item: ContractFields, range: DateRange): CancellationOption[] {
  const options: CancellationOption[] = [];
  let option = getCancellationOption(item, range.from);
  while (option !== null && option.deadline <= range.to && option.deadline < MAX_DATE) {
    options.push(option);
    option = getCancellationOption(item, addDays(option.deadline, 1));
  }
  return options;
}

/** Returns the date for a letter of notice, or null when only "the earliest possible date" can be requested. */
export function getEarliestEndDate(item: ContractFields, today: IsoDate): IsoDate | null {
  // The user may have recorded the cancellation before writing the letter.
  const option = getCancellationOption({ ...item, ...NO_END }, today);
  if (option !== null) return option.endDate;
  const isTermAhead = item.termEndDate !== null && item.termEndDate >= today;
  return isTermAhead && getNoticePeriod(item) === null ? item.termEndDate : null;
}
