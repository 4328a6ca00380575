import type { StoreApi } from 'zustand/vanilla';

import { createApiClient } from '@/api/client';
import type { Platform } from '@/platform/types';

import { createAppLockService } from './appLock/appLockService';
import { createAuthService } from './auth/authService';
import { createTokenRevoker } from './auth/tokenRevoker';
import { createLaunchIntentService } from './launchIntents/launchIntentService';
import { createUserServices, type UserServices } from './session/createUserServices';
import { createSessionManager, type SessionManager, type SessionState } from './session/sessionManager';
import { createSettingsService } from './settings/settingsService';
import type { SharedServices } from './sharedServices';
import { createJsonStore } from './storage/jsonStore';
import { migrateStoredValues } from './storage/migrateStoredValues';
import { createTodayService } from './today/todayService';

export interface AppServices extends SharedServices {
  /** Its store holds the services of the signed-in user. */
  session: SessionManager & { store: StoreApi<SessionState<UserServices>> };
}

/** The composition root. It needs neither React nor a window. Call `session.restore()` next. */
export async function createAppServices(platform: Platform): Promise<AppServices> {
  const api = createApiClient({ platform });
  const today = createTodayService({ platform });
  const jsonStore = createJsonStore(platform);
  await migrateStoredValues(jsonStore);
  const settings = createSettingsService({ platform, jsonStore });
  const appLock = createAppLockService({ platform, jsonStore, settings });
  const launchIntents = createLaunchIntentService({ platform, settings });
  const session = createSessionManager({
    platform,
    jsonStore,
    api,
    appLock,
    openUserSession: (userId) => createUserServices(services, userId),
  });
  const auth = createAuthService({ platform, api, settings, session });
  const tokenRevoker = createTokenRevoker({ platform, api });
  const services: AppServices = {
    platform,
    api,
    jsonStore,
    today,
    settings,
    session,
    auth,
    tokenRevoker,
    appLock,
    launchIntents,
  };

  await launchIntents.start();
  today.start();
  void tokenRevoker.revokeQueuedTokens();
  return services;
}

const servicesByPlatform = new WeakMap<Platform, Promise<AppServices>>();

/**
 * Returns the one set of services for `platform`. The UI and the background task run in the same JavaScript runtime
 * and must share one database connection. A failed attempt is not cached.
 */
export function getAppServices(platform: Platform): Promise<AppServices> {
  const services =
    servicesByPlatform.get(platform) ??
    createAppServices(platform).catch((error: unknown) => {
      servicesByPlatform.delete(platform);
      throw error;
    });
  servicesByPlatform.set(platform, services);
  return services;
}
