import { applyItemPatch } from '../itemPatch';
import { buildItem } from '../testing/buildItem';
import { buildTask } from '../testing/buildTask';
import { buildCompletionPatch, buildNewTaskPatch, listChecklistEntries, needsNewAddress } from './tasks';

const TODAY = '2027-01-11';
const COMPLETION = { completedBy: 'eva', completedAt: '2027-01-10T10:00:00.000Z' };
const NEW_CARD = { title: 'New card', kind: 'new_card', createdDate: TODAY } as const;

const listProgress = (items) =>
  listChecklistEntries(items, 'new_card', TODAY).map(({ item, isDone }) => [item.name, isDone]);

test('adds no second open task of one kind', () => {
  expect(buildNewTaskPatch(buildItem({ tasks: { a: buildTask(NEW_CARD) } }), 'b', NEW_CARD)).toEqual({});
});

test('adds a second open custom task', () => {
  const item = buildItem({ tasks: { a: buildTask() } });

  expect(Object.keys(applyItemPatch(item, buildNewTaskPatch(item, 'b', buildTask())).tasks)).toEqual(['a', 'b']);
});

test('completing records who and when, and touches no other task', () => {
  const item = buildItem({ tasks: { a: buildTask(), b: buildTask() } });

  expect(buildCompletionPatch(item, ['a'], COMPLETION)).toEqual({ tasks: { a: buildTask(COMPLETION) } });
});

test('completing does not bring back a removed task', () => {
  expect(buildCompletionPatch(buildItem(), ['a'], COMPLETION)).toEqual({ tasks: {} });
});

test('a checklist counts done and open items, by name', () => {
  const items = [
    buildItem({ name: 'Spotify', tasks: { a: buildTask(NEW_CARD) } }),
    buildItem({ name: 'Netflix', tasks: { b: buildTask({ ...NEW_CARD, ...COMPLETION }) } }),
    buildItem({ name: 'Rent', tasks: { c: buildTask() } }),
  ];

  expect(listProgress(items)).toEqual([
    ['Netflix', true],
    ['Spotify', false],
  ]);
});

test("a checklist leaves out the previous card's tasks", () => {
  const oldTask = buildTask({ ...NEW_CARD, createdDate: '2024-01-01', completedAt: '2024-01-02T10:00:00.000Z' });
  const items = [
    buildItem({ name: 'Old', tasks: { a: oldTask } }),
    buildItem({ name: 'New', tasks: { b: buildTask(NEW_CARD) } }),
  ];

  expect(listProgress(items)).toEqual([['New', false]]);
});

test('a checklist keeps its first items when only those added later are open', () => {
  const items = [
    buildItem({ name: 'First', tasks: { a: buildTask({ ...NEW_CARD, ...COMPLETION, createdDate: '2027-01-01' }) } }),
    buildItem({ name: 'Later', tasks: { b: buildTask({ ...NEW_CARD, createdDate: '2027-01-05' }) } }),
  ];

  expect(listProgress(items)).toEqual([
    ['First', true],
    ['Later', false],
  ]);
});

test.each([
  ['2026-12-12', 1],
  ['2026-12-11', 0],
])('a finished checklist whose last tick was on %s has %i entries', (date, expectedCount) => {
  const task = buildTask({ ...NEW_CARD, createdDate: '2026-10-01', completedAt: `${date}T10:00:00.000Z` });
  const item = buildItem({ tasks: { a: task } });

  expect(listProgress([item])).toHaveLength(expectedCount);
});

test('a move concerns utilities but not streaming', () => {
  expect([buildItem({ category: 'utilities' }), buildItem()].map(needsNewAddress)).toEqual([true, false]);
});
