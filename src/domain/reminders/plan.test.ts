import { buildCharge } from '../chargePatches';
import { addDays } from '../dates';
import type { Item } from '../item';
import { buildDocument, buildItem } from '../testing/buildItem';
import { listDistinctReminders, type PlanInput, planNotifications } from './plan';
import type { PlannedNotification, ReminderRecords, Snooze } from './types';

type PlanOverrides = Partial<Omit<PlanInput, 'now'>> & { now?: string };

/** Plans at noon on 2027-01-10 in UTC, with notify hour 9, unless overridden. */
function planItems(
  items: Item[],
  { now = '2027-01-10T12:00Z', ...overrides }: PlanOverrides = {},
): PlannedNotification[] {
  const defaults = {
    notifyHour: 9,
    silencedItemIds: [],
    deliveryHashes: new Set<number>(),
    records: new Map(),
    snoozes: [],
    timeZone: 'UTC',
  };
  return planNotifications({ ...defaults, ...overrides, items, now: Date.parse(now) });
}

function listDates(items: Item[], overrides?: PlanOverrides): string[] {
  return planItems(items, overrides).map(({ date }) => date);
}

function listTimes(items: Item[], overrides?: PlanOverrides): string[] {
  return planItems(items, overrides).map(({ fireAt }) => new Date(fireAt).toISOString());
}

function listDatesOfSubject(item: Item, subject: string, overrides?: PlanOverrides): string[] {
  return planItems([item], overrides)
    .filter(({ reminders }) => reminders.some((reminder) => reminder.subject === subject))
    .map(({ date }) => date);
}

/** Returns the record of the first notification that `item` has on 2027-01-01. */
function recordFirstNotification(item: Item, sent: boolean): ReminderRecords {
  const { fireAt, reminders } = planItems([item], { now: '2027-01-01T00:00Z' })[0]!;
  return new Map(reminders.map(({ key, itemId, eventDate }) => [key, { key, itemId, eventDate, fireAt, sent }]));
}

describe('the reminder before the due date', () => {
  test('fires reminderDays ahead at the notify hour', () => {
    const item = buildItem({ nextDate: '2027-01-20' });

    expect(listTimes([item])[0]).toBe('2027-01-13T09:00:00.000Z');
  });

  test("fires tomorrow when its time and today's notify hour have passed", () => {
    expect(listDates([buildItem({ nextDate: '2027-01-13' })])[0]).toBe('2027-01-11');
  });

  test("fires today when its time has passed and today's notify hour has not", () => {
    expect(listDates([buildItem({ nextDate: '2027-01-13' })], { now: '2027-01-10T08:59Z' })[0]).toBe('2027-01-10');
  });

  test('fires once for an item that is already overdue', () => {
    expect(listDates([buildItem({ nextDate: '2026-12-01' })])).toEqual(['2027-01-11']);
  });

  test('does not fire after an automatic charge', () => {
    expect(listDates([buildItem({ autoRenew: true, nextDate: '2027-01-10' })])[0]).toBe('2027-02-03');
  });

  test('fires late for a last payment that is still unpaid', () => {
    expect(listDates([buildItem({ nextDate: '2027-01-10', lastPaymentDate: '2027-01-10' })])).toEqual(['2027-01-11']);
  });

  test('is not repeated after an edit of the notes', () => {
    const item = buildItem({ nextDate: '2027-01-15' });
    const records = recordFirstNotification(item, true);

    expect(listDates([{ ...item, notes: 'Paid by card' }], { records })).toEqual(['2027-01-15']);
  });

  test.each([
    ['date', { nextDate: '2027-01-16' }],
    ['reminder days', { reminderDays: 10 }],
  ])('is repeated after a change of the %s', (_field, changes) => {
    const item = buildItem({ nextDate: '2027-01-15' });
    const records = recordFirstNotification(item, true);

    expect(listDates([{ ...item, ...changes }], { records })[0]).toBe('2027-01-11');
  });

  test('is not planned again while the system is late in delivering it', () => {
    const item = buildItem({ nextDate: '2027-01-17' });
    const records = recordFirstNotification(item, false);

    expect(listDates([item], { records, now: '2027-01-10T09:30Z' })).toEqual(['2027-01-17']);
  });

  test.each([
    ['cancelled', { cancelled: true }],
    ['deleted', { deleted: true }],
    ['past its last payment', { autoRenew: true, nextDate: '2026-11-05', lastPaymentDate: '2027-01-05' }],
  ])('is not planned for an item that is %s', (_state, overrides) => {
    expect(listDates([buildItem(overrides)])).toEqual([]);
  });
});

