import type { IsoDate, Item } from '@/domain/item';
import { getPrice } from '@/domain/prices';
import { getOutstandingDate } from '@/domain/schedule';
import { getEndReason } from '@/domain/status';

import { describeCycle } from './describeCycle';
import type { Localizer } from './localizer';

/** Returns the text that Share sends. It leaves out the notes, which people write for themselves. */
export function describeItemSummary({ t, formatDate, formatMoney }: Localizer, item: Item, today: IsoDate): string {
  const price = getPrice(item, today);
  const isDocument = item.kind === 'document';
  const dueDate = getOutstandingDate(item, today);
  const fields = [
    ['category', t(`common.categories.${item.category}`)],
    ['amount', price && formatMoney(price.amountMinor, price.currency)],
    ['cycle', !isDocument && item.cycle && describeCycle(t, item.cycle, item.cycleInterval)],
    ['status', getEndReason(item, today) === 'cancelled' && t('common.statuses.cancelled')],
    [isDocument ? 'expiryDate' : 'nextDate', dueDate && formatDate(dueDate, 'long')],
    ['vehiclePlate', item.vehiclePlate],
    ['holderName', item.holderName],
    ['documentNumber', item.documentNumber],
  ] as const;
  const lines = fields.flatMap(([fieldName, value]) =>
    value ? [t('scanner.share.line', { label: t(`common.fields.${fieldName}`), value })] : [],
  );
  return [item.name, ...lines].join('\n');
}
