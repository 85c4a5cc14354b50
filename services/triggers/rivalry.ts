import {
  acceptsAnyDevice,
  canMatchSamePress,
  type Trigger,
  type TriggerKey,
} from '../model/trigger';
import { getPressPattern, type Gap, type PressPattern } from './pressPattern';
import { canHoldKey } from './triggerShape';
import { isTypingKey } from './typingKeys';

/** How long a complete trigger waits for a rival (rule 9), and which feature of it is the cause. */
export type Wait = { durationMs: number; cause: Gap['cause'] | 'LONG_PRESS' | 'PARALLEL' };

type Keys = readonly TriggerKey[];

function isLongKey(key: TriggerKey | undefined): boolean {
  return key?.clickType === 'LONG';
}

/** Whether `keys` begins with the presses of `prefix`, each Long in both or in neither. */
function startsWithKeys(keys: Keys, prefix: Keys): boolean {
  return prefix.every((prefixKey, index) => {
    const key = keys[index];
    return key && isLongKey(key) === isLongKey(prefixKey) && canMatchSamePress(key, prefixKey);
  });
}

function sortAnyDeviceLast(keys: Keys): TriggerKey[] {
  return keys.filter((key) => !acceptsAnyDevice(key)).concat(keys.filter(acceptsAnyDevice));
}

/** Whether each key of `subset` matches a different one of `keys`, in any order. */
function containsAllKeys(keys: Keys, subset: Keys): boolean {
  if (subset.length < 2) {
    return subset.every((subsetKey) => keys.some((key) => canMatchSamePress(key, subsetKey)));
  }
  // Keys with a device are paired first, so that none takes an any-device key that another needs.
  const unpairedKeys = sortAnyDeviceLast(keys);
  for (const subsetKey of sortAnyDeviceLast(subset)) {
    const index = unpairedKeys.findIndex((key) => canMatchSamePress(key, subsetKey));
    if (index === -1) return false;
    unpairedKeys.splice(index, 1);
  }
  return true;
}

/** Whether the same presses complete both triggers. A double press equals a count of 2. */
export function areDuplicateTriggers(firstTrigger: Trigger, secondTrigger: Trigger): boolean {
  const first = getPressPattern(firstTrigger);
  const second = getPressPattern(secondTrigger);
  if (first.isParallel !== second.isParallel || first.keys.length !== second.keys.length) {
    return false;
  }
  if (!first.isParallel) return startsWithKeys(first.keys, second.keys);
  return (
    first.modifiers.length === second.modifiers.length &&
    first.keys.some(isLongKey) === second.keys.some(isLongKey) &&
    containsAllKeys(firstTrigger.keys, secondTrigger.keys)
  );
}

/** Rule 8: while a modifier is held, a typing key matches only the triggers that name it. */
function isExcludedByModifier(keys: Keys, modifiers: Keys, rival: Trigger): boolean {
  return (
    modifiers.some(({ keyCode }) => !rival.keys.some((key) => key.keyCode === keyCode)) &&
    keys.some(({ keyCode }) => isTypingKey(keyCode))
  );
}

/** Returns the time from the last down until the pattern is complete. */
function getHoldMs({ keys, longPressMs }: PressPattern): number {
  return isLongKey(keys.at(-1)) ? longPressMs : 0;
}

/** Returns the part of `timeoutMs`, which starts at the last down, that outlasts `own`. */
function findHeldWait(
  own: PressPattern,
  timeoutMs: number,
  cause: Wait['cause'],
): Wait | undefined {
  const durationMs = timeoutMs - getHoldMs(own);
  return durationMs > 0 ? { durationMs, cause } : undefined;
}

function findWaitForParallel(own: PressPattern, rival: PressPattern): Wait | undefined {
  const isOwnLong = own.keys.some(isLongKey);
  const isRivalLong = rival.keys.some(isLongKey);
  const hasMoreKeys = rival.keys.length > own.keys.length;
  const usesMore = isOwnLong ? isRivalLong && hasMoreKeys : isRivalLong || hasMoreKeys;
  const isRival =
    usesMore &&
    own.isParallel &&
    own.keys.every(canHoldKey) &&
    containsAllKeys(own.modifiers, rival.modifiers) &&
    containsAllKeys(rival.keys, own.keys);
  if (!isRival) return undefined;
  return hasMoreKeys
    ? findHeldWait(own, rival.parallelWindowMs, 'PARALLEL')
    : findHeldWait(own, rival.longPressMs, 'LONG_PRESS');
}

