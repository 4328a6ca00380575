import { type ReactElement, useState } from 'react';

import { Button, Screen, Text } from '@/components/design-system';
import { LoadedItems } from '@/components/items/LoadedItems';
import { listChecklistEntries, needsNewAddress } from '@/domain/household/tasks';
import type { Item } from '@/domain/item';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';

import { Checklist, useChecklistStart } from './Checklist';
import { ItemPicker } from './ItemPicker';

export function MovingScreen(): ReactElement {
  const { t } = useLocalizer();
  const today = useToday();
  const [isAddingTasks, setIsAddingTasks] = useState(false);
  const checklistStart = useChecklistStart('moving', () => setIsAddingTasks(false));
  const title = t('household.moving.title');

  function renderScreen(items: Item[]): ReactElement {
    const entries = listChecklistEntries(items, 'moving', today);
    const isOpen = entries.some(({ isDone }) => !isDone);
    if (entries.length > 0 && !isAddingTasks) {
      return (
        <Screen title={title}>
          <Checklist kind="moving" entries={entries} />
          <Button
            variant="secondary"
            icon="plus"
            label={t(isOpen ? 'household.moving.addMore' : 'household.moving.again')}
            onPress={() => setIsAddingTasks(true)}
          />
        </Screen>
      );
    }
    const listedItems = new Set(isOpen ? entries.map(({ item }) => item) : []);
    return (
      <ItemPicker
        title={title}
        items={items.filter((item) => !listedItems.has(item))}
        isPreselected={needsNewAddress}
        header={<Text color="body">{t('household.moving.explanation')}</Text>}
        getSubmitLabel={(count) => t('household.moving.start', { count })}
        action={checklistStart}
      />
    );
  }

  return <LoadedItems title={title}>{renderScreen}</LoadedItems>;
}
