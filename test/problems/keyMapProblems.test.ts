import { ACCESSES } from '../../services/common/access';
import { findKeyMapProblems } from '../../services/problems/keyMapProblems';
import { buildAction, buildButton, buildKey, buildKeyMap, TEST_CONTEXT } from '../support/builders';

const KEY_CODE_BACK = 4;
const KEY_CODE_A = 29;

const PHONE = {
  ...TEST_CONTEXT,
  grantedAccesses: ACCESSES,
  inputDevices: [{ id: 'pad', name: 'Gamepad' }],
  keyImitation: { keyCodes: [KEY_CODE_BACK], otherKeys: 'NOWHERE' },
  sideKey: 'SELECTED',
  mouseCapture: 'ON',
  supportsFingerprintGestures: true,
};

const CONTEXT = {
  installedPackages: new Set(['org.books']),
  buttons: new Map([['play', buildButton('play')]]),
  keyMapIds: new Set(['stored']),
  layoutIds: new Set(['layout']),
  switchableLayers: new Set(['Music']),
};

function findProblems(keyMapOptions, phone = {}, context = {}) {
  return findKeyMapProblems(buildKeyMap(keyMapOptions), {
    ...CONTEXT,
    ...context,
    phone: { ...PHONE, ...phone },
  });
}

const withKey = (name, overrides) => ({ keys: [buildKey(name, overrides)] });
const withAction = (type, params) => ({ actions: [buildAction(type, params)] });
const withConstraint = (type, fields) => ({ constraints: [{ type, ...fields }] });

const EDIT_TRIGGER = { type: 'EDIT', tab: 'trigger' };
const EDIT_ACTIONS = { type: 'EDIT', tab: 'actions' };
const EDIT_CONSTRAINTS = { type: 'EDIT', tab: 'constraints' };

test.each([
  ['a stored button', withKey('button:play')],
  ['a connected device', withKey('BUTTON_A', { deviceId: 'pad' })],
  ['a side key that is set up', withKey('ASSIST')],
  ['a captured mouse button', withKey('scan:272')],
  ['an installed app', withAction('OPEN_APP', { packageName: 'org.books' })],
  ['a stored key map', withAction('RUN_KEYMAP', { keyMapIds: ['stored'] })],
  ['a key that needs no keyboard', withAction('KEY_EVENT', { keyCode: KEY_CODE_BACK })],
  ['a layer that an action turns on', withConstraint('LAYER_ACTIVE', { layer: 'Music' })],
  [
    'an exclusion of an absent app',
    withConstraint('APP_NOT_FOREGROUND', { packageName: 'org.gone' }),
  ],
])('%s is no problem', (_description, options) => {
  expect(findProblems(options)).toEqual([]);
});

test.each([
  ['a deleted button', withKey('button:gone'), 'Missing button', EDIT_TRIGGER],
  [
    'two keys with no mode',
    { keys: ['A', 'B'], trigger: { mode: 'UNDEFINED' } },
    "Trigger can't work",
    EDIT_TRIGGER,
  ],
  [
    'a long press of the side key',
    withKey('ASSIST', { clickType: 'LONG' }),
    "Trigger can't work",
    EDIT_TRIGGER,
  ],
  ['the power key', withKey('POWER'), 'Power key', { topic: 'side-key' }],
  ['a disconnected device', withKey('A', { deviceId: 'gone' }), 'Not connected', EDIT_TRIGGER],
  [
    "an action's absent app",
    withAction('OPEN_APP', { packageName: 'org.gone' }),
    'App not installed',
    EDIT_ACTIONS,
  ],
  [
    'a deleted key map',
    withAction('RUN_KEYMAP', { keyMapIds: ['gone'] }),
    'Missing key map',
    EDIT_ACTIONS,
  ],
  [
    'a deleted layout',
    withAction('LAYOUT_VISIBLE', { layoutId: 'gone' }),
    'Missing layout',
    EDIT_ACTIONS,
  ],
  [
    'a key that needs the keyboard',
    withAction('KEY_EVENT', { keyCode: KEY_CODE_A }),
    'Keyboard not set up',
    { topic: 'keyboard' },
  ],
  ['a tap outside the screen', withAction('TAP', { x: 5000, y: 10 }), 'Check action', EDIT_ACTIONS],
  [
    "a constraint's absent app",
    withConstraint('APP_FOREGROUND', { packageName: 'org.gone' }),
    'App not installed',
    EDIT_CONSTRAINTS,
  ],
  [
    'a layer that nothing turns on',
    withConstraint('LAYER_ACTIVE', { layer: 'Car' }),
    'Layer never on',
    EDIT_CONSTRAINTS,
  ],
])('%s is reported with its fix', (_description, options, label, fix) => {
  expect(findProblems(options)).toMatchObject([{ label, fix }]);
});

test.each([
  [
    'the overlay permission',
    { grantedAccesses: [] },
    withKey('button:play'),
    { access: 'OVERLAY' },
  ],
  [
    'notification access',
    { grantedAccesses: [] },
    withConstraint('MEDIA_NOT_PLAYING'),
    { access: 'LISTENER' },
  ],
  [
    "an action's access",
    { grantedAccesses: [] },
    withAction('LAYOUT_VISIBLE'),
    { access: 'OVERLAY' },
  ],
  ['the assistant role', { sideKey: 'ENABLED' }, withKey('ASSIST'), { topic: 'side-key' }],
  ['mouse capture', { mouseCapture: 'OFF' }, withKey('scan:272'), { topic: 'mouse' }],
  [
    'fingerprint gestures',
    { supportsFingerprintGestures: false },
    withKey('swipe:UP'),
    EDIT_TRIGGER,
  ],
  ["an action's API level", { apiLevel: 32 }, withAction('FLASHLIGHT_LEVEL'), EDIT_ACTIONS],
])('a phone without %s is reported with its fix', (_description, phone, options, fix) => {
  expect(findProblems(options, phone)).toMatchObject([{ fix }]);
});

