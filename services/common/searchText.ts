const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Removes case and accents, so that "cafe" finds "Café". */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').toLowerCase();
}

/** Returns the items whose label contains every word of `query`. */
export function filterByLabel<Item extends { label: string }>(
  items: readonly Item[],
  query: string,
): Item[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return items.filter((item) => {
    const label = normalizeSearchText(item.label);
    return words.every((word) => label.includes(word));
  });
}
