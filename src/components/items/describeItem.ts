import { getDaysBetween } from '@/domain/dates';
import type { DateReason } from '@/domain/expiringSoon';
import type { IsoDate, Item } from '@/domain/item';
import { getRecurringCycle } from '@/domain/recurrence';
import { getNextDueDate, getOutstandingDate } from '@/domain/schedule';
import { getItemStatus } from '@/domain/status';
import { isInTrial } from '@/domain/trial';
import { describeCycle } from '@/i18n/describeCycle';
import type { Localizer } from '@/i18n/localizer';
import type { Translate } from '@/i18n/translator';

import type { BadgeProps } from '../design-system';

/** A date other than the due date that a row is about. */
export interface Milestone {
  reason: Exclude<DateReason, 'due'>;
  date: IsoDate;
}

/** Further ahead than this, the date says enough and a row has no badge. */
const MAX_COUNTDOWN_DAYS = 60;

/** Leaves out the year when it is the current one. */
export function formatRowDate({ formatDate }: Localizer, date: IsoDate, today: IsoDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'medium');
}

/** Returns what tells this item from others of its name: a plate, a holder or a cycle. */
export function describeQualifier(t: Translate, item: Item): string | null {
  const cycle = getRecurringCycle(item);
  return item.vehiclePlate ?? item.holderName ?? (cycle && describeCycle(t, cycle, item.cycleInterval));
}

export function describeSubtitle(localizer: Localizer, item: Item, today: IsoDate, milestone?: Milestone): string {
  const date = formatRowDate(localizer, milestone?.date ?? getNextDueDate(item, today), today);
  if (milestone) return localizer.t(`items.row.${milestone.reason}`, { date });
  return [describeQualifier(localizer.t, item), date].filter(Boolean).join(' · ');
}

function describeCountdown(t: Translate, dayCount: number): string {
  if (dayCount === 0) return t('common.today');
  return dayCount === 1 ? t('common.tomorrow') : t('items.badge.inDays', { count: dayCount });
}

/** Returns the badge of a cancelled, overdue or ending item, which reads the same in a row and on the detail screen. */
export function describeExceptionalStatus(t: Translate, item: Item, today: IsoDate): BadgeProps | null {
  const status = getItemStatus(item, today);
  if (status === 'cancelled') return { label: t('common.statuses.cancelled'), icon: 'cancel' };
  if (getOutstandingDate(item, today) === null) return { label: t('items.badge.noMorePayments'), tint: 'green' };
  if (status !== 'overdue') return null;
  const count = getDaysBetween(getNextDueDate(item, today), today);
  return { label: t('items.badge.overdue', { count }), tint: 'red', icon: 'alert-circle-outline' };
}

export function describeTrial(t: Translate, item: Item, today: IsoDate): BadgeProps | null {
  return isInTrial(item, today) ? { label: t('items.badge.trial'), tint: 'violet', icon: 'gift-outline' } : null;
}

export function describeBadge(t: Translate, item: Item, today: IsoDate, milestone?: Milestone): BadgeProps | null {
  if (milestone) {
    const count = getDaysBetween(today, milestone.date);
    const label = count === 0 ? t('common.today') : t('items.badge.daysLeft', { count });
    return milestone.reason === 'trialEnd'
      ? { label, tint: 'violet', icon: 'gift-outline' }
      : { label, tint: 'amber', icon: 'clock-outline' };
  }
  const badge = describeExceptionalStatus(t, item, today) ?? describeTrial(t, item, today);
  if (badge) return badge;
  const dayCount = getDaysBetween(today, getNextDueDate(item, today));
  if (dayCount > MAX_COUNTDOWN_DAYS) return null;
  const label = describeCountdown(t, dayCount);
  return getItemStatus(item, today) === 'expiring' ? { label, tint: 'amber', icon: 'clock-outline' } : { label };
}
