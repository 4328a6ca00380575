import type { Item } from '@/domain/item';
import { buildDocument } from '@/domain/testing/buildItem';

import { createSeeder, type Account, type ItemSeed } from '../../../dev/server/seeder';
import { startServer, type TestServer } from '../../../dev/server/startServer';
import { synchronizeInOrder } from '../../../dev/testing/createSyncDevice';
import { createPrivateCopy } from '../family/privateCopy';
import { createAttachmentDevice, type AttachmentDevice } from './testing/attachmentDevice';

let server: TestServer;
let owner: Account;
let member: Account;
let ownerPhone: AttachmentDevice;
let memberPhone: AttachmentDevice;

async function createSharedItem(seed: Partial<ItemSeed> = {}): Promise<string> {
  const [itemId] = await createSeeder(server).createItems(owner, [
    { name: 'Passport', category: 'passport', visibility: 'family', ...seed },
  ]);
  await synchronizeBoth();
  return itemId!;
}

async function createSharedPdf(seed?: Partial<ItemSeed>) {
  const itemId = await createSharedItem(seed);
  const attachment = await ownerPhone.attachPdf(itemId);
  await synchronizeBoth();
  return { itemId, attachment };
}

async function synchronizeBoth(): Promise<void> {
  await ownerPhone.synchronize();
  await memberPhone.synchronize();
}

async function makePrivate(itemId: string): Promise<void> {
  await ownerPhone.items.updateItem(itemId, { visibility: 'private' });
  await synchronizeBoth();
}

async function getDownloadStatus(account: Account, key: string): Promise<number> {
  return (await account.http.get(`/attachments/${key}`, { validateStatus: () => true })).status;
}

function createPrivateItem({ items }: AttachmentDevice): Promise<Item> {
  return items.createItem(buildDocument());
}

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  const seeder = createSeeder(server);
  [owner, member] = [await seeder.signUp(), await seeder.signUp()];
  await seeder.createFamily(owner, [member]);
  ownerPhone = await createAttachmentDevice(server, owner);
  memberPhone = await createAttachmentDevice(server, member);
});

afterEach(() => Promise.all([ownerPhone.attachments.stop(), memberPhone.attachments.stop()]));

