export function hasFlag(record: { flags: number }, flag: number): boolean {
  return (record.flags & flag) !== 0;
}

/** Looks up a key from the file. An inherited name such as "constructor" finds nothing. */
export function findEntry<Value>(
  table: Record<string, Value>,
  key: string | undefined,
): Value | undefined {
  return key !== undefined && Object.hasOwn(table, key) ? table[key] : undefined;
}

/** Returns an unknown `value` unchanged, so that the schema of its destination rejects it. */
export function translateValue(table: Record<string, string | number>, value: string | undefined) {
  return findEntry(table, value) ?? value;
}

/** Returns NaN for absent, blank or non-numeric text, which every number schema rejects. */
export function parseSourceNumber(text: string | undefined): number {
  return text?.trim() ? Number(text) : NaN;
}
