import { useAppServices } from '@/context/ServicesContext';
import type { Ids } from '@/platform/ids/types';

export function useIds(): Ids {
  return useAppServices().platform.ids;
}
