import fc from 'fast-check';
import ICAL from 'ical.js';

import type { Item } from '@/domain/item';
import { listExportEntries } from '@/domain/planning/calendar';
import { buildDocument, buildItem } from '@/domain/testing/buildItem';
import { createLocalizer } from '@/i18n/localizer';

import { writeCalendarFile } from './calendarFile';

const localizer = createLocalizer({ language: 'en', locale: 'en-GB', firstWeekday: 1 });

function writeItem(item: Item): string {
  return writeCalendarFile(listExportEntries([item], '2027-01-10'), localizer, new Date('2027-01-10T08:00:00Z'));
}

/** Parses with ical.js, which shares no code with the writer. */
function parseEvents(item: Item): ICAL.Event[] {
  const calendar = new ICAL.Component(ICAL.parse(writeItem(item)));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

test('writes each occurrence as an all-day event', () => {
  const events = parseEvents(buildItem({ nextDate: '2027-01-31', lastPaymentDate: '2027-02-28' }));

  expect(events.map(({ startDate, endDate }) => [startDate.isDate, startDate.toString(), endDate.toString()])).toEqual([
    [true, '2027-01-31', '2027-02-01'],
    [true, '2027-02-28', '2027-03-01'],
  ]);
});

test('names a payment with its amount', () => {
  expect(parseEvents(buildItem())[0]?.summary).toBe('Film streaming · €10.00');
});

test('names an expiry with its holder', () => {
  expect(parseEvents(buildDocument({ holderName: 'Tomas' }))[0]?.summary).toBe('Expires: Passport (Tomas)');
});

test('names a cancellation deadline', () => {
  const item = buildItem({ name: 'Gym', noticePeriodCount: 3, noticePeriodUnit: 'month', termEndDate: '2027-06-01' });

  expect(parseEvents(item).at(-1)?.summary).toBe('Last day to cancel: Gym');
});

test('gives every event its own id', () => {
  expect(new Set(parseEvents(buildItem({ nextDate: '2027-01-10' })).map(({ uid }) => uid)).size).toBe(12);
});

test('leaves out document numbers and notes', () => {
  expect(writeItem(buildDocument({ documentNumber: '45120987', notes: 'In the safe' }))).not.toMatch(/45120987|safe/);
});

test('keeps any name intact through escaping, line folding and UTF-8 encoding', () => {
  const fragments = [
    'AT&T',
    ';',
    ',',
    ':',
    '"',
    '\\',
    '\\n',
    '\n',
    ' ',
    'Řidičský',
    '护照',
    'पासपोर्ट',
    '🏋️',
    'END:VEVENT',
  ];
  const names = fc.string({ unit: fc.constantFrom(...fragments), minLength: 1, maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(names, (name) => {
      const decodedText = Buffer.from(writeItem(buildDocument({ name }))).toString();
      const event = new ICAL.Component(ICAL.parse(decodedText)).getFirstSubcomponent('vevent');

      expect(event?.getFirstPropertyValue('summary')).toBe(`Expires: ${name}`);
    }),
  );
});
