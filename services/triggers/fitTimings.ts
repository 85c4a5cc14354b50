import { formatDuration } from '../common/format';
import { RANGES } from '../model/limits';
import { getKeyIdentity, type Trigger } from '../model/trigger';
import { getParallelPressKeys } from '../model/triggerDefect';
import type { RecordedPress } from './recording';
import { getTimingMs, TIMING_LABELS, type TimingField } from './timings';
import { isParallelTrigger } from './triggerShape';

const MARGIN_FACTOR = 1.25;
/** A multiple of every timing slider's step. */
const ROUNDING_STEP_MS = 100;

type Presses = readonly RecordedPress[];

/** The longest recorded duration that `field` must allow. */
type Measurement = { field: TimingField; durationMs: number };

export type TimingNotice = { title: string; message: string };

export type FittedTrigger = { trigger: Trigger; notice: TimingNotice | undefined };

function addMargin(durationMs: number): number {
  return Math.ceil((durationMs * MARGIN_FACTOR) / ROUNDING_STEP_MS) * ROUNDING_STEP_MS;
}

function fitsWithMargin(durationMs: number, limitMs: number): boolean {
  return durationMs * MARGIN_FACTOR <= limitMs;
}

/** Rule 6: the window covers the first down of each key in a chord, apart from held modifiers. */
function measureParallel(trigger: Trigger, presses: Presses): Measurement[] {
  const identities = getParallelPressKeys(trigger.keys).map(getKeyIdentity);
  const timedPresses = presses.filter(({ key }) => identities.includes(getKeyIdentity(key)));
  const offsetsMs = timedPresses.map((press) => {
    const chord = timedPresses.filter(({ chordIndex }) => chordIndex === press.chordIndex);
    const isFirstDown = chord.find(({ inputId }) => inputId === press.inputId) === press;
    return isFirstDown ? press.downMs - (chord[0] ?? press).downMs : 0;
  });
  return [{ field: 'parallelWindowMs', durationMs: Math.max(0, ...offsetsMs) }];
}

/** Rules 5 and 7 limit the hold of each press but the last, and the gap after it. */
function measurePressesInTurn(trigger: Trigger, presses: Presses): Measurement[] {
  let gapMs = 0;
  let holdMs = 0;
  presses.forEach(({ downMs, upMs = Infinity }, index) => {
    const nextPress = presses[index + 1];
    if (!nextPress) return;
    gapMs = Math.max(gapMs, nextPress.downMs - upMs);
    holdMs = Math.max(holdMs, Math.min(upMs, nextPress.downMs) - downMs);
  });

  const isPressCount = trigger.keys.length === 1;
  const field = isPressCount ? 'doublePressMs' : 'sequenceTimeoutMs';
  const gap: Measurement = { field, durationMs: gapMs };
  if (fitsWithMargin(holdMs, Math.max(trigger.longPressMs, trigger[field]))) return [gap];
  // A sequence may have Long steps, which a longer long-press delay would make harder to enter.
  return isPressCount
    ? [gap, { field: 'longPressMs', durationMs: holdMs }]
    : [{ field, durationMs: Math.max(gapMs, holdMs) }];
}

function describeFit(
  trigger: Trigger,
  fitted: Trigger,
  measurements: readonly Measurement[],
): TimingNotice | undefined {
  const excess = measurements.find(({ field, durationMs }) => durationMs > RANGES[field].max);
  if (excess) {
    const limit = formatDuration(RANGES[excess.field].max);
    return {
      title: 'Press faster than you recorded',
      message: `${TIMING_LABELS[excess.field]} is at its limit of ${limit}.`,
    };
  }
  const message = measurements
    .filter(({ field }) => fitted[field] !== trigger[field])
    .map(
      ({ field }) =>
        `${TIMING_LABELS[field]} is now ${formatDuration(getTimingMs(fitted, field))}.`,
    )
    .join(' ');
  return message ? { title: 'Timing set to your pace', message } : undefined;
}

/** Widens the timings of `trigger`, within their ranges, so that it accepts the pace of `presses`. */
export function fitTimings(trigger: Trigger, presses: Presses): FittedTrigger {
  const measurements = isParallelTrigger(trigger)
    ? measureParallel(trigger, presses)
    : measurePressesInTurn(trigger, presses);
  const fitted = { ...trigger };
  for (const { field, durationMs } of measurements) {
    if (fitsWithMargin(durationMs, getTimingMs(trigger, field))) continue;
    fitted[field] = Math.min(addMargin(durationMs), RANGES[field].max);
  }
  return { trigger: fitted, notice: describeFit(trigger, fitted, measurements) };
}
