import { buildItemIndex, EMPTY_FILTER, filterItems, searchItems } from './itemFilter';
import { buildDocument, buildItem } from './testing/buildItem';

const TODAY = '2027-01-10';
const ITEMS = [
  buildItem({ name: 'Rent', category: 'rent', nextDate: '2027-02-01', visibility: 'family' }),
  buildItem({ name: 'Newspaper', nextDate: '2026-11-01', cancelled: true }),
  buildDocument({ name: 'Passport', holderName: 'Tomáš', nextDate: '2029-09-30' }),
  buildItem({ name: 'Music', nextDate: '2026-06-12', autoRenew: true }),
  buildItem({
    name: 'Inspection',
    kind: 'vehicle',
    category: 'other',
    vehiclePlate: '4AB 2291',
    nextDate: '2027-01-07',
  }),
  buildItem({
    name: 'Internet',
    category: 'internet',
    nextDate: '2027-02-01',
    notes: 'Rented router',
    providerName: 'Fibrenet',
    contractNumber: 'KD-204 118',
  }),
];

function findNames(filter, query = '') {
  const entries = filterItems(buildItemIndex(ITEMS, TODAY), { ...EMPTY_FILTER, ...filter });
  const getCategoryName = (category) => (category === 'passport' ? 'Cestovní doklad' : '');
  return searchItems(entries, query, getCategoryName).map(({ item }) => item.name);
}

test('sorts by derived date, then by name, with cancelled items last', () => {
  expect(findNames({})).toEqual(['Inspection', 'Music', 'Internet', 'Rent', 'Passport', 'Newspaper']);
});

test.each([
  [{ status: 'overdue' }, ['Inspection']],
  [{ status: 'expiring' }, ['Music']],
  [{ status: 'active' }, ['Music', 'Internet', 'Rent', 'Passport']],
  [{ status: 'cancelled' }, ['Newspaper']],
  [{ visibility: 'family' }, ['Rent']],
  [{ kind: 'document' }, ['Passport']],
  [{ category: 'internet' }, ['Internet']],
  [{ isDueSoon: true }, ['Inspection', 'Music', 'Internet', 'Rent']],
  [{ status: 'active', visibility: 'private' }, ['Music', 'Internet', 'Passport']],
])('filters by %j', (filter, expectedNames) => {
  expect(findNames(filter)).toEqual(expectedNames);
});

test.each([
  ['tomas', 'Passport'],
  ['4ab2291', 'Inspection'],
  ['4AB-2291', 'Inspection'],
  ['fibre', 'Internet'],
  ['kd 204118', 'Internet'],
  ['cestovni tomas', 'Passport'],
  ['router', 'Internet'],
])('finds "%s" outside the name of %s', (query, expectedName) => {
  expect(findNames({}, query)).toEqual([expectedName]);
});

test('a query of separators alone matches no number', () => {
  expect(findNames({}, '//')).toEqual([]);
});
