import { applyItemPatch } from '../itemPatch';
import { getPrice } from '../prices';
import { getOutstandingDate } from '../schedule';
import { buildCategorySuggestion, findSuggestionInName } from '../suggestions';
import { buildItem } from '../testing/buildItem';
import { buildFormPatch } from './formPatch';
import { createItemFormSchema } from './schema';
import {
  selectCategory,
  selectCycle,
  selectEstimatedDate,
  selectFields,
  selectKind,
  selectLastDayOfMonth,
  selectName,
  selectNextDate,
  selectSuggestion,
  selectTrialEndDate,
  selectWarranty,
} from './selections';
import { createBlankForm, createItemForm, toItemFields } from './values';

const CONTEXT = { today: '2027-04-05', defaultCurrency: 'EUR', locale: 'en' };

function buildForm(overrides = {}) {
  return { ...createBlankForm('payment', CONTEXT), name: 'Gym', nextDate: '2027-05-01', ...overrides };
}

function listErrors(overrides, initialValues = buildForm(), item = null) {
  const { error } = createItemFormSchema({ ...CONTEXT, initialValues, item }).safeParse(buildForm(overrides));
  return error?.issues.map(({ path, message }) => `${path}: ${message}`) ?? [];
}

function editItem(item, changes, itemAtSave = item) {
  const initialValues = createItemForm(item, CONTEXT);
  const edit = { initialValues, values: { ...initialValues, ...changes }, locale: 'en' };
  return buildFormPatch(itemAtSave, edit, CONTEXT.today);
}

test('a new payment is private, renews automatically and reminds 7 days ahead', () => {
  expect(toItemFields(buildForm(), 'en')).toMatchObject({ visibility: 'private', autoRenew: true, reminderDays: 7 });
});

describe('validation', () => {
  test('accepts a name and a date alone', () => {
    expect(listErrors({})).toEqual([]);
  });

  test.each([
    [{ name: '   ' }, 'name: nameRequired'],
    [{ name: 'x'.repeat(81) }, 'name: textTooLong:80'],
    [{ amountText: 'abc' }, 'amountText: amountInvalid'],
    [{ amountText: '-5' }, 'amountText: amountInvalid'],
    [{ nextDate: null }, 'nextDate: dateRequired'],
    [{ startDate: '2027-05-02' }, 'startDate: startAfterNextDate'],
    [{ lastPaymentDate: '2027-04-04' }, 'lastPaymentDate: lastPaymentPassed'],
    [{ kind: 'vehicle', vehiclePlate: 'x'.repeat(81) }, 'vehiclePlate: textTooLong:80'],
    [{ kind: 'document', holderName: 'x'.repeat(81) }, 'holderName: textTooLong:80'],
    [{ notes: 'x'.repeat(5001) }, 'notes: textTooLong:5000'],
    [{ trialEndDate: '2027-05-02' }, 'nextDate: dateBeforeTrialEnd'],
    [{ amountText: '5', reimbursementText: '6' }, 'reimbursementText: reimbursementTooHigh'],
    [{ kind: 'document', category: 'payment_card', paymentMethod: '4242 4242 4242 4242' }, 'paymentMethod: cardNumber'],
  ])('case %# gives its field error', (overrides, expectedError) => {
    expect(listErrors(overrides)).toEqual([expectedError]);
  });

  test('reports every invalid field at once', () => {
    expect(listErrors({ name: '', nextDate: null })).toEqual(['name: nameRequired', 'nextDate: dateRequired']);
  });

  test('accepts a past last payment that the item already had', () => {
    const endedLoan = { lastPaymentDate: '2027-04-04' };

    expect(listErrors(endedLoan, buildForm(endedLoan))).toEqual([]);
  });

  test('accepts a charge on the last day of the trial', () => {
    expect(listErrors({ trialEndDate: '2027-05-01' })).toEqual([]);
  });

  test('accepts a document without a date when it never expires', () => {
    expect(listErrors({ kind: 'document', nextDate: null, neverExpires: true })).toEqual([]);
  });

  test('refuses a past date for an automatic item that has charges', () => {
    const item = buildItem({ autoRenew: true });

    expect(listErrors({ nextDate: '2027-03-20' }, createItemForm(item, CONTEXT), item)).toEqual([
      'nextDate: datePassed',
    ]);
  });

  test('counts an emoji as one character', () => {
    expect(listErrors({ name: '🏠'.repeat(80) })).toEqual([]);
  });

  test('ignores the hidden amount of a document', () => {
    expect(listErrors({ kind: 'document', amountText: 'abc' })).toEqual([]);
  });
});

