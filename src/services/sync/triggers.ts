import type { SyncTrigger } from './types';

/** Whether a run only sends this phone's edits, so that nothing else on the server needs reading again. */
export function isLocalChangeOnly(triggers: ReadonlySet<SyncTrigger>): boolean {
  return triggers.size === 1 && triggers.has('localChange');
}
