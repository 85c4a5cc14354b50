import { getActionDefinition } from '../../services/actions/registry';
import { TEST_CONTEXT } from '../support/builders';
import { buildSourceAction, importAction, importKeyMap } from './sourceBuilders';

const REPEAT = 4;
const HOLD_DOWN = 8;

describe('action types', () => {
  const uiExtras = {
    extra_accessibility_text: 'Skip',
    extra_accessibility_package_name: 'com.example',
  };
  const selector = { text: 'Skip', packageName: 'com.example' };

  test.each([
    ['APP', 'com.example', {}, 'OPEN_APP', { packageName: 'com.example' }],
    [
      'APP_SHORTCUT',
      '#Intent;action=a.B;end',
      { extra_title: 'Scan' },
      'APP_SHORTCUT',
      { intent: { uri: '#Intent;action=a.B;end', label: 'Scan' } },
    ],
    [
      'KEY_EVENT',
      '31',
      { extra_meta_state: String(0x1000 | 0x40) },
      'KEY_EVENT',
      { keyCode: 31, modifiers: ['CTRL', 'SHIFT'] },
    ],
    ['TEXT_BLOCK', ' hello\n', {}, 'TYPE_TEXT', { text: ' hello\n' }],
    ['TEXT_BLOCK', '', {}, 'DO_NOTHING', {}],
    ['URL', 'example.com', {}, 'OPEN_URL', { uri: 'example.com' }],
    ['TAP_COORDINATE', '10,20', {}, 'TAP', { x: 10, y: 20 }],
    [
      'SWIPE_COORDINATE',
      '500,900,500,300',
      {},
      'SWIPE',
      { start: { x: 500, y: 900 }, end: { x: 500, y: 300 }, fingers: 1, ms: 250 },
    ],
    ['SWIPE_COORDINATE', '500,900,500,300,2,80', {}, 'SWIPE', { fingers: 2, ms: 80 }],
    [
      'PINCH_COORDINATE',
      '500,900,400,PINCH_OUT',
      {},
      'PINCH',
      { direction: 'IN', fingers: 2, ms: 250 },
    ],
    ['PHONE_CALL', '555 0123', {}, 'CALL_NUMBER', { number: '555 0123' }],
    [
      'COMPOSE_SMS',
      '5550123',
      { extra_sms_message: 'Late' },
      'COMPOSE_SMS',
      { number: '5550123', body: 'Late' },
    ],
    [
      'SOUND',
      'content://media/internal/audio/7',
      {},
      'PLAY_SOUND',
      { ringtone: 'content://media/internal/audio/7' },
    ],
    ['TOAST', 'Hi', { extra_toast_duration: 'LONG' }, 'TOAST', { text: 'Hi', long: true }],
    [
      'CREATE_NOTIFICATION',
      'Body',
      { extra_notification_title: 'Title', extra_notification_timeout: '5000' },
      'POST_NOTIFICATION',
      { title: 'Title', text: 'Body', timeoutMs: 5000 },
    ],
    [
      'INTERACT_UI_ELEMENT',
      'Skip ad',
      { ...uiExtras, extra_accessibility_node_action: 'LONG_CLICK' },
      'CLICK_ELEMENT',
      { selector, click: 'LONG' },
    ],
    [
      'INTERACT_UI_ELEMENT',
      'Scroll',
      { ...uiExtras, extra_accessibility_node_action: 'SCROLL_BACKWARD' },
      'SCROLL_LIST',
      { selector, direction: 'UP' },
    ],
  ])('%s with data %j converts and stays enabled', (sourceType, data, extras, type, params) => {
    expect(importAction(sourceType, data, extras)).toMatchObject({
      enabled: true,
      actions: [{ type, params }],
    });
  });

  test.each([
    ['SEND_SMS', '5550123', {}, 'opens a draft'],
    ['SOUND', 'b7c1-file-id', {}, 'sound file'],
    ['MODIFY_SETTING', 'font_scale', {}, 'setting'],
    ['SHELL_COMMAND', 'bHM=', {}, 'shell'],
    ['TELEPORT', '', {}, 'TELEPORT'],
    ['KEY_EVENT', '31', { extra_meta_state: '32' }, 'right Alt'],
    ['KEY_EVENT', '96', { extra_device_descriptor: 'a1b2' }, 'particular device'],
    ['TAP_COORDINATE', '10,', {}, '“y”'],
    ['TAP_COORDINATE', '1400,3000', {}, 'outside the screen'],
    ['INTENT', '#Intent;action=%E0;end', { extra_intent_target: 'ACTIVITY' }, 'intent'],
    [
      'INTENT',
      '#Intent;action=a.B;SEL;category=a.C;end',
      { extra_intent_target: 'ACTIVITY' },
      'intent',
    ],
    [
      'INTERACT_UI_ELEMENT',
      '',
      { ...uiExtras, extra_accessibility_node_action: 'EXPAND' },
      'expand',
    ],
  ])('%s with data %j is switched off with a reason', (type, data, extras, reason) => {
    expect(importAction(type, data, extras)).toMatchObject({
      enabled: false,
      differences: expect.stringContaining(reason),
    });
  });

  test('PINCH_IN moves the fingers apart, to a diameter of its distance', () => {
    const { params } = importAction('PINCH_COORDINATE', '500,900,400,PINCH_IN,2,300').action;
    const { strokes } = getActionDefinition('PINCH').run(params, TEST_CONTEXT);
    expect(strokes.map(({ points }) => points.at(-1).x)).toEqual([700, 300]);
  });

  test('only a tap that needs the rotated screen is given a screen size', () => {
    expect(importAction('TAP_COORDINATE', '1079,500').action.params).toEqual({ x: 1079, y: 500 });
    expect(importAction('TAP_COORDINATE', '1080,500').action.params).toEqual({
      x: 1080,
      y: 500,
      screen: { width: 2400, height: 1080 },
    });
  });

  test('a left-out action leaves its delay behind', () => {
    const actionList = [
      buildSourceAction('SHELL_COMMAND', 'bHM=', { extra_delay_before_next_action: '700' }),
      buildSourceAction('SYSTEM_ACTION', 'go_home'),
    ];
    expect(importKeyMap({ actionList }).actions).toMatchObject([
      { type: 'WAIT', params: { ms: 700 } },
      { type: 'HOME' },
    ]);
  });
});

