import { readFileSync } from 'node:fs';
import path from 'node:path';

import { applyBackup } from '../../services/backup/applyBackup';
import { BACKUP_REFUSAL_TITLE } from '../../services/backup/backup';
import { readBackup } from '../../services/backup/readBackup';
import { getErrorMessage } from '../../services/common/errorMessage';
import { type AppData, EMPTY_APP_DATA } from '../../services/model/appData';
import { parseScript, type ScriptStep } from './parseScript';
import { ReplayError } from './ReplayError';
import { REPLAY_CONTEXT } from './replayPhone';

const NOTE_LABELS = { CHANGED: 'Changed', SWITCHED_OFF: 'Switched off', LEFT_OUT: 'Left out' };

/** npm runs a script in the project root, and names the caller's directory in INIT_CWD. */
function readBytes(filePath: string): Uint8Array {
  try {
    return readFileSync(path.resolve(process.env.INIT_CWD ?? '', filePath));
  } catch (error) {
    throw new ReplayError(`cannot read the file: ${getErrorMessage(error)}`);
  }
}

function decodeScript(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ReplayError('the script is not UTF-8 text: save it again as UTF-8');
  }
}

function restoreBackup(bytes: Uint8Array) {
  const result = readBackup(bytes, REPLAY_CONTEXT);
  if (!result.ok) throw new ReplayError(`${BACKUP_REFUSAL_TITLE}. ${result.cause}`);
  return applyBackup(EMPTY_APP_DATA, result.backup, 'REPLACE');
}

/** Prefixes the message of a `ReplayError` with `filePath`. */
function parseFile<Result>(filePath: string, parseBytes: (bytes: Uint8Array) => Result): Result {
  try {
    return parseBytes(readBytes(filePath));
  } catch (error) {
    if (!(error instanceof ReplayError)) throw error;
    throw new ReplayError(`${filePath}: ${error.message}`);
  }
}

function listScriptNotes(steps: ScriptStep[]): string[] {
  const endIndex = steps.findIndex(({ type }) => type === 'end');
  if (endIndex === -1) return ['The script has no "end", so the clock stops at its last line.'];
  return endIndex < steps.length - 1 ? ['The lines after "end" are not played.'] : [];
}

/** `notes` say what the importer changed or left out, and where the clock stops if that is unusual. */
export function readInputs(
  backupPath: string,
  scriptPath: string,
): { data: AppData; steps: ScriptStep[]; notes: string[] } {
  const { data, imported } = parseFile(backupPath, restoreBackup);
  const steps = parseFile(scriptPath, (bytes) => parseScript(decodeScript(bytes), data));
  const importNotes = imported.notes.map(
    ({ kind, subject, message }) => `${NOTE_LABELS[kind]}, ${subject}: ${message}`,
  );
  return { data, steps, notes: [...importNotes, ...listScriptNotes(steps)] };
}
