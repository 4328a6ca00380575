import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { listenOnLoopback, LOOPBACK_HOST } from '../../dev/server/ports';

const EXPORT_DIRECTORY = path.join(__dirname, '..', '..', 'dev', 'dist');

/** Serves the preview's production build. */
export async function startPreviewServer(): Promise<{ url: string; stop(): void }> {
  if (!existsSync(EXPORT_DIRECTORY)) {
    throw new Error(`${EXPORT_DIRECTORY} does not exist. Run \`npm run build:preview\`.`);
  }
  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true, dotfiles: true }));
  const port = await listenOnLoopback(server);
  return { url: `http://${LOOPBACK_HOST}:${port}`, stop: () => server.close().closeAllConnections() };
}
