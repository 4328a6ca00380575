import { type ReactElement, useState } from 'react';

import { useLocalizer } from '@/i18n/useLocalizer';

import { ListCard } from './Card';
import { Icon } from './Icon';
import { RowFrame } from './RowFrame';
import { Text } from './Text';

interface PagedListCardProps<Row> {
  rows: readonly Row[];
  /** Returns an element with a key. */
  renderRow: (row: Row) => ReactElement;
  initialCount?: number;
}

const PAGE_SIZE = 30;

/** A `ListCard` inside a scroll view, which renders a long list one page at a time. */
export function PagedListCard<Row>({
  rows,
  renderRow,
  initialCount = PAGE_SIZE,
}: PagedListCardProps<Row>): ReactElement {
  const { t } = useLocalizer();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  // The button would take the room of a single hidden row.
  const hiddenCount = rows.length > visibleCount + 1 ? rows.length - visibleCount : 0;
  const label = t('common.showMore', { count: Math.min(PAGE_SIZE, hiddenCount) });
  return (
    <ListCard>
      {rows.slice(0, rows.length - hiddenCount).map((row) => renderRow(row))}
      {hiddenCount > 0 && (
        <RowFrame label={label} onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}>
          <Text variant="smallBold" color="primary" style={{ flex: 1 }}>
            {label}
          </Text>
          <Icon name="chevron-down" size={20} color="primary" />
        </RowFrame>
      )}
    </ListCard>
  );
}
