// The decisions of the Kotlin package `app.knurl.engine.actions`, for the simulated phone.
import type { DeviceCall } from '../../../services/actions/nativeCall';
import type { Access } from '../../../services/common/access';
import type { RingerMode } from '../../../services/constraints/types';
import type { ServiceState } from '../../../services/input/serviceState';
import { kotlinFacade } from './kotlinFacade';

/** Mirrors the Kotlin exception. `message` is the reason that is shown to the user. */
export class CallFailure extends Error {}

export type TextField = { text: string; selectionStart: number; selectionEnd: number };

type TextState = { field: TextField; clipboard: string };
type StreamVolume = { index: number; maxIndex: number; isMuted?: boolean };
type KeyEnvironment = {
  apiLevel: number;
  isKeyboardSelected: boolean;
  hasInputConnection: boolean;
};
type KeyRoute =
  | { route: 'EQUIVALENT'; call: DeviceCall }
  | { route: 'KEYBOARD' | 'INPUT_CONNECTION' | 'IGNORED' };

type FailureName =
  | 'APP_NOT_INSTALLED'
  | 'NO_INTENT_RECEIVER'
  | 'PLAYER_NOT_RUNNING'
  | 'NO_TEXT_FIELD'
  | 'ITEM_NOT_FOUND'
  | 'NO_NOTIFICATION';

function callKotlin<Value>(functionName: string, args: object): Value {
  const result = JSON.parse(kotlinFacade.callPhoneLogic(functionName, JSON.stringify(args)));
  if (result.failureReason !== undefined) throw new CallFailure(result.failureReason);
  return result.value;
}

export function createFailure(name: FailureName): CallFailure {
  return new CallFailure(callKotlin<Record<FailureName, string>>('getFailureReasons', {})[name]);
}

/** Throws a `CallFailure` if `call` needs another API level or an access outside `accesses`. */
export function checkRequirements(
  call: DeviceCall,
  apiLevel: number,
  accesses: readonly Access[],
): void {
  callKotlin('checkRequirements', { call, apiLevel, accesses });
}

/** Throws a `CallFailure` if the key cannot be sent. */
export function getKeyRoute(
  call: Extract<DeviceCall, { call: 'keyEvent' }>,
  environment: KeyEnvironment,
): KeyRoute {
  return callKotlin('getKeyRoute', { call, ...environment });
}

export function getKeyImitation(
  apiLevel: number,
  isKeyboardSelected: boolean,
): ServiceState['keyImitation'] {
  return callKotlin('getKeyImitation', { apiLevel, isKeyboardSelected });
}

/** Throws a `CallFailure` if the edit is impossible. */
export function editText(
  call: Extract<DeviceCall, { call: 'editText' }>,
  state: TextState,
  formatDate: (pattern: string) => string,
): TextState {
  const formattedDate = call.operation === 'INSERT_DATE' ? formatDate(call.pattern) : undefined;
  return callKotlin('editText', { call, ...state, formattedDate });
}

export function getNextInCycle<Value extends string | number>(
  values: Value[],
  current: Value,
): Value {
  const nextJson = callKotlin<string>('getNextInCycle', {
    values: values.map((value) => JSON.stringify(value)),
    current: JSON.stringify(current),
  });
  return JSON.parse(nextJson);
}

export function stepVolumeIndex(volume: StreamVolume, steps: number): number {
  return callKotlin('stepVolumeIndex', { ...volume, steps });
}

export function getNextVolumeIndex(volume: StreamVolume, percents: number[]): number {
  return callKotlin('getNextVolumeIndex', { ...volume, percents });
}

/** A brightness `level` runs from 1 to 255. */
export function stepBrightness(level: number, percent: number): number {
  return callKotlin('stepBrightness', { level, percent });
}

export function getNextBrightness(level: number, percents: number[]): number {
  return callKotlin('getNextBrightness', { level, percents });
}

export function getBrightnessPercent(level: number): number {
  return Math.round(100 * callKotlin<number>('convertToSliderPosition', { level }));
}

/** A torch `level` of 0 is off. */
export function stepTorchLevel(level: number, percent: number, maxLevel: number): number {
  return callKotlin('stepTorchLevel', { level, percent, maxLevel });
}

export function describeBattery(percent: number, isCharging: boolean): string {
  return callKotlin('describeBattery', { percent, isCharging });
}

export function describeRingerMode(mode: RingerMode): string {
  return callKotlin('describeRingerMode', { mode });
}

export function describeMediaVolume(volume: StreamVolume): string {
  return callKotlin('describeMediaVolume', volume);
}
