import { formatDuration } from '../../../../services/common/format';
import { clampToRange } from '../../../../services/common/schema';
import {
  getBrightnessPercent,
  getNextBrightness,
  getNextInCycle,
  stepBrightness,
} from '../../engine/phoneLogic';
import { applySwitchMode, type CallOf, describeSwitch, type PhoneContext } from './context';

const MAGNIFICATION_RANGE = { min: 1, max: 8 };

export function performSystemSetting(
  { state }: PhoneContext,
  call: CallOf<'systemSetting'>,
): string {
  switch (call.operation) {
    case 'STEP_BRIGHTNESS':
    case 'SET_BRIGHTNESS':
      state.isAutoBrightnessOn = false;
      state.brightnessLevel =
        call.operation === 'STEP_BRIGHTNESS'
          ? stepBrightness(state.brightnessLevel, call.percent)
          : getNextBrightness(state.brightnessLevel, call.percents);
      return `Brightness ${getBrightnessPercent(state.brightnessLevel)}%`;
    case 'AUTO_BRIGHTNESS':
      state.isAutoBrightnessOn = applySwitchMode(call.mode, state.isAutoBrightnessOn);
      return describeSwitch('Adaptive brightness', state.isAutoBrightnessOn);
    case 'AUTO_ROTATE':
      state.isAutoRotateOn = applySwitchMode(call.mode, state.isAutoRotateOn);
      return describeSwitch('Auto-rotate', state.isAutoRotateOn);
    case 'SET_ROTATION':
      state.isAutoRotateOn = false;
      state.rotationDegrees = getNextInCycle(call.angles, state.rotationDegrees);
      return `Screen rotated to ${state.rotationDegrees}°`;
    case 'SET_SCREEN_TIMEOUT':
      state.screenTimeoutSeconds = getNextInCycle(call.seconds, state.screenTimeoutSeconds);
      return `Screen timeout ${formatDuration(state.screenTimeoutSeconds * 1000)}`;
  }
}

export function wakeScreen({ state }: PhoneContext): string {
  state.isScreenOn = true;
  return 'Woke the screen';
}

export function performScreenLayer(
  { state, wallTime }: PhoneContext,
  call: CallOf<'screenLayer'>,
): string {
  if (call.operation === 'KEEP_AWAKE') {
    const isOn = applySwitchMode(call.mode, wallTime.epochMs < state.keepAwakeEndEpochMs);
    const endEpochMs = call.durationMs
      ? wallTime.epochMs + call.durationMs
      : Number.MAX_SAFE_INTEGER;
    state.keepAwakeEndEpochMs = isOn ? endEpochMs : 0;
    return isOn ? 'The screen stays on' : 'The screen can time out again';
  }
  const { mode, color, strengthPercent } = call;
  const isOn = applySwitchMode(mode, state.screenFilter !== undefined);
  state.screenFilter = isOn ? { color, strengthPercent } : undefined;
  return describeSwitch('Screen tint', isOn);
}

export function performMagnify({ state }: PhoneContext, call: CallOf<'magnify'>): string {
  const currentScale = state.magnificationScale;
  if (call.operation === 'ZOOM') {
    state.magnificationScale = clampToRange(currentScale + call.step, MAGNIFICATION_RANGE);
  } else {
    state.magnificationScale = applySwitchMode(call.mode, currentScale > 1) ? call.scale : 1;
  }
  return state.magnificationScale > 1
    ? `Magnifier at ${state.magnificationScale}×`
    : 'Magnifier off';
}
