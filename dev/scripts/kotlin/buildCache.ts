import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { KOTLIN_HOME } from './paths';

const HASH_FILE_NAME = 'sources.sha256';

/** The compiler's version and these scripts, which hold its options, are inputs of every build. */
const TOOLCHAIN_FILES = [
  path.join(KOTLIN_HOME, 'build.txt'),
  ...readdirSync(__dirname).map((name) => path.join(__dirname, name)),
];

function hashFiles(filePaths: string[]): string {
  const hash = createHash('sha256');
  for (const filePath of filePaths)
    hash.update(path.basename(filePath)).update(readFileSync(filePath));
  return hash.digest('hex');
}

/** Overwrites in place, so that a running bundler never sees a file disappear and return. */
function mirrorDirectory(sourceDirectory: string, outputDirectory: string): void {
  cpSync(sourceDirectory, outputDirectory, { recursive: true });
  for (const name of readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })) {
    if (existsSync(path.join(sourceDirectory, name))) continue;
    rmSync(path.join(outputDirectory, name), { recursive: true, force: true });
  }
}

/**
 * Calls `build` with temporary directories if `sourceFiles` changed since the last build, and moves
 * the result to `outputDirectory`. A failed build leaves the previous output untouched.
 */
export function buildIfStale(
  outputDirectory: string,
  sourceFiles: string[],
  build: (resultDirectory: string, scratchDirectory: string) => void,
): void {
  const hashPath = path.join(outputDirectory, HASH_FILE_NAME);
  const sourceHash = hashFiles([...TOOLCHAIN_FILES, ...sourceFiles]);
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === sourceHash) return;

  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'knurl-build-'));
  try {
    const resultDirectory = path.join(temporaryDirectory, 'result');
    mkdirSync(resultDirectory);
    build(resultDirectory, path.join(temporaryDirectory, 'scratch'));
    mirrorDirectory(resultDirectory, outputDirectory);
    writeFileSync(hashPath, sourceHash);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
