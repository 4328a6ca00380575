import { memo, type ReactElement } from 'react';

import type { IsoDate, Item } from '@/domain/item';
import { useLocalizer } from '@/i18n/useLocalizer';

import { describeBadge, describeSubtitle, type Milestone } from './describeItem';
import { ItemRowLayout } from './ItemRowLayout';

export interface ItemRowProps {
  item: Item;
  today: IsoDate;
  milestone?: Milestone;
  onPress: (item: Item) => void;
}

/** An item with its next date and status. It is memoized, so an edit renders only the edited item's row again. */
export const ItemRow = memo(function ItemRow({ item, today, milestone, onPress }: ItemRowProps): ReactElement {
  const localizer = useLocalizer();
  return (
    <ItemRowLayout
      item={item}
      subtitle={describeSubtitle(localizer, item, today, milestone)}
      badge={describeBadge(localizer.t, item, today, milestone)}
      onPress={() => onPress(item)}
    />
  );
});
