import type { ActionParams } from '../../../actions/fieldTypes';
import { splitCommaList } from '../../../actions/intents/extras';
import type { SwitchMode } from '../../../actions/nativeCall';
import { isActionSupported } from '../../../actions/registry';
import type { ActionConverter } from '../conversion';
import type { Extras } from '../sourceFormat';
import { findEntry, parseSourceNumber, translateValue } from '../sourceValues';
import { AUDIO_CONVERTERS } from './audioTable';
import { mapSwitch, mapTo, type ConverterTable } from './converters';
import { RESTRICTED_CONVERTERS } from './restrictedTable';

const BRIGHTNESS_STEP_PERCENT = 10;
const LENSES = { option_lens_back: 'BACK', option_lens_front: 'FRONT' };
const ANGLES = { rotation_0: 0, rotation_90: 90, rotation_180: 180, rotation_270: 270 };
const CURSOR_UNITS = {
  char: 'CHARACTER',
  word: 'WORD',
  line: 'LINE',
  paragraph: 'PARAGRAPH',
  page: 'PAGE',
};
const CURSOR_DIRECTIONS = { start: 'BACKWARD', end: 'FORWARD' };

const TALKBACK_GESTURES: Record<string, ActionParams> = {
  SWIPE_UP: { directions: ['UP'] },
  SWIPE_DOWN: { directions: ['DOWN'] },
  SWIPE_LEFT: { directions: ['LEFT'] },
  SWIPE_RIGHT: { directions: ['RIGHT'] },
  SWIPE_UP_THEN_DOWN: { directions: ['UP', 'DOWN'] },
  SWIPE_DOWN_THEN_UP: { directions: ['DOWN', 'UP'] },
  SWIPE_LEFT_THEN_RIGHT: { directions: ['LEFT', 'RIGHT'] },
  SWIPE_RIGHT_THEN_LEFT: { directions: ['RIGHT', 'LEFT'] },
  SWIPE_RIGHT_THEN_UP: { directions: ['RIGHT', 'UP'] },
  TWO_FINGER_TAP: { fingers: 2 },
  TWO_FINGER_DOUBLE_TAP_HOLD: { fingers: 2, taps: 2, hold: true },
  TWO_FINGER_TRIPLE_TAP: { fingers: 2, taps: 3 },
  TWO_FINGER_TRIPLE_TAP_HOLD: { fingers: 2, taps: 3, hold: true },
  THREE_FINGER_TAP: { fingers: 3 },
  THREE_FINGER_TAP_HOLD: { fingers: 3, hold: true },
  THREE_FINGER_TRIPLE_TAP_HOLD: { fingers: 3, taps: 3, hold: true },
  THREE_FINGER_SWIPE_UP: { fingers: 3, directions: ['UP'] },
  THREE_FINGER_SWIPE_DOWN: { fingers: 3, directions: ['DOWN'] },
  FOUR_FINGER_TAP: { fingers: 4 },
  FOUR_FINGER_DOUBLE_TAP: { fingers: 4, taps: 2 },
  FOUR_FINGER_SWIPE_UP: { fingers: 4, directions: ['UP'] },
  FOUR_FINGER_SWIPE_DOWN: { fingers: 4, directions: ['DOWN'] },
  FOUR_FINGER_SWIPE_LEFT: { fingers: 4, directions: ['LEFT'] },
  FOUR_FINGER_SWIPE_RIGHT: { fingers: 4, directions: ['RIGHT'] },
};

function readLens(extras: Extras) {
  return translateValue(LENSES, extras.get('extra_flash'));
}

/** The source holds a fraction of the maximum strength. */
function readStrengthPercent(extras: Extras): number {
  return Math.round(parseSourceNumber(extras.get('extra_flash_strength')) * 100);
}

function mapFlashlight(mode: SwitchMode): ActionConverter {
  return ({ extras }, { apiLevel }) => {
    const lens = readLens(extras);
    const hasStrength = mode !== 'OFF' && extras.has('extra_flash_strength');
    if (hasStrength && mode === 'ON' && isActionSupported('FLASHLIGHT_LEVEL', apiLevel)) {
      return { type: 'FLASHLIGHT_LEVEL', params: { lens, percent: readStrengthPercent(extras) } };
    }
    const change = hasStrength ? 'The flashlight now comes on at its usual strength.' : undefined;
    return { type: 'FLASHLIGHT', params: { mode, lens }, change };
  };
}

