import { CONSTRAINT_TYPES } from '../../services/constraints/registry';
import { compileConstraint } from '../../services/constraints/compileConstraint';
import { canTimesHoldTogether } from '../../services/constraints/timeRange';
import { defineMap, IN_READER, READER, READER_OPEN } from './support/keyMaps';
import { playTimeline } from './support/timeline';

const LANDSCAPE = { screen: { width: 2400, height: 1080, density: 3 } };

function doesFire(constraints, options, constraintMode = 'AND') {
  return (
    playTimeline([defineMap('A', { constraints, constraintMode })], 'A+0', options).fired.length ===
    1
  );
}

/** Type, opposite type, fields, facts that satisfy the type, facts that satisfy the opposite. */
const OPPOSITE_PAIRS = [
  ['APP_FOREGROUND', 'APP_NOT_FOREGROUND', { packageName: READER }, READER_OPEN, {}],
  ['MEDIA_PLAYING', 'MEDIA_NOT_PLAYING', {}, { playingApps: ['other'] }, {}],
  [
    'MEDIA_PLAYING',
    'MEDIA_NOT_PLAYING',
    { packageName: READER },
    { playingApps: ['other', READER] },
    { playingApps: ['other'] },
  ],
  ['SCREEN_ON', 'SCREEN_OFF', {}, {}, { isScreenOn: false }],
  ['LOCKED', 'UNLOCKED', {}, { isLocked: true }, {}],
  ['CHARGING', 'NOT_CHARGING', {}, { isCharging: true }, {}],
  ['KEYBOARD_SHOWING', 'KEYBOARD_NOT_SHOWING', {}, { isKeyboardShowing: true }, {}],
  ['IN_CALL', 'NOT_IN_CALL', {}, { isInCall: true }, {}],
  ['PHONE_RINGING', 'PHONE_NOT_RINGING', {}, { isRinging: true }, {}],
  ['HEADPHONES_CONNECTED', 'HEADPHONES_NOT_CONNECTED', {}, { hasHeadphones: true }, {}],
  [
    'DEVICE_CONNECTED',
    'DEVICE_NOT_CONNECTED',
    { deviceId: 'pad' },
    { connectedDeviceIds: ['pad'] },
    { connectedDeviceIds: ['mouse'] },
  ],
  ['FLASHLIGHT_ON', 'FLASHLIGHT_OFF', {}, { isFlashlightOn: true }, {}],
  [
    'RINGER_MODE',
    'NOT_RINGER_MODE',
    { ringerMode: 'VIBRATE' },
    { ringerMode: 'VIBRATE' },
    { ringerMode: 'SILENT' },
  ],
  ['DND_ON', 'DND_OFF', {}, { isDndOn: true }, {}],
  ['BATTERY_SAVER_ON', 'BATTERY_SAVER_OFF', {}, { isBatterySaverOn: true }, {}],
  ['WIFI_ON', 'WIFI_OFF', {}, { isWifiOn: true }, {}],
];

describe.each(OPPOSITE_PAIRS)(
  '%s and %s with %j',
  (type, oppositeType, fields, facts, oppositeFacts) => {
    const getResults = (rule) => [facts, oppositeFacts].map((facts) => doesFire([rule], { facts }));

    test('the first holds only when the fact does', () => {
      expect(getResults({ type, ...fields })).toEqual([true, false]);
    });

    test('the second holds only when the fact does not', () => {
      expect(getResults({ type: oppositeType, ...fields })).toEqual([false, true]);
    });
  },
);

test('every constraint type has a test', () => {
  const separatelyTestedTypes = [
    'ORIENTATION',
    'TIME_IN_RANGE',
    'TIME_NOT_IN_RANGE',
    'LAYER_ACTIVE',
  ];
  const testedTypes = [
    ...OPPOSITE_PAIRS.flatMap((pair) => pair.slice(0, 2)),
    ...separatelyTestedTypes,
  ];
  expect(new Set(testedTypes)).toEqual(new Set(CONSTRAINT_TYPES));
});

test.each([
  ['PORTRAIT', [true, false]],
  ['LANDSCAPE', [false, true]],
])('ORIENTATION %s follows the screen', (orientation, expected) => {
  expect(
    [{}, LANDSCAPE].map((facts) => doesFire([{ type: 'ORIENTATION', orientation }], { facts })),
  ).toEqual(expected);
});

