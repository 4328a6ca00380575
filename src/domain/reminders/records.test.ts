import { buildItem } from '../testing/buildItem';
import { listObsoleteKeys } from './records';

const item = buildItem({ nextDate: '2027-02-15' });
const records = new Map([['key', { key: 'key', itemId: item.id, eventDate: '2027-02-15', fireAt: 0, sent: true }]]);

test('keeps a sent record for as long as its item is overdue', () => {
  expect(listObsoleteKeys(records, [item], '2029-01-01')).toEqual([]);
});

test('keeps a sent record for 30 days after its event', () => {
  expect(listObsoleteKeys(records, [], '2027-03-17')).toEqual([]);
});

test.each([
  ['was renewed', [{ ...item, nextDate: '2027-03-15' }]],
  ['renewed by itself', [{ ...item, autoRenew: true }]],
  ['is gone', []],
])('lists an older record whose item %s', (_state, items) => {
  expect(listObsoleteKeys(records, items, '2027-03-18')).toEqual(['key']);
});
