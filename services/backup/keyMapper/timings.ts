import { RANGES } from '../../model/limits';
import type { KeyMapScope } from './conversion';
import type { Findings } from './Findings';
import type { Extras } from './sourceFormat';
import { parseSourceNumber } from './sourceValues';

/**
 * `defaultMs` is Key Mapper's default. Its names for the repeat timings are crossed: the extra
 * "repeat_delay" is the interval, while the file's "repeat_delay" precedes the first repeat.
 */
const TIMINGS = {
  longPressMs: {
    name: 'the long-press delay',
    extraId: 'extra_long_press_delay',
    fileField: 'default_long_press_delay',
    defaultMs: 500,
    range: RANGES.longPressMs,
  },
  doublePressMs: {
    name: 'the double-press window',
    extraId: 'extra_double_press_timeout',
    fileField: 'default_double_press_delay',
    defaultMs: 300,
    range: RANGES.doublePressMs,
  },
  sequenceTimeoutMs: {
    name: 'the sequence timeout',
    extraId: 'extra_sequence_trigger_timeout',
    fileField: 'default_sequence_trigger_timeout',
    defaultMs: 1000,
    range: RANGES.sequenceTimeoutMs,
  },
  repeatIntervalMs: {
    name: 'a repeat interval',
    extraId: 'extra_repeat_delay',
    fileField: 'default_repeat_rate',
    defaultMs: 50,
    range: RANGES.repeatIntervalMs,
  },
  firstRepeatDelayMs: {
    name: 'a wait before repeating',
    extraId: 'extra_hold_down_until_repeat_delay',
    fileField: 'default_repeat_delay',
    defaultMs: 400,
    range: { min: 0, max: Infinity },
  },
  delayAfterMs: {
    name: 'a delay after an action',
    extraId: 'extra_delay_before_next_action',
    fileField: undefined,
    defaultMs: 0,
    range: RANGES.delayAfterMs,
  },
} as const;

/** Returns `undefined` if the extra is absent, or if it is not a number, which it records. */
export function readIntegerExtra(
  extras: Extras,
  { extraId, name }: { extraId: string; name: string },
  findings: Findings,
): number | undefined {
  if (!extras.has(extraId)) return undefined;
  const value = parseSourceNumber(extras.get(extraId));
  if (Number.isFinite(value)) return Math.round(value);
  findings.addDifference(`The value of ${name} isn't a number, so the default replaces it.`);
  return undefined;
}

/** Takes a timing from the record's extra, else from the file's default, else from Key Mapper's. */
export function readTiming(
  timingName: keyof typeof TIMINGS,
  extras: Extras,
  { backup, findings }: KeyMapScope,
): number {
  const timing = TIMINGS[timingName];
  const fileDefaultMs = timing.fileField && backup[timing.fileField];
  const valueMs = readIntegerExtra(extras, timing, findings) ?? fileDefaultMs ?? timing.defaultMs;
  return findings.clampValue(timing.name, Math.round(valueMs), timing.range, ' ms');
}
