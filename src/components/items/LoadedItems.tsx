import type { ReactElement } from 'react';

import type { Item } from '@/domain/item';
import { useItems } from '@/hooks/items/useItems';

import { LoadErrorState, LoadingState, Screen } from '../design-system';

interface LoadedItemsProps {
  title?: string;
  /** Returns the whole screen. */
  children: (items: Item[]) => ReactElement;
}

/** Shows the loading and error states of a screen that needs every item. */
export function LoadedItems({ title, children }: LoadedItemsProps): ReactElement {
  const { data: items, isError, refetch } = useItems();
  if (items && !isError) return children(items);
  return <Screen title={title}>{isError ? <LoadErrorState onRetry={refetch} /> : <LoadingState />}</Screen>;
}
