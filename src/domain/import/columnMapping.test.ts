import { assignColumn, listMissingFields, matchColumns, needsMappingReview } from './columnMapping';
import type { ImportTable } from './types';

function buildTable(headers: string[], format: ImportTable['format'] = 'spreadsheet'): ImportTable {
  return { format, headers, rows: [] };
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
  expect(matchColumns(buildTable(['Due date', 'Expiry date']))).toEqual(['nextDate', 'appendToNotes']);
});

test('prefers a renewal date to an earlier column that is only called Date', () => {
  expect(matchColumns(buildTable(['Date', 'Renewal date']))).toEqual(['appendToNotes', 'nextDate']);
});

test('takes a column called Date for the due date when there is no other', () => {
  expect(matchColumns(buildTable(['Name', 'Date']))).toEqual(['name', 'nextDate']);
});

test('does not take a yearly total for the amount of one charge', () => {
  expect(matchColumns(buildTable(['Cost per year']))).toEqual(['appendToNotes']);
});

test('takes a field away from its former column', () => {
  expect(assignColumn(['name', 'skip'], 1, 'name')).toEqual(['appendToNotes', 'name']);
});

test('lets several columns be skipped', () => {
  expect(assignColumn(['skip', 'name'], 1, 'skip')).toEqual(['skip', 'skip']);
});

test('lists the date as missing when no column has it', () => {
  expect(listMissingFields(['name', 'amount'])).toEqual(['nextDate']);
});

test("asks for a review of a spreadsheet's unmatched column", () => {
  expect(needsMappingReview(buildTable([]), ['name', 'nextDate', 'appendToNotes'])).toBe(true);
});

test("asks for no review of a known app's extra column", () => {
  expect(needsMappingReview(buildTable([], 'wallos'), ['name', 'nextDate', 'appendToNotes'])).toBe(false);
});
