import { useEffect, useRef } from 'react';

import { useUserServices } from '@/context/ServicesContext';
import type { ScanResult, StagedPdf } from '@/domain/scanning/types';

/** `attached`: the PDF is on the item. `staged`: it still needs an item. `abandoned`: the Scanner closed first. */
export type DeliveryOutcome = 'attached' | 'staged' | 'abandoned';

interface ScanDelivery {
  pickPdf(): Promise<StagedPdf | null>;
  deliverScan(result: ScanResult): Promise<DeliveryOutcome>;
}

/** Attaches a finished PDF to the item and applies its confirmed values. */
export function useScanDelivery(itemId: string | undefined): ScanDelivery {
  const { items, attachments, scans } = useUserServices();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function deliverScan({ pdf, fields }: ScanResult): Promise<DeliveryOutcome> {
    // If a sync took the item away during the scan, the PDF becomes a new document instead of being lost.
    const item = itemId ? await items.getItem(itemId) : null;
    if (isMounted.current && (!item || item.deleted)) return 'staged';
    try {
      if (!isMounted.current || !item) return 'abandoned';
      // The update goes first because repeating it after a failure changes nothing.
      await items.updateItem(item.id, fields);
      await attachments.addAttachment(item.id, pdf);
      return 'attached';
    } finally {
      await scans.discardPdf(pdf);
    }
  }

  return { pickPdf: scans.pickPdf, deliverScan };
}