describe('toItemFields', () => {
  test('stores a typed amount in minor units', () => {
    expect(toItemFields(buildForm({ amountText: '9,99' }), 'en')).toMatchObject({ amountMinor: 999, currency: 'EUR' });
  });

  test('stores an empty amount as null and not as 0', () => {
    expect(toItemFields(buildForm(), 'en')).toMatchObject({ amountMinor: null, currency: null });
  });

  test('gives a document no amount, cycle or notice period', () => {
    const values = buildForm({ kind: 'document', amountText: '5', autoRenew: true, noticePeriodCount: 1 });

    expect(toItemFields(values, 'en')).toMatchObject({
      amountMinor: null,
      cycle: null,
      autoRenew: false,
      noticePeriodCount: null,
    });
  });

  test('drops the document number of an item that is no document', () => {
    expect(toItemFields(buildForm({ documentNumber: 'P123' }), 'en').documentNumber).toBeNull();
  });

  test('keeps AT&T unchanged through three saves', () => {
    const saveAgain = (fields) => buildItem(toItemFields(createItemForm(fields, CONTEXT), 'en'));

    expect(saveAgain(saveAgain(saveAgain(buildItem({ name: 'AT&T' })))).name).toBe('AT&T');
  });

  test('reads back a three-decimal amount in a decimal-comma locale', () => {
    const values = createItemForm(buildItem({ amountMinor: 1250, currency: 'KWD' }), { ...CONTEXT, locale: 'de' });

    expect(toItemFields(values, 'de').amountMinor).toBe(1250);
  });
});

describe('buildFormPatch', () => {
  const automaticItem = buildItem({ nextDate: '2027-01-31', autoRenew: true });

  test('returns only the notes when only they were edited', () => {
    expect(editItem(automaticItem, { notes: 'Family plan' })).toEqual({ notes: 'Family plan' });
  });

  test('leaves the date alone when only the switch was edited', () => {
    expect(Object.keys(editItem(automaticItem, { autoRenew: false })).sort()).toEqual(['autoRenew', 'charges']);
  });

  test('keeps a date set on another phone when the cycle is edited', () => {
    const item = buildItem({ nextDate: '2027-04-10' });
    const itemAtSave = { ...item, nextDate: '2027-05-10' };
    const saved = applyItemPatch(itemAtSave, editItem(item, { cycle: 'yearly' }, itemAtSave));

    expect(getOutstandingDate(saved, CONTEXT.today)).toBe('2027-05-10');
  });

  test('prefers the date that the user picked to one set on another phone', () => {
    const item = buildItem({ nextDate: '2027-04-10' });

    expect(editItem(item, { nextDate: '2027-06-10' }, { ...item, nextDate: '2027-05-10' }).nextDate).toBe('2027-06-10');
  });

  test('a new amount is a price from today', () => {
    expect(editItem(automaticItem, { amountText: '12' })).toEqual({
      priceChanges: { '2027-04-05': { amountMinor: 1200, currency: 'EUR', cycle: 'monthly', cycleInterval: 1 } },
    });
  });

  test('a corrected amount leaves no step', () => {
    expect(editItem(automaticItem, { amountText: '12', priceDate: null })).toEqual({ amountMinor: 1200 });
  });

  test('a new amount keeps the cycle shown beside it when another phone changed the cycle', () => {
    const itemAtSave = { ...automaticItem, cycle: 'yearly' };
    const saved = applyItemPatch(itemAtSave, editItem(automaticItem, { amountText: '12' }, itemAtSave));

    expect([saved.cycle, getPrice(saved, CONTEXT.today).amountMinor]).toEqual(['monthly', 1200]);
  });
});

