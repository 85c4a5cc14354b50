import { KEY_CODES } from '../../keys/keyCodes';
import { LIMITS } from '../../model/limits';
import {
  ANY_DEVICE,
  DEFAULT_PARALLEL_WINDOW_MS,
  type Trigger,
  type TriggerKey,
} from '../../model/trigger';
import { getParallelPressKeys } from '../../model/triggerDefect';
import type { KeyMapScope } from './conversion';
import type { Findings } from './Findings';
import type { SourceKey, SourceKeyMap } from './sourceFormat';
import { hasFlag } from './sourceValues';
import { readTiming } from './timings';

type SourceTrigger = SourceKeyMap['trigger'];
type KeyFields = Pick<TriggerKey, 'source'> & Partial<TriggerKey>;

export const TRIGGER_FLAGS = {
  vibrate: 1,
  secondVibration: 2,
  screenOff: 4,
  otherApps: 8,
  toast: 16,
};

/** These hold for ordinary keys. On an evdev key only `doNotConsume` has the same meaning. */
const KEY_FLAGS = { doNotConsume: 1, requiresKeyboard: 2, matchScanCode: 4 };

const SOURCE_ANY_DEVICE = 'io.github.sds100.keymapper.ANY_DEVICE';
const SOURCE_THIS_DEVICE = 'io.github.sds100.keymapper.THIS_DEVICE';
const TRIGGER_MODES = ['PARALLEL', 'SEQUENCE', 'UNDEFINED'] as const;

const DROPPED_OPTIONS = [
  [TRIGGER_FLAGS.secondVibration, 'A long press no longer vibrates a second time.'],
  [
    TRIGGER_FLAGS.screenOff,
    'With the screen off, only volume and headset keys reach Knurl, and only on some phones.',
  ],
  [TRIGGER_FLAGS.otherApps, 'Other apps can no longer run it.'],
  [
    TRIGGER_FLAGS.toast,
    'It no longer shows a message when it fires. The Test log lists each firing.',
  ],
] as const;

function convertAssistantKey({ assistantType }: SourceKey, findings: Findings): KeyFields {
  if (assistantType === 'any') {
    findings.addDifference(
      "It answered both the side key and a headset's assistant button. It now answers only the side key.",
    );
  }
  findings.addChange("Its assistant key works once you set it up in Knurl's Settings.");
  return {
    source: 'KEY',
    keyCode: assistantType === 'voice' ? KEY_CODES.VOICE_ASSIST : KEY_CODES.ASSIST,
  };
}

function convertKeyCodes(key: SourceKey): KeyFields {
  const codes = key.keyCode ? { keyCode: key.keyCode } : { keyCode: 0, scanCode: key.scanCode };
  return { source: 'KEY', ...codes, consumeEvent: !hasFlag(key, KEY_FLAGS.doNotConsume) };
}

function convertOrdinaryKey(key: SourceKey, findings: Findings): KeyFields {
  const { keyCode, scanCode, deviceId, deviceName } = key;
  if (!keyCode && !scanCode) findings.addDifference('A key has no code. Record it again.');
  if (keyCode && hasFlag(key, KEY_FLAGS.matchScanCode)) {
    findings.addDifference(
      'A key was matched by its scan code. Knurl matches its key code, which other keys may share.',
    );
  }
  if (hasFlag(key, KEY_FLAGS.requiresKeyboard)) {
    findings.addChange(
      "A key was read through Key Mapper's keyboard. It now needs Knurl's keyboard.",
    );
  }
  if (deviceId === SOURCE_THIS_DEVICE) {
    findings.addChange('“This device” became “Any input device”.');
  }
  const isAnyDevice =
    !deviceId || deviceId === SOURCE_ANY_DEVICE || deviceId === SOURCE_THIS_DEVICE;
  return isAnyDevice ? convertKeyCodes(key) : { ...convertKeyCodes(key), deviceId, deviceName };
}

/** Source keys have no type tag. The first distinguishing field, in this order, gives the kind. */
function convertKeyFields(key: SourceKey, findings: Findings): KeyFields {
  if (key.button_uid !== undefined)
    return { source: 'FLOATING_BUTTON', floatingButtonId: key.button_uid };
  if (key.assistantType !== undefined) return convertAssistantKey(key, findings);
  if (key.fingerprintGestureType !== undefined)
    return { source: 'FINGERPRINT', fingerprintGesture: key.fingerprintGestureType };
  if (key.deviceProduct !== undefined) {
    findings.addDifference(
      'A key was recorded in Expert Mode, and Knurl may not receive it. Record it again.',
    );
    return convertKeyCodes(key);
  }
  return convertOrdinaryKey(key, findings);
}

function reportTriggerChanges(source: SourceTrigger, trigger: Trigger, findings: Findings): void {
  if (source.keys.length > LIMITS.keysPerTrigger) {
    findings.addDifference(`Only its first ${LIMITS.keysPerTrigger} keys fit in a trigger.`);
  }
  if (trigger.mode === 'SEQUENCE') {
    findings.addChange('The sequence timeout now applies to each gap, not to the whole sequence.');
  }
  if (trigger.mode === 'PARALLEL' && getParallelPressKeys(trigger.keys).length > 1) {
    findings.addChange(
      `Its keys must go down within ${DEFAULT_PARALLEL_WINDOW_MS} ms of each other. The Trigger tab can allow more.`,
    );
  }
  if (trigger.vibrate && source.extras.has('extra_vibration_duration')) {
    findings.addChange("It now vibrates for Knurl's standard time.");
  }
  for (const [flag, message] of DROPPED_OPTIONS) {
    if (hasFlag(source, flag)) findings.addChange(message);
  }
}

export function convertTrigger(source: SourceTrigger, scope: KeyMapScope): Trigger {
  const keys = source.keys.slice(0, LIMITS.keysPerTrigger).map((key) => ({
    id: key.uid,
    deviceId: ANY_DEVICE,
    clickType: key.clickType,
    consumeEvent: true,
    ...convertKeyFields(key, scope.findings),
  }));
  const trigger: Trigger = {
    keys,
    mode: keys.length > 1 ? TRIGGER_MODES[source.mode] : 'UNDEFINED',
    pressCount: 1,
    longPressMs: readTiming('longPressMs', source.extras, scope),
    doublePressMs: readTiming('doublePressMs', source.extras, scope),
    sequenceTimeoutMs: readTiming('sequenceTimeoutMs', source.extras, scope),
    vibrate: hasFlag(source, TRIGGER_FLAGS.vibrate),
  };
  reportTriggerChanges(source, trigger, scope.findings);
  return trigger;
}
