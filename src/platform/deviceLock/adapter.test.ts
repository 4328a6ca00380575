import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import { createDeviceLockAdapter } from './adapter';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

// Only the native module is replaced, because the library's JavaScript keeps state of its own.
let mockProtection: 'blur' | 'secureFlag' | null = null;
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  enableAppSwitcherProtection: async () => (mockProtection = 'blur'),
  disableAppSwitcherProtection: async () => (mockProtection = null),
  preventScreenCapture: async () => (mockProtection = 'secureFlag'),
  allowScreenCapture: async () => (mockProtection = null),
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

describe('app-switcher privacy', () => {
  const expectedProtection = Platform.select({ ios: 'blur', android: 'secureFlag' });
  const { setAppSwitcherPrivacy } = createDeviceLockAdapter();

  beforeEach(() => setAppSwitcherPrivacy(true));

  test('uses the protection that this platform has', () => {
    expect(mockProtection).toBe(expectedProtection);
  });

  test('protects a window that the system has recreated', async () => {
    mockProtection = null;

    await setAppSwitcherPrivacy(true);

    expect(mockProtection).toBe(expectedProtection);
  });

  test('can be turned off', async () => {
    await setAppSwitcherPrivacy(false);

    expect(mockProtection).toBeNull();
  });
});
