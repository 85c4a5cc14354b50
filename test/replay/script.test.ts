import { parseScript } from '../../dev/replay/parseScript';
import { playScript } from '../../dev/replay/playScript';
import {
  buildAction,
  buildAppData,
  buildButton,
  buildKey,
  buildKeyMap,
  buildLayout,
} from '../support/builders';

function buildData(...keyMapOptions) {
  const keyMaps = keyMapOptions.map((options) => buildKeyMap({ id: 'map', ...options }));
  return buildAppData(keyMaps, [buildLayout('layout', [buildButton('play')])]);
}

/** `script` separates its lines with semicolons. */
function replayScript(data, script) {
  const events = [];
  playScript(data, parseScript(script.replaceAll(';', '\n'), data), (event) => events.push(event));
  return events;
}

function getTimes(events, eventName) {
  return events.filter(({ event }) => event === eventName).map(({ t }) => t);
}

describe('parsing', () => {
  const data = buildData({});

  test.each([
    ['CRLF', '0 set locked=true\r\n10 down VOLUME_DOWN\r\n'],
    ['tabs, indentation and blank lines', '\n  0\tset\tlocked=true\n\t\n10   down VOLUME_DOWN  '],
    ['comments', '# start\n0 set locked=true # lock it\n10 down VOLUME_DOWN\t#press'],
    ['another letter case', '0 SET Locked=TRUE\n10 Down volume_down'],
    ['on for true', '0 set locked=on\n10 down VOLUME_DOWN'],
    ['the KEYCODE_ prefix', '0 set locked=true\n10 down KEYCODE_VOLUME_DOWN'],
    ['a key code', '0 set locked=true\n10 down 25'],
  ])('a script with %s equals the plain one', (_variation, script) => {
    expect(parseScript(script, data)).toEqual(
      parseScript('0 set locked=true\n10 down VOLUME_DOWN', data),
    );
  });

  test.each([
    ['20 down VOLUME_SIDEWAYS', 'unknown key "VOLUME_SIDEWAYS"'],
    ['20 down', 'missing key'],
    ['20 down A pressure=2', 'unknown option "pressure"'],
    ['20 down 0 scan=x', 'scan must be a whole number'],
    ['20 down button:stop', 'the backup has no floating button with the id "stop"'],
    ['20 repeat button:play', 'a floating button has no auto-repeat'],
    ['20 disable other', 'the backup has no key map with the id "other"'],
    ['20 set colour=red', 'unknown fact "colour"'],
    ['20 set locked', 'expected NAME=VALUE, not "locked"'],
    ['20 set locked=maybe', 'unknown locked value "maybe"'],
    ['20 set wifi=on wifi=off', 'fact "wifi" is given twice'],
    ['20 set media=off', 'media value must be a package name or none'],
    ['20 set time=24:00', 'time must be HH:MM'],
    ['20 swipe', 'missing direction'],
    ['20 jump', 'unknown command "jump"'],
    ['20 end now', 'unexpected "now" after end'],
    ['9 end', 'time goes backwards, from 10 to 9'],
    ['20.5 end', 'the time in milliseconds must be a whole number'],
    ['down A', 'the time in milliseconds must be a whole number'],
  ])('"%s" is refused with its line number and cause', (line, cause) => {
    expect(() => parseScript(`# comment\n10 down A\n${line}`, data)).toThrow(`line 3: ${cause}`);
  });
});

