import { timeOfDaySchema, WEEKDAYS, type Weekday } from '../../services/common/schema';
import { ORIENTATIONS, RINGER_MODES } from '../../services/constraints/types';
import { PACKAGES } from '../../test/stand-in/phone/apps';
import { createExternalDevice, DEVICES } from '../../test/stand-in/phone/devices';
import type { PhoneState } from '../../test/stand-in/phone/phoneState';
import type { LocalTimeChange } from '../../test/stand-in/phone/wallClock';
import { ACCESSES } from '../../services/common/access';
import { parseAssignments, parseBoolean, parseChoice } from './parseValues';
import { ReplayError } from './ReplayError';

export type FactChanges = Partial<PhoneState> & LocalTimeChange;

/** `subject` names the fact in an error message. */
type FactParser = (value: string, subject: string) => FactChanges;

function createBooleanParser(field: keyof PhoneState): FactParser {
  return (value, subject) => ({ [field]: parseBoolean(subject, value) });
}

function isNone(value: string): boolean {
  return value.toLowerCase() === 'none';
}

function parsePackageName(value: string, subject: string): string | undefined {
  if (isNone(value)) return undefined;
  if (/^[\w.-]+$/.test(value) && !/^(true|false|on|off)$/i.test(value)) return value;
  throw new ReplayError(`${subject} must be a package name or none, not "${value}"`);
}

function parseTime(value: string): string {
  const result = timeOfDaySchema.safeParse(value);
  if (result.success) return result.data;
  throw new ReplayError(`time must be HH:MM on a 24-hour clock, not "${value}"`);
}

function parseWeekday(value: string): Weekday {
  return parseChoice('weekday', value.replace(/^(\w{3})(s|nes|rs|ur)?day$/i, '$1'), WEEKDAYS);
}

const FACT_PARSERS = {
  app: (value, subject) => ({ foregroundApp: parsePackageName(value, subject) ?? PACKAGES.home }),
  media: (value, subject) => ({ playingApp: parsePackageName(value, subject) }),
  screen: createBooleanParser('isScreenOn'),
  locked: createBooleanParser('isLocked'),
  orientation: (value) => ({
    rotationDegrees: parseChoice('orientation', value, ORIENTATIONS) === 'LANDSCAPE' ? 90 : 0,
  }),
  charging: createBooleanParser('isCharging'),
  notificationAccess: (value, subject) => ({
    accesses: ACCESSES.filter((access) => access !== 'LISTENER' || parseBoolean(subject, value)),
  }),
  keyboard: createBooleanParser('isKeyboardShowing'),
  inCall: createBooleanParser('isInCall'),
  ringing: createBooleanParser('isRinging'),
  headphones: createBooleanParser('hasHeadphones'),
  flashlight: createBooleanParser('isFlashlightOn'),
  dnd: createBooleanParser('isDndOn'),
  batterySaver: createBooleanParser('isBatterySaverOn'),
  wifi: createBooleanParser('isWifiOn'),
  screenReader: createBooleanParser('isScreenReaderOn'),
  ringer: (value) => ({ ringerMode: parseChoice('ringer mode', value, RINGER_MODES) }),
  time: (value) => ({ time: parseTime(value) }),
  weekday: (value) => ({ weekday: parseWeekday(value) }),
  device: (value) => ({
    inputDevices: [
      DEVICES.builtIn,
      ...(isNone(value) ? [] : value.split(',').map(createExternalDevice)),
    ],
  }),
} satisfies Record<string, FactParser>;

const FACT_NAMES = Object.keys(FACT_PARSERS) as (keyof typeof FACT_PARSERS)[];

/** Parses the arguments of `set`. */
export function parseFacts(tokens: string[]): FactChanges {
  if (tokens.length === 0) throw new ReplayError('set needs at least one NAME=VALUE');
  const values = [...parseAssignments('fact', tokens, FACT_NAMES)];
  return Object.assign(
    {},
    ...values.map(([name, value]) => FACT_PARSERS[name](value, `${name} value`)),
  );
}
