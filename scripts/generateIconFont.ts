// Writes the subset of MaterialCommunityIcons that src/ names. The whole set is 7,000 names and a 1.3 MB font.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src');
const ICON_SET_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const UI_FILE_PATTERN = /^(components|navigation|screens|theme)\/.*(?<!\.test)\.tsx?$/;

function readIconSetFile(relativePath: string): Buffer {
  return readFileSync(require.resolve(`${ICON_SET_DIRECTORY}/${relativePath}`));
}

function listStringLiterals(): Set<string> {
  const sources = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => UI_FILE_PATTERN.test(filePath))
    .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'));
  return new Set(sources.join('\n').match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
}

async function generateIconFont(): Promise<void> {
  const literals = listStringLiterals();
  const allGlyphs: Record<string, number> = JSON.parse(
    readIconSetFile('glyphmaps/MaterialCommunityIcons.json').toString(),
  );
  const glyphs = Object.fromEntries(Object.entries(allGlyphs).filter(([name]) => literals.has(name)));
  const font = await subsetFont(
    readIconSetFile('Fonts/MaterialCommunityIcons.ttf'),
    String.fromCodePoint(...Object.values(glyphs)),
    { targetFormat: 'sfnt' },
  );
  writeFileSync(path.join(SOURCE_DIRECTORY, 'theme', 'iconGlyphs.json'), `${JSON.stringify(glyphs, null, 2)}\n`);
  writeFileSync(path.join(PROJECT_DIRECTORY, 'assets', 'foredue-icons.ttf'), font);
  console.log(`${Object.keys(glyphs).length} icons, ${font.length} bytes`);
}

void generateIconFont();
