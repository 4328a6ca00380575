import type { ReactElement } from 'react';

import type { Item } from '@/domain/item';

import { CompactRow, type CompactRowProps } from '../design-system';
import { ItemMark } from '../items/ItemMark';

interface AmountRowProps extends Pick<CompactRowProps, 'subtitle' | 'value' | 'caption' | 'badge'> {
  item: Item;
  onPress: (item: Item) => void;
}

/** An item with an amount or a date other than its own next one. */
export function AmountRow({ item, onPress, ...props }: AmountRowProps): ReactElement {
  return <CompactRow {...props} leading={<ItemMark item={item} />} title={item.name} onPress={() => onPress(item)} />;
}
