import type { ApiClient } from '@/api/client';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { createFakePush } from '../../../dev/fakes/push';
import { createPushRegistration, type PushRegistration } from './pushRegistration';

const push = createFakePush();
const registerPushToken = jest.fn();
let sessionToken: string | null;
let registration: PushRegistration;

beforeEach(() => {
  push.setToken({ token: 'abcdef', platform: 'ios' });
  registerPushToken.mockReset();
  sessionToken = 'first-session';
  const sdk = { registerPushToken } as unknown as ApiClient['sdk'];
  registration = createPushRegistration({
    platform: { push, logger: createFakePlatform().logger },
    api: { sdk, getToken: () => sessionToken },
  });
});

test('sends the token once per launch', async () => {
  await registration.registerDevice();
  await registration.registerDevice();

  expect(registerPushToken.mock.calls).toEqual([[{ body: { token: 'abcdef', platform: 'ios' } }]]);
});

test('sends nothing where the platform gives no token', async () => {
  push.setToken(null);

  await registration.registerDevice();

  expect(registerPushToken).not.toHaveBeenCalled();
});

test('tries again after a failed request', async () => {
  registerPushToken.mockRejectedValueOnce(new Error('offline'));

  await registration.registerDevice();
  await registration.registerDevice();

  expect(registerPushToken).toHaveBeenCalledTimes(2);
});

test('does not send a token that arrives after the session has ended', async () => {
  const pendingRegistration = registration.registerDevice();
  sessionToken = null;
  await pendingRegistration;

  expect(registerPushToken).not.toHaveBeenCalled();
});
