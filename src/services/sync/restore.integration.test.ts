// A restore from a backup, followed by `rotate-epoch`, with every service running against the real server.
import { buildItem } from '@/domain/testing/buildItem';

import { type Account, createSeeder, type Seeder } from '../../../dev/server/seeder';
import { startServer, type TestServer } from '../../../dev/server/startServer';
import { attachPdf } from '../../../dev/testing/attachPdf';
import { listItemNames } from '../../../dev/testing/createSyncDevice';
import { createTestDevice, synchronizeWithPdfs, type TestDevice } from '../../../dev/testing/createTestDevice';
import { restoreServerAfter } from '../../../dev/testing/serverBackup';
import { eraseItem } from '../items/eraseItem';

interface User {
  account: Account;
  phone: TestDevice;
}

let server: TestServer;
let seeder: Seeder;
const phones: TestDevice[] = [];
let owner: User;
let member: User;
let unverifiedUser: User;
let laterUser: User;
let signOutReasons: unknown[];

async function openPhone(account: Account): Promise<TestDevice> {
  const phone = await createTestDevice({ server, account });
  phones.push(phone);
  return phone;
}

async function createUser(isEmailVerified = true): Promise<User> {
  const account = await seeder.signUp({ isEmailVerified });
  return { account, phone: await openPhone(account) };
}

async function createItemWithPdf({ phone }: User, name: string, groupId: string | null = null): Promise<string> {
  const fields = buildItem({ name, groupId, visibility: groupId ? 'family' : 'private' });
  const { id } = await phone.userServices.items.createItem(fields);
  await attachPdf(phone, id, `${name} scan`);
  await synchronizeWithPdfs(phone);
  return id;
}

async function offerItem(itemId: string): Promise<string[]> {
  const { family } = owner.phone.userServices;
  await family.offerHandover({ recipientId: member.account.userId, itemIds: [itemId], includesGroup: false });
  return family.store.getState().handovers.map(({ id }) => id);
}

/** Returns what a new phone of the account receives, as `item: PDF, PDF`. */
async function listServerContent({ account, phone }: User): Promise<string[]> {
  await synchronizeWithPdfs(phone);
  const items = await (await openPhone(account)).userServices.items.listItems();
  return items.map(({ name, attachments }) => `${name}: ${attachments.map((pdf) => pdf.name).join(', ')}`).sort();
}

// One restore takes three server starts, so every test looks at the same one.
beforeAll(async () => {
  server = await startServer();
  seeder = createSeeder(server);
  [owner, member, unverifiedUser] = [await createUser(), await createUser(), await createUser(false)];
  const groupId = await seeder.createFamily(owner.account, [member.account]);
  const rentId = await createItemWithPdf(owner, 'Rent', groupId);
  const passportId = await createItemWithPdf(owner, 'Passport', groupId);
  const erasedId = await createItemWithPdf(owner, 'Old lease');
  await createItemWithPdf(unverifiedUser, 'Visa');

  await restoreServerAfter(server, async () => {
    const { items, attachments } = owner.phone.userServices;
    await items.updateItem(rentId, { name: 'Flat' });
    await attachments.deleteAttachment((await attachments.listAttachments(rentId))[0]!);
    await attachPdf(owner.phone, rentId, 'Lease');
    await createItemWithPdf(owner, 'Gym', groupId);
    await items.updateItem(erasedId, { deleted: true });
    await eraseItem({ ...owner.phone.services, ...owner.phone.userServices }, (await items.listDeletedItems())[0]!);
    const handoverIds = await offerItem(passportId);
    await member.phone.userServices.family.acceptHandovers(handoverIds);
    await synchronizeWithPdfs(owner.phone, member.phone);
    laterUser = await createUser();
    await createItemWithPdf(laterUser, 'Loan');
  });

  const users = [owner, member, unverifiedUser, laterUser];
  for (const { phone } of users) {
    await phone.services.session.store.getState().userServices?.sync.synchronize();
    await phone.services.session.restore();
  }
  signOutReasons = users.map(({ phone }) => phone.services.session.store.getState().signOutReason);
  // The sign-up's code is still in this mailbox, ahead of the reset's.
  await server.mailbox.readNextCode(unverifiedUser.account.email);
  for (const { account } of [owner, member, unverifiedUser]) await seeder.resetPassword(account);
  laterUser.account = await seeder.signUp({ email: laterUser.account.email });
  for (const { account, phone } of users) await phone.signIn(account);
}, 180_000);

afterAll(async () => {
  for (const phone of phones) await phone.close();
  await server.stop();
});

test('every session ends with the reason that erases nothing', () => {
  expect(signOutReasons).toEqual(['serverRestored', 'serverRestored', 'serverRestored', 'serverRestored']);
});

test("the owner's newer items, edits, PDFs and PDF deletions return to the server", async () => {
  expect(await listServerContent(owner)).toEqual(['Flat: Lease', 'Gym: Gym scan', 'Passport: Passport scan']);
});

test('an item that was erased after the backup is erased again', async () => {
  await synchronizeWithPdfs(owner.phone);

  const { items } = (await openPhone(owner.account)).userServices;

  expect(await items.listDeletedItems()).toEqual([]);
});

test('a member no longer has the shared items', async () => {
  expect(await listItemNames(member.phone.userServices)).toEqual([]);
});

test('a member can keep private copies with their PDFs, also of an item that they took over since the backup', async () => {
  const { attachments } = member.phone.userServices;

  await attachments.keepLostItems((await attachments.listLostItems()).map(({ id }) => id));

  expect(await listServerContent(member)).toEqual(['Flat: Lease', 'Gym: Gym scan', 'Passport: Passport scan']);
});

test.each([
  ['was never verified', () => unverifiedUser, 'Visa: Visa scan'],
  ['is newer than the backup', () => laterUser, 'Loan: Loan scan'],
])("the phone moves its data into the new account if the user's account %s", async (_title, getUser, expected) => {
  const { profileMove } = getUser().phone.userServices;

  await profileMove.moveProfile(profileMove.store.getState().offer!.sourceUserId);

  expect(await listServerContent(getUser())).toEqual([expected]);
});
