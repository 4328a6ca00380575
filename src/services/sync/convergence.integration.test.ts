import fc from 'fast-check';

import type { PullResponse, PushResponse } from '@/api/generated';
import { zCharge, zPriceChange, zTask } from '@/api/generated/zod.gen';
import type { Charge, Item, ItemFields } from '@/domain/item';
import { applyItemPatch, type ItemPatch } from '@/domain/itemPatch';
import { pickContentFields } from '@/domain/sync/changedFields';
import type { ItemChange } from '@/domain/sync/types';
import { buildItem } from '@/domain/testing/buildItem';

import type { Transport } from '../../../dev/fakes/network';
import { createSeeder, type Account } from '../../../dev/server/seeder';
import { startServer, type TestServer } from '../../../dev/server/startServer';
import { createSyncDevice, synchronizeInOrder, type SyncDevice } from '../../../dev/testing/createSyncDevice';
import { createHouseholdModel, type HouseholdModel } from '../../../dev/testing/householdModel';
import { getTransport } from '../../../dev/testing/transport';

const SEED = Number(process.env.SYNC_SEED ?? 20_270_110);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 10);
const TIMEOUT_PER_RUN_MS = 30_000;
const HOUR_MS = 3_600_000;
const TASK_IDS = ['00000000-0000-4000-8000-0000000000b1', '00000000-0000-4000-8000-0000000000b2'];

const deviceIndex = fc.nat(3);
const itemIndex = fc.nat(20);
const memberIndex = fc.integer({ min: 1, max: 2 });
const dateKey = fc.constantFrom('2027-01-15', '2027-02-15');
const mapPatch = <Value>(value: fc.Arbitrary<Value>, key: fc.Arbitrary<string> = dateKey) =>
  fc.dictionary(key, fc.option(value, { freq: 3 }), { minKeys: 1, maxKeys: 2, noNullPrototype: true });
const charge = fc
  .record({ amountMinor: fc.nat(), source: fc.constantFrom('user', 'statement', 'assumed') })
  .map((values): Charge => ({ ...zCharge.parse({ state: 'paid', currency: 'EUR' }), ...values }));
