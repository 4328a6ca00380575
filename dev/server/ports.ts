import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Starts `server` on the loopback interface and returns its port. Port 0 selects a free one. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Returns `port`, or any free port for 0. Rejects with EADDRINUSE when `port` is taken. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer();
  const freePort = await listenOnLoopback(server, port);
  await once(server.close(), 'close');
  return freePort;
}
