import { testCalls, testLimits } from './actionCalls';

testCalls([
  [
    'VOLUME_UP',
    {},
    { call: 'volume', operation: 'STEP', stream: 'ACTIVE', steps: 1, showUi: true },
  ],
  [
    'VOLUME_DOWN',
    { stream: 'ALARM', steps: 3, showUi: false },
    { call: 'volume', operation: 'STEP', stream: 'ALARM', steps: -3, showUi: false },
  ],
  [
    'VOLUME_SET',
    { stream: 'MEDIA', percents: [0, 60] },
    { call: 'volume', operation: 'SET', stream: 'MEDIA', percents: [0, 60] },
  ],
  [
    'VOLUME_MUTE',
    { stream: 'RING', mode: 'ON' },
    { call: 'volume', operation: 'MUTE', stream: 'RING', mode: 'ON' },
  ],
  ['VOLUME_SLIDER', {}, { call: 'volume', operation: 'SHOW_SLIDER', stream: 'ACTIVE' }],
  ['RINGER_MODE', { modes: ['SILENT', 'NORMAL'] }, { call: 'ringer', modes: ['SILENT', 'NORMAL'] }],
  ['DND', { filter: 'ALARMS' }, { call: 'dnd', mode: 'TOGGLE', filter: 'ALARMS' }],
  ['MIC_MUTE', { mode: 'ON' }, { call: 'micMute', mode: 'ON', untilRelease: false }],
  ['MIC_MUTE', { pushToTalk: true }, { call: 'micMute', mode: 'OFF', untilRelease: true }],
]);

testLimits([
  ['VOLUME_UP', 'steps', 1, 0],
  ['VOLUME_UP', 'steps', 30, 31],
  ['VOLUME_UP', 'steps', 2, 1.5],
  ['VOLUME_SET', 'percents', [0], [-1]],
  ['VOLUME_SET', 'percents', [100], [101]],
  ['VOLUME_SET', 'percents', [50], []],
  ['VOLUME_SET', 'percents', Array(10).fill(5), Array(11).fill(5)],
  ['RINGER_MODE', 'modes', ['SILENT'], []],
]);
