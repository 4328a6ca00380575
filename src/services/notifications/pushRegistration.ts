import type { ApiClient } from '@/api/client';
import type { Platform } from '@/platform/types';

export interface PushRegistration {
  /** Gives the server this device's push token, once per launch. It never rejects; the next call tries again. */
  registerDevice(): Promise<void>;
}

export interface PushRegistrationDependencies {
  platform: Pick<Platform, 'push' | 'logger'>;
  api: Pick<ApiClient, 'sdk' | 'getToken'>;
}

export function createPushRegistration({ platform, api }: PushRegistrationDependencies): PushRegistration {
  let registration: Promise<void> | null = null;

  async function sendToken(): Promise<void> {
    const sessionToken = api.getToken();
    const pushToken = await platform.push.registerToken();
    // iOS can take arbitrarily long to answer, and the session may have ended meanwhile.
    if (pushToken !== null && api.getToken() === sessionToken) await api.sdk.registerPushToken({ body: pushToken });
  }

  return {
    registerDevice() {
      registration ??= sendToken().catch((error: unknown) => {
        platform.logger.logError('push.registration_failed', error);
        registration = null;
      });
      return registration;
    },
  };
}
