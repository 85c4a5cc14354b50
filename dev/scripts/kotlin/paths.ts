import { readdirSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');
export const KOTLIN_SOURCE_ROOT = path.join(
  PROJECT_ROOT,
  'plugins/input-service/android/src/main/java/app/knurl',
);
export const KOTLIN_HOME = path.dirname(require.resolve('kotlin-compiler/package.json'));

export function getKotlinLibraryPath(fileName: string): string {
  return path.join(KOTLIN_HOME, 'lib', fileName);
}

/** Lists the .kt files under `directories`, which are absolute or relative to the project root. */
export function listKotlinFiles(...directories: string[]): string[] {
  return directories
    .map((directory) => path.resolve(PROJECT_ROOT, directory))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((name) =>
        path.join(directory, name),
      ),
    )
    .filter((filePath) => filePath.endsWith('.kt'))
    .sort();
}
