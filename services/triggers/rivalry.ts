import {
  canMatchSamePress,
  DEFAULT_PARALLEL_WINDOW_MS,
  type Trigger,
  type TriggerKey,
} from '../model/trigger';
import { getParallelPressKeys } from '../model/triggerDefect';
import { isLongParallelTrigger, isParallelTrigger, isSingleShortPress } from './triggerShape';

/** How long a complete trigger waits for a rival (rule 9), and which feature of it is the cause. */
export type Wait = {
  durationMs: number;
  cause: 'LONG_PRESS' | 'DOUBLE_PRESS' | 'PRESS_COUNT' | 'SEQUENCE' | 'PARALLEL';
};

/** One press of a trigger that is not parallel. `gap` is the time allowed for the next press. */
type Step = { key: TriggerKey; isLong: boolean; gap: Wait };

function flattenSteps({ keys, pressCount, doublePressMs, sequenceTimeoutMs }: Trigger): Step[] {
  return keys.flatMap((key) => {
    const isDouble = key.clickType === 'DOUBLE';
    const repeatedStep: Step = {
      key,
      isLong: false,
      gap: { durationMs: doublePressMs, cause: isDouble ? 'DOUBLE_PRESS' : 'PRESS_COUNT' },
    };
    const lastStep: Step = {
      key,
      isLong: key.clickType === 'LONG',
      gap: { durationMs: sequenceTimeoutMs, cause: 'SEQUENCE' },
    };
    return [...Array<Step>(isDouble ? 1 : pressCount - 1).fill(repeatedStep), lastStep];
  });
}

function isSameStep(step: Step, other: Step | undefined): boolean {
  return other?.isLong === step.isLong && canMatchSamePress(step.key, other.key);
}

function containsAllKeys(keys: readonly TriggerKey[], subset: readonly TriggerKey[]): boolean {
  return subset.every((subsetKey) => keys.some((key) => canMatchSamePress(key, subsetKey)));
}

/** Whether the same presses complete both triggers. A double press equals a count of 2. */
export function areDuplicateTriggers(first: Trigger, second: Trigger): boolean {
  if (isParallelTrigger(first) !== isParallelTrigger(second)) return false;
  if (isParallelTrigger(first)) {
    return (
      isLongParallelTrigger(first) === isLongParallelTrigger(second) &&
      containsAllKeys(first.keys, second.keys) &&
      containsAllKeys(second.keys, first.keys)
    );
  }
  const firstSteps = flattenSteps(first);
  const secondSteps = flattenSteps(second);
  return (
    firstSteps.length === secondSteps.length &&
    firstSteps.every((step, index) => isSameStep(step, secondSteps[index]))
  );
}

function findWaitForSteps(trigger: Trigger, rival: Trigger): Wait | undefined {
  const steps = flattenSteps(trigger);
  const rivalSteps = flattenSteps(rival);
  const lastStep = steps.at(-1);
  const rivalStep = rivalSteps[steps.length - 1];
  if (!lastStep || !rivalStep || !canMatchSamePress(lastStep.key, rivalStep.key)) return undefined;
  if (!steps.slice(0, -1).every((step, index) => isSameStep(step, rivalSteps[index]))) {
    return undefined;
  }
  if (rivalStep.isLong && !lastStep.isLong) {
    return { durationMs: rival.longPressMs, cause: 'LONG_PRESS' };
  }
  const hasMoreSteps = rivalSteps.length > steps.length;
  return hasMoreSteps && isSameStep(lastStep, rivalStep) ? rivalStep.gap : undefined;
}

function findWaitForParallel(trigger: Trigger, rival: Trigger): Wait | undefined {
  const completesAtLastDown = isParallelTrigger(trigger)
    ? !isLongParallelTrigger(trigger)
    : isSingleShortPress(trigger);
  const pressKeys = getParallelPressKeys(trigger.keys);
  const rivalPressKeys = getParallelPressKeys(rival.keys);
  const rivalModifiers = rival.keys.filter((key) => !rivalPressKeys.includes(key));
  const isPartOfRival =
    containsAllKeys(rivalPressKeys, pressKeys) && containsAllKeys(trigger.keys, rivalModifiers);
  if (!completesAtLastDown || !isPartOfRival) return undefined;

  if (rivalPressKeys.length > pressKeys.length) {
    return { durationMs: rival.parallelWindowMs ?? DEFAULT_PARALLEL_WINDOW_MS, cause: 'PARALLEL' };
  }
  if (isLongParallelTrigger(rival)) return { durationMs: rival.longPressMs, cause: 'LONG_PRESS' };
  return undefined;
}

/** Returns how long `trigger`, once complete, waits while `rival` is live. */
export function findWait(trigger: Trigger, rival: Trigger): Wait | undefined {
  if (isParallelTrigger(rival)) return findWaitForParallel(trigger, rival);
  return isParallelTrigger(trigger) ? undefined : findWaitForSteps(trigger, rival);
}
