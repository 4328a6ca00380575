import { TZDate } from '@date-fns/tz';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { toIsoDate } from '@/domain/dates';
import type { IsoDate } from '@/domain/item';
import type { Platform } from '@/platform/types';

// Each full minute covers midnight, and also a change of zone or clock, for which no event exists.
const REFRESH_INTERVAL_MS = 60_000;

export interface TodayState {
  today: IsoDate;
  timeZone: string;
}

export interface TodayService {
  /** Notifies its subscribers only when the date or the zone has changed. */
  store: StoreApi<TodayState>;
  refresh(): void;
  /** Refreshes at midnight and on foreground from now on. */
  start(): void;
  stop(): void;
}

export function createTodayService({ platform }: { platform: Pick<Platform, 'clock' | 'appState'> }): TodayService {
  const store = createStore<TodayState>(readClock);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;

  function readClock(): TodayState {
    const timeZone = platform.clock.getTimeZone();
    return { today: toIsoDate(new TZDate(platform.clock.getTime(), timeZone)), timeZone };
  }

  function refresh(): void {
    const state = readClock();
    if (!shallow(state, store.getState())) store.setState(state);
  }

  function refreshRepeatedly(): void {
    refresh();
    clearTimeout(timer);
    timer = setTimeout(refreshRepeatedly, REFRESH_INTERVAL_MS - (platform.clock.getTime() % REFRESH_INTERVAL_MS));
  }

  return {
    store,
    refresh,
    start() {
      refreshRepeatedly();
      unsubscribe ??= platform.appState.addListener((status) => status === 'active' && refreshRepeatedly());
    },
    stop() {
      clearTimeout(timer);
      unsubscribe?.();
      unsubscribe = undefined;
    },
  };
}
