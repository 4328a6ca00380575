import { buildItemIndex, buildListRows, EMPTY_FILTER, filterItems, isFilterEmpty } from './itemFilter';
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
  buildItem({ name: 'Internet', category: 'internet', nextDate: '2027-02-01', notes: 'Rented router' }),
];

function findNames(filter, query = '') {
  return filterItems(buildItemIndex(ITEMS, TODAY), { ...EMPTY_FILTER, ...filter }, query).map(({ item }) => item.name);
}

test('sorts by derived date, then by name, with cancelled items last', () => {
  expect(findNames({})).toEqual(['Inspection', 'Music', 'Internet', 'Rent', 'Passport', 'Newspaper']);
});

test.each([
  [{ status: 'overdue' }, ['Inspection']],
  [{ status: 'expiring' }, ['Music']],
  [{ status: 'active' }, ['Internet', 'Rent', 'Passport']],
  [{ status: 'cancelled' }, ['Newspaper']],
  [{ visibility: 'family' }, ['Rent']],
  [{ kind: 'document' }, ['Passport']],
  [{ category: 'internet' }, ['Internet']],
  [{ isDueSoon: true }, ['Inspection', 'Music', 'Internet', 'Rent']],
  [{ status: 'active', visibility: 'private' }, ['Internet', 'Passport']],
])('filters by %j', (filter, expectedNames) => {
  expect(findNames(filter)).toEqual(expectedNames);
});

test.each([
  ['tomas', 'Passport'],
  ['4ab2291', 'Inspection'],
  ['router', 'Internet'],
])('finds "%s" outside the name of %s', (query, expectedName) => {
  expect(findNames({}, query)).toEqual([expectedName]);
});

test('puts a header before each group', () => {
  const rows = buildListRows(buildItemIndex(ITEMS, TODAY));

  expect(rows.filter((row) => row.type === 'header').map((row) => row.group)).toEqual([
    'overdue',
    '2027-01',
    '2027-02',
    '2029-09',
    'cancelled',
  ]);
});

test('marks the first and the last row of a group', () => {
  const rows = buildListRows(buildItemIndex([ITEMS[0], ITEMS[5]], TODAY));

  expect(rows.slice(1)).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
  ]);
});

test('a filter with one criterion is not empty', () => {
  expect([EMPTY_FILTER, { ...EMPTY_FILTER, kind: 'vehicle' }].map(isFilterEmpty)).toEqual([true, false]);
});
