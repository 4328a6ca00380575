import * as ExpoSecureStore from 'expo-secure-store';

import { createSecureStoreAdapter } from './adapter';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

test('stores a secret that background sync can read and that stays on this phone', async () => {
  await createSecureStoreAdapter().setItem('sessionToken', 'secret');

  expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'secret', { keychainAccessible: 1 });
});
