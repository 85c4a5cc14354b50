import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { ACTIONS_DOC_PATH, renderActionsDoc } from '../../dev/scripts/renderActionsDoc';
import {
  ACTION_DEFINITIONS,
  ACTION_TYPES,
  getActionDefinition,
  getDefaultParams,
  isActionSupported,
} from '../../services/actions/registry';
import { ACTION_CATEGORIES } from '../../services/actions/types';
import { TEST_CONTEXT } from '../support/builders';
import { getSampleParams, SAMPLE_ACTIONS } from '../support/sampleActions';
import { compileCall, TEST_NAMES, validateAction } from './actionCalls';

function parseParams(type, params) {
  return getActionDefinition(type).paramsSchema.parse(params);
}

describe('the catalogue', () => {
  test('it has 150 distinct types and labels', () => {
    expect(new Set(ACTION_TYPES).size).toBe(150);
    expect(new Set(ACTION_DEFINITIONS.map(({ label }) => label)).size).toBe(150);
  });

  test('its 12 categories have their specified sizes', () => {
    const sizes = ACTION_CATEGORIES.map(
      (category) => ACTION_DEFINITIONS.filter((action) => action.category === category).length,
    );
    expect(sizes).toEqual([12, 14, 17, 8, 11, 9, 11, 12, 9, 10, 21, 16]);
  });

  test('its samples are valid and use all 31 native calls', () => {
    expect(
      new Set(SAMPLE_ACTIONS.map(({ type, params }) => compileCall(type, params).call)).size,
    ).toBe(31);
  });

  test('docs/actions.md is current (regenerate it with `npm run docs:actions`)', () => {
    expect(readFileSync(ACTIONS_DOC_PATH, 'utf8')).toBe(renderActionsDoc());
  });

  test.each([
    ['SCREENSHOT', 28, 27],
    ['MEDIA_SPEED', 29, 28],
    ['SR_PAUSE', 30, 29],
    ['HEADSET_HOOK', 31, 30],
    ['DPAD_MOVE', 33, 32],
    ['MENU_KEY', 36, 35],
    ['WIFI_SWITCH', 28, 29],
    ['BLUETOOTH_SWITCH', 32, 33],
  ])('%s is supported on API %i and not on %i', (type, supportedApi, unsupportedApi) => {
    expect([
      isActionSupported(type, supportedApi),
      isActionSupported(type, unsupportedApi),
    ]).toEqual([true, false]);
  });

  test.each([
    ['FLASHLIGHT', {}, []],
    ['BRIGHTNESS_SET', undefined, ['WRITE']],
    ['MEDIA_SEEK_BY', {}, ['LISTENER']],
    ['CALL_NUMBER', {}, ['CALL']],
    ['VOLUME_MUTE', undefined, []],
    ['VOLUME_MUTE', { stream: 'MEDIA' }, []],
    ['VOLUME_MUTE', { stream: 'RING' }, ['POLICY']],
    [
      'APP_SHORTCUT',
      { intent: { uri: '#Intent;action=android.intent.action.CALL;end' } },
      ['CALL'],
    ],
    ['APP_SHORTCUT', { intent: { uri: '#Intent;action=android.intent.action.DIAL;end' } }, []],
    ['SEND_INTENT', { target: 'ACTIVITY', action: 'android.intent.action.CALL' }, ['CALL']],
  ])('%s with %j needs the accesses %j', (type, params, accesses) => {
    expect(getActionDefinition(type).getAccesses(params)).toEqual(accesses);
  });
});

