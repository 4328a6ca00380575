import { buildGroup } from '../testing/buildGroup';
import type { Group } from './group';
import { buildFamilyNotice, type FamilyNotice, filterCurrentNotices, listFamilyNotices } from './notices';

const TODAY = '2027-01-11';

const buildNotice = (type: FamilyNotice['type'], name: string): FamilyNotice =>
  buildFamilyNotice(type, { userId: name, displayName: name }, TODAY);

function describeChanges(previous: Group | null, current: Group | null, userId: string): string[] {
  const notices = listFamilyNotices(previous, current, { userId, today: TODAY });
  return notices.map(({ type, member }) => `${type} ${member.displayName}`);
}

describe('listFamilyNotices', () => {
  test('names who left and who joined', () => {
    expect(describeChanges(buildGroup(['Eva', 'Tomas']), buildGroup(['Eva', 'Anna']), 'Eva')).toEqual([
      'memberLeft Tomas',
      'memberJoined Anna',
    ]);
  });

  test('names the owner to a member who lost the group', () => {
    expect(describeChanges(buildGroup(['Eva', 'Tomas']), null, 'Tomas')).toEqual(['groupLost Eva']);
  });

  test('does not compare the members of two different groups', () => {
    expect(describeChanges(buildGroup(['Eva', 'Tomas']), buildGroup(['Jan', 'Tomas']), 'Tomas')).toEqual([
      'groupLost Eva',
    ]);
  });

  test.each([
    ['Eva', ['ownerChanged Tomas']],
    ['Tomas', []],
  ])('after a hand-over to Tomas, tells %s %j', (userId, expectedChanges) => {
    const group = buildGroup(['Eva', 'Tomas']);

    expect(describeChanges(group, { ...group, ownerId: 'Tomas' }, userId)).toEqual(expectedChanges);
  });

  test('is empty for the owner of a deleted group', () => {
    expect(describeChanges(buildGroup(['Eva', 'Tomas']), null, 'Eva')).toEqual([]);
  });

  test('is empty when the group is first loaded', () => {
    expect(describeChanges(null, buildGroup(['Eva', 'Tomas']), 'Tomas')).toEqual([]);
  });
});

describe('filterCurrentNotices', () => {
  const joined = buildNotice('memberJoined', 'Tomas');

  test('keeps one notice about a member who joined, left and joined again', () => {
    const notices = [joined, buildNotice('memberLeft', 'Tomas'), joined];

    expect(filterCurrentNotices(notices, buildGroup(['Eva', 'Tomas']), TODAY)).toEqual([joined]);
  });

  test('drops the notice of a lost group once the user has another', () => {
    expect(filterCurrentNotices([buildNotice('groupLost', 'Eva')], buildGroup(['Jan', 'Tomas']), TODAY)).toEqual([]);
  });

  test.each([
    ['2027-01-17', 1],
    ['2027-01-18', 0],
  ])('on %s keeps %i notice of 2027-01-11', (today, expectedCount) => {
    expect(filterCurrentNotices([joined], buildGroup(['Eva', 'Tomas']), today)).toHaveLength(expectedCount);
  });
});
