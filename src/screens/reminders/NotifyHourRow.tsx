import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup, ListRow, Sheet, useSnackbar } from '@/components/design-system';
import { useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import { useLocalizer } from '@/i18n/useLocalizer';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function NotifyHourRow(): ReactElement {
  const { t, formatTime } = useLocalizer();
  const { notifyHour, updateSettings } = useSettings();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const selectHour = useAction((hour: number) => {
    setSheetVisible(false);
    return updateSettings({ notifyHour: hour });
  }, useSnackbar());

  return (
    <>
      <ListRow
        icon="clock-outline"
        tint="amber"
        title={t('reminders.screen.time')}
        value={formatTime(notifyHour)}
        onPress={() => setSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        title={t('reminders.screen.time')}
        message={t('reminders.screen.timeMessage')}
        onClose={() => setSheetVisible(false)}
      >
        <ChipGroup>
          {HOURS.map((hour) => (
            <View key={hour} style={styles.cell}>
              <Chip label={formatTime(hour)} selected={hour === notifyHour} onPress={() => selectHour.run(hour)} />
            </View>
          ))}
        </ChipGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Four columns, or fewer where a 12-hour label or large text needs the room.
  cell: { flexGrow: 1, minWidth: '22%' },
});
