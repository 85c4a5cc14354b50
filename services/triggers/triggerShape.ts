import { isAssistantKey } from '../keys/keyCodes';
import type { Trigger, TriggerKey } from '../model/trigger';
import { getParallelPressKeys } from '../model/triggerDefect';

export function isParallelTrigger({ mode, keys }: Trigger): boolean {
  return mode === 'PARALLEL' && keys.length > 1;
}

export function isLongParallelTrigger(trigger: Trigger): boolean {
  return (
    isParallelTrigger(trigger) &&
    getParallelPressKeys(trigger.keys).some((key) => key.clickType === 'LONG')
  );
}

/** Whether the trigger is one Short key, the only kind that takes a press count (rule 5). */
export function hasSingleShortKey({ keys }: Trigger): boolean {
  return keys.length === 1 && keys[0]?.clickType === 'SHORT';
}

export function isSingleShortPress(trigger: Trigger): boolean {
  return hasSingleShortKey(trigger) && trigger.pressCount === 1;
}

/** Whether `key` is a modifier that only has to be held, and is never consumed (rule 6). */
export function isModifierCondition(trigger: Trigger, key: TriggerKey): boolean {
  return isParallelTrigger(trigger) && !getParallelPressKeys(trigger.keys).includes(key);
}

/** Swipes and assistant launches arrive as a down and an up at the same instant. */
export function canHoldKey(key: TriggerKey): boolean {
  return key.source !== 'FINGERPRINT' && !isAssistantKey(key.keyCode);
}
