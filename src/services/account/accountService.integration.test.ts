import type { ChallengeResponse } from '@/api/generated';
import { buildItem } from '@/domain/testing/buildItem';

import { createNetworkError } from '../../../dev/fakes/network';
import { type Account, createSeeder, type Seeder } from '../../../dev/server/seeder';
import { startServer } from '../../../dev/server/startServer';
import { waitUntil } from '../../../dev/server/waitUntil';
import { createTestDevice, type TestDevice } from '../../../dev/testing/createTestDevice';
import type { SessionState } from '../session/sessionManager';

let server: Awaited<ReturnType<typeof startServer>>;
let seeder: Seeder;
let account: Account;
let device: TestDevice;

const getSessionState = (): SessionState => device.services.session.store.getState();

async function signInAgain(): Promise<ChallengeResponse | null> {
  await device.userServices.account.signOut();
  return device.services.auth.signIn(account);
}

async function enableTwoFactor(): Promise<void> {
  const { challengeId } = await device.userServices.account.requestTwoFactor();
  const code = await server.mailbox.readNextCode(account.email);
  await device.userServices.account.confirmTwoFactor({ challengeId, code });
}

beforeAll(async () => {
  server = await startServer({ environment: { CODE_RESEND_INTERVAL_SECONDS: '0' } });
  seeder = createSeeder(server);
});

afterAll(() => server.stop());

beforeEach(async () => {
  account = await seeder.signUp();
  device = await createTestDevice({ server });
});

afterEach(() => device.close());

describe('signed out', () => {
  test("signs up in the phone's language", async () => {
    device.platform.locale.setPreferences({ languageTags: ['cs-CZ'] });

    await device.services.auth.signUp({
      displayName: 'Jan',
      email: `new.${account.email}`,
      password: 'a long password',
    });

    expect(getSessionState()).toMatchObject({ status: 'signedIn', user: { displayName: 'Jan', locale: 'cs' } });
  });

  test('signs in by resetting the password', async () => {
    const { challengeId } = await device.services.auth.requestPasswordReset(account.email);
    const code = await server.mailbox.readNextCode(account.email);

    await device.services.auth.resetPassword({
      challengeId,
      code,
      email: account.email,
      newPassword: 'a new long password',
    });

    expect(getSessionState().user?.id).toBe(account.userId);
  });

  test('does not ask for the app lock after the password', async () => {
    await device.signIn(account);
    await device.services.appLock.setEnabled(true);
    await device.services.session.endSession('expired');
    await device.restart();

    await device.services.auth.signIn(account);

    expect(device.services.appLock.store.getState().isLocked).toBe(false);
  });
});

