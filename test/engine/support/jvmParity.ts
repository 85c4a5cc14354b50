import { runOnJvm } from '../../../dev/scripts/kotlin/compiler';
import { ENGINE_JVM_CLASSPATH } from '../../../dev/scripts/kotlin/engineBuild';

const transcriptLines = [];

export function recordExchange(commandJson, effectsJson) {
  transcriptLines.push(commandJson, effectsJson);
}

// Repeats every command of the importing test file on the JVM build, which must give equal effects.
afterAll(() => {
  const output = runOnJvm(
    'app.knurl.standin.TranscriptCheckKt',
    ENGINE_JVM_CLASSPATH,
    transcriptLines.join('\n'),
  );
  expect(Number(output)).toBe(transcriptLines.length / 2);
});
