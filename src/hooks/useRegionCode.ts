import { useAppServices } from '@/context/ServicesContext';

/** The ISO 3166 code of the phone's region, which may differ from that of its language. */
export function useRegionCode(): string | null {
  return useAppServices().platform.locale.getPreferences().regionCode;
}
