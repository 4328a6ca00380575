// `npm run dev`: the API with a demo household, the SMTP sink, Metro for a phone and the browser preview.
import { spawn, type ChildProcess } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import axios from 'axios';

import { DEMO_LOGINS, seedHousehold } from './demo/household';
import { buildDemoStatement } from './demo/statement';
import { API_PORT, METRO_PORT, PREVIEW_PORT } from './developmentPorts';
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl, queryDatabase } from './server/database';
import { createMailbox } from './server/mailbox';
import { startMailSink } from './server/mailSink';
import { findFreePort, LOOPBACK_HOST } from './server/ports';
import { getDateFromToday } from './server/relativeDates';
import { publishEvents } from './server/publishEvents';
import { createSeeder } from './server/seeder';
import {
  buildServerEnvironment,
  runServerCommand,
  runServerScript,
  type ServerEnvironment,
  startApiProcess,
  stopProcess,
} from './server/serverProcess';
import { waitUntil } from './server/waitUntil';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const ATTACHMENT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache', 'attachments');
const DEMO_STATEMENT_PATH = path.join(PROJECT_DIRECTORY, '.cache', 'demo-statement.csv');
// Constant, so that sessions survive a restart.
const JWT_SECRET = 'development-only-secret-0123456789abcdef';

const childProcesses: ChildProcess[] = [];
let isReady = false;
let isStopping = false;

async function stopAll(exitCode: number, message?: string): Promise<void> {
  if (isStopping) {
    return;
  }
  isStopping = true;
  if (message) {
    console.error(message);
  }
  await Promise.all(childProcesses.map((child) => stopProcess(child, 'SIGTERM')));
  process.exit(exitCode);
}

function superviseProcess(name: string, child: ChildProcess): void {
  childProcesses.push(child);
  child.on('exit', (code) => void stopAll(code ?? 0, code ? `${name} exited with code ${code}.` : undefined));
}

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress ?? LOOPBACK_HOST;
}

async function assertPortsAreFree(): Promise<void> {
  for (const port of [API_PORT, METRO_PORT, PREVIEW_PORT]) {
    await findFreePort(port).catch(() => {
      throw new Error(`Port ${port} is in use. Stop the program that listens on it.`);
    });
  }
}

async function startBackend(publicUrl: string): Promise<ServerEnvironment> {
  const databaseUrl = getDevelopmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await mkdir(ATTACHMENT_DIRECTORY, { recursive: true });

  const mailSink = await startMailSink(({ to, subject, text }) => {
    // The demo household's own mail arrives earlier.
    if (isReady) {
      console.log(`\nMail to ${to}: ${subject}\n${text}`);
    }
  });
  const environment = buildServerEnvironment({
    databaseUrl,
    attachmentDirectory: ATTACHMENT_DIRECTORY,
    jwtSecret: JWT_SECRET,
    smtpPort: mailSink.smtpPort,
    publicUrl,
  });
  await runServerCommand('migrate', environment);
  // A line for each request would scroll the mailed codes out of sight.
  const onOutput = (text: string): boolean => process.stdout.write(text.replace(/^INFO:.*\n/gm, ''));
  // All interfaces, so that a phone can connect.
  superviseProcess('The API', await startApiProcess(environment, { host: '0.0.0.0', port: API_PORT, onOutput }));

  const users = await queryDatabase(databaseUrl, 'SELECT 1 FROM app_user LIMIT 1');
  if (users.length === 0) {
    const apiUrl = `http://${LOOPBACK_HOST}:${API_PORT}`;
    const seeder = createSeeder({ apiUrl, mailbox: createMailbox(mailSink.url) });
    const { owner, member } = await seedHousehold(seeder, DEMO_LOGINS);
    await publishEvents(owner);
    await publishEvents(member);
  }
  return environment;
}

async function startMetro(name: string, port: number, expoArguments: string[], environment: object): Promise<void> {
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', ...expoArguments, `--port=${port}`],
    {
      cwd: PROJECT_DIRECTORY,
      env: { EXPO_OFFLINE: '1', BROWSER: 'none', ...process.env, ...environment },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  // Through a pipe, Expo does not offer keyboard commands and Expo Go, neither of which works here.
  child.stdout.pipe(process.stdout);
  superviseProcess(name, child);
  const statusUrl = `http://localhost:${port}/status`;
  await waitUntil(name, () => axios.get(statusUrl, { proxy: false }).catch(() => undefined), 120_000);
}

async function startAll(): Promise<void> {
  await assertPortsAreFree();
  await mkdir(path.dirname(DEMO_STATEMENT_PATH), { recursive: true });
  await writeFile(DEMO_STATEMENT_PATH, buildDemoStatement(getDateFromToday(0)));
  const lanHost = getLanHost();
  const apiUrl = `http://${lanHost}:${API_PORT}`;
  const environment = await startBackend(apiUrl);
  await Promise.all([
    startMetro('Metro', METRO_PORT, ['--dev-client'], { EXPO_PUBLIC_API_URL: apiUrl }),
    startMetro('The preview', PREVIEW_PORT, ['dev', '--web'], {}),
  ]);

  isReady = true;
  const { owner, member } = DEMO_LOGINS;
  console.log(`
Foredue is running. Ctrl-C stops it.

  Browser preview    http://localhost:${PREVIEW_PORT}
  Development build  http://${lanHost}:${METRO_PORT}
  API                ${apiUrl}
  Test logins        ${owner.email} or ${member.email}, password ${owner.password}
  Demo statement     ${DEMO_STATEMENT_PATH}

Mail that the server sends is printed here, starting with ${member.email}'s reminders.
`);
  await runServerScript([path.join(__dirname, 'server', 'queue_demo_mail.py'), member.email], environment);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => void stopAll(0));
}
startAll().catch((error: Error) => stopAll(1, error.message));
