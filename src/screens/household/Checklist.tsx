import type { ReactElement } from 'react';

import {
  Button,
  Column,
  CompactRow,
  IconButton,
  PagedListCard,
  ProgressBar,
  Row,
  Section,
  TickCircle,
  Touchable,
  useSnackbar,
} from '@/components/design-system';
import { useBulkUpdate } from '@/components/household/useBulkUpdate';
import { useOpenUrl } from '@/components/household/useOpenUrl';
import { useTaskToggle } from '@/components/household/useTaskToggle';
import { describeItemRow } from '@/components/items/describeItemRow';
import { ItemMark } from '@/components/items/ItemMark';
import { useOpenItem } from '@/components/items/useOpenItem';
import { getProviderWebsite, getWebsiteUrl } from '@/domain/household/providerLinks';
import {
  buildTaskRemovalPatch,
  type ChecklistEntry,
  type ChecklistKind,
  listOpenTaskIds,
} from '@/domain/household/tasks';
import type { Item } from '@/domain/item';
import { getQualifiedName } from '@/domain/qualifiedName';
import { useTaskPatches } from '@/hooks/household/useTaskPatches';
import { type Action, useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import type { Translate } from '@/i18n/translator';
import { useLocalizer } from '@/i18n/useLocalizer';
import { sizes } from '@/theme';

export function describeProgress(t: Translate, entries: readonly ChecklistEntry<Item>[]): string {
  return t('household.checklist.progress', {
    doneCount: entries.filter(({ isDone }) => isDone).length,
    count: entries.length,
  });
}

/** Adds the task of `kind` to each of the given items. */
export function useChecklistStart(kind: ChecklistKind, onStarted?: () => void): Action<Item[]> {
  const { t } = useLocalizer();
  const updateItems = useBulkUpdate();
  const { buildAddition } = useTaskPatches();
  const task = { kind, title: t(`household.tasks.kinds.${kind}`) };
  return useAction(async (items: Item[]) => {
    await updateItems(
      items,
      (item) => buildAddition(item, task),
      t('household.checklist.added', { count: items.length }),
    );
    onStarted?.();
  }, useSnackbar());
}

/** The progress of "New card" or "We're moving", with a tick for each item. */
export function Checklist({ kind, entries }: { kind: ChecklistKind; entries: ChecklistEntry<Item>[] }): ReactElement {
  const { t } = useLocalizer();
  const updateItems = useBulkUpdate();
  const openItems = entries.filter(({ isDone }) => !isDone).map(({ item }) => item);
  const progressText = describeProgress(t, entries);
  const removal = useAction(
    () =>
      updateItems(
        openItems,
        (item) => buildTaskRemovalPatch(listOpenTaskIds(item, kind)),
        t('household.checklist.stopped'),
      ),
    useSnackbar(),
  );

  return (
    <Section title={t(`household.tasks.kinds.${kind}`)} figure={progressText}>
      <Column gap="md">
        <ProgressBar
          label={progressText}
          progress={1 - openItems.length / entries.length}
          tint={openItems.length > 0 ? 'coral' : 'green'}
        />
        <PagedListCard rows={entries} renderRow={(entry) => <ChecklistRow key={entry.item.id} entry={entry} />} />
      </Column>
      {openItems.length > 0 && (
        <Button compact variant="text" label={t('household.checklist.stop')} onPress={removal.run} />
      )}
    </Section>
  );
}

function ChecklistRow({ entry: { item, taskIds, isDone } }: { entry: ChecklistEntry<Item> }): ReactElement {
  const localizer = useLocalizer();
  const openItem = useOpenItem();
  const openUrl = useOpenUrl();
  const toggleTask = useTaskToggle(item, taskIds, isDone);
  const { dateText } = describeItemRow(localizer, item, useToday());
  const url = isDone ? null : getWebsiteUrl(getProviderWebsite(item) ?? '');
  return (
    <CompactRow
      leading={<ItemMark item={item} />}
      title={item.name}
      subtitle={[item.vehiclePlate ?? item.holderName, dateText].filter(Boolean).join(' · ')}
      onPress={() => openItem(item)}
      accessory={
        <Row>
          {!!url && (
            <IconButton
              variant="plain"
              color="primary"
              icon="open-in-new"
              label={localizer.t('household.provider.open', { name: item.name })}
              onPress={() => openUrl(url)}
            />
          )}
          <Touchable
            role="checkbox"
            aria-checked={isDone}
            label={getQualifiedName(item)}
            onPress={toggleTask}
            style={{
              width: sizes.touchTarget,
              height: sizes.touchTarget,
              alignItems: 'center',
              justifyContent: 'center',
            }}
          >
            <TickCircle selected={isDone} />
          </Touchable>
        </Row>
      }
    />
  );
}