describe('an auto-renewing item', () => {
  test('is scheduled several occurrences ahead', () => {
    const item = buildItem({ autoRenew: true, nextDate: '2027-02-15' });

    expect(listDates([item]).slice(0, 3)).toEqual(['2027-02-08', '2027-03-08', '2027-04-08']);
  });

  test('is reminded up to its last payment', () => {
    const item = buildItem({ autoRenew: true, nextDate: '2027-02-15', lastPaymentDate: '2027-03-15' });

    expect(listDates([item])).toEqual(['2027-02-08', '2027-03-08']);
  });

  test('is reminded of a renewal that is years away', () => {
    const item = buildItem({ autoRenew: true, cycle: 'yearly', cycleInterval: 5, nextDate: '2031-06-10' });

    expect(listDates([item])).toEqual(['2031-06-03']);
  });
});

describe('the notify hour', () => {
  test('is wall-clock time before a clock change in Prague', () => {
    const times = listTimes([buildItem({ nextDate: '2027-04-01' })], { timeZone: 'Europe/Prague' });

    expect(times).toEqual(['2027-03-25T08:00:00.000Z', '2027-04-01T07:00:00.000Z']);
  });

  test('falls on the previous UTC day in Auckland', () => {
    const times = listTimes([buildItem({ nextDate: '2027-06-10' })], { timeZone: 'Pacific/Auckland' });

    expect(times[0]).toBe('2027-06-02T21:00:00.000Z');
  });

  test('moves forward when a clock change skips it', () => {
    const times = listTimes([buildItem({ nextDate: '2027-04-04' })], { notifyHour: 2, timeZone: 'Europe/Prague' });

    expect(times[0]).toBe('2027-03-28T01:00:00.000Z');
  });
});

describe('extra reminders', () => {
  test('fire at their offsets, and on the due date of a manual item', () => {
    const passport = buildDocument({ nextDate: '2027-12-01', extraReminderDays: [180] });

    expect(listDates([passport])).toEqual(['2027-06-04', '2027-11-24', '2027-12-01']);
  });

  test('are skipped once their time has passed', () => {
    const passport = buildDocument({ nextDate: '2027-03-01', extraReminderDays: [180] });

    expect(listDates([passport])).toEqual(['2027-02-22', '2027-03-01']);
  });

  test('are not doubled by an offset that equals reminderDays', () => {
    const [notification] = planItems([buildItem({ extraReminderDays: [7] })]);

    expect(notification?.reminders).toHaveLength(1);
  });

  test('keep their scheduled time when a move to the east skips the notify hour', () => {
    const passport = buildDocument({ nextDate: '2027-02-09', extraReminderDays: [30] });
    const records = recordFirstNotification(passport, false);

    const dates = listDates([passport], { records, now: '2027-01-10T05:00Z', timeZone: 'Asia/Tokyo' });

    expect(dates[0]).toBe('2027-01-10');
  });
});

describe('a cancellation deadline', () => {
  const contract = { autoRenew: true, noticePeriodCount: 3, noticePeriodUnit: 'month' } as const;

  test("of a term's end is reminded reminderDays ahead", () => {
    const item = buildItem({ ...contract, termEndDate: '2027-06-01' });

    expect(listDatesOfSubject(item, 'cancellationDeadline')).toEqual(['2027-02-22']);
  });

  test('of a yearly cycle is reminded every year', () => {
    const item = buildItem({ ...contract, cycle: 'yearly', nextDate: '2027-09-15' });

    expect(listDatesOfSubject(item, 'cancellationDeadline')).toEqual(['2027-06-07', '2028-06-07']);
  });

  test('of a renewal that is years away is reminded', () => {
    const item = buildItem({ ...contract, cycle: 'yearly', cycleInterval: 5, nextDate: '2031-09-15' });

    expect(listDatesOfSubject(item, 'cancellationDeadline')).toEqual(['2031-06-07']);
  });

  test('of a monthly cycle without a term is not reminded', () => {
    expect(listDatesOfSubject(buildItem(contract), 'cancellationDeadline')).toEqual([]);
  });

  test('that is closer than reminderDays is reminded at the next notify hour', () => {
    const item = buildItem({ ...contract, termEndDate: '2027-04-13' });

    expect(listDatesOfSubject(item, 'cancellationDeadline')).toEqual(['2027-01-11']);
  });

  test('is not reminded after it has passed', () => {
    const item = buildItem({ ...contract, termEndDate: '2027-04-10' });

    expect(listDatesOfSubject(item, 'cancellationDeadline')).toEqual([]);
  });
});

