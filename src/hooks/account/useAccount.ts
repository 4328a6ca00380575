import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DeviceSession } from '@/api/generated';
import { useUserServices } from '@/context/ServicesContext';
import type { AccountService } from '@/services/account/accountService';

export function useAccount(): AccountService {
  return useUserServices().account;
}

/** Reads the list from the server on every mount: an outdated list could hide a device. */
export function useDevices(): UseQueryResult<DeviceSession[]> {
  const { userId, account } = useUserServices();
  return useQuery({ queryKey: ['devices', userId], queryFn: account.listDevices, gcTime: 0, retry: false });
}