describe('intents', () => {
  test('every part of an intent URI comes over', () => {
    const uri =
      'https://example.com/a#top#Intent;action=a.GO;category=a.ONE;category=a.TWO;type=text/html;launchFlags=0x4000000;component=com.example/.Main;S.note=a%3Bb;i.count=3;b.small=1;B.flag=true;end';
    expect(
      importAction('INTENT', uri, { extra_intent_target: 'BROADCAST_RECEIVER' }).action.params,
    ).toEqual({
      target: 'BROADCAST',
      action: 'a.GO',
      packageName: 'com.example',
      class: '.Main',
      data: 'https://example.com/a#top',
      mime: 'text/html',
      categories: 'a.ONE, a.TWO',
      flags: 0x4000000,
      extras: [
        { key: 'note', type: 'STRING', value: 'a;b' },
        { key: 'count', type: 'INT', value: '3' },
        { key: 'small', type: 'BYTE', value: '1' },
        { key: 'flag', type: 'BOOLEAN', value: 'true' },
      ],
    });
  });

  test("the list of extras adds arrays, replaces the URI's duplicates and skips unnamed rows", () => {
    const buildRow = (stem, name, value) => ({
      type: { type: `io.github.sds100.keymapper.system.intents.${stem}ExtraType` },
      name,
      value,
    });
    const rows = [
      buildRow('Int', 'count', '4'),
      buildRow('BoolArray', 'flags', 'true,false'),
      buildRow('String', undefined, 'x'),
    ];
    const extras = { extra_intent_target: 'ACTIVITY', extra_intent_extras: JSON.stringify(rows) };
    expect(
      importAction('INTENT', '#Intent;action=a.GO;i.count=3;end', extras).action.params.extras,
    ).toEqual([
      { key: 'count', type: 'INT', value: '4' },
      { key: 'flags', type: 'BOOLEAN_ARRAY', value: 'true,false' },
    ]);
  });
});

