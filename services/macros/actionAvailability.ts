import { isActionSupported, type RegisteredAction } from '../actions/registry';
import { getAndroidVersion } from '../common/androidVersions';
import type { Trigger } from '../model/trigger';
import { FLOATING_TOUCH_EXPLANATION, hasFloatingButton } from './undetectableRelease';
import { findUnholdableCause, isHeldTouchType } from './unholdableTrigger';

/** `label` is for a badge, and `message` is a sentence. */
type Unavailability = { label: string; message: string };

function findHeldTouchUnavailability(trigger: Trigger): Unavailability | undefined {
  if (hasFloatingButton(trigger)) {
    return { label: 'Not for floating buttons', message: FLOATING_TOUCH_EXPLANATION };
  }
  const message = findUnholdableCause(trigger);
  return message ? { label: 'Not for this trigger', message } : undefined;
}

/** Explains why an action cannot be added, or returns `undefined` if it can. */
export function findUnavailability(
  { type, minApi, maxApi }: RegisteredAction,
  apiLevel: number,
  trigger: Trigger,
): Unavailability | undefined {
  if (isActionSupported(type, apiLevel)) {
    return isHeldTouchType(type) ? findHeldTouchUnavailability(trigger) : undefined;
  }
  if (maxApi !== undefined && apiLevel > maxApi) {
    return {
      label: `Up to Android ${getAndroidVersion(maxApi)}`,
      message: `Apps can't do this after Android ${getAndroidVersion(maxApi)}.`,
    };
  }
  return {
    label: `Needs Android ${getAndroidVersion(minApi)}`,
    message: `It needs Android ${getAndroidVersion(minApi)} or later.`,
  };
}
