import { type ReactElement, useState } from 'react';

import { type BadgeProps, Button, ListCard, ListRow, Section } from '@/components/design-system';
import { describeQualifier } from '@/components/items/describeItem';
import { ItemRowLayout } from '@/components/items/ItemRowLayout';
import { useOpenItem } from '@/components/items/useOpenItem';
import { getCancellationOption } from '@/domain/cancellation';
import type { IsoDate } from '@/domain/item';
import type { CalendarEntry, CalendarMonth } from '@/domain/planning/calendar';
import { isAutoRenewing } from '@/domain/recurrence';
import type { Localizer } from '@/i18n/localizer';
import type { Translate } from '@/i18n/translator';
import { useLocalizer } from '@/i18n/useLocalizer';

interface DaySectionProps {
  calendarMonth: CalendarMonth;
  date: IsoDate;
  onSelectDate: (date: IsoDate) => void;
  /** Absent while today is selected. */
  onShowToday?: () => void;
}

const PAGE_SIZE = 20;

function describeEntryBadge(t: Translate, { item, reason, state }: CalendarEntry): BadgeProps {
  if (reason === 'cancellationDeadline') {
    return { label: t('planning.entry.cancellationDeadline'), tint: 'amber', icon: 'clock-outline' };
  }
  if (reason === 'trialEnd') return { label: t('planning.entry.trialEnd'), tint: 'violet', icon: 'gift-outline' };
  if (state === 'overdue') return { label: t('common.statuses.overdue'), tint: 'red', icon: 'alert-circle-outline' };
  if (state === 'settled') return { label: t('planning.entry.renewed'), tint: 'green', icon: 'check' };
  if (isAutoRenewing(item)) return { label: t('planning.entry.automatic'), icon: 'autorenew' };
  return { label: t(item.kind === 'document' ? 'planning.entry.expires' : 'planning.entry.due'), tint: 'blue' };
}

function describeEntrySubtitle({ t, formatDate }: Localizer, { item, reason, date }: CalendarEntry): string {
  const option = reason === 'cancellationDeadline' ? getCancellationOption(item, date) : null;
  if (option !== null) return t('planning.entry.toEndOn', { date: formatDate(option.endDate) });
  return describeQualifier(t, item) ?? t(`common.categories.${item.category}`);
}

export function DaySection({ calendarMonth, date, onSelectDate, onShowToday }: DaySectionProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const openItem = useOpenItem();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const entries = calendarMonth.entriesByDate.get(date) ?? [];
  const [nextDate] = [...calendarMonth.entriesByDate.keys()].filter((entryDate) => entryDate > date).sort();

  return (
    <Section
      title={formatDate(date, 'weekdayDayMonth')}
      action={onShowToday && { label: t('common.today'), onPress: onShowToday }}
    >
      <ListCard>
        {entries.length === 0 && (
          <ListRow
            icon="calendar-check-outline"
            title={t('planning.calendar.nothingDue')}
            subtitle={nextDate && t('planning.calendar.nextDate', { date: formatDate(nextDate, 'weekdayDayMonth') })}
            onPress={nextDate === undefined ? undefined : () => onSelectDate(nextDate)}
          />
        )}
        {entries.slice(0, visibleCount).map((entry) => (
          <ItemRowLayout
            key={`${entry.item.id}:${entry.reason}`}
            item={{ ...entry.item, ...entry.price }}
            hidesAmount={entry.price === null}
            subtitle={describeEntrySubtitle(localizer, entry)}
            badge={describeEntryBadge(t, entry)}
            onPress={() => openItem(entry.item)}
          />
        ))}
      </ListCard>
      {entries.length > visibleCount && (
        <Button
          variant="text"
          label={t('planning.calendar.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
