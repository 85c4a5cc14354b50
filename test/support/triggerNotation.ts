import { getKeyDefinition } from '../../services/keys/catalogue';
import { buildKey, buildKeyMap } from './builders';

const KEY_PATTERN = /^(?:(short|long|double) )?([^@?]+)(?:@(\w+))?(\?)?$/;

function parseStep(step) {
  let clickType = 'SHORT';
  return step.split(' & ').map((text) => {
    const [, clickPrefix, name, deviceId = 'ANY', passMark] = KEY_PATTERN.exec(text);
    clickType = clickPrefix?.toUpperCase() ?? clickType;
    return buildKey(name, { clickType, deviceId, consumeEvent: !passMark });
  });
}

/**
 * Parses `A`, `long A`, `double A`, `A x3`, the sequence `A, long B` or the parallel `A & B`. A
 * click type carries over `&`, so `long A & B` holds both keys. `A@pad` names a device, and `A?` is
 * not consumed.
 */
export function parseTrigger(notation, overrides = {}) {
  const [steps, pressCount = 1] = notation.split(' x');
  const { trigger } = buildKeyMap({ keys: steps.split(', ').filter(Boolean).flatMap(parseStep) });
  const mode = steps.includes('&') ? 'PARALLEL' : trigger.mode;
  return { ...trigger, mode, pressCount: Number(pressCount), ...overrides };
}

function formatKeyName(key) {
  if (key.source === 'FINGERPRINT') return `swipe:${key.fingerprintGesture}`;
  if (key.source === 'FLOATING_BUTTON') return `button:${key.floatingButtonId}`;
  return getKeyDefinition(key.keyCode).androidName ?? `scan:${key.scanCode}`;
}

/** The inverse of `parseTrigger`, apart from `?`. */
export function formatTrigger({ keys, mode, pressCount }) {
  const isParallel = mode === 'PARALLEL';
  const tokens = keys.map((key, index) => {
    const impliedClickType = isParallel && index > 0 ? keys[index - 1].clickType : 'SHORT';
    const clickPrefix = key.clickType === impliedClickType ? '' : `${key.clickType.toLowerCase()} `;
    const deviceSuffix = key.deviceId === 'ANY' ? '' : `@${key.deviceId}`;
    return clickPrefix + formatKeyName(key) + deviceSuffix;
  });
  return tokens.join(isParallel ? ' & ' : ', ') + (pressCount > 1 ? ` x${pressCount}` : '');
}

export function buildNamedKeyMap(name, notation, options = {}) {
  return buildKeyMap({ name, trigger: parseTrigger(notation), ...options });
}
