// Moves the items and PDFs of another profile on this phone into the signed-in account. The steps are: record the
// consent, copy everything in one transaction, and erase the source. Each can be repeated, so `start` resumes a move.
import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Database, openDatabase } from '@/database/database';
import { listMovedItemIds, saveMovedItemIds } from '@/database/queries/movedItems';
import { groupBy } from '@/domain/groupBy';
import type { Item } from '@/domain/item';
import { pickContentFields } from '@/domain/sync/changedFields';
import { buildPrivateCopyFields } from '@/domain/sync/privateCopy';

import { createAttachmentRepository } from '../attachments/attachmentRepository';
import { listLostItems } from '../attachments/lostItems';
import type { AttachmentEditor, ItemCopy } from '../attachments/types';
import { createItemService } from '../items/itemService';
import type { ItemService } from '../items/types';
import { getSettingValues, pickChosenSettings } from '../settings/storedSettings';
import type { SharedServices } from '../sharedServices';
import { copyStatementMemory } from '../statements/statementMemory';
import type { SessionService } from '../types';
import { LOCAL_USER_ID } from './localProfile';
import { createSessionStorage, type MovableProfile } from './sessionStorage';

export interface MoveOffer {
  sourceUserId: string;
  /** False when the source is an account that can no longer be opened. */
  isLocalProfile: boolean;
  itemCount: number;
}

export interface ProfileMoveState {
  offer: MoveOffer | null;
  isMoving: boolean;
}

export interface ProfileMoveService extends SessionService {
  store: StoreApi<ProfileMoveState>;
  /** Resolves to false if the source has an app lock and the user does not pass it. A failure changes nothing. */
  moveProfile(sourceUserId: string): Promise<boolean>;
  eraseProfile(sourceUserId: string): Promise<void>;
}

interface Dependencies extends Pick<SharedServices, 'platform' | 'jsonStore' | 'settings' | 'appLock'> {
  userId: string;
  hasAccount: boolean;
  database: Database;
  items: Pick<ItemService, 'listItems' | 'listDeletedItems'>;
  attachments: Pick<AttachmentEditor, 'createItemCopies'>;
}

function includesCopy(item: Item, { fields, pdfs }: ItemCopy): boolean {
  return (
    isEqual(pickContentFields(item), pickContentFields(fields)) &&
    pdfs.every((pdf) =>
      item.attachments.some(({ name, sizeBytes }) => name === pdf.name && sizeBytes === pdf.sizeBytes),
    )
  );
}

