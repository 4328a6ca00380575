import { type Category, DEFAULT_ITEM_FIELDS, getCategoryKind, type ItemFields } from './item';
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
