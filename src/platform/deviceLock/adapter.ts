import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceLock } from './types';

const MAX_BLUR_INTENSITY = 1;

export function createDeviceLockAdapter(): DeviceLock {
  return {
    // `isEnrolledAsync` ignores a passcode without biometrics.
    isAvailable: async () =>
      (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,

    authenticate: async (prompt) => (await LocalAuthentication.authenticateAsync(prompt)).success,

    async setAppSwitcherPrivacy(isEnabled) {
      if (Platform.OS === 'ios') {
        return isEnabled
          ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
          : ScreenCapture.disableAppSwitcherProtectionAsync();
      }
      // The app-switcher functions throw on Android, where FLAG_SECURE blanks the preview and blocks screenshots.
      // The library ignores a repeated `prevent`, although a recreated activity has lost the flag; `allow` resets that.
      await ScreenCapture.allowScreenCaptureAsync();
      if (isEnabled) await ScreenCapture.preventScreenCaptureAsync();
    },
  };
}
