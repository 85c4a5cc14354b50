export function insertAtIndex<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function removeAtIndex<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

/** Removes `value` if `values` holds it, and otherwise appends it. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Returns those of `records` whose id is not in `existingRecords`. */
export function omitExistingRecords<Item extends { id: string }>(
  records: readonly Item[],
  existingRecords: readonly Item[],
): Item[] {
  const existingIds = new Set(existingRecords.map(({ id }) => id));
  return records.filter(({ id }) => !existingIds.has(id));
}
