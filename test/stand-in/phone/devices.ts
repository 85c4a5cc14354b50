import type { InputDevice } from '../../../services/input/serviceState';

export const DEVICES = {
  builtIn: { id: 'built-in', name: 'Phone buttons', isExternal: false },
  gamepad: { id: 'gamepad', name: 'Wireless gamepad', isExternal: true },
  keyboard: { id: 'keyboard', name: 'USB keyboard', isExternal: true },
  headset: { id: 'headset', name: 'Headset', isExternal: true },
  mouse: { id: 'mouse', name: 'Mouse', isExternal: true },
} satisfies Record<string, InputDevice>;

export function createExternalDevice(id: string): InputDevice {
  return { id, name: id, isExternal: true };
}
