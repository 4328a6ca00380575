import { buildDocument, buildItem } from './testing/buildItem';
import { getPendingTrialEndDate, isInTrial } from './trial';

test.each([
  ['2027-02-14', true],
  ['2027-02-15', false],
])('on %s, being in a trial that ends on 14 February is %s', (today, expected) => {
  expect(isInTrial(buildItem({ trialEndDate: '2027-02-14' }), today)).toBe(expected);
});

test('a document is never in a trial', () => {
  expect(isInTrial(buildDocument({ trialEndDate: '2027-02-14' }), '2027-02-01')).toBe(false);
});

test('a running trial is pending', () => {
  expect(getPendingTrialEndDate(buildItem({ trialEndDate: '2027-02-14' }), '2027-02-01')).toBe('2027-02-14');
});

test('a trial is not pending when the item ends before its first charge', () => {
  const item = buildItem({ trialEndDate: '2027-02-14', lastPaymentDate: '2027-02-14' });

  expect(getPendingTrialEndDate(item, '2027-02-01')).toBeNull();
});

test('the trial of a cancelled item is not pending', () => {
  expect(getPendingTrialEndDate(buildItem({ trialEndDate: '2027-02-14', cancelled: true }), '2027-02-01')).toBeNull();
});
