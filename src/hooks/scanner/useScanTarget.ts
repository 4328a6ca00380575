import { useMemo, useState } from 'react';

import type { Item } from '@/domain/item';
import { listLikelyItems } from '@/domain/scanning/itemMatching';
import { useItems } from '@/hooks/items/useItems';
import { useToday } from '@/hooks/useToday';
import type { ScanDraftContent } from '@/services/scans/scanDraft';

export interface ScanTarget {
  /** Null for a new item. */
  item: Item | null;
  /** The likely items, and the chosen one. */
  offeredItems: Item[];
  hasOtherItems: boolean;
  chooseItem(itemId: string | null): void;
}

/** The item that a scan goes to: `itemId`, or for a shared paper the user's choice, which starts as the likeliest. */
export function useScanTarget(
  { reading, pdf, pages }: ScanDraftContent,
  itemId: string | undefined,
  isShared: boolean,
): ScanTarget {
  const { data: items } = useItems();
  const today = useToday();
  const [chosenItemId, setChosenItemId] = useState<string | null | undefined>(itemId);
  const text = (pdf ? [pdf.name, ...pdf.textLines] : (pages[0]?.textLines ?? [])).join('\n');
  const likelyItems = useMemo(
    () => (isShared && items && reading ? listLikelyItems(items, reading, text, today) : []),
    [isShared, items, reading, text, today],
  );
  const item = (chosenItemId === undefined ? likelyItems[0] : items?.find(({ id }) => id === chosenItemId)) ?? null;
  const offeredItems = item && !likelyItems.includes(item) ? [...likelyItems, item] : likelyItems;
  return { item, offeredItems, hasOtherItems: (items?.length ?? 0) > offeredItems.length, chooseItem: setChosenItemId };
}
