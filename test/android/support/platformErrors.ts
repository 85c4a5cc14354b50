import { findCaptures, readText } from './moduleFiles';

export type CompileError = {
  filePath: string;
  line: number;
  column: number;
  code: string;
  message: string;
  sourceLine: string;
};

const PLATFORM_IMPORT_PATTERN =
  /^import (android|androidx|com\.facebook|expo|org\.json|app\.knurl\.android\.R)\b/;

/** How the compiler prints a type that it could not resolve. */
const MISSING_TYPE = '???';

/** What fails after an expression of unknown type. */
const INFERENCE_CODES = [
  'CANNOT_INFER_IT_PARAMETER_TYPE',
  'CANNOT_INFER_PARAMETER_TYPE',
  'CANNOT_INFER_VALUE_PARAMETER_TYPE',
  'INAPPLICABLE_CANDIDATE',
  'ITERATOR_AMBIGUITY',
  'UNRESOLVED_REFERENCE_WRONG_RECEIVER',
];

/**
 * On an unknown receiver the compiler picks any standard extension of the same name: `or` makes it
 * a BigInteger, `get` a MatchGroup and `root` a File. A failed smart cast leaves Any.
 */
const GUESSED_TYPE_PATTERN = /BigInteger|MatchGroup|File\.root|(of type|actual) '(File|Any)'/;

function listImportedNames(importLines: string[]): string[] {
  return importLines.flatMap((line) => findCaptures(line, /^import .*\b(\w+)$/g));
}

function listPlatformNames(source: string): string[] {
  return listImportedNames(source.split('\n').filter((line) => PLATFORM_IMPORT_PATTERN.test(line)));
}

/** Lists the top-level classes of `source` whose superclass is a platform class. */
function listPlatformSubclasses(source: string): string[] {
  const platformNames = listPlatformNames(source);
  return [...source.matchAll(/^(?:\w+ )?class (\w+)[^{]*? : (\w+)[\w.]*\(/gm)]
    .filter(([, , superclassName]) => platformNames.includes(superclassName))
    .map(([, className]) => className);
}

/** Whether `this` can be a platform object in `source`, so that its members need no qualifier. */
function hasPlatformReceiver(source: string): boolean {
  const platformNames = listPlatformNames(source);
  const extendedNames = findCaptures(source, /\bfun (?:<.*> )?(\w+)\.\w+\(/g);
  return (
    listPlatformSubclasses(source).length > 0 ||
    extendedNames.some((name) => platformNames.includes(name))
  );
}

/** Returns ["a", "b"] for an error at the `c` of `a.b.c`. An expression gives an empty string. */
function listQualifiers({ sourceLine, column }: CompileError): string[] {
  const [qualifiedPrefix] = sourceLine.slice(0, column - 1).match(/[\w.]*$/);
  return qualifiedPrefix.split('.').slice(0, -1);
}

/** Returns a predicate for the errors that stem from the missing Android and Expo classes. */
export function createPlatformErrorFilter(sourceFiles: string[]): (error: CompileError) => boolean {
  const sources = sourceFiles.map((filePath) => readText(filePath));
  const allSources = sources.join('\n');
  const platformSubclasses = new Set(sources.flatMap(listPlatformSubclasses));
  const ownTypeNames = new Set(
    findCaptures(allSources, /^(?:\w+ )*(?:class|interface|object) (\w+)/gm),
  );
  const importableNames = new Set([
    ...ownTypeNames,
    ...findCaptures(allSources, /^(?!private)(?:\w+ )*(?:fun|val) (?:<.*> )?(\w+)/gm),
    ...listImportedNames(allSources.split('\n')),
  ]);

  function isPlatformReference(error: CompileError, source: string) {
    const { message, sourceLine, column } = error;
    const [name, receiverType] = findCaptures(message, /'([^']+)'/g);
    const isInferredType = !sourceLine.startsWith(name, column - 1);
    if (isInferredType || name === 'it' || listPlatformNames(source).includes(name)) return true;
    if (receiverType) return platformSubclasses.has(receiverType.replace('?', ''));

    const qualifier = listQualifiers(error).at(-1);
    if (qualifier !== undefined) return !ownTypeNames.has(qualifier);
    return hasPlatformReceiver(source) && !importableNames.has(name);
  }

  return (error) => {
    const { code, message } = error;
    const source = readText(error.filePath);
    if (listPlatformNames(source).length === 0) return false;
    if (INFERENCE_CODES.includes(code) || GUESSED_TYPE_PATTERN.test(message)) return true;
    switch (code) {
      case 'UNRESOLVED_IMPORT':
        return PLATFORM_IMPORT_PATTERN.test(error.sourceLine);
      case 'UNRESOLVED_REFERENCE':
        return isPlatformReference(error, source);
      case 'API_NOT_AVAILABLE':
      case 'OPT_IN_USAGE_ERROR':
        // A member of a platform class was taken for a newer standard extension, such as `copy`.
        return listPlatformNames(source).includes(listQualifiers(error)[0]);
      case 'TYPE_MISMATCH':
      case 'ARGUMENT_TYPE_MISMATCH':
      case 'DELEGATE_SPECIAL_FUNCTION_NONE_APPLICABLE':
        return (
          message.includes(MISSING_TYPE) ||
          findCaptures(message, /'(\w+)'/g).some((name) => platformSubclasses.has(name))
        );
      default:
        return false;
    }
  };
}
