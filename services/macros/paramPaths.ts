import type { ActionParams, ParamPath } from '../actions/fieldTypes';
import type { ParamError } from '../actions/types';

type Container = Record<string | number, unknown> | undefined;

function setNestedValue(container: unknown, [key, ...rest]: ParamPath, value: unknown): unknown {
  if (key === undefined) return value;
  const child = setNestedValue((container as Container)?.[key], rest, value);
  if (typeof key === 'string') return { ...(container as Container), [key]: child };
  const items: unknown[] = Array.isArray(container) ? [...container] : [];
  items[key] = child;
  return items;
}

/** Returns a copy of `params` with `value` at `path`. Missing containers on the way are created. */
export function setParam(params: ActionParams, path: ParamPath, value: unknown): ActionParams {
  return setNestedValue(params, path, value) as ActionParams;
}

export function hasPrefix(path: ParamPath, prefix: ParamPath): boolean {
  return prefix.every((key, index) => path[index] === key);
}

/** Returns the message of the first error at or below `path`. */
export function findErrorBelow(errors: readonly ParamError[], path: ParamPath): string | undefined {
  return errors.find((error) => hasPrefix(error.path, path))?.message;
}

/** Returns the message of the first error exactly at `path`. */
export function findErrorAt(errors: readonly ParamError[], path: ParamPath): string | undefined {
  const errorsAtDepth = errors.filter((error) => error.path.length === path.length);
  return findErrorBelow(errorsAtDepth, path);
}
