import { CONSTRAINT_CONVERTERS } from '../../services/backup/keyMapper/constraintTable';
import { buildSourceConstraint, importKeyMap } from './sourceBuilders';

const packageName = 'com.example.music';
const EXTRAS = {
  extra_package_name: packageName,
  extra_flashlight_camera_lens: 'option_lens_back',
  extra_start_time: '9:5',
  extra_end_time: '22:0',
};

const EXACT_RULES = {
  constraint_app_foreground: { type: 'APP_FOREGROUND', packageName },
  constraint_app_not_foreground: { type: 'APP_NOT_FOREGROUND', packageName },
  constraint_app_playing_media: { type: 'MEDIA_PLAYING', packageName },
  constraint_app_not_playing_media: { type: 'MEDIA_NOT_PLAYING', packageName },
  constraint_media_playing: { type: 'MEDIA_PLAYING' },
  constraint_no_media_playing: { type: 'MEDIA_NOT_PLAYING' },
  constraint_screen_on: { type: 'SCREEN_ON' },
  constraint_screen_off: { type: 'SCREEN_OFF' },
  constraint_orientation_portrait: { type: 'ORIENTATION', orientation: 'PORTRAIT' },
  constraint_orientation_landscape: { type: 'ORIENTATION', orientation: 'LANDSCAPE' },
  flashlight_on: { type: 'FLASHLIGHT_ON' },
  flashlight_off: { type: 'FLASHLIGHT_OFF' },
  wifi_on: { type: 'WIFI_ON' },
  wifi_off: { type: 'WIFI_OFF' },
  is_locked: { type: 'LOCKED' },
  is_unlocked: { type: 'UNLOCKED' },
  lock_screen_showing: { type: 'LOCKED' },
  lock_screen_not_showing: { type: 'UNLOCKED' },
  charging: { type: 'CHARGING' },
  discharging: { type: 'NOT_CHARGING' },
  in_phone_call: { type: 'IN_CALL' },
  not_in_phone_call: { type: 'NOT_IN_CALL' },
  phone_ringing: { type: 'PHONE_RINGING' },
  ringer_mode_normal: { type: 'RINGER_MODE', ringerMode: 'NORMAL' },
  ringer_mode_vibrate: { type: 'RINGER_MODE', ringerMode: 'VIBRATE' },
  ringer_mode_silent: { type: 'RINGER_MODE', ringerMode: 'SILENT' },
  keyboard_showing: { type: 'KEYBOARD_SHOWING' },
  keyboard_not_showing: { type: 'KEYBOARD_NOT_SHOWING' },
  time: { type: 'TIME_IN_RANGE', startTime: '09:05', endTime: '22:00' },
};

const APPROXIMATE_ORIENTATIONS = {
  constraint_orientation_0: 'PORTRAIT',
  constraint_orientation_90: 'LANDSCAPE',
  constraint_orientation_180: 'PORTRAIT',
  constraint_orientation_270: 'LANDSCAPE',
  constraint_physical_orientation_portrait: 'PORTRAIT',
  constraint_physical_orientation_landscape: 'LANDSCAPE',
  constraint_physical_orientation_portrait_inverted: 'PORTRAIT',
  constraint_physical_orientation_landscape_inverted: 'LANDSCAPE',
};

const UNSUPPORTED_TYPES = [
  'constraint_display_resolution',
  'constraint_bt_device_connected',
  'constraint_bt_device_disconnected',
  'wifi_connected',
  'wifi_disconnected',
  'ime_chosen',
  'ime_not_chosen',
  'hinge_open',
  'hinge_closed',
  'notification_panel_showing',
  'notification_panel_not_showing',
];

function importConstraint(type, extras = EXTRAS) {
  return importKeyMap({ constraintList: [buildSourceConstraint(type, extras)] });
}

