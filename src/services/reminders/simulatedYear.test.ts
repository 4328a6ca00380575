import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';

import { listCancellationOptions } from '@/domain/cancellation';
import { buildPaymentPatch, buildRenewalPatch } from '@/domain/chargePatches';
import { addDays, toIsoDate } from '@/domain/dates';
import type { IsoDate, Item, ItemFields } from '@/domain/item';
import { getNotificationId } from '@/domain/reminders/records';
import { isAutoRenewing } from '@/domain/recurrence';
import { getOutstandingDate, listOccurrences } from '@/domain/schedule';

import { buildGymFields, createReminderDevice, type ReminderDevice } from './testing/reminderDevice';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const NOTIFY_HOUR = 9;
const FIRST_DATE = '2027-01-10';
const END_TIME = Date.parse('2028-01-10T12:00Z');

/** The first move skips a notify hour, and the second repeats one. Prague and Los Angeles change their clocks. */
const MOVES = [
  { time: Date.parse('2027-06-10T05:00Z'), timeZone: 'Asia/Tokyo' },
  { time: Date.parse('2027-09-01T03:00Z'), timeZone: 'America/Los_Angeles' },
];

const kindFields = fc.constantFrom<Partial<ItemFields>[]>(
  { autoRenew: true },
  { autoRenew: true, cycle: 'weekly' },
  { autoRenew: true, cycle: 'yearly', noticePeriodCount: 3, noticePeriodUnit: 'month' },
  { autoRenew: true, trialEndDate: '2027-02-09' },
  { autoRenew: true, lastPaymentDate: '2027-08-20' },
  { cycle: 'monthly' },
  { cycle: 'quarterly', extraReminderDays: [30] },
  {
    kind: 'document',
    category: 'passport',
    amountMinor: null,
    currency: null,
    cycle: null,
    extraReminderDays: [180, 90],
  },
);

const itemFields = fc
  .tuple(kindFields, fc.integer({ min: 0, max: 120 }), fc.constantFrom(1, 3, 7, 14, 30))
  .map(([fields, dayCount, reminderDays]) =>
    buildGymFields({ ...fields, reminderDays, nextDate: addDays(FIRST_DATE, dayCount * (fields.kind ? 3 : 1)) }),
  );

const visit = fc.record({
  hoursSincePrevious: fc.integer({ min: 26, max: 14 * 24 }),
  isColdStart: fc.boolean(),
  itemIndex: fc.nat(99),
  changes: fc.constantFrom<Partial<ItemFields>[]>(
    { notes: 'Edited' },
    { name: 'Renamed' },
    { reminderDays: 21 },
    { nextDate: '2027-11-15', billingDay: 15 },
    { cancelled: true },
  ),
});

/** The reference: what one item must be reminded of by the notify hour of `date`, written without the planner. */
function listExpectedKeys(item: Item, date: IsoDate): string[] {
  const outstandingDate = getOutstandingDate(item, date);
  if (outstandingDate === null) return [];
  const range = { from: date, to: addDays(date, item.reminderDays) };
  const dueDates = isAutoRenewing(item) ? listOccurrences(item, range) : [outstandingDate];
  const extraOffsets = isAutoRenewing(item) ? [] : [0, ...item.extraReminderDays];
  return [
    ...dueDates.filter((dueDate) => dueDate <= range.to).map((dueDate) => `dueDate/${dueDate}/${item.reminderDays}`),
    ...extraOffsets
      .filter((days) => addDays(date, days) === outstandingDate)
      .map((days) => `dueDate/${outstandingDate}/${days}`),
    ...listCancellationOptions(item, range)
      .filter(({ isBinding }) => isBinding)
      .map(({ deadline }) => `cancellationDeadline/${deadline}/${item.reminderDays}`),
    ...(item.trialEndDate === addDays(date, 1) ? [`trialEnd/${item.trialEndDate}/1`] : []),
  ].map((key) => `${item.id}/${key}`);
}

function getLastNotifyDate(time: number, timeZone: string): IsoDate {
  const localTime = new TZDate(time, timeZone);
  return addDays(toIsoDate(localTime), localTime.getHours() < NOTIFY_HOUR ? -1 : 0);
}

async function renewDueItems({ device }: ReminderDevice): Promise<void> {
  const { items } = device.userServices;
  const { today } = device.services.today.store.getState();
  for (const item of await items.listItems()) {
    const dueDate = getOutstandingDate(item, today);
    if (item.autoRenew || dueDate === null || dueDate > today) continue;
    const context = { today, userId: null };
    await items.updateItem(
      item.id,
      item.kind === 'document'
        ? buildRenewalPatch(item, { nextDate: addDays(today, 200) }, context)
        : buildPaymentPatch(item, [dueDate], context),
    );
  }
}

async function simulateYear(phone: ReminderDevice, seed: number): Promise<{ expected: string[]; delivered: string[] }> {
  const { device, notifications } = phone;
  const { clock } = device.platform;
  const expectedKeys = new Set<string>();
  const keysByNotificationId = new Map<string, string[]>();
  const remainingMoves = [...MOVES];
  let lastNotifyDate = FIRST_DATE;

  /** Leaves the app closed until `time`. */
  async function advanceTo(time: number): Promise<void> {
    await phone.waitUntilIdle();
    for (const { fireAt, reminders } of device.userServices.reminders.store.getState().result?.plan ?? []) {
      keysByNotificationId.set(
        getNotificationId(fireAt),
        reminders.map(({ key }) => key),
      );
    }
    const items = await device.userServices.items.listItems();
    while (lastNotifyDate < getLastNotifyDate(time, clock.getTimeZone())) {
      lastNotifyDate = addDays(lastNotifyDate, 1);
      items.flatMap((item) => listExpectedKeys(item, lastNotifyDate)).forEach((key) => expectedKeys.add(key));
    }
    clock.setTime(time);
  }

  clock.setTimeZone('Europe/Prague');
  await device.userServices.items.createItems(fc.sample(itemFields, { seed, numRuns: 100, unbiased: true }));

  for (const { hoursSincePrevious, isColdStart, itemIndex, changes } of fc.sample(visit, {
    seed,
    numRuns: 365,
    unbiased: true,
  })) {
    const time = clock.getTime() + hoursSincePrevious * HOUR_MS;
    const move = remainingMoves[0] && time > remainingMoves[0].time - 2 * DAY_MS ? remainingMoves.shift() : undefined;
    await advanceTo(move?.time ?? time);
    if (move) clock.setTimeZone(move.timeZone);
    if (isColdStart) await device.restart();
    await phone.openAt(clock.getTime());
    if (time >= END_TIME) break;
    if (move) continue;

    await renewDueItems(phone);
    const items = await device.userServices.items.listItems();
    await device.userServices.items.updateItem(items[itemIndex]!.id, changes);
  }

  const delivered = notifications.listDelivered().flatMap(({ id }) => keysByNotificationId.get(id) ?? [id]);
  return { expected: [...expectedKeys].sort(), delivered: delivered.sort() };
}

test.each([1, 2])(
  'delivers each reminder of a 100-item household exactly once in a year (seed %i)',
  async (seed) => {
    const phone = await createReminderDevice();

    const { expected, delivered } = await simulateYear(phone, seed).finally(phone.device.close);

    expect(expected.length).toBeGreaterThan(1000);
    expect(delivered).toEqual(expected);
  },
  60_000,
);
