// Usage: npm run build:icons -- [NAME...]
// Adds each named Lucide icon to codePoints.json, and writes a font that holds only that file's icons.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import lucideCodePoints from 'lucide-static/font/codepoints.json';
import subsetFont from 'subset-font';

import currentCodePoints from '../../assets/icons/codePoints.json';
import { FONTS } from '../../contexts/theme';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/icons');
const CODE_POINTS_BY_NAME = new Map(Object.entries(lucideCodePoints));
/** HarfBuzz fails on Lucide's ligature table, which the app does not use. */
const SUBSET_OPTIONS = { targetFormat: 'sfnt', dropTables: ['GSUB'] } as const;

function getCodePoint(iconName: string): number {
  const codePoint = CODE_POINTS_BY_NAME.get(iconName);
  if (codePoint === undefined) throw new Error(`Lucide has no icon named "${iconName}"`);
  return codePoint;
}

async function buildIconFont(iconNames: string[]): Promise<void> {
  const codePoints = Object.fromEntries(iconNames.map((name) => [name, getCodePoint(name)]));
  const font = await subsetFont(
    readFileSync(require.resolve('lucide-static/font/lucide.ttf')),
    String.fromCodePoint(...Object.values(codePoints)),
    SUBSET_OPTIONS,
  );
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${FONTS.icon}.ttf`), font);
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'codePoints.json'),
    `${JSON.stringify(codePoints, null, 2)}\n`,
  );
  copyFileSync(require.resolve('lucide-static/LICENSE'), path.join(OUTPUT_DIRECTORY, 'LICENSE'));
}

void buildIconFont([...Object.keys(currentCodePoints), ...process.argv.slice(2)].sort());
