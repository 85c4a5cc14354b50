import fc from 'fast-check';

import { RANGES } from '../../services/model/limits';
import {
  buildAction,
  buildAppData,
  buildButton,
  buildKey,
  buildKeyMap,
  buildLayout,
} from '../support/builders';
import { readFixtureText } from './support';

const types = JSON.parse(readFixtureText('types.json'));
const UNLINKED_ACTIONS = types.actions.filter(
  ({ type }) => !['KEYMAP_ENABLE', 'RUN_KEYMAP'].includes(type),
);

// Every kind of record draws from the same few ids, so two data sets almost always clash.
const idsArbitrary = fc.shuffledSubarray(['1', '2', '3', '__proto__'], { minLength: 1 });

const textArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 20 });

function makeOptional(arbitrary) {
  return fc.option(arbitrary, { nil: undefined });
}

function createActionArbitrary(keyMapIds, layoutIds) {
  const createTypedParams = (type, params) =>
    fc.record({ type: fc.constant(type), params: fc.record(params) });
  const typedParams = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...UNLINKED_ACTIONS) },
    createTypedParams('TYPE_TEXT', { text: textArbitrary }),
    createTypedParams('KEYMAP_ENABLE', { keyMapId: fc.constantFrom(...keyMapIds) }),
    createTypedParams('RUN_KEYMAP', { keyMapIds: fc.subarray(keyMapIds, { minLength: 1 }) }),
    createTypedParams('LAYOUT_VISIBLE', { layoutId: fc.constantFrom(...layoutIds) }),
  );
  const options = fc.record({
    delayAfterMs: fc.integer(RANGES.delayAfterMs),
    repeat: fc.boolean(),
    repeatIntervalMs: fc.integer(RANGES.repeatIntervalMs),
    repeatLimit: makeOptional(fc.integer(RANGES.repeatLimit)),
    stopRepeatOnRelease: fc.boolean(),
    holdDown: fc.boolean(),
  });
  return fc
    .tuple(typedParams, options)
    .map(([{ type, params }, overrides]) => buildAction(type, params, overrides));
}

function createKeyMapArbitrary(id, keyMapIds, layoutIds) {
  const keyName = fc.constantFrom(
    'VOLUME_UP',
    'scan:250',
    ...layoutIds.map((layoutId) => `button:${layoutId}`),
  );
  const keyOptions = fc.record({
    clickType: fc.constantFrom('SHORT', 'LONG', 'DOUBLE'),
    deviceId: textArbitrary,
    deviceName: makeOptional(textArbitrary),
    consumeEvent: fc.boolean(),
  });
  const key = fc.tuple(keyName, keyOptions).map(([name, options]) => buildKey(name, options));
  return fc
    .record({
      id: fc.constant(id),
      name: makeOptional(textArbitrary),
      enabled: fc.boolean(),
      keys: fc.array(key, { minLength: 1, maxLength: 3 }),
      trigger: fc.record({
        longPressMs: fc.integer(RANGES.longPressMs),
        doublePressMs: fc.integer(RANGES.doublePressMs),
        sequenceTimeoutMs: fc.integer(RANGES.sequenceTimeoutMs),
        parallelWindowMs: makeOptional(fc.integer(RANGES.parallelWindowMs)),
        vibrate: fc.boolean(),
      }),
      actions: fc.array(createActionArbitrary(keyMapIds, layoutIds), {
        minLength: 1,
        maxLength: 5,
      }),
      loop: makeOptional(
        fc.record({
          limit: makeOptional(fc.integer(RANGES.loopLimit)),
          stopOnRelease: fc.boolean(),
        }),
      ),
      constraintMode: fc.constantFrom('AND', 'OR'),
      constraints: fc.subarray(types.constraints, { maxLength: 3 }),
    })
    .map(buildKeyMap);
}

/** The layout's one button has the same id as the layout. */
function createLayoutArbitrary(id) {
  const createFraction = (range) => fc.double({ ...range, noNaN: true });
  const button = fc.record({
    label: textArbitrary,
    xPct: createFraction(RANGES.buttonPosition),
    yPct: createFraction(RANGES.buttonPosition),
    opacity: createFraction(RANGES.buttonOpacity),
    sizeDp: fc.integer(RANGES.buttonSizeDp),
    shape: fc.constantFrom('CIRCLE', 'SQUARE'),
  });
  return fc
    .tuple(button, textArbitrary)
    .map(([overrides, name]) => buildLayout(id, [buildButton(id, overrides)], name));
}

const settingsArbitrary = fc.record({
  defaultLongPressMs: fc.integer(RANGES.longPressMs),
  defaultDoublePressMs: fc.integer(RANGES.doublePressMs),
  defaultDelayMs: fc.integer(RANGES.delayAfterMs),
  vibrate: fc.boolean(),
  showServiceNotification: fc.boolean(),
  onboardingDone: fc.constant(true),
});

/** Valid data in which every reference resolves. */
export const appDataArbitrary = fc
  .tuple(idsArbitrary, idsArbitrary)
  .chain(([keyMapIds, layoutIds]) =>
    fc.tuple(
      fc.tuple(...keyMapIds.map((id) => createKeyMapArbitrary(id, keyMapIds, layoutIds))),
      fc.tuple(...layoutIds.map(createLayoutArbitrary)),
      settingsArbitrary,
    ),
  )
  .map(([keyMaps, layouts, settings]) => ({ ...buildAppData(keyMaps, layouts), settings }));

function listProperties(json) {
  if (typeof json !== 'object' || json === null) return [];
  return Object.keys(json).flatMap((key) => [{ parent: json, key }, ...listProperties(json[key])]);
}

/** `text` with up to three of its JSON values replaced or deleted. */
export function createValueMutationArbitrary(text) {
  const propertyIndex = fc.noBias(fc.nat(listProperties(JSON.parse(text)).length - 1));
  const value = fc.oneof(
    fc.constantFrom(undefined, null, '', 'constructor', 0, -1, 1e308, [], {}),
    fc.nat(20),
    fc.jsonValue({ maxDepth: 2 }),
  );
  return fc
    .array(fc.tuple(propertyIndex, value), { minLength: 1, maxLength: 3 })
    .map((mutations) => {
      const json = JSON.parse(text);
      const properties = listProperties(json);
      for (const [index, newValue] of mutations) {
        properties[index].parent[properties[index].key] = newValue;
      }
      return Buffer.from(JSON.stringify(json));
    });
}

/** `bytes` with a short range replaced by random bytes. */
export function createByteMutationArbitrary(bytes) {
  return fc
    .tuple(fc.nat(bytes.length), fc.nat(2), fc.uint8Array({ maxLength: 2 }))
    .map(([start, deleteCount, insertedBytes]) =>
      Buffer.concat([bytes.subarray(0, start), insertedBytes, bytes.subarray(start + deleteCount)]),
    );
}
