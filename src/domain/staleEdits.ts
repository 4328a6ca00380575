import isEqual from 'fast-deep-equal';

import type { ItemFields } from './item';
import { isMapFieldName, type ItemPatch } from './itemPatch';

/** An entered amount has another meaning once one of these has changed. */
const PRICE_BASIS_FIELD_NAMES = ['cycle', 'cycleInterval', 'currency'] as const;

export class StaleEditError extends Error {
  readonly code = 'item_changed';
  override readonly name = 'StaleEditError';
}

function isOverwritten(shownValue: unknown, currentValue: unknown, newValue: unknown): boolean {
  return !isEqual(shownValue, currentValue) && !isEqual(currentValue ?? null, newValue);
}

/** Returns whether `patch`, entered while the user saw `shown`, conflicts with a change that `current` has had since. */
export function isStaleEdit(shown: ItemFields, current: ItemFields, patch: ItemPatch): boolean {
  const hasAmounts = patch.charges !== undefined || patch.priceChanges !== undefined;
  if (hasAmounts && PRICE_BASIS_FIELD_NAMES.some((name) => shown[name] !== current[name])) return true;
  return (Object.keys(patch) as (keyof ItemFields)[]).some((name) =>
    isMapFieldName(name)
      ? Object.entries(patch[name] ?? {}).some(([key, value]) =>
          isOverwritten(shown[name][key], current[name][key], value),
        )
      : patch[name] !== undefined && isOverwritten(shown[name], current[name], patch[name]),
  );
}
