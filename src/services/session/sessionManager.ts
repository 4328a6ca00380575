import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import type { Platform } from '@/platform/types';

import type { AppLockService } from '../appLock/appLockService';
import type { JsonStore } from '../storage/jsonStore';
import type { ErasureScope } from '../types';
import { LOCAL_USER_ID } from './localProfile';
import { createSessionStorage, type Credentials, type User } from './sessionStorage';
import type { UserSession } from './userSession';

const ERASURE_SCOPES = {
  signedOut: 'all',
  deletionRequested: 'all',
  accountErased: 'all',
  revoked: 'synced',
  expired: 'none',
  serverRestored: 'none',
  movingAccount: 'none',
  sessionCorrupt: 'none',
} as const satisfies Record<string, ErasureScope>;

export type SignOutReason = keyof typeof ERASURE_SCOPES;

/** Any other code of a 401 means `expired`. */
const REASONS_BY_ERROR_CODE: Record<string, SignOutReason> = {
  session_revoked: 'revoked',
  deletion_requested: 'deletionRequested',
  account_erased: 'accountErased',
  server_restored: 'serverRestored',
};

export interface SessionState<Services = unknown> {
  /** `failed` means that the keychain or the database could not be opened; `restore` tries again. */
  status: 'loading' | 'signedOut' | 'signedIn' | 'failed';
  /** Null in the local profile, whose `status` is `signedIn` too. */
  user: User | null;
  userServices: Services | null;
  /** The account or the local profile was created for this session, and has nothing to download or to move. */
  isNewProfile: boolean;
  /** Why the previous session ended, while `status` is `signedOut`. `serverRestored` outlives the process. */
  signOutReason: SignOutReason | null;
  /** The cause of `failed`. */
  error: unknown;
}

export interface SessionManager {
  /** Opens the stored session without using the network. Does nothing while one is open, and never rejects. */
  restore(): Promise<void>;
  /** Stores the credentials that the server issued and opens their session. An open local profile becomes movable. */
  startSession(credentials: Credentials, options?: { isNewAccount: boolean }): Promise<void>;
  /** Opens the profile that has no account. */
  startLocalSession(): Promise<void>;
  /**
   * Ends the session once `revokeToken` resolves, and keeps it if that rejects. The 401 that the revocation causes
   * does not replace `reason`.
   */
  endSession(reason: SignOutReason, revokeToken?: () => Promise<unknown>): Promise<void>;
  /** Ignores a user other than the signed-in one. */
  updateUser(user: User): Promise<void>;
  /** Stops the services and closes the database, keeping the credentials and the data for the next `restore`. */
  suspendSession(): Promise<void>;
}

interface Dependencies<Services> {
  platform: Pick<Platform, 'secureStore' | 'logger'>;
  jsonStore: JsonStore;
  api: Pick<ApiClient, 'events' | 'getToken' | 'setToken'>;
  appLock: Pick<AppLockService, 'selectUser' | 'unlock'>;
  openUserSession(userId: string): Promise<UserSession<Services>>;
}

interface OpenOptions {
  /** The user has just entered the account's password. */
  isAuthenticated?: boolean;
  isCreated?: boolean;
}

const INITIAL_STATE: SessionState<never> = {
  status: 'loading',
  user: null,
  userServices: null,
  isNewProfile: false,
  signOutReason: null,
  error: null,
};

