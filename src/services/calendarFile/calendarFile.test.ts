import fc from 'fast-check';
import ICAL from 'ical.js';

import { addDays } from '@/domain/dates';
import { CYCLES, type Item } from '@/domain/item';
import { listOccurrences } from '@/domain/schedule';
import { buildDocument, buildItem } from '@/domain/testing/buildItem';
import { createLocalizer } from '@/i18n/localizer';

import { writeCalendarFile } from './calendarFile';

const localizer = createLocalizer({ language: 'en', locale: 'en-GB', firstWeekday: 1 });

async function writeItem(item: Item): Promise<string> {
  const parts: string[] = [];
  const context = { today: '2027-01-10', now: Date.parse('2027-01-10T08:00:00Z'), localizer };
  await writeCalendarFile([item], context, async (text) => void parts.push(text));
  return parts.join('');
}

/** Parses with ical.js, which shares no code with the writer. */
async function parseEvents(item: Item): Promise<ICAL.Event[]> {
  const calendar = new ICAL.Component(ICAL.parse(await writeItem(item)));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

function expandDates(event: ICAL.Event): string[] {
  const iterator = event.iterator();
  const dates: string[] = [];
  for (let time = iterator.next(); time; time = iterator.next()) dates.push(time.toString());
  return dates;
}

test('writes a regular payment as one repeating event', async () => {
  const events = await parseEvents(buildItem({ cycle: 'quarterly', nextDate: '2027-02-15' }));

  expect(events.map(expandDates)).toEqual([['2027-02-15', '2027-05-15', '2027-08-15', '2027-11-15']]);
});

test("expands to exactly the item's due dates of the coming year", async () => {
  const dateAround = fc.integer({ min: -400, max: 200 }).map((dayCount) => addDays('2027-01-10', dayCount));
  const items = fc.record({
    cycle: fc.constantFrom(...CYCLES),
    cycleInterval: fc.integer({ min: 1, max: 3 }),
    billingDay: fc.option(fc.integer({ min: 1, max: 31 }), { freq: 2 }),
    nextDate: dateAround,
    lastPaymentDate: fc.option(dateAround, { freq: 2 }),
    autoRenew: fc.boolean(),
    billingMonths: fc.constantFrom([], [], [2, 3, 9]),
    pauses: fc.constantFrom({}, {}, { '2027-04-01': '2027-05-31' }),
  });
  await fc.assert(
    fc.asyncProperty(items.map(buildItem), async (item) => {
      const dates = (await parseEvents(item)).flatMap(expandDates);

      expect(dates.filter((date) => date <= '2028-01-09')).toEqual(
        listOccurrences(item, { from: '2027-01-10', to: '2028-01-09' }),
      );
    }),
    { numRuns: 300 },
  );
});

test('writes all-day events', async () => {
  const events = await parseEvents(buildItem({ nextDate: '2027-01-31', lastPaymentDate: '2027-02-28' }));

  expect(events.map(({ startDate, endDate }) => [startDate.isDate, startDate.toString(), endDate.toString()])).toEqual([
    [true, '2027-01-31', '2027-02-01'],
    [true, '2027-02-28', '2027-03-01'],
  ]);
});

test('names a payment with its amount', async () => {
  expect((await parseEvents(buildItem()))[0]?.summary).toBe('Film streaming · €10.00');
});

test('names an expiry with its holder', async () => {
  expect((await parseEvents(buildDocument({ holderName: 'Tomas' })))[0]?.summary).toBe('Expires: Passport (Tomas)');
});

test('names a cancellation deadline', async () => {
  const item = buildItem({ name: 'Gym', noticePeriodCount: 3, noticePeriodUnit: 'month', termEndDate: '2027-06-01' });

  expect((await parseEvents(item)).at(-1)?.summary).toBe('Last day to cancel: Gym');
});

test('gives every event its own id', async () => {
  expect(new Set((await parseEvents(buildItem({ nextDate: '2027-01-31' }))).map(({ uid }) => uid)).size).toBe(12);
});

test('leaves out document numbers and notes', async () => {
  expect(await writeItem(buildDocument({ documentNumber: '45120987', notes: 'In the safe' }))).not.toMatch(
    /45120987|safe/,
  );
});

test('keeps any name intact through escaping, line folding and UTF-8 encoding', async () => {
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
  await fc.assert(
    fc.asyncProperty(names, async (name) => {
      const decodedText = Buffer.from(await writeItem(buildDocument({ name }))).toString();
      const event = new ICAL.Component(ICAL.parse(decodedText)).getFirstSubcomponent('vevent');

      expect(event?.getFirstPropertyValue('summary')).toBe(`Expires: ${name}`);
    }),
  );
});

test('keeps every line within 75 bytes', async () => {
  const lines = (await writeItem(buildItem({ name: `${'a'.repeat(45)}${'🚗'.repeat(35)}` }))).split('\r\n');

  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});
