import { Unzip, UnzipInflate, UnzipPassThrough, type UnzipFile } from 'fflate';

import { formatMegabytes } from '../common/format';
import { LIMITS } from '../model/limits';
import { BackupError } from './backup';
import { hasMatchingChecksum } from './zipChecksum';

/** Deflate expands at most 1,032 times, so a chunk overshoots the size limit by at most 4 MB. */
const CHUNK_BYTES = 4096;

const SUPPORTED_COMPRESSION_METHODS = [UnzipPassThrough.compression, UnzipInflate.compression];
/** An AES-encrypted entry declares this value in place of its compression method. */
const AES_ENCRYPTION_METHOD = 99;

const UNPACK_ADVICE = 'unpack it in another app and choose the JSON file inside';
const ENCRYPTED_ZIP_CAUSE = `The zip file has a password, so ${UNPACK_ADVICE}.`;
const UNSUPPORTED_METHOD_CAUSE = `The zip file uses a kind of compression that Knurl can't read, so ${UNPACK_ADVICE}.`;
/** fflate doesn't expose the encryption flag, so a ZipCrypto entry fails as a damaged one does. */
const UNREADABLE_ZIP_CAUSE = `The zip file has a password, or is damaged or incomplete. If it has a password, ${UNPACK_ADVICE}. Otherwise, copy or export it again.`;

// Names that start with a dot are metadata, such as the "._data.json" that macOS adds.
const JSON_ENTRY_PATTERN = /(^|\/)[^./][^/]*\.json$/i;
const KEY_MAPPER_ENTRY_PATTERN = /(^|\/)data\.json$/;

type ZipEntry = { name: string; chunks: Uint8Array[]; sizeBytes: number };

export function isZipFile(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b;
}

function checkCompressionMethod({ compression }: UnzipFile): void {
  if (compression === AES_ENCRYPTION_METHOD) throw new BackupError(ENCRYPTED_ZIP_CAUSE);
  if (!SUPPORTED_COMPRESSION_METHODS.includes(compression)) {
    throw new BackupError(UNSUPPORTED_METHOD_CAUSE);
  }
}

/** Counts the bytes as they inflate, because the sizes that a zip declares can be false. */
function inflateJsonEntries(bytes: Uint8Array): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let totalBytes = 0;

  const inflateEntry = (file: UnzipFile) => {
    if (!JSON_ENTRY_PATTERN.test(file.name)) return;
    checkCompressionMethod(file);
    const entry: ZipEntry = { name: file.name, chunks: [], sizeBytes: 0 };
    entries.push(entry);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      entry.chunks.push(chunk);
      entry.sizeBytes += chunk.length;
      totalBytes += chunk.length;
    };
    file.start();
  };

  const unzip = new Unzip(inflateEntry);
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const end = start + CHUNK_BYTES;
    try {
      unzip.push(bytes.subarray(start, end), end >= bytes.length);
    } catch (error) {
      throw error instanceof BackupError ? error : new BackupError(UNREADABLE_ZIP_CAUSE);
    }
    if (totalBytes > LIMITS.backupFileBytes) {
      const maxSize = formatMegabytes(LIMITS.backupFileBytes);
      throw new BackupError(`The zip file unpacks to more than the limit of ${maxSize}.`);
    }
  }
  return entries;
}

function joinChunks({ chunks, sizeBytes }: ZipEntry): Uint8Array {
  const bytes = new Uint8Array(sizeBytes);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns the archive's data.json, or else its only JSON file. Other entries are not inflated. */
export function extractJsonFromZip(bytes: Uint8Array): Uint8Array {
  const entries = inflateJsonEntries(bytes);
  const keyMapperEntries = entries.filter(({ name }) => KEY_MAPPER_ENTRY_PATTERN.test(name));
  const [entry, otherEntry] = keyMapperEntries.length > 0 ? keyMapperEntries : entries;
  if (!entry) throw new BackupError('The zip file holds no data.json and no other JSON file.');
  if (otherEntry) {
    throw new BackupError('The zip file holds several JSON files. Unpack it and choose one.');
  }
  const entryBytes = joinChunks(entry);
  if (!hasMatchingChecksum(bytes, entryBytes)) throw new BackupError(UNREADABLE_ZIP_CAUSE);
  return entryBytes;
}
