import type { ItemFields } from '../item';
import { pickContentFields } from './changedFields';

interface CopyUsers {
  /** The id that the user had where the item comes from. */
  sourceUserId: string;
  targetUserId: string;
}

function mapValues<Value>(map: Record<string, Value>, convert: (value: Value) => Value): Record<string, Value> {
  return Object.fromEntries(Object.entries(map).map(([key, value]) => [key, convert(value)]));
}

/** Returns the fields of a private item with the same content. Nobody else can be responsible for it. */
export function buildPrivateCopyFields(item: ItemFields, { sourceUserId, targetUserId }: CopyUsers): ItemFields {
  const mapUserId = (userId: string | null): string | null => (userId === sourceUserId ? targetUserId : userId);
  return {
    ...pickContentFields(item),
    visibility: 'private',
    groupId: null,
    responsibleUserId: null,
    charges: mapValues(item.charges, (charge) => ({ ...charge, recordedBy: mapUserId(charge.recordedBy) })),
    tasks: mapValues(item.tasks, (task) => ({ ...task, completedBy: mapUserId(task.completedBy) })),
  };
}
