import {
  createBlankForm,
  createItemForm,
  createItemFormSchema,
  getEditedFields,
  selectCategory,
  selectCycle,
  selectKind,
  selectNextDate,
  selectScannedFields,
  selectSuggestion,
  selectTrialEndDate,
  toItemFields,
} from './itemForm';
import { getCurrentAnchor } from './schedule';
import { buildItem } from './testing/buildItem';

const CONTEXT = { today: '2027-04-05', defaultCurrency: 'EUR', locale: 'en' };

function buildForm(overrides = {}) {
  return { ...createBlankForm('payment', 'EUR'), name: 'Gym', nextDate: '2027-05-01', ...overrides };
}

function listErrors(overrides, initialValues = buildForm()) {
  const { error } = createItemFormSchema({ ...CONTEXT, initialValues }).safeParse(buildForm(overrides));
  return error?.issues.map(({ path, message }) => `${path}: ${message}`) ?? [];
}

function editItem(item, changes, itemAtSave = item) {
  const currentAnchor = getCurrentAnchor(itemAtSave, CONTEXT.today);
  const values = createItemForm(item, CONTEXT);
  return getEditedFields(toItemFields(values, 'en'), toItemFields({ ...values, ...changes }, 'en'), currentAnchor);
}

describe('a blank form', () => {
  test('is private, renews manually and reminds 7 days ahead', () => {
    expect(createBlankForm('payment', 'EUR')).toMatchObject({
      visibility: 'private',
      autoRenew: false,
      reminderDays: 7,
    });
  });
});

describe('validation', () => {
  test('accepts a name and a date alone', () => {
    expect(listErrors({})).toEqual([]);
  });

  test.each([
    [{ name: '   ' }, 'name: nameRequired'],
    [{ name: 'x'.repeat(81) }, 'name: textTooLong'],
    [{ amountText: 'abc' }, 'amountText: amountInvalid'],
    [{ amountText: '-5' }, 'amountText: amountInvalid'],
    [{ nextDate: null }, 'nextDate: dateRequired'],
    [{ startDate: '2027-05-02' }, 'startDate: startAfterNextDate'],
    [{ lastPaymentDate: '2027-04-04' }, 'lastPaymentDate: lastPaymentPassed'],
    [{ kind: 'vehicle', vehiclePlate: 'x'.repeat(81) }, 'vehiclePlate: textTooLong'],
    [{ kind: 'document', holderName: 'x'.repeat(81) }, 'holderName: textTooLong'],
    [{ notes: 'x'.repeat(5001) }, 'notes: notesTooLong'],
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
    const saveAgain = (fields) => toItemFields(createItemForm(fields, CONTEXT), 'en');

    expect(saveAgain(saveAgain(saveAgain(buildItem({ name: 'AT&T' })))).name).toBe('AT&T');
  });

  test('reads back a three-decimal amount in a decimal-comma locale', () => {
    const values = createItemForm(buildItem({ amountMinor: 1250, currency: 'KWD' }), { ...CONTEXT, locale: 'de' });

    expect(toItemFields(values, 'de').amountMinor).toBe(1250);
  });
});

describe('getEditedFields', () => {
  const autoRenewingItem = buildItem({ nextDate: '2027-01-31', autoRenew: true });

  test('returns only the notes when only they were edited', () => {
    expect(editItem(autoRenewingItem, { notes: 'Family plan' })).toEqual({ notes: 'Family plan' });
  });

  test('stores the derived date when the schedule is edited', () => {
    expect(editItem(autoRenewingItem, { autoRenew: false })).toEqual({
      autoRenew: false,
      nextDate: '2027-04-30',
      billingDay: 31,
    });
  });

  test('keeps a renewal made on another phone when the cycle is edited', () => {
    const item = buildItem({ nextDate: '2027-04-10' });

    expect(editItem(item, { cycle: 'yearly' }, { ...item, nextDate: '2027-05-10' }).nextDate).toBe('2027-05-10');
  });

  test('prefers the date that the user picked to a renewal made on another phone', () => {
    const item = buildItem({ nextDate: '2027-04-10' });

    expect(editItem(item, { nextDate: '2027-06-10' }, { ...item, nextDate: '2027-05-10' }).nextDate).toBe('2027-06-10');
  });

  test('sends a new amount with the currency and cycle shown beside it', () => {
    expect(editItem(autoRenewingItem, { amountText: '12' })).toEqual({
      amountMinor: 1200,
      currency: 'EUR',
      cycle: 'monthly',
      cycleInterval: 1,
    });
  });
});

describe('selections', () => {
  test('a picked date sets the billing day', () => {
    expect(selectNextDate(buildForm(), '2027-05-31')).toEqual({ nextDate: '2027-05-31', billingDay: 31 });
  });

  test('confirming the current date keeps the billing day', () => {
    expect(selectNextDate(buildForm({ nextDate: '2027-02-28', billingDay: 31 }), '2027-02-28')).toEqual({});
  });

  test('a passport brings its extra reminder', () => {
    expect(selectCategory(buildForm(), 'passport').extraReminderDays).toEqual([180]);
  });

  test('a category keeps the extra reminders that the user chose', () => {
    expect(selectCategory(buildForm({ extraReminderDays: [14] }), 'passport')).toEqual({ category: 'passport' });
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
    const suggestion = { name: 'Netflix', category: 'streaming', cycle: 'monthly', cycleInterval: 1, autoRenew: true };

    expect(selectSuggestion(buildForm(selectCycle('yearly', 1)), suggestion)).not.toHaveProperty('cycle');
  });

  test('a suggestion brings the kind of its category', () => {
    const suggestion = { name: 'Leasing', category: 'leasing', cycle: 'monthly', cycleInterval: 1, autoRenew: true };

    expect(selectSuggestion(buildForm(), suggestion)).toMatchObject({ ...suggestion, kind: 'vehicle' });
  });

  test('a trial moves an earlier next date to the day after it', () => {
    expect(selectTrialEndDate(buildForm(), '2027-05-14').nextDate).toBe('2027-05-15');
  });

  test('a trial keeps a later next date', () => {
    expect(selectTrialEndDate(buildForm(), '2027-04-14')).toEqual({ trialEndDate: '2027-04-14' });
  });

  test('a scan keeps a typed value that it did not find', () => {
    const changes = selectScannedFields(buildForm({ holderName: 'Eva' }), { nextDate: '2031-03-04' });

    expect(changes).toMatchObject({ holderName: 'Eva', nextDate: '2031-03-04' });
  });
});
