import {
  FLOATING_TOUCH_EXPLANATION,
  hasFloatingButton,
  isHeldTouchType,
} from '../macros/floatingTouch';
import type { Action } from '../model/action';
import type { Trigger } from '../model/trigger';
import type { Problem } from './problem';

/** The picker refuses this combination, but the button can be added after the action. */
export function findHeldTouchProblems(action: Action, trigger: Trigger): Problem[] {
  if (!isHeldTouchType(action.type) || !hasFloatingButton(trigger)) return [];
  return [
    {
      kind: 'UNSUPPORTED',
      label: "Can't hold a touch",
      message: `${FLOATING_TOUCH_EXPLANATION} Use the Long press action instead.`,
      fix: { type: 'EDIT', tab: 'actions' },
    },
  ];
}
