import { getKeyCodeByName } from '../../services/keys/catalogue';
import type { AppData } from '../../services/model/appData';
import { RANGES } from '../../services/model/limits';
import { FINGERPRINT_GESTURES, type FingerprintGesture } from '../../services/model/trigger';
import type { KeyInput } from '../../test/stand-in/engine/protocol';
import { DEVICES } from '../../test/stand-in/phone/devices';
import { type FactChanges, parseFacts } from './parseFacts';
import { parseAssignments, parseBoolean, parseChoice, parseInteger } from './parseValues';
import { ReplayError } from './ReplayError';

/** Allows epoch milliseconds, and keeps the phone's date within what `Date` can hold. */
const MAX_TIME_MS = 10 ** 13;

const COMMANDS = [
  'down',
  'repeat',
  'up',
  'swipe',
  'set',
  'connect',
  'disconnect',
  'enable',
  'disable',
  'service',
  'pause',
  'resume',
  'end',
] as const;

export type Instruction =
  | { type: 'key'; input: KeyInput }
  | { type: 'button'; edge: 'down' | 'up'; buttonId: string }
  | { type: 'swipe'; direction: FingerprintGesture }
  | { type: 'setFacts'; changes: FactChanges }
  | { type: 'setConnected'; deviceId: string; isConnected: boolean }
  | { type: 'setEnabled'; keyMapId: string; isEnabled: boolean }
  | { type: 'setServiceRunning'; isRunning: boolean }
  | { type: 'setPaused'; isPaused: boolean }
  | { type: 'end' };

export type ScriptStep = Instruction & { timeMs: number };

type KnownIds = { keyMapIds: Set<string>; buttonIds: Set<string | undefined> };

/** A deleted button counts as known while a trigger still names it. */
function collectIds({ keyMaps, layouts }: AppData): KnownIds {
  return {
    keyMapIds: new Set(keyMaps.map(({ id }) => id)),
    buttonIds: new Set([
      ...layouts.flatMap(({ buttons }) => buttons.map(({ id }) => id)),
      ...keyMaps.flatMap(({ trigger }) => trigger.keys.map((key) => key.floatingButtonId)),
    ]),
  };
}

function rejectArguments(subject: string, args: string[]): void {
  if (args.length > 0) throw new ReplayError(`unexpected "${args.join(' ')}" after ${subject}`);
}

/** An id is the rest of the line, so it may contain spaces. */
function parseId(subject: string, args: string[], knownIds?: Set<string | undefined>): string {
  const id = args.join(' ');
  if (!id) throw new ReplayError(`missing ${subject} id`);
  if (knownIds && !knownIds.has(id))
    throw new ReplayError(`the backup has no ${subject} with the id "${id}"`);
  return id;
}

function parseKeyCode(keyName: string): number {
  if (/^\d+$/.test(keyName)) return parseInteger('a key code', keyName, RANGES.inputCode.max);
  const keyCode = getKeyCodeByName(keyName);
  if (keyCode === undefined)
    throw new ReplayError(keyName ? `unknown key "${keyName}"` : 'missing key');
  return keyCode;
}

function parseKeyEvent(
  edge: KeyInput['edge'],
  [keyName = '', ...args]: string[],
  ids: KnownIds,
): Instruction {
  const [, buttonName] = /^button:(.*)$/i.exec(keyName) ?? [];
  if (buttonName !== undefined) {
    if (edge === 'repeat') throw new ReplayError('a floating button has no auto-repeat');
    return {
      type: 'button',
      edge,
      buttonId: parseId('floating button', [buttonName, ...args], ids.buttonIds),
    };
  }
  const keyCode = parseKeyCode(keyName);
  const options = parseAssignments('option', args, ['device', 'scan']);
  const scanCode = parseInteger('scan', options.get('scan') ?? '0', RANGES.inputCode.max);
  const deviceId = options.get('device') ?? DEVICES.builtIn.id;
  return { type: 'key', input: { edge, keyCode, scanCode, deviceId } };
}

function parseInstruction([commandName = '', ...args]: string[], ids: KnownIds): Instruction {
  const command = parseChoice('command', commandName, COMMANDS);
  switch (command) {
    case 'down':
    case 'repeat':
    case 'up':
      return parseKeyEvent(command, args, ids);
    case 'swipe':
      return {
        type: 'swipe',
        direction: parseChoice('direction', args.join(' '), FINGERPRINT_GESTURES),
      };
    case 'set':
      return { type: 'setFacts', changes: parseFacts(args) };
    case 'connect':
    case 'disconnect':
      return {
        type: 'setConnected',
        deviceId: parseId('device', args),
        isConnected: command === 'connect',
      };
    case 'enable':
    case 'disable':
      return {
        type: 'setEnabled',
        keyMapId: parseId('key map', args, ids.keyMapIds),
        isEnabled: command === 'enable',
      };
    case 'service':
      return {
        type: 'setServiceRunning',
        isRunning: parseBoolean('service state', args.join(' ')),
      };
    case 'pause':
    case 'resume':
      rejectArguments(command, args);
      return { type: 'setPaused', isPaused: command === 'pause' };
    case 'end':
      rejectArguments(command, args);
      return { type: 'end' };
  }
}

function parseStep(
  [timeText = '', ...tokens]: string[],
  previousTimeMs: number,
  ids: KnownIds,
): ScriptStep {
  const timeMs = parseInteger('the time in milliseconds', timeText, MAX_TIME_MS);
  if (timeMs < previousTimeMs) {
    throw new ReplayError(`time goes backwards, from ${previousTimeMs} to ${timeMs}`);
  }
  return { ...parseInstruction(tokens, ids), timeMs };
}

/** Throws a `ReplayError` that names the first bad line. */
export function parseScript(text: string, data: AppData): ScriptStep[] {
  const ids = collectIds(data);
  const steps: ScriptStep[] = [];
  for (const [index, line] of text.split(/\r\n|\r|\n/).entries()) {
    const tokens = line.replace(/(^|\s)#.*/, '').match(/\S+/g);
    if (!tokens) continue;
    try {
      steps.push(parseStep(tokens, steps.at(-1)?.timeMs ?? 0, ids));
    } catch (error) {
      if (!(error instanceof ReplayError)) throw error;
      throw new ReplayError(`line ${index + 1}: ${error.message}`);
    }
  }
  return steps;
}
