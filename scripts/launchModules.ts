import path from 'node:path';

import { buildSync } from 'esbuild';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const ENTRY_POINT = 'index.ts';

/** The libraries for PDFs, ZIP files, tables, XML, text encodings, calendar files and scanning. */
const DEFERRED_PACKAGES = [
  '@cantoo/pdf-lib',
  '@exodus/bytes',
  'expo-image-manipulator',
  'expo-pdf-text-extract',
  'expo-print',
  'expo-text-extractor',
  'fflate',
  'mrz',
  'papaparse',
  'react-native-document-scanner-plugin',
  'react-native-pdf-renderer',
  'saxen',
];
/** Every screen except those that launch can show. */
const DEFERRED_SCREEN_PATTERN = /^src\/screens\/(?!dashboard\/|failure\/)/;
/** The app's own readers of scans and statements, and its writer of calendar files. */
const DEFERRED_SOURCE_PATTERN =
  /^src\/(domain\/(scanning\/reading|statements\/(readers|detection))\/|.*\/calendarFile\.ts$)/;

export function isDeferredModule(modulePath: string): boolean {
  return (
    DEFERRED_SCREEN_PATTERN.test(modulePath) ||
    DEFERRED_SOURCE_PATTERN.test(modulePath) ||
    DEFERRED_PACKAGES.some((name) => modulePath === name || modulePath.startsWith(`${name}/`))
  );
}

/**
 * Returns each source file and package that evaluating the entry point evaluates, with the chain of files that imports
 * it. It follows `import` statements, and neither `import()` nor the `require` calls of the navigators.
 */
export function listLaunchModules(): Map<string, string[]> {
  const { inputs } = buildSync({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [ENTRY_POINT],
    bundle: true,
    packages: 'external',
    loader: { '.png': 'empty', '.ttf': 'empty' },
    metafile: true,
    write: false,
  }).metafile;

  const chains = new Map([[ENTRY_POINT, [ENTRY_POINT]]]);
  for (const [modulePath, chain] of chains) {
    for (const { kind, path: importedPath } of inputs[modulePath]?.imports ?? []) {
      if (kind === 'import-statement' && !chains.has(importedPath)) chains.set(importedPath, [...chain, importedPath]);
    }
  }
  return chains;
}
