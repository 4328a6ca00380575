import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  IconButton,
  LoadErrorState,
  LoadingState,
  Row,
  TabScreen,
} from '@/components/design-system';
import { IncompleteItemsNotice } from '@/components/sync/IncompleteItemsNotice';
import { getMonth, getMonthRange, type IsoMonth, shiftMonth } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';
import { buildCalendarMonth } from '@/domain/planning/calendar';
import { useItems } from '@/hooks/items/useItems';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { formatMonthTitle } from '@/i18n/formatMonthTitle';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { TabScreenProps } from '@/navigation/routes';

import { DayAgenda, MonthAgenda } from './Agenda';
import { CalendarFileCard } from './CalendarFileCard';
import { MonthCard } from './MonthCard';

const MONTH_CARD_HEIGHT = 340;
/** The width, at the normal text size, in which the longest month fits beside the three buttons as a large title. */
const MIN_LARGE_TITLE_WIDTH = 385;

export function CalendarScreen({ navigation }: TabScreenProps<'Calendar'>): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const { width, fontScale } = useWindowDimensions();
  const { defaultCurrency } = useSettings();
  const { data: items, isError, refetch } = useItems();
  const { hasAllItems, synchronize } = useSyncStatus();
  const today = useToday();
  // Null follows today, also past a month's end.
  const [chosenMonth, setChosenMonth] = useState<IsoMonth | null>(null);
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const month = chosenMonth ?? getMonth(today);
  const selectedDate = chosenDate !== null && getMonth(chosenDate) === month ? chosenDate : null;
  const calendarMonth = useMemo(
    () => items && buildCalendarMonth(items, today, month, defaultCurrency),
    [items, today, month, defaultCurrency],
  );
  const year = formatDate(getMonthRange(month).from, 'year');
  const showsYear = year !== formatDate(today, 'year') || width / fontScale < MIN_LARGE_TITLE_WIDTH;

  function showMonth(nextMonth: IsoMonth): void {
    setChosenMonth(nextMonth === getMonth(today) ? null : nextMonth);
    setChosenDate(null);
  }

  function renderContent(): ReactElement {
    if (isError) return <LoadErrorState onRetry={refetch} />;
    if (!items || !calendarMonth) return <LoadingState heroHeight={MONTH_CARD_HEIGHT} rowCount={2} />;
    if (items.length === 0 && !hasAllItems) return <IncompleteItemsNotice isEmpty />;
    return (
      <>
        <IncompleteItemsNotice isEmpty={false} />
        <MonthCard
          calendarMonth={calendarMonth}
          month={month}
          selectedDate={selectedDate}
          today={today}
          onSelectDate={(date) => setChosenDate(date === selectedDate ? null : date)}
          onShowMonth={showMonth}
        />
        {items.length === 0 ? (
          <Card>
            <EmptyState title={t('calendar.emptyTitle')} message={t('calendar.emptyMessage')}>
              <Button label={t('common.addItem')} onPress={() => navigation.navigate('ItemEditor')} />
            </EmptyState>
          </Card>
        ) : (
          <>
            {selectedDate ? (
              <DayAgenda
                key={selectedDate}
                calendarMonth={calendarMonth}
                date={selectedDate}
                onShowMonth={() => setChosenDate(null)}
              />
            ) : (
              <MonthAgenda
                key={month}
                calendarMonth={calendarMonth}
                onShowToday={month === getMonth(today) ? undefined : () => showMonth(getMonth(today))}
              />
            )}
            <CalendarFileCard items={items} />
          </>
        )}
      </>
    );
  }

  return (
    <TabScreen
      title={formatMonthTitle(localizer, month, 'month')}
      subtitle={showsYear ? year : undefined}
      onRefresh={synchronize}
      trailing={
        <Row gap="sm">
          <IconButton
            repeatable
            icon="chevron-left"
            label={t('calendar.previousMonth')}
            onPress={() => showMonth(shiftMonth(month, -1))}
          />
          <IconButton
            repeatable
            icon="chevron-right"
            label={t('calendar.nextMonth')}
            onPress={() => showMonth(shiftMonth(month, 1))}
          />
          <IconButton
            icon="airplane"
            label={t('planning.trip.title')}
            onPress={() => navigation.navigate('TripCheck')}
          />
        </Row>
      }
    >
      {renderContent()}
    </TabScreen>
  );
}
