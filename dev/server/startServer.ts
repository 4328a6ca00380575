import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabaseIfMissing, dropDatabase, getDevelopmentDatabaseUrl, replaceDatabaseName } from './database';
import { createMailbox, type Mailbox } from './mailbox';
import { startMailSink } from './mailSink';
import { findFreePort, LOOPBACK_HOST } from './ports';
import {
  buildServerEnvironment,
  runServerCommand,
  startApiProcess,
  stopProcess,
  type ApiProcessOptions,
  type ServerEnvironment,
} from './serverProcess';

export interface TestServer {
  apiUrl: string;
  databaseUrl: string;
  mailSinkUrl: string;
  mailbox: Mailbox;
  /** The API's settings, for running its other commands against the same database. */
  environment: ServerEnvironment;
  /** Kills the API process, as a crash would. The database stays. */
  kill(): Promise<void>;
  /** Starts the API again at the same address, killing it first if it is running. */
  restart(): Promise<void>;
  /** Stops everything and deletes the database and the attachments. */
  stop(): Promise<void>;
}

interface TestServerOptions extends Pick<ApiProcessOptions, 'virtualEnvironment' | 'onOutput'> {
  /** Settings that replace the defaults. */
  environment?: ServerEnvironment;
}

/** Starts the real API on a free port, with a migrated database, an attachment directory and an SMTP sink of its own. */
export async function startServer({ environment: overrides, virtualEnvironment, onOutput }: TestServerOptions = {}): Promise<TestServer> {
  const databaseName = `foredue_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  const attachmentDirectory = await mkdtemp(path.join(tmpdir(), 'foredue-attachments-'));
  const mailSink = await startMailSink();
  const jwtSecret = randomBytes(32).toString('hex');
  const port = await findFreePort();
  const publicUrl = `http://${LOOPBACK_HOST}:${port}`;
  const environment = {
    ...buildServerEnvironment({ databaseUrl, attachmentDirectory, jwtSecret, smtpPort: mailSink.smtpPort, publicUrl }),
    ...overrides,
  };
  const processOptions = { host: LOOPBACK_HOST, port, virtualEnvironment, onOutput };

  async function releaseResources(): Promise<void> {
    mailSink.stop();
    await dropDatabase(databaseUrl);
    await rm(attachmentDirectory, { recursive: true });
  }

  try {
    await runServerCommand('migrate', environment, virtualEnvironment);
    let apiProcess = await startApiProcess(environment, processOptions);
    const kill = (): Promise<void> => stopProcess(apiProcess, 'SIGKILL');
    return {
      apiUrl: `http://${LOOPBACK_HOST}:${processOptions.port}`,
      databaseUrl,
      mailSinkUrl: mailSink.url,
      mailbox: createMailbox(mailSink.url),
      environment,
      kill,
      async restart() {
        await kill();
        apiProcess = await startApiProcess(environment, processOptions);
      },
      async stop() {
        await kill();
        await releaseResources();
      },
    };
  } catch (error) {
    await releaseResources();
    throw error;
  }
}
