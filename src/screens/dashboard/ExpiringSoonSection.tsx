import type { ReactElement } from 'react';

import { ListCard, ListRow, Section } from '@/components/design-system';
import { ItemRow } from '@/components/items/ItemRow';
import { useOpenItem } from '@/components/items/useOpenItem';
import type { ExpiringEntry } from '@/domain/expiringSoon';
import type { IsoDate } from '@/domain/item';
import { useLocalizer } from '@/i18n/useLocalizer';

interface ExpiringSoonSectionProps {
  entries: ExpiringEntry[];
  today: IsoDate;
  onSeeAll: () => void;
}

/** Routine charges fill the card up to the first count; entries that need action extend it up to the second. */
const MIN_ROW_COUNT = 5;
const MAX_ROW_COUNT = 10;

export function ExpiringSoonSection({ entries, today, onSeeAll }: ExpiringSoonSectionProps): ReactElement {
  const { t } = useLocalizer();
  const openItem = useOpenItem();
  const shownEntries = entries
    .slice(0, MAX_ROW_COUNT)
    .filter((entry, index) => entry.needsAction || index < MIN_ROW_COUNT);
  const hiddenCount = entries.length - shownEntries.length;

  return (
    <Section
      title={t('items.dashboard.expiringSoon')}
      action={entries.length > 0 ? { label: t('items.dashboard.seeAll'), onPress: onSeeAll } : undefined}
    >
      <ListCard>
        {entries.length === 0 && (
          <ListRow
            icon="check-circle-outline"
            tint="green"
            title={t('items.dashboard.nothingDueTitle')}
            subtitle={t('items.dashboard.nothingDueMessage')}
          />
        )}
        {shownEntries.map(({ item, reason, date }) => (
          <ItemRow
            key={item.id}
            item={item}
            today={today}
            milestone={reason === 'due' ? undefined : { reason, date }}
            onPress={openItem}
          />
        ))}
        {hiddenCount > 0 && <ListRow title={t('items.dashboard.moreDue', { count: hiddenCount })} onPress={onSeeAll} />}
      </ListCard>
    </Section>
  );
}