test('no app is reported until the app list has loaded', () => {
  const options = withAction('OPEN_APP', { packageName: 'org.gone' });
  expect(findProblems(options, {}, { installedPackages: undefined })).toEqual([]);
});

test('a missing button is reported before any other problem', () => {
  const [problem] = findProblems({ keys: ['POWER', 'button:gone'] });
  expect(problem.label).toBe('Missing button');
});

test('a problem that several actions share is reported once', () => {
  const action = buildAction('OPEN_APP', { packageName: 'org.gone' });
  expect(findProblems({ actions: [action, action] })).toHaveLength(1);
});

describe.each([
  ['a flashlight that is on while held', withAction('FLASHLIGHT', { whileHeld: true })],
  ['push to talk', withAction('MIC_MUTE', { pushToTalk: true })],
  ['a held layer', withAction('LAYER', { layer: 'Music', mode: 'HOLD' })],
  ['a held touch', withAction('TOUCH_HOLD', { x: 1, y: 1 })],
  [
    'a held key',
    { actions: [buildAction('KEY_EVENT', { keyCode: KEY_CODE_BACK }, { holdDown: true })] },
  ],
  ['a repeat while held', { actions: [buildAction('HOME', {}, { repeat: true })] }],
  ['a loop while held', { loop: { stopOnRelease: true } }],
])('%s', (_description, options) => {
  test.each([
    ['swipe:UP', 'fingerprint swipe'],
    ['ASSIST', 'side key'],
  ])('is reported with its cause on %s', (key, cause) => {
    expect(findProblems({ ...options, keys: [key] })).toMatchObject([
      { message: expect.stringContaining(cause), fix: EDIT_ACTIONS },
    ]);
  });

  test('is no problem on a volume key', () => {
    expect(findProblems(options)).toEqual([]);
  });
});

describe('constraints', () => {
  const buildAppRule = (type, packageName) => ({ type, packageName });
  const buildTimeRule = (startTime, endTime, fields = {}) => ({
    type: 'TIME_IN_RANGE',
    startTime,
    endTime,
    ...fields,
  });
  const inReader = buildAppRule('APP_FOREGROUND', 'org.books');
  const inMusic = buildAppRule('APP_FOREGROUND', 'org.music');
  const outside = { type: 'TIME_NOT_IN_RANGE' };
  const findWithAnyApp = (options) => findProblems(options, {}, { installedPackages: undefined });

  test.each([
    ['two foreground apps', [inReader, { type: 'CHARGING' }, inMusic]],
    ['a fact and its opposite', [{ type: 'NOT_CHARGING' }, inReader, { type: 'CHARGING' }]],
    [
      'media in one app and in none',
      [buildAppRule('MEDIA_PLAYING', 'org.music'), { type: 'MEDIA_NOT_PLAYING' }],
    ],
    ['adjacent time ranges', [buildTimeRule('08:00', '09:00'), buildTimeRule('09:00', '10:00')]],
    [
      'a time range within an excluded one',
      [buildTimeRule('08:00', '09:00'), buildTimeRule('07:00', '10:00', outside)],
    ],
  ])('that need %s are reported', (_description, constraints) => {
    expect(findWithAnyApp({ constraints })).toMatchObject([
      { label: 'Never runs', fix: EDIT_CONSTRAINTS },
    ]);
  });

  test.each([
    ['one app and not another', [inReader, buildAppRule('APP_NOT_FOREGROUND', 'org.music')]],
    [
      'media in any app but one',
      [{ type: 'MEDIA_PLAYING' }, buildAppRule('MEDIA_NOT_PLAYING', 'org.music')],
    ],
    [
      'time ranges that share a minute',
      [buildTimeRule('08:00', '09:01'), buildTimeRule('09:00', '10:00')],
    ],
    [
      'Sunday night and Monday morning',
      [
        buildTimeRule('22:00', '06:00', { weekdays: ['SUN'] }),
        buildTimeRule('05:00', '07:00', { weekdays: ['MON'] }),
      ],
    ],
  ])('that need %s are no problem', (_description, constraints) => {
    expect(findWithAnyApp({ constraints })).toEqual([]);
  });

  test('in Any mode never contradict each other', () => {
    expect(findWithAnyApp({ constraints: [inReader, inMusic], constraintMode: 'OR' })).toEqual([]);
  });
});

describe('a landscape tap', () => {
  const buildTap = (width, height) => buildAction('TAP', { x: 1, y: 1, screen: { width, height } });
  const portraitTap = buildTap(1080, 2400);
  const landscapeTap = buildTap(2400, 1080);

  test('after a portrait tap is reported with both positions', () => {
    expect(
      findProblems({ actions: [portraitTap, buildAction('WAIT'), landscapeTap] }),
    ).toMatchObject([
      { message: expect.stringMatching(/1 needs portrait.*3 needs landscape/), fix: EDIT_ACTIONS },
    ]);
  });

  test('under a portrait constraint is reported', () => {
    const options = withConstraint('ORIENTATION', { orientation: 'PORTRAIT' });
    expect(findProblems({ ...options, actions: [landscapeTap] })).toMatchObject([
      { kind: 'CONTRADICTION' },
    ]);
  });

  test.each([
    ['ROTATION_SET', { angles: [90] }],
    ['OPEN_APP', { packageName: 'org.books' }],
  ])('after a portrait tap and %s is no problem', (type, params) => {
    expect(
      findProblems({ actions: [portraitTap, buildAction(type, params), landscapeTap] }),
    ).toEqual([]);
  });
});
