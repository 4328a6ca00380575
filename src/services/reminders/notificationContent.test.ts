import type { Item } from '@/domain/item';
import { planNotifications } from '@/domain/reminders/plan';
import { buildDocument, buildItem } from '@/domain/testing/buildItem';
import { resolveLocale } from '@/i18n/languages';
import { createLocalizer, type Localizer } from '@/i18n/localizer';
import type { NotificationRequest } from '@/platform/notifications/types';

import { buildNotificationConfiguration, buildNotificationRequest } from './notificationContent';

const createTestLocalizer = (tag: string): Localizer =>
  createLocalizer({ ...resolveLocale([tag], null), firstWeekday: 1 });

/** Returns the first request that is planned at noon on 2027-01-10. */
function buildFirstRequest(items: Item[], languageTag = 'en-GB'): NotificationRequest {
  const [notification] = planNotifications({
    items,
    notifyHour: 9,
    silencedItemIds: [],
    deliveryHashes: new Set(),
    records: new Map(),
    snoozes: [],
    now: Date.parse('2027-01-10T12:00Z'),
    timeZone: 'UTC',
  });
  return buildNotificationRequest(notification!, createTestLocalizer(languageTag));
}

test('names the item, the date and the amount', () => {
  expect(buildFirstRequest([buildItem()])).toMatchObject({
    title: 'Film streaming',
    body: 'Due on 15 Feb 2027 · €10.00',
  });
});

test("names a document's holder", () => {
  expect(buildFirstRequest([buildDocument({ holderName: 'Tomas' })]).title).toBe('Passport (Tomas)');
});

test("names a vehicle's plate", () => {
  const inspection = buildItem({ kind: 'vehicle', name: 'Inspection', vehiclePlate: '4AB 2291' });

  expect(buildFirstRequest([inspection]).title).toBe('Inspection (4AB 2291)');
});

test("is written in the user's language", () => {
  expect(buildFirstRequest([buildItem()], 'de-DE').body).toBe('Fällig am 15. Feb. 2027 · 10,00\u00a0€');
});

test.each([
  [buildItem({ autoRenew: true }), 'Renews on 15 Feb 2027 · €10.00'],
  [buildItem({ nextDate: '2027-01-02' }), 'Was due on 2 Jan 2027 · €10.00'],
  [buildDocument(), 'Expires on 15 Feb 2027'],
  [buildDocument({ nextDate: '2027-01-02' }), 'Expired on 2 Jan 2027'],
  [buildItem({ trialEndDate: '2027-01-20' }), 'Free trial ends on 20 Jan 2027 · €10.00'],
  [
    buildItem({ termEndDate: '2027-03-01', noticePeriodCount: 1, noticePeriodUnit: 'month' }),
    'Cancel by 1 Feb 2027 · €10.00',
  ],
])('words event %# for its kind', (item, expectedBody) => {
  expect(buildFirstRequest([item]).body).toBe(expectedBody);
});

test.each([
  ['alone', []],
  ['in a group', [buildItem({ id: 'other' })]],
])('never includes a document number or notes, %s', (_title, otherItems) => {
  const passport = buildDocument({ documentNumber: 'X1234567', notes: 'In the safe' });

  expect(JSON.stringify(buildFirstRequest([passport, ...otherItems]))).not.toMatch(/X1234567|safe/);
});

test('carries the item and its expected due date', () => {
  expect(buildFirstRequest([buildItem({ id: 'film' })]).data).toEqual({
    itemId: 'film',
    subject: 'dueDate',
    eventDate: '2027-02-15',
  });
});

test.each([
  ['a manual item with a cycle', buildItem(), ['Mark renewed', 'Remind me tomorrow']],
  ['an auto-renewing item', buildItem({ autoRenew: true }), ['Remind me tomorrow']],
  ['a document', buildDocument(), ['Remind me tomorrow']],
])('offers the actions of %s', (_title, item, expectedTitles) => {
  const { categoryId } = buildFirstRequest([item]);
  const { categories } = buildNotificationConfiguration(createTestLocalizer('en-GB'));

  expect(categories.find(({ id }) => id === categoryId)?.actions.map(({ title }) => title)).toEqual(expectedTitles);
});

test('lists the first four items of a group and counts the others', () => {
  const items = ['A', 'B', 'C', 'D', 'E', 'F'].map((name) => buildDocument({ id: name, name }));

  expect(buildFirstRequest(items)).toMatchObject({
    title: '6 reminders',
    body: [
      'A: Expires on 15 Feb 2027',
      'B: Expires on 15 Feb 2027',
      'C: Expires on 15 Feb 2027',
      'D: Expires on 15 Feb 2027',
      'and 2 more',
    ].join('\n'),
    categoryId: null,
  });
});
