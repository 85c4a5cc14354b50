import type { ActionContext } from '../actions/types';
import { canHoldDown } from '../macros/describeOptions';
import { findUndetectableReleaseCause } from '../macros/undetectableRelease';
import { findHeldField, isHeldTouchType } from '../macros/unholdableTrigger';
import type { Action } from '../model/action';
import type { KeyMap } from '../model/keyMap';
import type { Trigger } from '../model/trigger';
import type { Problem } from './problem';

function createHoldProblems(
  kind: Problem['kind'],
  cause: string | undefined,
  advice: string,
): Problem[] {
  if (!cause) return [];
  const message = `${cause} ${advice}`;
  return [{ kind, label: "Can't be held", message, fix: { type: 'EDIT', tab: 'actions' } }];
}

/**
 * Reports a setting of `action` that needs a release which `trigger` doesn't report. The editor
 * doesn't offer such a setting, but the trigger can change afterwards, and a backup can hold one.
 */
export function findHoldProblems(
  action: Action,
  trigger: Trigger,
  context: ActionContext,
): Problem[] {
  const cause = findUndetectableReleaseCause({ trigger, actions: [action] }, context);
  const heldField = findHeldField(action);
  if (heldField) {
    const advice = `Change “${heldField.label}”, or use another trigger.`;
    return createHoldProblems('NEEDS_HOLD', cause, advice);
  }
  if (isHeldTouchType(action.type)) {
    return createHoldProblems('UNSUPPORTED', cause, 'Use the Long press action instead.');
  }
  if (canHoldDown(action) && action.holdDown) {
    return createHoldProblems(
      'UNSUPPORTED',
      cause,
      'Turn off “Hold down”, or use another trigger.',
    );
  }
  if (action.repeat && action.stopRepeatOnRelease) {
    const advice = 'Save this key map again, and it repeats until you use the trigger again.';
    return createHoldProblems('UNSUPPORTED', cause, advice);
  }
  return [];
}

export function findLoopHoldProblems(keyMap: KeyMap, context: ActionContext): Problem[] {
  if (!keyMap.loop?.stopOnRelease) return [];
  const advice = 'Save this key map again, and it loops until you use the trigger again.';
  return createHoldProblems('UNSUPPORTED', findUndetectableReleaseCause(keyMap, context), advice);
}
