import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createDeviceLockAdapter } from './adapter';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

test.each([
  ['SECRET', true],
  ['NONE', false],
] as const)('reports the security level %s as available: %s', async (level, expectedAvailability) => {
  jest.mocked(LocalAuthentication.getEnrolledLevelAsync).mockResolvedValue(LocalAuthentication.SecurityLevel[level]);

  expect(await createDeviceLockAdapter().isAvailable()).toBe(expectedAvailability);
});

test('reports a cancelled prompt as not passed', async () => {
  jest.mocked(LocalAuthentication.authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await createDeviceLockAdapter().authenticate({ promptMessage: 'Unlock', cancelLabel: 'Cancel' })).toBe(false);
});

test('hides the app-switcher preview with the function that this platform has', async () => {
  await createDeviceLockAdapter().setAppSwitcherPrivacy(true);

  expect({
    blurCount: jest.mocked(ScreenCapture.enableAppSwitcherProtectionAsync).mock.calls.length,
    secureFlagCount: jest.mocked(ScreenCapture.preventScreenCaptureAsync).mock.calls.length,
  }).toEqual(
    Platform.select({ ios: { blurCount: 1, secureFlagCount: 0 }, android: { blurCount: 0, secureFlagCount: 1 } }),
  );
});
