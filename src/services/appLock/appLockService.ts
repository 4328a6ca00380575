import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppStatus } from '@/platform/appState/types';
import type { Platform } from '@/platform/types';

import type { SettingsService } from '../settings/settingsService';
import type { JsonStore } from '../storage/jsonStore';

// Android's text share resolves before the app enters the background.
const EXEMPTION_EXTENSION_MS = 1_000;
// The user can leave for the home screen from inside the scanner or the share sheet.
const MAX_EXEMPT_BACKGROUND_MS = 5 * 60_000;

export interface AppLockState {
  isEnabled: boolean;
  isLocked: boolean;
  /** The system prompt should open by itself: it has not been shown since the app was last in the background. */
  isPromptDue: boolean;
}

export type AppLockChangeOutcome = 'changed' | 'cancelled' | 'unavailable';

export interface AppLockService {
  store: StoreApi<AppLockState>;
  /** Loads the user's own lock, and locks the app if it is enabled. Null turns the lock off while nobody is signed in. */
  selectUser(userId: string | null): Promise<void>;
  isEnabledForUser(userId: string): Promise<boolean>;
  /** Turning the lock on or off asks for biometrics or the passcode. */
  setEnabled(isEnabled: boolean): Promise<AppLockChangeOutcome>;
  /** Shows the system prompt and unlocks if the user passes it. */
  requestUnlock(): Promise<void>;
  /** Unlocks without a prompt, for a user who has just entered the account's password. */
  unlock(): void;
  /** Runs an action that opens system UI, which Android reports as the app entering the background. */
  runWithoutLocking<Result>(action: () => Promise<Result>): Promise<Result>;
}

interface Dependencies {
  platform: Pick<Platform, 'deviceLock' | 'appState' | 'clock'>;
  jsonStore: JsonStore;
  settings: Pick<SettingsService, 'getLocalizer'>;
}

const getStorageKey = (userId: string): string => `appLock:${userId}`;

export function createAppLockService({ platform, jsonStore, settings }: Dependencies): AppLockService {
  const { deviceLock, appState, clock } = platform;
  const store = createStore<AppLockState>(() => ({ isEnabled: false, isLocked: false, isPromptDue: false }));
  let selectedUserId: string | null = null;
  let isPromptOpen = false;
  let exemptActionCount = 0;
  let exemptActionEndTime = -Infinity;
  let exemptBackgroundStartTime: number | null = null;

  function lock(): void {
    if (store.getState().isEnabled) store.setState({ isLocked: true, isPromptDue: true });
  }

  function unlock(): void {
    store.setState({ isLocked: false, isPromptDue: false });
  }

  /** False if the clock was set back past `startTime`, which must not extend an exemption. */
  function isWithinDuration(startTime: number, durationMs: number): boolean {
    const elapsedMs = clock.getTime() - startTime;
    return elapsedMs >= 0 && elapsedMs <= durationMs;
  }

  function isExempt(): boolean {
    return isPromptOpen || exemptActionCount > 0 || isWithinDuration(exemptActionEndTime, EXEMPTION_EXTENSION_MS);
  }

  function handleStatusChange(status: AppStatus): void {
    if (status === 'background') {
      if (isExempt()) exemptBackgroundStartTime ??= clock.getTime();
      else lock();
    } else if (status === 'active' && exemptBackgroundStartTime !== null) {
      if (!isWithinDuration(exemptBackgroundStartTime, MAX_EXEMPT_BACKGROUND_MS)) lock();
      exemptBackgroundStartTime = null;
    }
  }

  async function authenticate(): Promise<boolean> {
    if (isPromptOpen) return false;
    const { t } = settings.getLocalizer();
    isPromptOpen = true;
    try {
      return await deviceLock.authenticate({
        promptMessage: t('account.lock.prompt'),
        cancelLabel: t('common.cancel'),
      });
    } finally {
      isPromptOpen = false;
    }
  }

  async function isEnabledForUser(userId: string): Promise<boolean> {
    const key = getStorageKey(userId);
    // An unreadable value must not open the app.
    return (await jsonStore.read<boolean>(key)) ?? jsonStore.store.getState().corruptKeys.includes(key);
  }

  async function saveEnabled(isEnabled: boolean): Promise<void> {
    if (selectedUserId === null) throw new Error('selectUser must be called before the lock is changed');
    await jsonStore.write(getStorageKey(selectedUserId), isEnabled);
    store.setState({ isEnabled });
  }

  appState.addListener(handleStatusChange);

  return {
    store,
    unlock,
    isEnabledForUser,
    async selectUser(userId) {
      const isEnabled = userId !== null && (await isEnabledForUser(userId));
      selectedUserId = userId;
      store.setState({ isEnabled, isLocked: isEnabled, isPromptDue: isEnabled });
    },
    async setEnabled(isEnabled) {
      const isAvailable = await deviceLock.isAvailable();
      if (isEnabled && !isAvailable) return 'unavailable';
      if (isAvailable && !(await authenticate())) return 'cancelled';
      await saveEnabled(isEnabled);
      return 'changed';
    },
    async requestUnlock() {
      store.setState({ isPromptDue: false });
      if (!(await deviceLock.isAvailable())) {
        // Removing the passcode required the passcode, and no prompt can succeed without one.
        await saveEnabled(false);
        unlock();
      } else if (await authenticate()) {
        unlock();
      }
    },
    async runWithoutLocking(action) {
      exemptActionCount += 1;
      try {
        return await action();
      } finally {
        exemptActionCount -= 1;
        exemptActionEndTime = clock.getTime();
      }
    },
  };
}
