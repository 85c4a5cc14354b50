/** Hermes constructs a Java formatter for every `toLocaleString` call. */
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');
const BYTES_PER_MEGABYTE = 1_000_000;

/** Formats 500 as "500 ms" and 1200 as "1.2 s". */
export function formatDuration(durationMs: number): string {
  return durationMs < 1000 ? `${durationMs} ms` : `${durationMs / 1000} s`;
}

/** Formats 10000 as "10,000". */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Formats 1800000 as "1.8 MB". Rounds up, so that a size over a limit never reads as equal to it. */
export function formatMegabytes(sizeBytes: number): string {
  return `${Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10} MB`;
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

/** Formats at most `maxCount` items, as in "A, B and 3 more". */
export function formatTruncatedList<Item>(
  items: readonly Item[],
  maxCount: number,
  formatItem: (item: Item) => string,
): string {
  const texts = items.slice(0, maxCount).map(formatItem);
  const omittedCount = items.length - texts.length;
  return formatList(omittedCount > 0 ? [...texts, `${formatNumber(omittedCount)} more`] : texts);
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
