import type { ActionParams, NormalizedParams } from '../fieldTypes';
import type { ActionDefinition } from '../types';
import { isParamsObject, normalizeParams } from './normalizeParams';

/** A constraint copied from a key map has an id, which STOP_UNLESS has no use for. */
const CONSTRAINT_ID_PATH = 'constraint.id';

/** The recursion follows `stored`, so the depth of the input does not affect it. */
function findUnknownPaths(
  { params, unknownNames }: NormalizedParams,
  stored: ActionParams,
): string[] {
  const nestedPaths = Object.keys(stored).flatMap((name) =>
    findNestedUnknownPaths(params[name], stored[name]).map((path) => `${name}.${path}`),
  );
  return [...unknownNames, ...new Set(nestedPaths)];
}

function findNestedUnknownPaths(input: unknown, stored: unknown): string[] {
  if (Array.isArray(input) && Array.isArray(stored)) {
    return stored.flatMap((element, index) => findNestedUnknownPaths(input[index], element));
  }
  if (!isParamsObject(input) || !isParamsObject(stored)) return [];
  return findUnknownPaths(normalizeParams(input, Object.keys(stored)), stored);
}

/** A screen reader command stores a gesture, but draws it only if `custom` is true. */
function findInactiveOverrides(
  { fields, paramNames }: ActionDefinition,
  input: ActionParams,
  stored: ActionParams,
): string[] {
  if (stored.custom !== false) return [];
  const givenParams = normalizeParams(input, paramNames).params;
  if ('custom' in givenParams) return [];
  return fields
    .filter(({ name, isVisible }) => name in givenParams && isVisible?.(stored) === false)
    .map(({ name }) => `${name} without custom`);
}

/** Returns the params of `input`, such as "selector.id", that have no effect on `stored`. */
export function findIgnoredParams(
  definition: ActionDefinition,
  input: ActionParams,
  stored: ActionParams,
): string[] {
  const isStoredAsGiven = Object.keys(input).every((name) => input[name] === stored[name]);
  const unknownPaths = isStoredAsGiven
    ? []
    : findUnknownPaths(definition.normalizeParams(input), stored);
  return unknownPaths
    .filter((path) => path !== CONSTRAINT_ID_PATH)
    .concat(findInactiveOverrides(definition, input, stored));
}
