import { getCancellationChanges, getReactivationChanges, getRenewalChanges } from './itemChanges';
import { buildDocument, buildItem } from './testing/buildItem';

describe('getRenewalChanges', () => {
  const item = buildItem({ nextDate: '2027-01-31' });

  test('stores the billing day when the new date falls in a short month', () => {
    expect(getRenewalChanges(item, '2027-01-30')).toEqual({ nextDate: '2027-02-28', billingDay: 31 });
  });

  test('keeps the billing day when the user confirms the proposed date', () => {
    expect(getRenewalChanges(item, '2027-01-30', { nextDate: '2027-02-28' }).billingDay).toBe(31);
  });

  test('takes the billing day from a date that the user picked', () => {
    expect(getRenewalChanges(item, '2027-01-30', { nextDate: '2027-03-05' })).toEqual({
      nextDate: '2027-03-05',
      billingDay: 5,
    });
  });

  test('drops the billing day of a weekly item', () => {
    expect(getRenewalChanges(buildItem({ cycle: 'weekly', billingDay: 15 }), '2027-02-14').billingDay).toBeNull();
  });

  test('includes a new price', () => {
    expect(getRenewalChanges(item, '2027-01-30', { amountMinor: 1299 }).amountMinor).toBe(1299);
  });

  test('a new price carries the currency and cycle that it was entered in', () => {
    const changes = getRenewalChanges(buildItem({ currency: 'CZK' }), '2027-01-30', { amountMinor: 29900 });

    expect(changes).toMatchObject({ currency: 'CZK', cycle: 'monthly', cycleInterval: 1 });
  });

  test('requires a date for a document', () => {
    expect(() => getRenewalChanges(buildDocument(), '2027-01-30')).toThrow('nextDate is required');
  });
});

describe('getCancellationChanges', () => {
  const item = buildItem({ nextDate: '2027-01-31', autoRenew: true });

  test('stores the derived date when cancelling at once', () => {
    expect(getCancellationChanges(item, '2027-04-05', null)).toEqual({
      nextDate: '2027-04-30',
      billingDay: 31,
      cancelled: true,
    });
  });

  test('leaves the item running until a last payment', () => {
    expect(getCancellationChanges(item, '2027-04-05', '2027-05-31')).toEqual({
      nextDate: '2027-04-30',
      billingDay: 31,
      lastPaymentDate: '2027-05-31',
    });
  });
});

describe('getReactivationChanges', () => {
  test('removes a last payment that has passed', () => {
    expect(getReactivationChanges(buildItem({ lastPaymentDate: '2027-06-15' }), '2027-06-16')).toEqual({
      cancelled: false,
      lastPaymentDate: null,
    });
  });

  test('keeps a last payment that is still ahead', () => {
    const loan = buildItem({ cancelled: true, lastPaymentDate: '2030-06-15' });

    expect(getReactivationChanges(loan, '2027-06-16')).toEqual({ cancelled: false });
  });
});
