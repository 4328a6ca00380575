import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiError } from '@/api/ApiError';
import type { ApiClient, ApiEvents } from '@/api/client';
import type { FamilyResponse, HandoverRequest } from '@/api/generated';
import { isResponseLost, RECONCILIATION_TIMEOUT_MS, sendAndReconcile } from '@/api/reconcile';
import { findMemberName } from '@/domain/family/group';
import {
  buildFamilyNotice,
  type FamilyNotice,
  filterCurrentNotices,
  getOwner,
  listFamilyNotices,
} from '@/domain/family/notices';
import type { Platform } from '@/platform/types';

import type { JsonStore } from '../storage/jsonStore';
import { isLocalChangeOnly } from '../sync/triggers';
import type { SyncEngine } from '../sync/types';
import type { TodayService } from '../today/todayService';
import type { SessionService } from '../types';
import {
  describeDissolvedGroup,
  type DissolvedGroup,
  EMPTY_FAMILY,
  type FamilyState,
  type StoredFamily,
} from './familyState';

/** The state is cached for offline use and refreshed by each sync. Every request needs a connection. */
export interface FamilyService extends SessionService {
  store: StoreApi<FamilyState>;
  /** The first invite creates the group. */
  inviteMember(email: string): Promise<void>;
  /** Invites those of `emails` who are not yet in the group or invited, then forgets `dissolvedGroup`. */
  reinviteMembers(emails: string[]): Promise<void>;
  dismissDissolvedGroup(): Promise<void>;
  revokeInvite(inviteId: string): Promise<void>;
  acceptInvite(inviteId: string): Promise<void>;
  declineInvite(inviteId: string): Promise<void>;
  removeMember(userId: string): Promise<void>;
  leaveGroup(): Promise<void>;
  deleteGroup(): Promise<void>;
  offerHandover(request: HandoverRequest): Promise<void>;
  acceptHandovers(ids: string[]): Promise<void>;
  /** Withdraws or declines. */
  cancelHandovers(ids: string[]): Promise<void>;
  dismissNotice(notice: FamilyNotice): Promise<void>;
  recordPrivateCopy(itemId: string, copyId: string): Promise<void>;
}

interface Dependencies {
  userId: string;
  platform: Pick<Platform, 'logger'>;
  jsonStore: JsonStore;
  today: Pick<TodayService, 'store'>;
  api: Pick<ApiClient, 'sdk' | 'events'>;
  sync: Pick<SyncEngine, 'addTask' | 'synchronize'>;
}

type FamilyRequest = () => Promise<{ data: FamilyResponse }>;
/** Whether `family` shows that a request took effect although it failed with `error`. */
type OutcomeCheck = (family: FamilyResponse, error: ApiError) => boolean;

const DISSOLVED_GROUP_KEY = 'dissolvedGroup';

function hasInvitedOrJoined({ group }: FamilyResponse, email: string): boolean {
  return !!group && [...group.members, ...group.invites].some((person) => person.email === email);
}

function hasNoHandovers({ handovers }: FamilyResponse, ids: string[]): boolean {
  const openIds = new Set(handovers.map(({ id }) => id));
  return !ids.some((id) => openIds.has(id));
}