describe('constraint types', () => {
  test("these cases cover all of Key Mapper's 48 types", () => {
    const types = [
      ...Object.keys(EXACT_RULES),
      ...Object.keys(APPROXIMATE_ORIENTATIONS),
      ...UNSUPPORTED_TYPES,
    ];
    expect(types).toHaveLength(48);
    expect(Object.keys(CONSTRAINT_CONVERTERS).sort()).toEqual(types.sort());
  });

  test.each(Object.entries(EXACT_RULES))('%s converts exactly', (type, rule) => {
    const { enabled, constraints } = importConstraint(type);
    expect({ enabled, constraints }).toEqual({
      enabled: true,
      constraints: [{ id: expect.any(String), ...rule }],
    });
  });

  test.each(Object.entries(APPROXIMATE_ORIENTATIONS))(
    '%s becomes %s, switched off',
    (type, orientation) => {
      expect(importConstraint(type)).toMatchObject({
        enabled: false,
        constraints: [{ orientation }],
      });
    },
  );

  test.each([...UNSUPPORTED_TYPES, 'moon_is_full', 'constructor'])(
    '%s is left out and switches the key map off',
    (type) => {
      expect(importConstraint(type)).toMatchObject({
        enabled: false,
        constraints: [],
        differences: expect.stringContaining("Knurl can't check"),
      });
    },
  );

  test.each([
    ['constraint_app_playing_media', {}],
    ['time', { extra_start_time: '25:0', extra_end_time: '1:0' }],
    ['flashlight_on', { extra_flashlight_camera_lens: 'option_lens_front' }],
  ])('%s with the extras %j switches the key map off', (type, extras) => {
    expect(importConstraint(type, extras)).toMatchObject({ enabled: false, constraints: [] });
  });
});

describe('modes and groups', () => {
  const OR = 0;
  const AND = 1;
  const buildConstraints = (...types) => types.map((type) => buildSourceConstraint(type));
  const buildGroup = (uid, mode, types, parentUid) => ({
    uid,
    name: uid,
    constraint_mode: mode,
    constraints: buildConstraints(...types),
    parent_uid: parentUid,
  });

  test.each([
    [OR, 'OR'],
    [AND, 'AND'],
  ])('constraint mode %i is %s', (constraintMode, expectedMode) => {
    expect(
      importKeyMap({ constraintMode, constraintList: buildConstraints('charging', 'wifi_on') })
        .constraintMode,
    ).toBe(expectedMode);
  });

  test('a key map inherits the constraints of every ancestor group', () => {
    const groups = [
      buildGroup('inner', OR, ['wifi_on'], 'outer'),
      buildGroup('outer', AND, ['is_locked', 'phone_ringing']),
    ];
    const keyMap = importKeyMap(
      { group_uid: 'inner', constraintMode: OR, constraintList: buildConstraints('charging') },
      { groups },
    );
    expect(keyMap).toMatchObject({ enabled: true, constraintMode: 'AND' });
    expect(keyMap.constraints.map(({ type }) => type)).toEqual([
      'CHARGING',
      'WIFI_ON',
      'LOCKED',
      'PHONE_RINGING',
    ]);
  });

  test("a group's OR set stays OR when it is the only set", () => {
    expect(
      importKeyMap(
        { group_uid: 'home' },
        { groups: [buildGroup('home', OR, ['charging', 'wifi_on'])] },
      ),
    ).toMatchObject({ enabled: true, constraintMode: 'OR' });
  });

  test('an OR set beside another set switches the key map off', () => {
    const groups = [buildGroup('home', OR, ['charging', 'wifi_on'])];
    expect(
      importKeyMap(
        { group_uid: 'home', constraintList: buildConstraints('is_locked') },
        { groups },
      ),
    ).toMatchObject({ enabled: false, constraintMode: 'AND' });
  });

  test('a missing parent group switches the key map off', () => {
    expect(
      importKeyMap({ group_uid: 'inner' }, { groups: [buildGroup('inner', AND, [], 'absent')] }),
    ).toMatchObject({
      enabled: false,
      differences: expect.stringContaining('missing from the file'),
    });
  });

  test('a cycle of groups is walked once', () => {
    const groups = [
      buildGroup('first', AND, ['charging'], 'second'),
      buildGroup('second', AND, ['wifi_on'], 'first'),
    ];
    expect(importKeyMap({ group_uid: 'first' }, { groups })).toMatchObject({
      enabled: false,
      constraints: [{ type: 'CHARGING' }, { type: 'WIFI_ON' }],
    });
  });

  test.each([
    [100, true],
    [101, false],
  ])('a key map with %i constraints is enabled: %s', (count, enabled) => {
    const groups = [buildGroup('large', AND, Array(count).fill('charging'))];
    expect(importKeyMap({ group_uid: 'large' }, { groups }).enabled).toBe(enabled);
  });

  test("a key map's name starts with its group's name", () => {
    expect(importKeyMap({ group_uid: 'Car' }, { groups: [buildGroup('Car', AND, [])] }).name).toBe(
      'Car: Back',
    );
  });
});