describe('signed in', () => {
  beforeEach(async () => {
    await device.services.auth.signIn(account);
    await device.userServices.sync.synchronize();
  });

  test('keeps a changed name for an offline launch', async () => {
    await device.userServices.account.updateDisplayName('Evička');
    device.platform.network.setConnected(false);

    await device.restart();

    expect(getSessionState().user?.displayName).toBe('Evička');
  });

  test('receives a name that another phone changed', async () => {
    await account.http.patch('/users/me', { displayName: 'Evička' });

    await device.userServices.sync.synchronize();

    expect(getSessionState().user?.displayName).toBe('Evička');
  });

  test('reads the profile and the settings with one request', async () => {
    const { appState, network } = device.platform;
    // The background has no event socket, which could start further runs.
    appState.setStatus('background');
    await device.userServices.sync.synchronize();
    network.requests.length = 0;

    await device.userServices.sync.synchronize();

    expect(network.requests.filter((request) => request.endsWith('/users/me'))).toEqual(['GET /users/me']);
  });

  test('changes the address with the code mailed to the new one', async () => {
    const email = `new.${account.email}`;
    const { challengeId } = await device.userServices.account.requestEmailChange({ email, password: account.password });

    await device.userServices.account.confirmEmailChange(
      { challengeId, code: await server.mailbox.readNextCode(email) },
      email,
    );

    expect(getSessionState().user?.email).toBe(email);
  });

  test('reports unsent work within seconds when the connection stalls', async () => {
    device.platform.network.interceptNextRequest(
      '/sync/push',
      (_send, request) =>
        new Promise((_resolve, reject) =>
          request.signal?.addEventListener?.('abort', () => reject(createNetworkError(request))),
        ),
    );
    await device.userServices.items.createItem(buildItem({ name: 'Rent' }));

    expect(await device.userServices.account.sendUnsentWork()).toEqual({ changeCount: 1, pdfCount: 0 });
  }, 20_000);

  test('stays signed out under 2FA until the code is entered', async () => {
    await enableTwoFactor();

    await signInAgain();

    expect(getSessionState().status).toBe('signedOut');
  });

  test('signs in with a resent code', async () => {
    await enableTwoFactor();
    const { challengeId } = (await signInAgain())!;
    await server.mailbox.readNextCode(account.email);
    await device.services.auth.resendCode(challengeId);

    await device.services.auth.verifySignInCode({
      challengeId,
      code: await server.mailbox.readNextCode(account.email),
    });

    expect(getSessionState().status).toBe('signedIn');
  });

  test('asks for no code once 2FA is off', async () => {
    await enableTwoFactor();

    await device.userServices.account.disableTwoFactor(account.password);

    expect(await signInAgain()).toBeNull();
  });

  test('keeps only this device signed in after a change of password', async () => {
    await device.userServices.account.changePassword({
      currentPassword: account.password,
      newPassword: 'a new long password',
    });

    expect(await device.userServices.account.listDevices()).toMatchObject([
      { deviceName: 'iPhone 15', isCurrent: true },
    ]);
  });

  test('signs out another device', async () => {
    const otherDevice = (await device.userServices.account.listDevices()).find(({ isCurrent }) => !isCurrent);

    await device.userServices.account.signOutDevice(otherDevice!.id);

    await expect(account.http.get('/users/me')).rejects.toMatchObject({
      response: { data: { code: 'session_revoked' } },
    });
  });

  test('leaves the device list when a phone that signed out offline reconnects', async () => {
    device.platform.network.setConnected(false);
    await device.userServices.account.signOut();

    device.platform.network.setConnected(true);
    await device.services.tokenRevoker.revokeQueuedTokens();

    expect((await account.http.get('/users/me/sessions')).data).toMatchObject([{ isCurrent: true }]);
  });

  test("does not report the user's own sign-out as a revocation", async () => {
    device.platform.network.interceptNextRequest('/auth/sign-out', async (send) => {
      const response = await send();
      await device.userServices.sync.synchronize();
      return response;
    });

    await device.userServices.account.signOut();
    await device.services.session.restore();

    expect(getSessionState().signOutReason).toBe('signedOut');
  });

  test('is signed out as soon as another device revokes its session', async () => {
    const thisDevice = (await device.userServices.account.listDevices()).find(({ isCurrent }) => isCurrent);

    await account.http.delete(`/users/me/sessions/${thisDevice!.id}`);

    expect(await waitUntil('the sign-out', async () => getSessionState().signOutReason ?? undefined)).toBe('revoked');
  });

  test('stays signed in when a deletion request has the wrong password', async () => {
    await expect(device.userServices.account.requestDeletion('wrong')).rejects.toMatchObject({
      code: 'wrong_password',
    });

    expect(getSessionState().status).toBe('signedIn');
  });

  test('gets its items back when the deletion request is withdrawn', async () => {
    await device.userServices.items.createItem(buildItem({ name: 'Rent' }));
    await device.userServices.account.sendUnsentWork();
    await device.userServices.account.requestDeletion(account.password);
    await device.services.auth.signIn(account);

    await device.userServices.account.withdrawDeletion();

    await device.userServices.sync.synchronize();
    expect(getSessionState().user?.deletionRequestedAt).toBeNull();
    expect(await device.userServices.items.listItems()).toMatchObject([{ name: 'Rent' }]);
  });
});

describe('after a lost response', () => {
  const newPassword = 'a new long password';

  test('a sign-up signs in', async () => {
    device.platform.network.loseNextResponse('/auth/sign-up');

    await device.services.auth.signUp({ displayName: 'Jan', email: `new.${account.email}`, password: newPassword });

    expect(getSessionState().user?.displayName).toBe('Jan');
  });

  test('a reset signs in', async () => {
    const { email } = account;
    const { challengeId } = await device.services.auth.requestPasswordReset(email);
    device.platform.network.loseNextResponse('/auth/password-reset/confirm');

    await device.services.auth.resetPassword({
      challengeId,
      code: await server.mailbox.readNextCode(email),
      email,
      newPassword,
    });

    expect(getSessionState().user?.id).toBe(account.userId);
  });

  test('a change of password succeeds', async () => {
    await device.signIn(account);
    device.platform.network.loseNextResponse('/users/me/password');

    const change = device.userServices.account.changePassword({ currentPassword: account.password, newPassword });

    await expect(change).resolves.toBeUndefined();
  });

  test('2FA is reported as on', async () => {
    await device.signIn(account);
    device.platform.network.loseNextResponse('/users/me/two-factor/confirm');

    await enableTwoFactor();

    expect(getSessionState().user?.twoFactorEnabled).toBe(true);
  });

  test('a deletion request signs out', async () => {
    await device.signIn(account);
    device.platform.network.loseNextResponse('/users/me/deletion-request');

    await device.userServices.account.requestDeletion(account.password);

    expect(getSessionState().signOutReason).toBe('deletionRequested');
  });
});

describe('with an unverified address', () => {
  let signUpCode: string;

  beforeEach(async () => {
    account = await seeder.signUp({ isEmailVerified: false });
    signUpCode = await server.mailbox.readNextCode(account.email);
    await seeder.createItems(account, [{ name: 'Rent' }]);
    await device.signIn(account);
  });

  test('verifies it with the code of the sign-up', async () => {
    const { challengeId } = await device.userServices.account.requestEmailVerification();

    await device.userServices.account.confirmEmailVerification({ challengeId, code: signUpCode });

    expect(getSessionState().user?.emailVerified).toBe(true);
  });

  test("keeps its items and loses the address when the mailbox's owner resets the password", async () => {
    await seeder.resetPassword(account);

    await device.userServices.sync.synchronize();

    expect(getSessionState().user?.email).toBeNull();
    expect(await device.userServices.items.listItems()).toMatchObject([{ name: 'Rent' }]);
  });
});
