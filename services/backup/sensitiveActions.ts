import type { ActionType } from '../actions/registry';
import type { Action } from '../model/action';

export type SensitiveEffect = 'SENDS_INTENTS' | 'PLACES_CALLS' | 'TYPES_TEXT';

// Links and shortcuts count as intents, because the file chooses what they open.
const EFFECTS_BY_TYPE: Partial<Record<ActionType, SensitiveEffect>> = {
  SEND_INTENT: 'SENDS_INTENTS',
  APP_SHORTCUT: 'SENDS_INTENTS',
  OPEN_URL: 'SENDS_INTENTS',
  CALL_NUMBER: 'PLACES_CALLS',
  TYPE_TEXT: 'TYPES_TEXT',
  TYPE_DATE: 'TYPES_TEXT',
  WRAP_SELECTION: 'TYPES_TEXT',
  PASTE: 'TYPES_TEXT',
};

/** Returns what a user should know about an action before trusting a file from someone else. */
export function getSensitiveEffect({ type }: Action): SensitiveEffect | undefined {
  return EFFECTS_BY_TYPE[type];
}
