import { getDatabaseFileName } from '@/database/database';
import { buildItem } from '@/domain/testing/buildItem';

import { createInMemoryServer, type InMemoryServer } from '../../../dev/inMemoryServer/createInMemoryServer';
import { attachPdf } from '../../../dev/testing/attachPdf';
import { listItemNames } from '../../../dev/testing/createSyncDevice';
import { createTestDevice, type TestDevice } from '../../../dev/testing/createTestDevice';
import { LOCAL_USER_ID } from './localProfile';

let server: InMemoryServer;
let device: TestDevice;

const getOffer = () => device.userServices.profileMove.store.getState().offer;
const moveProfile = () => device.userServices.profileMove.moveProfile(getOffer()!.sourceUserId);

/** Adds "Rent", which is muted and has a PDF and a completed task, and "Gym". */
async function addItems(): Promise<void> {
  const { userId, items } = device.userServices;
  const task = { title: 'Call', kind: 'custom', createdDate: '2027-01-10', completedAt: null } as const;
  const tasks = { [device.platform.ids.createId()]: { ...task, completedBy: userId } };
  const [rent] = await items.createItems([buildItem({ name: 'Rent', tasks }), buildItem({ name: 'Gym' })]);
  await attachPdf(device, rent!.id);
  await device.services.settings.update({ theme: 'dark', mutedItemIds: [rent!.id] });
}

async function signInFromLocalProfile(prepareProfile?: () => Promise<unknown>): Promise<void> {
  server = createInMemoryServer();
  device = await createTestDevice({ server });
  await device.services.session.startLocalSession();
  await addItems();
  await prepareProfile?.();
  await device.signIn(server.account);
  device.platform.network.setConnected(false);
}

async function summarizeAccount() {
  const pdfs = await device.userServices.attachments.listAllAttachments();
  return { names: await listItemNames(device.userServices), pdfsOnDevice: pdfs.map((pdf) => pdf.isOnDevice) };
}

afterEach(async () => {
  await device.close();
  jest.restoreAllMocks();
});

describe('after signing in from the local profile', () => {
  beforeEach(() => signInFromLocalProfile());

  test('nothing moves until the user agrees', async () => {
    expect(getOffer()).toEqual({ sourceUserId: LOCAL_USER_ID, isLocalProfile: true, itemCount: 2 });
    expect(await listItemNames(device.userServices)).toEqual([]);
  });

  test('the items and PDFs move without a connection', async () => {
    await moveProfile();

    expect(await summarizeAccount()).toEqual({ names: ['Gym', 'Rent'], pdfsOnDevice: [true] });
  });

  test('a task names the account as its author', async () => {
    await moveProfile();

    const tasks = (await device.userServices.items.listItems()).flatMap((item) => Object.values(item.tasks));
    expect(tasks).toMatchObject([{ completedBy: server.account.userId }]);
  });

  test('the theme and the mute follow', async () => {
    await moveProfile();

    const rent = (await device.userServices.items.listItems()).find(({ name }) => name === 'Rent');
    expect(device.services.settings.store.getState()).toMatchObject({ theme: 'dark', mutedItemIds: [rent!.id] });
  });

  test("a chosen currency replaces the account's automatic one", async () => {
    await device.userServices.account.signOut();
    await device.services.session.startLocalSession();
    await device.services.settings.update({ defaultCurrency: 'CZK' });
    device.platform.network.setConnected(true);
    await device.signIn(server.account);

    await moveProfile();

    expect(device.services.settings.store.getState().defaultCurrency).toBe('CZK');
  });

  test('a second tap moves nothing twice', async () => {
    await Promise.all([moveProfile(), moveProfile()]);

    expect(await listItemNames(device.userServices)).toEqual(['Gym', 'Rent']);
  });

  test('an item that another phone has moved is not added again', async () => {
    await device.userServices.items.createItem(buildItem({ name: 'Gym' }));

    await moveProfile();

    expect(await listItemNames(device.userServices)).toEqual(['Gym', 'Rent']);
  });

  test('the source is gone after the next launch', async () => {
    await moveProfile();

    await device.restart();

    expect(device.platform.sqlite.listFileNames()).toEqual([getDatabaseFileName(server.account.userId)]);
    expect(device.platform.files.listAllPaths()).toHaveLength(1);
  });

  test('signing out without moving keeps the local profile', async () => {
    await device.userServices.account.signOut();

    await device.services.session.startLocalSession();

    expect(await summarizeAccount()).toEqual({ names: ['Gym', 'Rent'], pdfsOnDevice: [true] });
  });
});

test("a locked profile moves only after the phone's passcode", async () => {
  await signInFromLocalProfile(() => device.services.appLock.setEnabled(true));
  device.platform.deviceLock.isAuthenticationSuccessful = false;

  await moveProfile();

  expect(await listItemNames(device.userServices)).toEqual([]);
});

test('a move that is killed at any write ends with each item and PDF once', async () => {
  const summaries = new Set<string>();
  for (let killIndex = 0; ; killIndex += 1) {
    await signInFromLocalProfile();
    const { sqlite, keyValueStore } = device.platform;
    const { setItem } = keyValueStore;
    let writeCount = 0;
    const isKilled = (): boolean => writeCount++ >= killIndex;
    sqlite.setStatementListener(
      (statement) => /^(insert|COMMIT)/.test(statement) && isKilled() && sqlite.killConnections(),
    );
    keyValueStore.setItem = (key, value) => (isKilled() ? Promise.reject(new Error('killed')) : setItem(key, value));
    const [{ status }] = await Promise.allSettled([moveProfile()]);
    sqlite.setStatementListener(null);
    keyValueStore.setItem = setItem;

    await device.restart();
    // Resolves after a resumed move, and starts one that was killed before it was recorded.
    await device.userServices.profileMove.moveProfile(LOCAL_USER_ID);
    summaries.add(JSON.stringify({ ...(await summarizeAccount()), offer: getOffer() }));
    if (status === 'fulfilled') break;
    await device.close();
  }

  expect([...summaries]).toEqual([JSON.stringify({ names: ['Gym', 'Rent'], pdfsOnDevice: [true], offer: null })]);
});

describe("an account's data on this phone", () => {
  async function signInToAnotherAccount(reason: 'serverRestored' | 'expired', user: object): Promise<void> {
    const formerServer = createInMemoryServer();
    device = await createTestDevice({ server: formerServer, account: formerServer.account });
    device.platform.network.setConnected(false);
    await addItems();
    const { session } = device.services;
    await session.updateUser({ ...session.store.getState().user!, ...user });
    await session.endSession(reason);
    server = createInMemoryServer();
    device.platform.network.setTransport(server.transport);
    device.platform.network.setConnected(true);
    await device.signIn(server.account);
  }

  test.each([
    ['was never verified', { email: 'typo@example.com', emailVerified: false }],
    ['has the same address', {}],
  ])('is offered after a restore if the account %s', async (_title, user) => {
    await signInToAnotherAccount('serverRestored', user);

    expect(getOffer()).toMatchObject({ isLocalProfile: false, itemCount: 2 });
  });

  test("is not offered to another person's verified account", async () => {
    await signInToAnotherAccount('serverRestored', { email: 'tomas@example.com' });

    expect(getOffer()).toBeNull();
  });

  test('is offered after the session of an account without an address expired', async () => {
    await signInToAnotherAccount('expired', { email: null, emailVerified: false });

    expect(getOffer()).toMatchObject({ itemCount: 2 });
  });

  test('is not offered after its session merely expired', async () => {
    await signInToAnotherAccount('expired', { emailVerified: false });

    expect(getOffer()).toBeNull();
  });
});
