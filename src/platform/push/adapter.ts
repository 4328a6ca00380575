import { randomUUID } from 'expo-crypto';
import { getDevicePushTokenAsync } from 'expo-notifications';

import type { Notifications } from '../notifications/types';
import type { PushGateway } from './types';

/** Without a push vendor, `send` reaches only the user who is signed in on this phone, as a local notification. */
export function createPushAdapter(notifications: Pick<Notifications, 'show'>): PushGateway {
  return {
    async registerToken() {
      // The call rejects on Android without Firebase, and on iOS without the push entitlement.
      const deviceToken = await getDevicePushTokenAsync().catch(() => null);
      if (deviceToken?.type !== 'ios' && deviceToken?.type !== 'android') return null;
      return { token: deviceToken.data, platform: deviceToken.type };
    },
    send: (userId, title, body, data) =>
      notifications.show({ id: `push-${randomUUID()}`, title, body, categoryId: null, data: { ...data, userId } }),
  };
}
