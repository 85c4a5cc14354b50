import { getKeyDefinition } from '../../../services/keys/catalogue';
import { kotlinFacade } from '../engine/kotlinFacade';
import type { EngineStatus } from '../engine/protocol';
import { DEVICES } from '../phone/devices';
import { getAndroidName, isVolumeKey, type PhysicalKey } from '../phone/keys';
import type { PhoneState } from '../phone/phoneState';

export function isHatKey(state: PhoneState, { keyCode, deviceId }: PhysicalKey): boolean {
  const isGamepadDpad =
    deviceId === DEVICES.gamepad.id && getAndroidName(keyCode).startsWith('DPAD_');
  return state.hasHatDpad && isGamepadDpad;
}

/** Explains why Android keeps `key` from the service, or returns `undefined` if it is delivered. */
export function explainUndeliveredKey(
  state: PhoneState,
  status: EngineStatus | undefined,
  key: PhysicalKey,
): string | undefined {
  if (!state.isScreenOn) {
    const isMediaKey = getKeyDefinition(key.keyCode).group === 'Media';
    const reachesMediaSession =
      (isVolumeKey(key.keyCode) && status?.needsScreenOffVolume) ||
      (isMediaKey && status?.needsMediaButtons);
    return reachesMediaSession ? undefined : 'The screen is off.';
  }
  if (key.deviceId === DEVICES.mouse.id && key.keyCode === 0) {
    if (!kotlinFacade.isMouseCaptureSupported(state.apiLevel)) return 'It needs Android 14.';
    return state.mouseCapture === 'OFF' ? "Mouse capture is off in Knurl's settings." : undefined;
  }
  if (isHatKey(state, key) && state.keyboard !== 'SELECTED') {
    return "This D-pad needs Knurl's keyboard.";
  }
  return undefined;
}
