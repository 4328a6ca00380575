import { getAdapter } from 'axios';
import WebSocket from 'ws';

import type { Transport } from '../fakes/network';

/** The in-memory server, or the real one from `startServer`. */
export interface ReachableServer {
  apiUrl: string;
  transport?: Transport;
}

/** Identifies a signed-in session: the seeder's `Account`, or the in-memory server's `account`. */
export interface TestAccount {
  userId: string;
  token: string;
}

const NODE_TRANSPORT: Transport = {
  sendRequest: (request) => getAdapter('http')({ ...request, proxy: false }),
  openSocket(url, handlers) {
    const socket = new WebSocket(url);
    socket.on('open', () => handlers.onOpen());
    socket.on('message', (data) => handlers.onMessage(String(data)));
    socket.on('close', (code, reason) => handlers.onClose(code, String(reason)));
    // `close` follows every error; without a listener Node would throw it.
    socket.on('error', () => undefined);
    return { send: (text) => socket.send(text), close: () => socket.terminate() };
  },
};

export function getTransport(server: ReachableServer): Transport {
  return server.transport ?? NODE_TRANSPORT;
}
