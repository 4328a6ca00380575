import { useEffect, useRef } from 'react';

import { useUserServices } from '@/context/ServicesContext';
import { buildEditPatch } from '@/domain/itemChanges';
import type { ItemPatch } from '@/domain/itemPatch';
import type { StagedPdf } from '@/domain/scanning/types';
import { useToday } from '@/hooks/useToday';

/** `attached`: the PDF is on the item. `staged`: it still needs an item. `abandoned`: the Scanner closed first. */
export type DeliveryOutcome = 'attached' | 'staged' | 'abandoned';

type DeliverScan = (pdf: StagedPdf | null, itemId: string | undefined, patch: ItemPatch) => Promise<DeliveryOutcome>;

/** Returns a function that applies the accepted values to an item and attaches `pdf`, unless it is null. */
export function useScanDelivery(): DeliverScan {
  const { items, attachments, scans } = useUserServices();
  const today = useToday();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return async (pdf, itemId, patch) => {
    // If a sync took the item away during the scan, the PDF starts a new item instead of being lost.
    const item = itemId ? await items.getItem(itemId) : null;
    if (isMounted.current && (!item || item.deleted)) return 'staged';
    try {
      if (!isMounted.current || !item) return 'abandoned';
      // The update goes first because repeating it after a failure changes nothing.
      await items.updateItem(item.id, (currentItem) => buildEditPatch(currentItem, patch, today));
      if (pdf) await attachments.addAttachment(item.id, pdf);
      return 'attached';
    } finally {
      if (pdf) await scans.discardPdf(pdf);
    }
  };
}