export function createSessionManager<Services>(
  dependencies: Dependencies<Services>,
): SessionManager & { store: StoreApi<SessionState<Services>> } {
  const { platform, api, appLock, openUserSession } = dependencies;
  const storage = createSessionStorage(dependencies);
  const store = createStore<SessionState<Services>>(() => INITIAL_STATE);
  // The UI and the background task share this manager, and a 401 can arrive at any time.
  const mutex = new Mutex();
  let userSession: UserSession<Services> | null = null;

  const logCleanupFailure = (error: unknown): void => platform.logger.logError('session.cleanup_failed', error);

  function replaceState(state: Partial<SessionState<Services>>): void {
    store.setState({ ...INITIAL_STATE, ...state });
  }

  async function closeUserSession(scope?: ErasureScope): Promise<void> {
    const closingSession = userSession;
    userSession = null;
    await closingSession?.close(scope);
  }

  /** Completes the erasures that a move requested, or that a killed process or a storage error interrupted. */
  async function finishPendingErasures(): Promise<void> {
    for (const [userId, scope] of Object.entries(await storage.loadPendingErasures())) {
      await (await openUserSession(userId)).close(scope);
      await storage.setPendingErasure(userId, undefined);
    }
  }

  async function openProfile(
    credentials: Credentials | null,
    { isAuthenticated, isCreated = false }: OpenOptions,
  ): Promise<void> {
    const userId = credentials?.user.id ?? LOCAL_USER_ID;
    const isNewProfile = isCreated && Object.keys(await storage.loadMovableProfiles()).length === 0;
    // An erasure that failed again must not run later and take this session's unsent work.
    await storage.setPendingErasure(userId, undefined);
    await storage.setMovableProfile(userId, undefined);
    await appLock.selectUser(userId);
    if (isAuthenticated) appLock.unlock();
    api.setToken(credentials?.token ?? null);
    userSession = await openUserSession(userId);
    await userSession.start();
    replaceState({
      status: 'signedIn',
      user: credentials?.user ?? null,
      userServices: userSession.services,
      isNewProfile,
    });
  }

  async function getSignOutReason(): Promise<SignOutReason | null> {
    if (storage.isUserCorrupt()) return 'sessionCorrupt';
    // A background sync may have ended the session, and the user must learn that their data is still here.
    return (await storage.isServerRestored()) ? 'serverRestored' : store.getState().signOutReason;
  }

  async function openStoredSession(options: OpenOptions = {}): Promise<void> {
    if (userSession) return;
    try {
      await finishPendingErasures().catch(logCleanupFailure);
      const credentials = await storage.loadCredentials();
      if (credentials || (await storage.isLocalProfileActive())) return await openProfile(credentials, options);
      replaceState({ status: 'signedOut', signOutReason: await getSignOutReason() });
    } catch (error) {
      platform.logger.logError('session.open_failed', error);
      api.setToken(null);
      await closeUserSession().catch(logCleanupFailure);
      replaceState({ status: 'failed', error });
    }
  }

  async function startSession(credentials: Credentials, isCreated: boolean): Promise<void> {
    if (await storage.isLocalProfileActive()) await storage.setMovableProfile(LOCAL_USER_ID, { requiredEmail: null });
    await storage.saveCredentials(credentials);
    await storage.setLocalProfileActive(false).catch(logCleanupFailure);
    if (userSession) replaceState({ status: 'loading' });
    await closeUserSession('none').catch(logCleanupFailure);
    await openStoredSession({ isAuthenticated: true, isCreated });
  }

  /** After these reasons the user can return with another user id. A verified address identifies them. */
  async function markProfileMovable(user: User, reason: SignOutReason): Promise<void> {
    // An account without an address cannot be signed in to again.
    const isUnreachable = reason === 'expired' && user.email === null;
    if (reason !== 'serverRestored' && reason !== 'movingAccount' && !isUnreachable) return;
    await storage.setMovableProfile(user.id, { requiredEmail: user.emailVerified ? user.email : null });
  }

  async function endSession(reason: SignOutReason): Promise<void> {
    if (!userSession) return;
    const { user } = store.getState();
    const userId = user?.id ?? LOCAL_USER_ID;
    const scope = ERASURE_SCOPES[reason];
    api.setToken(null);
    if (user) await markProfileMovable(user, reason).catch(logCleanupFailure);
    await storage.setPendingErasure(userId, scope).catch(logCleanupFailure);
    await storage.setServerRestored(reason === 'serverRestored').catch(logCleanupFailure);
    replaceState({ status: 'signedOut', signOutReason: reason });
    await appLock.selectUser(null);
    await Promise.all([storage.removeCredentials(), storage.setLocalProfileActive(false)]).catch(logCleanupFailure);
    await closeUserSession(scope)
      .then(() => storage.setPendingErasure(userId, undefined))
      .catch(logCleanupFailure);
  }

  api.events.on('unauthorized', ({ code }) => {
    const refusedToken = api.getToken();
    void mutex.runExclusive(async () => {
      if (api.getToken() === refusedToken) await endSession(REASONS_BY_ERROR_CODE[code] ?? 'expired');
    });
  });

  return {
    store,
    restore: () => mutex.runExclusive(() => openStoredSession()),
    startSession: (credentials, options) =>
      mutex.runExclusive(() => startSession(credentials, options?.isNewAccount ?? false)),
    startLocalSession: () =>
      mutex.runExclusive(async () => {
        if (userSession) return;
        await storage.setLocalProfileActive(true);
        await openStoredSession({ isCreated: true });
      }),
    endSession: (reason, revokeToken) =>
      mutex.runExclusive(async () => {
        await revokeToken?.();
        await endSession(reason);
      }),
    async updateUser(user) {
      const currentUser = store.getState().user;
      if (currentUser?.id !== user.id || JSON.stringify(currentUser) === JSON.stringify(user)) return;
      store.setState({ user });
      await storage.saveUser(user);
    },
    suspendSession: () =>
      mutex.runExclusive(async () => {
        replaceState({ status: 'loading' });
        await closeUserSession();
      }),
  };
}
