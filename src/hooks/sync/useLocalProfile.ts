import { useAppServices } from '@/context/ServicesContext';

interface LocalProfileActions {
  openLocalProfile(): Promise<void>;
  eraseLocalProfile(): Promise<void>;
}

export function useLocalProfile(): LocalProfileActions {
  const { session } = useAppServices();
  return { openLocalProfile: session.startLocalSession, eraseLocalProfile: () => session.endSession('signedOut') };
}
