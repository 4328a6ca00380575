import { type ApiClient, createApiClient } from '@/api/client';
import type { Platform } from '@/platform/types';

import { type AppLockService, createAppLockService } from './appLock/appLockService';
import { type AuthService, createAuthService } from './auth/authService';
import { createTokenRevoker, type TokenRevoker } from './auth/tokenRevoker';
import { createLaunchIntentService, type LaunchIntentService } from './launchIntents/launchIntentService';
import { createUserServices } from './session/createUserServices';
import { createSessionManager, type SessionManager } from './session/sessionManager';
import { createSettingsService, type SettingsService } from './settings/settingsService';
import { createTodayService, type TodayService } from './today/todayService';

/** The services that live as long as the process. `session` holds those of the signed-in user. */
export interface AppServices {
  platform: Platform;
  api: ApiClient;
  today: TodayService;
  settings: SettingsService;
  session: SessionManager;
  auth: AuthService;
  tokenRevoker: TokenRevoker;
  appLock: AppLockService;
  launchIntents: LaunchIntentService;
}

/** The composition root. It needs neither React nor a window. Call `session.restore()` next. */
export async function createAppServices(platform: Platform): Promise<AppServices> {
  const api = createApiClient({ platform });
  const today = createTodayService({ platform });
  const settings = await createSettingsService({ platform });
  const appLock = await createAppLockService({ platform, settings });
  const launchIntents = createLaunchIntentService({ platform, settings });
  const session = createSessionManager({
    platform,
    api,
    openUserSession: (userId) => createUserServices(services, userId),
  });
  const auth = createAuthService({ platform, api, settings, session, appLock });
  const tokenRevoker = createTokenRevoker({ platform, api });
  const services: AppServices = { platform, api, today, settings, session, auth, tokenRevoker, appLock, launchIntents };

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
