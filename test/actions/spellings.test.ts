import { findIgnoredParams } from '../../services/actions/params/ignoredParams';
import { ACTION_DEFINITIONS, getActionDefinition } from '../../services/actions/registry';
import { getSampleParams, SAMPLE_ACTIONS } from '../support/sampleActions';
import { getErrorPaths } from './actionCalls';

const APP = { packageName: 'com.example' };
const INTENT = { target: 'ACTIVITY', action: 'com.example.RUN' };
const POINT = { x: 500, y: 900 };
const PATH = { start: { x: 1, y: 2 }, end: { x: 3, y: 4 } };
const EXTRA = { key: 'count', type: 'INT', value: '1' };

function readParams(type, input) {
  const definition = getActionDefinition(type);
  const stored = definition.paramsSchema.parse(input);
  return { stored, ignoredNames: findIgnoredParams(definition, input, stored) };
}

test.each([
  ['WAIT', { durationMs: 250 }, { ms: 250 }],
  ['WAIT', { ms: null, duration: 0 }, { ms: 0 }],
  ['SWIPE', { ...PATH, durationMs: 90, fingerCount: 2 }, { ms: 90, fingers: 2 }],
  ['SWIPE', { startPoint: PATH.start, endPoint: PATH.end }, PATH],
  ['SWIPE', { startX: 1, startY: 2, endX: 3, endY: 4 }, PATH],
  ['PINCH', { centerX: 500, centerY: 900, type: 'out' }, { centre: POINT, direction: 'OUT' }],
  [
    'TAP',
    { ...POINT, screenWidth: 720, screenHeight: 1600 },
    { screen: { width: 720, height: 1600 } },
  ],
  ['FLICK', { percentOfScreen: 20 }, { percent: 20 }],
  ['MULTI_TAP', { points: POINT }, { points: [POINT] }],
  ['MEDIA_APP_COMMAND', { ...APP, action: 'NEXT' }, { command: 'NEXT' }],
  ['MEDIA_APP_COMMAND', { ...APP, command: 'FAST_FORWARD' }, { command: 'FORWARD' }],
  ['OPEN_DEFAULT_APP', { kind: 'MAPS' }, { job: 'MAPS' }],
  ['DND', { mode: 'ON', level: 'ALARMS' }, { mode: 'ON', filter: 'ALARMS' }],
  ['CHANGE_CASE', { mode: 'title' }, { case: 'TITLE' }],
  ['SPEAK_STATUS', { status: 'current app' }, { which: 'CURRENT_APP' }],
  ['SR_ACTIVATE', { long: true }, { click: 'LONG' }],
  ['SR_GESTURE', { direction: 'up' }, { directions: ['UP'] }],
  ['SR_STEP', { Direction: 'BACK' }, { direction: 'BACK', directions: [] }],
  ['SEND_INTENT', { ...INTENT, dataUri: 'a:b', category: 'C' }, { data: 'a:b', categories: 'C' }],
  ['SEND_INTENT', { ...INTENT, flags: [] }, { flags: 0 }],
  ['SEND_INTENT', { ...INTENT, flags: [1, 2, 2] }, { flags: 3 }],
  ['SEND_INTENT', { ...INTENT, extras: EXTRA }, { extras: [EXTRA] }],
  ['SEND_INTENT', { target: 'service', component: 'a.b/.C' }, { class: 'a.b/.C' }],
  ['APP_SHORTCUT', { intent: 'intent:#Intent;end' }, { intent: { uri: 'intent:#Intent;end' } }],
  ['OPEN_URL', { url: 'example.com' }, { uri: 'example.com' }],
  ['RINGER_MODE', { mode: 'RING' }, { modes: ['NORMAL'] }],
  ['VOLUME_SET', { percent: 0 }, { percents: [0] }],
  ['VOLUME_UP', { show_UI: false }, { showUi: false }],
  ['SCREEN_TIMEOUT', { seconds: 60 }, { seconds: [60] }],
  ['RUN_KEYMAP', { keyMapId: 'a' }, { keyMapIds: ['a'] }],
  ['KEYBOARD_SWITCH', { imeIds: 'a/.B' }, { imeIds: ['a/.B'] }],
  ['TAP_QS_TILE', { tileLabel: 'Hotspot' }, { label: 'Hotspot' }],
  ['PLAY_SOUND', { ringtone: 'alarm' }, { ringtone: 'ALARM' }],
  ['MIC_MUTE', { mode: 'PUSH_TO_TALK' }, { pushToTalk: true, mode: 'TOGGLE' }],
  ['MIC_MUTE', { 'push-to-talk': true }, { pushToTalk: true }],
  ['FLASHLIGHT', { mode: 'WHILE_HELD' }, { whileHeld: true, mode: 'TOGGLE' }],
  ['KEY_EVENT', { keyCode: 31, modifiers: 0 }, { modifiers: [] }],
  ['KEY_EVENT', { keyCode: 31, modifiers: 0x1001 }, { modifiers: ['CTRL', 'SHIFT'] }],
  ['VIBRATE', { pattern: [0, 100, 50, 200] }, { pattern: [100, 50, 200] }],
  ['CLICK_ELEMENT', { selector: { text: 'OK', package: 'com.example' } }, { selector: APP }],
  ['STOP_UNLESS', { constraint: { id: 'c', type: 'LOCKED' } }, { constraint: { type: 'LOCKED' } }],
])('%s reads %j as %j', (type, input, expected) => {
  expect(readParams(type, input)).toMatchObject({ stored: expected, ignoredNames: [] });
});

