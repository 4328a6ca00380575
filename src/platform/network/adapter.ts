import { create } from 'axios';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType, type NetworkState } from 'expo-network';

import type { Network } from './types';
import { openWebSocket } from './webSocket';

// `isInternetReachable` is not used: it is false on a local network, where a self-hosted server is reachable.
export function createNetworkAdapter(): Network {
  return {
    isConnected: async () => (await getNetworkStateAsync()).isConnected === true,
    isOnWifi: async () => (await getNetworkStateAsync()).type === NetworkStateType.WIFI,
    addListener(listener) {
      // The system also reports changes that do not matter here, such as signal strength on Android.
      let previousState: NetworkState | null = null;
      const subscription = addNetworkStateListener((state) => {
        if (previousState?.isConnected === state.isConnected && previousState?.type === state.type) return;
        previousState = state;
        listener(state.isConnected === true);
      });
      return () => subscription.remove();
    },
    createHttpClient: () => create(),
    openSocket: openWebSocket,
  };
}
