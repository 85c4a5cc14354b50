import { getKeyDefinition } from '../keys/catalogue';
import { isAssistantKey, KEY_CODES } from '../keys/keyCodes';
import { isMissingButton } from '../model/missingButtons';
import { acceptsAnyDevice, type Trigger, type TriggerKey } from '../model/trigger';
import { findTriggerDefect } from '../model/triggerDefect';
import { canHoldKey } from '../triggers/triggerShape';
import { findAccessProblems, type Problem, type ProblemContext } from './problem';

const EDIT_TRIGGER = { type: 'EDIT', tab: 'trigger' } as const;

const MISSING_BUTTON: Problem = {
  kind: 'MISSING_BUTTON',
  label: 'Missing button',
  message: 'Its floating button was deleted.',
  fix: EDIT_TRIGGER,
};

const FINGERPRINT_UNSUPPORTED: Problem = {
  kind: 'UNSUPPORTED',
  label: 'Not on this phone',
  message: "This phone doesn't report fingerprint swipes.",
  fix: EDIT_TRIGGER,
};

const MOUSE_UNSUPPORTED: Problem = {
  kind: 'UNSUPPORTED',
  label: 'Not on this phone',
  message: 'This mouse button needs Android 14 or later.',
  fix: EDIT_TRIGGER,
};

const MOUSE_NOT_SET_UP: Problem = {
  kind: 'INPUT_NOT_SET_UP',
  label: 'Mouse not set up',
  message: 'This button works only while Knurl captures the mouse.',
  fix: { type: 'SET_UP_INPUT', topic: 'mouse' },
};

const SIDE_KEY_NOT_SET_UP: Problem = {
  kind: 'INPUT_NOT_SET_UP',
  label: 'Side key not set up',
  message: 'The side key works only while Knurl is the assistant app.',
  fix: { type: 'SET_UP_INPUT', topic: 'side-key' },
};

const POWER_KEY_RESERVED: Problem = {
  kind: 'UNSUPPORTED',
  label: 'Power key',
  message: 'Android keeps the power key to itself. Use it as the Side key.',
  fix: { type: 'SET_UP_INPUT', topic: 'side-key' },
};

const HOLD_UNDETECTABLE: Problem = {
  kind: 'TRIGGER_DEFECT',
  label: "Trigger can't work",
  message: "Android doesn't report how long this key is held.",
  fix: EDIT_TRIGGER,
};

function findHardwareKeyProblems(key: TriggerKey, { phone }: ProblemContext): Problem[] {
  if (key.keyCode === KEY_CODES.POWER) return [POWER_KEY_RESERVED];
  if (key.clickType === 'LONG' && !canHoldKey(key)) return [HOLD_UNDETECTABLE];
  if (isAssistantKey(key.keyCode) && phone.sideKey !== 'SELECTED') return [SIDE_KEY_NOT_SET_UP];

  const needsMouseCapture =
    !key.keyCode && getKeyDefinition(key.keyCode, key.scanCode).group === 'Mouse and stylus';
  if (needsMouseCapture && phone.mouseCapture === 'UNSUPPORTED') return [MOUSE_UNSUPPORTED];
  if (needsMouseCapture && phone.mouseCapture === 'OFF') return [MOUSE_NOT_SET_UP];

  if (acceptsAnyDevice(key) || phone.inputDevices.some(({ id }) => id === key.deviceId)) return [];
  const message = `${key.deviceName ?? 'Its input device'} isn't connected.`;
  return [{ kind: 'DEVICE_NOT_CONNECTED', label: 'Not connected', message, fix: EDIT_TRIGGER }];
}

export function findKeyProblems(key: TriggerKey, context: ProblemContext): Problem[] {
  switch (key.source) {
    case 'KEY':
      return findHardwareKeyProblems(key, context);
    case 'FINGERPRINT':
      return context.phone.supportsFingerprintGestures ? [] : [FINGERPRINT_UNSUPPORTED];
    case 'FLOATING_BUTTON':
      return findAccessProblems(['OVERLAY'], 'A floating button', context);
  }
}

/** The problems that keep a key map disabled come first. */
export function findTriggerProblems(trigger: Trigger, context: ProblemContext): Problem[] {
  const problems: Problem[] = [];
  if (trigger.keys.some((key) => isMissingButton(key, context.buttons)))
    problems.push(MISSING_BUTTON);
  const defect = findTriggerDefect(trigger);
  if (defect) {
    problems.push({
      kind: 'TRIGGER_DEFECT',
      label: "Trigger can't work",
      message: defect,
      fix: EDIT_TRIGGER,
    });
  }
  return [...problems, ...trigger.keys.flatMap((key) => findKeyProblems(key, context))];
}
