import type { ReactElement } from 'react';

import { ListCard, ListRow, PagedListCard, Section } from '@/components/design-system';
import { useOpenItem } from '@/components/items/useOpenItem';
import { AmountRow } from '@/components/spending/AmountRow';
import { isSettled } from '@/domain/charges';
import type { IsoDate } from '@/domain/item';
import type { CalendarEntry, CalendarMonth } from '@/domain/planning/calendar';
import { useLocalizer } from '@/i18n/useLocalizer';

import { describeEntry } from './describeEntry';

const INITIAL_ROW_COUNT = 12;
/** One item that is months behind must not push the month's own charges off the screen. */
const INITIAL_OVERDUE_ROW_COUNT = 2;

interface EntryGroup {
  title: string;
  entries: CalendarEntry[];
  initialCount?: number;
}

interface MonthAgendaProps {
  calendarMonth: CalendarMonth;
  /** Absent in the current month. */
  onShowToday?: () => void;
}

export function MonthAgenda({ calendarMonth: { entries }, onShowToday }: MonthAgendaProps): ReactElement {
  const { t } = useLocalizer();
  const groups: EntryGroup[] = [
    {
      title: t('common.statuses.overdue'),
      entries: entries.filter(({ state }) => state === 'overdue'),
      initialCount: INITIAL_OVERDUE_ROW_COUNT,
    },
    { title: t('calendar.stillToCome'), entries: entries.filter(({ state }) => state === 'upcoming') },
    { title: t('calendar.settled'), entries: entries.filter(({ state }) => isSettled(state)) },
  ].filter((group) => group.entries.length > 0);
  const todayAction = onShowToday && { label: t('common.today'), onPress: onShowToday };

  return (
    <>
      {(groups.length > 0 ? groups : [{ title: t('calendar.wholeMonth'), entries }]).map((group, index) => (
        <Section key={group.title} title={group.title} action={index === 0 ? todayAction : undefined}>
          <EntryList entries={group.entries} initialCount={group.initialCount} emptyText={t('calendar.emptyMonth')} />
        </Section>
      ))}
    </>
  );
}

interface DayAgendaProps {
  calendarMonth: CalendarMonth;
  date: IsoDate;
  onShowMonth: () => void;
}

export function DayAgenda({ calendarMonth, date, onShowMonth }: DayAgendaProps): ReactElement {
  const { t, formatDate } = useLocalizer();
  return (
    <Section
      title={formatDate(date, 'weekdayDayMonth')}
      action={{ label: t('calendar.wholeMonth'), onPress: onShowMonth }}
    >
      <EntryList entries={calendarMonth.entriesByDate.get(date) ?? []} emptyText={t('calendar.emptyDay')} />
    </Section>
  );
}

interface EntryListProps {
  entries: CalendarEntry[];
  initialCount?: number;
  emptyText: string;
}

function EntryList({ entries, initialCount = INITIAL_ROW_COUNT, emptyText }: EntryListProps): ReactElement {
  const localizer = useLocalizer();
  const openItem = useOpenItem();
  if (entries.length === 0) {
    return (
      <ListCard>
        <ListRow icon="calendar-check-outline" title={emptyText} />
      </ListCard>
    );
  }
  return (
    <PagedListCard
      rows={entries}
      initialCount={initialCount}
      renderRow={(entry) => {
        const { item, event } = entry;
        const key = `${item.id}:${event.type}:${event.type === 'charge' ? event.key : event.date}`;
        return <AmountRow key={key} item={item} {...describeEntry(localizer, entry)} onPress={openItem} />;
      }}
    />
  );
}
