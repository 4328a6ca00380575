import { useStore } from 'zustand';

import { useAppServices, useUserServices } from '@/context/ServicesContext';

const REPORTED_NAMES = ['settings', 'family'] as const;

interface CorruptValue {
  name: (typeof REPORTED_NAMES)[number];
  dismiss(): Promise<void>;
}

/** The first of this user's stored values that had to be set aside, or null. */
export function useCorruptValue(): CorruptValue | null {
  const { jsonStore } = useAppServices();
  const { userId } = useUserServices();
  const corruptKeys = useStore(jsonStore.store, (state) => state.corruptKeys);
  for (const name of REPORTED_NAMES) {
    // Release 1.0 stored the settings without a user id.
    const key = corruptKeys.find((corruptKey) => corruptKey === name || corruptKey === `${name}:${userId}`);
    if (key) return { name, dismiss: () => jsonStore.deleteCorruptValue(key) };
  }
  return null;
}
