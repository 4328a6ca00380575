import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/design-system';
import { getDayOfMonth } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';
import type { CalendarEntry } from '@/domain/planning/calendar';
import { useLocalizer } from '@/i18n/useLocalizer';
import { CATEGORY_STYLES, createStyles, radii, sizes, useTheme } from '@/theme';

interface DayCellProps {
  date: IsoDate;
  entries: readonly CalendarEntry[];
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

const MAX_MARKER_COUNT = 3;
const MARKER_ICON_SIZE = 11;

export function DayCell({ date, entries, isToday, isSelected, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  const { t, formatDate, formatNumber } = useLocalizer();
  const label = [
    formatDate(date, 'weekdayDayMonth'),
    isToday && t('common.today'),
    entries.length > 0 && t('common.itemCount', { count: entries.length }),
    entries.some(({ state }) => state === 'overdue') && t('common.statuses.overdue'),
    entries.some(({ reason }) => reason === 'cancellationDeadline') && t('planning.entry.cancellationDeadline'),
  ];
  const unselectedColor = isToday ? 'primary' : 'heading';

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
          variant={isToday || isSelected ? 'bodyBold' : 'bodyMedium'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={1.4}
        >
          {formatNumber(getDayOfMonth(date))}
        </Text>
        <Row style={styles.markers}>
          {entries.slice(0, MAX_MARKER_COUNT).map((entry, index) => (
            <EntryMarker key={index} entry={entry} isSelected={isSelected} />
          ))}
        </Row>
      </View>
    </Touchable>
  );
}

/** A dot in the category's colour, hollow once settled. What needs attention has an icon, not just another colour. */
function EntryMarker({ entry, isSelected }: { entry: CalendarEntry; isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  if (entry.state === 'overdue') {
    return <Icon name="alert-circle" size={MARKER_ICON_SIZE} color={isSelected ? 'onPrimary' : 'danger'} />;
  }
  if (entry.reason !== 'due') {
    return (
      <Icon name="clock-outline" size={MARKER_ICON_SIZE} color="onPrimary" tint={isSelected ? undefined : 'amber'} />
    );
  }
  const color = isSelected ? colors.onPrimary : tints[CATEGORY_STYLES[entry.item.category].tint].accent;
  return <View style={[styles.dot, { borderColor: color }, entry.state !== 'settled' && { backgroundColor: color }]} />;
}

const useStyles = createStyles(({ colors }) => ({
  target: { flex: 1, alignItems: 'center', paddingVertical: 1 },
  cell: {
    width: sizes.touchTarget - 2,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  todayCell: { borderColor: colors.primary },
  selectedCell: { backgroundColor: colors.primary, borderColor: colors.primary },
  markers: { height: MARKER_ICON_SIZE, gap: 2 },
  dot: { width: 6, height: 6, borderRadius: 3, borderWidth: 1 },
}));
