import type { ActionContext } from '../../actions/types';
import { formatCount, formatMegabytes, formatNumber } from '../../common/format';
import type { KeyMap } from '../../model/keyMap';
import type { FloatingLayout } from '../../model/layout';
import { LIMITS } from '../../model/limits';
import { findLimitViolation } from '../../model/limitViolation';
import { indexButtons } from '../../model/missingButtons';
import type { ImportNote } from '../importNote';
import { convertKeyMaps } from './convertKeyMaps';
import { convertLayouts } from './convertLayouts';
import { describeDamage, parseRecords } from './parseRecords';
import { sourceBackupSchema, sourceGroupSchema, type SourceBackup } from './sourceFormat';

/** Key Mapper 2.3.0 to 4.3.1. The JSON of a key map is the same throughout. */
const DATABASE_VERSIONS = { min: 13, max: 22 };

type KeyMapperImport =
  | { ok: true; keyMaps: KeyMap[]; layouts: FloatingLayout[]; notes: ImportNote[] }
  | { ok: false; cause: string };

function findUnsupportedVersion({ keymap_db_version: version }: SourceBackup): string | undefined {
  if (version === undefined || version < DATABASE_VERSIONS.min) {
    return 'This backup is from a Key Mapper older than 2.3. Update Key Mapper and export it again.';
  }
  if (version > DATABASE_VERSIONS.max) {
    return `This Key Mapper backup has version ${version}, and Knurl reads versions ${DATABASE_VERSIONS.min} to ${DATABASE_VERSIONS.max}.`;
  }
  return undefined;
}

/** Refuses an oversized list before any of its records is parsed. */
function findOversizedList(backup: SourceBackup): string | undefined {
  const lists = [
    ['key map', backup.keymap_list, LIMITS.keyMapCount],
    ['fingerprint gesture', backup.fingerprint_map_list, LIMITS.keyMapCount],
    ['group', backup.groups, LIMITS.keyMapCount],
    ['floating layout', backup.floating_layouts, LIMITS.layoutCount],
    ['floating button', backup.floating_buttons, LIMITS.layoutCount * LIMITS.buttonsPerLayout],
  ] as const;
  for (const [recordName, records, maxCount] of lists) {
    if (records.length > maxCount) {
      return `The file has ${formatCount(records.length, recordName)}, and Knurl imports at most ${formatNumber(maxCount)}.`;
    }
  }
  return undefined;
}

export function isKeyMapperBackup(json: unknown): boolean {
  return (
    typeof json === 'object' &&
    json !== null &&
    ('keymap_db_version' in json || 'keymap_list' in json)
  );
}

/** Converts parsed JSON. A key map that would behave differently is disabled, with a note. */
export function importKeyMapperBackup(json: unknown, context: ActionContext): KeyMapperImport {
  const result = sourceBackupSchema.safeParse(json);
  if (!result.success)
    return {
      ok: false,
      cause: `This Key Mapper backup can't be read. ${describeDamage(result.error)}`,
    };
  const backup = result.data;
  const refusalCause = findUnsupportedVersion(backup) ?? findOversizedList(backup);
  if (refusalCause) return { ok: false, cause: refusalCause };

  const notes: ImportNote[] = [];
  const groupRecords = parseRecords(backup.groups, sourceGroupSchema, 'Group', notes);
  const groups = new Map(groupRecords.map(({ record }) => [record.uid, record]));
  const layouts = convertLayouts(backup, notes);
  const keyMaps = convertKeyMaps(
    { backup, groups, buttons: indexButtons(layouts), phone: context },
    notes,
  );
  if (!keyMaps) {
    const maxSize = formatMegabytes(LIMITS.storedKeyMapsBytes);
    return { ok: false, cause: `All key maps together may take ${maxSize}, and these need more.` };
  }

  const limitViolation = findLimitViolation({ keyMaps, layouts });
  return limitViolation
    ? { ok: false, cause: limitViolation }
    : { ok: true, keyMaps, layouts, notes };
}
