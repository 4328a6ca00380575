import { create } from 'axios';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { Network } from './types';
import { openWebSocket } from './webSocket';

function addListener(listener: (isConnected: boolean) => void): () => void {
  let previousState: NetworkState | null = null;

  // The system also reports changes that do not matter here, such as signal strength on Android.
  function reportChange(state: NetworkState): void {
    if (previousState?.isConnected === state.isConnected && previousState?.type === state.type) return;
    previousState = state;
    listener(state.isConnected === true);
  }

  const subscriptions = [
    addNetworkStateListener(reportChange),
    // Android reports no connection while it blocks a background app's network, and no event when the block ends.
    AppState.addEventListener('change', (status) => {
      if (status === 'active') void getNetworkStateAsync().then(reportChange);
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

// `isInternetReachable` is not used: it is false on a local network, where a self-hosted server is reachable.
export function createNetworkAdapter(): Network {
  return {
    isConnected: async () => (await getNetworkStateAsync()).isConnected === true,
    isOnWifi: async () => (await getNetworkStateAsync()).type === NetworkStateType.WIFI,
    addListener,
    createHttpClient: () => create(),
    openSocket: openWebSocket,
  };
}
