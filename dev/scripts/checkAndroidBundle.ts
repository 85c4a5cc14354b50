import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { FONTS } from '../../contexts/theme';
import { runExpo } from './runExpo';

/**
 * Exports the Android bundle twice. The size limit applies to the plain export, which embeds debug
 * information. The export with a source map omits it, as a release build does, and lists the modules.
 */

type SourceMap = { sources: string[]; sourcesContent: (string | null)[] };
type Metadata = { fileMetadata: { android: { bundle: string } } };
type AssetMap = Record<string, { name: string; type: string }>;

const MAX_BUNDLE_BYTES = 5_500_000;
const LISTED_CONTRIBUTOR_COUNT = 10;

const DEV_SOURCE_PATTERN = /^\/(dev|test|build)\//;
/** The app's icons are in `assets/icons`, so each of these packages is an unused icon set. */
const ICON_SET_PATTERN = /\/(lucide[\w-]*\/|expo-symbols\/|[\w-]*vector-icons\/)/;

const PLAIN_EXPORT_DIRECTORY = 'build/android-bundle/plain';
const MAPPED_EXPORT_DIRECTORY = 'build/android-bundle/mapped';

function readJson<Value>(...pathSegments: string[]): Value {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8')) as Value;
}

/** Returns the path of the Hermes bundle. */
function exportBundle(outputDirectory: string, ...options: string[]): string {
  const exitCode = runExpo([
    'export',
    '-p',
    'android',
    '--output-dir',
    outputDirectory,
    ...options,
  ]);
  if (exitCode !== 0) throw new Error(`expo export failed with exit code ${exitCode}`);
  const { fileMetadata } = readJson<Metadata>(outputDirectory, 'metadata.json');
  return path.join(outputDirectory, fileMetadata.android.bundle);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function getPackageName(sourcePath: string): string {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1] ?? 'knurl';
}

function printLargestContributors({ sources, sourcesContent }: SourceMap): void {
  const sizesByPackage = new Map<string, number>();
  for (const [index, sourcePath] of sources.entries()) {
    const packageName = getPackageName(sourcePath);
    const size = Buffer.byteLength(sourcesContent[index] ?? '');
    sizesByPackage.set(packageName, (sizesByPackage.get(packageName) ?? 0) + size);
  }
  const contributors = [...sizesByPackage].sort(([, first], [, second]) => second - first);
  console.log('Largest contributors, by source size:');
  for (const [packageName, size] of contributors.slice(0, LISTED_CONTRIBUTOR_COUNT)) {
    console.log(`  ${formatMegabytes(size)}  ${packageName}`);
  }
}

function listUnusedFonts(assetMap: AssetMap): string[] {
  const usedFonts: string[] = Object.values(FONTS);
  return Object.values(assetMap)
    .filter(({ name, type }) => ['ttf', 'otf'].includes(type) && !usedFonts.includes(name))
    .map(({ name }) => name);
}

const bundlePath = exportBundle(PLAIN_EXPORT_DIRECTORY);
const bundleBytes = statSync(bundlePath).size;
const mappedBundlePath = exportBundle(MAPPED_EXPORT_DIRECTORY, '--source-maps', '--dump-assetmap');
const sourceMap = readJson<SourceMap>(`${mappedBundlePath}.map`);

console.log(
  `Hermes bundle: ${formatMegabytes(bundleBytes)} (limit ${formatMegabytes(MAX_BUNDLE_BYTES)})`,
);
console.log(`Without debug information: ${formatMegabytes(statSync(mappedBundlePath).size)}`);
printLargestContributors(sourceMap);

const violations = {
  'Bundle over the size limit': bundleBytes < MAX_BUNDLE_BYTES ? [] : [bundlePath],
  'Development code in the bundle': sourceMap.sources.filter((source) =>
    DEV_SOURCE_PATTERN.test(source),
  ),
  'Unused icon set in the bundle': sourceMap.sources.filter((source) =>
    ICON_SET_PATTERN.test(source),
  ),
  'Unused font in the assets': listUnusedFonts(readJson(MAPPED_EXPORT_DIRECTORY, 'assetmap.json')),
};
for (const [description, names] of Object.entries(violations)) {
  if (names.length === 0) continue;
  console.error(`${description}: ${names.join(', ')}`);
  process.exitCode = 1;
}
