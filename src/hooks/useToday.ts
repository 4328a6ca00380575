import { useStore } from 'zustand';

import { useAppServices } from '@/context/ServicesContext';
import type { IsoDate } from '@/domain/item';

/** The phone's local date. The component renders again at midnight. */
export function useToday(): IsoDate {
  return useStore(useAppServices().today.store, (state) => state.today);
}
