import type { KeyMap } from '../model/keyMap';
import type { FloatingLayout } from '../model/layout';
import type { Settings } from '../model/settings';
import type { ImportNote } from './importNote';

export const BACKUP_VERSION = 1;

export const BACKUP_REFUSAL_TITLE = 'Backup file not recognised';

/** The validated contents of a backup file. */
export type Backup = {
  source: 'KNURL' | 'KEY_MAPPER';
  exportedAt?: string;
  keyMaps: KeyMap[];
  layouts: FloatingLayout[];
  /** Absent in a Key Mapper backup. */
  settings?: Settings;
  notes: ImportNote[];
};

/** Refuses a backup file. `message` is the cause that the user reads. */
export class BackupError extends Error {}
