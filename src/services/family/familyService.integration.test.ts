import type { Item } from '@/domain/item';

import { type Account, createSeeder, type Seeder } from '../../../dev/server/seeder';
import { startServer } from '../../../dev/server/startServer';
import { buildPdf } from '../../../dev/testing/buildPdf';
import { createTestDevice, synchronizeWithPdfs, type TestDevice } from '../../../dev/testing/createTestDevice';
import { restoreServerAfter } from '../../../dev/testing/serverBackup';
import type { FamilyState } from './familyState';
import { createPrivateCopy } from './privateCopy';

let server: Awaited<ReturnType<typeof startServer>>;
let seeder: Seeder;
let owner: Account;
let member: Account;
let ownerDevice: TestDevice;
let memberDevice: TestDevice;

async function refreshFamily({ userServices }: TestDevice): Promise<FamilyState> {
  await userServices.sync.synchronize();
  return userServices.family.store.getState();
}

async function refreshItems({ userServices }: TestDevice): Promise<Item[]> {
  await userServices.sync.synchronize();
  return userServices.items.listItems();
}

beforeAll(async () => {
  server = await startServer();
  seeder = createSeeder(server);
});

afterAll(() => server.stop());

beforeEach(async () => {
  [owner, member] = await Promise.all([seeder.signUp(), seeder.signUp({ displayName: 'Tomas' })]);
  ownerDevice = await createTestDevice({ server, account: owner });
  memberDevice = await createTestDevice({ server, account: member });
});

afterEach(() => Promise.all([ownerDevice.close(), memberDevice.close()]));

describe('an invite', () => {
  let inviteId: string;

  beforeEach(async () => {
    await ownerDevice.userServices.family.inviteMember(member.email);
    inviteId = (await refreshFamily(memberDevice)).receivedInvites[0]!.id;
  });

  test('brings the shared items when it is accepted', async () => {
    owner.groupId = (await refreshFamily(ownerDevice)).group!.id;
    await seeder.createItems(owner, [{ name: 'Rent', visibility: 'family' }, { name: 'Loan' }]);

    await memberDevice.userServices.family.acceptInvite(inviteId);

    expect(await memberDevice.userServices.items.listItems()).toMatchObject([{ name: 'Rent' }]);
  });

  test('is accepted although the response is lost', async () => {
    memberDevice.platform.network.loseNextResponse(`/family/invites/${inviteId}/accept`);

    await memberDevice.userServices.family.acceptInvite(inviteId);

    expect(memberDevice.userServices.family.store.getState().group?.ownerId).toBe(owner.userId);
  });

  test('is not reported as accepted after it was revoked', async () => {
    await ownerDevice.userServices.family.revokeInvite(inviteId);

    await expect(memberDevice.userServices.family.acceptInvite(inviteId)).rejects.toMatchObject({
      code: 'invite_not_found',
    });
  });

  test('is refused the second time', async () => {
    await expect(ownerDevice.userServices.family.inviteMember(member.email)).rejects.toMatchObject({
      code: 'already_invited',
    });
  });

  test('tells the owner when it is accepted', async () => {
    await memberDevice.userServices.family.acceptInvite(inviteId);

    expect((await refreshFamily(ownerDevice)).notices).toMatchObject([
      { type: 'memberJoined', member: { displayName: 'Tomas' } },
    ]);
  });

  test("leaves the owner's list when it is declined", async () => {
    await memberDevice.userServices.family.declineInvite(inviteId);

    expect((await refreshFamily(ownerDevice)).group?.invites ?? []).toEqual([]);
  });

  test("leaves the invitee's phone when it is revoked", async () => {
    await ownerDevice.userServices.family.revokeInvite(inviteId);

    expect((await refreshFamily(memberDevice)).receivedInvites).toEqual([]);
  });
});

