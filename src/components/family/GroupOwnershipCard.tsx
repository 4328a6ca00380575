import type { ReactElement } from 'react';

import { CompactRow, type CompactRowProps, IconTile, ListCard } from '@/components/design-system';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Stands for the group in the contents of a hand-over. */
export function GroupOwnershipCard(props: Pick<CompactRowProps, 'checked' | 'onPress'>): ReactElement {
  const { t } = useLocalizer();
  return (
    <ListCard>
      <CompactRow
        leading={<IconTile icon="crown-outline" tint="amber" size={38} />}
        title={t('family.handover.group')}
        subtitle={t('family.handover.groupHint')}
        {...props}
      />
    </ListCard>
  );
}