describe('params', () => {
  test.each([undefined, null, '', ' '])('the value %j means the default', (stream) => {
    expect(parseParams('VOLUME_UP', { stream })).toStrictEqual({
      stream: 'ACTIVE',
      steps: 1,
      showUi: true,
    });
  });

  test('false and 0 are kept although the default differs', () => {
    expect(parseParams('VOLUME_UP', { showUi: false }).showUi).toBe(false);
    expect(parseParams('WAIT', { ms: 0 }).ms).toBe(0);
  });

  test('null optional params and unknown params are not stored', () => {
    expect(parseParams('TAP', { x: 1, y: 2, screen: null, note: 'Jump' })).toStrictEqual({
      x: 1,
      y: 2,
    });
  });

  test('a choice in lower case is stored in upper case', () => {
    expect(parseParams('AUTO_ROTATE', { mode: 'off' })).toEqual({ mode: 'OFF' });
  });

  test('an alternative name is stored under the standard name', () => {
    expect(parseParams('OPEN_APP', { package: 'com.example' })).toEqual({
      packageName: 'com.example',
    });
  });

  test('a new intent form starts with a target', () => {
    expect(getDefaultParams('SEND_INTENT').target).toBe('ACTIVITY');
  });

  test.each([
    ['OPEN_APP', 'packageName', 'Choose an app'],
    ['KEY_EVENT', 'keyCode', 'Choose a key'],
    ['TYPE_TEXT', 'text', 'Fill this in'],
    ['LAYER', 'layer', 'Name the layer'],
    ['STOP_UNLESS', 'constraint', 'Choose a condition'],
    ['RUN_KEYMAP', 'keyMapIds', 'Choose a key map'],
  ])('%s without %s says "%s"', (type, name, message) => {
    expect(validateAction(type, {})).toEqual([{ path: [name], message }]);
  });

  const scalarArbitrary = fc.oneof(
    fc.constantFrom(null, true, false, 0, 0.5, NaN, ' ', '\ud800', '%', 'a/', 'a@b.c', 'UP', 'on'),
    fc.integer({ min: -5, max: 12 }),
    fc.nat(70_000),
    fc.string(),
  );
  const valueArbitrary = fc.oneof(
    scalarArbitrary,
    fc.array(scalarArbitrary, { maxLength: 2 }),
    fc.record({ x: fc.nat(5000), y: fc.nat(5000), text: scalarArbitrary }),
  );

  test.each(ACTION_DEFINITIONS.filter(({ fields }) => fields.length > 0).map(({ type }) => type))(
    '%s rejects a mutated param, or stores it stably and compiles it',
    (type) => {
      const definition = getActionDefinition(type);
      const nameArbitrary = fc.constantFrom(...definition.fields.map(({ name }) => name));
      fc.assert(
        fc.property(nameArbitrary, valueArbitrary, (name, value) => {
          const input = { ...getSampleParams(type), [name]: value };
          const { success, data } = definition.paramsSchema.safeParse(input);
          if (!success) {
            expect(validateAction(type, input)).not.toEqual([]);
            return;
          }
          expect(parseParams(type, JSON.parse(JSON.stringify(data)))).toEqual(data);
          expect(definition.run(data, TEST_CONTEXT)).toHaveProperty('call');
        }),
        { seed: 150, numRuns: 100 },
      );
    },
  );
});

describe('summaries', () => {
  test.each([
    ['BACK', {}, ''],
    ['OPEN_APP', {}, ''],
    ['OPEN_APP', { packageName: 'reader' }, 'App reader'],
    ['FLASHLIGHT', { whileHeld: true, lens: 'FRONT' }, 'Only while held · Front light'],
    ['VOLUME_UP', { stream: 'MEDIA', steps: 2 }, 'Media · 2 steps'],
    ['BRIGHTNESS_STEP', { percent: 10 }, '+10%'],
    ['SCREEN_TIMEOUT', { seconds: [30, 600] }, '30 s, 10 min'],
    ['KEY_EVENT', { keyCode: 31, modifiers: ['CTRL'] }, 'Ctrl + C'],
    ['TAP', { x: 5, y: 9 }, '(5, 9)'],
    ['TYPE_TEXT', { text: 'Kind\nregards' }, '“Kind regards”'],
    [
      'STOP_UNLESS',
      { constraint: { type: 'APP_FOREGROUND', packageName: 'reader' } },
      'In App reader',
    ],
  ])('%s with %j reads "%s"', (type, params, summary) => {
    expect(getActionDefinition(type).summarize(params, TEST_NAMES)).toBe(summary);
  });
});