describe('a group', () => {
  let itemId: string;

  beforeEach(async () => {
    await seeder.createFamily(owner, [member]);
    [itemId = ''] = await seeder.createItems(owner, [{ name: 'Passport', category: 'passport', visibility: 'family' }]);
    await refreshFamily(memberDevice);
    for (const notice of (await refreshFamily(ownerDevice)).notices) {
      await ownerDevice.userServices.family.dismissNotice(notice);
    }
  });

  test('is known after an offline launch', async () => {
    memberDevice.platform.network.setConnected(false);

    await memberDevice.restart();

    expect(memberDevice.userServices.family.store.getState().group?.id).toBe(owner.groupId);
  });

  test('leaves the phone at sign-out', async () => {
    await memberDevice.userServices.account.signOut();

    expect(await memberDevice.platform.keyValueStore.getItem(`family:${member.userId}`)).toBeNull();
  });

  test('cannot be left without a connection', async () => {
    memberDevice.platform.network.setConnected(false);

    await expect(memberDevice.userServices.family.leaveGroup()).rejects.toMatchObject({ code: 'offline' });
  });

  test("receives a member's queued edit before they leave", async () => {
    memberDevice.platform.network.failNextRequest('/sync/push', 503);
    await memberDevice.userServices.items.updateItem(itemId, { notes: 'In the safe' });
    await memberDevice.userServices.sync.synchronize();

    await memberDevice.userServices.family.leaveGroup();

    expect(await refreshItems(ownerDevice)).toMatchObject([{ notes: 'In the safe' }]);
  });

  test('tells the others, and not the member, when a member leaves', async () => {
    await memberDevice.userServices.family.leaveGroup();

    expect((await refreshFamily(ownerDevice)).notices).toMatchObject([
      { type: 'memberLeft', member: { displayName: 'Tomas' } },
    ]);
    expect((await refreshFamily(memberDevice)).notices).toEqual([]);
  });

  test('tells a member who is removed', async () => {
    await ownerDevice.userServices.family.removeMember(member.userId);

    expect((await refreshFamily(memberDevice)).notices).toMatchObject([
      { type: 'groupLost', member: { displayName: 'Eva' } },
    ]);
  });

  test('returns an item to its owner as private when it is deleted', async () => {
    await ownerDevice.userServices.family.deleteGroup();

    expect(await ownerDevice.userServices.items.listItems()).toMatchObject([{ visibility: 'private' }]);
  });

  test('is left although the response is lost', async () => {
    memberDevice.platform.network.loseNextResponse('/family/leave');

    await memberDevice.userServices.family.leaveGroup();

    expect(memberDevice.userServices.family.store.getState().group).toBeNull();
  });

  test('lets the member keep a handed-over item after the owner has left', async () => {
    await ownerDevice.userServices.family.offerHandover({
      recipientId: member.userId,
      itemIds: [itemId],
      includesGroup: true,
    });
    const { handovers } = await refreshFamily(memberDevice);
    await memberDevice.userServices.family.acceptHandovers(handovers.map(({ id }) => id));

    await ownerDevice.userServices.family.leaveGroup();

    expect(await refreshItems(memberDevice)).toMatchObject([{ name: 'Passport', ownerId: member.userId }]);
    expect(await refreshItems(ownerDevice)).toEqual([]);
  });

  test('remembers a private copy after a restart', async () => {
    await memberDevice.userServices.family.recordPrivateCopy(itemId, 'copy id');

    await memberDevice.restart();

    expect(memberDevice.userServices.family.store.getState().copyIdsByItem).toEqual({ [itemId]: 'copy id' });
  });

  test('can be invited again after a restore, without the member who was removed since the backup', async () => {
    const removedMember = await seeder.signUp();
    await seeder.createFamily(owner, [removedMember]);
    await restoreServerAfter(server, () => ownerDevice.userServices.family.removeMember(removedMember.userId));
    await ownerDevice.services.api.sdk.getFamily().catch(() => null);
    await seeder.resetPassword(owner);
    await ownerDevice.signIn(owner);
    const { family } = ownerDevice.userServices;

    await family.reinviteMembers(family.store.getState().dissolvedGroup!.emails);

    expect(family.store.getState()).toMatchObject({
      group: { invites: [{ email: member.email }] },
      dissolvedGroup: null,
    });
  });

  describe('a private copy', () => {
    let pdfBytes: Uint8Array;
    let item: Item;

    beforeEach(async () => {
      // On cellular, the member's phone downloads a payment's PDF only when it is needed.
      memberDevice.platform.network.setWifi(false);
      await ownerDevice.userServices.items.updateItem(itemId, { kind: 'payment', category: 'insurance' });
      pdfBytes = await buildPdf();
      await ownerDevice.platform.files.write('cache/scan.pdf', pdfBytes);
      const pdf = { path: 'cache/scan.pdf', name: 'Policy', pageCount: 1, sizeBytes: pdfBytes.length } as const;
      await ownerDevice.userServices.attachments.addAttachment(itemId, pdf);
      await synchronizeWithPdfs(ownerDevice);
      item = (await refreshItems(memberDevice))[0]!;
    });

    test('outlives the membership, with its PDF', async () => {
      const { attachments, family } = memberDevice.userServices;
      const copy = await createPrivateCopy(memberDevice.userServices, item);

      await family.leaveGroup();
      await synchronizeWithPdfs(memberDevice);

      expect(await refreshItems(memberDevice)).toMatchObject([
        { id: copy.id, ownerId: member.userId, visibility: 'private', attachments: [{ name: 'Policy' }] },
      ]);
      const [attachment] = await attachments.listAttachments(copy.id);
      expect(await memberDevice.platform.files.readBytes(await attachments.getLocalPath(attachment!))).toEqual(
        pdfBytes,
      );
    });

    test('is not made when its PDF cannot be downloaded', async () => {
      memberDevice.platform.network.setConnected(false);

      await expect(createPrivateCopy(memberDevice.userServices, item)).rejects.toMatchObject({ code: 'offline' });

      expect(await memberDevice.userServices.items.listItems()).toHaveLength(1);
    });

    test('is removed again when its PDF does not fit on the phone', async () => {
      await memberDevice.userServices.attachments.downloadItemAttachments(itemId);
      memberDevice.platform.files.isStorageFull = true;

      await expect(createPrivateCopy(memberDevice.userServices, item)).rejects.toThrow();

      expect(await memberDevice.userServices.items.listItems()).toHaveLength(1);
    });
  });
});
