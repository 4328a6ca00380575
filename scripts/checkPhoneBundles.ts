// Exports both release bundles, then checks their size, that they hold nothing from dev/, and what launch evaluates.
import assert from 'node:assert/strict';
import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DEMO_LOGINS } from '../dev/demo/household';
import { API_PORT } from '../dev/developmentPorts';
import { isDeferredModule, listLaunchModules } from './launchModules';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const RELEASE_API_URL = 'https://api.example.com';
const MAX_BUNDLE_BYTES = 8_500_000;
/** DM Sans in three weights, and one icon set. */
const MAX_FONT_COUNT = 4;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|scripts|benchmarks)\/|^\/?src\/.*(\/testing\/|\.test\.)/;
const DEVELOPMENT_STRINGS = [
  ...Object.values(DEMO_LOGINS).flatMap(({ email, password }) => [email, password]),
  `:${API_PORT}`,
  'foreduePlatform',
];
// React Native ships no Hermes compiler for Linux on Arm.
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

function exportBundles(apiUrl: string, stdio: 'inherit' | 'pipe'): SpawnSyncReturns<string> {
  const options = ['--platform=ios', '--platform=android', '--source-maps', `--output-dir=${OUTPUT_DIRECTORY}`];
  return spawnSync('npx', ['expo', 'export', ...options, ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'])], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: apiUrl },
    encoding: 'utf8',
    stdio,
  });
}

function readOutputFile(relativePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

function checkBundle(platform: string, { bundle: bundlePath, assets }: ExportMetadata['fileMetadata'][string]): void {
  const bundle = readOutputFile(bundlePath);
  const { sources } = JSON.parse(readOutputFile(`${bundlePath}.map`).toString()) as { sources: string[] };
  const fontCount = new Set(assets.filter(({ ext }) => ext === 'ttf').map((asset) => asset.path)).size;
  console.log(`${platform}: ${bundle.length} bytes, ${sources.length} modules, ${fontCount} fonts`);

  // These two prove that the searches below read the right paths and encoding.
  assert.ok(sources.includes('/src/App.tsx'), `The ${platform} source map does not list /src/App.tsx`);
  assert.ok(bundle.includes(RELEASE_API_URL), `The ${platform} bundle does not hold ${RELEASE_API_URL}`);

  const developmentContent = [
    ...sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    ...DEVELOPMENT_STRINGS.filter((text) => bundle.includes(text)),
  ];
  assert.deepEqual(developmentContent, [], `The ${platform} bundle holds ${developmentContent.join(', ')}`);
  assert.ok(fontCount <= MAX_FONT_COUNT, `${platform} must ship at most ${MAX_FONT_COUNT} fonts, got ${fontCount}`);
  if (CAN_COMPILE_BYTECODE) {
    assert.ok(
      bundle.length <= MAX_BUNDLE_BYTES,
      `The ${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, got ${bundle.length}`,
    );
  } else {
    console.log(`${platform}: the bytecode size was not checked, because this computer has no Hermes compiler`);
  }
}

function checkLaunchModules(): void {
  const chains = listLaunchModules();
  // This proves that the search follows the path alias and reaches the packages.
  assert.ok(
    chains.has('src/screens/dashboard/DashboardScreen.tsx') && chains.has('axios'),
    'The import graph is incomplete',
  );
  const violations = [...chains]
    .filter(([modulePath]) => isDeferredModule(modulePath))
    .map(([, chain]) => chain.join(' > '));
  assert.deepEqual(violations, [], 'Launch must not evaluate these modules; load them with import()');
  console.log(`Launch evaluates ${chains.size} source files and packages, none of them deferred`);
}

checkLaunchModules();
assert.match(
  exportBundles('http://api.example.com', 'pipe').stderr,
  /EXPO_PUBLIC_API_URL must be an https/,
  'A release build must refuse a plain HTTP address',
);
assert.equal(exportBundles(RELEASE_API_URL, 'inherit').status, 0, 'expo export failed');

const { fileMetadata } = JSON.parse(readOutputFile('metadata.json').toString()) as ExportMetadata;
for (const [platform, metadata] of Object.entries(fileMetadata)) {
  checkBundle(platform, metadata);
}
