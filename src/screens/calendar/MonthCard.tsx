import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Card, Row, Text } from '@/components/design-system';
import { DAYS_PER_WEEK, getMonth, type IsoMonth, shiftMonth } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';
import { type CalendarMonth, listMonthWeeks } from '@/domain/planning/calendar';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, sizes, spacing } from '@/theme';

import { DayCell } from './DayCell';
import { MonthTotals } from './MonthTotals';

interface MonthCardProps {
  calendarMonth: CalendarMonth;
  month: IsoMonth;
  selectedDate: IsoDate | null;
  today: IsoDate;
  onSelectDate: (date: IsoDate) => void;
  onShowMonth: (month: IsoMonth) => void;
}

/** On a narrower screen the card runs from edge to edge, so that each day keeps a full touch target. */
const MIN_INSET_LAYOUT_WIDTH = DAYS_PER_WEEK * sizes.touchTarget + 2 * (spacing.xl + spacing.xs + 1);
const SWIPE_DISTANCE = 48;

export function MonthCard({
  calendarMonth,
  month,
  selectedDate,
  today,
  onSelectDate,
  onShowMonth,
}: MonthCardProps): ReactElement {
  const styles = useStyles();
  const { formatDate, firstWeekday } = useLocalizer();
  const { width } = useWindowDimensions();
  const weeks = listMonthWeeks(month, firstWeekday);

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-spacing.xl, spacing.xl])
    .failOffsetY([-spacing.md, spacing.md])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) onShowMonth(shiftMonth(month, -Math.sign(translationX)));
    });

  return (
    <Card style={[styles.card, width < MIN_INSET_LAYOUT_WIDTH && styles.fullWidthCard]}>
      <Row aria-hidden style={styles.weekdays}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="label"
            color="muted"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.column}
          >
            {formatDate(date, 'weekdayNarrow')}
          </Text>
        ))}
      </Row>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          {weeks.map((dates) => (
            <Row key={dates[0]} align="stretch">
              {dates.map((date) =>
                getMonth(date) === month ? (
                  <DayCell
                    key={date}
                    date={date}
                    entries={calendarMonth.entriesByDate.get(date) ?? []}
                    isToday={date === today}
                    isSelected={date === selectedDate}
                    onPress={() => onSelectDate(date)}
                  />
                ) : (
                  <View key={date} style={styles.column} />
                ),
              )}
            </Row>
          ))}
        </View>
      </GestureDetector>
      <MonthTotals totals={calendarMonth.totals} />
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { padding: spacing.xs, gap: 0 },
  fullWidthCard: { marginHorizontal: -spacing.xl, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  weekdays: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  column: { flex: 1 },
}));
