import { buildDocument, buildItem } from '../testing/buildItem';
import { getDepartureLosses, type Group, isGroupFull, listFamilyNotices, updateFormerMemberIds } from './group';

/** The first name is the owner's. Each name is also that member's id. */
function buildGroup(names: [string, ...string[]], inviteCount = 0): Group {
  return {
    id: `group of ${names[0]}`,
    ownerId: names[0],
    members: names.map((name) => ({ userId: name, displayName: name })),
    invites: Array.from({ length: inviteCount }),
  };
}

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

describe('listFamilyNotices', () => {
  test('names who left and who joined', () => {
    expect(listFamilyNotices(buildGroup(['Eva', 'Tomas']), buildGroup(['Eva', 'Anna']), 'Eva')).toEqual([
      { type: 'memberLeft', name: 'Tomas' },
      { type: 'memberJoined', name: 'Anna' },
    ]);
  });

  test('names the owner to a member who lost the group', () => {
    expect(listFamilyNotices(buildGroup(['Eva', 'Tomas']), null, 'Tomas')).toEqual([
      { type: 'groupLost', name: 'Eva' },
    ]);
  });

  test('does not compare the members of two different groups', () => {
    expect(listFamilyNotices(buildGroup(['Eva', 'Tomas']), buildGroup(['Jan', 'Tomas']), 'Tomas')).toEqual([
      { type: 'groupLost', name: 'Eva' },
    ]);
  });

  test('is empty for the owner of a deleted group', () => {
    expect(listFamilyNotices(buildGroup(['Eva', 'Tomas']), null, 'Eva')).toEqual([]);
  });

  test('is empty when the group is first loaded', () => {
    expect(listFamilyNotices(null, buildGroup(['Eva', 'Tomas']), 'Tomas')).toEqual([]);
  });
});

describe('updateFormerMemberIds', () => {
  test('adds a member who left', () => {
    expect(updateFormerMemberIds(['Jan'], buildGroup(['Eva', 'Tomas']), buildGroup(['Eva']))).toEqual(['Jan', 'Tomas']);
  });

  test('drops a member who rejoined', () => {
    expect(updateFormerMemberIds(['Tomas'], buildGroup(['Eva']), buildGroup(['Eva', 'Tomas']))).toEqual([]);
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
