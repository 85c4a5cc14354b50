import { isAssistantKey } from '../keys/keyCodes';
import type { KeyImitation } from '../keys/types';
import type { Trigger, TriggerKey } from '../model/trigger';
import { getParallelPressKeys } from '../model/triggerDefect';
import { isModifierCondition, isParallelTrigger } from './triggerShape';

/** Whether `consumeEvent` has an effect on `key`. */
export function isConsumableKey(trigger: Trigger, key: TriggerKey): boolean {
  return key.source === 'KEY' && !isAssistantKey(key.keyCode) && !isModifierCondition(trigger, key);
}

/** Whether a down of `key` can leave the trigger incomplete, so that rule 13 gives it back. */
function mayNeedGiveBack(trigger: Trigger, key: TriggerKey): boolean {
  if (!isConsumableKey(trigger, key)) return false;
  if (key.clickType !== 'SHORT' || trigger.pressCount > 1) return true;
  if (isParallelTrigger(trigger)) return getParallelPressKeys(trigger.keys).length > 1;
  return key !== trigger.keys.at(-1);
}

/** A key that is known only by its scan code has no key code to send. */
export function getImitationReach(
  { keyCode = 0 }: TriggerKey,
  imitation: KeyImitation,
): KeyImitation['otherKeys'] {
  if (keyCode === 0) return 'NOWHERE';
  return imitation.keyCodes.includes(keyCode) ? 'EVERYWHERE' : imitation.otherKeys;
}

/** Whether consuming `key` would lose the presses that do not complete the trigger. */
export function canLosePresses(
  trigger: Trigger,
  key: TriggerKey,
  imitation: KeyImitation,
): boolean {
  return mayNeedGiveBack(trigger, key) && getImitationReach(key, imitation) !== 'EVERYWHERE';
}

/**
 * Turns `consumeEvent` off for a key that an edit puts at risk of losing presses, and on again
 * when the risk ends. In between, the user's own choice stands.
 */
export function applyConsumeDefaults(
  previous: Trigger,
  next: Trigger,
  imitation: KeyImitation,
): Trigger {
  const keys = next.keys.map((key) => {
    const wasAtRisk = previous.keys.some(
      (previousKey) =>
        previousKey.id === key.id && canLosePresses(previous, previousKey, imitation),
    );
    const isAtRisk = canLosePresses(next, key, imitation);
    return isAtRisk === wasAtRisk ? key : { ...key, consumeEvent: !isAtRisk };
  });
  return { ...next, keys };
}
