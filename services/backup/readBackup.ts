import type { ActionContext } from '../actions/types';
import { getErrorMessage } from '../common/errorMessage';
import { formatMegabytes } from '../common/format';
import { LIMITS } from '../model/limits';
import { findLimitViolation } from '../model/limitViolation';
import type { PickedFile } from '../Services';
import { BackupError, type Backup } from './backup';
import { extractJsonFromZip, isZipFile } from './extractJsonFromZip';
import { importKeyMapperBackup, isKeyMapperBackup } from './keyMapper/importKeyMapperBackup';
import { normalizeBackup } from './normalizeBackup';
import { parseKnurlBackup } from './parseKnurlBackup';

/** `cause` is shown to the user, below `BACKUP_REFUSAL_TITLE`. */
type ReadBackupResult = { ok: true; backup: Backup } | { ok: false; cause: string };

function refuseOversizedFile(sizeBytes: number): ReadBackupResult {
  const maxSize = formatMegabytes(LIMITS.backupFileBytes);
  return {
    ok: false,
    cause: `The file is ${formatMegabytes(sizeBytes)}, and the limit is ${maxSize}.`,
  };
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupError("The file isn't UTF-8 text. If you edited it, save it again as UTF-8.");
  }
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new BackupError('The file is empty.');
  try {
    return JSON.parse(text);
  } catch (error) {
    const detail = getErrorMessage(error).replace(/\s+/g, ' ');
    throw new BackupError(`The file isn't valid JSON: ${detail}`);
  }
}

function parseBackup(json: unknown, context: ActionContext): Backup {
  if (!isKeyMapperBackup(json)) return parseKnurlBackup(json);
  const result = importKeyMapperBackup(json, context);
  if (!result.ok) throw new BackupError(result.cause);
  const { keyMaps, layouts, notes } = result;
  return { source: 'KEY_MAPPER', keyMaps, layouts, notes };
}

/** Reads a Knurl or Key Mapper backup, as JSON or as a zip, going by its bytes alone. */
export function readBackup(bytes: Uint8Array, context: ActionContext): ReadBackupResult {
  if (bytes.length > LIMITS.backupFileBytes) return refuseOversizedFile(bytes.length);
  try {
    const json = parseJson(decodeText(isZipFile(bytes) ? extractJsonFromZip(bytes) : bytes));
    const backup = normalizeBackup(parseBackup(json, context), context);
    const cause = findLimitViolation(backup);
    return cause ? { ok: false, cause } : { ok: true, backup };
  } catch (error) {
    if (error instanceof BackupError) return { ok: false, cause: error.message };
    throw error;
  }
}

/** Refuses an oversized file without reading it. */
export async function readBackupFile(
  { sizeBytes = 0, readBytes }: PickedFile,
  context: ActionContext,
): Promise<ReadBackupResult> {
  if (sizeBytes > LIMITS.backupFileBytes) return refuseOversizedFile(sizeBytes);
  const bytes = await readBytes().catch(() => undefined);
  if (bytes) return readBackup(bytes, context);
  return { ok: false, cause: "The file couldn't be read. Copy it to this phone and try again." };
}
