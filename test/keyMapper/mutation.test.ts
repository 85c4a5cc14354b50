import fc from 'fast-check';

import { importKeyMapperBackup } from '../../services/backup/keyMapper/importKeyMapperBackup';
import { compileEngineConfig } from '../../services/input/compile';
import { appDataSchema } from '../../services/model/appData';
import { DEFAULT_SETTINGS } from '../../services/model/settings';
import fixture from '../fixtures/key-mapper-22.json';
import { TEST_CONTEXT } from '../support/builders';
import { buildSourceAction, buildSourceConstraint, buildSourceKeyMap } from './sourceBuilders';

const BASE_FILE = {
  ...fixture,
  keymap_list: [
    ...fixture.keymap_list,
    buildSourceKeyMap({
      actionList: [
        buildSourceAction(
          'KEY_EVENT',
          '31',
          { extra_meta_state: '4096', extra_multiplier: '2' },
          8,
        ),
        buildSourceAction('SWIPE_COORDINATE', '500,900,500,300,2,80', {
          extra_delay_before_next_action: '50',
        }),
        buildSourceAction('PINCH_COORDINATE', '500,900,400,PINCH_IN'),
        buildSourceAction('INTENT', '#Intent;action=a.GO;i.count=3;end', {
          extra_intent_target: 'ACTIVITY',
          extra_intent_extras: '[]',
        }),
        buildSourceAction('URL', 'example.com'),
      ],
      constraintList: [
        buildSourceConstraint('time', { extra_start_time: '9:5', extra_end_time: '17:0' }),
      ],
    }),
  ],
};

function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [...path, key],
    ...listPaths(value[key], [...path, key]),
  ]);
}

function applyMutations(mutations) {
  const file = JSON.parse(JSON.stringify(BASE_FILE));
  for (const [path, value] of mutations) {
    const parent = path.slice(0, -1).reduce((node, key) => node?.[key], file);
    if (typeof parent === 'object' && parent !== null) parent[path.at(-1)] = structuredClone(value);
  }
  return JSON.parse(JSON.stringify(file));
}

const replacementArbitrary = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    '',
    ' ',
    '__proto__',
    '%',
    '\ud800',
    '1e999',
    '-1',
    '0.4',
    0,
    -1,
    0.5,
    2 ** 31,
    1e300,
  ),
  fc.integer().map(String),
  fc.nat(15),
  fc.jsonValue({ maxDepth: 2 }),
);

const mutationsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...listPaths(BASE_FILE)), replacementArbitrary),
  { minLength: 1, maxLength: 6 },
);

test('a mutated file is refused with a cause, or converts to data that is valid and compiles', () => {
  fc.assert(
    fc.property(mutationsArbitrary, (mutations) => {
      const result = importKeyMapperBackup(applyMutations(mutations), TEST_CONTEXT);
      if (!result.ok) {
        expect(result.cause).not.toBe('');
        return;
      }
      const data = { keyMaps: result.keyMaps, layouts: result.layouts, settings: DEFAULT_SETTINGS };
      expect(appDataSchema.parse(data)).toEqual(data);
      expect(compileEngineConfig(data, TEST_CONTEXT).keyMaps).toHaveLength(data.keyMaps.length);
    }),
    { seed: 22, numRuns: 500 },
  );
});
