import { createContext, useContext } from 'react';

import type { AppServices } from '@/services/createAppServices';
import type { UserServices } from '@/services/session/createUserServices';

export const AppServicesContext = createContext<AppServices | null>(null);
export const UserServicesContext = createContext<UserServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('useAppServices requires an AppServicesContext provider');
  return services;
}

export function useUserServices(): UserServices {
  const services = useContext(UserServicesContext);
  if (!services) throw new Error('useUserServices requires a signed-in user');
  return services;
}