export function createFamilyService({ userId, platform, jsonStore, today, api, sync }: Dependencies): FamilyService {
  const { sdk, events } = api;
  const storageKey = `family:${userId}`;
  const store = createStore<FamilyState>(() => ({ ...EMPTY_FAMILY, dissolvedGroup: null }));
  // Keeps a slow refresh from overwriting the result of a later action.
  const mutex = new Mutex();
  let removeSyncTask: (() => void) | null = null;

  const getToday = (): string => today.store.getState().today;

  async function saveState(changes: Partial<StoredFamily>): Promise<void> {
    const { dissolvedGroup, ...previous } = store.getState();
    const state = { ...previous, ...changes };
    const isStopped = removeSyncTask === null;
    if (isStopped || isEqual(state, previous)) return;
    store.setState(state);
    await jsonStore.write(storageKey, state);
  }

  function saveFamily(family: FamilyResponse, newNotices: FamilyNotice[] = []): Promise<void> {
    const { group, notices, copyIdsByItem } = store.getState();
    const isSameGroup = group?.id === family.group?.id;
    return saveState({
      ...family,
      isLoaded: true,
      notices: filterCurrentNotices([...(isSameGroup ? notices : []), ...newNotices], family.group, getToday()),
      copyIdsByItem: isSameGroup ? copyIdsByItem : {},
    });
  }

  function refreshFamily(signal: AbortSignal): Promise<void> {
    return mutex.runExclusive(async () => {
      const { data } = await sdk.getFamily({ signal });
      await saveFamily(data, listFamilyNotices(store.getState().group, data.group, { userId, today: getToday() }));
      // Another phone of the owner may have invited everyone again.
      if (store.getState().dissolvedGroup?.emails.every((email) => hasInvitedOrJoined(data, email))) {
        await dismissDissolvedGroup();
      }
    });
  }

  function applyRequest(sendRequest: FamilyRequest, hasTakenEffect: OutcomeCheck): Promise<void> {
    return mutex.runExclusive(async () => {
      const { data } = await sendAndReconcile(sendRequest, async (error) => {
        const response = await sdk.getFamily({ timeout: RECONCILIATION_TIMEOUT_MS });
        return hasTakenEffect(response.data, error) ? response : null;
      });
      await saveFamily(data);
    });
  }

  /** The first sync sends the edits that the change would make the server refuse, and the second fetches its result. */
  async function changeItemAccess(sendRequest: FamilyRequest, hasTakenEffect: OutcomeCheck): Promise<void> {
    await sync.synchronize();
    await applyRequest(sendRequest, hasTakenEffect);
    await sync.synchronize();
  }

  function sendInvite(email: string, hasTakenEffect: OutcomeCheck): Promise<void> {
    return applyRequest(() => sdk.createInvite({ body: { email } }), hasTakenEffect);
  }

  async function dismissDissolvedGroup(): Promise<void> {
    store.setState({ dissolvedGroup: null });
    await jsonStore.remove(DISSOLVED_GROUP_KEY);
  }

  async function recordServerRestore(): Promise<void> {
    const { group } = store.getState();
    if (!group) return;
    const dissolvedGroup = describeDissolvedGroup(store.getState(), userId);
    const notices = group.ownerId === userId ? [] : [buildFamilyNotice('serverRestored', getOwner(group), getToday())];
    await saveFamily({ group: null, receivedInvites: [], handovers: [] }, notices);
    if (dissolvedGroup) await jsonStore.write(DISSOLVED_GROUP_KEY, dissolvedGroup);
  }

  function handleUnauthorized({ code }: ApiEvents['unauthorized']): void {
    if (code !== 'server_restored') return;
    recordServerRestore().catch((error: unknown) => platform.logger.logError('family.restore_not_recorded', error));
  }

  return {
    store,
    async start() {
      const family = { ...EMPTY_FAMILY, ...(await jsonStore.read<StoredFamily>(storageKey)) };
      store.setState({
        ...family,
        notices: filterCurrentNotices(family.notices, family.group, getToday()),
        dissolvedGroup: await jsonStore.read<DissolvedGroup>(DISSOLVED_GROUP_KEY),
      });
      events.on('unauthorized', handleUnauthorized);
      removeSyncTask = sync.addTask(async ({ triggers, signal }) => {
        if (!isLocalChangeOnly(triggers)) await refreshFamily(signal);
      });
    },
    async stop() {
      events.off('unauthorized', handleUnauthorized);
      removeSyncTask?.();
      removeSyncTask = null;
    },
    async clearData(scope) {
      if (scope === 'none') return;
      await jsonStore.remove(storageKey);
      if (store.getState().dissolvedGroup) await dismissDissolvedGroup();
    },

    inviteMember(email) {
      const isNew = !hasInvitedOrJoined(store.getState(), email);
      return sendInvite(email, (family) => isNew && hasInvitedOrJoined(family, email));
    },
    async reinviteMembers(emails) {
      for (const email of emails) await sendInvite(email, (family) => hasInvitedOrJoined(family, email));
      await dismissDissolvedGroup();
    },
    dismissDissolvedGroup,
    revokeInvite: (inviteId) =>
      applyRequest(
        () => sdk.revokeInvite({ path: { inviteId } }),
        ({ group }, error) => isResponseLost(error) && !group?.invites.some(({ id }) => id === inviteId),
      ),
    acceptInvite(inviteId) {
      const previousGroupId = store.getState().group?.id;
      return changeItemAccess(
        () => sdk.acceptInvite({ path: { inviteId } }),
        ({ group }) => group !== null && group.id !== previousGroupId,
      );
    },
    declineInvite: (inviteId) =>
      applyRequest(
        () => sdk.declineInvite({ path: { inviteId } }),
        ({ receivedInvites }) => !receivedInvites.some(({ id }) => id === inviteId),
      ),
    removeMember: (memberId) =>
      changeItemAccess(
        () => sdk.removeMember({ path: { userId: memberId } }),
        ({ group }) => findMemberName(group, memberId) === null,
      ),
    leaveGroup: () =>
      changeItemAccess(
        () => sdk.leaveGroup(),
        ({ group }) => group === null,
      ),
    deleteGroup: () =>
      changeItemAccess(
        () => sdk.deleteGroup(),
        ({ group }) => group === null,
      ),
    async offerHandover(body) {
      // The server must have the items, and know that they are shared.
      await sync.synchronize();
      await applyRequest(
        () => sdk.offerHandover({ body }),
        ({ handovers }, error) => {
          const offers = handovers.filter(({ recipientId }) => recipientId === body.recipientId);
          const offeredIds = new Set(offers.map(({ itemId }) => itemId));
          const requestedIds = [...body.itemIds, ...(body.includesGroup ? [null] : [])];
          return isResponseLost(error) && requestedIds.every((itemId) => offeredIds.has(itemId));
        },
      );
    },
    acceptHandovers: (ids) =>
      changeItemAccess(
        () => sdk.acceptHandovers({ body: { ids } }),
        (family, error) => isResponseLost(error) && hasNoHandovers(family, ids),
      ),
    cancelHandovers: (ids) =>
      applyRequest(
        () => sdk.cancelHandovers({ body: { ids } }),
        (family, error) => isResponseLost(error) && hasNoHandovers(family, ids),
      ),
    dismissNotice: (notice) => saveState({ notices: store.getState().notices.filter((entry) => entry !== notice) }),
    recordPrivateCopy: (itemId, copyId) =>
      saveState({ copyIdsByItem: { ...store.getState().copyIdsByItem, [itemId]: copyId } }),
  };
}