/** Counts the first steps of a sequence that the downs of `modifiers` can match. */
function countModifierSteps(steps: Keys, modifiers: Keys): number {
  let count = Math.min(steps.length, modifiers.length);
  while (count > 0 && !containsAllKeys(modifiers, steps.slice(0, count))) count--;
  return count;
}

/** Whether `rivalTrigger` is a sequence that the modifiers of `trigger` start (rule 6). */
export function startsOnModifiersOf(rivalTrigger: Trigger, trigger: Trigger): boolean {
  const rival = getPressPattern(rivalTrigger);
  return (
    !rival.isParallel && countModifierSteps(rival.keys, getPressPattern(trigger).modifiers) > 0
  );
}

/** Whether the presses of `own` take a sequence through `steps`, up to the down of the last one. */
function canEnterSteps(own: PressPattern, steps: Keys): boolean {
  const earlierSteps = steps.slice(0, -1);
  if (!own.isParallel) {
    return (
      startsWithKeys(own.keys, earlierSteps) && containsAllKeys(own.keys.slice(-1), steps.slice(-1))
    );
  }
  // Parallel keys go down together, and each stays down until the last one has.
  return (
    earlierSteps.every((key) => !isLongKey(key) && canHoldKey(key)) &&
    containsAllKeys(own.keys, steps)
  );
}

function findWaitForSequence(own: PressPattern, rival: PressPattern): Wait | undefined {
  const startIndex = countModifierSteps(rival.keys, own.modifiers);
  const lastIndex = startIndex + own.keys.length - 1;
  const steps = rival.keys.slice(startIndex, lastIndex + 1);
  const lastStep = rival.keys[lastIndex];
  if (!lastStep || !canEnterSteps(own, steps)) return undefined;
  if (isLongKey(lastStep) && !canHoldKey(lastStep)) return undefined;

  const gap = rival.gaps[lastIndex];
  const longPressWait = findHeldWait(own, rival.longPressMs, 'LONG_PRESS');
  if (!isLongKey(own.keys.at(-1))) return isLongKey(lastStep) ? longPressWait : gap;

  // A rival must take each Long press as Long, unless it began earlier, on one of the modifiers.
  const isOlderAttempt = startIndex > 0;
  if (!isOlderAttempt) return startsWithKeys(steps, own.keys) ? gap : undefined;
  if (isLongKey(lastStep)) return gap ?? longPressWait;
  // Rule 7 limits how long a Short step may be held.
  return gap && Math.max(rival.longPressMs, gap.durationMs) > own.longPressMs ? gap : undefined;
}

/**
 * Returns how long `trigger`, once complete, can wait while `rivalTrigger` is live. It assumes that
 * parallel keys go down together, in any order, and that the presses of a sequence do not overlap.
 */
export function findWait(trigger: Trigger, rivalTrigger: Trigger): Wait | undefined {
  const own = getPressPattern(trigger);
  const rival = getPressPattern(rivalTrigger);
  if (isExcludedByModifier(own.keys, own.modifiers, rivalTrigger)) return undefined;
  return rival.isParallel ? findWaitForParallel(own, rival) : findWaitForSequence(own, rival);
}

/**
 * Whether entering `trigger` can fire `rivalTrigger` instead, under the assumptions of `findWait`.
 * Only an older attempt can do that (rule 9): a sequence that starts on the trigger's modifiers,
 * which start no attempt of the trigger itself (rule 6), and ends on one of its presses.
 */
export function isPreemptedBy(trigger: Trigger, rivalTrigger: Trigger): boolean {
  if (!startsOnModifiersOf(rivalTrigger, trigger)) return false;

  const own = getPressPattern(trigger);
  const rival = getPressPattern(rivalTrigger);
  const startIndex = countModifierSteps(rival.keys, own.modifiers);
  const steps = rival.keys.slice(startIndex);
  const lastStep = steps.at(-1);
  const hasLongModifierStep = rival.keys.slice(0, startIndex).some(isLongKey);
  if (!lastStep || hasLongModifierStep || !canEnterSteps(own, steps)) return false;
  if (isExcludedByModifier(steps, own.modifiers, rivalTrigger)) return false;

  if (steps.length === own.keys.length) return getHoldMs(rival) <= getHoldMs(own);
  // The remaining keys go down while the last step is held, which ends a Long step (rule 7).
  return canHoldKey(lastStep) && !isLongKey(lastStep);
}
