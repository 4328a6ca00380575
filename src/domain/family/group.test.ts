import { buildGroup } from '../testing/buildGroup';
import { buildDocument, buildItem } from '../testing/buildItem';
import { getDepartureLosses, isGroupFull } from './group';

describe('isGroupFull', () => {
  test('does not count the owner', () => {
    expect(isGroupFull(buildGroup(['Eva', 'Tomas', 'Anna', 'Jan', 'Petr']))).toBe(false);
  });

  test('counts pending invites', () => {
    expect(isGroupFull(buildGroup(['Eva', 'Tomas'], 4))).toBe(true);
  });

  test('is false without a group', () => {
    expect(isGroupFull(null)).toBe(false);
  });
});

test('divides the shared items by owner and leaves out private ones', () => {
  const rent = buildItem({ name: 'Rent', ownerId: 'Eva', visibility: 'family' });
  const gym = buildItem({ name: 'Gym', ownerId: 'Tomas', visibility: 'family' });
  const loan = buildItem({ name: 'Loan', ownerId: 'Tomas', visibility: 'private' });

  expect(getDepartureLosses([rent, gym, loan], 'Tomas')).toEqual({ lostByGroup: [gym], lostByUser: [rent] });
});

test('lists lost documents before payments', () => {
  const gym = buildItem({ name: 'Gym', ownerId: 'Eva', visibility: 'family' });
  const passport = buildDocument({ name: 'Passport', ownerId: 'Eva', visibility: 'family' });

  expect(getDepartureLosses([gym, passport], 'Tomas').lostByUser).toEqual([passport, gym]);
});
