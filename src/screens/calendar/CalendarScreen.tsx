import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  IconButton,
  LoadErrorState,
  LoadingState,
  TabScreen,
} from '@/components/design-system';
import { getMonth, getMonthRange, type IsoMonth } from '@/domain/dates';
import type { IsoDate, Item } from '@/domain/item';
import { buildCalendarMonth } from '@/domain/planning/calendar';
import { useItems } from '@/hooks/items/useItems';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';

import { CalendarFileCard } from './CalendarFileCard';
import { DaySection } from './DaySection';
import { ForecastSection } from './ForecastSection';
import { MonthCard } from './MonthCard';

const MONTH_CARD_HEIGHT = 380;
const MIN_LABELLED_BUTTON_WIDTH = 360;

export function CalendarScreen(): ReactElement {
  const { t } = useLocalizer();
  const { data: items, isError, refetch } = useItems();
  const { isFirstSyncRunning, synchronize } = useSyncStatus();

  function renderContent(): ReactElement {
    if (isError) return <LoadErrorState onRetry={refetch} />;
    if (!items || (items.length === 0 && isFirstSyncRunning)) {
      return <LoadingState heroHeight={MONTH_CARD_HEIGHT} rowCount={2} />;
    }
    return <CalendarContent items={items} />;
  }

  return (
    <TabScreen title={t('common.tabs.calendar')} onRefresh={synchronize} trailing={<TripCheckButton />}>
      {renderContent()}
    </TabScreen>
  );
}

/** Shows only its icon where the label would not fit beside the title. */
function TripCheckButton(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const props = {
    icon: 'airplane',
    label: t('planning.trip.title'),
    onPress: () => navigation.navigate('TripCheck'),
  } as const;
  return width < MIN_LABELLED_BUTTON_WIDTH ? (
    <IconButton {...props} color="primary" />
  ) : (
    <Button {...props} compact variant="secondary" />
  );
}

function CalendarContent({ items }: { items: Item[] }): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { defaultCurrency } = useSettings();
  const today = useToday();
  // Null follows today, also past midnight.
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const selectedDate = chosenDate ?? today;
  const month = getMonth(selectedDate);
  const calendarMonth = useMemo(
    () => buildCalendarMonth(items, today, month, defaultCurrency),
    [items, today, month, defaultCurrency],
  );

  function showMonth(nextMonth: IsoMonth): void {
    setChosenDate(nextMonth === getMonth(today) ? null : getMonthRange(nextMonth).from);
  }

  return (
    <>
      <MonthCard
        calendarMonth={calendarMonth}
        selectedDate={selectedDate}
        today={today}
        onSelectDate={setChosenDate}
        onShowMonth={showMonth}
      />
      {items.length === 0 ? (
        <Card>
          <EmptyState title={t('planning.calendar.emptyTitle')} message={t('planning.calendar.emptyMessage')}>
            <Button label={t('common.addItem')} onPress={() => navigation.navigate('ItemEditor')} />
          </EmptyState>
        </Card>
      ) : (
        <>
          <DaySection
            key={selectedDate}
            calendarMonth={calendarMonth}
            date={selectedDate}
            onSelectDate={setChosenDate}
            onShowToday={selectedDate === today ? undefined : () => setChosenDate(null)}
          />
          <ForecastSection items={items} today={today} defaultCurrency={defaultCurrency} />
          <CalendarFileCard items={items} today={today} />
        </>
      )}
    </>
  );
}
