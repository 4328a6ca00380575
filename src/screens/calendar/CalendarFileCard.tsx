import type { ReactElement } from 'react';

import { ListCard, ListRow, useSnackbar } from '@/components/design-system';
import type { Item } from '@/domain/item';
import { useShareCalendarFile } from '@/hooks/planning/useShareCalendarFile';
import { useLocalizer } from '@/i18n/useLocalizer';

export function CalendarFileCard({ items }: { items: readonly Item[] }): ReactElement {
  const { t } = useLocalizer();
  const showSnackbar = useSnackbar();
  const shareCalendarFile = useShareCalendarFile(showSnackbar);

  return (
    <ListCard>
      <ListRow
        icon="calendar-export-outline"
        tint="blue"
        title={t('planning.calendarFile.title')}
        subtitle={t('planning.calendarFile.subtitle')}
        disabled={shareCalendarFile.isPending}
        onPress={() => shareCalendarFile.run(items)}
      />
    </ListCard>
  );
}
