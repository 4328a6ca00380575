// Copies the simple-icons paths that the catalogue names. Run `npm run generate:marks` after changing an `icon`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import * as simpleIcons from 'simple-icons';

import { SERVICES } from '../src/domain/catalogue/data';

const OUTPUT_PATH = path.join(__dirname, '..', 'src', 'theme', 'brandIconPaths.json');

const iconsBySlug = new Map(Object.values(simpleIcons).map((icon) => [icon.slug, icon]));

function getIconPath(slug: string): string {
  const icon = iconsBySlug.get(slug);
  if (!icon) throw new Error(`simple-icons has no slug "${slug}"`);
  // The package is CC0, but single icons carry a licence of their own.
  const licenseType = icon.license?.type ?? 'CC0-1.0';
  if (licenseType !== 'CC0-1.0') throw new Error(`icon "${slug}" must be CC0-1.0, got ${licenseType}`);
  return icon.path;
}

const slugs = [...new Set(SERVICES.flatMap(({ icon }) => icon ?? []))].sort();
const pathsBySlug = Object.fromEntries(slugs.map((slug) => [slug, getIconPath(slug)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(pathsBySlug, null, 2)}\n`);
