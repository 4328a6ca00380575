import { addDays } from '@/domain/dates';
import type { ReminderEvent } from '@/domain/reminders/types';

import { waitUntil } from '../../../dev/server/waitUntil';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { runBackgroundSync } from '../background/backgroundSync';
import type { ReminderState } from './reminderService';
import { buildGymFields, createReminderDevice, type ReminderDevice } from './testing/reminderDevice';

let phone: ReminderDevice;

beforeEach(async () => {
  phone = await createReminderDevice();
});

afterEach(() => phone.device.close());

function getState(): ReminderState {
  return phone.device.userServices.reminders.store.getState();
}

/** Waits for a reconciliation that the test does not start itself. */
function waitForFirstPendingTime(expectedTime: string): Promise<unknown> {
  return waitUntil(`a request at ${expectedTime}`, async () => phone.listPendingTimes()[0] === expectedTime);
}

describe('reconciles by itself', () => {
  beforeEach(async () => {
    await phone.addItem();
    // Every finished sync reconciles too, which would hide a missing trigger.
    await phone.device.userServices.sync.stop();
  });

  test('after an edit', async () => {
    await phone.device.userServices.items.createItem(buildGymFields({ nextDate: '2027-01-19' }));

    await waitForFirstPendingTime('2027-01-12T09:00');
    expect(phone.listPendingTimes()).toHaveLength(4);
  });

  test('when the notify hour changes', async () => {
    await phone.device.services.settings.update({ notifyHour: 18 });

    await waitForFirstPendingTime('2027-01-13T18:00');
    expect(phone.listPendingTimes()).toEqual(['2027-01-13T18:00', '2027-01-20T18:00']);
  });

  test('when the zone changes', async () => {
    phone.device.platform.clock.setTimeZone('America/New_York');
    phone.device.services.today.refresh();

    await waitForFirstPendingTime('2027-01-13T14:00');
    expect(phone.listPendingTimes()).toEqual(['2027-01-13T14:00', '2027-01-20T14:00']);
  });

  test('when the language changes', async () => {
    await phone.device.services.settings.update({ languageOverride: 'de' });

    await waitUntil('German text', async () => phone.notifications.listPending()[0]?.body.startsWith('Fällig'));
    expect(phone.notifications.getConfiguration()?.channelName).toBe('Erinnerungen');
  });

  test('on foreground', async () => {
    await phone.notifications.clearAll();

    phone.device.platform.appState.setStatus('active');

    await waitForFirstPendingTime('2027-01-13T09:00');
    expect(phone.listPendingTimes()).toHaveLength(2);
  });
});

test.each([
  ['deleted', { deleted: true }],
  ['cancelled', { cancelled: true }],
])('cancels the reminders of a %s item', async (_state, changes) => {
  const item = await phone.addItem();

  await phone.editItem(item.id, changes);

  expect(phone.listPendingTimes()).toEqual([]);
});

test('does not remind again after an edit of the notes, a sync and a restart', async () => {
  const item = await phone.addItem();
  await phone.openAt('2027-01-15T12:00Z');

  await phone.editItem(item.id, { notes: 'Locker 12' });
  await phone.device.restart();
  await phone.waitUntilIdle();

  expect(phone.listPendingTimes()).toEqual(['2027-01-20T09:00']);
});

test('does not remind again after the clock is set back', async () => {
  await phone.addItem();
  await phone.openAt('2027-01-13T12:00Z');

  await phone.openAt('2027-01-12T12:00Z');

  expect(phone.listPendingTimes()).toEqual(['2027-01-20T09:00']);
});

test('schedules every reminder again after a clock that was years ahead is corrected', async () => {
  await phone.addItem();
  await phone.openAt('2030-01-10T12:00Z');

  await phone.openAt('2027-01-10T12:05Z');

  expect(phone.listPendingTimes()).toEqual(['2027-01-13T09:00', '2027-01-20T09:00']);
});

