import type { DatePicker } from '@/platform/datePicker/types';

/** A dialog in which the user accepts the initial date. */
export function createFakeDatePicker(): DatePicker {
  return { presentation: 'dialog', pickDate: (initialDate) => Promise.resolve(initialDate) };
}
