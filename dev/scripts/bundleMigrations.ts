// Copies drizzle-kit's SQL files into one JSON array, because the app cannot read files from its bundle.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const MIGRATION_DIRECTORY = 'src/database/migrations';

const scripts = readdirSync(MIGRATION_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) => readFileSync(path.join(MIGRATION_DIRECTORY, fileName), 'utf8'));

writeFileSync(path.join(MIGRATION_DIRECTORY, 'scripts.json'), `${JSON.stringify(scripts, null, 2)}\n`);