test("keeps today's reminder when the notify hour moves from the evening to a morning that has passed", async () => {
  await phone.device.services.settings.update({ notifyHour: 18 });
  await phone.addItem();
  await phone.openAt('2027-01-13T12:00Z');

  await phone.device.services.settings.update({ notifyHour: 8 });
  await phone.waitUntilIdle();

  expect(phone.listPendingTimes()).toEqual(['2027-01-13T18:00', '2027-01-20T08:00']);
});

test('does not remind again after signing out and in', async () => {
  await phone.addItem();
  await phone.openAt('2027-01-15T12:00Z');

  await phone.device.services.session.endSession('signedOut');
  await phone.device.signIn(phone.server.account);
  await phone.waitUntilIdle();

  expect(phone.listPendingTimes()).toEqual(['2027-01-20T09:00']);
});

test('leaves a request that Android is late in delivering', async () => {
  phone.notifications.setDeliveryDelay(30 * 60_000);
  await phone.addItem();

  await phone.openAt('2027-01-13T09:10Z');
  await phone.openAt('2027-01-15T12:00Z');

  expect(phone.notifications.listDelivered().map(({ fireAt }) => fireAt)).toEqual([Date.parse('2027-01-13T09:00Z')]);
});

test('moves a request that was never delivered to the next notify hour', async () => {
  phone.notifications.setDeliveryDelay(Infinity);
  await phone.addItem();

  await phone.openAt('2027-01-15T12:00Z');

  expect(phone.listPendingTimes()).toEqual(['2027-01-16T09:00', '2027-01-20T09:00']);
});

test('tops the 60 requests up at the next launch', async () => {
  const dates = Array.from({ length: 70 }, (_, index) => addDays('2027-02-01', index));
  await phone.device.userServices.items.createItems(
    dates.map((nextDate) => buildGymFields({ nextDate, reminderDays: 0 })),
  );
  await phone.waitUntilIdle();
  phone.device.platform.clock.setTime('2027-02-05T12:00Z');

  await phone.device.restart();
  await phone.waitUntilIdle();

  const times = phone.listPendingTimes();
  expect([times.length, times[0], times.at(-1)]).toEqual([60, '2027-02-06T09:00', '2027-04-06T09:00']);
});

describe('an unchanged plan', () => {
  test('makes no schedule or cancel call', async () => {
    const item = await phone.addItem();
    const callCount = phone.notifications.getCallCount();

    await phone.editItem(item.id, { notes: 'Locker 12' });
    await phone.openAt('2027-01-11T12:00Z');

    expect(phone.notifications.getCallCount()).toBe(callCount);
  });

  test('is scheduled again on a cold start', async () => {
    await phone.addItem();
    const callCount = phone.notifications.getCallCount();

    await phone.device.restart();
    await phone.waitUntilIdle();

    expect(phone.notifications.getCallCount()).toBe(callCount + 2);
  });
});

describe('a snooze', () => {
  let event: ReminderEvent;

  beforeEach(async () => {
    event = { itemId: (await phone.addItem()).id, subject: 'dueDate', eventDate: '2027-01-20' };
    await phone.openAt('2027-01-13T10:00Z');
    await phone.device.userServices.reminders.snooze(event);
  });

  test('can be snoozed again before the app reports that it is in the foreground', async () => {
    phone.device.platform.clock.setTime('2027-01-14T10:00Z');
    await phone.device.userServices.reminders.reconcile();

    await phone.device.userServices.reminders.snooze(event);

    expect(phone.listPendingTimes()).toEqual(['2027-01-15T09:00', '2027-01-20T09:00']);
  });

  test('survives a restart', async () => {
    await phone.device.restart();
    await phone.waitUntilIdle();

    expect(phone.listPendingTimes()).toEqual(['2027-01-14T09:00', '2027-01-20T09:00']);
  });

  test('is delivered once', async () => {
    await phone.openAt('2027-01-15T12:00Z');

    await phone.device.restart();
    await phone.waitUntilIdle();

    expect(phone.listPendingTimes()).toEqual(['2027-01-20T09:00']);
  });
});

