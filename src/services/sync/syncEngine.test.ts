import { buildItem } from '@/domain/testing/buildItem';

import { UNREACHABLE_TRANSPORT } from '../../../dev/fakes/network';
import { listItemNames, synchronizeInOrder } from '../../../dev/testing/createSyncDevice';
import { createSyncFixture, type SyncFixture } from '../../../dev/testing/createSyncFixture';
import type { SyncTrigger } from './types';

let fixture: SyncFixture;
let phone: SyncFixture['phone'];
let network: SyncFixture['phone']['platform']['network'];

beforeEach(async () => {
  jest.useFakeTimers();
  // The longest back-off delays: 2 s, 4 s, 8 s.
  jest.spyOn(Math, 'random').mockReturnValue(1);
  fixture = await createSyncFixture();
  phone = fixture.phone;
  network = phone.platform.network;
  await phone.sync.start();
  await jest.advanceTimersByTimeAsync(0);
  network.requests.length = 0;
});

afterEach(async () => {
  await phone.sync.stop();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function renameOnOtherPhone(name: string): Promise<void> {
  await fixture.otherPhone.items.updateItem(fixture.item.id, { name });
  await synchronizeInOrder(fixture.otherPhone);
  await jest.advanceTimersByTimeAsync(0);
}

function failNextPulls(count: number, status = 503): void {
  for (let index = 0; index < count; index += 1) network.failNextRequest('/sync/pull', status);
}

test('an idle app makes no requests', async () => {
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(network.requests).toEqual([]);
});

test('a local change is pushed without being asked', async () => {
  await phone.items.updateItem(fixture.item.id, { name: 'Flat' });
  await jest.advanceTimersByTimeAsync(0);

  expect(fixture.server.listItems()).toMatchObject([{ name: 'Flat' }]);
});

test("another phone's change arrives through the event socket", async () => {
  await renameOnOtherPhone('Flat');

  expect(await listItemNames(phone)).toEqual(['Flat']);
});

test('an app in the background ignores changes until it returns', async () => {
  phone.platform.appState.setStatus('background');
  await renameOnOtherPhone('Flat');
  const namesInBackground = await listItemNames(phone);

  phone.platform.appState.setStatus('active');
  await jest.advanceTimersByTimeAsync(0);

  expect([namesInBackground, await listItemNames(phone)]).toEqual([['Rent'], ['Flat']]);
});

test('a system prompt above the app causes no sync', async () => {
  phone.platform.appState.setStatus('inactive');
  phone.platform.appState.setStatus('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(network.requests).toEqual([]);
});

test('calls made during a run share the next one', async () => {
  network.interceptNextRequest('/sync/pull', (send) => {
    void Promise.all([phone.sync.synchronize(), phone.sync.synchronize(), phone.sync.synchronize()]);
    return send();
  });

  await phone.sync.synchronize();
  await jest.advanceTimersByTimeAsync(0);

  expect(network.requests).toEqual(['GET /sync/pull', 'GET /sync/pull']);
});

describe('without a connection', () => {
  beforeEach(async () => {
    network.setConnected(false);
    await phone.items.createItem(buildItem({ name: 'Gym' }));
    await jest.advanceTimersByTimeAsync(0);
  });

  test('the status is offline and counts the queued changes', () => {
    expect(phone.sync.store.getState()).toMatchObject({ isOffline: true, phase: 'idle', pendingChangeCount: 1 });
  });

  test('no retry is scheduled', () => {
    expect(jest.getTimerCount()).toBe(0);
  });

  test('reconnecting sends the queue', async () => {
    network.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.sync.store.getState()).toMatchObject({ isOffline: false, pendingChangeCount: 0 });
  });
});

test('a connection that is lost just after the last response shows as offline', async () => {
  network.interceptNextRequest('/sync/pull', async (send) => {
    const response = await send();
    network.setConnected(false);
    return response;
  });

  await phone.sync.synchronize();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.sync.store.getState().isOffline).toBe(true);
});

describe('with a connection and a server that does not respond', () => {
  const UNREACHABLE_STATUS = { isOffline: false, phase: 'failed', errorCode: 'offline' };

  async function stopServer(): Promise<void> {
    network.setTransport(UNREACHABLE_TRANSPORT);
    fixture.server.closeSockets();
    await jest.advanceTimersByTimeAsync(0);
  }

  test('an idle phone reports a failure, and not that it is offline', async () => {
    await stopServer();

    expect(phone.sync.store.getState()).toMatchObject(UNREACHABLE_STATUS);
  });

  test('the failure ends when the server responds again', async () => {
    await stopServer();

    network.setTransport(fixture.server.transport);
    await jest.advanceTimersByTimeAsync(2000);

    expect(phone.sync.store.getState()).toMatchObject({ phase: 'idle', errorCode: null });
  });
});

describe('back-off', () => {
  test.each([500, 503, 429])('doubles the delay after each %i', async (status) => {
    failNextPulls(3, status);
    await phone.sync.synchronize();

    const requestCounts = [];
    for (const durationMs of [1999, 1, 3999, 1, 7999, 1]) {
      await jest.advanceTimersByTimeAsync(durationMs);
      requestCounts.push(network.requests.length);
    }

    expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4]);
  });

  test('starts again from the first delay after a success', async () => {
    failNextPulls(2);
    await phone.sync.synchronize();
    await jest.advanceTimersByTimeAsync(6000);
    failNextPulls(1);

    await phone.sync.synchronize();
    await jest.advanceTimersByTimeAsync(2000);

    expect(phone.sync.store.getState()).toMatchObject({ phase: 'idle', errorCode: null });
  });

  test('waits for Retry-After', async () => {
    network.failNextRequest('/sync/pull', 429, 'rate_limited', { 'retry-after': '20' });

    await phone.sync.synchronize();
    await jest.advanceTimersByTimeAsync(19_999);

    expect(network.requests).toHaveLength(1);
  });

  test('holds a local change until the retry', async () => {
    failNextPulls(1);
    await phone.sync.synchronize();

    await phone.items.updateItem(fixture.item.id, { name: 'Flat' });
    await jest.advanceTimersByTimeAsync(1999);

    expect(phone.sync.store.getState()).toMatchObject({ phase: 'failed', pendingChangeCount: 1 });
  });

  test("does not delay the user's own refresh", async () => {
    failNextPulls(1);
    await phone.sync.synchronize();

    expect(await phone.sync.synchronize()).toBe('synced');
  });

  test('does not retry a refused token', async () => {
    fixture.server.refuseToken('session_expired');

    const outcome = await phone.sync.synchronize();
    await jest.advanceTimersByTimeAsync(60_000);

    expect([outcome, network.requests.length]).toEqual(['unauthorized', 1]);
  });
});

