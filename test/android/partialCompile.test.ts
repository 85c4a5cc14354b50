import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { KOTLIN_SOURCE_ROOT, listKotlinFiles } from '../../dev/scripts/kotlin/paths';
import { findCompileErrors, PARTIAL_COMPILE_ROOT } from './support/partialCompile';
import { CORRECT_SNIPPET, PLANTED_MISTAKES, wrapSnippet } from './support/plantedMistakes';

const COMPILE_TIMEOUT_MS = 300_000;
const SNIPPET_DIRECTORY = path.join(PARTIAL_COMPILE_ROOT, 'snippets');

const moduleFiles = listKotlinFiles(KOTLIN_SOURCE_ROOT);

test(
  'the Android layer has no compile error but those of the missing SDK',
  () => {
    expect(findCompileErrors('module', moduleFiles)).toEqual([]);
  },
  COMPILE_TIMEOUT_MS,
);

describe('the partial compile', () => {
  const snippets = [CORRECT_SNIPPET, ...PLANTED_MISTAKES.map(({ snippet }) => snippet)];
  let errors;

  function getClassName(snippet) {
    return `Snippet${snippets.indexOf(snippet)}`;
  }

  function writeSnippetFile(snippet) {
    const filePath = path.join(SNIPPET_DIRECTORY, `${getClassName(snippet)}.kt`);
    writeFileSync(filePath, wrapSnippet(getClassName(snippet), snippet));
    return filePath;
  }

  function listErrorCodes(snippet) {
    return errors
      .filter(({ filePath }) => path.basename(filePath, '.kt') === getClassName(snippet))
      .map(({ code }) => code);
  }

  beforeAll(() => {
    mkdirSync(SNIPPET_DIRECTORY, { recursive: true });
    errors = findCompileErrors('planted', [...moduleFiles, ...snippets.map(writeSnippetFile)]);
  }, COMPILE_TIMEOUT_MS);

  test('accepts a correct class', () => {
    expect(listErrorCodes(CORRECT_SNIPPET)).toEqual([]);
  });

  test.each(PLANTED_MISTAKES)('rejects $mistake', ({ snippet, expectedCode }) => {
    expect(listErrorCodes(snippet)).toContain(expectedCode);
  });
});
