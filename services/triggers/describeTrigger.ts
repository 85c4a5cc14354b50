import { formatList } from '../common/format';
import { getKeyName } from '../keys/catalogue';
import type { ButtonIndex } from '../model/missingButtons';
import type { KeyIdentity, Trigger, TriggerKey } from '../model/trigger';
import { isLongParallelTrigger, isParallelTrigger } from './triggerShape';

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
export function describeTrigger(trigger: Trigger, buttons: ButtonIndex): string {
  const { keys, pressCount } = trigger;
  if (isParallelTrigger(trigger)) {
    const names = formatList(keys.map((key) => getTriggerKeyName(key, buttons)));
    return `${names} ${isLongParallelTrigger(trigger) ? 'held together' : 'together'}`;
  }
  const steps = keys.map((key) => describeStep(key, buttons)).join(', then ');
  return pressCount > 1 ? `${steps} ${pressCount} times` : steps;
}
