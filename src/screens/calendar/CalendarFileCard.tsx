import type { ReactElement } from 'react';

import { ListCard, ListRow, useSnackbar } from '@/components/design-system';
import type { IsoDate, Item } from '@/domain/item';
import { listExportEvents } from '@/domain/planning/exportEvents';
import { useShareCalendarFile } from '@/hooks/planning/usePlanningShares';
import { useLocalizer } from '@/i18n/useLocalizer';

export function CalendarFileCard({ items, today }: { items: readonly Item[]; today: IsoDate }): ReactElement {
  const { t } = useLocalizer();
  const showSnackbar = useSnackbar();
  const shareCalendarFile = useShareCalendarFile(showSnackbar);

  function shareDates(): void {
    const events = listExportEvents(items, today);
    if (events.length === 0) showSnackbar({ message: t('planning.calendarFile.empty') });
    else shareCalendarFile.run(events);
  }

  return (
    <ListCard>
      <ListRow
        icon="calendar-export-outline"
        tint="blue"
        title={t('planning.calendarFile.title')}
        subtitle={t('planning.calendarFile.subtitle')}
        disabled={shareCalendarFile.isPending}
        onPress={shareDates}
      />
    </ListCard>
  );
}
