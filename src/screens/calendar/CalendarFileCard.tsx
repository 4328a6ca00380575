import type { ReactElement } from 'react';

import { ListCard, ListRow, useSnackbar } from '@/components/design-system';
import type { IsoDate, Item } from '@/domain/item';
import { listExportEntries } from '@/domain/planning/calendar';
import { useShareCalendarFile } from '@/hooks/planning/usePlanningShares';
import { useLocalizer } from '@/i18n/useLocalizer';

export function CalendarFileCard({ items, today }: { items: readonly Item[]; today: IsoDate }): ReactElement {
  const { t } = useLocalizer();
  const showSnackbar = useSnackbar();
  const shareCalendarFile = useShareCalendarFile(showSnackbar);

  function shareDates(): void {
    const entries = listExportEntries(items, today);
    if (entries.length === 0) showSnackbar({ message: t('planning.calendarFile.empty') });
    else shareCalendarFile.run(entries);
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
