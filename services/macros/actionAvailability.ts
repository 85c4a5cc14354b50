import { isActionSupported, type RegisteredAction } from '../actions/registry';
import { FLOATING_TOUCH_EXPLANATION, isHeldTouchType } from './floatingTouch';

const ANDROID_VERSIONS: Record<number, string> = {
  26: '8',
  27: '8.1',
  28: '9',
  29: '10',
  30: '11',
  31: '12',
  32: '12L',
  33: '13',
  34: '14',
  35: '15',
  36: '16',
};

/** `label` is for a badge, and `message` is a sentence. */
export type Unavailability = { label: string; message: string };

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
      label: `Up to Android ${ANDROID_VERSIONS[maxApi]}`,
      message: `Apps can’t do this after Android ${ANDROID_VERSIONS[maxApi]}.`,
    };
  }
  return {
    label: `Needs Android ${ANDROID_VERSIONS[minApi]}`,
    message: `It needs Android ${ANDROID_VERSIONS[minApi]} or later.`,
  };
}
