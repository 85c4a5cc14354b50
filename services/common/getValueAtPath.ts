/** Returns `undefined` if a container on `path` is missing. */
export function getValueAtPath(root: unknown, path: readonly PropertyKey[]): unknown {
  return path.reduce((value, key) => (value as Record<PropertyKey, unknown> | null)?.[key], root);
}
