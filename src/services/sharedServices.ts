import type { ApiClient } from '@/api/client';
import type { Platform } from '@/platform/types';

import type { AppLockService } from './appLock/appLockService';
import type { AuthService } from './auth/authService';
import type { TokenRevoker } from './auth/tokenRevoker';
import type { LaunchIntentService } from './launchIntents/launchIntentService';
import type { SessionManager } from './session/sessionManager';
import type { SettingsService } from './settings/settingsService';
import type { JsonStore } from './storage/jsonStore';
import type { TodayService } from './today/todayService';

/** The services that live as long as the process. A user's services are built from them. */
export interface SharedServices {
  platform: Platform;
  api: ApiClient;
  jsonStore: JsonStore;
  today: TodayService;
  settings: SettingsService;
  session: SessionManager;
  auth: AuthService;
  tokenRevoker: TokenRevoker;
  appLock: AppLockService;
  launchIntents: LaunchIntentService;
}
