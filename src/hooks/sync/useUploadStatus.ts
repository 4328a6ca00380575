import { useStore } from 'zustand';

import { useAppServices, useUserServices } from '@/context/ServicesContext';
import type { UploadStatus } from '@/services/attachments/types';

export function useUploadStatus(): UploadStatus {
  return useStore(useUserServices().attachments.store);
}

export function useUnsentSettingCount(): number {
  return useStore(useAppServices().settings.unsentStore, (state) => state.unsentCount);
}
