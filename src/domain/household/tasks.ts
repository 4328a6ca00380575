import { compareDates, getDaysBetween, getLaterDate } from '../dates';
import type { Category, IsoDate, ItemFields, ItemTask } from '../item';
import type { ItemPatch } from '../itemPatch';
import { CONTENT_LIMITS } from '../limits';

export const MAX_TASK_COUNT = CONTENT_LIMITS.tasks.maxProperties;
export const MAX_TASK_TITLE_LENGTH = 200;

/** The kinds of task that are added to many items at once. */
export type ChecklistKind = Extract<ItemTask['kind'], 'new_card' | 'moving'>;

type TaskFields = Pick<ItemFields, 'tasks'>;

export type TaskCompletion = Pick<ItemTask, 'completedBy' | 'completedAt'>;

export interface ChecklistEntry<Entry> {
  item: Entry;
  /** Two phones that start a checklist offline each add a task, and one tick settles both. */
  taskIds: string[];
  isDone: boolean;
}

/** A finished checklist stays on show for this long after its last tick, so that a wrong tick can be taken back. */
const FINISHED_CHECKLIST_DAYS = 30;

/** The providers and authorities of these categories keep a postal address. */
const ADDRESS_CATEGORIES: readonly Category[] = [
  'phone',
  'internet',
  'utilities',
  'rent',
  'insurance',
  'loan',
  'gym',
  'health',
  'education',
  'transport',
  'taxes',
  'membership',
  'donation',
  'news',
  'vehicle_insurance',
  'leasing',
  'vehicle_tax',
  'id_card',
  'driving_licence',
  'vehicle_registration',
  'health_card',
  'visa',
  'payment_card',
];

export function isOpenTask(task: ItemTask): boolean {
  return task.completedAt === null;
}

/** Lists an item's tasks with their ids, oldest first. Ticking one does not move it. */
export function listTasks(item: TaskFields): [taskId: string, task: ItemTask][] {
  return Object.entries(item.tasks).sort(
    ([, first], [, second]) =>
      compareDates(first.createdDate, second.createdDate) || first.title.localeCompare(second.title),
  );
}

export function listOpenTaskIds(item: TaskFields, kind: ItemTask['kind']): string[] {
  return listTasks(item).flatMap(([taskId, task]) => (task.kind === kind && isOpenTask(task) ? taskId : []));
}

/** Adds an open task. An item has at most one open task of each kind other than `custom`. */
export function buildNewTaskPatch(
  item: TaskFields,
  taskId: string,
  task: Pick<ItemTask, 'title' | 'kind' | 'createdDate'>,
): ItemPatch {
  if (task.kind !== 'custom' && listOpenTaskIds(item, task.kind).length > 0) return {};
  return { tasks: { [taskId]: { ...task, completedBy: null, completedAt: null } } };
}

/** Completes the tasks, or reopens them when `completion` is null. A task that was removed meanwhile stays removed. */
export function buildCompletionPatch(
  item: TaskFields,
  taskIds: readonly string[],
  completion: TaskCompletion | null,
): ItemPatch {
  const entries = Object.entries(item.tasks)
    .filter(([taskId]) => taskIds.includes(taskId))
    .map(([taskId, task]) => [taskId, { ...task, completedBy: null, completedAt: null, ...completion }]);
  return { tasks: Object.fromEntries(entries) };
}

export function buildTaskRemovalPatch(taskIds: readonly string[]): ItemPatch {
  return { tasks: Object.fromEntries(taskIds.map((taskId) => [taskId, null])) };
}

export function needsNewAddress(item: Pick<ItemFields, 'category' | 'providerAddress'>): boolean {
  return ADDRESS_CATEGORIES.includes(item.category) || item.providerAddress !== null;
}

/** The day of a task's completion in UTC, or of its creation while it is open. */
function getLastActivityDate({ completedAt, createdDate }: ItemTask): IsoDate {
  return getLaterDate(createdDate, completedAt?.slice(0, 10) ?? createdDate);
}

function findChecklistStartDate(tasks: readonly ItemTask[], today: IsoDate): IsoDate | undefined {
  const listDates = (entries: readonly ItemTask[]): IsoDate[] => entries.map(({ createdDate }) => createdDate).sort();
  const isRecent = tasks.some((task) => getDaysBetween(getLastActivityDate(task), today) <= FINISHED_CHECKLIST_DAYS);
  return listDates(tasks.filter(isOpenTask))[0] ?? (isRecent ? listDates(tasks).at(-1) : undefined);
}

/** Lists the items of the current checklist of `kind`, by name. Tasks of an earlier card or move do not count. */
export function listChecklistEntries<Entry extends TaskFields & Pick<ItemFields, 'name'>>(
  items: readonly Entry[],
  kind: ChecklistKind,
  today: IsoDate,
): ChecklistEntry<Entry>[] {
  const tasksOfKind = items.flatMap((item) => Object.values(item.tasks).filter((task) => task.kind === kind));
  const startDate = findChecklistStartDate(tasksOfKind, today);
  if (startDate === undefined) return [];
  return items
    .map((item) => {
      const tasks = Object.entries(item.tasks).filter(
        ([, task]) => task.kind === kind && getLastActivityDate(task) >= startDate,
      );
      return { item, taskIds: tasks.map(([taskId]) => taskId), isDone: !tasks.some(([, task]) => isOpenTask(task)) };
    })
    .filter(({ taskIds }) => taskIds.length > 0)
    .sort((first, second) => first.item.name.localeCompare(second.item.name));
}
