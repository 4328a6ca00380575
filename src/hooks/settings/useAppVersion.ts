import { useAppServices } from '@/context/ServicesContext';

export function useAppVersion(): string {
  return useAppServices().platform.device.appVersion;
}
