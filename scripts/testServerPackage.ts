// Installs the server as a deployment would, outside the checkout, and checks that it migrates a database and serves.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createSeeder } from '../dev/server/seeder';
import { POETRY_VIRTUAL_ENVIRONMENT } from '../dev/server/serverProcess';
import { startServer } from '../dev/server/startServer';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'foredue-package-'));

function runCommand(command: string, ...commandArguments: string[]): void {
  execFileSync(command, commandArguments, { cwd: temporaryDirectory, stdio: 'inherit' });
}

function buildWheel(): string {
  const outputDirectory = path.join(temporaryDirectory, 'wheel');
  const serverDirectory = path.join(PROJECT_DIRECTORY, 'server');
  runCommand('poetry', '-C', serverDirectory, 'build', '--quiet', '--format=wheel', `--output=${outputDirectory}`);
  return path.join(outputDirectory, ...readdirSync(outputDirectory));
}

async function testInstallation(name: string, requirement: string): Promise<void> {
  const environmentDirectory = path.join(temporaryDirectory, `${name}-environment`);
  runCommand(path.join(POETRY_VIRTUAL_ENVIRONMENT, 'bin', 'python'), '-m', 'venv', environmentDirectory);
  runCommand(path.join(environmentDirectory, 'bin', 'pip'), 'install', '--quiet', '--no-compile', requirement);

  const server = await startServer({ virtualEnvironment: environmentDirectory });
  try {
    // Verifying the address also proves that the mail catalogues are packaged.
    const seeder = createSeeder(server);
    await seeder.createItems(await seeder.signUp(), [{ name: 'Rent' }]);
    console.log(`${name}: migrated a database, sent mail and stored an item`);
  } finally {
    await server.stop();
  }
}

async function testServerPackage(): Promise<void> {
  try {
    await testInstallation('wheel', buildWheel());
    await testInstallation('git', `git+${pathToFileURL(PROJECT_DIRECTORY).href}#subdirectory=server`);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

void testServerPackage();
