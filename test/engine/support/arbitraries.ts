import fc from 'fast-check';

import { findTriggerDefect } from '../../../services/model/triggerDefect';
import { buildKey, buildKeyMap } from '../../support/builders';
import { defineAction, IN_READER, READER_CLOSED, READER_OPEN } from './keyMaps';

/** Few keys, so that triggers overlap and random presses complete them. */
const KEY_NAMES = ['A', 'A', 'B', 'VOLUME_UP', 'VOLUME_UP', 'CTRL_LEFT', 'button:one', 'swipe:UP'];
const KEY_MAP_IDS = ['m0', 'm1', 'm2', 'm3', 'm4', 'm5', 'm6', 'm7'];
export const DEVICE_IDS = ['phone', 'pad'];
export const FAILING_TEXT = 'failing';

const POINT = { x: 100, y: 200 };
const keyMapId = fc.constantFrom(...KEY_MAP_IDS);
const withProbability = (percent) => fc.noBias(fc.nat(99)).map((value) => value >= 100 - percent);

const actionParams = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.constantFrom(
      ['TOAST', { text: 'Hello' }],
      ['TOAST', { text: FAILING_TEXT }],
      ['KEY_EVENT', { keyCode: 52 }],
      ['TAP', POINT],
      ['TOUCH_HOLD', POINT],
      ['DRAG', { start: POINT, end: { x: 500, y: 500 }, holdMs: 100, ms: 100 }],
      ['PINCH', { centre: { x: 540, y: 1200 } }],
      ['WAIT', { ms: 200 }],
      ['STOP_UNLESS', { constraint: IN_READER }],
      ['LAYER', { layer: 'Media', mode: 'HOLD' }],
      ['LAYER', { layer: 'Media', mode: 'TOGGLE' }],
      ['LAYER', { layer: 'Media', mode: 'ONCE' }],
    ),
  },
  keyMapId.chain((id) =>
    fc.constantFrom(
      ['RUN_KEYMAP', { keyMapIds: [id] }],
      ['KEYMAP_ENABLE', { keyMapId: id, mode: 'TOGGLE' }],
      ['PAUSE_ALL', { mode: 'TOGGLE' }],
      ['STOP_MACROS', {}],
    ),
  ),
);

const actionOptions = fc.record({
  delayAfterMs: fc.constantFrom(0, 0, 100, 700),
  repeat: withProbability(25),
  repeatIntervalMs: fc.constantFrom(100, 400),
  repeatLimit: fc.constantFrom(undefined, 1, 3),
  stopRepeatOnRelease: fc.boolean(),
  holdDown: fc.boolean(),
});

const action = fc
  .tuple(actionParams, actionOptions)
  .map(([[type, params], options]) => defineAction(type, params, options));

const triggerKey = fc.record({
  name: fc.constantFrom(...KEY_NAMES),
  clickType: fc.constantFrom('SHORT', 'SHORT', 'LONG', 'DOUBLE'),
  deviceId: fc.constantFrom('ANY', 'ANY', 'ANY', ...DEVICE_IDS),
});

const keyMap = fc
  .record({
    keys: fc.array(triggerKey, { minLength: 1, maxLength: 3 }),
    mode: fc.constantFrom('SEQUENCE', 'PARALLEL'),
    pressCount: fc.constantFrom(1, 1, 1, 3),
    longPressMs: fc.constantFrom(300, 500),
    // One value for all keys, so that a log entry tells which of its presses were consumed.
    consumeEvent: withProbability(85),
    actions: fc.array(action, { minLength: 1, maxLength: 3 }),
    loop: fc.record({ limit: fc.constantFrom(undefined, 3), stopOnRelease: fc.boolean() }),
    hasLoop: withProbability(15),
    constraints: fc.constantFrom(
      [],
      [],
      [],
      [IN_READER],
      [{ type: 'LAYER_ACTIVE', layer: 'Media' }],
      [{ type: 'HEADPHONES_NOT_CONNECTED' }],
    ),
  })
  .map(
    ({ keys, mode, pressCount, longPressMs, consumeEvent, actions, loop, hasLoop, constraints }) =>
      buildKeyMap({
        keys: keys.map(({ name, ...fields }) => buildKey(name, { ...fields, consumeEvent })),
        trigger: { mode, pressCount, longPressMs },
        actions: hasLoop ? [...actions, defineAction('WAIT', { ms: 100 })] : actions,
        loop: hasLoop ? loop : undefined,
        constraints,
      }),
  )
  .filter(({ trigger }) => !findTriggerDefect(trigger));

export const keyMapsArbitrary = fc
  .array(keyMap, { minLength: 1, maxLength: KEY_MAP_IDS.length })
  .map((keyMaps) => keyMaps.map((item, index) => ({ ...item, id: KEY_MAP_IDS[index] })));

const defineStep = (weight, type, fields = {}) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    delayMs: fc.constantFrom(0, 1, 20, 50, 50, 100, 200, 300, 500),
    ...fields,
  }),
});

const heldKeyIndex = fc.nat(5);

export const stepArbitrary = fc.oneof(
  defineStep(40, 'down', {
    keyName: fc.constantFrom(...KEY_NAMES, 'Z'),
    deviceId: fc.constantFrom('phone', 'phone', 'phone', 'pad'),
  }),
  defineStep(42, 'up', { heldKeyIndex }),
  defineStep(3, 'repeat', { heldKeyIndex }),
  defineStep(2, 'loseUp', { heldKeyIndex }),
  defineStep(1, 'disconnect', { deviceId: fc.constantFrom(...DEVICE_IDS) }),
  defineStep(3, 'setFacts', {
    facts: fc.constantFrom(
      READER_OPEN,
      READER_CLOSED,
      { isScreenOn: false },
      { isScreenOn: true },
      { hasHeadphones: true },
      { hasHeadphones: false },
    ),
  }),
  defineStep(2, 'editKeyMap', { keyMapId, keyMap: fc.option(keyMap) }),
  defineStep(4, 'setPaused', { isPaused: withProbability(15) }),
  defineStep(1, 'touchScreen'),
);

export function createScenarioArbitrary(minStepCount, maxStepCount) {
  return fc.record({
    keyMaps: keyMapsArbitrary,
    steps: fc.array(stepArbitrary, {
      minLength: minStepCount,
      maxLength: maxStepCount,
      size: 'max',
    }),
  });
}
