import { Mutex } from 'async-mutex';

import { ApiError } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { Platform } from '@/platform/types';

const STORAGE_KEY = 'tokensToRevoke';
const REQUEST_TIMEOUT_MS = 5_000;

/** Ends sessions on the server. A token whose request fails waits in the keychain, where only this service reads it. */
export interface TokenRevoker {
  /** Never rejects, so that a sign-out works offline. */
  revokeCurrentToken(): Promise<void>;
  /** Repeats the failed requests. Also runs on each reconnect and foreground. Never rejects. */
  revokeQueuedTokens(): Promise<void>;
}

interface Dependencies {
  platform: Pick<Platform, 'secureStore' | 'network' | 'appState' | 'logger'>;
  api: Pick<ApiClient, 'sdk' | 'getToken'>;
}

export function createTokenRevoker({ platform, api }: Dependencies): TokenRevoker {
  const { secureStore, network, appState, logger } = platform;
  const mutex = new Mutex();

  async function loadQueuedTokens(): Promise<string[]> {
    const json = await secureStore.getItem(STORAGE_KEY);
    try {
      return JSON.parse(json ?? '[]');
    } catch (error) {
      // The sessions of a truncated list expire by themselves.
      logger.logError('auth.token_queue_corrupt', error);
      await secureStore.removeItem(STORAGE_KEY);
      return [];
    }
  }

  function saveQueuedTokens(tokens: string[]): Promise<void> {
    return tokens.length === 0
      ? secureStore.removeItem(STORAGE_KEY)
      : secureStore.setItem(STORAGE_KEY, JSON.stringify(tokens));
  }

  /** Resolves to true when the server no longer accepts `token`. */
  async function tryRevokeToken(token: string): Promise<boolean> {
    try {
      await api.sdk.signOut({ auth: token, timeout: REQUEST_TIMEOUT_MS });
      return true;
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) return true;
      logger.logError('auth.token_revocation_failed', error);
      return false;
    }
  }

  function runQueueOperation(operation: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(operation).catch((error: unknown) => logger.logError('auth.token_queue_failed', error));
  }

  function revokeQueuedTokens(): Promise<void> {
    return runQueueOperation(async () => {
      const tokens = await loadQueuedTokens();
      const remainingTokens: string[] = [];
      for (const token of tokens) if (!(await tryRevokeToken(token))) remainingTokens.push(token);
      if (remainingTokens.length < tokens.length) await saveQueuedTokens(remainingTokens);
    });
  }

  network.addListener((isConnected) => {
    if (isConnected) void revokeQueuedTokens();
  });
  appState.addListener((status) => {
    if (status === 'active') void revokeQueuedTokens();
  });

  return {
    revokeQueuedTokens,
    async revokeCurrentToken() {
      const token = api.getToken();
      if (token === null || (await tryRevokeToken(token))) return;
      await runQueueOperation(async () => saveQueuedTokens([...(await loadQueuedTokens()), token]));
    },
  };
}
