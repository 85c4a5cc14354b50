import { formatList } from '../common/format';
import { getKeyName } from '../keys/catalogue';
import type { ButtonIndex } from '../model/missingButtons';
import type { KeyIdentity, Trigger, TriggerKey } from '../model/trigger';
import { getParallelPressKeys } from '../model/triggerDefect';

/** Returns "Volume down", "Floating button Up", "Fingerprint swipe left" or "Missing button". */
export function getTriggerKeyName(key: KeyIdentity, buttons: ButtonIndex): string {
  switch (key.source) {
    case 'KEY':
      return getKeyName(key.keyCode, key.scanCode);
    case 'FINGERPRINT':
      return `Fingerprint swipe ${key.fingerprintGesture?.toLowerCase() ?? ''}`.trim();
    case 'FLOATING_BUTTON': {
      const button = buttons.get(key.floatingButtonId ?? '');
      return button ? `Floating button ${button.label}`.trim() : 'Missing button';
    }
  }
}

function describeStep(key: TriggerKey, buttons: ButtonIndex): string {
  const name = getTriggerKeyName(key, buttons);
  if (key.clickType === 'SHORT') return name;
  return `${name} ${key.clickType === 'LONG' ? 'long press' : 'double press'}`;
}

/** Describes a trigger for screen readers and for search, as in "Volume down long press". */
export function describeTrigger({ keys, mode, pressCount }: Trigger, buttons: ButtonIndex): string {
  if (mode === 'PARALLEL' && keys.length > 1) {
    const names = formatList(keys.map((key) => getTriggerKeyName(key, buttons)));
    const isLong = getParallelPressKeys(keys).some((key) => key.clickType === 'LONG');
    return `${names} ${isLong ? 'held together' : 'together'}`;
  }
  const steps = keys.map((key) => describeStep(key, buttons)).join(', then ');
  return pressCount > 1 ? `${steps} ${pressCount} times` : steps;
}
