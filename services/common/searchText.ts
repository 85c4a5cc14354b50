const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Removes case and accents, so that "cafe" finds "Café". */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').toLowerCase();
}

/** The matcher takes a result of `normalizeSearchText`, and requires every word of `query` in it. */
export function createQueryMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** Returns the items whose label contains every word of `query`. */
export function filterByLabel<Item extends { label: string }>(
  items: readonly Item[],
  query: string,
): Item[] {
  const matchesQuery = createQueryMatcher(query);
  return items.filter(({ label }) => matchesQuery(normalizeSearchText(label)));
}
