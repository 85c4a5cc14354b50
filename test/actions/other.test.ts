import { testCalls, testLimits } from './actionCalls';

testCalls([
  [
    'FLASHLIGHT',
    {},
    { call: 'torch', operation: 'SWITCH', lens: 'BACK', mode: 'TOGGLE', untilRelease: false },
  ],
  [
    'FLASHLIGHT',
    { whileHeld: true, lens: 'FRONT' },
    { call: 'torch', operation: 'SWITCH', lens: 'FRONT', mode: 'ON', untilRelease: true },
  ],
  [
    'FLASHLIGHT_LEVEL',
    { percent: 40 },
    { call: 'torch', operation: 'SET_LEVEL', lens: 'BACK', percent: 40 },
  ],
  [
    'FLASHLIGHT_LEVEL',
    { step: -20 },
    { call: 'torch', operation: 'STEP_LEVEL', lens: 'BACK', percent: -20 },
  ],
  [
    'VIBRATE',
    { pattern: [100, 50, 100], strength: 60 },
    { call: 'vibrate', patternMs: [100, 50, 100], strengthPercent: 60 },
  ],
  ['TOAST', { text: 'Hi', long: true }, { call: 'toast', text: 'Hi', isLong: true }],
  [
    'POST_NOTIFICATION',
    { title: 'Tea', timeoutMs: 5000 },
    { call: 'notify', title: 'Tea', text: '', timeoutMs: 5000 },
  ],
  [
    'NOTIFICATION_OPEN',
    { packageName: 'com.example' },
    { call: 'notifications', operation: 'OPEN_NEWEST', packageName: 'com.example' },
  ],
  ['NOTIFICATION_DISMISS', { which: 'ALL' }, { call: 'notifications', operation: 'DISMISS_ALL' }],
  ['LAYOUT_VISIBLE', {}, { call: 'overlay', mode: 'TOGGLE' }],
  [
    'LAYOUT_VISIBLE',
    { layoutId: 'game', mode: 'OFF' },
    { call: 'overlay', layoutId: 'game', mode: 'OFF' },
  ],
  [
    'KEYMAP_ENABLE',
    { keyMapId: ' a ', mode: 'ON' },
    { call: 'keyMapControl', operation: 'ENABLE', keyMapId: ' a ', mode: 'ON' },
  ],
  ['PAUSE_ALL', {}, { call: 'keyMapControl', operation: 'PAUSE', mode: 'TOGGLE' }],
  [
    'PAUSE_ALL',
    { mode: 'ON', minutes: 10 },
    { call: 'keyMapControl', operation: 'PAUSE', mode: 'ON', durationMs: 600_000 },
  ],
  [
    'LAYER',
    { layer: ' Cafe\u0301 ', mode: 'ONCE' },
    { call: 'keyMapControl', operation: 'LAYER', layer: 'Caf\u00e9', mode: 'ONCE' },
  ],
  ['STOP_MACROS', {}, { call: 'keyMapControl', operation: 'STOP_MACROS' }],
  [
    'RUN_KEYMAP',
    { keyMapIds: ['a', 'b', 'a'] },
    { call: 'flow', operation: 'RUN_KEY_MAP', keyMapIds: ['a', 'b', 'a'] },
  ],
  ['WAIT', { ms: 250 }, { call: 'flow', operation: 'WAIT', durationMs: 250 }],
  [
    'STOP_UNLESS',
    { constraint: { type: 'UNLOCKED' } },
    { call: 'flow', operation: 'STOP_UNLESS', condition: { fact: 'LOCKED', isNegated: true } },
  ],
  ['DO_NOTHING', {}, { call: 'flow', operation: 'NOTHING' }],
]);

testLimits([
  ['WAIT', 'ms', 0, -1],
  ['WAIT', 'ms', 3_600_000, 3_600_001],
  ['PAUSE_ALL', 'minutes', 1, 0],
  ['VIBRATE', 'strength', 100, 101],
  ['LAYER', 'layer', 'a'.repeat(40), 'a'.repeat(41)],
  ['STOP_UNLESS', 'constraint', { type: 'MEDIA_PLAYING' }, { type: 'APP_FOREGROUND' }],
]);
