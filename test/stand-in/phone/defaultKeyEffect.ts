import { getKeyDefinition } from '../../../services/keys/catalogue';
import { isModifierKey } from '../../../services/keys/modifiers';
import { CallFailure, getKeyRoute } from '../engine/phoneLogic';
import { sendKeyToApp } from './appKeys';
import type { PhoneContext } from './calls/context';
import { applyDeviceCall } from './calls/performDeviceCall';
import { getAndroidName, isVolumeKey, type PhysicalKey } from './keys';

/** Here every key has a route, so the route tells what the key normally does. */
const UNRESTRICTED_ENVIRONMENT = {
  apiLevel: 36,
  isKeyboardSelected: true,
  hasInputConnection: true,
};

/** Whether holding the key repeats its effect. */
export function isAutoRepeated(keyCode: number): boolean {
  if (isVolumeKey(keyCode) || getAndroidName(keyCode).startsWith('DPAD_')) return true;
  return getKeyDefinition(keyCode).group === 'Keyboard' && !isModifierKey(keyCode);
}

/** Does what Android does with a key that the service did not consume. Returns a line for the feed. */
export function applyDefaultEffect(
  context: PhoneContext,
  { keyCode, scanCode }: PhysicalKey,
): string {
  const press = { call: 'keyEvent', keyCode, metaState: 0, edge: 'PRESS' } as const;
  const route = getKeyRoute(press, UNRESTRICTED_ENVIRONMENT);
  try {
    return route.route === 'EQUIVALENT'
      ? applyDeviceCall(context, route.call)
      : sendKeyToApp(context, keyCode, 0, scanCode);
  } catch (error) {
    if (error instanceof CallFailure) return error.message;
    throw error;
  }
}
