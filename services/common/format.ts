/** Hermes constructs a Java formatter for every `toLocaleString` call. */
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** Formats 500 as "500 ms" and 1200 as "1.2 s". */
export function formatDuration(durationMs: number): string {
  return durationMs < 1000 ? `${durationMs} ms` : `${durationMs / 1000} s`;
}

/** Formats 10000 as "10,000". */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Formats (1, "key map") as "1 key map" and (3, "key map") as "3 key maps". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins items as in "A, B and C". */
export function formatList(items: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
