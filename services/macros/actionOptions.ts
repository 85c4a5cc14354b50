import type { Action } from '../model/action';

/** An action's options as its form holds them. A number field with invalid text holds NaN. */
export type ActionOptions = Omit<Action, 'id' | 'type' | 'params'>;

/** Returns `undefined` if an option that is in use is invalid. */
export function applyActionOptions(action: Action, options: ActionOptions): Action | undefined {
  const { delayAfterMs, holdDown, repeat } = options;
  const { repeatIntervalMs, repeatLimit, stopRepeatOnRelease } = repeat ? options : action;
  if ([delayAfterMs, repeatIntervalMs, repeatLimit].some(Number.isNaN)) return undefined;
  return {
    ...action,
    delayAfterMs,
    holdDown,
    repeat,
    repeatIntervalMs,
    repeatLimit,
    stopRepeatOnRelease,
  };
}
