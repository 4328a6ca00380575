import type { ReactElement } from 'react';

import { IconButton, ListCard, ListRow, Section, useSnackbar } from '@/components/design-system';
import { ItemMark } from '@/components/items/ItemMark';
import { getQualifiedName } from '@/domain/qualifiedName';
import { useItems } from '@/hooks/items/useItems';
import { useMutedItems } from '@/hooks/reminders/useMutedItems';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

export function MutedItems(): ReactElement | null {
  const { t } = useLocalizer();
  const { isMuted, setMuted } = useMutedItems();
  const mutedItems = useItems().data?.filter((item) => isMuted(item.id)) ?? [];
  const unmute = useAction((itemId: string) => setMuted(itemId, false), useSnackbar());
  if (mutedItems.length === 0) return null;

  return (
    <Section title={t('reminders.muted')}>
      <ListCard>
        {mutedItems.map((item) => (
          <ListRow
            key={item.id}
            leading={<ItemMark item={item} size={38} />}
            title={getQualifiedName(item)}
            accessory={
              <IconButton
                icon="bell-ring-outline"
                tint="coral"
                label={t('reminders.screen.unmuteItem', { name: getQualifiedName(item) })}
                onPress={() => unmute.run(item.id)}
              />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
