import { createNetworkError, settleResponse } from '../../dev/fakes/network';
import { createInMemoryServer } from '../../dev/inMemoryServer/createInMemoryServer';
import { createSyncPlatform } from '../../dev/testing/createSyncDevice';
import { createApiClient } from './client';

function createSignedInClient() {
  const server = createInMemoryServer();
  const platform = createSyncPlatform(server);
  const api = createApiClient({ platform });
  const onUnauthorized = jest.fn();
  api.setToken(server.account.token);
  api.events.on('unauthorized', onUnauthorized);
  return { server, api, onUnauthorized, ...platform };
}

test("an error carries the server's code, the status and Retry-After", async () => {
  const { api, network } = createSignedInClient();
  network.failNextRequest('/family', 429, 'rate_limited', { 'retry-after': '30' });

  await expect(api.sdk.getFamily()).rejects.toMatchObject({ code: 'rate_limited', status: 429, retryAfterSeconds: 30 });
});

test('a request without a response fails as offline', async () => {
  const { api, network } = createSignedInClient();
  network.interceptNextRequest('/family', (_send, request) => Promise.reject(createNetworkError(request)));

  await expect(api.sdk.getFamily()).rejects.toMatchObject({ code: 'offline', status: null });
});

test("a proxy's error page fails as server_error", async () => {
  const { api, network } = createSignedInClient();
  network.interceptNextRequest('/family', async (_send, request) => settleResponse(request, 502, '<h1>Bad gateway'));

  await expect(api.sdk.getFamily()).rejects.toMatchObject({ code: 'server_error', status: 502 });
});

test('a request has a timeout', async () => {
  const { api } = createSignedInClient();

  expect((await api.sdk.getFamily()).config.timeout).toBe(30_000);
});

test('a 401 for the current token is announced with its code', async () => {
  const { server, api, onUnauthorized } = createSignedInClient();
  server.refuseToken('session_revoked');

  await api.sdk.getFamily().catch(() => undefined);

  expect(onUnauthorized.mock.calls).toEqual([[{ code: 'session_revoked' }]]);
});

test('a 401 for a token that has since been replaced is not announced', async () => {
  const { server, api, network, onUnauthorized } = createSignedInClient();
  server.refuseToken('session_revoked');
  network.interceptNextRequest('/family', (send) => {
    api.setToken('next-session');
    return send();
  });

  await api.sdk.getFamily().catch(() => undefined);

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test.each([
  ['2027-01-10T11:00:00Z', 3_600_000],
  ['2027-01-10T12:00:03Z', 0],
])('at 12:00 on the server and %s on the phone the clock offset is %i ms', async (phoneTime, expectedOffsetMs) => {
  const { server, api, clock } = createSignedInClient();
  server.clock.setTime('2027-01-10T12:00:00Z');
  clock.setTime(phoneTime);

  await api.sdk.getFamily();

  expect(api.getClockOffset()).toBe(expectedOffsetMs);
});

test('a response that waited while the app was suspended does not change the clock offset', async () => {
  const { api, clock, network } = createSignedInClient();
  await api.sdk.getFamily();
  network.interceptNextRequest('/family', async (send) => {
    const response = await send();
    clock.advanceTime(3_600_000);
    return response;
  });

  await api.sdk.getFamily();

  expect(api.getClockOffset()).toBe(0);
});
