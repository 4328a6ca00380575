import { assignColumn, listMissingFields, matchColumns } from './columnMapping';
import type { ImportTable } from './types';

function buildTable(headers: string[], ...rows: string[][]): ImportTable {
  return { format: 'spreadsheet', headers, rows: rows.map((cells, index) => ({ rowNumber: index + 2, cells })) };
}

test.each([
  ['NAME', ' next_date ', 'Price (EUR)'],
  ['Název', 'Datum splatnosti', 'Částka v Kč'],
  ['Bezeichnung', 'Fällig am', 'Betrag'],
  ['Nom', 'Date d’échéance', 'Montant'],
  ['Nombre', 'Próximo pago', 'Importe'],
  ['Nazwa', 'Termin płatności', 'Kwota'],
  ['名称', '到期日', '金额（元）'],
  ['नाम', 'देय तिथि', 'राशि'],
])('matches the headers %s, %s and %s', (...headers) => {
  expect(matchColumns(buildTable(headers))).toEqual(['name', 'nextDate', 'amount']);
});

test('sends the second column for one field to the notes', () => {
  expect(matchColumns(buildTable(['Due date', 'Next payment']))).toEqual(['nextDate', 'appendToNotes']);
});

test('prefers a renewal date to an earlier column that is only called Date', () => {
  expect(matchColumns(buildTable(['Date', 'Renewal date']))).toEqual(['appendToNotes', 'nextDate']);
});

test('takes a column called Date for the due date when there is no other', () => {
  expect(matchColumns(buildTable(['Name', 'Date']))).toEqual(['name', 'nextDate']);
});

test('does not take a yearly total for the amount of one charge', () => {
  expect(matchColumns(buildTable(['Cost per year']))).toEqual(['yearlyAmount']);
});

test('takes a field away from its former column', () => {
  expect(assignColumn(['name', 'skip'], 1, 'name')).toEqual(['appendToNotes', 'name']);
});

test('lets several columns be skipped', () => {
  expect(assignColumn(['skip', 'name'], 1, 'skip')).toEqual(['skip', 'skip']);
});

test('lists the date as missing when no column has it or an amount', () => {
  expect(listMissingFields(['name', 'notes'])).toEqual(['nextDate']);
});

test.each([
  ['subscription_name', 'Netflix', 'name'],
  ['Vendor', 'Netflix', 'name'],
  ['Amount Due', '15', 'amount'],
  ['Monatsbeitrag', '9,99', 'monthlyAmount'],
  ['Annual', '$120', 'yearlyAmount'],
  ['next_billing_date', '2027-02-01', 'nextDate'],
  ['Due Day', '15', 'nextDate'],
  ['Renewal', '2027-02-01', 'nextDate'],
  ['Renewal', 'yes', 'autoRenew'],
  ['Last Payment Date', '2026-12-01', 'previousDate'],
  ['End date', '2028-01-01', 'termEndDate'],
  ['Type', 'Monthly', 'cycle'],
  ['Frequency', '3', 'cycleCount'],
  ['Policy no.', 'A-17', 'contractNumber'],
  ['price_cents', '1299', 'appendToNotes'],
  ['Balance', '$1,200.00', 'appendToNotes'],
  ['created_at', '2026-01-01', 'appendToNotes'],
  ['Seats booked', '4', 'appendToNotes'],
  ['Xyz', '2027-02-01', 'nextDate'],
  ['Unnamed: 0', '4', 'appendToNotes'],
  ['Monthly bill', '40', 'monthlyAmount'],
  ['Recurring date', '2027-02-01', 'nextDate'],
  ['Xyz', '12.99', 'amount'],
])('maps the header %s above the value %s to %s', (header, value, target) => {
  expect(matchColumns(buildTable([header], [value]))).toEqual([target]);
});

test('takes an account for the payment method', () => {
  expect(matchColumns(buildTable(['What', 'From account'], ['Water', 'Joint']))).toEqual(['name', 'paymentMethod']);
});

test('takes the provider for the name only when there is no other name', () => {
  expect(matchColumns(buildTable(['Provider', 'Bill'], ['Acme', 'Water']))).toEqual(['providerName', 'name']);
});

test('takes the latest of several unlabelled dates for the due date', () => {
  const table = buildTable(['', '', ''], ['Gym', '2024-03-01', '2027-03-01']);

  expect(matchColumns(table)).toEqual(['name', 'appendToNotes', 'nextDate']);
});

test('does not take a second column of due days for amounts', () => {
  expect(matchColumns(buildTable(['Next due date', 'Due day'], ['2027-02-15', '15']))).toEqual([
    'nextDate',
    'billingDay',
  ]);
});

test('prefers distinct names to a column that groups them', () => {
  const table = buildTable(['Item', 'Bills'], ['Home', 'Rent'], ['Home', 'Water'], ['Home', 'Gas']);

  expect(matchColumns(table)).toEqual(['appendToNotes', 'name']);
});
