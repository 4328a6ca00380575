import { AppState as NativeAppState, type AppStateStatus } from 'react-native';

import type { AppState, AppStatus } from './types';

function toAppStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createAppStateAdapter(): AppState {
  return {
    getStatus: () => toAppStatus(NativeAppState.currentState),
    addListener(listener) {
      const subscription = NativeAppState.addEventListener('change', (status) => listener(toAppStatus(status)));
      return () => subscription.remove();
    },
  };
}
