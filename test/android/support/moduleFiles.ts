import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  KOTLIN_SOURCE_ROOT,
  listKotlinFiles,
  PROJECT_ROOT,
} from '../../../dev/scripts/kotlin/paths';

export const MODULE_ROOT = path.join(PROJECT_ROOT, 'plugins/input-service');
export const MODULE_MANIFEST_PATH = path.join(MODULE_ROOT, 'android/src/main/AndroidManifest.xml');
const RESOURCE_ROOT = path.join(MODULE_ROOT, 'android/src/main/res');

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.resolve(PROJECT_ROOT, ...pathSegments), 'utf8');
}

/** `relativePath` starts below the package `app.knurl`. */
export function readKotlinFile(relativePath: string): string {
  return readText(KOTLIN_SOURCE_ROOT, relativePath);
}

export function readKotlinSources(directory = KOTLIN_SOURCE_ROOT): string[] {
  return listKotlinFiles(directory).map((filePath) => readText(filePath));
}

export function listResourceFiles(): string[] {
  return readdirSync(RESOURCE_ROOT, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.xml'))
    .map((name) => path.join(RESOURCE_ROOT, name));
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}