describe('options', () => {
  function importRepeat(extras, fileFields = {}) {
    const keyMap = importKeyMap(
      { actionList: [buildSourceAction('SYSTEM_ACTION', 'volume_up', extras, REPEAT)] },
      fileFields,
    );
    return { ...keyMap, action: keyMap.actions[0] };
  }

  test.each([
    [{ extra_repeat_delay: '120' }, { default_repeat_rate: 80 }, 120],
    [{}, { default_repeat_rate: 80, default_repeat_delay: 900 }, 80],
    [{}, { default_repeat_delay: 900 }, 50],
  ])(
    'extras %j and file defaults %j give an interval of %i ms',
    (extras, fileFields, repeatIntervalMs) => {
      expect(importRepeat(extras, fileFields).action).toMatchObject({
        repeat: true,
        repeatIntervalMs,
      });
    },
  );

  test('the lost wait before the first repeat is reported', () => {
    expect(importRepeat({}, { default_repeat_delay: 900 }).changes).toContain(
      'after 50 ms, not 900 ms',
    );
  });

  test('a repeat limit counts the first run too', () => {
    expect(importRepeat({ extra_repeat_limit: '3' }).action.repeatLimit).toBe(4);
  });

  test.each([
    [{}, true],
    [{ extra_custom_stop_repeat_behaviour: '0' }, false],
    [{ extra_custom_stop_repeat_behaviour: '1', extra_repeat_limit: '3' }, false],
  ])('a repeat with %j stops on release: %s', (extras, stopRepeatOnRelease) => {
    expect(importRepeat(extras)).toMatchObject({ enabled: true, action: { stopRepeatOnRelease } });
  });

  test('a repeat that stops at a missing limit is switched off', () => {
    expect(importRepeat({ extra_custom_stop_repeat_behaviour: '1' }).enabled).toBe(false);
  });

  test('a held key keeps its hold', () => {
    expect(importAction('KEY_EVENT', '59', {}, HOLD_DOWN)).toMatchObject({
      enabled: true,
      action: { holdDown: true },
    });
  });

  test('a held tap becomes a held touch', () => {
    expect(importAction('TAP_COORDINATE', '10,20', {}, HOLD_DOWN)).toMatchObject({
      enabled: true,
      action: { type: 'TOUCH_HOLD', params: { x: 10, y: 20 } },
    });
  });

  test.each([
    ['until the next press', { extra_custom_hold_down_behaviour: '0' }, HOLD_DOWN],
    ['on each repeat', {}, HOLD_DOWN | REPEAT],
  ])('a hold %s is switched off', (_, extras, flags) => {
    expect(importAction('KEY_EVENT', '59', extras, flags).enabled).toBe(false);
  });

  test('a multiplier becomes copies, with the delay after the last', () => {
    const { actions } = importAction('SYSTEM_ACTION', 'go_back', {
      extra_multiplier: '3',
      extra_delay_before_next_action: '200',
    });
    expect(actions.map(({ type, delayAfterMs }) => [type, delayAfterMs])).toEqual([
      ['BACK', 0],
      ['BACK', 0],
      ['BACK', 200],
    ]);
  });

  test.each([
    [100, true],
    [101, false],
  ])('a key map with %i actions is enabled: %s', (length, enabled) => {
    const keyMap = importKeyMap({
      actionList: Array.from({ length }, () => buildSourceAction('SYSTEM_ACTION', 'go_back')),
    });
    expect([keyMap.enabled, keyMap.actions.length]).toEqual([enabled, 100]);
  });
});
