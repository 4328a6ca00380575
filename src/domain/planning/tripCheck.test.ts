import type { Item } from '../item';
import { buildDocument, buildItem } from '../testing/buildItem';
import {
  checkTrip,
  findReturnDateError,
  listNamesWithoutDocuments,
  listTripSubjects,
  type Trip,
  type TripResult,
  type ValidityStatus,
} from './tripCheck';

const TODAY = '2027-01-10';
const TRIP: Trip = { departureDate: '2027-08-17', returnDate: '2027-08-31', requiredValidityMonths: 6 };

function buildObligation(overrides: Partial<Item>): Item {
  return buildItem({ kind: 'vehicle', category: 'vehicle_insurance', vehiclePlate: '4AB 2291', ...overrides });
}

function checkItems(items: Item[], extraNames: string[] = [], trip = TRIP): TripResult {
  return checkTrip(listTripSubjects(items, TODAY, extraNames), TODAY, trip);
}

function getValidityStatus(item: Item, trip = TRIP): ValidityStatus | undefined {
  return checkItems([item], [], trip).subjectChecks[0]?.itemChecks[0]?.status;
}

describe('listTripSubjects', () => {
  test('groups documents by holder, ignoring case and spaces', () => {
    const items = [buildDocument({ holderName: 'Eva Novak' }), buildDocument({ holderName: ' EVA  NOVAK' })];

    expect(listTripSubjects(items, TODAY, ['eva novak'])).toMatchObject([{ name: 'Eva Novak', items }]);
  });

  test('groups vehicle items by plate', () => {
    const items = [buildObligation({}), buildObligation({ vehiclePlate: '4ab-2291' })];

    expect(listTripSubjects(items, TODAY, [])).toMatchObject([{ type: 'vehicle', name: '4AB 2291', items }]);
  });

  test('counts a vehicle registration as part of a vehicle', () => {
    const items = [buildDocument({ category: 'vehicle_registration' })];

    expect(listTripSubjects(items, TODAY, [])).toMatchObject([{ type: 'vehicle', name: null }]);
  });

  test('lists documents without a holder last, attributed to nobody', () => {
    const items = [buildDocument(), buildDocument({ holderName: 'Tomas' })];

    expect(listTripSubjects(items, TODAY, ['Eva']).map(({ name }) => name)).toEqual(['Eva', 'Tomas', null]);
  });

  test('leaves out payments and cancelled documents', () => {
    expect(listTripSubjects([buildItem(), buildDocument({ cancelled: true })], TODAY, [])).toEqual([]);
  });
});

describe('checkTrip', () => {
  test.each([
    ['2027-08-16', 'expiresBeforeDeparture'],
    ['2027-08-30', 'expiresDuringTrip'],
    ['2027-10-31', 'expiresTooSoonAfterReturn'],
    ['2028-02-28', 'expiresTooSoonAfterReturn'],
    ['2028-02-29', 'valid'],
  ])('with six months required, a passport valid until %s is %s', (nextDate, expected) => {
    expect(getValidityStatus(buildDocument({ nextDate }))).toBe(expected);
  });

  test('with no months required, a passport may expire on the day of return', () => {
    expect(getValidityStatus(buildDocument({ nextDate: '2027-08-31' }), { ...TRIP, requiredValidityMonths: 0 })).toBe(
      'valid',
    );
  });

  test('a vehicle obligation only has to last until the return', () => {
    expect(getValidityStatus(buildObligation({ nextDate: '2027-09-01' }))).toBe('valid');
  });

  test('an auto-renewing obligation needs no action', () => {
    expect(getValidityStatus(buildObligation({ autoRenew: true }))).toBe('renewsAutomatically');
  });

  test('an auto-renewing obligation ends with its last payment', () => {
    expect(getValidityStatus(buildObligation({ autoRenew: true, lastPaymentDate: '2027-06-15' }))).toBe(
      'expiresBeforeDeparture',
    );
  });

  test('a traveller with no document is incomplete', () => {
    expect(checkItems([], ['Mia'])).toMatchObject({
      incompleteTravellerCount: 1,
      subjectChecks: [{ missing: 'anyDocument' }],
    });
  });

  test('a health card alone is incomplete', () => {
    const healthCard = buildDocument({ category: 'health_card', nextDate: '2035-01-01' });

    expect(checkItems([healthCard]).subjectChecks[0]?.missing).toBe('identityDocument');
  });

  test('a bank card that expires changes nothing', () => {
    const items = [
      buildDocument({ holderName: 'Eva', nextDate: '2035-01-01' }),
      buildDocument({ holderName: 'Eva', category: 'payment_card' }),
    ];

    expect(checkItems(items)).toMatchObject({ renewalCount: 0, incompleteTravellerCount: 0 });
  });

  test('a warranty without a holder adds no traveller', () => {
    expect(checkItems([buildDocument({ category: 'warranty' })]).subjectChecks).toEqual([]);
  });

  test('a document that never expires lasts', () => {
    expect(getValidityStatus(buildDocument({ category: 'id_card', nextDate: null }))).toBe('valid');
  });

  test.each([
    { cancelled: true, cancellationDate: '2026-12-01' },
    { cancelled: true, cancellationDate: TODAY, nextDate: '2028-01-01' },
    { autoRenew: true, nextDate: '2026-11-01', lastPaymentDate: '2026-12-01' },
    { autoRenew: true, pauses: { '2027-01-01': '9999-12-31' } },
    { category: 'vehicle_inspection', cancelled: true },
  ] as Partial<Item>[])('an obligation that has ended with %j fails', (overrides) => {
    expect(getValidityStatus(buildObligation(overrides))).toBe('expiresBeforeDeparture');
  });

  test.each([
    ['2027-03-02', 0],
    ['2027-08-20', 1],
  ])('insurance that ends in March, with a successor from %s, leaves %i to renew', (startDate, expectedCount) => {
    const items = [
      buildObligation({ autoRenew: true, cancellationDate: '2027-03-01' }),
      buildObligation({ autoRenew: true, startDate, nextDate: startDate }),
    ];

    expect(checkItems(items).renewalCount).toBe(expectedCount);
  });

  test('a cancelled vignette is left out', () => {
    expect(checkItems([buildObligation({ category: 'vignette', cancelled: true })]).subjectChecks).toEqual([]);
  });

  test('counts the items to renew across travellers and vehicles', () => {
    const items = [buildDocument(), buildDocument({ nextDate: '2035-01-01' }), buildObligation({})];

    expect(checkItems(items).renewalCount).toBe(2);
  });
});

test('a member is not offered beside a holder with a longer form of their name', () => {
  const items = [buildDocument({ holderName: 'Tomáš Novák' })];

  expect(listNamesWithoutDocuments(['Tomas', 'Eva Novak'], items)).toEqual(['Eva Novak']);
});

test.each([
  ['2027-08-17', '2027-08-17', null],
  ['2027-08-17', '2027-08-16', 'returnBeforeDeparture'],
  ['2027-01-01', '2027-01-09', 'returnInPast'],
])('a trip from %s to %s has the error %s', (departureDate, returnDate, expected) => {
  expect(findReturnDateError(departureDate, returnDate, TODAY)).toBe(expected);
});
