import { stepTorchLevel } from '../../engine/phoneLogic';
import {
  applySwitchMode,
  type CallOf,
  describeSwitch,
  failUnless,
  type PhoneContext,
} from './context';

export function performTorch({ state }: PhoneContext, call: CallOf<'torch'>): string {
  failUnless(call.lens === 'BACK', 'This phone has no flashlight on the front.');
  if (call.operation === 'SWITCH') {
    state.isFlashlightOn = applySwitchMode(call.mode, state.isFlashlightOn);
    state.flashlightPercent = 100;
    return describeSwitch('Flashlight', state.isFlashlightOn);
  }
  const currentPercent = state.isFlashlightOn ? state.flashlightPercent : 0;
  const percent =
    call.operation === 'SET_LEVEL'
      ? call.percent
      : stepTorchLevel(currentPercent, call.percent, 100);
  state.isFlashlightOn = percent > 0;
  if (percent > 0) state.flashlightPercent = percent;
  return `Flashlight at ${percent}%`;
}
