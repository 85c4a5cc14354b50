import { buildExtra, buildIntent, testCalls, testLimits } from './actionCalls';

const packageName = 'com.example.reader';
const APP_PACKAGE = 'android.provider.extra.APP_PACKAGE';
const ALARM = 'android.intent.extra.alarm';
const SKIP_UI = buildExtra(`${ALARM}.SKIP_UI`, 'BOOLEAN', 'true');

testCalls([
  ['OPEN_APP', { packageName }, { call: 'launchApp', packageName }],
  ['PREVIOUS_APP', {}, { call: 'launchApp' }],
  [
    'APP_SHORTCUT',
    { intent: { uri: '#Intent;end' } },
    buildIntent(undefined, { baseUri: '#Intent;end' }),
  ],
  [
    'OPEN_DEFAULT_APP',
    { job: 'MAPS' },
    buildIntent('android.intent.action.MAIN', {
      selectorCategory: 'android.intent.category.APP_MAPS',
    }),
  ],
  [
    'OPEN_DEFAULT_APP',
    { job: 'MESSAGES' },
    buildIntent('android.intent.action.MAIN', {
      selectorCategory: 'android.intent.category.APP_MESSAGING',
    }),
  ],
  [
    'APP_INFO',
    { packageName },
    buildIntent('android.settings.APPLICATION_DETAILS_SETTINGS', {
      data: `package:${packageName}`,
    }),
  ],
  [
    'APP_INFO',
    {},
    buildIntent('android.settings.APPLICATION_DETAILS_SETTINGS', {
      symbols: { foregroundAppAsData: true },
    }),
  ],
  [
    'APP_INFO',
    { packageName, page: 'NOTIFICATIONS' },
    buildIntent('android.settings.APP_NOTIFICATION_SETTINGS', {
      extras: [buildExtra(APP_PACKAGE, 'STRING', packageName)],
    }),
  ],
  [
    'APP_INFO',
    { page: 'NOTIFICATIONS' },
    buildIntent('android.settings.APP_NOTIFICATION_SETTINGS', {
      symbols: { foregroundAppExtraKey: APP_PACKAGE },
    }),
  ],
  [
    'OPEN_CAMERA',
    {},
    buildIntent('android.media.action.STILL_IMAGE_CAMERA', {
      symbols: { actionWhenLocked: 'android.media.action.STILL_IMAGE_CAMERA_SECURE' },
    }),
  ],
  ['OPEN_CAMERA', { mode: 'VIDEO' }, buildIntent('android.media.action.VIDEO_CAMERA')],
  ['VOICE_ASSISTANT', {}, buildIntent('android.intent.action.VOICE_COMMAND')],
  [
    'SET_TIMER',
    { seconds: 90, label: 'Tea' },
    buildIntent('android.intent.action.SET_TIMER', {
      extras: [
        buildExtra(`${ALARM}.LENGTH`, 'INT', '90'),
        buildExtra(`${ALARM}.MESSAGE`, 'STRING', 'Tea'),
        SKIP_UI,
      ],
    }),
  ],
  [
    'SET_ALARM',
    { time: '6:05', days: ['MON', 'SUN'] },
    buildIntent('android.intent.action.SET_ALARM', {
      extras: [
        buildExtra(`${ALARM}.HOUR`, 'INT', '6'),
        buildExtra(`${ALARM}.MINUTES`, 'INT', '5'),
        buildExtra(`${ALARM}.DAYS`, 'INT_LIST', '2', '1'),
        SKIP_UI,
      ],
    }),
  ],
  [
    'SET_ALARM',
    { minutesFromNow: 20 },
    buildIntent('android.intent.action.SET_ALARM', {
      extras: [SKIP_UI],
      symbols: {
        timeExtras: [
          { key: `${ALARM}.HOUR`, part: 'HOUR', offsetMinutes: 20 },
          { key: `${ALARM}.MINUTES`, part: 'MINUTE', offsetMinutes: 20 },
        ],
      },
    }),
  ],
  ['SHOW_ALARMS', { which: 'TIMERS' }, buildIntent('android.intent.action.SHOW_TIMERS')],
  ['STOP_ALARM', { which: 'DISMISS' }, buildIntent('android.intent.action.DISMISS_ALARM')],
  [
    'NEW_EVENT',
    { title: 'Call', minutes: 30 },
    buildIntent('android.intent.action.INSERT', {
      data: 'content://com.android.calendar/events',
      extras: [buildExtra('title', 'STRING', 'Call')],
      symbols: {
        timeExtras: [
          { key: 'beginTime', part: 'EPOCH_MS', offsetMinutes: 0 },
          { key: 'endTime', part: 'EPOCH_MS', offsetMinutes: 30 },
        ],
      },
    }),
  ],
]);

testLimits([
  ['SET_TIMER', 'seconds', 1, 0],
  ['SET_TIMER', 'seconds', 86_400, 86_401],
  ['SET_ALARM', 'time', '23:59', '24:00'],
  ['SET_ALARM', 'minutesFromNow', 1440, 1441],
]);