test.each([
  ['MEDIA_PLAYING', ['other']],
  ['MEDIA_NOT_PLAYING', []],
])('%s is false without notification access', (type, playingApps) => {
  expect(doesFire([{ type }], { facts: { playingApps, hasNotificationAccess: false } })).toBe(
    false,
  );
});

test.each([
  ['AND', READER_OPEN, false],
  ['AND', { ...READER_OPEN, isCharging: true }, true],
  ['OR', {}, false],
  ['OR', { isCharging: true }, true],
])('in %s mode with %j firing is %s', (mode, facts, expected) => {
  expect(doesFire([IN_READER, { type: 'CHARGING' }], { facts }, mode)).toBe(expected);
});

test('a map with no constraints fires in OR mode', () => {
  expect(doesFire([], {}, 'OR')).toBe(true);
});

describe('time ranges', () => {
  const DATES = { FRI: '2027-01-08', SAT: '2027-01-09', SUN: '2027-01-10', MON: '2027-01-11' };
  const getOptionsAt = (day, time, utcOffsetMs = 0) => ({
    wallTime: { epochMs: Date.parse(`${DATES[day]}T${time}Z`), utcOffsetMs },
  });
  const workHours = { type: 'TIME_IN_RANGE', startTime: '09:00', endTime: '17:00' };
  const fridayNight = {
    type: 'TIME_IN_RANGE',
    startTime: '22:00',
    endTime: '06:00',
    weekdays: ['FRI'],
  };

  test.each([
    ['08:59', false],
    ['09:00', true],
    ['16:59', true],
    ['17:00', false],
  ])('09:00 to 17:00 at %s is %s', (time, expected) => {
    expect(doesFire([workHours], getOptionsAt('FRI', time))).toBe(expected);
  });

  test.each([
    ['FRI', '05:00', false],
    ['FRI', '21:59', false],
    ['FRI', '22:00', true],
    ['SAT', '05:59', true],
    ['SAT', '06:00', false],
    ['SAT', '23:00', false],
  ])('Friday 22:00 to 06:00 on %s at %s is %s', (day, time, expected) => {
    expect(doesFire([fridayNight], getOptionsAt(day, time))).toBe(expected);
  });

  test("Sunday's range reaches into Monday", () => {
    expect(doesFire([{ ...fridayNight, weekdays: ['SUN'] }], getOptionsAt('MON', '01:00'))).toBe(
      true,
    );
  });

  test('equal start and end times mean 24 hours', () => {
    const allSaturday = { ...workHours, startTime: '00:00', endTime: '00:00', weekdays: ['SAT'] };
    expect(
      ['SAT', 'SUN'].map((day) => doesFire([allSaturday], getOptionsAt(day, '23:59'))),
    ).toEqual([true, false]);
  });

  test('a map becomes live when its range begins, with no other change', () => {
    const keyMap = defineMap('A', { constraints: [workHours] });
    expect(playTimeline([keyMap], 'A+0 A+60000', getOptionsAt('FRI', '08:59')).fired).toEqual([
      'A@60000',
    ]);
  });

  test('the range is in local time', () => {
    expect(doesFire([workHours], getOptionsAt('FRI', '07:30', 2 * 3_600_000))).toBe(true);
  });

  test.each([
    ['FRI', '21:59', '22:00'],
    ['FRI', '22:00', '22:01'],
    ['SAT', '05:59', '06:00'],
    ['SAT', '06:00', '06:01'],
    ['SAT', '22:00', '22:01'],
  ])('the "Never runs" check agrees with the engine on %s at %s', (day, startTime, endTime) => {
    const rules = [fridayNight, { type: 'TIME_IN_RANGE', startTime, endTime, weekdays: [day] }];
    expect(canTimesHoldTogether(rules.map(compileConstraint))).toBe(
      doesFire(rules, getOptionsAt(day, startTime)),
    );
  });

  test('the opposite holds outside the range', () => {
    const rule = { ...workHours, type: 'TIME_NOT_IN_RANGE' };
    expect(['08:59', '09:00'].map((time) => doesFire([rule], getOptionsAt('FRI', time)))).toEqual([
      true,
      false,
    ]);
  });
});
