import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readBackup } from '../../services/backup/readBackup';
import { TEST_CONTEXT } from '../support/builders';

/** These files are frozen: every later version of Knurl must read them unchanged. */
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/version-1');

export function readFixtureText(fileName) {
  return readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8');
}

/** Returns a new copy each time, which a test may mutate. */
export function loadBackupJson() {
  return JSON.parse(readFixtureText('backup.json'));
}

/** `contents` is text or bytes. */
export function readContents(contents) {
  return readBackup(Buffer.from(contents), TEST_CONTEXT);
}

export function readEditedBackup(editJson) {
  const json = loadBackupJson();
  editJson(json);
  return readContents(JSON.stringify(json));
}