describe('a task', () => {
  test('runs after the items have been pushed', async () => {
    const namesSeen: string[] = [];
    phone.sync.addTask(async () => void namesSeen.push(...fixture.server.listItems().map((item) => item.name)));

    await phone.items.updateItem(fixture.item.id, { name: 'Flat' });
    await jest.advanceTimersByTimeAsync(0);

    expect(namesSeen[0]).toBe('Flat');
  });

  test('receives the triggers of a failed run with the retry', async () => {
    const triggersSeen: SyncTrigger[] = [];
    phone.sync.addTask(async ({ triggers }) => void triggersSeen.push(...triggers));
    failNextPulls(1);

    await phone.sync.synchronize('foreground');
    await jest.advanceTimersByTimeAsync(2000);

    expect(triggersSeen).toEqual(['foreground', 'retry']);
  });

  test('that throws fails the run and lets the next task run', async () => {
    const nextTask = jest.fn(async () => undefined);
    phone.sync.addTask(() => Promise.reject(new Error('upload failed')));
    phone.sync.addTask(nextTask);

    expect(await phone.sync.synchronize()).toBe('failed');
    expect(nextTask).toHaveBeenCalledTimes(1);
  });

  test('runs on requestSync', async () => {
    const task = jest.fn(async () => undefined);
    phone.sync.addTask(task);

    phone.sync.requestSync();
    await jest.advanceTimersByTimeAsync(0);

    expect(task).toHaveBeenCalledTimes(1);
  });
});

test('a stopped engine makes no request and leaves no timer', async () => {
  failNextPulls(1);
  await phone.sync.synchronize();
  network.requests.length = 0;

  await phone.sync.stop();
  await phone.items.updateItem(fixture.item.id, { name: 'Flat' });

  expect([await phone.sync.synchronize(), network.requests, jest.getTimerCount()]).toEqual(['stopped', [], 0]);
});
