import type { ActionParams } from '../fieldTypes';
import type { ActionDefinition } from '../types';
import { isParamsObject, normalizeParams } from './normalizeParams';

/** A constraint copied from a key map has an id, which STOP_UNLESS has no use for. */
const CONSTRAINT_ID_PATH = 'constraint.id';

/** The recursion follows `stored`, so the depth of `input` does not affect it. */
function findDroppedPaths(input: unknown, stored: unknown, prefix: string): string[] {
  if (Array.isArray(input) && Array.isArray(stored)) {
    return stored.flatMap((element, index) => findDroppedPaths(input[index], element, prefix));
  }
  if (!isParamsObject(input) || !isParamsObject(stored)) return [];
  return Object.entries(normalizeParams(input, Object.keys(stored))).flatMap(([name, value]) =>
    Object.hasOwn(stored, name)
      ? findDroppedPaths(value, stored[name], `${prefix}${name}.`)
      : [prefix + name],
  );
}

/** A screen reader command stores a gesture, but draws it only if `custom` is true. */
function findInactiveOverrides(
  { fields }: ActionDefinition,
  input: ActionParams,
  stored: ActionParams,
) {
  if (stored.custom !== false || input.custom === false) return [];
  return fields
    .filter(({ name, isVisible }) => name in input && isVisible?.(stored) === false)
    .map(({ name }) => `${name} without custom`);
}

/** Returns the params of `input`, such as "selector.id", that have no effect on `stored`. */
export function findIgnoredParams(
  definition: ActionDefinition,
  input: ActionParams,
  stored: ActionParams,
): string[] {
  const paths = new Set(findDroppedPaths(definition.normalizeParams(input), stored, ''));
  paths.delete(CONSTRAINT_ID_PATH);
  const givenParams = normalizeParams(input, definition.paramNames);
  return [...paths, ...findInactiveOverrides(definition, givenParams, stored)];
}
