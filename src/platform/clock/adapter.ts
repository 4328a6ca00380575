import { getCalendars } from 'expo-localization';

import type { Clock } from './types';

export function createClockAdapter(): Clock {
  return {
    getTime: () => Date.now(),
    // Hermes can keep the previous zone after travel, so the zone comes from the operating system.
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  };
}
