import type { Item } from '@/domain/item';
import { useTaskPatches } from '@/hooks/household/useTaskPatches';
import { useItemWriter } from '@/hooks/items/useItemWriter';
import { useAction } from '@/hooks/useAction';

import { useSnackbar } from '../design-system';

/** Returns the press handler of one row. Each row has its own, so a pending save does not drop a tap on another. */
export function useTaskToggle(item: Item, taskIds: string[], isDone: boolean): () => void {
  const { updateItem } = useItemWriter();
  const { buildCompletion } = useTaskPatches();
  const toggle = useAction(
    () => updateItem(item.id, (currentItem) => buildCompletion(currentItem, taskIds, !isDone)),
    useSnackbar(),
  );
  return () => toggle.run();
}
