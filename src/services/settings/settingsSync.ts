import type { ApiClient } from '@/api/client';
import type { AccountService } from '@/services/account/accountService';
import { isLocalChangeOnly } from '@/services/sync/triggers';
import type { SyncEngine, SyncTaskContext } from '@/services/sync/types';
import type { SessionService } from '@/services/types';

import type { SettingsService } from './settingsService';
import {
  acknowledgeChanges,
  DEFAULT_STORED_SETTINGS,
  getSettingValues,
  mergeServerValues,
  userSettingsSchema,
} from './storedSettings';

interface Dependencies {
  userId: string;
  api: { sdk: Pick<ApiClient['sdk'], 'updateCurrentUser'> };
  /** The settings are part of the profile, so the request that pulls them refreshes both. */
  account: Pick<AccountService, 'refreshUser'>;
  settings: SettingsService;
  sync: Pick<SyncEngine, 'addTask' | 'addRecoveryTask' | 'requestSync'>;
}

/** Carries the settings between this phone and the account. Each setting's last arrival wins. */
export function createSettingsSync({ userId, api, account, settings, sync }: Dependencies): SessionService {
  let unsubscribers: (() => void)[] = [];

  /** The language is sent only when it changes here, or two phones in different languages would overwrite each other. */
  function getUnreportedLanguage() {
    const { language } = settings.getLocalizer();
    return language === settings.getStored().reportedLanguage ? undefined : language;
  }

  function hasUnsentChanges(): boolean {
    return Object.keys(settings.getStored().pendingChanges).length > 0 || getUnreportedLanguage() !== undefined;
  }

  async function pullSettings(signal: AbortSignal): Promise<void> {
    const user = await account.refreshUser(signal);
    const stored = mergeServerValues(settings.getStored(), userSettingsSchema.parse(user));
    if (user.defaultCurrency === null)
      stored.pendingChanges.defaultCurrency = settings.store.getState().defaultCurrency;
    await settings.setStored(stored);
  }

  async function pushSettings(signal: AbortSignal): Promise<void> {
    const { pendingChanges } = settings.getStored();
    const locale = getUnreportedLanguage();
    await api.sdk.updateCurrentUser({ body: { ...pendingChanges, locale }, signal });
    const stored = acknowledgeChanges(settings.getStored(), pendingChanges);
    await settings.setStored({ ...stored, reportedLanguage: locale ?? stored.reportedLanguage });
  }

  async function synchronizeSettings({ triggers, signal }: SyncTaskContext): Promise<void> {
    if (isLocalChangeOnly(triggers) && !hasUnsentChanges()) return;
    await pullSettings(signal);
    if (hasUnsentChanges()) await pushSettings(signal);
  }

  /** A server restored from a backup has older values, so this phone's are sent again. */
  async function requeueSettings(): Promise<void> {
    const stored = settings.getStored();
    await settings.setStored({
      ...stored,
      syncedValues: DEFAULT_STORED_SETTINGS.syncedValues,
      pendingChanges: getSettingValues(stored),
    });
  }

  const requestSync = (): void => sync.requestSync();

  return {
    async start() {
      await settings.selectUser(userId);
      settings.events.on('updated', requestSync);
      unsubscribers = [
        () => settings.events.off('updated', requestSync),
        sync.addTask(synchronizeSettings),
        sync.addRecoveryTask(requeueSettings),
      ];
    },
    async stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      unsubscribers = [];
    },
    async clearData(scope) {
      if (scope === 'none') return;
      const { pendingChanges } = await settings.readUserSettings(userId);
      await settings.eraseUserSettings(userId, scope === 'synced' ? pendingChanges : undefined);
    },
  };
}
