import { ACCESSIBILITY_ACTIONS } from './catalogue/accessibility';
import { APP_ACTIONS } from './catalogue/apps';
import { CLOCK_ACTIONS } from './catalogue/clock';
import { COMMON_INTENT_ACTIONS } from './catalogue/commonIntents';
import { CONNECTIVITY_ACTIONS } from './catalogue/connectivity';
import { DEVICE_ACTIONS } from './catalogue/device';
import { DISPLAY_ACTIONS } from './catalogue/display';
import { KEYBOARD_ACTIONS } from './catalogue/keyboard';
import { MACRO_CONTROL_ACTIONS } from './catalogue/macroControl';
import { MEDIA_ACTIONS } from './catalogue/media';
import { NAVIGATION_ACTIONS } from './catalogue/navigation';
import { SCREEN_READER_ACTIONS } from './catalogue/screenReader';
import { SEND_INTENT_ACTION } from './catalogue/sendIntent';
import { SOUND_ACTIONS } from './catalogue/sounds';
import { SWIPE_ACTIONS } from './catalogue/swipes';
import { TAP_ACTIONS } from './catalogue/taps';
import { TEXT_ACTIONS } from './catalogue/text';
import { VOLUME_ACTIONS } from './catalogue/volume';
import type { ActionParams } from './fieldTypes';
import type { ActionDefinition } from './types';

const CATALOGUE = [
  ...APP_ACTIONS,
  ...CLOCK_ACTIONS,
  ...NAVIGATION_ACTIONS,
  ...MEDIA_ACTIONS,
  ...SOUND_ACTIONS,
  ...VOLUME_ACTIONS,
  ...DISPLAY_ACTIONS,
  ...CONNECTIVITY_ACTIONS,
  ...KEYBOARD_ACTIONS,
  ...TAP_ACTIONS,
  ...SWIPE_ACTIONS,
  SEND_INTENT_ACTION,
  ...COMMON_INTENT_ACTIONS,
  ...TEXT_ACTIONS,
  ...SCREEN_READER_ACTIONS,
  ...ACCESSIBILITY_ACTIONS,
  ...DEVICE_ACTIONS,
  ...MACRO_CONTROL_ACTIONS,
];

export type ActionType = (typeof CATALOGUE)[number]['type'];
export type ActionIconName = (typeof CATALOGUE)[number]['icon'];
export type RegisteredAction = ActionDefinition & { type: ActionType; icon: ActionIconName };

/** Every action, in the order of `ACTION_CATEGORIES`. */
export const ACTION_DEFINITIONS: RegisteredAction[] = CATALOGUE;

export const ACTION_TYPES = ACTION_DEFINITIONS.map(({ type }) => type);

const definitionsByType = new Map(
  ACTION_DEFINITIONS.map((definition) => [definition.type, definition]),
);

export function getActionDefinition(type: ActionType): RegisteredAction {
  const definition = definitionsByType.get(type);
  if (!definition) throw new Error(`Unknown action type: ${type}`);
  return definition;
}

/** Returns the params that a new form starts with. Those that the user must supply are absent. */
export function getDefaultParams(type: ActionType): ActionParams {
  const { defaultParams, initialParams } = getActionDefinition(type);
  return { ...defaultParams, ...initialParams };
}

export function isActionSupported(type: ActionType, apiLevel: number): boolean {
  const { minApi, maxApi = Infinity } = getActionDefinition(type);
  return apiLevel >= minApi && apiLevel <= maxApi;
}
