import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import axios from 'axios';

import { LOOPBACK_HOST } from './ports';
import { waitUntil } from './waitUntil';

export const POETRY_VIRTUAL_ENVIRONMENT = path.join(__dirname, '..', '..', 'server', '.venv');

const UNREACHABLE_RATE_LIMIT = '1000000';

export type ServerEnvironment = Record<string, string>;

interface ServerResources {
  databaseUrl: string;
  attachmentDirectory: string;
  jwtSecret: string;
  smtpPort: number;
  publicUrl: string;
}

export interface ApiProcessOptions {
  host: string;
  port: number;
  /** The directory in which the server is installed. Defaults to the checkout's. */
  virtualEnvironment?: string;
  /** Receives the API's log. */
  onOutput?: (text: string) => void;
}

export function buildServerEnvironment(resources: ServerResources): ServerEnvironment {
  return {
    DATABASE_URL: resources.databaseUrl,
    ATTACHMENT_DIRECTORY: resources.attachmentDirectory,
    JWT_SECRET: resources.jwtSecret,
    PUBLIC_URL: resources.publicUrl,
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(resources.smtpPort),
    SMTP_SECURITY: 'none',
    SMTP_FROM: 'Foredue <no-reply@example.com>',
    CORS_ORIGINS: '*',
    // Several test servers share one cluster's connections.
    DATABASE_POOL_SIZE: '4',
    // Simulated phones sync far more often than real ones.
    RATE_LIMIT_REQUESTS_PER_ACCOUNT: UNREACHABLE_RATE_LIMIT,
    // Every simulated phone has the same IP address.
    RATE_LIMIT_SIGN_IN_PER_IP: UNREACHABLE_RATE_LIMIT,
    RATE_LIMIT_SIGN_UP_PER_IP: UNREACHABLE_RATE_LIMIT,
    RATE_LIMIT_PASSWORD_RESET_PER_IP: UNREACHABLE_RATE_LIMIT,
  };
}

/** Names the interpreter too, because `poetry -C server install` writes a relative path in the script's shebang. */
function getCommand(virtualEnvironment: string): { interpreter: string; script: string } {
  const script = path.join(virtualEnvironment, 'bin', 'foredue');
  if (!existsSync(script)) {
    throw new Error("The server's packages are not installed. Run `poetry -C server install`.");
  }
  return { interpreter: path.join(virtualEnvironment, 'bin', 'python'), script };
}

/** Runs a maintenance command, such as `foredue migrate`, to its end. */
export async function runServerCommand(
  commandName: string,
  environment: ServerEnvironment,
  virtualEnvironment = POETRY_VIRTUAL_ENVIRONMENT,
): Promise<void> {
  const { interpreter, script } = getCommand(virtualEnvironment);
  await promisify(execFile)(interpreter, [script, commandName], { env: { ...process.env, ...environment } });
}

/** Runs a Python file with the server's packages and configuration. */
export async function runServerScript(scriptArguments: string[], environment: ServerEnvironment): Promise<void> {
  const { interpreter } = getCommand(POETRY_VIRTUAL_ENVIRONMENT);
  await promisify(execFile)(interpreter, scriptArguments, { env: { ...process.env, ...environment } });
}

/** Starts the API and resolves when it reports healthy. */
export async function startApiProcess(
  environment: ServerEnvironment,
  { host, port, virtualEnvironment = POETRY_VIRTUAL_ENVIRONMENT, onOutput }: ApiProcessOptions,
): Promise<ChildProcess> {
  const { interpreter, script } = getCommand(virtualEnvironment);
  const child = spawn(interpreter, [script, 'serve', '--host', host, '--port', String(port)], {
    env: { ...process.env, ...environment },
  });
  let outputTail = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      outputTail = (outputTail + text).slice(-4000);
      onOutput?.(text);
    });
  }

  try {
    await waitUntil(`the API on port ${port}`, async () => {
      if (child.exitCode !== null) {
        throw new Error(`The API exited with code ${child.exitCode}:\n${outputTail}`);
      }
      return axios.get(`http://${LOOPBACK_HOST}:${port}/health`, { proxy: false }).catch(() => undefined);
    });
  } catch (error) {
    await stopProcess(child, 'SIGKILL');
    throw error;
  }
  return child;
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill(signal);
    await once(child, 'exit');
  }
}
