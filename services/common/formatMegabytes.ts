const BYTES_PER_MEGABYTE = 1_000_000;

/** Formats 1800000 as "1.8 MB". Rounds up, so that a size over a limit never reads as equal to it. */
export function formatMegabytes(sizeBytes: number): string {
  return `${Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10} MB`;
}
