// `npm run -s inspect -- MODE FILE TODAY` prints what the app reads from a file, as JSON.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { isIsoDate } from '@/domain/dates';

import { inspectScan } from './scan';
import { inspectSpreadsheet } from './spreadsheet';
import { inspectStatement } from './statement';
import type { Inspector } from './types';

const INSPECTORS: Record<string, Inspector> = {
  scan: inspectScan,
  spreadsheet: inspectSpreadsheet,
  statement: inspectStatement,
};

async function inspectFile([mode = '', path, today = '']: string[]): Promise<unknown> {
  const inspect = INSPECTORS[mode];
  if (!inspect) throw new Error(`MODE must be one of ${Object.keys(INSPECTORS).join(', ')}, got "${mode}"`);
  if (!path) throw new Error('FILE is missing; usage: inspect MODE FILE TODAY');
  if (!isIsoDate(today)) throw new Error(`TODAY must be a date as YYYY-MM-DD, got "${today}"`);
  // npm runs a script in the project's root and passes the caller's directory in INIT_CWD.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', path));
  return inspect(new Uint8Array(bytes), today);
}

inspectFile(process.argv.slice(2)).then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  },
);
