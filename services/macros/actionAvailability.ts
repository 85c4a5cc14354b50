import { isActionSupported, type RegisteredAction } from '../actions/registry';
import { getAndroidVersion } from '../common/androidVersions';
import { FLOATING_TOUCH_EXPLANATION, isHeldTouchType } from './floatingTouch';

/** `label` is for a badge, and `message` is a sentence. */
type Unavailability = { label: string; message: string };

/** Explains why an action cannot be added, or returns `undefined` if it can. */
export function findUnavailability(
  { type, minApi, maxApi }: RegisteredAction,
  apiLevel: number,
  hasFloatingButton: boolean,
): Unavailability | undefined {
  if (hasFloatingButton && isHeldTouchType(type)) {
    return { label: 'Not for floating buttons', message: FLOATING_TOUCH_EXPLANATION };
  }
  if (isActionSupported(type, apiLevel)) return undefined;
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
