import { startServer } from '../../dev/server/startServer';
import { startPreviewServer } from './previewServer';

/** Starts the API and the preview, except where the environment already names one. Workers inherit the addresses. */
export default async function startServers(): Promise<() => Promise<void>> {
  const preview = process.env.E2E_PREVIEW_URL ? undefined : await startPreviewServer();
  if (preview) {
    process.env.E2E_PREVIEW_URL = preview.url;
  }

  const server = process.env.E2E_API_URL ? undefined : await startServer();
  if (server) {
    process.env.E2E_API_URL = server.apiUrl;
    process.env.E2E_MAIL_SINK_URL = server.mailSinkUrl;
    process.env.E2E_DATABASE_URL = server.databaseUrl;
  }

  return async () => {
    preview?.stop();
    await server?.stop();
  };
}
