import { getActionDefinition } from '../actions/registry';
import type { ActionContext } from '../actions/types';
import type { Action } from '../model/action';
import type { KeyMap } from '../model/keyMap';
import type { Trigger } from '../model/trigger';
import { findGestureCall } from './gesturePreview';

export const FLOATING_TOUCH_EXPLANATION =
  "Android ends your touch on a floating button as soon as Knurl touches the screen, so Knurl can't tell when you let go.";

export function hasFloatingButton(trigger: Trigger): boolean {
  return trigger.keys.some((key) => key.source === 'FLOATING_BUTTON');
}

function isTouchAction({ type, params }: Action, context: ActionContext): boolean {
  return findGestureCall(getActionDefinition(type), params, context) !== undefined;
}

/** Whether actions of this type hold a touch until the trigger is released. */
export function isHeldTouchType(type: string): boolean {
  return type === 'TOUCH_HOLD';
}

export function canDetectRelease({ trigger, actions }: KeyMap, context: ActionContext): boolean {
  return !hasFloatingButton(trigger) || !actions.some((action) => isTouchAction(action, context));
}

/**
 * Clears "until released" wherever an injected touch would cancel the touch on a floating button,
 * which would end the repeat or loop at its first run. Touching the button again stops them
 * instead (rule 19).
 */
export function clearUndetectableReleases(keyMap: KeyMap, context: ActionContext): KeyMap {
  if (canDetectRelease(keyMap, context)) return keyMap;
  return {
    ...keyMap,
    actions: keyMap.actions.map((action) =>
      action.repeat && action.stopRepeatOnRelease && isTouchAction(action, context)
        ? { ...action, stopRepeatOnRelease: false }
        : action,
    ),
    loop: keyMap.loop && { ...keyMap.loop, stopOnRelease: false },
  };
}
