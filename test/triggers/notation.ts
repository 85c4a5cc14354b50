import { getKeyDefinition } from '../../services/keys/catalogue';
import { buildKey, buildKeyMap } from '../support/builders';

/**
 * Parses a trigger in the tests' notation: "A+B" is parallel, "A B" a sequence, "A/LONG" has a
 * click type, "A@pad" a device and "A*3" a press count.
 */
export function parseTrigger(notation, overrides = {}) {
  const [keyList, pressCount = '1'] = notation.split('*');
  const keys = (keyList.match(/[^ +]+/g) ?? []).map((token) => {
    const [keyAndDevice, clickType = 'SHORT'] = token.split('/');
    const [name, deviceId = 'ANY'] = keyAndDevice.split('@');
    return buildKey(name, { clickType, deviceId });
  });
  const { trigger } = buildKeyMap({ keys });
  const mode = keyList.includes('+') ? 'PARALLEL' : trigger.mode;
  return { ...trigger, mode, pressCount: Number(pressCount), ...overrides };
}

function formatKeyName(key) {
  if (key.source === 'FINGERPRINT') return `swipe:${key.fingerprintGesture}`;
  if (key.source === 'FLOATING_BUTTON') return `button:${key.floatingButtonId}`;
  return getKeyDefinition(key.keyCode).androidName ?? `scan:${key.scanCode}`;
}

/** The inverse of `parseTrigger`. */
export function formatTrigger({ keys, mode, pressCount }) {
  const tokens = keys.map((key) => {
    const device = key.deviceId === 'ANY' ? '' : `@${key.deviceId}`;
    const clickType = key.clickType === 'SHORT' ? '' : `/${key.clickType}`;
    return formatKeyName(key) + device + clickType;
  });
  return tokens.join(mode === 'PARALLEL' ? '+' : ' ') + (pressCount > 1 ? `*${pressCount}` : '');
}

export function buildNamedKeyMap(name, notation, options = {}) {
  return buildKeyMap({ name, trigger: parseTrigger(notation), ...options });
}
