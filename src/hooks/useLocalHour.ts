import { TZDate } from '@date-fns/tz';
import { useSyncExternalStore } from 'react';

import { useAppServices } from '@/context/ServicesContext';

/** The hour in the phone's zone, read again on each render and when the app returns to the foreground. */
export function useLocalHour(): number {
  const { clock, appState } = useAppServices().platform;
  return useSyncExternalStore(appState.addListener, () => new TZDate(clock.getTime(), clock.getTimeZone()).getHours());
}
