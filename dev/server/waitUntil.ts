import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `getValue` until it returns a truthy value. `description` names the awaited condition in the error. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value | undefined | false>,
  timeoutMs = 30_000,
): Promise<Value> {
  for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += POLL_INTERVAL_MS) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
