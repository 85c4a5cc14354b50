import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildIfStale } from '../../../dev/scripts/kotlin/buildCache';
import { LANGUAGE_OPTIONS, runCompiler } from '../../../dev/scripts/kotlin/compiler';
import { PROJECT_ROOT } from '../../../dev/scripts/kotlin/paths';
import { readText } from './moduleFiles';
import { type CompileError, createPlatformErrorFilter } from './platformErrors';

export const PARTIAL_COMPILE_ROOT = path.join(PROJECT_ROOT, 'build/partial-compile');

/** An error is its position, code and message, then the source line and a line of carets. */
const ERROR_PATTERN = /^(.+\.kt):(\d+):(\d+): error: \[(\w+)\] ([^]*?)\n(.*)\n *\^+$/gm;

function compileSources(outputDirectory: string, sourceFiles: string[]): string {
  buildIfStale(outputDirectory, sourceFiles, (temporaryDirectory) => {
    const { diagnostics } = runCompiler('kotlinc-jvm', [
      ...LANGUAGE_OPTIONS,
      '-Xjdk-release=1.8',
      '-Xrender-internal-diagnostic-names',
      ...sourceFiles,
    ]);
    if (!diagnostics.includes('[UNRESOLVED_IMPORT]')) {
      throw new Error(`kotlinc did not analyse the sources:\n${diagnostics}`);
    }
    writeFileSync(
      path.join(temporaryDirectory, 'diagnostics.txt'),
      diagnostics.replaceAll(PROJECT_ROOT + path.sep, '').replaceAll('\r', ''),
    );
  });
  return readText(outputDirectory, 'diagnostics.txt');
}

function parseErrors(diagnostics: string): CompileError[] {
  const errors = [...diagnostics.matchAll(ERROR_PATTERN)].map(
    ([, filePath, line, column, code, message, sourceLine]) => ({
      filePath,
      line: Number(line),
      column: Number(column),
      code,
      message,
      sourceLine,
    }),
  );
  const reportedCount = diagnostics.match(/^(.+\.kt:\d+:\d+: )?(error|exception): /gm)?.length;
  if (errors.length !== reportedCount) {
    throw new Error(`Parsed ${errors.length} of ${reportedCount} compiler errors`);
  }
  return errors;
}

/**
 * Compiles `sourceFiles` with no Android SDK, and returns the errors that the missing platform
 * classes do not explain. An empty result does not show that the code builds for Android.
 */
export function findCompileErrors(cacheName: string, sourceFiles: string[]): CompileError[] {
  const diagnostics = compileSources(path.join(PARTIAL_COMPILE_ROOT, cacheName), sourceFiles);
  const isPlatformError = createPlatformErrorFilter(sourceFiles);
  return parseErrors(diagnostics).filter((error) => !isPlatformError(error));
}
