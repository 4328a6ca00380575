import { buildCharge } from './chargePatches';
import { getEndReason, getItemStatus } from './status';
import { buildDocument, buildItem } from './testing/buildItem';

test.each([
  ['2027-02-07', 'active'],
  ['2027-02-08', 'expiring'],
  ['2027-02-15', 'expiring'],
  ['2027-02-16', 'overdue'],
])('on %s an item due on 15 February with 7 reminder days is %s', (today, expected) => {
  expect(getItemStatus(buildItem(), today)).toBe(expected);
});

test('an auto-renewing item with an old stored date is active', () => {
  expect(getItemStatus(buildItem({ nextDate: '2027-01-31', autoRenew: true }), '2027-04-05')).toBe('active');
});

test('the same item with the switch off is overdue', () => {
  expect(getItemStatus(buildItem({ nextDate: '2027-01-31' }), '2027-04-05')).toBe('overdue');
});

test('a cancelled item is never overdue', () => {
  expect(getItemStatus(buildItem({ cancelled: true }), '2027-04-05')).toBe('cancelled');
});

test.each([
  ['2027-06-15', 'expiring'],
  ['2027-06-16', 'cancelled'],
])('on %s an item whose last payment is on 15 June is %s', (today, expected) => {
  expect(getItemStatus(buildItem({ autoRenew: true, lastPaymentDate: '2027-06-15' }), today)).toBe(expected);
});

test('an item with no charge left before its last payment date is active', () => {
  expect(getItemStatus(buildItem({ autoRenew: true, lastPaymentDate: '2027-06-20' }), '2027-06-17')).toBe('active');
});

test('a last payment date does not cancel a document', () => {
  expect(getItemStatus(buildDocument({ lastPaymentDate: '2026-01-01' }), '2027-01-01')).toBe('active');
});

test('an unpaid last instalment is overdue on the next day', () => {
  const item = buildItem({ nextDate: '2027-01-11', lastPaymentDate: '2027-01-11' });

  expect(getItemStatus(item, '2027-01-12')).toBe('overdue');
});

test('a paid one-time payment is finished', () => {
  const item = buildItem({ cycle: 'one_time', charges: { '2027-02-15': buildCharge({}) } });

  expect(getEndReason(item, '2027-02-10')).toBe('finished');
});

test.each([
  ['2027-03-15', null],
  ['2027-03-16', 'cancelled'],
])('on %s the end reason of a cancellation scheduled for 15 March is %s', (today, expected) => {
  expect(getEndReason(buildItem({ autoRenew: true, cancellationDate: '2027-03-15' }), today)).toBe(expected);
});

test('a document that never expires is active', () => {
  expect(getItemStatus(buildDocument({ nextDate: null }), '2099-01-01')).toBe('active');
});

test('a warranty is finished, not overdue, after its last day', () => {
  const warranty = buildDocument({ category: 'warranty', nextDate: '2027-01-10' });

  expect(getEndReason(warranty, '2027-01-10')).toBeNull();
  expect(getEndReason(warranty, '2027-01-11')).toBe('finished');
});