export function createProfileMoveService(dependencies: Dependencies): ProfileMoveService {
  const { userId, hasAccount, platform, database, settings, appLock, items, attachments } = dependencies;
  const storage = createSessionStorage(dependencies);
  const store = createStore<ProfileMoveState>(() => ({ offer: null, isMoving: false }));
  const mutex = new Mutex();

  /** Includes deleted items, and the PDFs that are on this phone. */
  async function readProfile(sourceUserId: string): Promise<(ItemCopy & { id: string })[]> {
    const profile = { userId: sourceUserId, hasAccount: false, platform };
    const source = { ...profile, database: await openDatabase(profile) };
    try {
      const repository = createAttachmentRepository({ ...source, items: createItemService(source) });
      const sourceItems = await repository.listAllItems();
      const pdfs = await repository.listStoredPdfs(await repository.listAttachments(sourceItems));
      const copies = sourceItems.map((item) => ({
        id: item.id,
        fields: buildPrivateCopyFields(item, { sourceUserId, targetUserId: userId }),
        pdfs: pdfs.filter(({ itemId }) => itemId === item.id),
      }));
      return [...copies, ...(await listLostItems({ ...source, repository }))];
    } finally {
      await source.database.close();
    }
  }

  /** Another phone of the same user may have moved the same items already. */
  async function filterMissingCopies<Copy extends ItemCopy>(copies: Copy[]): Promise<Copy[]> {
    const accountItems = [...(await items.listItems()), ...(await items.listDeletedItems())];
    const itemsByName = groupBy(
      accountItems.filter(({ ownerId }) => ownerId === userId),
      ({ name }) => name,
    );
    return copies.filter((copy) => !itemsByName.get(copy.fields.name)?.some((item) => includesCopy(item, copy)));
  }

  /** Returns the new item ids by the old ones. The ids change because the server may still hold the old ones. */
  async function copyItems(sourceUserId: string, moveId: string): Promise<Record<string, string>> {
    const readMovedIds = () => database.read((connection) => listMovedItemIds(connection, moveId));
    if ((await readMovedIds()) === null) {
      const copies = await filterMissingCopies(await readProfile(sourceUserId));
      await attachments.createItemCopies(copies, (connection, itemIds) =>
        saveMovedItemIds(connection, moveId, Object.fromEntries(copies.map(({ id }, index) => [id, itemIds[index]!]))),
      );
    }
    return (await readMovedIds()) ?? {};
  }

  /** The settings that the user chose in the source apply to the account. */
  async function copySettings(sourceUserId: string, movedItemIds: Record<string, string>): Promise<void> {
    const source = getSettingValues(await settings.readUserSettings(sourceUserId));
    const target = getSettingValues(settings.getStored());
    const mutedItemIds = source.mutedItemIds.flatMap((itemId) => movedItemIds[itemId] ?? []);
    await settings.update({
      ...pickChosenSettings(source),
      mutedItemIds: [...new Set([...target.mutedItemIds, ...mutedItemIds])],
    });
  }

  /** The session manager erases the source before it opens the next session. */
  async function eraseProfile(sourceUserId: string): Promise<void> {
    await storage.setPendingErasure(sourceUserId, 'all');
    await storage.setMovableProfile(sourceUserId, undefined);
  }

  async function runMove(sourceUserId: string, moveId: string): Promise<void> {
    store.setState({ isMoving: true });
    try {
      await copySettings(sourceUserId, await copyItems(sourceUserId, moveId));
      await copyStatementMemory(dependencies.jsonStore, sourceUserId, userId);
      await eraseProfile(sourceUserId);
      await refreshOffer();
    } finally {
      store.setState({ isMoving: false });
    }
  }

  /** Lists the profiles that this account may take, except any that is being moved into another account. */
  async function listMovableProfiles(): Promise<[string, MovableProfile][]> {
    const profiles = Object.entries(hasAccount ? await storage.loadMovableProfiles() : {});
    const email = profiles.length > 0 ? (await storage.loadCredentials())?.user.email : null;
    return profiles.filter(
      ([, { requiredEmail, move }]) =>
        (requiredEmail === null || requiredEmail === email) && (!move || move.targetUserId === userId),
    );
  }

  async function refreshOffer(): Promise<void> {
    for (const [sourceUserId] of await listMovableProfiles()) {
      const copies = await readProfile(sourceUserId);
      const isLocalProfile = sourceUserId === LOCAL_USER_ID;
      const itemCount = copies.filter(({ fields }) => !fields.deleted).length;
      if (itemCount > 0) return store.setState({ offer: { sourceUserId, isLocalProfile, itemCount } });
      await storage.setMovableProfile(sourceUserId, undefined);
    }
    store.setState({ offer: null });
  }

  async function resumeMoves(): Promise<void> {
    for (const [sourceUserId, { move }] of await listMovableProfiles()) {
      if (move) await runMove(sourceUserId, move.id);
    }
  }

  const logFailure = (error: unknown): void => platform.logger.logError('session.move_failed', error);

  return {
    store,
    moveProfile: (sourceUserId) =>
      mutex.runExclusive(async () => {
        const profile = (await storage.loadMovableProfiles())[sourceUserId];
        if (!profile) return true;
        // Enabling the account's lock prompts for the passcode, and keeps the items behind it.
        const isSourceLocked = await appLock.isEnabledForUser(sourceUserId);
        if (isSourceLocked && (await appLock.setEnabled(true)) === 'cancelled') return false;
        const move = profile.move ?? { id: platform.ids.createId(), targetUserId: userId };
        await storage.setMovableProfile(sourceUserId, { ...profile, move });
        await runMove(sourceUserId, move.id);
        return true;
      }),
    eraseProfile: (sourceUserId) =>
      mutex.runExclusive(async () => {
        await eraseProfile(sourceUserId);
        await refreshOffer();
      }),
    async start() {
      await refreshOffer().catch(logFailure);
      mutex.runExclusive(resumeMoves).catch(logFailure);
    },
    stop: () => mutex.waitForUnlock(),
    async clearData() {},
  };
}
