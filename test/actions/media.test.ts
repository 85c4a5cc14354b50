import { buildExtra, buildIntent, compileCall, testCalls, testLimits } from './actionCalls';

const packageName = 'com.example.music';

test.each([
  ['MEDIA_PLAY_PAUSE', 'TOGGLE'],
  ['MEDIA_PLAY', 'PLAY'],
  ['MEDIA_PAUSE', 'PAUSE'],
  ['MEDIA_STOP', 'STOP'],
  ['MEDIA_NEXT', 'NEXT'],
  ['MEDIA_PREVIOUS', 'PREVIOUS'],
])('%s sends the media key %s', (type, command) => {
  expect(compileCall(type)).toEqual({ call: 'mediaKey', command });
});

testCalls([
  ['MEDIA_WIND', { direction: 'REWIND' }, { call: 'mediaKey', command: 'REWIND' }],
  [
    'MEDIA_APP_COMMAND',
    { packageName, command: 'NEXT' },
    { call: 'mediaSession', operation: 'COMMAND', packageName, command: 'NEXT' },
  ],
  [
    'MEDIA_SEEK_BY',
    { seconds: -10 },
    { call: 'mediaSession', operation: 'SEEK_BY', offsetMs: -10_000 },
  ],
  [
    'MEDIA_SEEK_TO',
    { seconds: 45, packageName },
    { call: 'mediaSession', operation: 'SEEK_TO', packageName, positionMs: 45_000 },
  ],
  [
    'MEDIA_SEEK_TO',
    { percent: 0 },
    { call: 'mediaSession', operation: 'SEEK_TO_PERCENT', percent: 0 },
  ],
  [
    'MEDIA_SPEED',
    { speeds: [1, 1.75] },
    { call: 'mediaSession', operation: 'SET_SPEED', speeds: [1, 1.75] },
  ],
  ['MEDIA_PAUSE_ALL', {}, { call: 'mediaSession', operation: 'PAUSE_ALL' }],
  ['MEDIA_OPEN_PLAYER', {}, { call: 'mediaSession', operation: 'OPEN_PLAYER' }],
  [
    'MEDIA_PLAY_SEARCH',
    { query: 'Bach', packageName },
    buildIntent('android.media.action.MEDIA_PLAY_FROM_SEARCH', {
      packageName,
      extras: [
        buildExtra('android.intent.extra.focus', 'STRING', 'vnd.android.cursor.item/*'),
        buildExtra('query', 'STRING', 'Bach'),
      ],
    }),
  ],
  [
    'PLAY_SOUND',
    { ringtone: 'ALARM', stream: 'RING' },
    { call: 'sound', operation: 'RINGTONE', ringtone: 'ALARM', stream: 'RING' },
  ],
  [
    'PLAY_TONE',
    { tone: 'DIAL', ms: 800 },
    { call: 'sound', operation: 'TONE', tone: 'DIAL', durationMs: 800 },
  ],
  ['STOP_SOUND', {}, { call: 'sound', operation: 'STOP' }],
]);

testLimits([
  ['MEDIA_SEEK_BY', 'seconds', -1, 0],
  ['MEDIA_SEEK_TO', 'percent', 100, 101],
  ['MEDIA_SPEED', 'speeds', [0.25], [0.24]],
  ['MEDIA_SPEED', 'speeds', [4], [4.01]],
  ['PLAY_SOUND', 'ringtone', 'content://media/1', 'https://example.com/a.mp3'],
]);
