import { createInMemoryServer, type InMemoryServer } from '../../../dev/inMemoryServer/createInMemoryServer';
import { createTestDevice, type TestDevice } from '../../../dev/testing/createTestDevice';

let server: InMemoryServer;
let device: TestDevice;

function hasStoredToken(): boolean {
  return [...device.platform.secureStore.entries.values()].some((value) => value.includes(server.account.token));
}

function waitForSignOutHeader(): Promise<unknown> {
  return new Promise((resolve) => {
    device.platform.network.interceptNextRequest('/auth/sign-out', (send, request) => {
      resolve(request.headers.Authorization);
      return send();
    });
  });
}

beforeEach(async () => {
  server = createInMemoryServer();
  device = await createTestDevice({ server, account: server.account });
});

afterEach(() => device.close());

test('keeps no token after a sign-out that reached the server', async () => {
  await device.userServices.account.signOut();

  expect(hasStoredToken()).toBe(false);
});

describe('after a sign-out that the server missed', () => {
  beforeEach(async () => {
    device.platform.network.failNextRequest('/auth/sign-out', 503);
    await device.userServices.account.signOut();
  });

  test.each<[string, () => unknown]>([
    ['at launch', () => device.restart()],
    ['on reconnect', () => device.platform.network.setConnected(true)],
    ['on foreground', () => device.platform.appState.setStatus('active')],
  ])('repeats the request %s', async (_occasion, trigger) => {
    const header = waitForSignOutHeader();

    await trigger();

    expect(await header).toBe(`Bearer ${server.account.token}`);
  });

  test('keeps the token while the request fails', async () => {
    device.platform.network.setConnected(false);

    await device.services.tokenRevoker.revokeQueuedTokens();

    expect(hasStoredToken()).toBe(true);
  });

  test('deletes the token once it is revoked', async () => {
    await device.services.tokenRevoker.revokeQueuedTokens();

    expect(hasStoredToken()).toBe(false);
  });

  test('deletes a token that the server already refuses', async () => {
    server.refuseToken('session_revoked');

    await device.services.tokenRevoker.revokeQueuedTokens();

    expect(hasStoredToken()).toBe(false);
  });

  test("does not end the next user's session", async () => {
    const otherUserServer = createInMemoryServer();
    device.platform.network.setTransport(otherUserServer.transport);
    await device.signIn(otherUserServer.account);

    await device.services.tokenRevoker.revokeQueuedTokens();

    expect(await device.userServices.sync.synchronize()).toBe('synced');
  });
});
