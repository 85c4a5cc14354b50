import { getActionDefinition } from '../actions/registry';
import type { Action } from '../model/action';
import type { Trigger } from '../model/trigger';
import { canHoldKey, isParallelTrigger } from '../triggers/triggerShape';

/**
 * Says why `trigger` is released in the instant that it fires, or returns `undefined` if it can be
 * held. Any key of its last step releases it (rule 15).
 */
export function findUnholdableCause(trigger: Trigger): string | undefined {
  const lastStepKeys = isParallelTrigger(trigger) ? trigger.keys : trigger.keys.slice(-1);
  const key = lastStepKeys.find((stepKey) => !canHoldKey(stepKey));
  if (!key) return undefined;
  return key.source === 'FINGERPRINT'
    ? "A fingerprint swipe can't be held."
    : "Android doesn't report how long the side key or an assistant button is held.";
}

/** Whether actions of this type hold a touch until the trigger is released. */
export function isHeldTouchType(type: string): boolean {
  return type === 'TOUCH_HOLD';
}

/** Returns the field whose current value makes `action` last until the trigger is released. */
export function findHeldField({ type, params }: Action) {
  return getActionDefinition(type).fields.find(
    ({ name, heldValue }) => heldValue !== undefined && params[name] === heldValue,
  );
}

/** Changes a layer's default mode, HOLD, to TOGGLE if `trigger` can't be held. */
export function adaptLayerMode(action: Action, trigger: Trigger): Action {
  const { mode = 'HOLD' } = action.params;
  if (action.type !== 'LAYER' || mode !== 'HOLD' || !findUnholdableCause(trigger)) return action;
  return { ...action, params: { ...action.params, mode: 'TOGGLE' } };
}
