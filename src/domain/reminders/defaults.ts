import type { Category } from '@/domain/item';

const EXTRA_REMINDER_DAYS_BY_CATEGORY: Partial<Record<Category, number>> = {
  passport: 180,
  id_card: 90,
  driving_licence: 90,
  vehicle_inspection: 30,
};

/** Returns the `extraReminderDays` of a new item: these renewals need an appointment or take weeks. */
export function getDefaultExtraReminderDays(category: Category): number[] {
  const days = EXTRA_REMINDER_DAYS_BY_CATEGORY[category];
  return days === undefined ? [] : [days];
}
