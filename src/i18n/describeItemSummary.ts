import type { IsoDate, Item } from '@/domain/item';
import { getPrice } from '@/domain/money';
import { getNextDueDate } from '@/domain/schedule';
import { isCancelled } from '@/domain/status';

import { describeCycle } from './describeCycle';
import type { Localizer } from './localizer';

/** Returns the text that Share sends. It leaves out the notes, which people write for themselves. */
export function describeItemSummary({ t, formatDate, formatMoney }: Localizer, item: Item, today: IsoDate): string {
  const price = getPrice(item);
  const isDocument = item.kind === 'document';
  const dateText = formatDate(getNextDueDate(item, today), 'long');
  const isActive = !isCancelled(item, today);
  const fields = [
    ['category', t(`common.categories.${item.category}`)],
    ['amount', price && formatMoney(price.amountMinor, price.currency)],
    ['cycle', !isDocument && item.cycle && describeCycle(t, item.cycle, item.cycleInterval)],
    ['status', !isActive && t('common.statuses.cancelled')],
    [isDocument ? 'expiryDate' : 'nextDate', isActive && dateText],
    ['vehiclePlate', item.vehiclePlate],
    ['holderName', item.holderName],
    ['documentNumber', item.documentNumber],
  ] as const;
  const lines = fields.flatMap(([fieldName, value]) =>
    value ? [t('scanner.share.line', { label: t(`common.fields.${fieldName}`), value })] : [],
  );
  return [item.name, ...lines].join('\n');
}
