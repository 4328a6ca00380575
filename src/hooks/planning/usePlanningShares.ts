import { useAppServices } from '@/context/ServicesContext';
import type { Item } from '@/domain/item';
import type { ExportEvent } from '@/domain/planning/exportEvents';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createFileExchange } from '@/services/files/fileExchange';
import { writeCalendarFile } from '@/services/planning/calendarFile';
import { writeCancellationLetter } from '@/services/planning/cancellationLetter';

import { useCurrentUser } from '../account/useCurrentUser';
import { type Action, useAction } from '../useAction';
import { useToday } from '../useToday';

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

export function useShareCancellationLetter(onError: ErrorHandler): Action<Item> {
  const services = useAppServices();
  const localizer = useLocalizer();
  const today = useToday();
  const { displayName } = useCurrentUser();
  return useAction((item) => {
    const { subject, body } = writeCancellationLetter({ item, today, senderName: displayName }, localizer);
    return createFileExchange(services).shareText(body, subject);
  }, onError);
}
