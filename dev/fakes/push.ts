import type { PushGateway, PushToken } from '@/platform/push/types';

export interface SentPush {
  userId: string;
  title: string;
  body: string;
}

export interface FakePush extends PushGateway {
  /** The default is null, as on Android without Firebase. */
  setToken(token: PushToken | null): void;
  listSent(): SentPush[];
}

export function createFakePush(): FakePush {
  let deviceToken: PushToken | null = null;
  const sentPushes: SentPush[] = [];
  return {
    registerToken: async () => deviceToken,
    async send(userId, title, body) {
      sentPushes.push({ userId, title, body });
    },
    setToken(token) {
      deviceToken = token;
    },
    listSent: () => [...sentPushes],
  };
}
