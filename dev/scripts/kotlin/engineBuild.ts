import path from 'node:path';

import { buildIfStale } from './buildCache';
import { compileForJvm, compileOrThrow, LANGUAGE_OPTIONS } from './compiler';
import { getKotlinLibraryPath, KOTLIN_SOURCE_ROOT, listKotlinFiles, PROJECT_ROOT } from './paths';

const JS_OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/engine/js');
const JVM_OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/engine/jvm');

/** Supplies Gson, the JSON parser of the JVM build. */
const GSON_JAR = getKotlinLibraryPath('kotlin-main-kts.jar');

export const ENGINE_JVM_CLASSPATH = [JVM_OUTPUT_DIRECTORY, GSON_JAR];

/** Lists the engine's sources and those of the stand-in's facade for `platform`. */
export function listEngineSources(platform: 'js' | 'jvm'): string[] {
  return listKotlinFiles(
    path.join(KOTLIN_SOURCE_ROOT, 'engine'),
    'test/stand-in/kotlin/common',
    `test/stand-in/kotlin/${platform}`,
  );
}

function reportProgress(platformName: string): void {
  process.stderr.write(`Compiling the Kotlin engine for ${platformName}…\n`);
}

export function buildEngineForJs(): void {
  const sourceFiles = listEngineSources('js');
  buildIfStale(JS_OUTPUT_DIRECTORY, sourceFiles, (outputDirectory, scratchDirectory) => {
    reportProgress('JavaScript');
    const sharedOptions = [
      ...['-libraries', getKotlinLibraryPath('kotlin-stdlib-js.klib')],
      ...['-ir-output-name', 'engine'],
    ];
    compileOrThrow('kotlinc-js', [
      ...sharedOptions,
      ...LANGUAGE_OPTIONS,
      '-Werror',
      '-opt-in=kotlin.js.ExperimentalJsExport',
      ...['-ir-output-dir', scratchDirectory],
      ...sourceFiles,
    ]);
    compileOrThrow('kotlinc-js', [
      ...sharedOptions,
      `-Xinclude=${path.join(scratchDirectory, 'engine.klib')}`,
      ...['-Xir-produce-js', '-Xir-dce', '-Xgenerate-dts'],
      ...['-main', 'noCall', '-target', 'es2015', '-module-kind', 'commonjs'],
      ...['-ir-output-dir', outputDirectory],
    ]);
  });
}

export function buildEngineForJvm(): void {
  const sourceFiles = listEngineSources('jvm');
  buildIfStale(JVM_OUTPUT_DIRECTORY, sourceFiles, (outputDirectory) => {
    reportProgress('the JVM');
    compileForJvm(sourceFiles, [GSON_JAR], outputDirectory);
  });
}
