import { getDaysBetween, toIsoDate } from './dates';
import type { IsoDate, Item } from './item';
import { DELETED_ITEM_RETENTION_DAYS } from './limits';

/** The period starts when the server receives the deletion, so an unsent one still has all of it. */
export function getDaysUntilPurge({ deletedAt }: Pick<Item, 'deletedAt'>, today: IsoDate): number {
  const elapsedDayCount = deletedAt === null ? 0 : Math.max(0, getDaysBetween(toIsoDate(new Date(deletedAt)), today));
  return Math.max(0, DELETED_ITEM_RETENTION_DAYS - elapsedDayCount);
}
