import { getCardLabelFields } from './cardNumbers';
import { type Category, DEFAULT_ITEM_FIELDS, getCategoryKind, type ItemFields } from './item';
import type { ItemPatch } from './itemPatch';
import { isRecurring } from './recurrence';

/** These renewals need an appointment or take weeks. */
const EXTRA_REMINDER_DAYS_BY_CATEGORY: Partial<Record<Category, number>> = {
  passport: 180,
  id_card: 90,
  driving_licence: 90,
  visa: 90,
  vehicle_inspection: 30,
  payment_card: 30,
  warranty: 30,
};

const MANUAL_CATEGORIES: readonly Category[] = ['vehicle_inspection', 'vehicle_service', 'vignette'];

export function getDefaultExtraReminderDays(category: Category): number[] {
  const days = EXTRA_REMINDER_DAYS_BY_CATEGORY[category];
  return days === undefined ? [] : [days];
}

/** The extra reminders follow the category until the user has chosen their own. */
export function getCategoryChanges(
  item: Pick<ItemFields, 'category' | 'extraReminderDays'>,
  category: Category,
): Partial<Pick<ItemFields, 'category' | 'extraReminderDays'>> {
  const hasDefaultReminders = item.extraReminderDays.join() === getDefaultExtraReminderDays(item.category).join();
  return { category, ...(hasDefaultReminders && { extraReminderDays: getDefaultExtraReminderDays(category) }) };
}

/** Changes the category of a stored item outside the editor, with the effects that the editor has. */
export function buildCategoryPatch(item: ItemFields, category: Category): ItemPatch {
  return {
    ...getCategoryChanges(item, category),
    ...(category === 'payment_card' && getCardLabelFields({ ...item, category })),
  };
}

export function getDefaultAutoRenew(item: Pick<ItemFields, 'kind' | 'category' | 'cycle'>): boolean {
  return isRecurring(item) && !MANUAL_CATEGORIES.includes(item.category);
}

/** Completes a new item with the defaults of its category. A value of `undefined` takes the default too. */
export function buildItemFields(fields: Partial<ItemFields> & Pick<ItemFields, 'name' | 'nextDate'>): ItemFields {
  const { name, nextDate, category = 'other', kind = getCategoryKind(category), cycle = null } = fields;
  return {
    ...DEFAULT_ITEM_FIELDS,
    name,
    nextDate,
    kind,
    category,
    autoRenew: getDefaultAutoRenew({ kind, category, cycle }),
    extraReminderDays: getDefaultExtraReminderDays(category),
    ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)),
  };
}