describe('uploads', () => {
  test('a PDF added to a new item offline is uploaded after a restart', async () => {
    ownerPhone.platform.network.setConnected(false);
    const { id } = await createPrivateItem(ownerPhone);
    await ownerPhone.attachPdf(id, 'Pojistka č. 5');
    await ownerPhone.sync.synchronize();
    ownerPhone = await ownerPhone.restart();
    expect(await ownerPhone.listStatuses(id)).toEqual(['Pojistka č. 5: waiting']);

    ownerPhone.platform.network.setConnected(true);
    await ownerPhone.synchronize();

    expect((await ownerPhone.items.getItem(id))?.attachments).toMatchObject([{ name: 'Pojistka č. 5', pageCount: 2 }]);
  });

  test('a PDF is shown as uploading during its request, and as stored before the next pull', async () => {
    const itemId = await createSharedItem();
    const { key } = await ownerPhone.attachPdf(itemId);
    const statuses: string[] = [];
    ownerPhone.platform.network.interceptNextRequest(`/attachments/${key}`, async (send) => {
      statuses.push(...(await ownerPhone.listStatuses(itemId)));
      return send();
    });

    await ownerPhone.synchronizeOnce();

    expect([...statuses, ...(await ownerPhone.listStatuses(itemId))]).toEqual(['Scan: uploading', 'Scan: stored']);
  });

  test('a lost response leaves one PDF', async () => {
    const itemId = await createSharedItem();
    const { key } = await ownerPhone.attachPdf(itemId);
    ownerPhone.platform.network.loseNextResponse(`/attachments/${key}`);

    await ownerPhone.synchronizeOnce();
    await synchronizeBoth();

    expect(await memberPhone.listStatuses(itemId)).toEqual(['Scan: stored']);
    expect(await ownerPhone.attachments.countUnsentPdfs()).toBe(0);
  });

  test('a server error keeps the PDF waiting and names it in the status', async () => {
    const itemId = await createSharedItem();
    const { key } = await ownerPhone.attachPdf(itemId);
    ownerPhone.platform.network.failNextRequest(`/attachments/${key}`, 507, 'storage_unavailable');

    await ownerPhone.synchronizeOnce();
    await ownerPhone.sync.synchronize('serverEvent');

    expect(await ownerPhone.listStatuses(itemId)).toEqual(['Scan: waiting']);
    expect(ownerPhone.attachments.store.getState()).toMatchObject({
      unsentCount: 1,
      failedUpload: { name: 'Scan', failureCode: 'storage_unavailable' },
    });
  });

  test('a server error for a PDF is no failure of item sync', async () => {
    const { key } = await ownerPhone.attachPdf(await createSharedItem());
    ownerPhone.platform.network.failNextRequest(`/attachments/${key}`, 507, 'storage_unavailable');

    await ownerPhone.synchronizeOnce();

    expect(ownerPhone.sync.store.getState()).toMatchObject({ phase: 'idle', errorCode: null });
  });

  test('a refused PDF blocks no other, and is sent when the user retries', async () => {
    const itemId = await createSharedItem();
    const refused = await ownerPhone.attachPdf(itemId, 'A');
    await ownerPhone.attachPdf(itemId, 'B');
    ownerPhone.platform.network.failNextRequest(`/attachments/${refused.key}`, 409, 'storage_quota_exceeded');
    await ownerPhone.synchronize();
    expect(await ownerPhone.listStatuses(itemId)).toEqual(['B: stored', 'A: failed']);

    await ownerPhone.attachments.retryUpload(refused);
    await ownerPhone.synchronize();

    expect(await ownerPhone.listStatuses(itemId)).toEqual(['B: stored', 'A: stored']);
  });

  test('a PDF waits for a switch to private that was made during the same sync', async () => {
    const itemId = await createSharedItem();
    const { key } = await ownerPhone.attachPdf(itemId);
    ownerPhone.platform.network.interceptNextRequest('/sync/pull', async (send) => {
      await ownerPhone.items.updateItem(itemId, { visibility: 'private' });
      return send();
    });

    await ownerPhone.synchronizeOnce();

    expect(await getDownloadStatus(member, key)).toBe(404);
  });

  test('an item is made private while an upload is still running', async () => {
    const [itemId, privateItemId] = [await createSharedItem(), await createSharedItem()];
    const { key } = await ownerPhone.attachPdf(itemId);
    let itemOnMemberPhone: Item | null | undefined;
    ownerPhone.platform.network.interceptNextRequest(`/attachments/${key}`, async (send) => {
      await ownerPhone.items.updateItem(privateItemId, { visibility: 'private' });
      await synchronizeInOrder(ownerPhone, memberPhone);
      itemOnMemberPhone = await memberPhone.items.getItem(privateItemId);
      return send();
    });

    await ownerPhone.synchronize();

    expect(itemOnMemberPhone).toBeNull();
  });

  test('the 21st PDF of an item is refused', async () => {
    const { id } = await createPrivateItem(ownerPhone);
    for (let index = 0; index < 20; index += 1) await ownerPhone.attachPdf(id);

    await expect(ownerPhone.attachPdf(id)).rejects.toMatchObject({ problem: { code: 'tooManyAttachments' } });
  });
});