describe('without permission', () => {
  test('keeps the plan for the app and schedules nothing', async () => {
    phone.notifications.setPermission('denied');

    await phone.addItem();

    expect(getState().result?.plan.map(({ date }) => date)).toEqual(['2027-01-13', '2027-01-20']);
    expect(phone.listPendingTimes()).toEqual([]);
  });

  test('a reminder that could not be shown arrives once permission returns', async () => {
    await phone.addItem();
    phone.notifications.setPermission('denied');
    await phone.openAt('2027-01-14T12:00Z');

    phone.notifications.setPermission('granted');
    await phone.openAt('2027-01-15T12:00Z');

    expect(phone.listPendingTimes()[0]).toBe('2027-01-16T09:00');
  });

  test('a delivery that a background sync recorded is not repeated once permission returns', async () => {
    await phone.addItem();
    phone.device.platform.clock.setTime('2027-01-13T11:00Z');
    await runBackgroundSync(phone.device.services);
    phone.notifications.setPermission('denied');
    await phone.openAt('2027-01-14T12:00Z');

    phone.notifications.setPermission('granted');
    await phone.openAt('2027-01-15T12:00Z');

    expect(phone.listPendingTimes()).toEqual(['2027-01-20T09:00']);
  });

  test("enabling schedules the reminders after the system's prompt", async () => {
    phone.notifications.setPermission('requestable');
    await phone.addItem();

    await phone.device.userServices.reminders.enableNotifications();

    expect(phone.listPendingTimes()).toHaveLength(2);
  });

  test('enabling opens the system settings after a refusal', async () => {
    phone.notifications.setPermission('denied');

    await phone.device.userServices.reminders.enableNotifications();

    expect(phone.device.platform.systemSettings.getOpenCount()).toBe(1);
  });

  test('a dismissed prompt stays dismissed after a restart', async () => {
    await phone.device.userServices.reminders.dismissPrompt();

    await phone.device.restart();

    expect(getState().hasPrompted).toBe(true);
  });
});

describe('when the system refuses to schedule', () => {
  let schedule: jest.SpyInstance;

  beforeEach(async () => {
    schedule = jest.spyOn(phone.notifications, 'schedule').mockRejectedValue(new Error('alarm limit reached'));
    await phone.addItem();
  });

  test('reports the failure', () => {
    expect(getState().hasFailed).toBe(true);
  });

  test('does not count the reminder as delivered', async () => {
    schedule.mockRestore();

    await phone.openAt('2027-01-15T12:00Z');

    expect(phone.listPendingTimes()[0]).toBe('2027-01-16T09:00');
  });
});

describe('when the session expires', () => {
  beforeEach(async () => {
    await phone.addItem();
    phone.server.refuseToken('session_expired');
    await phone.device.userServices.sync.synchronize();
    await phone.device.services.session.restore();
  });

  test('cancels the reminders and the background task', () => {
    expect(phone.listPendingTimes()).toEqual([]);
    expect(phone.device.platform.backgroundTask.isRegistered()).toBe(false);
  });

  test('a reminder that fell due while signed out arrives after the next sign-in', async () => {
    phone.device.platform.clock.setTime('2027-01-15T12:00Z');
    phone.server.refuseToken(null);

    await phone.device.signIn(phone.server.account);
    await phone.waitUntilIdle();

    expect(phone.listPendingTimes()[0]).toBe('2027-01-16T09:00');
  });
});

test("a background sync schedules another phone's new item without opening the app", async () => {
  await phone.device.close();
  const otherPhone = await createTestDevice({ server: phone.server, account: phone.server.account });
  await otherPhone.userServices.items.createItem(buildGymFields());
  await otherPhone.userServices.sync.synchronize();
  await otherPhone.close();
  phone.device.platform.appState.setStatus('background');

  await runBackgroundSync(phone.device.services);

  expect(phone.listPendingTimes()).toEqual(['2027-01-13T09:00', '2027-01-20T09:00']);
});

test('shows a test notification at once', async () => {
  await phone.device.userServices.reminders.sendTestNotification();

  expect(phone.notifications.listDelivered()).toMatchObject([{ title: 'Reminders are working' }]);
});
