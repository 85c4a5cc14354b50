import { buildAction, buildKey, buildKeyMap } from '../../support/builders';

export const READER = 'com.example.reader';
export const IN_READER = { type: 'APP_FOREGROUND', packageName: READER };
export const READER_OPEN = { foregroundApp: READER, isHomeScreen: false };
export const READER_CLOSED = { foregroundApp: 'com.example.launcher', isHomeScreen: true };

function parseStep(step) {
  const [, clickType = 'short', keyList] = /^(?:(short|long|double) )?(.+)$/.exec(step);
  return keyList.split(' & ').map((text) => {
    const [, name, deviceId = 'ANY', passMark] = /^([^@?]+)(?:@(\w+))?(\?)?$/.exec(text);
    return buildKey(name, {
      clickType: clickType.toUpperCase(),
      deviceId,
      consumeEvent: !passMark,
    });
  });
}

/**
 * Builds a key map whose id is its trigger's notation: `A`, `long A`, `double A`, `A x3`, the
 * parallel `A & B` or `long A & B`, or the sequence `A, long B`. `A@pad` names a device, and `A?`
 * is not consumed.
 */
export function defineMap(notation, { trigger, ...overrides } = {}) {
  const [steps, pressCount = 1] = notation.split(' x');
  const mode = notation.includes('&') ? { mode: 'PARALLEL' } : {};
  return buildKeyMap({
    id: notation,
    keys: steps.split(', ').flatMap(parseStep),
    trigger: { ...mode, pressCount: Number(pressCount), ...trigger },
    actions: [defineToast('toast')],
    ...overrides,
  });
}

export function defineMaps(...notations) {
  return notations.map((notation) => defineMap(notation));
}

export function defineMacro(notation, ...actions) {
  return defineMap(notation, { actions });
}

/** Builds an action whose id defaults to its type. */
export function defineAction(type, params = {}, options = {}) {
  return buildAction(type, params, { id: type, ...options });
}

export function defineToast(id, options = {}) {
  return defineAction('TOAST', { text: id }, { id, ...options });
}

export function defineTap(options = {}) {
  return defineAction('TAP', { x: 100, y: 200 }, options);
}

export function repeatWhileHeld(repeatIntervalMs, repeatLimit?) {
  return { repeat: true, repeatIntervalMs, repeatLimit, stopRepeatOnRelease: true };
}

export function repeatAfterRelease(repeatIntervalMs, repeatLimit?) {
  return { repeat: true, repeatIntervalMs, repeatLimit, stopRepeatOnRelease: false };
}
