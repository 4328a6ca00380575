import { addDays, toIsoDate } from '../dates';
import type { IsoDate, IsoTimestamp } from '../item';

const ERASURE_DELAY_DAYS = 14;

/** The local date on which the server erases an account. */
export function getErasureDate(deletionRequestedAt: IsoTimestamp): IsoDate {
  return addDays(toIsoDate(new Date(deletionRequestedAt)), ERASURE_DELAY_DAYS);
}
