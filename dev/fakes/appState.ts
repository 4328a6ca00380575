import type { AppState, AppStatus } from '@/platform/appState/types';

export interface FakeAppState extends AppState {
  setStatus(status: AppStatus): void;
}

export function createFakeAppState(): FakeAppState {
  const listeners = new Set<(status: AppStatus) => void>();
  let currentStatus: AppStatus = 'active';
  return {
    getStatus: () => currentStatus,
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setStatus(status) {
      currentStatus = status;
      [...listeners].forEach((listener) => listener(status));
    },
  };
}
