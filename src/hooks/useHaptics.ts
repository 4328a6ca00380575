import { useAppServices } from '@/context/ServicesContext';
import type { Haptics } from '@/platform/haptics/types';

export function useHaptics(): Haptics {
  return useAppServices().platform.haptics;
}