describe('renaming and deleting', () => {
  test('a rename shows at once and reaches the other phone', async () => {
    const { itemId, attachment } = await createSharedPdf();

    await ownerPhone.attachments.renameAttachment(attachment, 'Photo page');
    expect(await ownerPhone.listStatuses(itemId)).toEqual(['Photo page: stored']);

    await synchronizeBoth();
    expect(await memberPhone.listStatuses(itemId)).toEqual(['Photo page: stored']);
  });

  test("a rename that was sent does not hide the other phone's later one", async () => {
    const { itemId, attachment } = await createSharedPdf();
    await ownerPhone.attachments.renameAttachment(attachment, 'First');
    await synchronizeBoth();

    await memberPhone.attachments.renameAttachment(attachment, 'Second');
    await memberPhone.synchronize();
    await ownerPhone.synchronize();

    expect(await ownerPhone.listStatuses(itemId)).toEqual(['Second: stored']);
  });

  test('a deletion survives a restart and removes the file from both phones', async () => {
    const { attachment } = await createSharedPdf();

    await ownerPhone.attachments.deleteAttachment(attachment);
    ownerPhone = await ownerPhone.restart();
    await synchronizeBoth();

    expect([ownerPhone.listFiles(), memberPhone.listFiles()]).toEqual([[], []]);
  });

  test('a PDF deleted during its upload is deleted from the server', async () => {
    const attachment = await ownerPhone.attachPdf(await createSharedItem());
    ownerPhone.platform.network.interceptNextRequest(`/attachments/${attachment.key}`, async (send) => {
      await ownerPhone.attachments.deleteAttachment(attachment);
      return send();
    });

    await ownerPhone.synchronize();

    expect(await getDownloadStatus(owner, attachment.key)).toBe(404);
  });

  test('a repeated upload does not bring back a PDF that the other phone deleted', async () => {
    const attachment = await ownerPhone.attachPdf(await createSharedItem());
    ownerPhone.platform.network.loseNextResponse(`/attachments/${attachment.key}`);
    await ownerPhone.synchronizeOnce();
    await member.http.delete(`/attachments/${attachment.key}`);

    await ownerPhone.synchronize();

    expect(ownerPhone.listFiles()).toEqual([]);
  });

  test('a deleted item keeps its PDF for a restore', async () => {
    const { itemId } = await createSharedPdf();

    await ownerPhone.items.updateItem(itemId, { deleted: true });
    await ownerPhone.synchronize();

    expect(await ownerPhone.attachments.listAllAttachments()).toMatchObject([{ itemId, isOnDevice: true }]);
  });
});

describe('downloads', () => {
  test('a personal document downloads on mobile data and opens offline', async () => {
    memberPhone.platform.network.setWifi(false);
    const { attachment } = await createSharedPdf();
    memberPhone.platform.network.setConnected(false);

    const [original, copy] = await Promise.all(
      [ownerPhone, memberPhone].map(async ({ platform, attachments }) =>
        platform.files.readBase64(await attachments.getLocalPath(attachment)),
      ),
    );

    expect(copy).toBe(original);
  });

  test('any other PDF waits for Wi-Fi', async () => {
    memberPhone.platform.network.setWifi(false);
    await createSharedPdf({ category: 'insurance' });
    expect(memberPhone.listFiles()).toEqual([]);

    memberPhone.platform.network.setWifi(true);
    await memberPhone.synchronize();

    expect(memberPhone.listFiles()).toHaveLength(1);
  });

  test('opening a PDF twice at once downloads it once, on mobile data too', async () => {
    const { network } = memberPhone.platform;
    network.setWifi(false);
    const { attachment } = await createSharedPdf({ category: 'insurance' });

    await Promise.all([
      memberPhone.attachments.getLocalPath(attachment),
      memberPhone.attachments.getLocalPath(attachment),
    ]);

    expect(network.requests.filter((request) => request.includes(attachment.key))).toHaveLength(1);
  });

  test('a download that does not fit reports full storage', async () => {
    memberPhone.platform.network.setWifi(false);
    const { attachment } = await createSharedPdf({ category: 'insurance' });
    memberPhone.platform.files.isStorageFull = true;

    await expect(memberPhone.attachments.getLocalPath(attachment)).rejects.toMatchObject({ code: 'storage_full' });
  });

  test('an interrupted download leaves no file', async () => {
    memberPhone.platform.network.setWifi(false);
    const { attachment } = await createSharedPdf({ category: 'insurance' });
    memberPhone.platform.files.interruptNextDownload();

    await expect(memberPhone.attachments.getLocalPath(attachment)).rejects.toMatchObject({ code: 'offline' });

    expect(memberPhone.listFiles()).toEqual([]);
  });
});

