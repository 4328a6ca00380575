import type { ReactElement } from 'react';

import { toIsoDate } from '@/domain/dates';
import { buildTaskRemovalPatch, isOpenTask, listTasks } from '@/domain/household/tasks';
import type { Item, ItemTask } from '@/domain/item';
import { useFamily } from '@/hooks/family/useFamily';
import { useItemWriter } from '@/hooks/items/useItemWriter';
import { useAction } from '@/hooks/useAction';
import { getQualifiedName } from '@/domain/qualifiedName';
import { useLocalizer } from '@/i18n/useLocalizer';

import {
  Column,
  IconButton,
  ListCard,
  ListRow,
  RowFrame,
  Section,
  Text,
  TickCircle,
  useSheets,
  useSnackbar,
} from '../design-system';
import { PersonAvatar } from './PersonAvatar';
import { describeTask } from '../items/describeItemRow';
import { TaskSheet } from './TaskSheet';
import { useBulkUpdate } from './useBulkUpdate';
import { useResponsibleChoice } from './useResponsibleChoice';
import { useTaskToggle } from './useTaskToggle';

/** An item's tasks, and for a shared item the member who is responsible. */
export function TasksSection({ item }: { item: Item }): ReactElement {
  const { t } = useLocalizer();
  const { group } = useFamily();
  const { openSheet } = useSheets();
  const tasks = listTasks(item);
  const addTask = (): void => void openSheet((close) => <TaskSheet item={item} close={close} />);
  const addAction = { label: t('common.add'), accessibilityLabel: t('household.tasks.add'), onPress: addTask };

  return (
    <Section title={t('household.tasks.title')} action={tasks.length > 0 ? addAction : undefined}>
      <ListCard>
        {tasks.length === 0 && (
          <ListRow icon="plus" tint="coral" title={t('household.tasks.add')} trailing={null} onPress={addTask} />
        )}
        {tasks.map(([taskId, task]) => (
          <TaskRow key={taskId} item={item} taskId={taskId} task={task} />
        ))}
        {group && item.visibility === 'family' && <ResponsibleRow item={item} />}
      </ListCard>
    </Section>
  );
}

function TaskRow({ item, taskId, task }: { item: Item; taskId: string; task: ItemTask }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { getMemberName } = useFamily();
  const updateItems = useBulkUpdate();
  const isDone = !isOpenTask(task);
  const toggleTask = useTaskToggle(item, [taskId], isDone);
  const removal = useAction(
    () => updateItems([item], () => buildTaskRemovalPatch([taskId]), t('household.tasks.removed')),
    useSnackbar(),
  );
  const title = describeTask(t, task);

  function describeState(): string | null {
    const userId = isDone ? task.completedBy : item.responsibleUserId;
    const name = item.visibility === 'family' && userId !== null ? getMemberName(userId) : null;
    if (name) return t(isDone ? 'household.tasks.doneBy' : 'household.tasks.isResponsible', { name });
    return task.completedAt && t('household.tasks.doneOn', { date: formatDate(toIsoDate(new Date(task.completedAt))) });
  }
  const stateText = describeState();

  return (
    <RowFrame
      role="checkbox"
      aria-checked={isDone}
      label={[title, stateText].filter(Boolean).join(', ')}
      onPress={toggleTask}
      accessory={
        <IconButton
          variant="plain"
          icon="close"
          color="muted"
          label={t('household.tasks.remove', { title })}
          onPress={removal.run}
        />
      }
    >
      <TickCircle selected={isDone} />
      <Column fill>
        <Text variant="bodyBold">{title}</Text>
        {!!stateText && (
          <Text variant="small" color="muted">
            {stateText}
          </Text>
        )}
      </Column>
    </RowFrame>
  );
}

function ResponsibleRow({ item }: { item: Item }): ReactElement {
  const { t } = useLocalizer();
  const { getMemberName } = useFamily();
  const { updateItem } = useItemWriter();
  const chooseResponsible = useResponsibleChoice();
  // A member who has left is no longer responsible.
  const name = item.responsibleUserId === null ? null : getMemberName(item.responsibleUserId);
  const change = useAction(async () => {
    const responsibleUserId = await chooseResponsible(
      getQualifiedName(item),
      name === null ? null : item.responsibleUserId,
    );
    if (responsibleUserId !== undefined) await updateItem(item.id, { responsibleUserId });
  }, useSnackbar());

  return (
    <ListRow
      icon="account-multiple-outline"
      leading={name === null ? undefined : <PersonAvatar name={name} size={38} />}
      title={t('household.tasks.responsible')}
      value={name ?? t('household.tasks.everyone')}
      onPress={change.run}
    />
  );
}
