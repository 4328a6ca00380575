import type { Clock } from '@/platform/clock/types';

export interface FakeClock extends Clock {
  /** Stops the clock at `time` (milliseconds or an ISO timestamp). */
  setTime(time: number | string): void;
  /** Moves the clock, stopped or running; a negative value makes it slow. */
  advanceTime(durationMs: number): void;
  setTimeZone(timeZone: string): void;
}

/** Follows `Date.now()`, and so Jest's and Playwright's fake timers, until `setTime` stops it. */
export function createFakeClock(initialTimeZone = 'UTC'): FakeClock {
  let stoppedTime: number | null = null;
  let offsetMs = 0;
  let timeZone = initialTimeZone;
  return {
    getTime: () => (stoppedTime ?? Date.now()) + offsetMs,
    getTimeZone: () => timeZone,
    setTime(time) {
      stoppedTime = new Date(time).getTime();
      offsetMs = 0;
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },
  };
}
