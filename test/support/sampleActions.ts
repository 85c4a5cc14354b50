import type { ActionParams } from '../../services/actions/fieldTypes';
import { ACTION_TYPES, type ActionType } from '../../services/actions/registry';

const POINT = { x: 540, y: 1200 };
const PATH = { start: { x: 540, y: 1600 }, end: { x: 540, y: 800 } };

/** The params that have no default, for a 1080×2400 screen and the simulated phone's apps. */
const REQUIRED_PARAMS: Partial<Record<ActionType, ActionParams>> = {
  OPEN_APP: { packageName: 'com.example.reader' },
  APP_SHORTCUT: {
    intent: {
      uri: '#Intent;action=android.intent.action.VIEW;package=com.example.reader;end',
      label: 'Last book',
      packageName: 'com.example.reader',
    },
  },
  MEDIA_APP_COMMAND: { packageName: 'com.example.music' },
  MEDIA_PLAY_SEARCH: { query: 'Morning mix' },
  TAP_QS_TILE: { label: 'Hotspot' },
  CALL_NUMBER: { number: '+1 202 555 0123' },
  KEY_EVENT: { keyCode: 24 },
  KEYBOARD_SWITCH: { imeIds: ['com.example.keyboard/.KeyboardService'] },
  TAP: POINT,
  DOUBLE_TAP: POINT,
  LONG_TAP: POINT,
  TOUCH_HOLD: POINT,
  MULTI_TAP: { points: [POINT, { x: 200, y: 400 }] },
  SWIPE: PATH,
  DRAG: PATH,
  PINCH: { centre: POINT },
  TWIST: { centre: POINT },
  CLICK_ELEMENT: { selector: { text: 'Next' } },
  SEND_INTENT: {
    target: 'BROADCAST',
    action: 'com.example.PING',
    extras: [{ key: 'count', type: 'INT', value: '3' }],
  },
  OPEN_URL: { uri: 'example.com' },
  WEB_SEARCH: { query: 'weather' },
  SHOW_PLACE: { address: '48.8584, 2.2945' },
  SHARE_TEXT: { text: 'On my way' },
  TYPE_TEXT: { text: 'Hello' },
  WRAP_SELECTION: { before: '(', after: ')' },
  CLIPBOARD_SET: { text: 'Hello' },
  SPEAK_TEXT: { text: 'Hello' },
  TOAST: { text: 'Hello' },
  POST_NOTIFICATION: { title: 'Reminder', text: 'Stretch' },
  KEYMAP_ENABLE: { keyMapId: 'other-key-map' },
  LAYER: { layer: 'Media' },
  RUN_KEYMAP: { keyMapIds: ['other-key-map'] },
  STOP_UNLESS: { constraint: { type: 'SCREEN_ON' } },
};

export function getSampleParams(type: ActionType): ActionParams {
  return REQUIRED_PARAMS[type] ?? {};
}

/** One valid action of each type. Those that refer to a key map use the id "other-key-map". */
export const SAMPLE_ACTIONS = ACTION_TYPES.map((type) => ({ type, params: getSampleParams(type) }));