describe('selections', () => {
  test('a picked date sets the billing day', () => {
    expect(selectNextDate(buildForm(), '2027-05-31')).toMatchObject({ nextDate: '2027-05-31', billingDay: 31 });
  });

  test('confirming the current date keeps the billing day', () => {
    expect(selectNextDate(buildForm({ nextDate: '2027-02-28', billingDay: 31 }), '2027-02-28')).not.toHaveProperty(
      'billingDay',
    );
  });

  test('a passport brings its extra reminder', () => {
    expect(selectCategory(buildForm(), 'passport').extraReminderDays).toEqual([180]);
  });

  test('a category keeps the extra reminders that the user chose', () => {
    expect(selectCategory(buildForm({ extraReminderDays: [14] }), 'passport')).not.toHaveProperty('extraReminderDays');
  });

  test('another kind resets the category', () => {
    expect(selectKind(buildForm({ category: 'gym' }), 'vehicle').category).toBe('other');
  });

  test('another kind keeps the cycle of an amount that was entered', () => {
    expect(selectKind(buildForm({ amountText: '219' }), 'vehicle')).not.toHaveProperty('cycle');
  });

  test('another kind replaces the interval of a suggested cycle too', () => {
    const inspection = buildForm({ kind: 'vehicle', cycle: 'yearly', cycleInterval: 2 });

    expect(selectKind(inspection, 'payment')).toMatchObject({ cycle: 'monthly', cycleInterval: 1 });
  });

  test('a document that becomes a payment gets a cycle for its amount', () => {
    const passport = buildForm({ kind: 'document', cycle: null, amountText: '10' });

    expect(selectKind(passport, 'payment').cycle).toBe('monthly');
  });

  test('a suggestion keeps the cycle that the user chose', () => {
    const suggestion = buildCategorySuggestion('rent', 'Rent');

    expect(selectSuggestion(buildForm(selectCycle('yearly', 1)), suggestion)).not.toHaveProperty('cycle');
  });

  test('a suggestion keeps the cycle beside which an amount was typed', () => {
    const suggestion = buildCategorySuggestion('insurance', 'Insurance');

    expect(selectSuggestion(buildForm({ amountText: '45' }), suggestion)).not.toHaveProperty('cycle');
  });

  test('a suggestion brings the kind of its category', () => {
    expect(selectSuggestion(buildForm(), buildCategorySuggestion('leasing', 'Leasing')).kind).toBe('vehicle');
  });

  test.each([
    ["Anna's passport", 'passport'],
    ['Passports office', 'other'],
  ])('the typed name %s gives the category %s', (name, expected) => {
    const match = findSuggestionInName(name, 'document', (category) => category);

    expect(selectName(buildForm({ kind: 'document' }), name, match).category).toBe(expected);
  });

  test('a trial proposes the day after it while no date is chosen', () => {
    expect(selectTrialEndDate(buildForm(), '2027-04-14').nextDate).toBe('2027-04-15');
  });

  test('clearing a trial clears the date that it proposed', () => {
    expect(selectTrialEndDate(buildForm({ trialEndDate: '2027-04-30' }), null).nextDate).toBeNull();
  });

  test.each(['2027-04-14', '2027-05-14', null])('a trial that ends on %s keeps a chosen date', (trialEndDate) => {
    expect(selectTrialEndDate(buildForm({ isDateChosen: true }), trialEndDate)).toEqual({ trialEndDate });
  });

  test('an unknown date is estimated a month ahead', () => {
    expect(selectEstimatedDate(buildForm({ nextDate: null }), true, CONTEXT.today)).toMatchObject({
      nextDate: '2027-05-05',
      dateEstimated: true,
    });
  });

  test('the last day of the month moves the date within its month', () => {
    expect(selectLastDayOfMonth(buildForm({ nextDate: '2027-04-12' }), true)).toEqual({
      nextDate: '2027-04-30',
      billingDay: 31,
    });
  });

  test('a warranty expires its length after the purchase', () => {
    expect(selectWarranty(buildForm({ startDate: '2026-06-10' }), { warrantyMonths: 24 }).nextDate).toBe('2028-06-10');
  });

  test('a scan keeps a typed value that it did not find', () => {
    expect(selectFields(buildForm({ holderName: 'Eva' }), { nextDate: '2031-03-04' }, 'en')).not.toHaveProperty(
      'holderName',
    );
  });

  test('a scanned category brings its kind and reminder', () => {
    expect(selectFields(buildForm(), { category: 'passport' }, 'en')).toMatchObject({
      kind: 'document',
      extraReminderDays: [180],
    });
  });
});