describe('playing', () => {
  test('each edge of a key gets a verdict, after what it gave back', () => {
    const data = buildData({ keys: [buildKey('BUTTON_A', { clickType: 'LONG' })] });
    const events = replayScript(data, '0 down BUTTON_A; 400 repeat BUTTON_A; 450 up BUTTON_A');
    expect(events.filter(({ event }) => event !== 'missed')).toMatchObject([
      { t: 0, event: 'verdict', keyCode: 96, edge: 'down', consumed: true },
      { t: 400, event: 'verdict', keyCode: 96, edge: 'repeat', consumed: true },
      { t: 450, event: 'gaveBack', keyCode: 96 },
      { t: 450, event: 'verdict', keyCode: 96, edge: 'up', consumed: true },
    ]);
  });

  test('the clock stops at end', () => {
    const data = buildData({ keys: [buildKey('A', { clickType: 'LONG' })] });
    expect(getTimes(replayScript(data, '0 down A; 499 end; 900 up A'), 'fired')).toEqual([]);
    expect(getTimes(replayScript(data, '0 down A; 500 end'), 'fired')).toEqual([500]);
  });

  test.each([
    ['scan:250', '10 down 0 scan=251; 20 down 0 scan=250'],
    ['button:play', '20 down button:play'],
    ['swipe:UP', '10 swipe DOWN; 20 swipe UP'],
    ['BUTTON_A', '10 set screen=off; 20 down BUTTON_A'],
  ])('%s is triggered by "%s"', (key, script) => {
    expect(getTimes(replayScript(buildData({ keys: [key] }), script), 'fired')).toEqual([20]);
  });

  test.each([
    ['service off', 'service on'],
    ['pause', 'resume'],
    ['disable map', 'enable map'],
  ])('keys pass from "%s" until "%s"', (stopLine, startLine) => {
    const script = `0 ${stopLine}; 10 down 25; 20 up 25; 30 ${startLine}; 40 down 25`;
    const verdicts = replayScript(buildData({}), script).filter(({ event }) => event === 'verdict');
    expect(verdicts.map(({ consumed }) => consumed)).toEqual([false, false, true]);
  });

  test('enable overrides the macro that disabled a key map', () => {
    const action = buildAction('KEYMAP_ENABLE', { keyMapId: 'map', mode: 'OFF' });
    const script = '0 down 25; 5 up 25; 10 down 25; 15 up 25; 20 enable map; 30 down 25';
    expect(getTimes(replayScript(buildData({ actions: [action] }), script), 'fired')).toEqual([
      0, 30,
    ]);
  });

  test("a disconnect ends the attempts on that device's keys only", () => {
    const data = buildData({ keys: [buildKey('BUTTON_A', { clickType: 'LONG' })] });
    const replayWithDisconnect = (deviceId) =>
      replayScript(data, `0 down BUTTON_A device=pad-1; 100 disconnect ${deviceId}; 900 end`);
    expect(getTimes(replayWithDisconnect('pad-1'), 'fired')).toEqual([]);
    expect(getTimes(replayWithDisconnect('pad-2'), 'fired')).toEqual([500]);
  });

  test('an app that the script has opened counts as installed', () => {
    const data = buildData({
      actions: [buildAction('OPEN_APP', { packageName: 'org.other.app' })],
    });
    const events = replayScript(data, '0 down 25; 5 up 25; 10 set app=org.other.app; 20 down 25');
    expect([getTimes(events, 'failed'), getTimes(events, 'ran')]).toEqual([[0], [20]]);
  });

  test('a media constraint is false without notification access', () => {
    const data = buildData({ constraints: [{ type: 'MEDIA_NOT_PLAYING' }] });
    const script = '0 down 25; 5 up 25; 10 set notificationAccess=false; 20 down 25';
    expect(getTimes(replayScript(data, script), 'fired')).toEqual([0]);
  });

  test.each([
    ['app=org.other.app', { type: 'APP_FOREGROUND', packageName: 'org.other.app' }],
    ['media=org.other.app', { type: 'MEDIA_PLAYING', packageName: 'org.other.app' }],
    ['screen=off', { type: 'SCREEN_OFF' }],
    ['locked=true', { type: 'LOCKED' }],
    ['orientation=LANDSCAPE', { type: 'ORIENTATION', orientation: 'LANDSCAPE' }],
    ['charging=true', { type: 'CHARGING' }],
    ['keyboard=on', { type: 'KEYBOARD_SHOWING' }],
    ['inCall=true', { type: 'IN_CALL' }],
    ['ringing=true', { type: 'PHONE_RINGING' }],
    ['headphones=true', { type: 'HEADPHONES_CONNECTED' }],
    ['flashlight=on', { type: 'FLASHLIGHT_ON' }],
    ['dnd=on', { type: 'DND_ON' }],
    ['batterySaver=on', { type: 'BATTERY_SAVER_ON' }],
    ['wifi=on', { type: 'WIFI_ON' }],
    ['ringer=silent', { type: 'RINGER_MODE', ringerMode: 'SILENT' }],
    ['device=pad-1,pad-2', { type: 'DEVICE_CONNECTED', deviceId: 'pad-2' }],
    ['time=7:30', { type: 'TIME_IN_RANGE', startTime: '07:30', endTime: '07:31' }],
    [
      'weekday=Saturday',
      { type: 'TIME_IN_RANGE', startTime: '11:00', endTime: '13:00', weekdays: ['SAT'] },
    ],
  ])('"set %s" satisfies its constraint', (assignment, constraint) => {
    const script = `0 down 25; 5 up 25; 10 set ${assignment}; 20 down 25`;
    expect(
      getTimes(replayScript(buildData({ constraints: [constraint] }), script), 'fired'),
    ).toEqual([20]);
  });
});
