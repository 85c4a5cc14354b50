import { memoizeByIdentity } from '../common/memoizeByIdentity';
import { DEFAULT_PARALLEL_WINDOW_MS, type Trigger, type TriggerKey } from '../model/trigger';
import { getParallelPressKeys } from '../model/triggerDefect';
import { isParallelTrigger } from './triggerShape';

/** The time that a sequence allows for its next press, and which feature of it needs that press. */
export type Gap = { durationMs: number; cause: 'DOUBLE_PRESS' | 'PRESS_COUNT' | 'SEQUENCE' };

/** A trigger as the engine decodes it: keys held together, or presses in turn. */
export type PressPattern = {
  /** A single press is parallel, with one key. */
  isParallel: boolean;
  /** One entry for each press. */
  keys: readonly TriggerKey[];
  /** `gaps[i]` follows `keys[i]`, so the last key has none. Empty if the pattern is parallel. */
  gaps: readonly Gap[];
  /** The modifiers that only have to be held already (rule 6). */
  modifiers: readonly TriggerKey[];
  longPressMs: number;
  parallelWindowMs: number;
};

function listPressesInTurn(trigger: Trigger): Pick<PressPattern, 'keys' | 'gaps' | 'modifiers'> {
  const keys: TriggerKey[] = [];
  const gaps: Gap[] = [];
  for (const key of trigger.keys) {
    if (keys.length > 0) gaps.push({ durationMs: trigger.sequenceTimeoutMs, cause: 'SEQUENCE' });
    keys.push(key);
    const isDouble = key.clickType === 'DOUBLE';
    const cause = isDouble ? 'DOUBLE_PRESS' : 'PRESS_COUNT';
    for (let count = 1; count < (isDouble ? 2 : trigger.pressCount); count++) {
      gaps.push({ durationMs: trigger.doublePressMs, cause });
      keys.push(key);
    }
  }
  return { keys, gaps, modifiers: [] };
}

function listParallelPresses(trigger: Trigger): Pick<PressPattern, 'keys' | 'gaps' | 'modifiers'> {
  const keys = getParallelPressKeys(trigger.keys);
  return { keys, gaps: [], modifiers: trigger.keys.filter((key) => !keys.includes(key)) };
}

export const getPressPattern = memoizeByIdentity((trigger: Trigger): PressPattern => {
  const { longPressMs, parallelWindowMs = DEFAULT_PARALLEL_WINDOW_MS } = trigger;
  const { keys, gaps, modifiers } = isParallelTrigger(trigger)
    ? listParallelPresses(trigger)
    : listPressesInTurn(trigger);
  return { isParallel: gaps.length === 0, keys, gaps, modifiers, longPressMs, parallelWindowMs };
});
