import type { ApiClient } from '@/api/client';
import type { ChallengeResponse, CodeConfirmation, SessionResponse } from '@/api/generated';
import { isResponseLost, RECONCILIATION_TIMEOUT_MS, sendAndReconcile } from '@/api/reconcile';
import type { Platform } from '@/platform/types';

import type { SessionManager } from '../session/sessionManager';
import type { SettingsService } from '../settings/settingsService';

interface Login {
  email: string;
  password: string;
}

/**
 * The requests that need no session. Each one that the server answers with a token opens the session. A method that
 * resolves to a challenge has not signed in yet, and one that resolves to null has.
 */
export interface AuthService {
  signUp(fields: Login & { displayName: string }): Promise<void>;
  signIn(login: Login): Promise<ChallengeResponse | null>;
  verifySignInCode(confirmation: CodeConfirmation): Promise<void>;
  /** Serves a challenge of any purpose. The challenge keeps its id. */
  resendCode(challengeId: string): Promise<ChallengeResponse>;
  /** Resolves to a challenge whether or not `email` has an account. */
  requestPasswordReset(email: string): Promise<ChallengeResponse>;
  resetPassword(fields: CodeConfirmation & { email: string; newPassword: string }): Promise<ChallengeResponse | null>;
}

interface Dependencies {
  platform: Pick<Platform, 'device'>;
  api: Pick<ApiClient, 'sdk'>;
  settings: Pick<SettingsService, 'getLocalizer'>;
  session: Pick<SessionManager, 'startSession'>;
}

type SignInResponse = SessionResponse | ChallengeResponse;

export function createAuthService({ platform, api: { sdk }, settings, session }: Dependencies): AuthService {
  const deviceFields = { deviceName: platform.device.name, platform: platform.device.os };

  async function sendSignIn({ email, password }: Login, options?: { timeout: number }): Promise<SignInResponse> {
    const body = { email, password, ...deviceFields, locale: settings.getLocalizer().language };
    return (await sdk.signIn({ body, ...options })).data;
  }

  const probeLogin = (login: Login): Promise<SignInResponse> =>
    sendSignIn(login, { timeout: RECONCILIATION_TIMEOUT_MS });

  async function completeSignIn(response: SignInResponse): Promise<ChallengeResponse | null> {
    if ('challengeId' in response) return response;
    await session.startSession(response);
    return null;
  }

  return {
    async signUp(fields) {
      const body = { ...fields, ...deviceFields, locale: settings.getLocalizer().language };
      const credentials = await sendAndReconcile(
        async () => (await sdk.signUp({ body })).data,
        async (error) => {
          const response = isResponseLost(error) ? await probeLogin(fields) : null;
          return response && 'token' in response ? response : null;
        },
      );
      await session.startSession(credentials, { isNewAccount: true });
    },
    signIn: async (login) => completeSignIn(await sendSignIn(login)),
    async verifySignInCode(confirmation) {
      const { data } = await sdk.verifySignInCode({ body: confirmation });
      await session.startSession(data);
    },
    resendCode: async (challengeId) => (await sdk.resendCode({ body: { challengeId } })).data,
    requestPasswordReset: async (email) => (await sdk.requestPasswordReset({ body: { email } })).data,
    async resetPassword({ email, ...confirmation }) {
      const response = await sendAndReconcile<SignInResponse>(
        async () => (await sdk.confirmPasswordReset({ body: { ...confirmation, ...deviceFields } })).data,
        async (error) =>
          isResponseLost(error) || error.code === 'challenge_not_found'
            ? probeLogin({ email, password: confirmation.newPassword })
            : null,
      );
      return completeSignIn(response);
    },
  };
}
