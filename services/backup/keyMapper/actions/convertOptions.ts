import { formatDuration } from '../../../common/format';
import { clampToRange } from '../../../common/schema';
import type { Action } from '../../../model/action';
import { RANGES } from '../../../model/limits';
import type { KeyMapScope } from '../conversion';
import type { Findings } from '../Findings';
import type { SourceAction } from '../sourceFormat';
import { hasFlag } from '../sourceValues';
import { readIntegerExtra, readTiming } from '../timings';

const ACTION_FLAGS = { repeat: 4, holdDown: 8 };
const STOP_ON_NEXT_PRESS = '0';
const STOP_AT_LIMIT = '1';
const MULTIPLIER_RANGE = { min: 1, max: 20 };

type RepeatOptions = Pick<
  Action,
  'repeat' | 'repeatIntervalMs' | 'repeatLimit' | 'stopRepeatOnRelease'
>;

/** The source counts the repeats after the first run, and Knurl counts every run. */
function readRepeatLimit({ extras }: SourceAction, findings: Findings): number | undefined {
  const name = 'a repeat limit';
  const repeatCount = readIntegerExtra(extras, { extraId: 'extra_repeat_limit', name }, findings);
  if (repeatCount === undefined) return undefined;
  return findings.clampValue(name, repeatCount + 1, RANGES.repeatLimit, ' runs');
}

export function convertRepeat(source: SourceAction, scope: KeyMapScope): RepeatOptions {
  const { findings } = scope;
  const repeatIntervalMs = readTiming('repeatIntervalMs', source.extras, scope);
  if (!hasFlag(source, ACTION_FLAGS.repeat))
    return { repeat: false, repeatIntervalMs, stopRepeatOnRelease: true };

  const firstDelayMs = readTiming('firstRepeatDelayMs', source.extras, scope);
  if (firstDelayMs !== repeatIntervalMs) {
    findings.addChange(
      `Repeating now starts after ${formatDuration(repeatIntervalMs)}, not ${formatDuration(firstDelayMs)}.`,
    );
  }
  const repeatLimit = readRepeatLimit(source, findings);
  const stopRule = source.extras.get('extra_custom_stop_repeat_behaviour');
  const stopRepeatOnRelease = stopRule === undefined;
  const stopsAtLimit = stopRule === STOP_AT_LIMIT && repeatLimit !== undefined;
  if (!stopRepeatOnRelease && !stopsAtLimit && stopRule !== STOP_ON_NEXT_PRESS) {
    findings.addDifference(
      "The file doesn't say when a repeat ends. It now ends on the next press.",
    );
  }
  return { repeat: true, repeatIntervalMs, repeatLimit, stopRepeatOnRelease };
}

export function applyHoldDown(action: Action, source: SourceAction, findings: Findings): Action {
  if (!hasFlag(source, ACTION_FLAGS.holdDown)) return action;
  if (action.repeat) {
    findings.addDifference("Knurl can't hold each repeat down, so the action only repeats.");
    return action;
  }
  if (source.extras.has('extra_custom_hold_down_behaviour')) {
    findings.addDifference('A hold lasted until the next press. It now ends when you let go.');
  }
  if (action.type === 'KEY_EVENT') return { ...action, holdDown: true };
  if (action.type === 'TAP') return { ...action, type: 'TOUCH_HOLD' };
  findings.addDifference('Knurl can hold down only keys and taps.');
  return action;
}

/** Expands the source's runs per firing into copies. Only the last copy keeps the delay. */
export function applyMultiplier(
  action: Action,
  { extras }: SourceAction,
  findings: Findings,
): Action[] {
  const multiplier =
    readIntegerExtra(extras, { extraId: 'extra_multiplier', name: 'a run count' }, findings) ?? 1;
  const runCount = clampToRange(multiplier, MULTIPLIER_RANGE);
  if (runCount !== multiplier) {
    findings.addDifference(
      `An action's runs for each press changed from ${multiplier} to ${runCount}.`,
    );
  }
  return Array.from({ length: runCount }, (_, index) => ({
    ...action,
    id: index === 0 ? action.id : `${action.id}-${index + 1}`,
    delayAfterMs: index === runCount - 1 ? action.delayAfterMs : 0,
  }));
}
