import type { ItemFields } from '../item';
import { type CatalogueService, getService, resolveService } from './catalogue';

export type MarkedItem = Pick<ItemFields, 'name' | 'category'> &
  Partial<Pick<ItemFields, 'serviceId' | 'providerName' | 'mark'>>;

export type Mark =
  | { type: 'brand'; service: CatalogueService; icon: string }
  /** Without a `service`, a monogram takes a tint from the item's name. */
  | { type: 'monogram'; service: CatalogueService | null; letter: string }
  | { type: 'category' };

function getInitial(name: string): string {
  const [initial = ''] = name.trim().replace(/^the\s+/i, '');
  return initial.toUpperCase();
}

/** Applies the user's choice in `mark`, else takes the service's brand mark, its monogram, or the category's icon. */
export function resolveMark(item: MarkedItem): Mark {
  if (item.mark === 'category') return { type: 'category' };
  const service = getService(item.mark ?? null) ?? resolveService(item);
  // The icon of "Other" says nothing about the item.
  const needsMonogram = !service && item.category === 'other' && item.name.trim() !== '';
  if (item.mark === 'monogram' || needsMonogram) return { type: 'monogram', service, letter: getInitial(item.name) };
  if (!service) return { type: 'category' };
  return service.icon
    ? { type: 'brand', service, icon: service.icon }
    : { type: 'monogram', service, letter: getInitial(service.name) };
}
