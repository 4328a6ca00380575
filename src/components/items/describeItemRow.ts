import { type Attention, findAttention } from '@/domain/attention';
import { getCancellationOption } from '@/domain/cancellation';
import { getDaysBetween, MAX_DATE } from '@/domain/dates';
import { isOpenTask, listTasks } from '@/domain/household/tasks';
import type { IsoDate, Item } from '@/domain/item';
import { getPauseEndDate, isPaused } from '@/domain/pauses';
import { getPrice } from '@/domain/prices';
import { getRecurringCycle, isAutoRenewing } from '@/domain/recurrence';
import {
  getEndDate,
  getNextDueDate,
  getOutstandingDate,
  isExpiredWarranty,
  listOutstandingDates,
  neverExpires,
} from '@/domain/schedule';
import { getEndReason } from '@/domain/status';
import { isInTrial } from '@/domain/trial';
import { describeCycle } from '@/i18n/describeCycle';
import type { Localizer } from '@/i18n/localizer';
import type { Translate } from '@/i18n/translator';

import type { BadgeProps } from '../design-system';

export interface ItemRowDescription {
  attention: Attention | null;
  /** The date that matters most, in words; null for an item that has ended. */
  dateText: string | null;
  /** The next date with what ends the contract, for a row that has room for both. */
  contractText: string | null;
  /** The date alone of a routine automatic charge, for a row that also names a vehicle or a person. */
  chargeDateText: string | null;
  badge: BadgeProps | undefined;
  amount: string | undefined;
  cycle: string | undefined;
}

/** Leaves out the year when it is the current one. Its spaces are non-breaking, so a row wraps before the date. */
export function formatRowDate({ formatDate }: Localizer, date: IsoDate, today: IsoDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'medium').replaceAll(' ', '\u00a0');
}

export function describeAttentionBadge(
  t: Translate,
  item: Item,
  { reason, date }: Attention,
  today: IsoDate,
): BadgeProps {
  if (reason === 'task')
    return { label: t('household.row.toDo'), tint: 'amber', icon: 'checkbox-marked-circle-outline' };
  const count = Math.abs(getDaysBetween(today, date));
  if (reason === 'overdue') {
    const label = item.kind === 'document' ? t('household.row.expired') : t('items.badge.overdue', { count });
    return { label, tint: 'red', icon: 'alert-circle-outline' };
  }
  const label = count === 0 ? t('common.today') : t('items.badge.daysLeft', { count });
  return { label, tint: 'amber', icon: reason === 'trialEnd' ? 'gift-outline' : 'clock-outline' };
}

/** A state that needs nobody has no colour. */
function describeStateBadge(t: Translate, item: Item, today: IsoDate): BadgeProps | undefined {
  const endReason = getEndReason(item, today);
  if (endReason === 'cancelled') return { label: t('common.statuses.cancelled'), icon: 'cancel' };
  if (endReason === 'finished') {
    return item.kind === 'document'
      ? { label: t('household.row.expired') }
      : { label: t('household.row.finished'), icon: 'check' };
  }
  if (isPaused(item, today)) return { label: t('household.row.paused'), icon: 'pause' };
  return isInTrial(item, today) ? { label: t('items.badge.trial'), icon: 'gift-outline' } : undefined;
}

function getDateTextKey(item: Item, date: IsoDate, today: IsoDate, attention: Attention | null) {
  if (item.dateEstimated && date === item.nextDate) return 'estimated';
  if (item.kind !== 'document') return isAutoRenewing(item) ? 'nextCharge' : 'due';
  if (date < today) return 'expiredOn';
  return attention?.reason === 'expiry' ? 'expires' : 'until';
}

/** Returns what ends a running contract: its remaining payments, or its next costly deadline. */
function describeContractEnd(localizer: Localizer, item: Item, today: IsoDate): string | null {
  const endDate = getEndDate(item);
  if (endDate !== null && item.kind !== 'document') {
    return localizer.t('household.row.paymentsLeft', { count: listOutstandingDates(item, today, endDate).length });
  }
  const option = getCancellationOption(item, today);
  if (!option?.isBinding) return null;
  return localizer.t('items.row.cancellationDeadline', { date: formatRowDate(localizer, option.deadline, today) });
}

function describeDate(localizer: Localizer, item: Item, today: IsoDate, attention: Attention | null): string | null {
  const { t } = localizer;
  const formatDate = (date: IsoDate): { date: string } => ({ date: formatRowDate(localizer, date, today) });
  if (attention?.reason === 'deadline') return t('items.row.cancellationDeadline', formatDate(attention.date));
  if (attention?.reason === 'trialEnd') return t('items.row.trialEnd', formatDate(attention.date));
  if (attention?.reason === 'priceRise') return t('household.row.priceRise', formatDate(attention.date));
  if (isExpiredWarranty(item, today)) return t('household.row.expiredOn', formatDate(getNextDueDate(item, today)));
  if (getEndReason(item, today) !== null) return null;
  if (neverExpires(item)) return t('household.row.neverExpires');
  const date = getOutstandingDate(item, today);
  if (date === null) return getPauseEndDate(item, today) === MAX_DATE ? null : t('items.badge.noMorePayments');
  return t(`household.row.${getDateTextKey(item, date, today, attention)}`, formatDate(date));
}

/** The app's own tasks are shown in each member's language. */
export function describeTask(t: Translate, { kind, title }: Item['tasks'][string]): string {
  return kind === 'custom' ? title : t(`household.tasks.kinds.${kind}`);
}

export function describeOpenTask(t: Translate, item: Item): string | null {
  const task = listTasks(item).find(([, entry]) => isOpenTask(entry))?.[1];
  return task ? describeTask(t, task) : null;
}

/** Describes an item for a row or a wallet card. Only an item that needs a person gets a coloured badge. */
export function describeItemRow(localizer: Localizer, item: Item, today: IsoDate): ItemRowDescription {
  const { t, formatMoney } = localizer;
  const attention = findAttention(item, today);
  const dueDate = getOutstandingDate(item, today);
  const contractEnd = dueDate && !attention && describeContractEnd(localizer, item, today);
  const isRoutineCharge = dueDate !== null && !attention && getDateTextKey(item, dueDate, today, null) === 'nextCharge';
  const price = getPrice(item, dueDate ?? today);
  const cycle = getRecurringCycle(item);
  return {
    attention,
    dateText: describeDate(localizer, item, today, attention),
    contractText: contractEnd ? `${formatRowDate(localizer, dueDate, today)} · ${contractEnd}` : null,
    chargeDateText: isRoutineCharge ? formatRowDate(localizer, dueDate, today) : null,
    badge: attention ? describeAttentionBadge(t, item, attention, today) : describeStateBadge(t, item, today),
    amount: price ? `${item.amountVaries ? '≈ ' : ''}${formatMoney(price.amountMinor, price.currency)}` : undefined,
    cycle: cycle ? describeCycle(t, cycle, item.cycleInterval) : undefined,
  };
}
