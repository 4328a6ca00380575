/**
 * How much of a user's data leaves the phone when their session ends.
 * - `none`: the session expired, so everything waits for the same user's next sign-in.
 * - `synced`: the session was revoked, so only unsent work is kept.
 * - `all`: the user signed out.
 */
export type ErasureScope = 'none' | 'synced' | 'all';

/** A service whose lifetime is the signed-in user's session. */
export interface SessionService {
  /** Subscribes to events and starts background work. */
  start(): Promise<void>;
  /** Removes subscriptions and timers, and resolves when work in progress has ended. */
  stop(): Promise<void>;
  /** Runs after `stop` when the session ends, while the database is still open. */
  clearData(scope: ErasureScope): Promise<void>;
}
