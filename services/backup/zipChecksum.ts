import { ZipPassThrough } from 'fflate';

/** The layout of an entry's header in a zip's central directory. */
const HEADER_SIGNATURE = 0x02014b50;
const HEADER_CRC_OFFSET = 16;
const HEADER_BYTES = 46;

/** fflate's readers ignore checksums, and only its writer exposes its CRC-32. */
function computeCrc32(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

/**
 * Whether a central directory header of `zipBytes` has the CRC-32 of `entryBytes`. The directory
 * ends the file. A search for its headers needs no offset, so it also works for Zip64.
 */
export function hasMatchingChecksum(zipBytes: Uint8Array, entryBytes: Uint8Array): boolean {
  const crc = computeCrc32(entryBytes);
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.byteLength);
  for (let offset = zipBytes.length - HEADER_BYTES; offset >= 0; offset--) {
    const isHeader = view.getUint32(offset, true) === HEADER_SIGNATURE;
    if (isHeader && view.getUint32(offset + HEADER_CRC_OFFSET, true) === crc) return true;
  }
  return false;
}
