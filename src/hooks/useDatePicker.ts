import { useAppServices } from '@/context/ServicesContext';
import type { DatePicker } from '@/platform/datePicker/types';

export function useDatePicker(): DatePicker {
  return useAppServices().platform.datePicker;
}
