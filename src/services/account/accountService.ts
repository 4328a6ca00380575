import { Mutex } from 'async-mutex';

import type { ApiClient } from '@/api/client';
import type { CodeConfirmation, DeviceSession, PasswordChangeRequest } from '@/api/generated';

import type { AttachmentService } from '../attachments/types';
import type { TokenRevoker } from '../auth/tokenRevoker';
import type { SessionManager } from '../session/sessionManager';
import type { User } from '../session/sessionStorage';
import type { SettingsService } from '../settings/settingsService';
import type { SyncEngine } from '../sync/types';

/** What exists only on this phone. */
export interface UnsentWork {
  changeCount: number;
  pdfCount: number;
}

/** A method that resolves to the user has also stored it as the session's profile. */
export interface AccountService {
  refreshUser(signal: AbortSignal): Promise<User>;
  updateDisplayName(displayName: string): Promise<User>;
  /** The server ends the user's other sessions. */
  changePassword(request: PasswordChangeRequest): Promise<void>;
  /** Resolves to the challenge id. */
  requestEmailVerification(): Promise<string>;
  confirmEmailVerification(confirmation: CodeConfirmation): Promise<User>;
  /** Resolves to the challenge id. */
  requestTwoFactor(): Promise<string>;
  confirmTwoFactor(confirmation: CodeConfirmation): Promise<User>;
  disableTwoFactor(password: string): Promise<User>;
  listDevices(): Promise<DeviceSession[]>;
  signOutDevice(sessionId: string): Promise<void>;
  /** Tries to sync, and resolves to what could not be sent, or to null when everything was. */
  sendUnsentWork(): Promise<UnsentWork | null>;
  /** Erases the user's data from this phone, unsent work included. Works offline. */
  signOut(): Promise<void>;
  /** Signs out once the server has accepted the request. Unsent work is erased, and no withdrawal brings it back. */
  requestDeletion(password: string): Promise<void>;
  withdrawDeletion(): Promise<User>;
}

interface Dependencies {
  api: Pick<ApiClient, 'sdk'>;
  session: Pick<SessionManager, 'endSession' | 'updateUser'>;
  settings: Pick<SettingsService, 'getStored'>;
  tokenRevoker: Pick<TokenRevoker, 'revokeCurrentToken'>;
  sync: Pick<SyncEngine, 'store' | 'synchronize'>;
  attachments: Pick<AttachmentService, 'countUnsentPdfs' | 'countUnsentChanges' | 'waitForUploads'>;
}

export function createAccountService(dependencies: Dependencies): AccountService {
  const { api, session, settings, tokenRevoker, sync, attachments } = dependencies;
  const { sdk } = api;
  // Keeps a slow refresh from overwriting the result of a later action.
  const mutex = new Mutex();

  function applyUserRequest(sendRequest: () => Promise<{ data: User }>): Promise<User> {
    return mutex.runExclusive(async () => {
      const { data: user } = await sendRequest();
      await session.updateUser(user);
      return user;
    });
  }

  return {
    refreshUser: (signal) => applyUserRequest(() => sdk.getCurrentUser({ signal })),
    updateDisplayName: (displayName) => applyUserRequest(() => sdk.updateCurrentUser({ body: { displayName } })),
    async changePassword(body) {
      await sdk.changePassword({ body });
    },
    requestEmailVerification: async () => (await sdk.requestEmailVerification()).data.challengeId,
    confirmEmailVerification: (body) => applyUserRequest(() => sdk.confirmEmailVerification({ body })),
    requestTwoFactor: async () => (await sdk.requestTwoFactor()).data.challengeId,
    confirmTwoFactor: (body) => applyUserRequest(() => sdk.confirmTwoFactor({ body })),
    disableTwoFactor: (password) => applyUserRequest(() => sdk.disableTwoFactor({ body: { password } })),
    listDevices: async () => (await sdk.listSessions()).data,
    async signOutDevice(sessionId) {
      await sdk.revokeSession({ path: { sessionId } });
    },
    async sendUnsentWork() {
      await sync.synchronize();
      await attachments.waitForUploads();
      const changeCount =
        sync.store.getState().pendingChangeCount +
        (await attachments.countUnsentChanges()) +
        Object.keys(settings.getStored().pendingChanges).length;
      const pdfCount = await attachments.countUnsentPdfs();
      return changeCount + pdfCount === 0 ? null : { changeCount, pdfCount };
    },
    signOut: () => session.endSession('signedOut', tokenRevoker.revokeCurrentToken),
    requestDeletion: (password) =>
      session.endSession('deletionRequested', () => sdk.requestDeletion({ body: { password } })),
    withdrawDeletion: () => applyUserRequest(() => sdk.withdrawDeletion()),
  };
}
