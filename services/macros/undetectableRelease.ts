import { getActionDefinition } from '../actions/registry';
import type { ActionContext } from '../actions/types';
import type { Action } from '../model/action';
import type { KeyMap } from '../model/keyMap';
import type { Trigger } from '../model/trigger';
import { findGestureCall } from './gesturePreview';
import { adaptLayerMode, findUnholdableCause } from './unholdableTrigger';

export const FLOATING_TOUCH_EXPLANATION =
  "Android ends your touch on a floating button as soon as Knurl touches the screen, so Knurl can't tell when you let go.";

export function hasFloatingButton(trigger: Trigger): boolean {
  return trigger.keys.some((key) => key.source === 'FLOATING_BUTTON');
}

function isTouchAction({ type, params }: Action, context: ActionContext): boolean {
  return findGestureCall(getActionDefinition(type), params, context) !== undefined;
}

/** Says why `actions` can't last until `trigger` is released, or returns `undefined` if they can. */
export function findUndetectableReleaseCause(
  { trigger, actions }: Pick<KeyMap, 'trigger' | 'actions'>,
  context: ActionContext,
): string | undefined {
  const cancelsOwnTouch =
    hasFloatingButton(trigger) && actions.some((action) => isTouchAction(action, context));
  return cancelsOwnTouch ? FLOATING_TOUCH_EXPLANATION : findUnholdableCause(trigger);
}

function clearRepeatRelease(action: Action, trigger: Trigger, context: ActionContext): Action {
  const endsAtFirstRun =
    action.repeat &&
    action.stopRepeatOnRelease &&
    findUndetectableReleaseCause({ trigger, actions: [action] }, context) !== undefined;
  return endsAtFirstRun ? { ...action, stopRepeatOnRelease: false } : action;
}

/**
 * A repeat, a loop and a layer last until the release by default. Where that would end them at
 * once, they last until the trigger fires again instead (rules 16 and 19).
 */
export function clearUndetectableReleases(keyMap: KeyMap, context: ActionContext): KeyMap {
  if (!findUndetectableReleaseCause(keyMap, context)) return keyMap;
  const { trigger, actions, loop } = keyMap;
  return {
    ...keyMap,
    actions: actions.map((action) =>
      clearRepeatRelease(adaptLayerMode(action, trigger), trigger, context),
    ),
    loop: loop && { ...loop, stopOnRelease: false },
  };
}
