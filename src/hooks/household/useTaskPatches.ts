import { useAppServices } from '@/context/ServicesContext';
import { buildCompletionPatch, buildNewTaskPatch } from '@/domain/household/tasks';
import type { Item, ItemTask } from '@/domain/item';
import type { ItemPatch } from '@/domain/itemPatch';

import { useRecordContext } from '../items/useRecordContext';

interface TaskPatches {
  buildAddition: (item: Item, task: Pick<ItemTask, 'title' | 'kind'>) => ItemPatch;
  buildCompletion: (item: Item, taskIds: string[], isDone: boolean) => ItemPatch;
}

/** Supplies the id, the date and the user that a task's patches record. */
export function useTaskPatches(): TaskPatches {
  const { clock, ids } = useAppServices().platform;
  const { today, userId } = useRecordContext();
  return {
    buildAddition: (item, task) => buildNewTaskPatch(item, ids.createId(), { ...task, createdDate: today }),
    buildCompletion(item, taskIds, isDone) {
      const completion = { completedBy: userId, completedAt: new Date(clock.getTime()).toISOString() };
      return buildCompletionPatch(item, taskIds, isDone ? completion : null);
    },
  };
}
