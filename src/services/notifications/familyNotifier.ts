import type { Database } from '@/database/database';
import { insertKnownFamilyIds, selectKnownFamilyIds } from '@/database/queries/reminders';
import type { Platform } from '@/platform/types';

import type { FamilyService } from '../family/familyService';
import type { ItemService } from '../items/types';
import type { SettingsService } from '../settings/settingsService';
import { buildListedItemsData, formatLines } from './notificationLines';

export interface FamilyNotifier {
  /** Notifies the user of new invites and newly shared items, unless the app is on screen. Calls must not overlap. */
  notifyOfChanges(): Promise<void>;
}

export interface FamilyNotifierDependencies {
  userId: string;
  platform: Pick<Platform, 'appState' | 'push'>;
  database: Database;
  items: Pick<ItemService, 'listItems'>;
  family: Pick<FamilyService, 'store'>;
  settings: Pick<SettingsService, 'getLocalizer'>;
}

export function createFamilyNotifier(dependencies: FamilyNotifierDependencies): FamilyNotifier {
  const { userId, platform, database, items, family, settings } = dependencies;
  let loadedIds: Set<string> | null = null;

  return {
    async notifyOfChanges() {
      const knownIds = (loadedIds ??= new Set(await database.read(selectKnownFamilyIds)));
      const newItems = (await items.listItems()).filter((item) => item.ownerId !== userId && !knownIds.has(item.id));
      const newInvites = family.store.getState().receivedInvites.filter((invite) => !knownIds.has(invite.id));
      const newIds = [...newItems, ...newInvites].map(({ id }) => id);
      if (newIds.length === 0) return;

      await database.write((connection) => insertKnownFamilyIds(connection, newIds));
      newIds.forEach((id) => knownIds.add(id));
      if (platform.appState.getStatus() !== 'background') return;

      const localizer = settings.getLocalizer();
      const { t } = localizer;
      for (const { inviterName: name } of newInvites) {
        const body = name ? t('reminders.family.inviteBody', { name }) : t('reminders.family.anonymousInviteBody');
        await platform.push.send(userId, t('reminders.family.inviteTitle'), body);
      }
      if (newItems.length > 0) {
        const body = formatLines(newItems, (item) => item.name, localizer);
        await platform.push.send(
          userId,
          t('reminders.family.sharedTitle', { count: newItems.length }),
          body,
          buildListedItemsData(newItems.map(({ id }) => id)),
        );
      }
    },
  };
}
