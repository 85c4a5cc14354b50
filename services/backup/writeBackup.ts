import type { AppData } from '../model/appData';
import { BACKUP_VERSION } from './backup';

/** Indented, so that a user can read and edit the file. */
export function serializeBackup({ keyMaps, layouts, settings }: AppData, date: Date): string {
  const exportedAt = date.toISOString();
  const backup = { version: BACKUP_VERSION, exportedAt, keyMaps, layouts, settings };
  return `${JSON.stringify(backup, null, '\t')}\n`;
}

/** Returns a name such as knurl-backup-2027-01-31.json, in local time. */
export function getBackupFileName(date: Date): string {
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `knurl-backup-${dateParts.map((part) => String(part).padStart(2, '0')).join('-')}.json`;
}
