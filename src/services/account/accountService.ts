import { Mutex } from 'async-mutex';

import type { ApiClient } from '@/api/client';
import type { CodeConfirmation, DeviceSession, PasswordChangeRequest } from '@/api/generated';

import type { AttachmentService } from '../attachments/types';
import type { SessionManager } from '../session/sessionManager';
import type { User } from '../session/sessionStorage';
import { isLocalChangeOnly } from '../sync/triggers';
import type { SyncEngine } from '../sync/types';
import type { SessionService } from '../types';

const SIGN_OUT_TIMEOUT_MS = 5_000;

/** What exists only on this phone. */
export interface UnsentWork {
  changeCount: number;
  pdfCount: number;
}

export interface AccountService extends SessionService {
  updateDisplayName(displayName: string): Promise<void>;
  /** The server ends the user's other sessions. */
  changePassword(request: PasswordChangeRequest): Promise<void>;
  /** Resolves to the challenge id. */
  requestEmailVerification(): Promise<string>;
  confirmEmailVerification(confirmation: CodeConfirmation): Promise<void>;
  /** Resolves to the challenge id. */
  requestTwoFactor(): Promise<string>;
  confirmTwoFactor(confirmation: CodeConfirmation): Promise<void>;
  disableTwoFactor(password: string): Promise<void>;
  listDevices(): Promise<DeviceSession[]>;
  signOutDevice(sessionId: string): Promise<void>;
  /** Tries to sync, and resolves to what could not be sent. */
  sendUnsentWork(): Promise<UnsentWork>;
  /** Erases the user's data from this phone, unsent work included. Works offline. */
  signOut(): Promise<void>;
  /** Signs out once the server has accepted the request. */
  requestDeletion(password: string): Promise<void>;
  withdrawDeletion(): Promise<void>;
}

interface Dependencies {
  api: Pick<ApiClient, 'sdk'>;
  session: Pick<SessionManager, 'end' | 'updateUser'>;
  sync: Pick<SyncEngine, 'addTask' | 'store' | 'synchronize'>;
  attachments: Pick<AttachmentService, 'countUnsentPdfs'>;
}

export function createAccountService({ api: { sdk }, session, sync, attachments }: Dependencies): AccountService {
  // Keeps a slow refresh from overwriting the result of a later action.
  const mutex = new Mutex();
  let removeSyncTask: (() => void) | undefined;

  function applyUserRequest(sendRequest: () => Promise<{ data: User }>): Promise<void> {
    return mutex.runExclusive(async () => session.updateUser((await sendRequest()).data));
  }

  return {
    async start() {
      removeSyncTask = sync.addTask(async ({ triggers, signal }) => {
        if (isLocalChangeOnly(triggers)) return;
        await applyUserRequest(() => sdk.getCurrentUser({ signal }));
      });
    },
    stop: async () => removeSyncTask?.(),
    // The session manager stores and removes the profile together with the token.
    clearData: async () => undefined,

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
      return { changeCount: sync.store.getState().pendingChangeCount, pdfCount: await attachments.countUnsentPdfs() };
    },
    // Without a connection the token is only deleted from the phone, and the session stays listed until it expires.
    signOut: () => session.end('signedOut', () => sdk.signOut({ timeout: SIGN_OUT_TIMEOUT_MS }).catch(() => undefined)),
    async requestDeletion(password) {
      // A withdrawal can only bring back what the server has.
      await sync.synchronize();
      await session.end('deletionRequested', () => sdk.requestDeletion({ body: { password } }));
    },
    withdrawDeletion: () => applyUserRequest(() => sdk.withdrawDeletion()),
  };
}
