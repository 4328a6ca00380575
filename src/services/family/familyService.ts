import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import type { FamilyResponse } from '@/api/generated';
import { type FamilyNotice, listFamilyNotices, updateFormerMemberIds } from '@/domain/family/group';

import type { JsonStore } from '../storage/jsonStore';
import { isLocalChangeOnly } from '../sync/triggers';
import type { SyncEngine, SyncTaskContext } from '../sync/types';
import type { SessionService } from '../types';

export interface FamilyState extends FamilyResponse {
  /** False until this phone has received the family for the first time. */
  isLoaded: boolean;
  /** Kept until the user dismisses them. */
  notices: FamilyNotice[];
  /** Those whom this phone has seen in the user's group and who are no longer in it. */
  formerMemberIds: string[];
}

/** The state is cached for offline use and refreshed by each sync. Every action needs a connection. */
export interface FamilyService extends SessionService {
  store: StoreApi<FamilyState>;
  /** The first invite creates the group. */
  inviteMember(email: string): Promise<void>;
  revokeInvite(inviteId: string): Promise<void>;
  acceptInvite(inviteId: string): Promise<void>;
  declineInvite(inviteId: string): Promise<void>;
  removeMember(userId: string): Promise<void>;
  leaveGroup(): Promise<void>;
  deleteGroup(): Promise<void>;
  dismissNotice(notice: FamilyNotice): Promise<void>;
}

interface Dependencies {
  userId: string;
  jsonStore: JsonStore;
  api: Pick<ApiClient, 'sdk'>;
  sync: Pick<SyncEngine, 'addTask' | 'addRecoveryTask' | 'synchronize'>;
}

type FamilyRequest = () => Promise<{ data: FamilyResponse }>;

const INITIAL_STATE: FamilyState = {
  group: null,
  receivedInvites: [],
  isLoaded: false,
  notices: [],
  formerMemberIds: [],
};

export function createFamilyService({ userId, jsonStore, api: { sdk }, sync }: Dependencies): FamilyService {
  const storageKey = `family:${userId}`;
  const store = createStore<FamilyState>(() => INITIAL_STATE);
  // Keeps a slow refresh from overwriting the result of a later action.
  const mutex = new Mutex();
  let removeSyncTasks: (() => void)[] = [];

  async function saveState(changes: Partial<FamilyState>): Promise<void> {
    const state = { ...store.getState(), ...changes };
    const json = JSON.stringify(state);
    const isStopped = removeSyncTasks.length === 0;
    if (isStopped || json === JSON.stringify(store.getState())) return;
    store.setState(state);
    await jsonStore.write(storageKey, state);
  }

  function saveFamily(family: FamilyResponse, newNotices: FamilyNotice[] = []): Promise<void> {
    const { group, notices, formerMemberIds } = store.getState();
    return saveState({
      ...family,
      isLoaded: true,
      notices: [...notices, ...newNotices],
      formerMemberIds: updateFormerMemberIds(formerMemberIds, group, family.group),
    });
  }

  function refreshFamily(signal: AbortSignal): Promise<void> {
    return mutex.runExclusive(async () => {
      const { data } = await sdk.getFamily({ signal });
      await saveFamily(data, listFamilyNotices(store.getState().group, data.group, userId));
    });
  }

  function applyRequest(sendRequest: FamilyRequest): Promise<void> {
    return mutex.runExclusive(async () => saveFamily((await sendRequest()).data));
  }

  /** A restored backup brings back former members, who would receive the newer edits and PDFs that phones resend. */
  async function removeRestoredMembers({ signal }: SyncTaskContext): Promise<void> {
    const { formerMemberIds } = store.getState();
    const { group } = (await sdk.getFamily({ signal })).data;
    if (group?.ownerId !== userId) return;
    for (const member of group.members) {
      if (member.role === 'member' && formerMemberIds.includes(member.userId)) {
        await sdk.removeMember({ path: { userId: member.userId }, signal });
      }
    }
  }

  async function changeMembership(sendRequest: FamilyRequest): Promise<void> {
    // Queued edits to shared items are refused once the membership has changed.
    await sync.synchronize();
    await applyRequest(sendRequest);
    await sync.synchronize();
  }

  return {
    store,
    async start() {
      store.setState((await jsonStore.read<FamilyState>(storageKey)) ?? INITIAL_STATE);
      removeSyncTasks = [
        sync.addTask(async ({ triggers, signal }) => {
          if (!isLocalChangeOnly(triggers)) await refreshFamily(signal);
        }),
        sync.addRecoveryTask(removeRestoredMembers),
      ];
    },
    async stop() {
      removeSyncTasks.forEach((removeTask) => removeTask());
      removeSyncTasks = [];
    },
    async clearData(scope) {
      if (scope !== 'none') await jsonStore.remove(storageKey);
    },

    inviteMember: (email) => applyRequest(() => sdk.createInvite({ body: { email } })),
    revokeInvite: (inviteId) => applyRequest(() => sdk.revokeInvite({ path: { inviteId } })),
    acceptInvite: (inviteId) => changeMembership(() => sdk.acceptInvite({ path: { inviteId } })),
    declineInvite: (inviteId) => applyRequest(() => sdk.declineInvite({ path: { inviteId } })),
    removeMember: (memberId) => changeMembership(() => sdk.removeMember({ path: { userId: memberId } })),
    leaveGroup: () => changeMembership(() => sdk.leaveGroup()),
    deleteGroup: () => changeMembership(() => sdk.deleteGroup()),
    dismissNotice: (notice) => saveState({ notices: store.getState().notices.filter((entry) => entry !== notice) }),
  };
}
