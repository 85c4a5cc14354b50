import { getKeyCodeByName } from '../../../services/keys/catalogue';
import { DEVICES } from '../../../test/stand-in/phone/devices';
import type { PhysicalKey } from '../../../test/stand-in/phone/keys';

/** The values of `KeyboardEvent.code` whose Android name does not follow from their spelling. */
const IRREGULAR_NAMES: Record<string, string> = {
  Backspace: 'DEL',
  Delete: 'FORWARD_DEL',
  Home: 'MOVE_HOME',
  End: 'MOVE_END',
  Backquote: 'GRAVE',
  Equal: 'EQUALS',
  BracketLeft: 'LEFT_BRACKET',
  BracketRight: 'RIGHT_BRACKET',
  Quote: 'APOSTROPHE',
  ContextMenu: 'MENU',
  PrintScreen: 'SYSRQ',
  Pause: 'BREAK',
  NumpadDecimal: 'NUMPAD_DOT',
  MediaTrackNext: 'MEDIA_NEXT',
  MediaTrackPrevious: 'MEDIA_PREVIOUS',
};

function convertToAndroidName(code: string): string {
  return code
    .replace(/^(Key|Digit|Audio)/, '')
    .replace(/^Arrow/, 'Dpad')
    .replace(/^Control/, 'Ctrl')
    .replace(/([a-z])([A-Z\d])/g, '$1_$2');
}

/** Returns the key of the simulated keyboard at the position `code`, if Android has one. */
export function findComputerKey(code: string): PhysicalKey | undefined {
  const keyCode = getKeyCodeByName(IRREGULAR_NAMES[code] ?? convertToAndroidName(code));
  return keyCode ? { keyCode, scanCode: 0, deviceId: DEVICES.keyboard.id } : undefined;
}
