import { STORAGE_KEYS, type Section } from './storedFormat';

/** Holds a change to several sections until each has been written to its storage key. */
export const WRITE_AHEAD_FILE_NAME = 'write-ahead.json';

/** A copy of the value that was last written to the section's storage key. */
export function getLastGoodFileName(section: Section): string {
  return `last-good-${STORAGE_KEYS[section]}.json`;
}

/** Holds the version of the app that wrote the section's last good copy. */
export function getWriterVersionFileName(section: Section): string {
  return `writer-version-${STORAGE_KEYS[section]}.txt`;
}

/** The last good copy from before a failed read, kept until the user recovers or discards it. */
export function getRecoverableFileName(section: Section): string {
  return `recoverable-${STORAGE_KEYS[section]}.json`;
}

export function getUnreadableFileName(section: Section, epochMs: number): string {
  return `unreadable-${STORAGE_KEYS[section]}-${epochMs}.txt`;
}
