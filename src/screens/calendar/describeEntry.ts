import type { BadgeProps, CompactRowProps } from '@/components/design-system';
import type { ItemEventType } from '@/domain/events';
import type { CalendarEntry } from '@/domain/planning/calendar';
import { isAutoRenewing } from '@/domain/recurrence';
import type { Localizer } from '@/i18n/localizer';
import type { IconName, TintName } from '@/theme';

type EventStyle = { icon: IconName; tint: TintName };

const OVERDUE_STYLE: EventStyle = { icon: 'alert-circle-outline', tint: 'red' };
const EVENT_STYLES: Record<Exclude<ItemEventType, 'charge'>, EventStyle> = {
  deadline: { icon: 'clock-outline', tint: 'amber' },
  termEnd: { icon: 'clock-outline', tint: 'amber' },
  expiry: { icon: 'clock-outline', tint: 'amber' },
  trialEnd: { icon: 'gift-outline', tint: 'violet' },
  priceChange: { icon: 'tag-outline', tint: 'neutral' },
  pauseEnd: { icon: 'play-outline', tint: 'neutral' },
};

/** Returns the badge of an overdue entry or of an event other than a charge. */
export function describeEntryBadge(
  { t }: Localizer,
  { event, state }: CalendarEntry,
): (BadgeProps & EventStyle) | undefined {
  if (state === 'overdue') return { ...OVERDUE_STYLE, label: t('common.statuses.overdue') };
  if (event.type === 'charge') return undefined;
  return { ...EVENT_STYLES[event.type], label: t(`calendar.events.${event.type}`) };
}

function describeDetail({ t, formatMoney }: Localizer, { item, event, state }: CalendarEntry): string | null {
  if (event.type === 'priceChange') return formatMoney(event.amountMinor, event.currency);
  if (state === 'skipped' || state === 'refunded') return t(`calendar.states.${state}`);
  if (event.type === 'charge' && state === 'upcoming' && !isAutoRenewing(item)) return t('calendar.states.manual');
  return item.vehiclePlate ?? item.holderName;
}

export function describeEntry(
  localizer: Localizer,
  entry: CalendarEntry,
): Pick<CompactRowProps, 'subtitle' | 'value' | 'badge'> {
  const { event } = entry;
  const amount = event.type === 'charge' ? event.amount : null;
  return {
    subtitle: [localizer.formatDate(event.date, 'shortWeekdayDayMonth'), describeDetail(localizer, entry)]
      .filter(Boolean)
      .join(' · '),
    value: amount ? localizer.formatMoney(amount.amountMinor, amount.currency) : undefined,
    badge: describeEntryBadge(localizer, entry),
  };
}
