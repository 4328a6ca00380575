import { useAppServices } from '@/context/ServicesContext';
import type { Item } from '@/domain/item';
import { getExportRange, listExportEvents } from '@/domain/planning/exportEvents';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createFileExchange } from '@/services/files/fileExchange';

import { type Action, useAction } from '../useAction';
import { useToday } from '../useToday';

/** `showMessage` reports a failure, or that there is no date to share. */
export function useShareCalendarFile(showMessage: (content: { message: string }) => void): Action<readonly Item[]> {
  const services = useAppServices();
  const localizer = useLocalizer();
  const today = useToday();
  const { files, clock } = services.platform;

  return useAction(async (items) => {
    if (!items.some((item) => listExportEvents(item, getExportRange(today)).length > 0)) {
      return showMessage({ message: localizer.t('planning.calendarFile.empty') });
    }
    const { writeCalendarFile } = await import('@/services/calendarFile/calendarFile');
    await createFileExchange(services).shareFile({
      name: localizer.t('common.appName'),
      extension: 'ics',
      writeFile: (path) =>
        writeCalendarFile(items, { today, now: clock.getTime(), localizer }, (text) =>
          files.append(path, new TextEncoder().encode(text)),
        ),
    });
  }, showMessage);
}
