import type { ReactElement } from 'react';

import { ChipGrid, ListRow, Sheet, type SheetProps, useSheets, useSnackbar } from '@/components/design-system';
import { useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import { useLocalizer } from '@/i18n/useLocalizer';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function NotifyHourRow(): ReactElement {
  const { t, formatTime } = useLocalizer();
  const { notifyHour, updateSettings } = useSettings();
  const { openSheet } = useSheets();
  const selection = useAction(async () => {
    const hour = await openSheet<number>((close) => <HourSheet value={notifyHour} close={close} />);
    if (hour !== undefined) await updateSettings({ notifyHour: hour });
  }, useSnackbar());

  return (
    <ListRow
      icon="clock-outline"
      tint="amber"
      title={t('reminders.screen.time')}
      value={formatTime(notifyHour)}
      onPress={selection.run}
    />
  );
}

function HourSheet({ value, close }: SheetProps<number> & { value: number }): ReactElement {
  const { t, formatTime } = useLocalizer();
  return (
    <Sheet title={t('reminders.screen.time')} message={t('reminders.screen.timeMessage')}>
      <ChipGrid
        chips={HOURS.map((hour) => ({ label: formatTime(hour), selected: hour === value, onPress: () => close(hour) }))}
      />
    </Sheet>
  );
}
