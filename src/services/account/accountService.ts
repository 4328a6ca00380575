import { Mutex } from 'async-mutex';

import type { ApiClient } from '@/api/client';
import type {
  ChallengeResponse,
  CodeConfirmation,
  DeviceSession,
  EmailChangeRequest,
  PasswordChangeRequest,
} from '@/api/generated';
import { isResponseLost, RECONCILIATION_TIMEOUT_MS, repeatAfterLostResponse, sendAndReconcile } from '@/api/reconcile';

import type { AttachmentService } from '../attachments/types';
import type { TokenRevoker } from '../auth/tokenRevoker';
import type { ItemService } from '../items/types';
import type { SessionManager } from '../session/sessionManager';
import type { User } from '../session/sessionStorage';
import type { SettingsService } from '../settings/settingsService';
import type { SyncEngine } from '../sync/types';

// A stalled connection must not hold up a sign-out. The sync continues, and the user is told what is unsent.
const UNSENT_WORK_TIMEOUT_MS = 5_000;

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
  requestEmailVerification(): Promise<ChallengeResponse>;
  confirmEmailVerification(confirmation: CodeConfirmation): Promise<User>;
  /** Mails a code to the new address. */
  requestEmailChange(request: EmailChangeRequest): Promise<ChallengeResponse>;
  confirmEmailChange(confirmation: CodeConfirmation, newEmail: string): Promise<User>;
  requestTwoFactor(): Promise<ChallengeResponse>;
  confirmTwoFactor(confirmation: CodeConfirmation): Promise<User>;
  disableTwoFactor(password: string): Promise<User>;
  listDevices(): Promise<DeviceSession[]>;
  signOutDevice(sessionId: string): Promise<void>;
  /** Tries to sync, and resolves to what could not be sent, or to null when everything was. */
  sendUnsentWork(): Promise<UnsentWork | null>;
  /** Erases the user's data from this phone, unsent work included. Works offline. */
  signOut(): Promise<void>;
  /** Downloads every PDF, then signs out and keeps the data, which the next sign-in offers to move. */
  signOutToMoveItems(): Promise<void>;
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
  attachments: Pick<
    AttachmentService,
    'countUnsentPdfs' | 'countUnsentChanges' | 'waitForUploads' | 'downloadItemAttachments'
  >;
  items: Pick<ItemService, 'listItems'>;
}

async function waitWithTimeout(operation: Promise<unknown>, timeoutMs: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, timeoutMs)));
  await Promise.race([operation, timeout]).finally(() => clearTimeout(timer));
}

export function createAccountService(dependencies: Dependencies): AccountService {
  const { api, session, settings, tokenRevoker, sync, attachments, items } = dependencies;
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

  /** A code works once, so only the profile can tell whether an attempt that got no answer has used it. */
  function applyCodeRequest(
    sendRequest: () => Promise<{ data: User }>,
    hasTakenEffect: (user: User) => boolean,
  ): Promise<User> {
    return applyUserRequest(() =>
      sendAndReconcile(sendRequest, async (error) => {
        if (!isResponseLost(error) && error.code !== 'challenge_not_found') return null;
        const response = await sdk.getCurrentUser({ timeout: RECONCILIATION_TIMEOUT_MS });
        return hasTakenEffect(response.data) ? response : null;
      }),
    );
  }

  return {
    refreshUser: (signal) => applyUserRequest(() => sdk.getCurrentUser({ signal })),
    updateDisplayName: (displayName) => applyUserRequest(() => sdk.updateCurrentUser({ body: { displayName } })),
    changePassword: (body) => repeatAfterLostResponse((options) => sdk.changePassword({ body, ...options })),
    requestEmailVerification: async () => (await sdk.requestEmailVerification()).data,
    confirmEmailVerification: (body) =>
      applyCodeRequest(
        () => sdk.confirmEmailVerification({ body }),
        (user) => user.emailVerified,
      ),
    requestEmailChange: async (body) => (await sdk.requestEmailChange({ body })).data,
    confirmEmailChange: (body, email) =>
      applyCodeRequest(
        () => sdk.confirmEmailChange({ body }),
        (user) => user.email === email && user.emailVerified,
      ),
    requestTwoFactor: async () => (await sdk.requestTwoFactor()).data,
    confirmTwoFactor: (body) =>
      applyCodeRequest(
        () => sdk.confirmTwoFactor({ body }),
        (user) => user.twoFactorEnabled,
      ),
    disableTwoFactor: (password) => applyUserRequest(() => sdk.disableTwoFactor({ body: { password } })),
    listDevices: async () => (await sdk.listSessions()).data,
    signOutDevice: (sessionId) =>
      repeatAfterLostResponse((options) => sdk.revokeSession({ path: { sessionId }, ...options }), 'session_not_found'),
    async sendUnsentWork() {
      await waitWithTimeout(
        sync.synchronize().then(() => attachments.waitForUploads()),
        UNSENT_WORK_TIMEOUT_MS,
      );
      const changeCount =
        sync.store.getState().pendingChangeCount +
        (await attachments.countUnsentChanges()) +
        Object.keys(settings.getStored().pendingChanges).length;
      const pdfCount = await attachments.countUnsentPdfs();
      return changeCount + pdfCount === 0 ? null : { changeCount, pdfCount };
    },
    signOut: () => session.endSession('signedOut', tokenRevoker.revokeCurrentToken),
    async signOutToMoveItems() {
      for (const item of await items.listItems()) await attachments.downloadItemAttachments(item.id);
      await session.endSession('movingAccount', tokenRevoker.revokeCurrentToken);
    },
    requestDeletion: (password) =>
      session.endSession('deletionRequested', () =>
        repeatAfterLostResponse(
          (options) => sdk.requestDeletion({ body: { password }, ...options }),
          'deletion_requested',
        ),
      ),
    withdrawDeletion: () => applyUserRequest(() => sdk.withdrawDeletion()),
  };
}
