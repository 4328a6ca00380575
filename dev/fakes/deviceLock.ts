import type { DeviceLock } from '@/platform/deviceLock/types';

export interface FakeDeviceLock extends DeviceLock {
  hasPasscode: boolean;
  /** The outcome of each following prompt. */
  isAuthenticationSuccessful: boolean;
  /** Runs while a prompt is open. Android's passcode prompt moves the app to the background at this point. */
  onPrompt: () => void;
  promptCount: number;
  isAppSwitcherPrivacyEnabled: boolean;
}

export function createFakeDeviceLock(): FakeDeviceLock {
  const deviceLock: FakeDeviceLock = {
    hasPasscode: true,
    isAuthenticationSuccessful: true,
    onPrompt: () => undefined,
    promptCount: 0,
    isAppSwitcherPrivacyEnabled: false,
    isAvailable: async () => deviceLock.hasPasscode,
    async authenticate() {
      deviceLock.promptCount += 1;
      deviceLock.onPrompt();
      return deviceLock.hasPasscode && deviceLock.isAuthenticationSuccessful;
    },
    async setAppSwitcherPrivacy(isEnabled) {
      deviceLock.isAppSwitcherPrivacyEnabled = isEnabled;
    },
  };
  return deviceLock;
}
