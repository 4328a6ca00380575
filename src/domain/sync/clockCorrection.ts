import type { QueuedChange } from './types';

/** The `Date` header has a resolution of one second and spends time in transit, so a smaller difference is noise. */
export const CLOCK_TOLERANCE_MS = 5_000;

interface ClockState {
  /** The server's clock minus the phone's, as just measured. */
  offsetMs: number;
  serverTime: number;
}

/**
 * Stamps one item's queued changes again after the phone's clock was set. An edit was made either before or after
 * that, so it gets the later of its two possible times that is not in the future. The changes keep their order, and
 * stay after `baseTime`, the time of the values that the user saw.
 */
export function correctTimestamps(changes: QueuedChange[], baseTime: number, clock: ClockState): QueuedChange[] {
  let previousTime = baseTime;
  return changes.map((change) => {
    if (change.deviceTime === null) return change;
    const pastTimes = [Date.parse(change.updatedAt), change.deviceTime + clock.offsetMs].filter(
      (time) => time <= clock.serverTime + CLOCK_TOLERANCE_MS,
    );
    previousTime = Math.max(previousTime + 1, ...(pastTimes.length > 0 ? pastTimes : [clock.serverTime]));
    return { ...change, updatedAt: new Date(previousTime).toISOString() };
  });
}
