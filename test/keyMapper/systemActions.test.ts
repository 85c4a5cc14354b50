import { SYSTEM_CONVERTERS } from '../../services/backup/keyMapper/actions/systemTable';
import { TEST_CONTEXT } from '../support/builders';
import { importAction } from './sourceBuilders';

const packageName = 'com.example.music';

/** Every extra that some system action reads, so that one import call serves all ids. */
const EXTRAS = {
  extra_package_name: packageName,
  extra_stream_type: 'option_stream_voice_call',
  extra_ringer_mode: 'option_ringer_mode_silent',
  extra_do_not_disturb_mode: 'do_not_disturb_alarms',
  extra_flash: 'option_lens_front',
  extra_flash_strength: '0.25',
  extra_orientations: 'rotation_90,rotation_270',
  extra_move_cursor_type: 'word',
  extra_move_cursor_direction: 'start',
  extra_ime_id: 'com.example/.Keyboard',
  extra_talkback_gesture_type: 'TWO_FINGER_TRIPLE_TAP_HOLD',
};

const EQUIVALENTS = {
  go_back: ['BACK'],
  go_home: ['HOME'],
  open_recents: ['RECENTS'],
  go_last_app: ['PREVIOUS_APP'],
  open_menu: ['OVERFLOW_MENU'],
  toggle_split_screen: ['SPLIT_SCREEN'],
  show_power_menu: ['POWER_MENU'],
  expand_notification_drawer: ['NOTIFICATION_SHADE'],
  toggle_notification_drawer: ['NOTIFICATION_SHADE'],
  expand_quick_settings: ['QUICK_SETTINGS'],
  toggle_quick_settings_drawer: ['QUICK_SETTINGS'],
  collapse_status_bar: ['CLOSE_SHADE'],
  play_media: ['MEDIA_PLAY'],
  pause_media: ['MEDIA_PAUSE'],
  play_pause_media: ['MEDIA_PLAY_PAUSE'],
  stop_media: ['MEDIA_STOP'],
  next_track: ['MEDIA_NEXT'],
  previous_track: ['MEDIA_PREVIOUS'],
  fast_forward: ['MEDIA_WIND', { direction: 'FORWARD' }],
  rewind: ['MEDIA_WIND', { direction: 'REWIND' }],
  play_media_package: ['MEDIA_APP_COMMAND', { packageName, command: 'PLAY' }],
  pause_media_package: ['MEDIA_APP_COMMAND', { packageName, command: 'PAUSE' }],
  play_pause_media_package: ['MEDIA_APP_COMMAND', { packageName, command: 'TOGGLE' }],
  stop_media_package: ['MEDIA_APP_COMMAND', { packageName, command: 'STOP' }],
  next_track_package: ['MEDIA_APP_COMMAND', { packageName, command: 'NEXT' }],
  previous_track_package: ['MEDIA_APP_COMMAND', { packageName, command: 'PREVIOUS' }],
  fast_forward_package: ['MEDIA_APP_COMMAND', { packageName, command: 'FORWARD' }],
  rewind_package: ['MEDIA_APP_COMMAND', { packageName, command: 'REWIND' }],
  step_forward: ['MEDIA_SEEK_BY', { seconds: 30 }],
  step_backward: ['MEDIA_SEEK_BY', { seconds: -30 }],
  step_forward_package: ['MEDIA_SEEK_BY', { packageName, seconds: 30 }],
  step_backward_package: ['MEDIA_SEEK_BY', { packageName, seconds: -30 }],
  volume_up: ['VOLUME_UP', { stream: 'CALL' }],
  volume_down: ['VOLUME_DOWN', { stream: 'CALL' }],
  volume_increase_stream: ['VOLUME_UP', { stream: 'CALL' }],
  volume_decrease_stream: ['VOLUME_DOWN', { stream: 'CALL' }],
  volume_mute: ['VOLUME_MUTE', { mode: 'ON' }],
  volume_unmute: ['VOLUME_MUTE', { mode: 'OFF' }],
  volume_toggle_mute: ['VOLUME_MUTE', { mode: 'TOGGLE' }],
  volume_show_dialog: ['VOLUME_SLIDER'],
  mute_microphone: ['MIC_MUTE', { mode: 'ON' }],
  unmute_microphone: ['MIC_MUTE', { mode: 'OFF' }],
  toggle_mute_microphone: ['MIC_MUTE', { mode: 'TOGGLE' }],
  ringer_mode_change: ['RINGER_MODE', { modes: ['SILENT'] }],
  ringer_mode_cycle: ['RINGER_MODE', { modes: ['NORMAL', 'VIBRATE', 'SILENT'] }],
  ringer_mode_cycle_vibrate_ring: ['RINGER_MODE', { modes: ['NORMAL', 'VIBRATE'] }],
  toggle_do_not_disturb_mode: ['DND', { mode: 'TOGGLE', filter: 'ALARMS' }],
  set_do_not_disturb_mode: ['DND', { mode: 'ON', filter: 'ALARMS' }],
  disable_do_not_disturb_mode: ['DND', { mode: 'OFF' }],
  toggle_flashlight: ['FLASHLIGHT', { mode: 'TOGGLE', lens: 'FRONT' }],
  enable_flashlight: ['FLASHLIGHT_LEVEL', { percent: 25, lens: 'FRONT' }],
  disable_flashlight: ['FLASHLIGHT', { mode: 'OFF', lens: 'FRONT' }],
  change_flashlight_strength: ['FLASHLIGHT_LEVEL', { step: 25, lens: 'FRONT' }],
  toggle_auto_brightness: ['AUTO_BRIGHTNESS', { mode: 'TOGGLE' }],
  enable_auto_brightness: ['AUTO_BRIGHTNESS', { mode: 'ON' }],
  disable_auto_brightness: ['AUTO_BRIGHTNESS', { mode: 'OFF' }],
  increase_brightness: ['BRIGHTNESS_STEP', { percent: 10 }],
  decrease_brightness: ['BRIGHTNESS_STEP', { percent: -10 }],
  toggle_auto_rotate: ['AUTO_ROTATE', { mode: 'TOGGLE' }],
  enable_auto_rotate: ['AUTO_ROTATE', { mode: 'ON' }],
  disable_auto_rotate: ['AUTO_ROTATE', { mode: 'OFF' }],
  portrait_mode: ['ROTATION_SET', { angles: [0] }],
  landscape_mode: ['ROTATION_SET', { angles: [90] }],
  switch_orientation: ['ROTATION_SET', { angles: [0, 90] }],
  cycle_rotations: ['ROTATION_SET', { angles: [90, 270] }],
  text_cut: ['CUT'],
  text_copy: ['COPY'],
  text_paste: ['PASTE'],
  select_word_at_cursor: ['SELECT_AT_CURSOR', { unit: 'WORD' }],
  select_all_text: ['SELECT_ALL'],
  perform_ime_action: ['EDITOR_ACTION'],
  move_cursor_to_end: ['CURSOR_MOVE', { unit: 'WORD', direction: 'BACKWARD' }],
  toggle_keyboard: ['KEYBOARD_SUPPRESS', { mode: 'TOGGLE' }],
  show_keyboard: ['KEYBOARD_SUPPRESS', { mode: 'OFF' }],
  hide_keyboard: ['KEYBOARD_SUPPRESS', { mode: 'ON' }],
  switch_keyboard: ['KEYBOARD_SWITCH', { imeIds: ['com.example/.Keyboard'] }],
  screenshot: ['SCREENSHOT'],
  lock_device: ['LOCK_SCREEN'],
  open_camera: ['OPEN_CAMERA'],
  open_settings: ['OPEN_SETTINGS', { page: 'SETTINGS' }],
  open_assistant: ['VOICE_ASSISTANT'],
  consume_key_event: ['DO_NOTHING'],
  dismiss_most_recent_notification: ['NOTIFICATION_DISMISS', { which: 'NEWEST' }],
  dismiss_all_notifications: ['NOTIFICATION_DISMISS', { which: 'ALL' }],
  answer_phone_call: ['ANSWER_CALL'],
  end_phone_call: ['END_CALL'],
  talkback_gesture: ['SR_GESTURE', { fingers: 2, taps: 3, hold: true }],
};

