import { useAppServices } from '@/context/ServicesContext';
import type { ExportEvent } from '@/domain/planning/exportEvents';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createFileExchange } from '@/services/files/fileExchange';
import { writeCalendarFile } from '@/services/planning/calendarFile';

import { type Action, useAction } from '../useAction';

type ErrorHandler = (error: { message: string }) => void;

export function useShareCalendarFile(onError: ErrorHandler): Action<ExportEvent[]> {
  const services = useAppServices();
  const localizer = useLocalizer();
  const { files, clock } = services.platform;
  return useAction(
    (events) =>
      createFileExchange(services).shareFile({
        name: localizer.t('common.appName'),
        extension: 'ics',
        writeFile: (path) => files.write(path, writeCalendarFile(events, localizer, new Date(clock.getTime()))),
      }),
    onError,
  );
}