test('reminds of a trial the day before it ends', () => {
  const item = buildItem({ autoRenew: true, trialEndDate: '2027-02-14' });

  expect(listDatesOfSubject(item, 'trialEnd')).toEqual(['2027-02-13']);
});

describe('a change of price', () => {
  function buildRepricedItem(date: string, amountMinor: number): Item {
    return buildItem({
      priceChanges: { [date]: { amountMinor, currency: 'EUR', cycle: 'monthly', cycleInterval: 1 } },
    });
  }

  test('is reminded reminderDays before a rise', () => {
    expect(listDatesOfSubject(buildRepricedItem('2027-07-01', 1200), 'priceRise')).toEqual(['2027-06-24']);
  });

  test('is not reminded before a fall', () => {
    expect(listDatesOfSubject(buildRepricedItem('2027-07-01', 800), 'priceRise')).toEqual([]);
  });

  test('is not reminded when it applies from today', () => {
    const item = buildRepricedItem('2027-01-10', 1200);

    expect(listDatesOfSubject(item, 'priceRise', { now: '2027-01-10T07:00Z' })).toEqual([]);
  });
});

test('plans nothing for a charge that was paid in advance', () => {
  const item = buildItem({ autoRenew: true, charges: { '2027-02-15': buildCharge({}) } });

  expect(listDates([item])[0]).toBe('2027-03-08');
});

test('plans nothing for a document that never expires', () => {
  expect(listDates([buildDocument({ nextDate: null })])).toEqual([]);
});

test('plans nothing for a muted item', () => {
  const item = buildItem();

  expect(listDates([item], { silencedItemIds: [item.id] })).toEqual([]);
});

describe('a snooze', () => {
  const item = buildItem({ nextDate: '2027-01-17' });
  const records = recordFirstNotification(item, true);
  const snoozes: Snooze[] = [{ itemId: item.id, subject: 'dueDate', eventDate: '2027-01-17', date: '2027-01-11' }];

  test('adds a reminder on its day', () => {
    expect(listDates([item], { records, snoozes })).toEqual(['2027-01-11', '2027-01-17']);
  });

  test("is dropped when it lies after a trial's last day", () => {
    const trial = buildItem({ autoRenew: true, trialEndDate: '2027-01-10' });
    const snooze: Snooze = { itemId: trial.id, subject: 'trialEnd', eventDate: '2027-01-10', date: '2027-01-11' };

    expect(listDatesOfSubject(trial, 'trialEnd', { snoozes: [snooze] })).toEqual([]);
  });

  test('is dropped once the item is renewed', () => {
    expect(listDates([{ ...item, nextDate: '2027-02-17' }], { records, snoozes })[0]).toBe('2027-02-10');
  });
});

describe('the plan', () => {
  test('merges the reminders of one moment into one notification', () => {
    const items = [buildItem({ id: 'first' }), buildItem({ id: 'second' })];

    expect(planItems(items)[0]?.reminders.map(({ itemId }) => itemId)).toEqual(['first', 'second']);
  });

  test.each([
    ['consecutive days', 1, '2027-04-01'],
    ['dates a month apart', 30, '2031-12-07'],
  ])('holds the first 60 of 70 reminders on %s', (_title, stepDays, expectedLastDate) => {
    const items = Array.from({ length: 70 }, (_, index) =>
      buildDocument({ id: `item-${index}`, reminderDays: 0, nextDate: addDays('2027-02-01', index * stepDays) }),
    );

    const dates = listDates(items.reverse());

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([60, '2027-02-01', expectedLastDate]);
  });

  test('follows the day when the same item objects are planned again', () => {
    const items = [buildItem({ autoRenew: true, nextDate: '2027-02-15' })];
    planItems(items);

    expect(listDates(items, { now: '2027-02-16T12:00Z' })[0]).toBe('2027-03-08');
  });
});

describe('listDistinctReminders', () => {
  test("keeps only an item's nearest date", () => {
    const [notification] = planItems([buildItem({ autoRenew: true, cycle: 'daily', nextDate: '2027-01-11' })]);

    expect(listDistinctReminders(notification!).map(({ eventDate }) => eventDate)).toEqual(['2027-01-11']);
  });

  test('puts what needs action before automatic charges', () => {
    const charge = buildItem({ id: 'charge', autoRenew: true, nextDate: '2027-01-12' });
    const passport = buildDocument({ id: 'passport', nextDate: '2027-01-16' });

    const [notification] = planItems([charge, passport]);

    expect(listDistinctReminders(notification!).map(({ itemId }) => itemId)).toEqual(['passport', 'charge']);
  });
});
