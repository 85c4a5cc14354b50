import type { DeviceCall, SwitchMode } from '../../../../services/actions/nativeCall';
import { CallFailure } from '../../engine/phoneLogic';
import type { WallTime } from '../../engine/protocol';
import type { PhoneEffects } from '../PhoneEffects';
import type { PhoneState } from '../phoneState';

/** `state` is a mutable draft. A function that changes it returns a line for the feed. */
export type PhoneContext = { state: PhoneState; effects: PhoneEffects; wallTime: WallTime };

export type CallOf<Name extends DeviceCall['call']> = Extract<DeviceCall, { call: Name }>;

export function failUnless(condition: unknown, reason: string): asserts condition {
  if (!condition) throw new CallFailure(reason);
}

export function describeSwitch(subject: string, isOn: boolean): string {
  return `${subject} ${isOn ? 'on' : 'off'}`;
}

export function applySwitchMode(mode: SwitchMode, isOn: boolean): boolean {
  return mode === 'TOGGLE' ? !isOn : mode === 'ON';
}

/** Formats SELECT_ALL as "select all". */
export function formatConstant(constantName: string): string {
  return constantName.toLowerCase().replaceAll('_', ' ');
}
