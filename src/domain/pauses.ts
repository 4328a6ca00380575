import { compareDates, type DateRange } from './dates';
import type { IsoDate, ItemFields } from './item';

type PauseFields = Pick<ItemFields, 'pauses'>;

/** Lists the pauses in order. One that lasts until the user resumes ends on `MAX_DATE`. */
export function listPauses(item: PauseFields): DateRange[] {
  return Object.entries(item.pauses)
    .map(([from, to]) => ({ from, to }))
    .sort((first, second) => compareDates(first.from, second.from));
}

/** Returns the pause that is running on `date`, or else the next one. */
export function findPauseFrom(item: PauseFields, date: IsoDate): DateRange | undefined {
  return listPauses(item).find((pause) => pause.to >= date);
}

/** Returns the last day of a pause that contains `date`, or null. */
export function getPauseEndDate(item: PauseFields, date: IsoDate): IsoDate | null {
  for (const from in item.pauses) {
    const to = item.pauses[from];
    if (to !== undefined && from <= date && date <= to) return to;
  }
  return null;
}

export function isPaused(item: PauseFields, date: IsoDate): boolean {
  return getPauseEndDate(item, date) !== null;
}
