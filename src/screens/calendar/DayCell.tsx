import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/design-system';
import { ItemMark } from '@/components/items/ItemMark';
import { getDayOfMonth } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';
import type { CalendarEntry } from '@/domain/planning/calendar';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, radii, sizes, useTheme } from '@/theme';

import { describeEntryBadge } from './describeEntry';

interface DayCellProps {
  date: IsoDate;
  entries: readonly CalendarEntry[];
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

const MAX_MARK_COUNT = 2;
const MARK_SIZE = 19;
/** A larger count would not fit beside a mark. */
const MAX_OVERFLOW_COUNT = 99;

export function DayCell({ date, entries, isToday, isSelected, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t, formatDate, formatNumber } = localizer;
  const markedEntries = entries.slice(0, entries.length > MAX_MARK_COUNT ? MAX_MARK_COUNT - 1 : MAX_MARK_COUNT);
  const overflowCount = entries.length - markedEntries.length;
  const label = [
    formatDate(date, 'weekdayDayMonth'),
    isToday && t('common.today'),
    ...markedEntries.flatMap((entry) => [entry.item.name, describeEntryBadge(localizer, entry)?.label]),
    overflowCount > 0 && t('calendar.moreEntries', { count: overflowCount }),
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.cell, isToday && styles.todayCell, isSelected && styles.selectedCell]}>
        <Text
          variant={isToday || isSelected ? 'smallBold' : 'smallMedium'}
          color={isToday ? 'onPrimary' : 'heading'}
          maxFontSizeMultiplier={1.4}
        >
          {formatNumber(getDayOfMonth(date))}
        </Text>
        <Row style={styles.marks}>
          {markedEntries.map((entry, index) => (
            <EntryMark key={index} entry={entry} />
          ))}
          {overflowCount > 0 && (
            <Text
              variant="labelBold"
              color={isToday ? 'onPrimary' : 'muted'}
              allowFontScaling={false}
              style={styles.overflow}
            >
              {`+${formatNumber(Math.min(MAX_OVERFLOW_COUNT, overflowCount))}`}
            </Text>
          )}
        </Row>
      </View>
    </Touchable>
  );
}

/** The item's mark, or the badge's icon for an entry that needs a person. */
function EntryMark({ entry }: { entry: CalendarEntry }): ReactElement {
  const styles = useStyles();
  const { tints } = useTheme();
  const badge = describeEntryBadge(useLocalizer(), entry);
  if (!badge || badge.tint === 'neutral') return <ItemMark item={entry.item} size={MARK_SIZE} />;
  return (
    <View style={[styles.badgeMark, { backgroundColor: tints[badge.tint].background }]}>
      <Icon name={badge.icon} tint={badge.tint} size={14} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { flex: 1, alignItems: 'center' },
  cell: {
    width: sizes.touchTarget + 1,
    maxWidth: '100%',
    alignItems: 'center',
    paddingTop: 1,
    paddingBottom: 4,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  todayCell: { backgroundColor: colors.primary },
  selectedCell: { borderColor: colors.heading },
  marks: { height: MARK_SIZE, gap: 1 },
  badgeMark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: MARK_SIZE * 0.3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  overflow: { fontSize: 10 },
}));
