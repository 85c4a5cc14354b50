import { z } from 'zod';

import { keyMapSchema } from '../model/keyMap';
import { floatingLayoutSchema } from '../model/layout';
import { LIMITS } from '../model/limits';
import { settingsSchema } from '../model/settings';
import { timestampSchema } from '../model/timestamp';
import { BACKUP_VERSION, BackupError, type Backup } from './backup';
import { describeIssue, describeValue } from './describeIssue';
import { createIgnoredParamNotes } from './ignoredParamNotes';
import { resolveAllLayouts } from './resolveAllLayouts';

/** Checks only the length, so that an oversized array is refused before its elements are parsed. */
function createLengthSchema(maxLength: number) {
  return z.array(z.unknown()).max(maxLength);
}

const fileSchema = z.object({
  // The date is only displayed, so a file is never refused for it.
  exportedAt: timestampSchema.optional().catch(undefined),
  keyMaps: createLengthSchema(LIMITS.keyMapCount),
  layouts: createLengthSchema(LIMITS.layoutCount),
  settings: settingsSchema,
});

const keyMapLengthsSchema = z.object({
  trigger: z.object({ keys: createLengthSchema(LIMITS.keysPerTrigger) }),
  actions: createLengthSchema(LIMITS.actionsPerKeyMap),
});

const layoutLengthsSchema = z.object({ buttons: createLengthSchema(LIMITS.buttonsPerLayout) });

function assertKnownVersion(json: unknown): void {
  if (typeof json !== 'object' || json === null || !('version' in json)) {
    throw new BackupError("The file has no version number, so it isn't a backup that Knurl knows.");
  }
  const { version } = json;
  if (version === BACKUP_VERSION) return;
  const advice = typeof version === 'number' && version > BACKUP_VERSION ? ' Update Knurl.' : '';
  throw new BackupError(
    `The file's version is ${describeValue(version)}, but must be the number ${BACKUP_VERSION}.${advice}`,
  );
}

/** Throws a `BackupError` that describes the first invalid value. */
export function parseKnurlBackup(json: unknown): Backup {
  function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: PropertyKey[]): Value {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    throw new BackupError(
      issue && describeIssue(json, { ...issue, path: [...path, ...issue.path] }),
    );
  }

  assertKnownVersion(json);
  const file = parseValue(fileSchema, json, []);
  const keyMaps = file.keyMaps.map((keyMap, index) => {
    parseValue(keyMapLengthsSchema, keyMap, ['keyMaps', index]);
    return parseValue(keyMapSchema, keyMap, ['keyMaps', index]);
  });
  const layouts = file.layouts.map((layout, index) => {
    parseValue(layoutLengthsSchema, layout, ['layouts', index]);
    return parseValue(floatingLayoutSchema, layout, ['layouts', index]);
  });
  const notes = createIgnoredParamNotes(keyMaps, file.keyMaps);
  return { ...file, source: 'KNURL', keyMaps: resolveAllLayouts(keyMaps, layouts), layouts, notes };
}
