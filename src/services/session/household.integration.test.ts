// What stays on a phone, and what reaches whom, with every service running against the real server.
import { type Account, createSeeder, type Seeder } from '../../../dev/server/seeder';
import { startServer, type TestServer } from '../../../dev/server/startServer';
import { waitUntil } from '../../../dev/server/waitUntil';
import { attachPdf } from '../../../dev/testing/attachPdf';
import { createTestDevice, synchronizeWithPdfs, type TestDevice } from '../../../dev/testing/createTestDevice';

let server: TestServer;
let seeder: Seeder;
let owner: Account;
let member: Account;
let ownerPhone: TestDevice;
let memberPhone: TestDevice;
/** The owner's shared passport, with one PDF named "Front" that both phones hold. */
let itemId: string;

async function revokeOwnerPhone(): Promise<void> {
  await owner.http.post('/auth/sign-out');
  ownerPhone.platform.network.setConnected(true);
  const { session } = ownerPhone.services;
  await waitUntil('the sign-out', async () => session.store.getState().signOutReason ?? undefined);
  // Waits for the erasure.
  await session.restore();
}

beforeAll(async () => {
  server = await startServer();
  seeder = createSeeder(server);
});

afterAll(() => server.stop());

beforeEach(async () => {
  [owner, member] = await Promise.all([seeder.signUp(), seeder.signUp()]);
  await seeder.createFamily(owner, [member]);
  [itemId = ''] = await seeder.createItems(owner, [{ name: 'Passport', category: 'passport', visibility: 'family' }]);
  ownerPhone = await createTestDevice({ server, account: owner });
  memberPhone = await createTestDevice({ server, account: member });
  await attachPdf(ownerPhone, itemId, 'Front');
  await synchronizeWithPdfs(ownerPhone, memberPhone);
  expect(memberPhone.platform.files.listAllPaths()).toHaveLength(1);
});

afterEach(() => Promise.all([ownerPhone.close(), memberPhone.close()]));

test("an item made private offline takes its PDFs and reminders from a member's phone", async () => {
  ownerPhone.platform.network.setConnected(false);
  await ownerPhone.userServices.items.updateItem(itemId, { visibility: 'private', notes: 'secret' });
  await attachPdf(ownerPhone, itemId, 'Back');

  ownerPhone.platform.network.setConnected(true);
  await synchronizeWithPdfs(ownerPhone, memberPhone);

  await memberPhone.userServices.reminders.reconcile();
  expect(await memberPhone.userServices.items.listItems()).toEqual([]);
  expect(memberPhone.platform.files.listAllPaths()).toEqual([]);
  expect(memberPhone.platform.notifications.listPending()).toEqual([]);
});

test('a member who leaves and rejoins gets the shared item and its PDF again', async () => {
  await memberPhone.userServices.family.leaveGroup();
  await seeder.createFamily(owner, [member]);

  await synchronizeWithPdfs(memberPhone);

  expect(await memberPhone.userServices.attachments.listAttachments(itemId)).toMatchObject([{ isOnDevice: true }]);
});

test("a deletion request takes the user's items and PDFs from both phones", async () => {
  await ownerPhone.userServices.account.requestDeletion(owner.password);

  await synchronizeWithPdfs(memberPhone);

  expect(ownerPhone.platform.files.listAllPaths()).toEqual([]);
  expect(memberPhone.platform.files.listAllPaths()).toEqual([]);
});

test("sign-out counts a PDF's deletion that it cannot send", async () => {
  const { account, attachments } = ownerPhone.userServices;
  ownerPhone.platform.network.setConnected(false);

  await attachments.deleteAttachment((await attachments.listAttachments(itemId))[0]!);

  expect(await account.sendUnsentWork()).toEqual({ changeCount: 1, pdfCount: 0 });
});

describe('a revoked phone with an unsent edit and scan', () => {
  beforeEach(async () => {
    ownerPhone.platform.network.setConnected(false);
    await ownerPhone.userServices.items.updateItem(itemId, { notes: 'In the safe' });
    await attachPdf(ownerPhone, itemId, 'Back');
    await revokeOwnerPhone();
  });

  test('keeps only the unsent PDF', () => {
    expect(ownerPhone.platform.files.listAllPaths()).toHaveLength(1);
  });

  test('sends neither for the next user', async () => {
    await ownerPhone.services.auth.signIn(member);

    await synchronizeWithPdfs(ownerPhone);

    expect(await ownerPhone.userServices.items.listItems()).toMatchObject([
      { notes: '', attachments: [{ name: 'Front' }] },
    ]);
  });

  test('sends both when its user returns after another user has signed out', async () => {
    await ownerPhone.services.auth.signIn(member);
    await ownerPhone.userServices.account.signOut();
    await ownerPhone.services.auth.signIn(owner);

    await synchronizeWithPdfs(ownerPhone, memberPhone);

    expect(await memberPhone.userServices.items.listItems()).toMatchObject([
      { notes: 'In the safe', attachments: [{ name: 'Front' }, { name: 'Back' }] },
    ]);
  });
});
