import { buildCharge } from '../chargePatches';
import { getChargeState, listChargeEvents } from '../charges';
import { applyItemPatch } from '../itemPatch';
import { getPrice } from '../prices';
import { buildItem } from '../testing/buildItem';
import { buildFormPatch } from './formPatch';
import { createItemFormSchema } from './schema';
import { selectNextDate } from './selections';
import { createItemForm } from './values';

const TODAY = '2027-04-08';
const PAID = buildCharge({ amountMinor: 1000, currency: 'EUR', paidDate: '2027-03-05' });
const automaticItem = buildItem({ autoRenew: true, nextDate: '2027-03-05' });

function editItem(item, changes, nextDate?: string) {
  const initialValues = createItemForm(item, { today: TODAY, defaultCurrency: 'EUR', locale: 'en' });
  const values = { ...initialValues, ...changes, ...(nextDate && selectNextDate(initialValues, nextDate)) };
  return applyItemPatch(item, buildFormPatch(item, { initialValues, values, locale: 'en' }, TODAY));
}

function describeCharges(item, to = '2027-04-30') {
  return listChargeEvents(item, { from: '2027-01-01', to }).map(
    (event) => `${event.date} ${event.amount?.amountMinor} ${getChargeState(item, event, TODAY)}`,
  );
}

describe('a corrected amount', () => {
  const CORRECTION = { amountText: '40', priceDate: null };
  const CORRECTED_CHARGES = ['2027-03-05 4000 paid', '2027-04-05 4000 paid'];

  test('applies to past automatic charges when the same edit moves the date', () => {
    expect(describeCharges(editItem(automaticItem, CORRECTION, '2027-05-15'))).toEqual(CORRECTED_CHARGES);
  });

  test('applies to the charges that an earlier edit assumed', () => {
    expect(describeCharges(editItem(editItem(automaticItem, {}, '2027-05-15'), CORRECTION))).toEqual(CORRECTED_CHARGES);
  });

  test('applies to assumed charges a second time', () => {
    const item = editItem(editItem(automaticItem, {}, '2027-05-15'), { amountText: '400', priceDate: null });

    expect(describeCharges(editItem(item, CORRECTION))).toEqual(CORRECTED_CHARGES);
  });

  test('leaves a payment that the user recorded', () => {
    const item = editItem({ ...automaticItem, charges: { '2027-03-05': PAID } }, CORRECTION);

    expect(describeCharges(item)).toEqual(['2027-03-05 1000 paid', '2027-04-05 4000 paid']);
  });

  test('leaves the charges of an earlier cycle', () => {
    const yearlyItem = editItem(automaticItem, { cycle: 'yearly', amountText: '400' });

    expect(describeCharges(editItem(yearlyItem, CORRECTION))).toEqual(describeCharges(automaticItem));
  });
});

test('a first amount applies to past charges when the same edit moves the date', () => {
  const item = editItem({ ...automaticItem, amountMinor: null, currency: null }, { amountText: '40' }, '2027-05-15');

  expect(describeCharges(item)).toEqual(['2027-03-05 4000 paid', '2027-04-05 4000 paid']);
});

test('an amount that is cleared and entered again does not revive an old price', () => {
  const clearedItem = editItem(editItem(automaticItem, { amountText: '12' }), { amountText: '' });

  expect(getPrice(editItem(clearedItem, { amountText: '15' }), TODAY)?.amountMinor).toBe(1500);
});

describe('a paid one-time bill', () => {
  const bill = buildItem({ cycle: 'one_time', nextDate: '2027-03-05', charges: { '2027-03-05': PAID } });

  test('stays paid once when its date is corrected', () => {
    expect(describeCharges(editItem(bill, {}, '2027-03-06'))).toEqual(['2027-03-06 1000 paid']);
  });

  test('stays paid when it was paid in advance and is postponed', () => {
    const prepaidBill = { ...bill, nextDate: '2027-04-20', charges: { '2027-04-20': PAID } };

    expect(describeCharges(editItem(prepaidBill, {}, '2027-04-25'))).toEqual(['2027-04-25 1000 paid']);
  });

  test('needs a next date before it can repeat', () => {
    const initialValues = createItemForm(bill, { today: TODAY, defaultCurrency: 'EUR', locale: 'en' });
    const schema = createItemFormSchema({ locale: 'en', today: TODAY, initialValues, item: bill });

    expect(schema.safeParse({ ...initialValues, cycle: 'monthly' }).error?.issues).toMatchObject([
      { path: ['nextDate'], message: 'datePassed' },
    ]);
  });

  test('keeps its past payment when it gets a date ahead', () => {
    expect(describeCharges(editItem(bill, {}, '2027-04-25'))).toEqual([
      '2027-03-05 1000 paid',
      '2027-04-25 1000 upcoming',
    ]);
  });
});

describe('the real date of an estimate', () => {
  const estimatedItem = { ...automaticItem, dateEstimated: true };

  test("replaces this month's guessed charge when it is in this month", () => {
    expect(describeCharges(editItem(estimatedItem, {}, '2027-04-25'))).toEqual([
      '2027-03-05 1000 paid',
      '2027-04-25 1000 upcoming',
    ]);
  });

  test("keeps this month's guessed charge when it is in the next month", () => {
    expect(describeCharges(editItem(estimatedItem, {}, '2027-05-02'))).toEqual(describeCharges(estimatedItem));
  });

  test('does not charge a yearly item twice in one year', () => {
    const item = editItem({ ...estimatedItem, cycle: 'yearly' }, {}, '2027-09-01');

    expect(describeCharges(item, '2027-12-31')).toEqual(['2027-09-01 1000 upcoming']);
  });
});