describe('an item that becomes private', () => {
  test("takes the member's copy away, and its key answers 404", async () => {
    const { itemId, attachment } = await createSharedPdf();
    expect(memberPhone.listFiles()).toHaveLength(1);

    await makePrivate(itemId);

    expect(memberPhone.listFiles()).toEqual([]);
    await expect(memberPhone.attachments.getLocalPath(attachment)).rejects.toMatchObject({
      code: 'attachment_not_found',
    });
  });

  test("leaves the member's private copy with its PDF", async () => {
    const { itemId } = await createSharedPdf();
    const copy = await createPrivateCopy({ ...memberPhone, ...member }, (await memberPhone.items.getItem(itemId))!);

    await makePrivate(itemId);

    expect(await memberPhone.listStatuses(copy.id)).toEqual(['Scan: stored']);
  });

  test("offers the member's own scans, sent or not, as a new private item", async () => {
    const { itemId } = await createSharedPdf();
    await memberPhone.attachPdf(itemId, 'Visa');
    await memberPhone.synchronize();
    await memberPhone.attachPdf(itemId, 'Stamp');
    await makePrivate(itemId);

    const [copy] = await memberPhone.attachments.keepLostItems([itemId]);
    await memberPhone.synchronize();

    expect((await memberPhone.listStatuses(copy!.id)).sort()).toEqual(['Stamp: stored', 'Visa: stored']);
    expect(await memberPhone.attachments.listLostItems()).toEqual([]);
  });

  test('does not offer a scan of which the member has made a private copy', async () => {
    const itemId = await createSharedItem();
    await memberPhone.attachPdf(itemId, 'Visa');
    await memberPhone.synchronize();
    await createPrivateCopy({ ...memberPhone, ...member }, (await memberPhone.items.getItem(itemId))!);
    await memberPhone.attachPdf(itemId, 'Stamp');

    await makePrivate(itemId);

    expect(await memberPhone.attachments.listLostItems()).toMatchObject([{ pdfs: [{ name: 'Stamp' }] }]);
  });

  test("does not offer the item's details", async () => {
    const itemId = await createSharedItem({ documentNumber: 'C01X00T47' });
    await memberPhone.attachPdf(itemId);

    await makePrivate(itemId);

    expect(await memberPhone.attachments.listLostItems()).toMatchObject([
      { cause: 'accessEnded', fields: { name: 'Passport', documentNumber: null } },
    ]);
  });

  test("offers a payment's scan as a document without a date", async () => {
    const itemId = await createSharedItem({ name: 'Telekom', category: 'phone', nextDate: '2026-11-08' });
    await memberPhone.attachPdf(itemId);

    await makePrivate(itemId);

    expect(await memberPhone.attachments.listLostItems()).toMatchObject([
      { fields: { name: 'Telekom', kind: 'document', nextDate: null } },
    ]);
  });

  test('deletes a scan that the member discards', async () => {
    const itemId = await createSharedItem();
    await memberPhone.attachPdf(itemId);
    await makePrivate(itemId);

    await memberPhone.attachments.discardLostItems([itemId]);

    expect(memberPhone.listFiles()).toEqual([]);
  });

  test("gets the member's unsent scan when it is shared again", async () => {
    const itemId = await createSharedItem();
    await memberPhone.attachPdf(itemId);
    await makePrivate(itemId);

    await ownerPhone.items.updateItem(itemId, { visibility: 'family', groupId: owner.groupId });
    await synchronizeBoth();

    expect(await memberPhone.listStatuses(itemId)).toEqual(['Scan: stored']);
  });

  test('is not deleted by a member while the switch is unsent', async () => {
    const itemId = await createSharedItem();
    await ownerPhone.items.updateItem(itemId, { visibility: 'private' });
    await memberPhone.items.updateItem(itemId, { deleted: true });

    await synchronizeInOrder(memberPhone, ownerPhone);

    expect(await ownerPhone.items.getItem(itemId)).toMatchObject({ visibility: 'private', deleted: false });
  });
});

test.each([
  ['none', ['stored', 'unsent']],
  ['synced', ['unsent']],
  ['all', []],
] as const)('erasure scope %s keeps the files of %j PDFs', async (scope, expectedKinds) => {
  const { itemId, attachment } = await createSharedPdf();
  const keys = { stored: attachment.key, unsent: (await ownerPhone.attachPdf(itemId)).key };

  await ownerPhone.attachments.stop();
  await ownerPhone.attachments.clearData(scope);

  expect(ownerPhone.listFiles()).toEqual(
    expectedKinds.map((kind) => `documents/attachments/${owner.userId}/${keys[kind]}.pdf`).sort(),
  );
});
