import { testCalls, testLimits } from './actionCalls';

testCalls([
  [
    'BRIGHTNESS_STEP',
    { percent: -15 },
    { call: 'systemSetting', operation: 'STEP_BRIGHTNESS', percent: -15 },
  ],
  [
    'BRIGHTNESS_SET',
    { percents: [5, 100] },
    { call: 'systemSetting', operation: 'SET_BRIGHTNESS', percents: [5, 100] },
  ],
  ['AUTO_BRIGHTNESS', {}, { call: 'systemSetting', operation: 'AUTO_BRIGHTNESS', mode: 'TOGGLE' }],
  [
    'AUTO_ROTATE',
    { mode: 'OFF' },
    { call: 'systemSetting', operation: 'AUTO_ROTATE', mode: 'OFF' },
  ],
  [
    'ROTATION_SET',
    { angles: [270, 0] },
    { call: 'systemSetting', operation: 'SET_ROTATION', angles: [270, 0] },
  ],
  [
    'SCREEN_TIMEOUT',
    { seconds: [15] },
    { call: 'systemSetting', operation: 'SET_SCREEN_TIMEOUT', seconds: [15] },
  ],
  [
    'KEEP_AWAKE',
    { mode: 'ON', minutes: 2 },
    { call: 'screenLayer', operation: 'KEEP_AWAKE', mode: 'ON', durationMs: 120_000 },
  ],
  [
    'SCREEN_FILTER',
    { colour: 'F80', strength: 30 },
    {
      call: 'screenLayer',
      operation: 'FILTER',
      mode: 'TOGGLE',
      color: '#FF8800',
      strengthPercent: 30,
    },
  ],
  ['LOCK_SCREEN', {}, { call: 'globalAction', action: 'LOCK_SCREEN' }],
  ['WAKE_SCREEN', {}, { call: 'deviceControl', operation: 'WAKE_SCREEN' }],
  ['SCREENSHOT', {}, { call: 'globalAction', action: 'SCREENSHOT' }],
]);

testLimits([
  ['SCREEN_FILTER', 'strength', 80, 81],
  ['SCREEN_FILTER', 'colour', '#102030', 'red'],
  ['BRIGHTNESS_STEP', 'percent', -100, -101],
  ['ROTATION_SET', 'angles', [180], [45]],
]);
