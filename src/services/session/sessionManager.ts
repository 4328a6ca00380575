import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import type { Platform } from '@/platform/types';

import type { ErasureScope } from '../types';
import type { UserServices } from './createUserServices';
import { createSessionStorage, type Credentials, type User } from './sessionStorage';
import type { UserSession } from './userSession';

export type SignOutReason = 'signedOut' | 'expired' | 'revoked' | 'deletionRequested';

const ERASURE_SCOPES: Record<SignOutReason, ErasureScope> = {
  signedOut: 'all',
  expired: 'none',
  revoked: 'synced',
  deletionRequested: 'all',
};

export interface SessionState {
  /** `failed` means that the keychain or the database could not be opened; `restore` tries again. */
  status: 'loading' | 'signedOut' | 'signedIn' | 'failed';
  user: User | null;
  userServices: UserServices | null;
  /** Why the previous session of this process ended, while `status` is `signedOut`. */
  signOutReason: SignOutReason | null;
  /** The cause of `failed`. */
  error: unknown;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  /** Opens the stored session without using the network. Does nothing while one is open, and never rejects. */
  restore(): Promise<void>;
  /** Stores the credentials that the server issued and opens their session. */
  begin(credentials: Credentials): Promise<void>;
  /**
   * Ends the session once `revokeToken` resolves, and keeps it if that rejects. The 401 that the revocation causes
   * does not replace `reason`.
   */
  end(reason: SignOutReason, revokeToken: () => Promise<unknown>): Promise<void>;
  /** Ignores a user other than the signed-in one. */
  updateUser(user: User): Promise<void>;
  /** Stops the services and closes the database, keeping the credentials and the data for the next `restore`. */
  close(): Promise<void>;
}

interface Dependencies {
  platform: Pick<Platform, 'secureStore' | 'keyValueStore'>;
  api: Pick<ApiClient, 'events' | 'getToken' | 'setToken'>;
  openUserSession(userId: string): Promise<UserSession<UserServices>>;
}

const INITIAL_STATE: SessionState = {
  status: 'loading',
  user: null,
  userServices: null,
  signOutReason: null,
  error: null,
};

function logCleanupFailure(error: unknown): void {
  console.error('Session cleanup failed', error);
}

export function createSessionManager({ platform, api, openUserSession }: Dependencies): SessionManager {
  const storage = createSessionStorage(platform);
  const store = createStore<SessionState>(() => INITIAL_STATE);
  // The UI and the background task share this manager, and a 401 can arrive at any time.
  const mutex = new Mutex();
  let userSession: UserSession<UserServices> | null = null;

  function replaceState(state: Partial<SessionState>): void {
    store.setState({ ...INITIAL_STATE, ...state });
  }

  async function closeUserSession(scope?: ErasureScope): Promise<void> {
    const closingSession = userSession;
    userSession = null;
    await closingSession?.close(scope);
  }

  /** Completes the erasures that a killed process or a storage error interrupted. */
  async function finishPendingErasures(): Promise<void> {
    for (const [userId, scope] of Object.entries(await storage.loadPendingErasures())) {
      await (await openUserSession(userId)).close(scope);
      await storage.setPendingErasure(userId, undefined);
    }
  }

  async function openStoredSession(): Promise<void> {
    if (userSession) return;
    try {
      await finishPendingErasures().catch(logCleanupFailure);
      const credentials = await storage.loadCredentials();
      if (!credentials) return store.setState({ status: 'signedOut', error: null });

      const { token, user } = credentials;
      // An erasure that failed again must not run later and take this session's unsent work.
      if (user.id in (await storage.loadPendingErasures())) await storage.setPendingErasure(user.id, undefined);
      api.setToken(token);
      userSession = await openUserSession(user.id);
      await userSession.start();
      replaceState({ status: 'signedIn', user, userServices: userSession.services });
    } catch (error) {
      api.setToken(null);
      await closeUserSession().catch(logCleanupFailure);
      replaceState({ status: 'failed', error });
    }
  }

  async function endSession(reason: SignOutReason): Promise<void> {
    const { user } = store.getState();
    if (!user) return;
    const scope = ERASURE_SCOPES[reason];
    api.setToken(null);
    await storage.setPendingErasure(user.id, scope).catch(logCleanupFailure);
    replaceState({ status: 'signedOut', signOutReason: reason });
    await storage.removeCredentials().catch(logCleanupFailure);
    await closeUserSession(scope)
      .then(() => storage.setPendingErasure(user.id, undefined))
      .catch(logCleanupFailure);
  }

  api.events.on('unauthorized', ({ code }) => {
    const refusedToken = api.getToken();
    void mutex.runExclusive(async () => {
      if (api.getToken() === refusedToken) await endSession(code === 'session_revoked' ? 'revoked' : 'expired');
    });
  });

  return {
    store,
    restore: () => mutex.runExclusive(openStoredSession),
    begin: (credentials) =>
      mutex.runExclusive(async () => {
        await closeUserSession();
        await storage.saveCredentials(credentials);
        await openStoredSession();
      }),
    end: (reason, revokeToken) =>
      mutex.runExclusive(async () => {
        await revokeToken();
        await endSession(reason);
      }),
    async updateUser(user) {
      const currentUser = store.getState().user;
      if (currentUser?.id !== user.id || JSON.stringify(currentUser) === JSON.stringify(user)) return;
      store.setState({ user });
      await storage.saveUser(user);
    },
    close: () =>
      mutex.runExclusive(async () => {
        replaceState({ status: 'loading' });
        await closeUserSession();
      }),
  };
}
