import fc from 'fast-check';
import Papa from 'papaparse';

import { containsCardNumber } from '@/domain/cardNumbers';
import { addDays } from '@/domain/dates';
import { importText } from '@/domain/import/testing/importText';
import { CATEGORIES_BY_KIND, CYCLES, type Item, type ItemFields, ITEM_KINDS } from '@/domain/item';
import { MAX_AMOUNT_MINOR, MAX_CYCLE_INTERVAL } from '@/domain/limits';
import { CURRENCY_CODES } from '@/domain/money';
import { buildCompleteItem } from '@/domain/testing/buildCompleteItem';
import { buildDocument, buildItem } from '@/domain/testing/buildItem';

import { buildCsvHeader, buildCsvRows, type CsvFormat } from './csv';

const TODAY = '2027-01-10';

function buildCsv(items: ItemFields[], format: CsvFormat = 'summary'): string {
  return buildCsvHeader(format) + buildCsvRows(format, items, TODAY);
}

function exportRow(item: Item): string | undefined {
  return buildCsv([item]).split('\r\n')[1];
}

test('starts with a byte order mark and the ten columns', () => {
  expect(buildCsv([])).toBe('\ufeffname,category,kind,amount,currency,cycle,nextDate,status,visibility,notes\r\n');
});

test('writes a payment with a decimal point and an ISO date', () => {
  expect(exportRow(buildItem())).toBe('Film streaming,streaming,payment,10.00,EUR,monthly,2027-02-15,active,private,');
});

test('leaves the amount, currency and cycle of a document empty', () => {
  expect(exportRow(buildDocument())).toBe('Passport,passport,document,,,,2027-02-15,active,private,');
});

test.each([
  ['JPY', '1250'],
  ['KWD', '1.250'],
])('writes 1250 minor units of %s as %s', (currency, amount) => {
  expect(exportRow(buildItem({ amountMinor: 1250, currency }))).toContain(`,${amount},${currency},`);
});

test('writes a cycle with a multiplier in words', () => {
  expect(exportRow(buildItem({ cycleInterval: 6 }))).toContain(',every 6 months,');
});

test('writes the derived date and status of an item that renews by itself', () => {
  expect(exportRow(buildItem({ autoRenew: true, nextDate: '2026-10-12' }))).toContain(',2027-01-12,expiring,');
});

test.each(['=1+1', '+420', '-5', '@home', "'quoted", '\tindented'])('puts an apostrophe before %j', (name) => {
  expect(Papa.parse<string[]>(exportRow(buildItem({ name })) ?? '', { delimiter: ',' }).data[0]?.[0]).toBe(`'${name}`);
});

describe('export followed by import', () => {
  const FRAGMENTS = [
    ...'"\'\n\r\t ,;|=+-@\\%\ufeff',
    '\r\n',
    '=SUM(A1)',
    '&amp;',
    'n/a',
    'name',
    '2027-01-01',
    'Rent',
    'Řidičský',
    'Größe',
    'Œuvre',
    'Año',
    'Łódź',
    '护照',
    'पासपोर्ट',
    '🚗',
  ];
  const textArbitrary = fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 8 }).map((parts) => parts.join(''));

  const itemArbitrary = fc
    .constantFrom(...ITEM_KINDS)
    .chain((kind) =>
      fc.record({
        kind: fc.constant(kind),
        category: fc.constantFrom(...CATEGORIES_BY_KIND[kind]),
        name: textArbitrary.filter((name) => name.trim() !== ''),
        amountMinor: fc.option(fc.oneof(fc.nat(20_000), fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }))),
        currency: fc.oneof(fc.constantFrom('EUR', 'JPY', 'KWD'), fc.constantFrom(...CURRENCY_CODES)),
        cycle: fc.option(fc.constantFrom(...CYCLES)),
        cycleInterval: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: MAX_CYCLE_INTERVAL })),
        nextDate: fc.integer({ min: -400, max: 400 }).map((dayCount) => addDays(TODAY, dayCount)),
        autoRenew: fc.boolean(),
        cancelled: fc.boolean(),
        visibility: fc.constantFrom('private' as const, 'family' as const),
        notes: textArbitrary,
      }),
    )
    // A stored payment card never holds a card number, which two adjacent dates resemble.
    .filter(({ category, name, notes }) => category !== 'payment_card' || ![name, notes].some(containsCardNumber))
    .map(buildItem);
  const itemsArbitrary = fc.array(itemArbitrary, { minLength: 1, maxLength: 8 });

  test('keeps every column except visibility', async () => {
    await fc.assert(
      fc.asyncProperty(itemsArbitrary, async (items) => {
        const importedItems = (await importText(buildCsv(items), {}, TODAY)).items;

        const privateItems = items.map((item) => ({ ...item, visibility: 'private' as const }));
        expect(buildCsv(importedItems)).toBe(buildCsv(privateItems));
      }),
      { numRuns: 200 },
    );
  });

  test('returns names and notes exactly as they were typed', async () => {
    await fc.assert(
      fc.asyncProperty(itemsArbitrary, async (items) => {
        expect((await importText(buildCsv(items), {}, TODAY)).items).toMatchObject(
          items.map(({ name, notes }) => ({ name, notes })),
        );
      }),
    );
  });

  test('asks no question', async () => {
    await fc.assert(
      fc.asyncProperty(itemsArbitrary, async (items) => {
        expect((await importText(buildCsv(items), {}, TODAY)).questions).toEqual([]);
      }),
    );
  });
});

describe('the full CSV', () => {
  test('restores every field that concerns the present or the future', async () => {
    const item = buildCompleteItem();

    const { items } = await importText(buildCsv([item], 'full'), {}, TODAY);

    const { charges, earlierDueDates, earlierReimbursements, dismissedFindings, tasks } = item;
    expect(item).toMatchObject({
      ...items[0],
      charges,
      earlierDueDates,
      earlierReimbursements,
      dismissedFindings,
      tasks,
    });
    expect(Object.values(items[0]?.tasks ?? {})).toMatchObject([{ title: 'Send the form' }]);
  });

  test('restores a document that never expires', async () => {
    const csv = buildCsv([buildDocument({ nextDate: null })], 'full');

    expect((await importText(csv)).items).toMatchObject([{ nextDate: null, extraReminderDays: [] }]);
  });
});

describe('the payments CSV', () => {
  test('lists each past charge at the price of its date', () => {
    const priceChanges = {
      '2026-12-01': { amountMinor: 1200, currency: 'EUR', cycle: 'monthly', cycleInterval: 1 },
    } as const;
    const item = buildItem({ autoRenew: true, nextDate: '2026-11-15', priceChanges });

    expect(buildCsvRows('payments', [item], TODAY)).toBe(
      '2026-11-15,,Film streaming,streaming,10.00,EUR,paid,assumed,,,\r\n' +
        '2026-12-15,,Film streaming,streaming,12.00,EUR,paid,assumed,,,\r\n',
    );
  });

  test('writes a refund as a negative number, and a formula as text', () => {
    const refund = {
      state: 'refunded',
      amountMinor: 250,
      currency: 'EUR',
      paidDate: '2027-01-02',
      recordedBy: null,
      source: 'user',
      documentNumber: null,
    } as const;
    const item = buildItem({ name: '-1+1', charges: { '00000000-0000-4000-8000-000000000001': refund } });

    expect(buildCsvRows('payments', [item], TODAY)).toBe(
      `2027-01-02,2027-01-02,"'-1+1",streaming,-2.50,EUR,refunded,user,,,\r\n`,
    );
  });
});