const priceChange = fc.nat().map((amountMinor) => zPriceChange.parse({ amountMinor, currency: 'EUR' }));
const task = fc.constantFrom('Call', 'Write').map((title) => zTask.parse({ title, createdDate: '2027-01-10' }));
const edit = fc.oneof<fc.Arbitrary<ItemPatch>[]>(
  fc.record({ charges: mapPatch(charge) }),
  fc.record({ charges: mapPatch(charge), priceChanges: mapPatch(priceChange) }),
  fc.record({
    pauses: mapPatch(fc.constantFrom('2027-03-31', '9999-12-31')),
    tasks: mapPatch(task, fc.constantFrom(...TASK_IDS)),
  }),
  fc.record({ name: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 6 }) }),
  fc.record({ notes: fc.string() }),
  fc.record({ amountMinor: fc.nat() }),
  fc.record({ deleted: fc.boolean() }),
  // Above 60 the server rejects the change.
  fc.record({ reminderDays: fc.constantFrom(0, 30, 61) }),
);
const fault = fc.constantFrom('none', 'none', 'lostPushResponse', 'lostPullResponse', 'replay');
const withWeight = <T>(weight: number, arbitrary: fc.Arbitrary<T>) => ({ weight, arbitrary });
const step = fc.oneof(
  withWeight(2, fc.record({ type: fc.constant('create' as const), deviceIndex, edit, isShared: fc.boolean() })),
  withWeight(12, fc.record({ type: fc.constant('edit' as const), deviceIndex, itemIndex, edit })),
  withWeight(5, fc.record({ type: fc.constant('toggleVisibility' as const), deviceIndex, itemIndex })),
  withWeight(10, fc.record({ type: fc.constant('sync' as const), deviceIndex, fault })),
  withWeight(2, fc.record({ type: fc.constant('toggleMembership' as const), memberIndex, isRemoval: fc.boolean() })),
  withWeight(
    2,
    fc.record({ type: fc.constant('skewClock' as const), deviceIndex, hours: fc.constantFrom(-30, -1, 1) }),
  ),
  withWeight(1, fc.record({ type: fc.constant('restart' as const), deviceIndex })),
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

interface Phone {
  device: SyncDevice;
  /** The group as of this phone's last sync, so that its shares can be outdated. */
  knownGroupId: string | null;
}

interface World {
  /** The first one owns the group and has two phones. */
  accounts: Account[];
  phones: Phone[];
  model: HouseholdModel;
  /** Protocol violations seen in transit, where the engine would swallow an exception. */
  violations: string[];
}

let server: TestServer;

beforeAll(async () => {
  server = await startServer({ environment: { RATE_LIMIT_INVITES_PER_ACCOUNT: '1000' } });
});

afterAll(() => server.stop());

/** Feeds the model with what the server really accepted, also when the phone never receives the response. */
function observeTransport({ model, violations }: Pick<World, 'model' | 'violations'>, account: Account): Transport {
  const transport = getTransport(server);

  async function recordPush(changes: ItemChange[], { results }: PushResponse): Promise<void> {
    // Only the server knows the time to which it clamped a future timestamp. It shows as the item's `updatedAt`.
    const { data } = await account.http.get<PullResponse>('/sync/pull');
    const updateTimes = new Map(data.items.map((item) => [item.id, Date.parse(item.updatedAt)]));
    changes.forEach((change, index) => {
      const time = Math.min(Date.parse(change.updatedAt), updateTimes.get(change.itemId) ?? Infinity);
      model.recordResult(account.userId, change, results[index]!, time);
    });
  }

  function checkPull({ items }: PullResponse): void {
    const readableItems = model.getReadableItems(account.userId);
    const leakedItem = items.find((item) => !(item.id in readableItems));
    if (leakedItem) violations.push(`userId=${account.userId} pulled the unreadable itemId=${leakedItem.id}`);
  }

  return {
    ...transport,
    async sendRequest(request) {
      const response = await transport.sendRequest(request);
      if (request.method === 'get') checkPull(JSON.parse(response.data));
      else {
        await recordPush(JSON.parse(request.data).changes, JSON.parse(response.data)).catch((error: Error) =>
          violations.push(error.message),
        );
      }
      return response;
    },
  };
}

async function joinGroup({ accounts, model }: Pick<World, 'accounts' | 'model'>, members: Account[]): Promise<void> {
  const groupId = await createSeeder(server).createFamily(accounts[0]!, members);
  for (const account of [accounts[0]!, ...members]) model.addMember(account.userId, groupId);
}

/** Starts with a full group in which every phone has shared one item. */
async function createWorld(): Promise<World> {
  const accounts = await Promise.all([0, 1, 2].map(() => createSeeder(server).signUp()));
  const world: World = { accounts, phones: [], model: createHouseholdModel(), violations: [] };
  await joinGroup(world, accounts.slice(1));
  for (const account of [accounts[0]!, ...accounts]) {
    const device = await createSyncDevice({ ...server, transport: observeTransport(world, account) }, account);
    await device.items.createItem(buildItem({ visibility: 'family', groupId: account.groupId }));
    world.phones.push({ device, knownGroupId: account.groupId });
  }
  await synchronizeEveryPhone(world);
  return world;
}

/** The first round pushes everything, and the second brings it to every phone. */
function synchronizeEveryPhone({ phones }: World): Promise<void> {
  return synchronizeInOrder(...[...phones, ...phones].map((phone) => phone.device));
}

async function listAllItems({ items }: SyncDevice): Promise<Item[]> {
  return [...(await items.listItems()), ...(await items.listDeletedItems())];
}

function getVisibilityFields(isShared: boolean, groupId: string | null): Partial<ItemFields> {
  return isShared && groupId ? { visibility: 'family', groupId } : { visibility: 'private', groupId: null };
}

async function toggleMembership(world: World, member: Account, isRemoval: boolean): Promise<void> {
  if (world.model.getGroupId(member.userId) === null) return joinGroup(world, [member]);
  if (isRemoval) await world.accounts[0]!.http.delete(`/family/members/${member.userId}`);
  else await member.http.post('/family/leave');
  world.model.removeMember(member.userId);
}

async function runStep(world: World, action: Step): Promise<unknown> {
  if (action.type === 'toggleMembership') {
    return toggleMembership(world, world.accounts[action.memberIndex]!, action.isRemoval);
  }
  const phone = world.phones[action.deviceIndex]!;
  const { userId, items, sync, platform } = phone.device;
  const allItems = await listAllItems(phone.device);
  switch (action.type) {
    case 'create':
      return items.createItem(
        applyItemPatch(buildItem(getVisibilityFields(action.isShared, phone.knownGroupId)), action.edit),
      );
    case 'edit':
      return items.updateItem(allItems[action.itemIndex % allItems.length]!.id, action.edit);
    case 'toggleVisibility': {
      const ownItems = allItems.filter((item) => item.ownerId === userId);
      const { id, visibility } = ownItems[action.itemIndex % ownItems.length]!;
      return items.updateItem(id, getVisibilityFields(visibility === 'private', phone.knownGroupId));
    }
    case 'skewClock':
      return platform.clock.advanceTime(action.hours * HOUR_MS);
    case 'restart':
      return (phone.device = await phone.device.restart());
    case 'sync':
      if (action.fault === 'lostPushResponse') platform.network.loseNextResponse('/sync/push');
      if (action.fault === 'lostPullResponse') platform.network.loseNextResponse('/sync/pull');
      if (action.fault === 'replay') platform.network.interceptNextRequest('/sync/push', (send) => send().then(send));
      phone.knownGroupId = world.model.getGroupId(userId);
      return sync.synchronize();
  }
}

/** A new item that the server rejected stays on its phone by design, so it is left out. */
async function getSyncedItems(device: SyncDevice): Promise<Record<string, object>> {
  const items = (await listAllItems(device)).filter((item) => item.syncState !== 'rejected');
  return Object.fromEntries(
    items.map((item) => [item.id, { ...pickContentFields(item), ownerId: item.ownerId, visibility: item.visibility }]),
  );
}

test(
  'each device ends with exactly the items that its user may read, each field holding its latest accepted write',
  async () => {
    const property = fc.asyncProperty(fc.array(step, { maxLength: 150, size: 'max' }), async (steps) => {
      const world = await createWorld();

      for (const action of steps) await runStep(world, action);
      for (const { device } of world.phones) device.platform.network.clearInterceptors();
      await synchronizeEveryPhone(world);

      expect(world.violations).toEqual([]);
      for (const { device } of world.phones) {
        expect(await getSyncedItems(device)).toEqual(world.model.getReadableItems(device.userId));
      }
    });

    // Shrinking would create hundreds of accounts.
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
