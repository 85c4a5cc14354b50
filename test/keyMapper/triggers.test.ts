import { buildExtras, buildSourceButton, buildSourceKey, importKeyMap } from './sourceBuilders';

function importKey(key, fileFields = {}) {
  const keyMap = importKeyMap({ trigger: { keys: [key] } }, fileFields);
  return { ...keyMap, key: keyMap.trigger.keys[0] };
}

describe('keys', () => {
  test.each([
    [
      { clickType: 0 },
      { source: 'KEY', keyCode: 24, deviceId: 'ANY', clickType: 'SHORT', consumeEvent: true },
    ],
    [{ clickType: 1 }, { clickType: 'LONG' }],
    [{ clickType: 2 }, { clickType: 'DOUBLE' }],
    [{ flags: 1 }, { consumeEvent: false }],
    [
      { deviceId: 'a1b2', deviceName: 'Pad' },
      { deviceId: 'a1b2', deviceName: 'Pad' },
    ],
    [
      { keyCode: 0, scanCode: 250, flags: 4 },
      { keyCode: 0, scanCode: 250 },
    ],
  ])('an ordinary key with %j converts exactly', (overrides, key) => {
    expect(importKey(buildSourceKey(overrides))).toMatchObject({ enabled: true, changes: '', key });
  });

  test('THIS_DEVICE becomes any device, with a note', () => {
    expect(
      importKey(buildSourceKey({ deviceId: 'io.github.sds100.keymapper.THIS_DEVICE' })),
    ).toMatchObject({
      enabled: true,
      key: { deviceId: 'ANY' },
      changes: expect.stringContaining('Any input device'),
    });
  });

  test('flag 2 on an ordinary key means the keyboard, not the scan code', () => {
    expect(importKey(buildSourceKey({ keyCode: 19, scanCode: 103, flags: 2 }))).toMatchObject({
      enabled: true,
      changes: expect.stringContaining('keyboard'),
    });
  });

  test('an evdev key is switched off, and its flag 2 does not mean the keyboard', () => {
    expect(
      importKey({ keyCode: 26, scanCode: 116, deviceProduct: 0, clickType: 0, flags: 2 }),
    ).toMatchObject({
      enabled: false,
      changes: '',
      differences: expect.stringContaining('Expert Mode'),
    });
  });

  test('a known key matched by scan code is switched off', () => {
    expect(importKey(buildSourceKey({ scanCode: 115, flags: 4 })).enabled).toBe(false);
  });

  test.each([
    [0, 'DOWN'],
    [1, 'UP'],
    [2, 'LEFT'],
    [3, 'RIGHT'],
  ])('fingerprint gesture %i is %s', (fingerprintGestureType, fingerprintGesture) => {
    expect(importKey({ fingerprintGestureType, clickType: 0 }).key).toMatchObject({
      source: 'FINGERPRINT',
      fingerprintGesture,
    });
  });

  test.each([
    ['device', 219, true],
    ['voice', 231, true],
    ['any', 219, false],
  ])('the %s assistant becomes key code %i, enabled: %s', (assistantType, keyCode, enabled) => {
    expect(importKey({ assistantType, clickType: 0 })).toMatchObject({ enabled, key: { keyCode } });
  });

  test('button_uid decides the kind before every other field', () => {
    const key = buildSourceKey({ button_uid: 'button', assistantType: 'any', deviceProduct: 1 });
    expect(importKey(key, { floating_buttons: [buildSourceButton()] })).toMatchObject({
      enabled: true,
      key: { source: 'FLOATING_BUTTON', floatingButtonId: 'button' },
    });
  });

  test('a dangling button_uid switches the key map off', () => {
    expect(importKey({ button_uid: 'deleted', clickType: 0 })).toMatchObject({
      enabled: false,
      differences: expect.stringContaining('button'),
    });
  });
});

describe('modes and timings', () => {
  const keys = [buildSourceKey(), buildSourceKey({ keyCode: 25 })];

  test.each([
    [0, 'PARALLEL', 'within 200 ms'],
    [1, 'SEQUENCE', 'each gap'],
  ])('mode %i is %s, with a note on its timing', (sourceMode, mode, message) => {
    expect(importKeyMap({ trigger: { keys, mode: sourceMode } })).toMatchObject({
      enabled: true,
      trigger: { mode },
      changes: expect.stringContaining(message),
    });
  });

  test.each([
    [10, true],
    [11, false],
  ])('a sequence of %i keys is enabled: %s', (length, enabled) => {
    const keyMap = importKeyMap({
      trigger: { mode: 1, keys: Array.from({ length }, () => buildSourceKey()) },
    });
    expect([keyMap.enabled, keyMap.trigger.keys.length]).toEqual([enabled, 10]);
  });

  test("a timing comes from the extra, then the file's default, then Key Mapper's default", () => {
    const { trigger } = importKeyMap(
      { trigger: { extras: buildExtras({ extra_long_press_delay: '650' }) } },
      { default_long_press_delay: 900, default_double_press_delay: 450 },
    );
    expect(trigger).toMatchObject({
      longPressMs: 650,
      doublePressMs: 450,
      sequenceTimeoutMs: 1000,
    });
  });

  test('a timing out of range is clamped and reported', () => {
    const trigger = {
      keys: [buildSourceKey({ clickType: 2 })],
      extras: buildExtras({ extra_double_press_timeout: '1001' }),
    };
    expect(importKeyMap({ trigger })).toMatchObject({
      enabled: true,
      trigger: { doublePressMs: 1000 },
      changes: expect.stringContaining('1,001 ms'),
    });
  });

  test('a timing that is not a number switches the key map off', () => {
    expect(
      importKeyMap({ trigger: { extras: buildExtras({ extra_long_press_delay: 'soon' }) } })
        .enabled,
    ).toBe(false);
  });

  test('flag 1 vibrates', () => {
    expect(importKeyMap({ trigger: { flags: 1 } }).trigger.vibrate).toBe(true);
  });

  test.each([2, 4, 8, 16])('the dropped trigger flag %i is reported', (flags) => {
    expect(importKeyMap({ trigger: { flags } }).changes).not.toBe('');
  });
});
