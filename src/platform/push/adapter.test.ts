import { getDevicePushTokenAsync } from 'expo-notifications';

import { createPushAdapter } from './adapter';

jest.mock('expo-notifications', () => ({ getDevicePushTokenAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => '1234' }));

test('returns the device token where the platform provides one', async () => {
  jest.mocked(getDevicePushTokenAsync).mockResolvedValue({ type: 'ios', data: 'abcdef' });

  expect(await createPushAdapter({ show: jest.fn() }).registerToken()).toEqual({ token: 'abcdef', platform: 'ios' });
});

test('returns no token when Firebase is not configured', async () => {
  jest.mocked(getDevicePushTokenAsync).mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

  expect(await createPushAdapter({ show: jest.fn() }).registerToken()).toBeNull();
});

test('sends a message as a local notification', async () => {
  const show = jest.fn();

  await createPushAdapter({ show }).send('eva', 'Family invitation', 'Tomas invited you');

  expect(show).toHaveBeenCalledWith({
    id: 'push-1234',
    title: 'Family invitation',
    body: 'Tomas invited you',
    categoryId: null,
    data: { userId: 'eva' },
  });
});