/** The converters of the source type SYSTEM_ACTION, by the id in its `data`. */
export const SYSTEM_CONVERTERS: ConverterTable = {
  ...AUDIO_CONVERTERS,
  ...RESTRICTED_CONVERTERS,

  go_back: mapTo('BACK'),
  go_home: mapTo('HOME'),
  open_recents: mapTo('RECENTS'),
  go_last_app: mapTo('PREVIOUS_APP'),
  open_menu: mapTo('OVERFLOW_MENU'),
  toggle_split_screen: mapTo('SPLIT_SCREEN'),
  show_power_menu: mapTo('POWER_MENU'),
  expand_notification_drawer: mapTo('NOTIFICATION_SHADE'),
  toggle_notification_drawer: mapTo(
    'NOTIFICATION_SHADE',
    {},
    'It opens notifications but no longer closes them.',
  ),
  expand_quick_settings: mapTo('QUICK_SETTINGS'),
  toggle_quick_settings_drawer: mapTo(
    'QUICK_SETTINGS',
    {},
    'It opens quick settings but no longer closes them.',
  ),
  collapse_status_bar: mapTo('CLOSE_SHADE'),

  ...mapSwitch('flashlight', mapFlashlight),
  change_flashlight_strength: ({ extras }) => ({
    type: 'FLASHLIGHT_LEVEL',
    params: { lens: readLens(extras), step: readStrengthPercent(extras) },
  }),
  ...mapSwitch('auto_brightness', (mode) => mapTo('AUTO_BRIGHTNESS', { mode })),
  increase_brightness: mapTo('BRIGHTNESS_STEP', { percent: BRIGHTNESS_STEP_PERCENT }),
  decrease_brightness: mapTo('BRIGHTNESS_STEP', { percent: -BRIGHTNESS_STEP_PERCENT }),
  ...mapSwitch('auto_rotate', (mode) => mapTo('AUTO_ROTATE', { mode })),
  portrait_mode: mapTo('ROTATION_SET', { angles: [0] }),
  landscape_mode: mapTo('ROTATION_SET', { angles: [90] }),
  switch_orientation: mapTo('ROTATION_SET', { angles: [0, 90] }),
  cycle_rotations: ({ extras }) => {
    const rotations = splitCommaList(extras.get('extra_orientations') ?? '');
    return {
      type: 'ROTATION_SET',
      params: { angles: rotations.map((rotation) => translateValue(ANGLES, rotation)) },
    };
  },

  text_cut: mapTo('CUT'),
  text_copy: mapTo('COPY'),
  text_paste: mapTo('PASTE'),
  select_word_at_cursor: mapTo('SELECT_AT_CURSOR', { unit: 'WORD' }),
  select_all_text: mapTo('SELECT_ALL'),
  perform_ime_action: mapTo('EDITOR_ACTION'),
  // Despite its name, this is the id of every cursor move.
  move_cursor_to_end: ({ extras }) => ({
    type: 'CURSOR_MOVE',
    params: {
      unit: translateValue(CURSOR_UNITS, extras.get('extra_move_cursor_type') ?? 'page'),
      direction: translateValue(
        CURSOR_DIRECTIONS,
        extras.get('extra_move_cursor_direction') ?? 'end',
      ),
    },
  }),
  toggle_keyboard: mapTo('KEYBOARD_SUPPRESS', { mode: 'TOGGLE' }),
  show_keyboard: mapTo('KEYBOARD_SUPPRESS', { mode: 'OFF' }),
  hide_keyboard: mapTo('KEYBOARD_SUPPRESS', { mode: 'ON' }),
  switch_keyboard: ({ extras }) => ({
    type: 'KEYBOARD_SWITCH',
    params: { imeIds: [extras.get('extra_ime_id')] },
  }),

  screenshot: mapTo('SCREENSHOT'),
  lock_device: mapTo('LOCK_SCREEN'),
  open_camera: mapTo('OPEN_CAMERA'),
  open_settings: mapTo('OPEN_SETTINGS'),
  open_assistant: mapTo('VOICE_ASSISTANT'),
  consume_key_event: mapTo('DO_NOTHING'),
  dismiss_most_recent_notification: mapTo('NOTIFICATION_DISMISS', { which: 'NEWEST' }),
  dismiss_all_notifications: mapTo('NOTIFICATION_DISMISS', { which: 'ALL' }),
  answer_phone_call: mapTo('ANSWER_CALL'),
  end_phone_call: mapTo('END_CALL'),
  talkback_gesture: ({ extras }) => {
    const params = findEntry(TALKBACK_GESTURES, extras.get('extra_talkback_gesture_type'));
    return params
      ? { type: 'SR_GESTURE', params }
      : { missingFeature: 'draw its TalkBack gesture' };
  },
};
