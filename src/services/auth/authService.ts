import type { ApiClient } from '@/api/client';
import type { CodeConfirmation } from '@/api/generated';
import type { Platform } from '@/platform/types';

import type { SessionManager } from '../session/sessionManager';
import type { SettingsService } from '../settings/settingsService';

/** The requests that need no session. Each one that the server answers with a token opens the session. */
export interface AuthService {
  signUp(fields: { displayName: string; email: string; password: string }): Promise<void>;
  /** Resolves to the id of the challenge that 2FA requires, or to null when the user is signed in. */
  signIn(fields: { email: string; password: string }): Promise<string | null>;
  verifySignInCode(confirmation: CodeConfirmation): Promise<void>;
  /** Serves a challenge of any purpose. The challenge keeps its id. */
  resendCode(challengeId: string): Promise<void>;
  /** Resolves to a challenge id whether or not `email` has an account. */
  requestPasswordReset(email: string): Promise<string>;
  resetPassword(confirmation: CodeConfirmation & { newPassword: string }): Promise<void>;
}

interface Dependencies {
  platform: Pick<Platform, 'device'>;
  api: Pick<ApiClient, 'sdk'>;
  settings: Pick<SettingsService, 'getLocalizer'>;
  session: Pick<SessionManager, 'startSession'>;
}

export function createAuthService({ platform, api: { sdk }, settings, session }: Dependencies): AuthService {
  const deviceFields = { deviceName: platform.device.name, platform: platform.device.os };

  return {
    async signUp(fields) {
      const locale = settings.getLocalizer().language;
      const { data } = await sdk.signUp({ body: { ...fields, ...deviceFields, locale } });
      await session.startSession(data, { isNewAccount: true });
    },
    async signIn(fields) {
      const locale = settings.getLocalizer().language;
      const { data } = await sdk.signIn({ body: { ...fields, ...deviceFields, locale } });
      if ('challengeId' in data) return data.challengeId;
      await session.startSession(data);
      return null;
    },
    async verifySignInCode(confirmation) {
      const { data } = await sdk.verifySignInCode({ body: confirmation });
      await session.startSession(data);
    },
    async resendCode(challengeId) {
      await sdk.resendCode({ body: { challengeId } });
    },
    async requestPasswordReset(email) {
      const { data } = await sdk.requestPasswordReset({ body: { email } });
      return data.challengeId;
    },
    async resetPassword(confirmation) {
      const { data } = await sdk.confirmPasswordReset({ body: { ...confirmation, ...deviceFields } });
      await session.startSession(data);
    },
  };
}