test.each(['CURRENT', 'Current app'])('APP_INFO reads the package %j as absent', (packageName) => {
  expect(readParams('APP_INFO', { packageName }).stored).toStrictEqual({ page: 'DETAILS' });
});

test('text that equals the label of an empty field stays text', () => {
  expect(readParams('SET_TIMER', { label: 'No label' }).stored.label).toBe('No label');
});

test('every option of every choice is read by its label', () => {
  for (const { type, fields } of ACTION_DEFINITIONS) {
    for (const { name, kind, options = [] } of fields) {
      for (const { value, label } of options) {
        const { stored } = readParams(type, { ...getSampleParams(type), [name]: label });
        expect([type, stored[name]]).toEqual([type, kind === 'choice' ? value : [value]]);
      }
    }
  }
});

test('no stored param of any action is reported as ignored', () => {
  const ignoredNames = SAMPLE_ACTIONS.flatMap(
    ({ type, params }) => readParams(type, readParams(type, params).stored).ignoredNames,
  );
  expect(ignoredNames).toEqual([]);
});

test.each([
  ['WAIT', { seconds: 5 }, ['seconds'], { ms: 1000 }],
  ['WAIT', { durationMs: 5, ms: 7 }, ['durationMs'], { ms: 7 }],
  ['WAIT', { comment: null }, [], { ms: 1000 }],
  ['WAIT', { constructor: 1 }, ['constructor'], { ms: 1000 }],
  ['AUTO_ROTATE', { comment: 'OFF' }, ['comment'], { mode: 'TOGGLE' }],
  ['DND', { level: 'LOUD' }, ['level'], { filter: 'PRIORITY' }],
  ['SWIPE', { ...PATH, startX: 9 }, ['startX'], PATH],
  ['CLICK_ELEMENT', { selector: { text: 'OK', id: 'ok' } }, ['selector.id'], {}],
  ['MULTI_TAP', { points: [POINT, { ...POINT, ms: 5 }] }, ['points.ms'], {}],
  ['SR_NEXT', { direction: 'UP' }, ['directions without custom'], { custom: false }],
  ['SR_NEXT', { custom: false, directions: ['UP'] }, [], { custom: false }],
])('%s with %j reports %j as ignored', (type, input, ignoredNames, stored) => {
  expect(readParams(type, input)).toMatchObject({ stored, ignoredNames });
});

test.each([
  ['FLASHLIGHT', { mode: 'WHILE_HELD', whileHeld: false }, 'mode'],
  ['KEY_EVENT', { keyCode: 31, modifiers: 0x100000 }, 'modifiers.0'],
  ['KEY_EVENT', { keyCode: 31, modifiers: 0x22 }, 'modifiers.0'],
  ['ROTATION_SET', { angles: '-90' }, 'angles.0'],
  ['SEND_INTENT', { ...INTENT, flags: [1.5] }, 'flags'],
  ['TAP', { ...POINT, screenWidth: 720 }, 'screen.height'],
  ['VIBRATE', { pattern: [0] }, 'pattern'],
])('%s rejects %j at %s', (type, input, path) => {
  expect(getErrorPaths(type, input)).toEqual([path]);
});