const SUBSTITUTED_IDS = {
  CONNECTIVITY_PANEL: [
    'toggle_wifi',
    'enable_wifi',
    'disable_wifi',
    'toggle_mobile_data',
    'enable_mobile_data',
    'disable_mobile_data',
    'nfc_toggle',
    'nfc_enable',
    'nfc_disable',
  ],
  TAP_QS_TILE: [
    'toggle_bluetooth',
    'disable_bluetooth',
    'toggle_hotspot',
    'enable_hotspot',
    'disable_hotspot',
  ],
  BLUETOOTH_ASK_ON: ['enable_bluetooth'],
  OPEN_SETTINGS: ['toggle_airplane_mode', 'enable_airplane_mode', 'disable_airplane_mode'],
  SCREEN_FILTER: ['toggle_night_shift', 'enable_night_shift', 'disable_night_shift'],
  LOCK_SCREEN: ['secure_lock_device', 'power_on_off_device'],
  VOICE_ASSISTANT: ['open_device_assistant'],
  APP_INFO: ['force_stop_app'],
  DO_NOTHING: [
    'show_keyboard_picker',
    'device_controls',
    'clear_recent_app',
    'modify_setting',
    'http_request',
  ],
};

const substitutions = Object.entries(SUBSTITUTED_IDS).flatMap(([type, ids]) =>
  ids.map((id) => [id, type]),
);

