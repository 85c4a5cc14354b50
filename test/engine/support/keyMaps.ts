import { buildAction, buildKeyMap } from '../../support/builders';
import { parseTrigger } from '../../support/triggerNotation';

export const READER = 'com.example.reader';
export const IN_READER = { type: 'APP_FOREGROUND', packageName: READER };
export const READER_OPEN = { foregroundApp: READER, isHomeScreen: false };
export const READER_CLOSED = { foregroundApp: 'com.example.launcher', isHomeScreen: true };

/** Builds a key map whose id is `notation`, which `parseTrigger` reads. */
export function defineMap(notation, { trigger, ...overrides } = {}) {
  return buildKeyMap({
    id: notation,
    trigger: parseTrigger(notation, trigger),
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
