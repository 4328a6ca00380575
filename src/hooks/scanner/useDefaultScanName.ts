import { TZDate } from '@date-fns/tz';

import { useAppServices } from '@/context/ServicesContext';
import { toIsoDate } from '@/domain/dates';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Returns a function that names a scan by the present day and time. */
export function useDefaultScanName(): () => string {
  const { clock } = useAppServices().platform;
  const { t, formatDate, formatTime } = useLocalizer();
  return () => {
    const now = new TZDate(clock.getTime(), clock.getTimeZone());
    return t('scanner.defaultName', {
      date: formatDate(toIsoDate(now)),
      time: formatTime(now.getHours(), now.getMinutes()),
    });
  };
}
