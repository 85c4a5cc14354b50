import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getKotlinLibraryPath, KOTLIN_HOME } from './paths';

type CompilerName = 'kotlinc-js' | 'kotlinc-jvm';

/** The Android build uses Kotlin 2.1, so newer language features and APIs must not compile. */
export const LANGUAGE_OPTIONS = [
  '-language-version',
  '2.1',
  '-api-version',
  '2.1',
  '-Xsuppress-version-warnings',
];

/** A compile is too short for the JVM's optimizing compiler to pay off. */
const JAVA_OPTIONS = '-Xmx2g -XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

/** Runs a Kotlin compiler and returns its diagnostics. */
export function runCompiler(compilerName: CompilerName, args: string[]) {
  // An argument file avoids the command-line length limit of Windows.
  const argumentDirectory = mkdtempSync(path.join(tmpdir(), 'knurl-kotlinc-'));
  writeFileSync(
    path.join(argumentDirectory, 'arguments'),
    args.map((arg) => JSON.stringify(arg)).join('\n'),
  );
  const result = spawnSync(`"${path.join(KOTLIN_HOME, 'bin', compilerName)}" @arguments`, {
    shell: true,
    cwd: argumentDirectory,
    encoding: 'utf8',
    env: { ...process.env, JAVA_OPTS: JAVA_OPTIONS },
    maxBuffer: Infinity,
  });
  rmSync(argumentDirectory, { recursive: true });
  return { isSuccessful: result.status === 0, diagnostics: result.stdout + result.stderr };
}

export function compileOrThrow(compilerName: CompilerName, args: string[]): void {
  const { isSuccessful, diagnostics } = runCompiler(compilerName, args);
  if (!isSuccessful) throw new Error(`${compilerName} failed (it requires a JDK):\n${diagnostics}`);
}

/** Compiles `sourceFiles` to class files, treating warnings as errors. */
export function compileForJvm(
  sourceFiles: string[],
  classpath: string[],
  outputDirectory: string,
): void {
  compileOrThrow('kotlinc-jvm', [
    ...LANGUAGE_OPTIONS,
    '-Werror',
    ...['-classpath', classpath.join(path.delimiter)],
    ...['-d', outputDirectory],
    ...sourceFiles,
  ]);
}

/** Runs `mainClass` with the Kotlin standard library and returns its standard output. */
export function runOnJvm(mainClass: string, classpath: string[], standardInput = ''): string {
  const fullClasspath = [getKotlinLibraryPath('kotlin-stdlib.jar'), ...classpath].join(
    path.delimiter,
  );
  const result = spawnSync(
    'java',
    ['-Dfile.encoding=UTF-8', '-Dstdout.encoding=UTF-8', '-cp', fullClasspath, mainClass],
    {
      input: standardInput,
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  if (result.status !== 0)
    throw new Error(`${mainClass} failed:\n${result.stderr || result.error}`);
  return result.stdout;
}
