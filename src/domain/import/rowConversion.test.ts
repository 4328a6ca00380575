import { importText } from './testing/importText';

/** Imports one row that is a valid monthly payment, except for `cells`. */
function importRow(cells: Record<string, string>): ReturnType<typeof importText> {
  const row = { Name: 'Gym', Amount: '39 €', Cycle: 'monthly', Due: '2027-02-28', ...cells };
  return importText(`${Object.keys(row).join(';')}\n${Object.values(row).join(';')}`);
}

test.each<[string, Record<string, string>, string]>([
  ['missingName', { Name: '' }, ''],
  ['missingDate', { Due: '', Cycle: 'one-time' }, ''],
  ['totalRow', { Name: 'Total per month', Due: '' }, ''],
  ['invalidDate', { Due: '2027-02-30' }, '2027-02-30'],
  ['conflictingCycle', { Amount: '39 €/week' }, 'monthly'],
  ['invalidAmount', { Amount: '39.9999 €' }, '39.9999 €'],
  ['invalidAmount', { Amount: '#N/A' }, '#N/A'],
  ['invalidAmount', { Amount: '5k', Currency: 'EUR' }, '5k'],
  ['invalidAmount', { Amount: '2万', Currency: 'CNY' }, '2万'],
  ['invalidAmount', { Amount: '50p', Currency: 'GBP' }, '50p'],
  ['invalidCurrency', { Currency: 'Monopoly money' }, 'Monopoly money'],
  ['conflictingCurrency', { Amount: '$39', Currency: 'EUR' }, '$39 (EUR)'],
  ['invalidCycle', { Cycle: 'now and then' }, 'now and then'],
  ['textTooLong', { Name: 'n'.repeat(81) }, 'n'.repeat(81)],
  ['notesTooLong', { Notes: 'n'.repeat(5001) }, ''],
  ['extraCells', { Due: '2027-02-28;surplus' }, 'surplus'],
])('lists a row as %s with its number and cell (case %#)', async (cause, cells, value) => {
  expect(await importRow(cells)).toMatchObject({ items: [], problems: [{ rowNumber: 2, cause, value }] });
});

test('lists a row whose unquoted decimal comma has split its amount', async () => {
  expect((await importText('Name,Due,Price,Notes\nTV,2027-02-01,€9,99,')).problems).toMatchObject([
    { cause: 'extraCells', value: '€9,99' },
  ]);
});

test('accepts a row that only ends with a delimiter', async () => {
  expect((await importText('Name,Price,Due\nTV,€9,2027-02-01,')).items).toMatchObject([{ amountMinor: 900 }]);
});

test('keeps only the last digits of a card number', async () => {
  expect((await importRow({ 'Payment method': 'Visa 4000123456789010' })).items).toMatchObject([
    { paymentMethod: 'Visa 9010' },
  ]);
});

test('makes an imported item private', async () => {
  expect((await importRow({ Visibility: 'family' })).items).toMatchObject([{ visibility: 'private', groupId: null }]);
});

test('takes the currency from the header of the amounts', async () => {
  expect((await importText('Name;Cena (Kč);Cycle;Due\nGym;890;monthly;2027-02-28')).items).toMatchObject([
    { amountMinor: 89000, currency: 'CZK' },
  ]);
});

test('reads a dash as an empty cell', async () => {
  expect((await importRow({ Amount: '–', Cycle: '-' })).items).toMatchObject([{ amountMinor: null, cycle: null }]);
});

test('joins the lines of a name', async () => {
  expect((await importRow({ Name: '"City\nGym"' })).items).toMatchObject([{ name: 'City Gym' }]);
});

test('appends columns without a field to the notes', async () => {
  expect((await importRow({ Notes: 'Locker 12', 'Paid by': 'Eva' })).items).toMatchObject([
    { notes: 'Locker 12\n\nPaid by: Eva' },
  ]);
});

test('files an unknown category under other and keeps its name in the notes', async () => {
  expect((await importRow({ Name: 'Choir', Category: 'Hobbies' })).items).toMatchObject([
    { category: 'other', notes: 'Category: Hobbies' },
  ]);
});

test('reads a category from a column named Type', async () => {
  expect((await importRow({ Type: 'Leasing' })).items).toMatchObject([
    { kind: 'vehicle', category: 'leasing', notes: '' },
  ]);
});

test("keeps a document's fee in the notes", async () => {
  expect((await importRow({ Category: 'Passport', Cycle: '' })).items).toMatchObject([
    { kind: 'document', amountMinor: null, notes: 'Amount: 39 €' },
  ]);
});

test("fills a document's number and holder", async () => {
  expect((await importRow({ Category: 'Passport', 'Document number': '00451', Holder: 'Eva' })).items).toMatchObject([
    { documentNumber: '00451', holderName: 'Eva' },
  ]);
});

test('flags an optional cell that it cannot read, and keeps it in the notes', async () => {
  expect((await importRow({ Kündigungsfrist: '3 Monate zum Jahresende' })).entries).toMatchObject([
    {
      unreadValues: ['3 Monate zum Jahresende'],
      fields: { noticePeriodCount: null, notes: 'Kündigungsfrist: 3 Monate zum Jahresende' },
    },
  ]);
});

test('cancels an item that is not active', async () => {
  expect((await importRow({ Aktiv: 'nein' })).items).toMatchObject([{ cancelled: true }]);
});

test('takes reminder days up to 60 as the main reminder', async () => {
  expect((await importRow({ 'Reminder days': '60' })).items).toMatchObject([
    { reminderDays: 60, extraReminderDays: [] },
  ]);
});

test('turns reminder days above 60 into an extra reminder', async () => {
  expect((await importRow({ 'Reminder days': '180' })).items).toMatchObject([
    { reminderDays: 7, extraReminderDays: [180] },
  ]);
});

test('ignores a billing day that the next date contradicts', async () => {
  expect((await importRow({ Due: '2027-02-10', 'Billing day': '31' })).items).toMatchObject([{ billingDay: null }]);
});
