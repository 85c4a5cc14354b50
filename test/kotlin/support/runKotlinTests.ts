import { readdirSync } from 'node:fs';
import path from 'node:path';

import { buildIfStale } from '../../../dev/scripts/kotlin/buildCache';
import { compileForJvm, runOnJvm } from '../../../dev/scripts/kotlin/compiler';
import {
  buildEngineForJvm,
  ENGINE_JVM_CLASSPATH,
  listEngineSources,
} from '../../../dev/scripts/kotlin/engineBuild';
import {
  getKotlinLibraryPath,
  listKotlinFiles,
  PROJECT_ROOT,
} from '../../../dev/scripts/kotlin/paths';

/** `failure` is the stack trace of a failed test, and empty for one that passed. */
type KotlinTestResult = { className: string; name: string; failure: string };

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/engine/tests');
const CLASSPATH = [...ENGINE_JVM_CLASSPATH, getKotlinLibraryPath('kotlin-test.jar')];

/** Lists the compiled classes whose name ends in "Test". */
function listTestClassNames(): string[] {
  return readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\wTest\.class$/.test(filePath))
    .map((filePath) => filePath.replace(/\.class$/, '').replaceAll(path.sep, '.'))
    .sort();
}

function parseResult(line: string): KotlinTestResult {
  const [className = '', name = '', failure = ''] = line.split('\t');
  return { className, name, failure: Buffer.from(failure, 'base64').toString() };
}

/** Compiles test/kotlin against the engine if either has changed, and runs every test on the JVM. */
export function runKotlinTests(): KotlinTestResult[] {
  buildEngineForJvm();
  const testFiles = listKotlinFiles('test/kotlin');
  buildIfStale(OUTPUT_DIRECTORY, [...listEngineSources('jvm'), ...testFiles], (outputDirectory) =>
    compileForJvm(testFiles, CLASSPATH, outputDirectory),
  );
  const classNames = listTestClassNames().join('\n');
  const output = runOnJvm(
    'app.knurl.testing.TestRunnerKt',
    [OUTPUT_DIRECTORY, ...CLASSPATH],
    classNames,
  );
  return output.trimEnd().split(/\r?\n/).map(parseResult);
}
