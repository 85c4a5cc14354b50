import type { ActionParams } from '../../../actions/fieldTypes';
import type { SwitchMode } from '../../../actions/nativeCall';
import type { ActionType } from '../../../actions/registry';
import type { ActionConverter } from '../conversion';

export type ConverterTable = Record<string, ActionConverter>;

export function mapTo(type: ActionType, params?: ActionParams, change?: string): ActionConverter {
  return () => ({ type, params, change });
}

export function markUnsupported(missingFeature: string): ActionConverter {
  return () => ({ missingFeature });
}

/** Returns the entries for the ids toggle_`name`, enable_`name` and disable_`name`. */
export function mapSwitch(
  name: string,
  createConverter: (mode: SwitchMode) => ActionConverter,
): ConverterTable {
  return {
    [`toggle_${name}`]: createConverter('TOGGLE'),
    [`enable_${name}`]: createConverter('ON'),
    [`disable_${name}`]: createConverter('OFF'),
  };
}