function importOnApi(id, apiLevel) {
  return importAction('SYSTEM_ACTION', id, {}, 0, { ...TEST_CONTEXT, apiLevel });
}

test("these cases cover all of Key Mapper's 117 system action ids", () => {
  const ids = [...Object.keys(EQUIVALENTS), ...Object.values(SUBSTITUTED_IDS).flat()];
  expect(ids).toHaveLength(117);
  expect(Object.keys(SYSTEM_CONVERTERS).sort()).toEqual(ids.sort());
});

test.each(Object.entries(EQUIVALENTS))(
  '%s converts and stays enabled',
  (id, [type, params = {}]) => {
    expect(importAction('SYSTEM_ACTION', id, EXTRAS)).toMatchObject({
      enabled: true,
      actions: [{ type, params }],
    });
  },
);

test.each(substitutions)('%s becomes %s and is switched off with a reason', (id, type) => {
  expect(importAction('SYSTEM_ACTION', id)).toMatchObject({
    enabled: false,
    actions: [{ type }],
    differences: expect.stringContaining("Knurl can't"),
  });
});

test.each([
  ['enable_wifi', 'WIFI_SWITCH', 28],
  ['enable_bluetooth', 'BLUETOOTH_SWITCH', 32],
])('%s is %s up to API %i', (id, type, maxApi) => {
  expect(importOnApi(id, maxApi)).toMatchObject({
    enabled: true,
    action: { type, params: { mode: 'ON' } },
  });
  expect(importOnApi(id, maxApi + 1).enabled).toBe(false);
});

test('an action that this Android version lacks switches the key map off', () => {
  expect([27, 28].map((apiLevel) => importOnApi('screenshot', apiLevel).enabled)).toEqual([
    false,
    true,
  ]);
});

test('a cursor move without extras moves a page forward', () => {
  expect(importAction('SYSTEM_ACTION', 'move_cursor_to_end').action.params).toEqual({
    unit: 'PAGE',
    direction: 'FORWARD',
  });
});

test.each([
  [0, false],
  [1, true],
])('volume flags %i show the slider: %s', (flags, showUi) => {
  expect(importAction('SYSTEM_ACTION', 'volume_up', {}, flags).action.params).toEqual({
    stream: 'ACTIVE',
    steps: 1,
    showUi,
  });
});

test('an unknown stream does not fall back to the default stream', () => {
  expect(
    importAction('SYSTEM_ACTION', 'volume_up', { extra_stream_type: 'option_stream_radio' })
      .enabled,
  ).toBe(false);
});

test.each(['launch_rocket', '__proto__'])('the unknown id %s is named in the reason', (id) => {
  expect(importAction('SYSTEM_ACTION', id)).toMatchObject({
    enabled: false,
    differences: expect.stringContaining(id),
  });
});

test('no part of an HTTP request is stored or reported', () => {
  const extras = {
    extra_http_url: 'https://example.com/?token=s3cret',
    extra_http_authorization_header: 'Bearer s3cret',
    extra_http_description: 's3cret',
  };
  expect(JSON.stringify(importAction('SYSTEM_ACTION', 'http_request', extras))).not.toContain(
    's3cret',
  );
});
