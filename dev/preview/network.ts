import { getAdapter } from 'axios';

import { openWebSocket } from '@/platform/network/webSocket';

import { createFakeNetwork, type FakeNetwork } from '../fakes/network';

/** The browser's own requests and sockets, with the fake's controls. It follows the browser's offline mode too. */
export function createPreviewNetwork(): FakeNetwork {
  const network = createFakeNetwork({ sendRequest: getAdapter('xhr'), openSocket: openWebSocket });
  window.addEventListener('online', () => network.setConnected(true));
  window.addEventListener('offline', () => network.setConnected(false));
  return network;
}
