import { TZDate } from '@date-fns/tz';
import { useStore } from 'zustand';

import { useAppServices, useUserServices } from '@/context/ServicesContext';
import { toIsoDate } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';

/** The wall-clock time of the last completed sync in the phone's current zone, or null before the first one. */
export function useLastSyncTime(): { date: IsoDate; hour: number; minute: number } | null {
  const timeZone = useStore(useAppServices().today.store, (state) => state.timeZone);
  const lastSyncedAt = useStore(useUserServices().sync.store, (state) => state.lastSyncedAt);
  if (lastSyncedAt === null) return null;
  const time = new TZDate(Date.parse(lastSyncedAt), timeZone);
  return { date: toIsoDate(time), hour: time.getHours(), minute: time.getMinutes() };
}
